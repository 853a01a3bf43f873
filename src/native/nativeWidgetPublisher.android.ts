import type { WidgetPublisher } from '@/services/widgetPublisher';

import { getTodayWidgetModule } from '../../modules/today-widget';

export const nativeWidgetPublisher: WidgetPublisher = {
  publish: async (timeline) => getTodayWidgetModule().publish(JSON.stringify(timeline)),
};

import { createWidget } from 'expo-widgets';
import { Platform } from 'react-native';

import type { WidgetPublisher } from '@/services/widgetPublisher';
import { TodayWidget } from '@/widgets/TodayWidget';
import { widgetThemes } from '@/widgets/widgetTheme';

import { getTodayWidgetModule } from '../../modules/today-widget';

// The name is the widget's `name` in app.json. Off iOS, expo-widgets returns a no-op widget.
const iosWidget = createWidget('TodayWidget', TodayWidget);

export const nativeWidgetPublisher: WidgetPublisher = {
  async publish(timeline) {
    if (Platform.OS === 'android') {
      await getTodayWidgetModule().publish(JSON.stringify(timeline));
      return;
    }
    iosWidget.updateTimeline(
      timeline.map(({ startsAtMs, content }) => ({
        date: new Date(startsAtMs),
        props: { content, themes: widgetThemes },
      })),
    );
  },
};

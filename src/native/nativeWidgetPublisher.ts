import { createWidget } from 'expo-widgets';

import type { WidgetPublisher } from '@/services/widgetPublisher';
import { TodayWidget } from '@/widgets/TodayWidget';
import { widgetThemes } from '@/widgets/widgetTheme';

// The name is the widget's `name` in app.json.
const widget = createWidget('TodayWidget', TodayWidget);

/** For iOS. Android has its own file, which keeps the SwiftUI components out of its bundle. */
export const nativeWidgetPublisher: WidgetPublisher = {
  async publish(timeline) {
    widget.updateTimeline(
      timeline.map(({ startsAtMs, content }) => ({
        date: new Date(startsAtMs),
        props: { content, themes: widgetThemes },
      })),
    );
  },
};

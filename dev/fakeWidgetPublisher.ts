import type { WidgetPublisher, WidgetTimeline } from '@/services/widgetPublisher';

export interface FakeWidgetPublisher extends WidgetPublisher {
  /** The last timeline that was published; null before the first. */
  getTimeline(): WidgetTimeline | null;
  setFailing(isFailing: boolean): void;
}

export function createFakeWidgetPublisher(): FakeWidgetPublisher {
  let lastTimeline: WidgetTimeline | null = null;
  let shouldFail = false;
  return {
    async publish(timeline) {
      if (shouldFail) throw new Error('The fake widget publisher is set to fail.');
      lastTimeline = timeline;
    },
    getTimeline: () => lastTimeline,
    setFailing(isFailing) {
      shouldFail = isFailing;
    },
  };
}

import type { WidgetItemStatus } from '@/core/widgetSnapshot';

/**
 * No app code runs for a widget, so its content is prepared text. It contains no null or undefined,
 * which iOS cannot store in user defaults.
 */
export type WidgetContent = WidgetMessage | WidgetPlan;

export interface WidgetMessage {
  kind: 'message';
  title: string;
  detail: string;
  url: string;
}

export interface WidgetRow {
  name: string;
  detail: string;
  status: WidgetItemStatus;
  url: string;
}

export interface WidgetSummary {
  label: string;
  title: string;
  detail: string;
  /** Whether `detail` names a compound. */
  isDetailPrivate: boolean;
  url: string;
}

export interface WidgetPlan {
  kind: 'plan';
  summary: WidgetSummary;
  progress: { label: string; percent: number };
  today: {
    title: string;
    /** Items that await a log come first, so that a small widget can show any prefix. */
    rows: WidgetRow[];
    /** Indexed by the number of rows that are shown; empty when no item is left out. */
    overflowLabels: string[];
    emptyLabel: string;
    url: string;
  };
  recent: { title: string; rows: WidgetRow[]; emptyLabel: string; url: string };
  adherence: { label: string; value: string; url: string };
}

/** In order of `startsAtMs`. An entry is shown until the next one starts. */
export type WidgetTimeline = { startsAtMs: number; content: WidgetContent }[];

export interface WidgetPublisher {
  /** Replaces the whole timeline. */
  publish(timeline: WidgetTimeline): Promise<void>;
}

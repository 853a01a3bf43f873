import type { LocalDate } from '@/core/calendar';
import type { LocaleSettings } from '@/core/locale';
import type { WidgetForecast, WidgetItem, WidgetSnapshot } from '@/core/widgetSnapshot';
import { createFormatter, formatPercent, joinDetails, type Formatter } from '@/i18n/format';
import { widgetText } from '@/i18n/text/widgets';
import type {
  WidgetMessage,
  WidgetPlan,
  WidgetRow,
  WidgetSummary,
  WidgetTimeline,
} from '@/services/widgetPublisher';

/** The most rows that any widget size shows. */
const MAX_ROW_COUNT = 6;

const URLS = {
  today: 'dosemark:///',
  history: 'dosemark:///history',
  progress: 'dosemark:///progress',
  library: 'dosemark:///library',
};

export const EMPTY_CONTENT: WidgetMessage = {
  kind: 'message',
  ...widgetText.empty,
  url: URLS.library,
};

const OUT_OF_DATE_CONTENT: WidgetMessage = {
  kind: 'message',
  ...widgetText.outOfDate,
  url: URLS.today,
};

/** The text that is the same for every snapshot of one date. */
interface DayText {
  formatter: Formatter;
  recent: WidgetPlan['recent'];
  laterDose: { name: string; day: string; time: string } | null;
}

function isOpen({ status }: WidgetItem): boolean {
  return status === 'due' || status === 'pending';
}

function isRecorded({ status }: WidgetItem): boolean {
  return status === 'injected' || status === 'skipped';
}

function getItemUrl(item: WidgetItem): string {
  return isRecorded(item) ? URLS.today : `${URLS.today}?doseItemId=${encodeURIComponent(item.id)}`;
}

function describeDay({ date, recent, laterDose }: WidgetSnapshot, locale: LocaleSettings): DayText {
  const formatter = createFormatter(locale, date);
  const rows = recent.map(({ name, loggedAt }): WidgetRow => {
    const detail = formatter.formatDayAndTime(loggedAt);
    return { name, detail, status: 'injected', url: URLS.history };
  });
  return {
    formatter,
    recent: { title: widgetText.recent, rows, emptyLabel: widgetText.noRecent, url: URLS.history },
    laterDose: laterDose && {
      name: laterDose.name,
      day: formatter.formatDay(laterDose.time, 'short'),
      time: formatter.formatTime(laterDose.time),
    },
  };
}

function describeSummary(
  { date, items }: WidgetSnapshot,
  { formatter, laterDose }: DayText,
): WidgetSummary {
  const openItem = items.find(isOpen);
  if (openItem) {
    const isDue = openItem.status === 'due';
    const dueLabel = openItem.time < date ? widgetText.dueYesterday : widgetText.doseDue;
    return {
      label: isDue ? dueLabel : widgetText.nextDose,
      title: formatter.formatTime(openItem.time),
      detail: openItem.name,
      isDetailPrivate: true,
      url: isDue ? getItemUrl(openItem) : URLS.today,
    };
  }
  if (items.length === 0 && laterDose) {
    return {
      label: widgetText.nextDose,
      title: laterDose.day,
      detail: joinDetails(laterDose.time, laterDose.name),
      isDetailPrivate: true,
      url: URLS.today,
    };
  }
  const finishedTitle = items.every(isRecorded) ? widgetText.allDone : widgetText.nothingLeft;
  return {
    label: widgetText.today,
    title: items.length === 0 ? widgetText.noDoses : finishedTitle,
    detail: laterDose
      ? widgetText.next(laterDose.day, laterDose.time)
      : widgetText.nothingScheduled,
    isDetailPrivate: false,
    url: URLS.today,
  };
}

function describeItem(item: WidgetItem, date: LocalDate, formatter: Formatter): WidgetRow {
  const { name, status, time } = item;
  const statusLabel = status !== 'pending' && widgetText.status[status];
  const timeLabel = time < date ? formatter.formatDay(time) : formatter.formatTime(time);
  const detail = joinDetails(timeLabel, statusLabel);
  return { name, detail, status, url: getItemUrl(item) };
}

function describeToday({ date, items }: WidgetSnapshot, formatter: Formatter): WidgetPlan['today'] {
  const rows = [...items.filter(isOpen), ...items.filter((item) => !isOpen(item))]
    .slice(0, MAX_ROW_COUNT)
    .map((item) => describeItem(item, date, formatter));
  const overflowLabels = Array.from({ length: rows.length + 1 }, (_, shownCount) =>
    shownCount < items.length ? widgetText.overflow(items.length - shownCount) : '',
  );
  const { today: title, noneToday: emptyLabel } = widgetText;
  return { title, rows, overflowLabels, emptyLabel, url: URLS.today };
}

function describeProgress(items: WidgetItem[]): WidgetPlan['progress'] {
  if (items.length === 0) return { label: widgetText.noneToday, percent: 0 };
  const loggedCount = items.filter(({ status }) => status === 'injected').length;
  return {
    label: widgetText.progress(loggedCount, items.length),
    percent: Math.round((100 * loggedCount) / items.length),
  };
}

function describeSnapshot(snapshot: WidgetSnapshot, dayText: DayText): WidgetPlan {
  return {
    kind: 'plan',
    summary: describeSummary(snapshot, dayText),
    progress: describeProgress(snapshot.items),
    today: describeToday(snapshot, dayText.formatter),
    recent: dayText.recent,
    adherence: {
      label: widgetText.adherence,
      value: formatPercent(snapshot.adherence30),
      url: URLS.progress,
    },
  };
}

/** Prepares the text of each snapshot, and ends with an entry that asks to open the app. */
export function describeForecast(forecast: WidgetForecast, locale: LocaleSettings): WidgetTimeline {
  // Date formatting is slow on Hermes, so it runs once a date instead of once a snapshot.
  const dayTexts = new Map<LocalDate, DayText>();
  const entries = forecast.snapshots.map(({ startsAtMs, snapshot }) => {
    const dayText = dayTexts.get(snapshot.date) ?? describeDay(snapshot, locale);
    dayTexts.set(snapshot.date, dayText);
    return { startsAtMs, content: describeSnapshot(snapshot, dayText) };
  });
  return [...entries, { startsAtMs: forecast.expiresAtMs, content: OUT_OF_DATE_CONTENT }];
}

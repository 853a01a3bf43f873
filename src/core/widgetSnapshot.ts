import { addDays, listDates, toDateTime, type LocalDate, type LocalDateTime } from './calendar';
import { getEntryTime, getMissedEpochMs, isScheduledItem } from './doseItem';
import { selectTodayItems } from './history';
import type { DoseItem, DoseStatus, ProtocolOverview, ScheduledItem } from './model';
import { toEpochMs, type Moment } from './moment';
import { getAdherence, sumHeadlineCounts, type DayTotals } from './progress';
import { listNextOccurrences } from './schedule';

const FORECAST_DAYS = 7;

/** iOS renders every entry ahead of time, within the memory limit of a widget extension. */
export const MAX_SNAPSHOT_COUNT = 60;

export type WidgetItemStatus = DoseStatus | 'due';

export interface WidgetDose {
  name: string;
  time: LocalDateTime;
}

export interface WidgetItem extends WidgetDose {
  id: string;
  status: WidgetItemStatus;
}

export interface WidgetSnapshot {
  date: LocalDate;
  /** The scheduled items that Today lists, oldest first. */
  items: WidgetItem[];
  recent: { name: string; loggedAt: LocalDateTime }[];
  /** From 0 to 1; null when the window has no doses. */
  adherence30: number | null;
  /** The first dose after `date`. */
  laterDose: WidgetDose | null;
}

export interface WidgetForecastInput {
  protocols: ProtocolOverview[];
  /** Items of any status, from yesterday to the last date of the forecast. */
  items: DoseItem[];
  /** Injected items, newest first. */
  recentLogs: DoseItem[];
  /** At least the headline window that ends today, and the days after it. */
  days: DayTotals[];
  now: Moment;
}

export interface WidgetForecast {
  snapshots: { startsAtMs: number; snapshot: WidgetSnapshot }[];
  /** When the last snapshot stops being valid. */
  expiresAtMs: number;
}

interface Deadlines {
  dueAtMs: number;
  missedAtMs: number;
}

export function getLastForecastDate(today: LocalDate): LocalDate {
  return addDays(today, FORECAST_DAYS - 1);
}

function getName(protocols: ProtocolOverview[], item: DoseItem): string {
  const protocol = protocols.find(({ id }) => id === item.protocolId);
  if (!protocol) throw new Error(`Protocol ${item.protocolId} of item ${item.id} is not loaded.`);
  return protocol.name;
}

function findFirstDose(protocols: ProtocolOverview[], from: LocalDate): WidgetDose | null {
  let firstDose: WidgetDose | null = null;
  for (const protocol of protocols.filter(({ state }) => state === 'active')) {
    const time =
      protocol.pendingItems.find((item) => item.scheduledAt >= from)?.scheduledAt ??
      listNextOccurrences(protocol, protocol.generatedUntil, 1)[0];
    if (time !== undefined && (firstDose === null || time < firstDose.time)) {
      firstDose = { name: protocol.name, time };
    }
  }
  return firstDose;
}

function getStatusAt(
  item: ScheduledItem,
  deadlines: Deadlines | undefined,
  epochMs: number,
): WidgetItemStatus {
  if (deadlines === undefined || epochMs < deadlines.dueAtMs) return item.status;
  return epochMs < deadlines.missedAtMs ? 'due' : 'missed';
}

/** Returns the function that gives the snapshot for an instant on `date`. */
function createDayForecast(
  { protocols, items, recentLogs, days }: WidgetForecastInput,
  date: LocalDate,
  deadlinesById: Map<string, Deadlines>,
): (epochMs: number) => WidgetSnapshot {
  const dayItems = selectTodayItems(items, date).filter(isScheduledItem);
  const counts = sumHeadlineCounts(days, date);
  const laterDose = findFirstDose(protocols, addDays(date, 1));
  const missedTimesMs = Array.from(deadlinesById.values(), ({ missedAtMs }) => missedAtMs);
  const recent = recentLogs.map((log) => ({
    name: getName(protocols, log),
    loggedAt: getEntryTime(log),
  }));

  return (epochMs) => {
    const newlyMissedCount = missedTimesMs.filter((missedAtMs) => missedAtMs <= epochMs).length;
    const adherence30 = getAdherence({
      ...counts,
      pendingCount: counts.pendingCount - newlyMissedCount,
      missedCount: counts.missedCount + newlyMissedCount,
    });
    const widgetItems = dayItems
      .map((item) => ({
        id: item.id,
        name: getName(protocols, item),
        time: item.scheduledAt,
        status: getStatusAt(item, deadlinesById.get(item.id), epochMs),
      }))
      // Yesterday's item is listed only until it is missed.
      .filter(({ time, status }) => time >= date || status !== 'missed');
    return { date, items: widgetItems, recent, adherence30, laterDose };
  };
}

/**
 * What the widget shows for the next week if the app stays closed: one snapshot for now, for each
 * midnight, and for each time at which a pending item becomes due or missed.
 */
export function forecastWidgetSnapshots(input: WidgetForecastInput): WidgetForecast {
  const { epochMs: nowMs, date: today, zone } = input.now;
  const pendingItems = input.items
    .filter(isScheduledItem)
    .filter((item) => item.status === 'pending');
  const deadlinesById = new Map(
    pendingItems.map(({ id, scheduledAt }) => [
      id,
      { dueAtMs: toEpochMs(scheduledAt, zone), missedAtMs: getMissedEpochMs(scheduledAt, zone) },
    ]),
  );
  const changeTimesMs = Array.from(deadlinesById.values())
    .flatMap(({ dueAtMs, missedAtMs }) => [dueAtMs, missedAtMs])
    .sort((left, right) => left - right);

  const snapshots: WidgetForecast['snapshots'] = [];
  let dayStartMs = nowMs;
  for (const date of listDates(today, FORECAST_DAYS)) {
    const dayEndMs = toEpochMs(toDateTime(addDays(date, 1)), zone);
    const dayChangesMs = changeTimesMs.filter((time) => time > dayStartMs && time < dayEndMs);
    const getSnapshot = createDayForecast(input, date, deadlinesById);
    for (const startsAtMs of new Set([dayStartMs, ...dayChangesMs])) {
      if (snapshots.length === MAX_SNAPSHOT_COUNT) return { snapshots, expiresAtMs: startsAtMs };
      snapshots.push({ startsAtMs, snapshot: getSnapshot(startsAtMs) });
    }
    dayStartMs = dayEndMs;
  }
  return { snapshots, expiresAtMs: dayStartMs };
}

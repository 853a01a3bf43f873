import { addDays, compareTimes, toDate, type LocalDate } from './calendar';
import { getEntryTime } from './doseItem';
import type { DoseItem, EntryStatus } from './model';

export interface EntryFilter {
  status?: EntryStatus;
  protocolIds?: string[];
  vialId?: string;
}

/** The time that a dose counts at in the statistics: when it was due, or logged if it is extra. */
function getCountedTime(item: DoseItem): string {
  return item.scheduledAt ?? getEntryTime(item);
}

/** The order does not depend on status, so logging an item never moves its row. */
function sortByCountedTime(items: DoseItem[]): DoseItem[] {
  return [...items].sort(
    (left, right) =>
      compareTimes(getCountedTime(left), getCountedTime(right)) || compareTimes(left.id, right.id),
  );
}

export function selectDayItems(items: DoseItem[], date: LocalDate): DoseItem[] {
  return sortByCountedTime(items.filter((item) => toDate(getCountedTime(item)) === date));
}

/**
 * Today's items and today's injections, with yesterday's items while they are pending and for the
 * rest of the day on which they are logged or skipped.
 */
export function selectTodayItems(items: DoseItem[], today: LocalDate): DoseItem[] {
  const isToday = (time: string | null): boolean => time !== null && toDate(time) === today;
  const isCarriedOver = (item: DoseItem): boolean =>
    item.scheduledAt !== null &&
    toDate(item.scheduledAt) === addDays(today, -1) &&
    (item.status === 'pending' || (isToday(item.recordedAt) && !item.wasMissed));
  return sortByCountedTime(
    items.filter(
      (item) => isToday(item.scheduledAt) || isToday(item.loggedAt) || isCarriedOver(item),
    ),
  );
}

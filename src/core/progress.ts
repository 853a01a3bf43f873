import { addDays, getWeekStart, type LocalDate } from './calendar';

export const HEADLINE_WINDOW_DAYS = 30;
export const TREND_WINDOW_DAYS = 90;

/** Scheduled items by status, and extra doses. */
export interface DoseCounts {
  pendingCount: number;
  injectedCount: number;
  skippedCount: number;
  missedCount: number;
  onTimeCount: number;
  extraCount: number;
}

/**
 * A day with scheduled items is complete when all were injected, broken when one was skipped or
 * missed, and otherwise open.
 */
export type DayOutcome = 'complete' | 'broken' | 'open';

/** Scheduled items count on their scheduled day, extra doses on the day of the log. */
export interface DayTotals extends DoseCounts {
  date: LocalDate;
  /** Null for a day with no scheduled item. */
  outcome: DayOutcome | null;
}

export interface LevelProgress {
  level: number;
  xpToNextLevel: number;
  /** From 0 to 1, within the current level. */
  fraction: number;
}

export interface Streaks {
  currentStreak: number;
  bestStreak: number;
}

export interface WeeklyAdherence {
  weekStart: LocalDate;
  /** Null for a week with no doses. */
  adherence: number | null;
}

function getLevelThreshold(level: number): number {
  return (100 * level * (level + 1)) / 2;
}

export function getLevelProgress(totalXp: number): LevelProgress {
  let level = 0;
  while (getLevelThreshold(level + 1) <= totalXp) level++;
  const [start, end] = [getLevelThreshold(level), getLevelThreshold(level + 1)];
  return { level, xpToNextLevel: end - totalXp, fraction: (totalXp - start) / (end - start) };
}

/** `outcomes` is in date order. An open day neither extends nor breaks a streak. */
export function getStreaks(outcomes: DayOutcome[]): Streaks {
  let currentStreak = 0;
  let bestStreak = 0;
  for (const outcome of outcomes) {
    if (outcome === 'broken') currentStreak = 0;
    if (outcome === 'complete') bestStreak = Math.max(bestStreak, ++currentStreak);
  }
  return { currentStreak, bestStreak };
}

/** `from` is inclusive and `to` is exclusive. */
export function sumDoseCounts(days: DayTotals[], from: LocalDate, to: LocalDate): DoseCounts {
  const daysInRange = days.filter((day) => day.date >= from && day.date < to);
  const sumField = (field: keyof DoseCounts): number =>
    daysInRange.reduce((sum, day) => sum + day[field], 0);
  return {
    pendingCount: sumField('pendingCount'),
    injectedCount: sumField('injectedCount'),
    skippedCount: sumField('skippedCount'),
    missedCount: sumField('missedCount'),
    onTimeCount: sumField('onTimeCount'),
    extraCount: sumField('extraCount'),
  };
}

export function countScheduled(counts: DoseCounts): number {
  return counts.pendingCount + counts.injectedCount + counts.skippedCount + counts.missedCount;
}

/** The first date of the `dayCount` days that end with `today`. */
export function getWindowStart(today: LocalDate, dayCount: number): LocalDate {
  return addDays(today, 1 - dayCount);
}

export function sumHeadlineCounts(days: DayTotals[], today: LocalDate): DoseCounts {
  return sumDoseCounts(days, getWindowStart(today, HEADLINE_WINDOW_DAYS), addDays(today, 1));
}

/** From 0 to 1; null when no item was injected, skipped or missed. */
export function getAdherence(counts: DoseCounts): number | null {
  const settledCount = countScheduled(counts) - counts.pendingCount;
  return settledCount === 0 ? null : counts.injectedCount / settledCount;
}

/** The share of injected scheduled items that were on time; null when there are none. */
export function getOnTimeRate(counts: DoseCounts): number | null {
  return counts.injectedCount === 0 ? null : counts.onTimeCount / counts.injectedCount;
}

/** One value for each calendar week that overlaps the trend window, limited to that window. */
export function listWeeklyAdherence(
  days: DayTotals[],
  today: LocalDate,
  firstWeekday: number,
): WeeklyAdherence[] {
  const windowStart = getWindowStart(today, TREND_WINDOW_DAYS);
  const windowDays = days.filter((day) => day.date >= windowStart && day.date <= today);
  const weeks: WeeklyAdherence[] = [];
  let weekStart = getWeekStart(windowStart, firstWeekday);
  while (weekStart <= today) {
    const weekEnd = addDays(weekStart, 7);
    const adherence = getAdherence(sumDoseCounts(windowDays, weekStart, weekEnd));
    weeks.push({ weekStart, adherence });
    weekStart = weekEnd;
  }
  return weeks;
}

import {
  addDays,
  getMonthStart,
  getNextMonthStart,
  getWeekStart,
  type LocalDate,
} from './calendar';
import { countScheduled, getAdherence, sumDoseCounts, type DayTotals } from './progress';

export const WEEKLY_ADHERENCE_PERCENT = 90;
export const MONTHLY_ON_TIME_COUNT = 20;

export type ChallengePeriod = 'daily' | 'weekly' | 'monthly';

export interface Challenge {
  period: ChallengePeriod;
  periodStart: LocalDate;
  resetsOn: LocalDate;
  /** Doses needed; 0 for a week with no scheduled item. */
  target: number;
  progress: number;
  completed: boolean;
  /** Adherence so far in the period. */
  runningRate: number | null;
}

/** `days` must span the current week and month. A day with no doses has no daily challenge. */
export function listChallenges(
  days: DayTotals[],
  today: LocalDate,
  firstWeekday: number,
): Challenge[] {
  const createChallenge = (
    period: ChallengePeriod,
    periodStart: LocalDate,
    resetsOn: LocalDate,
  ): Challenge => {
    const counts = sumDoseCounts(days, periodStart, resetsOn);
    const target = {
      daily: countScheduled(counts),
      weekly: Math.ceil((countScheduled(counts) * WEEKLY_ADHERENCE_PERCENT) / 100),
      monthly: MONTHLY_ON_TIME_COUNT,
    }[period];
    const progress = period === 'monthly' ? counts.onTimeCount : counts.injectedCount;
    const completed = target > 0 && progress >= target;
    const runningRate = getAdherence(counts);
    return { period, periodStart, resetsOn, target, progress, completed, runningRate };
  };
  const weekStart = getWeekStart(today, firstWeekday);
  return [
    createChallenge('daily', today, addDays(today, 1)),
    createChallenge('weekly', weekStart, addDays(weekStart, 7)),
    createChallenge('monthly', getMonthStart(today), getNextMonthStart(today)),
  ].filter((challenge) => challenge.period !== 'daily' || challenge.target > 0);
}

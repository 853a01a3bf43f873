import { addMinutes, countMinutesBetween, toDate, type LocalDateTime } from './calendar';
import { getGenerationStart } from './generation';
import type { ScheduledItem } from './model';
import { listNextOccurrences, type Schedule } from './schedule';

/** More than two weeks of the densest day-based schedule, so every gap between doses occurs. */
const SAMPLE_SIZE = 200;

export interface ScheduleChangeAnswers {
  keepsTodayDoses?: boolean;
  skipsFirstDose?: boolean;
}

export type ScheduleChangeQuestion =
  | { kind: 'keepTodayDoses'; times: LocalDateTime[] }
  | {
      kind: 'firstDoseTooSoon';
      lastScheduledAt: LocalDateTime;
      firstDoseAt: LocalDateTime;
      secondDoseAt: LocalDateTime;
    };

export type ScheduleChangePlan =
  | { question: ScheduleChangeQuestion }
  | { question: null; removedItems: ScheduledItem[]; generateFrom: LocalDateTime };

function countGapMinutes(left: LocalDateTime, right: LocalDateTime): number {
  return Math.abs(countMinutesBetween(left, right));
}

function getShortestGapMinutes(occurrences: LocalDateTime[]): number {
  const gaps = occurrences
    .slice(1)
    .map((occurrence, index) => countGapMinutes(occurrences[index] ?? occurrence, occurrence));
  return Math.min(...gaps);
}

function findNearestTime(times: LocalDateTime[], time: LocalDateTime): LocalDateTime | undefined {
  return [...times].sort(
    (left, right) => countGapMinutes(left, time) - countGapMinutes(right, time),
  )[0];
}

/** Today's items that have no replacement. Each new time today replaces the nearest old one. */
function listDroppedItems(
  replacedItems: ScheduledItem[],
  newTimes: LocalDateTime[],
  now: LocalDateTime,
): ScheduledItem[] {
  const isToday = (time: LocalDateTime): boolean => toDate(time) === toDate(now);
  const oldItems = replacedItems.filter((item) => isToday(item.scheduledAt));
  const addedTimes = newTimes.filter(
    (time) => isToday(time) && !oldItems.some((item) => item.scheduledAt === time),
  );
  let droppedTimes = oldItems
    .map((item) => item.scheduledAt)
    .filter((time) => !newTimes.includes(time));
  for (const addedTime of addedTimes) {
    const replacedTime = findNearestTime(droppedTimes, addedTime);
    droppedTimes = droppedTimes.filter((time) => time !== replacedTime);
  }
  return oldItems.filter((item) => droppedTimes.includes(item.scheduledAt));
}

/**
 * Plans the switch to `schedule`, or returns the next question that `answers` leaves open, so that
 * no dose is added or dropped silently. `items` holds the protocol's items from its last scheduled
 * time before the generation start onward, oldest first.
 */
export function planScheduleChange(
  schedule: Schedule,
  items: ScheduledItem[],
  answers: ScheduleChangeAnswers,
  now: LocalDateTime,
): ScheduleChangePlan {
  const generateFrom = getGenerationStart(now);
  const futureItems = items.filter((item) => item.status === 'pending' && item.scheduledAt > now);
  const occupiedTimes = items
    .filter((item) => !futureItems.includes(item))
    .map((item) => item.scheduledAt);
  const occurrences = listNextOccurrences(schedule, generateFrom, SAMPLE_SIZE);
  const newTimes = occurrences.filter((time) => !occupiedTimes.includes(time));

  const droppedItems = listDroppedItems(futureItems, newTimes, now);
  if (droppedItems.length > 0 && answers.keepsTodayDoses === undefined) {
    const times = droppedItems.map((item) => item.scheduledAt);
    return { question: { kind: 'keepTodayDoses', times } };
  }
  const keptItems = answers.keepsTodayDoses ? droppedItems : [];
  const removedItems = futureItems.filter((item) => !keptItems.includes(item));

  const [firstDoseAt, secondDoseAt] = newTimes;
  const remainingTimes = [...occupiedTimes, ...keptItems.map((item) => item.scheduledAt)];
  // An entry can lie after the first dose when it was logged or skipped early.
  const lastScheduledAt = findNearestTime(remainingTimes, firstDoseAt ?? now);
  const isTooSoon =
    lastScheduledAt !== undefined &&
    firstDoseAt !== undefined &&
    secondDoseAt !== undefined &&
    countGapMinutes(lastScheduledAt, firstDoseAt) < getShortestGapMinutes(occurrences);
  if (isTooSoon && answers.skipsFirstDose === undefined) {
    return { question: { kind: 'firstDoseTooSoon', lastScheduledAt, firstDoseAt, secondDoseAt } };
  }
  return {
    question: null,
    removedItems,
    generateFrom: isTooSoon && answers.skipsFirstDose ? addMinutes(firstDoseAt, 1) : generateFrom,
  };
}

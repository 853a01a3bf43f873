import {
  addDays,
  addMinutes,
  countDaysBetween,
  countMinutesBetween,
  getWeekday,
  toDate,
  toDateTime,
  type LocalDate,
  type LocalDateTime,
  type LocalTime,
} from './calendar';

export const SCHEDULE_TYPES = ['weekdays', 'everyNDays', 'everyNHours'] as const;
export type ScheduleType = (typeof SCHEDULE_TYPES)[number];

export interface Schedule {
  scheduleType: ScheduleType;
  /** 0 is Sunday. Used by `weekdays` only. */
  weekdays: number[];
  /** Days for `everyNDays`, hours for `everyNHours`. */
  intervalValue: number;
  /** Not used by `everyNHours`, whose time of day is that of `startAt`. */
  timesOfDay: LocalTime[];
  startAt: LocalDateTime;
  cycleOnDays: number | null;
  cycleOffDays: number | null;
}

export function isOffPhase(schedule: Schedule, date: LocalDate): boolean {
  const { cycleOnDays, cycleOffDays } = schedule;
  if (cycleOnDays === null || cycleOffDays === null) return false;
  const dayIndex = countDaysBetween(schedule.startAt, date);
  return dayIndex >= 0 && dayIndex % (cycleOnDays + cycleOffDays) >= cycleOnDays;
}

function isDoseDay(schedule: Schedule, date: LocalDate): boolean {
  const matchesWeekday =
    schedule.scheduleType !== 'weekdays' || schedule.weekdays.includes(getWeekday(date));
  return matchesWeekday && !isOffPhase(schedule, date);
}

/** False when no dose can ever occur, as when every chosen weekday falls in the off-phase. */
export function hasOccurrences(schedule: Schedule): boolean {
  if (schedule.scheduleType === 'everyNHours') return true;
  if (schedule.timesOfDay.length === 0) return false;
  const cycleDayCount = (schedule.cycleOnDays ?? 1) + (schedule.cycleOffDays ?? 0);
  // Weekdays and the cycle realign after 7 cycles.
  for (let dayIndex = 0; dayIndex < 7 * cycleDayCount; dayIndex++) {
    if (isDoseDay(schedule, addDays(schedule.startAt, dayIndex))) return true;
  }
  return false;
}

function* iterateByHours(schedule: Schedule, from: LocalDateTime): Generator<LocalDateTime> {
  const stepMinutes = schedule.intervalValue * 60;
  const firstIndex = Math.ceil(countMinutesBetween(schedule.startAt, from) / stepMinutes);
  for (let index = firstIndex; ; index++) {
    const occurrence = addMinutes(schedule.startAt, index * stepMinutes);
    if (!isOffPhase(schedule, occurrence)) yield occurrence;
  }
}

function* iterateByDays(schedule: Schedule, from: LocalDateTime): Generator<LocalDateTime> {
  const stepDays = schedule.scheduleType === 'everyNDays' ? schedule.intervalValue : 1;
  const times = [...new Set(schedule.timesOfDay)].sort();
  const firstIndex = Math.ceil(countDaysBetween(schedule.startAt, from) / stepDays);
  for (let index = firstIndex; ; index++) {
    const date = addDays(toDate(schedule.startAt), index * stepDays);
    if (!isDoseDay(schedule, date)) continue;
    for (const time of times) {
      const occurrence = toDateTime(date, time);
      if (occurrence >= from) yield occurrence;
    }
  }
}

/** Yields every occurrence at or after `from`, in order and without end. */
export function* iterateOccurrences(
  schedule: Schedule,
  from: LocalDateTime,
): Generator<LocalDateTime> {
  if (!hasOccurrences(schedule)) return;
  const start = from > schedule.startAt ? from : schedule.startAt;
  if (schedule.scheduleType === 'everyNHours') yield* iterateByHours(schedule, start);
  else yield* iterateByDays(schedule, start);
}

/** Sorted; `from` is inclusive and `to` is exclusive. */
export function listOccurrences(
  schedule: Schedule,
  from: LocalDateTime,
  to: LocalDateTime,
): LocalDateTime[] {
  const occurrences: LocalDateTime[] = [];
  for (const occurrence of iterateOccurrences(schedule, from)) {
    if (occurrence >= to) break;
    occurrences.push(occurrence);
  }
  return occurrences;
}

/** The first `count` occurrences at or after `from`. */
export function listNextOccurrences(
  schedule: Schedule,
  from: LocalDateTime,
  count: number,
): LocalDateTime[] {
  const occurrences: LocalDateTime[] = [];
  for (const occurrence of iterateOccurrences(schedule, from)) {
    if (occurrences.length >= count) break;
    occurrences.push(occurrence);
  }
  return occurrences;
}

export function isSameSchedule(left: Schedule, right: Schedule): boolean {
  return (
    left.scheduleType === right.scheduleType &&
    left.weekdays.join() === right.weekdays.join() &&
    left.intervalValue === right.intervalValue &&
    left.timesOfDay.join() === right.timesOfDay.join() &&
    left.startAt === right.startAt &&
    left.cycleOnDays === right.cycleOnDays &&
    left.cycleOffDays === right.cycleOffDays
  );
}

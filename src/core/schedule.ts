import {
  addDays,
  countDaysBetween,
  getWeekday,
  toDateTime,
  toTime,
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

/** Later dates have no four-digit year. A sparse schedule reaches them within a few hundred doses. */
const LAST_DATE = '9999-12-30';

/** `dayIndex` counts days from the start date. */
function isOffDay({ cycleOnDays, cycleOffDays }: Schedule, dayIndex: number): boolean {
  if (cycleOnDays === null || cycleOffDays === null) return false;
  return dayIndex >= 0 && dayIndex % (cycleOnDays + cycleOffDays) >= cycleOnDays;
}

export function isOffPhase(schedule: Schedule, date: LocalDate): boolean {
  return isOffDay(schedule, countDaysBetween(schedule.startAt, date));
}

function listHourlyTimes({ startAt, intervalValue }: Schedule, dayIndex: number): LocalTime[] {
  const startTime = toTime(startAt);
  const hoursSinceStart = dayIndex * 24 - Number(startTime.slice(0, 2));
  const firstHour = Math.ceil(hoursSinceStart / intervalValue) * intervalValue - hoursSinceStart;
  const times: LocalTime[] = [];
  for (let hour = firstHour; hour < 24; hour += intervalValue) {
    times.push(String(hour).padStart(2, '0') + startTime.slice(2));
  }
  return times;
}

/**
 * Returns the function that lists the dose times of a day, by its index from the start date. It
 * uses integer arithmetic only, because a forecast calls it for thousands of days.
 */
function createDayPlanner(schedule: Schedule): (dayIndex: number) => LocalTime[] {
  const startWeekday = getWeekday(schedule.startAt);
  const times = [...new Set(schedule.timesOfDay)].sort();
  return (dayIndex) => {
    if (isOffDay(schedule, dayIndex)) return [];
    switch (schedule.scheduleType) {
      case 'weekdays':
        return schedule.weekdays.includes((startWeekday + dayIndex) % 7) ? times : [];
      case 'everyNDays':
        return dayIndex % schedule.intervalValue === 0 ? times : [];
      case 'everyNHours':
        return listHourlyTimes(schedule, dayIndex);
    }
  };
}

/** False when no dose can ever occur, as when every chosen weekday falls in the off-phase. */
export function hasOccurrences(schedule: Schedule): boolean {
  const listTimes = createDayPlanner(schedule);
  const cycleDayCount = (schedule.cycleOnDays ?? 1) + (schedule.cycleOffDays ?? 0);
  // Weekdays and the cycle realign after 7 cycles.
  for (let dayIndex = 0; dayIndex < 7 * cycleDayCount; dayIndex++) {
    if (listTimes(dayIndex).length > 0) return true;
  }
  return false;
}

/** Yields every occurrence at or after `from`, in order. */
export function* iterateOccurrences(
  schedule: Schedule,
  from: LocalDateTime,
): Generator<LocalDateTime> {
  if (!hasOccurrences(schedule)) return;
  const { startAt } = schedule;
  const start = from > startAt ? from : startAt;
  const listTimes = createDayPlanner(schedule);
  const lastDayIndex = countDaysBetween(startAt, LAST_DATE);

  for (let dayIndex = countDaysBetween(startAt, start); dayIndex <= lastDayIndex; dayIndex++) {
    const times = listTimes(dayIndex);
    if (times.length === 0) continue;
    const date = addDays(startAt, dayIndex);
    for (const time of times) {
      const occurrence = toDateTime(date, time);
      if (occurrence >= start) yield occurrence;
    }
  }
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

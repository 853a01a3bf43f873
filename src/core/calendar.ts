/**
 * Calendar arithmetic on wall-clock strings. The strings sort chronologically, and no function
 * here depends on a time zone: a day is a calendar day, whatever its length.
 */

/** `YYYY-MM-DD` */
export type LocalDate = string;
/** `HH:mm` */
export type LocalTime = string;
/** `YYYY-MM-DDTHH:mm` */
export type LocalDateTime = string;

export const MS_PER_MINUTE = 60_000;
export const MINUTES_PER_DAY = 1440;
export const MS_PER_DAY = MS_PER_MINUTE * MINUTES_PER_DAY;

/** Milliseconds since 1970 on a clock that has no offset changes. */
export function toWallClockMs(value: LocalDate | LocalDateTime): number {
  return Date.parse(`${toDate(value)}T${toTime(value) || '00:00'}:00Z`);
}

export function fromWallClockMs(wallClockMs: number): LocalDateTime {
  return new Date(wallClockMs).toISOString().slice(0, 16);
}

export function toDate(value: LocalDate | LocalDateTime): LocalDate {
  return value.slice(0, 10);
}

export function toTime(dateTime: LocalDateTime): LocalTime {
  return dateTime.slice(11);
}

export function toDateTime(date: LocalDate, time: LocalTime = '00:00'): LocalDateTime {
  return `${date}T${time}`;
}

export function addMinutes(dateTime: LocalDateTime, minuteCount: number): LocalDateTime {
  return fromWallClockMs(toWallClockMs(dateTime) + minuteCount * MS_PER_MINUTE);
}

export function addDays(date: LocalDate, dayCount: number): LocalDate {
  return toDate(fromWallClockMs(toWallClockMs(date) + dayCount * MS_PER_DAY));
}

export function countMinutesBetween(from: LocalDateTime, to: LocalDateTime): number {
  return (toWallClockMs(to) - toWallClockMs(from)) / MS_PER_MINUTE;
}

/** Calendar days; the time of day of either value is ignored. */
export function countDaysBetween(from: LocalDate, to: LocalDate): number {
  return (toWallClockMs(toDate(to)) - toWallClockMs(toDate(from))) / MS_PER_DAY;
}

export function listDates(firstDate: LocalDate, dayCount: number): LocalDate[] {
  return Array.from({ length: dayCount }, (_, index) => addDays(firstDate, index));
}

/** 0 is Sunday. */
export function getWeekday(date: LocalDate): number {
  return new Date(toWallClockMs(date)).getUTCDay();
}

export function getWeekStart(date: LocalDate, firstWeekday: number): LocalDate {
  return addDays(date, -((getWeekday(date) - firstWeekday + 7) % 7));
}

export function getMonthStart(date: LocalDate): LocalDate {
  return `${date.slice(0, 7)}-01`;
}

export function getNextMonthStart(date: LocalDate): LocalDate {
  return getMonthStart(addDays(getMonthStart(date), 31));
}

/** Sort comparator for wall-clock strings. */
export function compareTimes(left: string, right: string): number {
  return Number(left > right) - Number(left < right);
}

import {
  fromWallClockMs,
  MS_PER_DAY,
  MS_PER_MINUTE,
  toDate,
  toWallClockMs,
  type LocalDate,
  type LocalDateTime,
} from './calendar';

export interface TimeZone {
  /** Minutes east of UTC at the instant `epochMs`. */
  getOffsetMinutes(epochMs: number): number;
}

/** An instant, with its wall-clock reading in the phone's zone. */
export interface Moment {
  epochMs: number;
  dateTime: LocalDateTime;
  date: LocalDate;
  utcOffsetMinutes: number;
  zone: TimeZone;
}

export function createMoment(epochMs: number, zone: TimeZone): Moment {
  const utcOffsetMinutes = zone.getOffsetMinutes(epochMs);
  const dateTime = fromWallClockMs(epochMs + utcOffsetMinutes * MS_PER_MINUTE);
  return { epochMs, dateTime, date: toDate(dateTime), utcOffsetMinutes, zone };
}

export function toEpochMsAtOffset(dateTime: LocalDateTime, utcOffsetMinutes: number): number {
  return toWallClockMs(dateTime) - utcOffsetMinutes * MS_PER_MINUTE;
}

/**
 * The instant at which `zone` reads `dateTime`. A time that daylight saving skips resolves after
 * the gap (02:30 becomes 03:30); a repeated time resolves to its first occurrence.
 */
export function toEpochMs(dateTime: LocalDateTime, zone: TimeZone): number {
  const wallClockMs = toWallClockMs(dateTime);
  const earlierOffset = zone.getOffsetMinutes(wallClockMs - MS_PER_DAY);
  const laterOffset = zone.getOffsetMinutes(wallClockMs + MS_PER_DAY);
  const isInEffect = (offset: number): boolean =>
    zone.getOffsetMinutes(wallClockMs - offset * MS_PER_MINUTE) === offset;
  const usesLaterOffset =
    earlierOffset !== laterOffset && !isInEffect(earlierOffset) && isInEffect(laterOffset);
  return wallClockMs - (usesLaterOffset ? laterOffset : earlierOffset) * MS_PER_MINUTE;
}

/** Elapsed minutes from `now` to `dateTime`, rounded up; zero or negative once it is reached. */
export function countMinutesUntil(dateTime: LocalDateTime, now: Moment): number {
  return Math.ceil((toEpochMs(dateTime, now.zone) - now.epochMs) / MS_PER_MINUTE);
}

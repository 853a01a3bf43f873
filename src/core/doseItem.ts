import { countMinutesBetween, MS_PER_MINUTE, type LocalDateTime } from './calendar';
import type { Dose, DoseItem, ScheduledItem, Site } from './model';
import { createMoment, toEpochMs, toEpochMsAtOffset, type Moment, type TimeZone } from './moment';

export const ON_TIME_MINUTES = 60;
export const MISSED_AFTER_MINUTES = 12 * 60;
export const MAX_NOTES_LENGTH = 500;

const XP = { onTime: 15, offTime: 10, extra: 5 } as const;

const UNLOGGED_FIELDS = {
  loggedAt: null,
  loggedUtcOffsetMinutes: null,
  site: null,
  onTime: null,
  xpAwarded: 0,
  vialId: null,
} as const;

export interface LogTime {
  loggedAt: LocalDateTime;
  loggedUtcOffsetMinutes: number;
}

export interface Injection extends LogTime {
  amount: number;
  site: Site | null;
  notes: string;
}

export type DoseOutcome = 'pending' | 'onTime' | 'early' | 'late' | 'extra' | 'skipped' | 'missed';

export function isScheduledItem(item: DoseItem): item is ScheduledItem {
  return item.scheduledAt !== null;
}

export function isAwaitingLog(item: DoseItem): boolean {
  return item.status === 'pending' || item.status === 'missed';
}

/** The time that an item is listed under: when it was injected, or else when it was due. */
export function getEntryTime(item: DoseItem): LocalDateTime {
  const entryTime = item.loggedAt ?? item.scheduledAt;
  if (entryTime === null) throw new Error(`Dose item ${item.id} has no loggedAt or scheduledAt.`);
  return entryTime;
}

export function getDoseOutcome(item: DoseItem): DoseOutcome {
  if (item.status !== 'injected') return item.status;
  if (item.scheduledAt === null) return 'extra';
  if (item.onTime) return 'onTime';
  const minutesLate = countMinutesBetween(item.scheduledAt, getEntryTime(item));
  // A once-missed item is off time even when its logged time is within the on-time window.
  return minutesLate < (item.wasMissed ? -ON_TIME_MINUTES : 0) ? 'early' : 'late';
}

export function isOverdue(minutesUntilDue: number): boolean {
  return minutesUntilDue < -ON_TIME_MINUTES;
}

export function getMissedEpochMs(scheduledAt: LocalDateTime, zone: TimeZone): number {
  return toEpochMs(scheduledAt, zone) + MISSED_AFTER_MINUTES * MS_PER_MINUTE;
}

export function hasMissedDeadline(scheduledAt: LocalDateTime, now: Moment): boolean {
  return scheduledAt < now.dateTime && getMissedEpochMs(scheduledAt, now.zone) <= now.epochMs;
}

/** A pending item, or a blank extra dose when `scheduledAt` is null. */
export function createDoseItem(
  id: string,
  protocol: Dose & { id: string },
  scheduledAt: LocalDateTime | null,
): DoseItem {
  return {
    id,
    protocolId: protocol.id,
    kind: scheduledAt === null ? 'extra' : 'scheduled',
    status: 'pending',
    scheduledAt,
    recordedAt: null,
    amount: protocol.doseAmount,
    unit: protocol.doseUnit,
    notes: '',
    wasMissed: false,
    ...UNLOGGED_FIELDS,
  };
}

/**
 * Gives `loggedAt` its UTC offset, or returns null when it is in the future. An edit of `entry`
 * keeps the entry's own offset, so a time from before a trip west is not taken for the future.
 */
export function resolveLogTime(
  loggedAt: LocalDateTime,
  now: Moment,
  entry: DoseItem | null,
): LogTime | null {
  const entryOffset = entry?.loggedUtcOffsetMinutes ?? null;
  if (entryOffset !== null) {
    const isPast = toEpochMsAtOffset(loggedAt, entryOffset) <= now.epochMs;
    if (isPast || loggedAt === entry?.loggedAt) {
      return { loggedAt, loggedUtcOffsetMinutes: entryOffset };
    }
  }
  const moment =
    loggedAt === now.dateTime ? now : createMoment(toEpochMs(loggedAt, now.zone), now.zone);
  if (moment.epochMs > now.epochMs) return null;
  return { loggedAt, loggedUtcOffsetMinutes: moment.utcOffsetMinutes };
}

function isWithinOnTimeWindow(scheduledAt: LocalDateTime, log: LogTime, zone: TimeZone): boolean {
  const loggedEpochMs = toEpochMsAtOffset(log.loggedAt, log.loggedUtcOffsetMinutes);
  const isLoggedInZone = zone.getOffsetMinutes(loggedEpochMs) === log.loggedUtcOffsetMinutes;
  const scheduledEpochMs = isLoggedInZone
    ? toEpochMs(scheduledAt, zone)
    : toEpochMsAtOffset(scheduledAt, log.loggedUtcOffsetMinutes);
  return Math.abs(loggedEpochMs - scheduledEpochMs) <= ON_TIME_MINUTES * MS_PER_MINUTE;
}

function getOnTime(item: DoseItem, log: LogTime, zone: TimeZone): boolean | null {
  if (item.scheduledAt === null) return null;
  // An unchanged time keeps its result, whatever zone the phone is in now.
  if (log.loggedAt === item.loggedAt) return item.onTime;
  return !item.wasMissed && isWithinOnTimeWindow(item.scheduledAt, log, zone);
}

export function markInjected(item: DoseItem, injection: Injection, now: Moment): DoseItem {
  const onTime = getOnTime(item, injection, now.zone);
  const scheduledXp = onTime ? XP.onTime : XP.offTime;
  return {
    ...item,
    ...injection,
    status: 'injected',
    recordedAt: item.status === 'injected' ? item.recordedAt : now.dateTime,
    onTime,
    xpAwarded: item.kind === 'extra' ? XP.extra : scheduledXp,
  };
}

export function markSkipped(item: DoseItem, notes: string, now: Moment): DoseItem {
  const recordedAt = item.recordedAt ?? now.dateTime;
  return { ...item, ...UNLOGGED_FIELDS, status: 'skipped', notes, recordedAt };
}

export function markMissed(item: DoseItem): DoseItem {
  return {
    ...item,
    ...UNLOGGED_FIELDS,
    status: 'missed',
    wasMissed: true,
    notes: '',
    recordedAt: null,
  };
}

import { MS_PER_MINUTE, type LocalDateTime } from '@/core/calendar';
import { createMoment, toEpochMs, type TimeZone } from '@/core/moment';
import type { Clock } from '@/services/clock';

import { createListeners } from './listeners';

/** Stands still until it is moved. Every move notifies the subscribers once. */
export interface FakeClock extends Clock {
  setEpochMs(epochMs: number): void;
  setDateTime(dateTime: LocalDateTime): void;
  advanceMinutes(minuteCount: number): void;
  /** Keeps the instant, as travel does. */
  setZone(zone: TimeZone): void;
}

/** `name` is an IANA zone, such as `America/New_York`. */
export function createNamedZone(name: string): TimeZone {
  const format = new Intl.DateTimeFormat('en-US', { timeZone: name, timeZoneName: 'longOffset' });
  // Offsets change only on a quarter hour, and formatting is slow.
  const offsetsByQuarterHour = new Map<number, number>();
  const readOffset = (epochMs: number): number => {
    const [, sign, hours = 0, minutes = 0] =
      /GMT([+-])(\d+):(\d+)/.exec(format.format(epochMs)) ?? [];
    return (sign === '-' ? -1 : 1) * (Number(hours) * 60 + Number(minutes));
  };
  return {
    getOffsetMinutes(epochMs) {
      const key = Math.floor(epochMs / (15 * MS_PER_MINUTE));
      const offset = offsetsByQuarterHour.get(key) ?? readOffset(epochMs);
      offsetsByQuarterHour.set(key, offset);
      return offset;
    },
  };
}

export function createFakeClock(dateTime: LocalDateTime, zone: TimeZone): FakeClock {
  const listeners = createListeners();
  let now = createMoment(toEpochMs(dateTime, zone), zone);

  function moveTo(epochMs: number, newZone = now.zone): void {
    now = createMoment(epochMs, newZone);
    listeners.emit();
  }

  return {
    getNow: () => now,
    subscribe: listeners.subscribe,
    setEpochMs: (epochMs) => moveTo(epochMs),
    setDateTime: (newDateTime) => moveTo(toEpochMs(newDateTime, now.zone)),
    advanceMinutes: (minuteCount) => moveTo(now.epochMs + minuteCount * MS_PER_MINUTE),
    setZone: (newZone) => moveTo(now.epochMs, newZone),
  };
}

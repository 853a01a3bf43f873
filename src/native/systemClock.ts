import { MS_PER_MINUTE } from '@/core/calendar';
import { createMoment, type TimeZone } from '@/core/moment';
import type { Clock } from '@/services/clock';

import { runInCurrentTimeZone } from './timeZoneGuard';

export const systemTimeZone: TimeZone = {
  // Subtraction instead of negation, which gives -0 in UTC.
  getOffsetMinutes: (epochMs) => 0 - new Date(epochMs).getTimezoneOffset(),
};

export const systemClock: Clock = {
  getNow: () => createMoment(Date.now(), systemTimeZone),

  subscribe(listener) {
    let timer: ReturnType<typeof setTimeout>;
    // Each timeout is aligned to the clock again, because an interval drifts in the background.
    const scheduleTick = (): void => {
      const delayMs = MS_PER_MINUTE - (Date.now() % MS_PER_MINUTE);
      timer = setTimeout(() => {
        scheduleTick();
        runInCurrentTimeZone(listener);
      }, delayMs);
    };
    scheduleTick();
    return () => clearTimeout(timer);
  },
};

import type { LocalDateTime } from '@/core/calendar';
import { systemClock } from '@/native/systemClock';

import { createFakeClock, type FakeClock } from '../fakeClock';

const STORAGE_KEY = 'dosemark.clock';

/** Runs with real time until it is set or advanced, and then stands still, also across reloads. */
export function createBrowserClock(startAt: LocalDateTime | null): FakeClock {
  const { dateTime, zone } = systemClock.getNow();
  const clock = createFakeClock(dateTime, zone);
  let isFollowingRealTime = false;

  clock.subscribe(() => {
    if (!isFollowingRealTime) sessionStorage.setItem(STORAGE_KEY, String(clock.getNow().epochMs));
  });
  const storedEpochMs = sessionStorage.getItem(STORAGE_KEY);
  if (startAt) clock.setDateTime(startAt);
  else if (storedEpochMs) clock.setEpochMs(Number(storedEpochMs));

  systemClock.subscribe(() => {
    if (sessionStorage.getItem(STORAGE_KEY)) return;
    isFollowingRealTime = true;
    clock.setEpochMs(systemClock.getNow().epochMs);
    isFollowingRealTime = false;
  });
  return clock;
}

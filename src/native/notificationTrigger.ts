import {
  SchedulableTriggerInputTypes,
  type SchedulableNotificationTriggerInput,
} from 'expo-notifications';
import { Platform } from 'react-native';

import { MS_PER_MINUTE, toWallClockMs } from '@/core/calendar';
import { createMoment, toEpochMs } from '@/core/moment';

import { systemTimeZone } from './systemClock';

const MS_PER_SECOND = 1000;

/** Long enough for Android to register the alarm before it is due. */
const MIN_DELAY_SECONDS = 2;

function createIosTrigger(fireAt: Date): SchedulableNotificationTriggerInput {
  const { dateTime } = createMoment(fireAt.getTime(), systemTimeZone);
  // Date components match the first occurrence of a time that daylight saving repeats.
  const isSecondOccurrence =
    fireAt.getTime() - toEpochMs(dateTime, systemTimeZone) >= MS_PER_MINUTE;
  if (isSecondOccurrence) return { type: SchedulableTriggerInputTypes.DATE, date: fireAt };

  // On iOS a DATE trigger is a countdown. CALENDAR with no `timezone` follows the wall clock.
  const wallClock = new Date(toWallClockMs(dateTime));
  return {
    type: SchedulableTriggerInputTypes.CALENDAR,
    year: wallClock.getUTCFullYear(),
    month: wallClock.getUTCMonth() + 1,
    day: wallClock.getUTCDate(),
    hour: wallClock.getUTCHours(),
    minute: wallClock.getUTCMinutes(),
    second: fireAt.getUTCSeconds(),
  };
}

/** `channelId` is the Android channel; iOS ignores it. */
export function createTrigger(
  fireAt: Date,
  channelId: string,
): SchedulableNotificationTriggerInput {
  const delayMs = fireAt.getTime() - Date.now();
  // Both systems silently drop an absolute time that has passed when they receive it.
  if (delayMs < MS_PER_MINUTE) {
    const seconds = Math.max(MIN_DELAY_SECONDS, Math.ceil(delayMs / MS_PER_SECOND));
    return { type: SchedulableTriggerInputTypes.TIME_INTERVAL, seconds, channelId };
  }
  if (Platform.OS === 'ios') return createIosTrigger(fireAt);
  return { type: SchedulableTriggerInputTypes.DATE, date: fireAt, channelId };
}

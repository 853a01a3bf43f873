import type { ProtocolSettings } from '@/core/model';

/** 250 mcg daily at 08:00, with 3 follow-ups 15 minutes apart. */
export const DEFAULT_PROTOCOL_SETTINGS: Omit<ProtocolSettings, 'startAt'> = {
  doseAmount: 250,
  doseUnit: 'mcg',
  scheduleType: 'everyNDays',
  weekdays: [],
  intervalValue: 1,
  timesOfDay: ['08:00'],
  cycleOnDays: null,
  cycleOffDays: null,
  finishAfterCount: null,
  followUpCount: 3,
  followUpSpacingMin: 15,
  color: 'teal',
};

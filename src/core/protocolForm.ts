import { toDateTime, type LocalDate, type LocalTime } from './calendar';
import { findCompound, isSameName, MAX_NAME_LENGTH, normalizeName } from './library';
import type { DoseUnit, FollowUpCount, ProtocolColor, ProtocolSettings } from './model';
import { hasOccurrences, type Schedule, type ScheduleType } from './schedule';
import { FormParser, type ParseResult } from './validation';

export const MAX_TIMES_PER_DAY = 12;
export const FOLLOW_UP_SPACING_RANGE = { min: 5, max: 120 };
const INTERVAL_DAYS_RANGE = { min: 1, max: 90 };
const INTERVAL_HOURS_RANGE = { min: 1, max: 72 };
const CYCLE_DAYS_RANGE = { min: 1, max: 365 };
const FINISH_COUNT_RANGE = { min: 1, max: 9999 };

export interface ProtocolFormValues {
  name: string;
  amount: string;
  unit: DoseUnit;
  scheduleType: ScheduleType;
  weekdays: number[];
  intervalDays: string;
  intervalHours: string;
  timesOfDay: LocalTime[];
  startDate: LocalDate;
  /** Used by `everyNHours` only. */
  startTime: LocalTime;
  hasCycle: boolean;
  cycleOnDays: string;
  cycleOffDays: string;
  hasFinishCount: boolean;
  finishAfterCount: string;
  followUpCount: FollowUpCount;
  followUpSpacing: string;
  color: ProtocolColor;
}

export type ProtocolField = keyof ProtocolFormValues;

export interface ProtocolInput {
  name: string;
  settings: ProtocolSettings;
}

export interface ProtocolFormContext {
  decimalSeparator: string;
  /** The user's other peptide names when the form names a custom peptide; otherwise null. */
  takenNames: string[] | null;
}

type Parser = FormParser<ProtocolField>;

function readName(parser: Parser, text: string, takenNames: string[] | null): string {
  const name = parser.readText('name', normalizeName(text), MAX_NAME_LENGTH);
  if (name === '') parser.reject('name', { code: 'nameRequired' });
  if (takenNames && (findCompound(name) || takenNames.some((taken) => isSameName(taken, name)))) {
    parser.reject('name', { code: 'nameTaken' });
  }
  return name;
}

function readTimesOfDay(parser: Parser, values: ProtocolFormValues): LocalTime[] {
  if (values.scheduleType === 'everyNHours') return [values.startTime];
  const times = [...new Set(values.timesOfDay)].sort();
  if (times.length === 0) parser.reject('timesOfDay', { code: 'timeRequired' });
  if (times.length > MAX_TIMES_PER_DAY) parser.reject('timesOfDay', { code: 'tooManyTimes' });
  return times;
}

function readInterval(parser: Parser, values: ProtocolFormValues): number {
  switch (values.scheduleType) {
    case 'everyNDays':
      return parser.readWholeNumber('intervalDays', values.intervalDays, INTERVAL_DAYS_RANGE);
    case 'everyNHours':
      return parser.readWholeNumber('intervalHours', values.intervalHours, INTERVAL_HOURS_RANGE);
    case 'weekdays':
      return 1;
  }
}

function readSchedule(parser: Parser, values: ProtocolFormValues): Schedule {
  const { scheduleType } = values;
  const readCycleDays = (field: 'cycleOnDays' | 'cycleOffDays'): number | null =>
    values.hasCycle ? parser.readWholeNumber(field, values[field], CYCLE_DAYS_RANGE) : null;
  const schedule: Schedule = {
    scheduleType,
    weekdays: scheduleType === 'weekdays' ? [...values.weekdays].sort() : [],
    intervalValue: readInterval(parser, values),
    timesOfDay: readTimesOfDay(parser, values),
    startAt: toDateTime(
      values.startDate,
      scheduleType === 'everyNHours' ? values.startTime : '00:00',
    ),
    cycleOnDays: readCycleDays('cycleOnDays'),
    cycleOffDays: readCycleDays('cycleOffDays'),
  };
  if (scheduleType === 'weekdays' && schedule.weekdays.length === 0) {
    parser.reject('weekdays', { code: 'weekdayRequired' });
  }
  if (!parser.hasErrors() && !hasOccurrences(schedule)) {
    parser.reject('hasCycle', { code: 'noOccurrences' });
  }
  return schedule;
}

export function parseScheduleForm(
  values: ProtocolFormValues,
): ParseResult<Schedule, ProtocolField> {
  const parser: Parser = new FormParser();
  return parser.toResult(readSchedule(parser, values));
}

export function parseProtocolForm(
  values: ProtocolFormValues,
  context: ProtocolFormContext,
): ParseResult<ProtocolInput, ProtocolField> {
  const parser: Parser = new FormParser();
  const settings: ProtocolSettings = {
    ...readSchedule(parser, values),
    doseAmount: parser.readAmount('amount', values.amount, context.decimalSeparator),
    doseUnit: values.unit,
    finishAfterCount: values.hasFinishCount
      ? parser.readWholeNumber('finishAfterCount', values.finishAfterCount, FINISH_COUNT_RANGE)
      : null,
    followUpCount: values.followUpCount,
    followUpSpacingMin: parser.readWholeNumber(
      'followUpSpacing',
      values.followUpSpacing,
      FOLLOW_UP_SPACING_RANGE,
    ),
    color: values.color,
  };
  return parser.toResult({ name: readName(parser, values.name, context.takenNames), settings });
}

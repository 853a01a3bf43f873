import { toDate, toTime } from '@/core/calendar';
import { PROTOCOL_COLORS, type ProtocolOverview } from '@/core/model';
import type { ProtocolFormValues } from '@/core/protocolForm';
import type { LogbookState } from '@/store/logbookState';

/** Leaves the amount, the days and the interval empty: the app suggests none of them. */
export function getNewProtocolValues(name: string, logbook: LogbookState): ProtocolFormValues {
  const { settings, protocols, now } = logbook;
  const isColorUnused = (color: string): boolean =>
    protocols.every((protocol) => protocol.state === 'finished' || protocol.color !== color);
  return {
    name,
    amount: '',
    unit: settings.defaultUnit,
    scheduleType: 'weekdays',
    weekdays: [],
    intervalDays: '',
    intervalHours: '',
    timesOfDay: ['08:00'],
    startDate: now.date,
    startTime: toTime(now.dateTime),
    hasCycle: false,
    cycleOnDays: '',
    cycleOffDays: '',
    hasFinishCount: false,
    finishAfterCount: '',
    followUpCount: settings.defaultFollowUpCount,
    followUpSpacing: String(settings.defaultFollowUpSpacingMin),
    color: PROTOCOL_COLORS.find(isColorUnused) ?? PROTOCOL_COLORS[0],
  };
}

export function getProtocolValues(
  protocol: ProtocolOverview,
  { formatter }: LogbookState,
): ProtocolFormValues {
  const { scheduleType, intervalValue, timesOfDay, startAt } = protocol;
  return {
    name: protocol.name,
    amount: formatter.formatAmount(protocol.doseAmount),
    unit: protocol.doseUnit,
    scheduleType,
    weekdays: protocol.weekdays,
    intervalDays: scheduleType === 'everyNDays' ? String(intervalValue) : '',
    intervalHours: scheduleType === 'everyNHours' ? String(intervalValue) : '',
    timesOfDay,
    startDate: toDate(startAt),
    startTime: timesOfDay[0] ?? toTime(startAt),
    hasCycle: protocol.cycleOnDays !== null,
    cycleOnDays: String(protocol.cycleOnDays ?? ''),
    cycleOffDays: String(protocol.cycleOffDays ?? ''),
    hasFinishCount: protocol.finishAfterCount !== null,
    finishAfterCount: String(protocol.finishAfterCount ?? ''),
    followUpCount: protocol.followUpCount,
    followUpSpacing: String(protocol.followUpSpacingMin),
    color: protocol.color,
  };
}

import type { Schedule } from '@/core/schedule';

import { joinDetails, type Formatter } from './format';
import { text } from './text';

const scheduleText = text.protocols.schedule;

export function getWeekdayName(weekday: number): string {
  return text.common.weekdays[weekday] ?? '';
}

export function listWeekdays(firstWeekday: number): number[] {
  return text.common.weekdays.map((_, index) => (firstWeekday + index) % 7);
}

function describeDays(schedule: Schedule, firstWeekday: number): string {
  const { scheduleType, intervalValue, weekdays } = schedule;
  if (scheduleType === 'everyNHours') return scheduleText.everyHours(intervalValue);
  if (scheduleType === 'everyNDays' && intervalValue > 1) {
    return scheduleText.everyDays(intervalValue);
  }
  if (scheduleType === 'everyNDays' || weekdays.length === 7) return scheduleText.daily;
  const names = listWeekdays(firstWeekday)
    .filter((weekday) => weekdays.includes(weekday))
    .map(getWeekdayName);
  if (names.length === 1) return scheduleText.weekly(names.join());
  return names.map((name) => name.slice(0, 3)).join(', ');
}

function describeCycle({ cycleOnDays, cycleOffDays }: Schedule): string | null {
  if (cycleOnDays === null || cycleOffDays === null) return null;
  return scheduleText.cycle(cycleOnDays, cycleOffDays);
}

/** For a list row: no times of day, and no "daily" where more can be said. */
export function describeScheduleBriefly(schedule: Schedule, firstWeekday: number): string {
  const days = describeDays(schedule, firstWeekday);
  const timeCount = schedule.timesOfDay.length;
  const details = joinDetails(
    days !== scheduleText.daily && days,
    timeCount > 1 && scheduleText.timesADay(timeCount),
    describeCycle(schedule),
  );
  return details || days;
}

export function describeSchedule(
  schedule: Schedule,
  firstWeekday: number,
  formatter: Formatter,
): string {
  const days = describeDays(schedule, firstWeekday);
  const times = schedule.timesOfDay.map(formatter.formatTime);
  return joinDetails(
    schedule.scheduleType === 'everyNHours' ? days : scheduleText.atTimes(days, times),
    describeCycle(schedule),
  );
}

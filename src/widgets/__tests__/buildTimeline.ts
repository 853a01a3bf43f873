import { addDays, listDates, toDate } from '@/core/calendar';
import { createDoseItem } from '@/core/doseItem';
import { createMoment, toEpochMs } from '@/core/moment';
import { forecastWidgetSnapshots } from '@/core/widgetSnapshot';

import { describeForecast } from '../widgetContent';

const DAYLIGHT_SAVING_START_MS = Date.parse('2027-03-14T07:00:00Z');
const DAYLIGHT_SAVING_END_MS = Date.parse('2027-11-07T06:00:00Z');

const newYork = {
  getOffsetMinutes: (epochMs) =>
    epochMs >= DAYLIGHT_SAVING_START_MS && epochMs < DAYLIGHT_SAVING_END_MS ? -240 : -300,
};

const locale = {
  languageTag: 'en-US',
  decimalSeparator: '.',
  uses24HourClock: true,
  firstWeekday: 0,
};

function countDayTotals(items, date) {
  const countStatus = (status) =>
    items.filter((item) => toDate(item.scheduledAt) === date && item.status === status).length;
  return {
    date,
    pendingCount: countStatus('pending'),
    injectedCount: countStatus('injected'),
    skippedCount: countStatus('skipped'),
    missedCount: countStatus('missed'),
    onTimeCount: 0,
    extraCount: 0,
  };
}

/**
 * The timeline of one protocol in New York. `doses` maps each scheduled time to its status; the
 * schedule beyond them is every 90 days from 1 December.
 */
export function buildTimeline({ now, doses, state = 'active' }) {
  const protocol = {
    id: 'protocol',
    name: 'BPC-157',
    state,
    scheduleType: 'everyNDays',
    intervalValue: 90,
    timesOfDay: ['09:00'],
    startAt: '2027-12-01T09:00',
    generatedUntil: '2027-12-01T00:00',
    cycleOnDays: null,
    cycleOffDays: null,
  };
  const items = Object.entries(doses).map(([scheduledAt, status], index) => ({
    ...createDoseItem(`item-${index}`, protocol, scheduledAt),
    status,
    loggedAt: status === 'injected' ? scheduledAt : null,
  }));
  const forecast = forecastWidgetSnapshots({
    protocols: [{ ...protocol, pendingItems: items.filter((item) => item.status === 'pending') }],
    items,
    recentLogs: items.filter((item) => item.status === 'injected').reverse(),
    days: listDates(addDays(now, -31), 45).map((date) => countDayTotals(items, date)),
    now: createMoment(toEpochMs(now, newYork), newYork),
  });
  return describeForecast(forecast, locale);
}

/** The content that a widget shows at the New York wall-clock time `dateTime`. */
export function getContentAt(timeline, dateTime) {
  return timeline.findLast(({ startsAtMs }) => startsAtMs <= toEpochMs(dateTime, newYork)).content;
}

import * as fc from 'fast-check';

import { addDays, addMinutes, countDaysBetween, getWeekday, listDates, toDate } from '../calendar';
import { getProtocolPhase } from '../protocol';
import { hasOccurrences, listNextOccurrences, listOccurrences } from '../schedule';
import { scheduleArbitrary } from './arbitraries';
import { buildProtocol, buildSettings } from './builders';

const listFirst = (changes, count) =>
  listNextOccurrences(buildSettings(changes), '2027-03-01T00:00', count);

test('a weekday schedule occurs on each listed weekday at each time of day', () => {
  const changes = { scheduleType: 'weekdays', weekdays: [0, 4], timesOfDay: ['20:00', '08:00'] };

  expect(listFirst(changes, 4)).toEqual([
    '2027-03-04T08:00',
    '2027-03-04T20:00',
    '2027-03-07T08:00',
    '2027-03-07T20:00',
  ]);
});

test('an hourly schedule takes its time of day from its start', () => {
  const changes = { scheduleType: 'everyNHours', intervalValue: 36, startAt: '2027-03-01T09:41' };

  expect(listFirst(changes, 3)).toEqual([
    '2027-03-01T09:41',
    '2027-03-02T21:41',
    '2027-03-04T09:41',
  ]);
});

test('a start date in the past sets the rhythm', () => {
  const changes = { intervalValue: 3, startAt: '2027-02-27T00:00' };

  expect(listFirst(changes, 2)).toEqual(['2027-03-02T08:00', '2027-03-05T08:00']);
});

test('a day interval counts the leap day', () => {
  const changes = { intervalValue: 2, startAt: '2028-02-28T00:00' };

  expect(listFirst(changes, 2)).toEqual(['2028-02-28T08:00', '2028-03-01T08:00']);
});

test('duplicate times of day occur once', () => {
  expect(listFirst({ timesOfDay: ['08:00', '08:00'] }, 2)).toEqual([
    '2027-03-01T08:00',
    '2027-03-02T08:00',
  ]);
});

test('from is inclusive and to is exclusive', () => {
  expect(listOccurrences(buildSettings(), '2027-03-02T08:00', '2027-03-03T08:00')).toEqual([
    '2027-03-02T08:00',
  ]);
});

test('a 5 on / 2 off cycle has no dose on days 6 and 7', () => {
  const days = listFirst({ cycleOnDays: 5, cycleOffDays: 2 }, 11).map((time) => time.slice(8, 10));

  expect(days.map(Number)).toEqual([1, 2, 3, 4, 5, 8, 9, 10, 11, 12, 15]);
});

test.each([
  ['2027-02-28', 'active'],
  ['2027-03-05', 'active'],
  ['2027-03-06', 'offPhase'],
  ['2027-03-08', 'active'],
])('on %s a 5 on / 2 off protocol from 1 March is %s', (date, phase) => {
  expect(getProtocolPhase(buildProtocol({ cycleOnDays: 5, cycleOffDays: 2 }), date)).toBe(phase);
});

test('a schedule whose weekdays are all in the off-phase has no occurrence', () => {
  const cycle = { cycleOnDays: 1, cycleOffDays: 6, startAt: '2027-03-02T00:00' };
  const changes = { scheduleType: 'weekdays', weekdays: [1], ...cycle } as const;

  expect([hasOccurrences(buildSettings(changes)), listFirst(changes, 1)]).toEqual([false, []]);
});

test('the sparsest schedule yields only dates with a four-digit year', () => {
  const times = listFirst({ intervalValue: 89, cycleOnDays: 1, cycleOffDays: 365 }, 999);

  expect(times.at(-1)).toMatch(/^99\d\d-\d\d-\d\dT08:00$/);
});

test('the occurrences of any schedule equal those of its plain definition', () => {
  const listByDefinition = (schedule) => {
    const { scheduleType, intervalValue, startAt, cycleOnDays, cycleOffDays } = schedule;
    const dates = listDates(toDate(startAt), 100).filter((date, index) =>
      scheduleType === 'weekdays'
        ? schedule.weekdays.includes(getWeekday(date))
        : index % intervalValue === 0,
    );
    const times =
      scheduleType === 'everyNHours'
        ? Array.from({ length: 2400 / intervalValue }, (_, index) =>
            addMinutes(startAt, index * intervalValue * 60),
          )
        : dates.flatMap((date) => schedule.timesOfDay.map((time) => `${date}T${time}`));
    return times.filter(
      (time) =>
        !cycleOnDays ||
        countDaysBetween(startAt, time) % (cycleOnDays + cycleOffDays) < cycleOnDays,
    );
  };
  const property = fc.property(scheduleArbitrary, fc.nat(30 * 1440), (schedule, minuteCount) => {
    const from = addMinutes('2027-02-15T00:00', minuteCount);
    const to = `${addDays(from, 45)}T00:00`;

    expect(listOccurrences(schedule, from, to)).toEqual(
      listByDefinition(schedule).filter((time) => time >= from && time < to),
    );
  });

  fc.assert(property, { seed: 1, numRuns: 300 });
});

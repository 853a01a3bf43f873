import { addDays } from '@/core/calendar';
import { parseLogForm } from '@/core/logForm';
import { countMinutesUntil } from '@/core/moment';

import { createNamedZone } from '../../../dev/fakeClock';
import { createTestApp } from './createTestApp';

const ZONES = [
  {
    zoneName: 'America/New_York',
    gapDate: '2027-03-14',
    firstRepeat: { dateTime: '2027-11-07T01:30', utc: '2027-11-07T05:30:00.000Z' },
    westwardTrip: { zoneName: 'America/Los_Angeles', arrivalTime: '05:30' },
  },
  {
    zoneName: 'Europe/Berlin',
    gapDate: '2027-03-28',
    firstRepeat: { dateTime: '2027-10-31T02:30', utc: '2027-10-31T00:30:00.000Z' },
    westwardTrip: { zoneName: 'America/New_York', arrivalTime: '02:30' },
  },
  {
    zoneName: 'Pacific/Auckland',
    gapDate: '2027-09-26',
    firstRepeat: { dateTime: '2027-04-04T02:30', utc: '2027-04-03T13:30:00.000Z' },
    westwardTrip: { zoneName: 'Australia/Perth', arrivalTime: '03:30' },
  },
];

describe.each(ZONES)('in $zoneName', ({ zoneName, gapDate, firstRepeat, westwardTrip }) => {
  const repeatDate = firstRepeat.dateTime.slice(0, 10);
  const createAppAt = (now, protocol) => createTestApp({ zoneName, now, protocol });

  describe.each([gapDate, repeatDate])('around the offset change on %s', (date) => {
    test('every 2 days stays at 08:00', async () => {
      const app = await createAppAt(`${addDays(date, -2)}T08:00`, { intervalValue: 2 });

      const fireTimes = (await app.listNotifications()).map((request) => app.getFireTime(request));

      const expectedTimes = [`${date}T08:00`, `${addDays(date, 2)}T08:00`];
      expect(app.listPendingTimes().slice(1, 3)).toEqual(expectedTimes);
      expect(fireTimes).toEqual(expect.arrayContaining(expectedTimes));
    });

    test('every 12 hours stays at 08:00 and 20:00', async () => {
      const startAt = `${addDays(date, -2)}T08:00`;

      const app = await createAppAt(startAt, {
        scheduleType: 'everyNHours',
        intervalValue: 12,
        startAt,
      });

      const times = new Set(app.listPendingTimes().map((time) => time.slice(11)));
      expect(times).toEqual(new Set(['08:00', '20:00']));
    });

    test.each(['01:30', '02:30'])('a daily %s dose has one item and fires once', async (time) => {
      const app = await createAppAt(`${date}T00:00`, { timesOfDay: [time], followUpCount: 1 });

      for (let index = 0; index < 8; index++) {
        app.services.clock.advanceMinutes(30);
        app.services.device.returnToForeground();
        await app.waitUntilIdle();
      }

      expect(app.state.queries.listDayItems(date)).toHaveLength(1);
      expect(app.services.notifier.firedRequests.map(({ title }) => title)).toEqual([
        'A dose is due',
        'A dose isn’t logged yet',
      ]);
    });
  });

  test('a skipped 02:30 fires at 03:30', async () => {
    const app = await createAppAt(`${gapDate}T00:00`, { timesOfDay: ['02:30'] });

    const [request] = await app.listNotifications();

    expect(app.getFireTime(request)).toBe(`${gapDate}T03:30`);
  });

  test('a skipped 02:30 that is logged at 04:30 is on time', async () => {
    const app = await createAppAt(`${gapDate}T00:00`, { timesOfDay: ['02:30'] });
    await app.moveClockTo(`${gapDate}T04:30`);

    expect(app.getItem(app.logNextDose()).onTime).toBe(true);
  });

  test('a repeated time fires the first time', async () => {
    const timesOfDay = [firstRepeat.dateTime.slice(11)];
    const app = await createAppAt(`${repeatDate}T00:00`, { timesOfDay });

    const [request] = await app.listNotifications();

    expect(request.fireAt.toISOString()).toBe(firstRepeat.utc);
  });

  test('the countdown counts elapsed time across the gap', async () => {
    const app = await createAppAt(`${gapDate}T00:00`, {});

    expect(countMinutesUntil(app.listPendingTimes()[0], app.state.now)).toBe(7 * 60);
  });

  describe(`after an on-time log and a move to ${westwardTrip.zoneName}`, () => {
    let app;
    let entry;

    beforeEach(async () => {
      app = await createAppAt('2027-03-01T08:30', {});
      entry = app.getItem(app.logNextDose());
      app.services.clock.setZone(createNamedZone(westwardTrip.zoneName));
      await app.relaunch();
    });

    test('today has the unchanged entry and no second item', () => {
      expect(app.state.now.dateTime).toBe(`2027-03-01T${westwardTrip.arrivalTime}`);
      expect(app.state.todayItems).toEqual([entry]);
    });

    test('the next reminder is tomorrow at 08:00 local time', async () => {
      const [request] = await app.listNotifications();

      expect(app.getFireTime(request)).toBe('2027-03-02T08:00');
    });

    test('editing the note passes the future-time check and changes nothing else', () => {
      const values = { ...entry, amount: '250', notes: 'Before the flight', usesVial: null };
      const result = parseLogForm(values, { decimalSeparator: '.', now: app.state.now, entry });

      app.actions.saveEntry(entry, result.value);

      expect(app.getItem(entry.id)).toEqual({ ...entry, notes: 'Before the flight' });
    });

    test('editing the time judges it in the zone of the log', () => {
      expect(app.saveInjection(entry.id, { loggedAt: '2027-03-01T07:00' }).onTime).toBe(true);
    });
  });
});

import { listDates } from '@/core/calendar';
import { getNextDueItem, listDueItems } from '@/core/protocol';

import { createTestApp } from './createTestApp';

const listTimes = (app, status) =>
  app.listItems().flatMap((item) => (item.status === status ? [item.scheduledAt] : []));
const listDailyTimes = (firstDate, dayCount) =>
  listDates(firstDate, dayCount).map((date) => `${date}T08:00`);

test('items are generated 14 days ahead', async () => {
  const app = await createTestApp({ now: '2027-03-01T12:00' });

  expect(app.listPendingTimes()).toEqual(listDailyTimes('2027-03-02', 14));
});

test('generation is idempotent', async () => {
  const app = await createTestApp();
  const rows = app.dumpRows();

  app.actions.refresh();
  await app.relaunch();

  expect(app.dumpRows()).toEqual(rows);
});

test('every 30 days, logged on 1 March, has 31 March next with its reminders', async () => {
  const app = await createTestApp({ protocol: { intervalValue: 30 } });

  app.logNextDose();

  const [request] = await app.listNotifications();
  expect(app.listPendingTimes()).toEqual(['2027-03-31T08:00']);
  expect(request.target).toEqual({ kind: 'dose', doseItemId: app.getNextDoseId() });
});

test('skipping a distant next dose generates the one after it', async () => {
  const app = await createTestApp({ now: '2027-03-01T12:00', protocol: { intervalValue: 30 } });

  app.skipNextDose();

  expect(app.listPendingTimes()).toEqual(['2027-04-30T08:00']);
});

test('the dose after a long off-phase is generated', async () => {
  const app = await createTestApp({ protocol: { cycleOnDays: 1, cycleOffDays: 365 } });

  expect(app.listPendingTimes()).toEqual(['2027-03-01T08:00', '2028-03-01T08:00']);
});

test('a launch on 21 March fills 2 to 20 March in as missed and leaves 21 March pending', async () => {
  const app = await createTestApp();
  app.logNextDose();

  await app.relaunch('2027-03-21T09:00');

  expect(listTimes(app, 'missed')).toEqual(listDailyTimes('2027-03-02', 19));
  expect(app.listPendingTimes()[0]).toBe('2027-03-21T08:00');
});

test('a paused period is not filled in', async () => {
  const app = await createTestApp({ now: '2027-03-01T07:00' });
  app.pauseProtocol();
  await app.relaunch('2027-03-21T09:00');

  app.resumeProtocol();

  expect(app.listItems()[0].scheduledAt).toBe('2027-03-22T08:00');
});

test.each([
  ['09:00', '2027-03-01T08:00'],
  ['09:01', '2027-03-02T08:00'],
])('a protocol with a past start that is saved at %s begins at %s', async (time, firstTime) => {
  const protocol = { startAt: '2027-01-01T00:00' };

  const app = await createTestApp({ now: `2027-03-01T${time}`, protocol });

  expect(app.listItems()[0].scheduledAt).toBe(firstTime);
});

test('a past start sets the phase of the cycle', async () => {
  const protocol = { startAt: '2027-02-24T00:00', cycleOnDays: 5, cycleOffDays: 2 };

  const app = await createTestApp({ protocol });

  expect(app.listPendingTimes()[0]).toBe('2027-03-03T08:00');
});

test('a 5 on / 2 off cycle from 10 March has nothing before it and is off on 15 and 16 March', async () => {
  const protocol = { startAt: '2027-03-10T00:00', cycleOnDays: 5, cycleOffDays: 2 };
  const app = await createTestApp({ protocol });

  await app.moveClockTo('2027-03-04T00:00');

  expect(app.listPendingTimes()).toEqual([...listDailyTimes('2027-03-10', 5), '2027-03-17T08:00']);
});

test('every 36 hours from now has one item due now and the next in 36 hours', async () => {
  const now = '2027-03-01T09:41';

  const app = await createTestApp({
    now,
    protocol: { scheduleType: 'everyNHours', intervalValue: 36, startAt: now },
  });

  expect(listDueItems(app.state.protocols, now)).toMatchObject([{ scheduledAt: now }]);
  expect(getNextDueItem(app.getProtocol(), now).scheduledAt).toBe('2027-03-02T21:41');
});

test('a clock tick that passes no boundary runs no query', async () => {
  const app = await createTestApp();
  const onStatement = jest.fn();
  app.services.database.onStatement = onStatement;

  await app.moveClockTo('2027-03-01T19:59');

  expect(onStatement).not.toHaveBeenCalled();
});

describe('a wrong clock', () => {
  test('that ran ahead leaves no missed dose in the future once it is corrected', async () => {
    const app = await createTestApp({ now: '2027-03-01T07:00' });
    await app.relaunch('2027-04-01T07:00');

    await app.relaunch('2027-03-01T07:05');

    expect(listTimes(app, 'missed')).toEqual([]);
    expect(app.getItem(app.logNextDose())).toMatchObject({
      scheduledAt: '2027-03-01T08:00',
      onTime: true,
    });
  });

  test('that was years behind leaves the history unchanged once it is corrected', async () => {
    const app = await createTestApp({ protocol: { startAt: '2027-01-01T00:00' } });
    await app.relaunch('2027-03-05T12:00');
    app.editProtocol({ timesOfDay: ['20:00'], doseAmount: 500 }, { skipsFirstDose: true });
    await app.relaunch('2027-03-10T12:00');
    const rows = app.dumpRows();

    await app.relaunch('2001-01-01T00:00');
    await app.relaunch('2027-03-10T12:00');

    expect(app.dumpRows()).toEqual(rows);
  });
});

import { createTestApp } from './createTestApp';

async function createAppAfterLog(options) {
  const app = await createTestApp(options);
  app.logNextDose();
  await app.moveClockTo('2027-03-01T08:10');
  return app;
}

describe('changing 08:00 to 09:00 after logging the 08:00 dose', () => {
  const changes = { timesOfDay: ['09:00'] };

  test('asks which dose to start with, and writes nothing', async () => {
    const app = await createAppAfterLog();
    const rows = app.dumpRows();

    expect(app.editProtocol(changes)).toEqual({
      kind: 'firstDoseTooSoon',
      lastScheduledAt: '2027-03-01T08:00',
      firstDoseAt: '2027-03-01T09:00',
      secondDoseAt: '2027-03-02T09:00',
    });
    expect(app.dumpRows()).toEqual(rows);
  });

  test.each([
    [true, ['injected']],
    [false, ['injected', 'pending']],
  ])('with skipsFirstDose %p leaves today as %j', async (skipsFirstDose, statuses) => {
    const app = await createAppAfterLog();

    app.editProtocol(changes, { skipsFirstDose });
    await app.relaunch();

    expect(app.state.todayItems.map((item) => item.status)).toEqual(statuses);
  });
});

describe('a change that drops the pending dose of today', () => {
  const now = '2027-03-01T06:00';
  const changes = { scheduleType: 'weekdays', weekdays: [2, 3] };

  test('asks whether to keep it', async () => {
    const app = await createTestApp({ now });

    expect(app.editProtocol(changes)).toEqual({
      kind: 'keepTodayDoses',
      times: ['2027-03-01T08:00'],
    });
  });

  test.each([
    [true, '2027-03-01T08:00'],
    [false, '2027-03-02T08:00'],
  ])('with keepsTodayDoses %p has its next dose at %s', async (keepsTodayDoses, nextTime) => {
    const app = await createTestApp({ now });

    app.editProtocol(changes, { keepsTodayDoses });

    expect(app.listPendingTimes()[0]).toBe(nextTime);
  });
});

describe('a schedule change', () => {
  test('that moves the dose of today asks nothing', async () => {
    const app = await createTestApp({ now: '2027-03-01T06:00' });

    expect(app.editProtocol({ timesOfDay: ['20:00'] })).toBeNull();
    expect(app.listPendingTimes()[0]).toBe('2027-03-01T20:00');
  });

  test('asks when its first dose is just before one that was logged early', async () => {
    const app = await createTestApp({ now: '2027-03-01T07:10' });
    app.logNextDose();

    expect(app.editProtocol({ timesOfDay: ['07:30'] })?.kind).toBe('firstDoseTooSoon');
  });

  test('does not take a dose that was skipped days ahead for the last one', async () => {
    const app = await createTestApp({ now: '2027-03-01T06:00' });
    app.actions.skipDose(app.getItemAt('2027-03-04T08:00').id);

    expect(app.editProtocol({ cycleOnDays: 5, cycleOffDays: 2 })).toBeNull();
  });

  test('keeps an item that is already due', async () => {
    const app = await createTestApp();
    const dueItem = app.getItem(app.getNextDoseId());

    app.editProtocol({ timesOfDay: ['20:00'] }, { skipsFirstDose: true });

    expect(app.state.todayItems).toEqual([dueItem]);
  });

  test('does not generate a time that already has an entry', async () => {
    const app = await createAppAfterLog();

    app.editProtocol({ timesOfDay: ['08:00', '20:00'] });

    expect(app.listPendingTimes()[0]).toBe('2027-03-01T20:00');
  });

  test('generates nothing earlier than 60 minutes before the save', async () => {
    const app = await createAppAfterLog();

    app.editProtocol({ timesOfDay: ['07:09', '08:00'] });

    expect(app.listPendingTimes()[0]).toBe('2027-03-02T07:09');
  });
});

describe('a change from 250 mcg to 0.5 mg', () => {
  const changes = { doseAmount: 0.5, doseUnit: 'mg' };

  test('leaves three logs, a skip and a missed dose at 250 mcg', async () => {
    const app = await createTestApp();
    for (let index = 0; index < 3; index++) app.logNextDose();
    app.skipNextDose();
    await app.relaunch('2027-03-05T21:00');

    app.editProtocol(changes);

    const entries = app.state.queries.listEntries({}, 10);
    expect(entries).toMatchObject(Array(5).fill({ amount: 250, unit: 'mcg' }));
  });

  test('applies to the item that is already due', async () => {
    const app = await createTestApp();

    app.editProtocol(changes);

    expect(app.getItem(app.logNextDose())).toMatchObject({ amount: 0.5, unit: 'mg' });
  });
});

describe('peptides', () => {
  test('two protocols of one compound share its peptide', async () => {
    const app = await createTestApp({ isPro: true });

    app.addProtocol({}, 'bpc-157');

    expect(app.state.queries.listPeptides()).toMatchObject([{ name: 'BPC-157', isCustom: false }]);
  });

  test.each([
    ['My blend', 'Evening blend'],
    ['BPC-157', 'BPC-157'],
  ])('after a rename, %s is named %s', async (name, expectedName) => {
    const app = await createTestApp({ protocol: null });
    const protocolId = app.addProtocol({}, name);

    const input = { name: 'Evening blend', settings: app.getProtocolSettings() };
    app.actions.updateProtocol(protocolId, input, {});

    expect(app.getProtocol().name).toBe(expectedName);
  });
});

describe('deleting a protocol', () => {
  test('can say how many entries go with it', async () => {
    const app = await createAppAfterLog();
    app.skipNextDose();
    app.logExtraDose();

    expect(app.getProtocol().entryCount).toBe(3);
  });

  test('removes its rows and notifications, and keeps the achievements', async () => {
    const app = await createAppAfterLog({ vial: {} });

    app.actions.deleteProtocol(app.getProtocol().id);

    const tables = Object.entries(app.dumpRows()).filter(([, rows]) => rows.length > 0);
    expect(tables.map(([table]) => table)).toEqual(['achievements']);
    expect(await app.listNotifications()).toEqual([]);
  });
});

test('a new time replaces the nearest dose of today, and Save asks about the other', async () => {
  const app = await createTestApp({
    now: '2027-03-01T06:00',
    protocol: { timesOfDay: ['08:00', '20:00'] },
  });

  const question = app.editProtocol({ timesOfDay: ['20:30'] });

  expect(question).toEqual({ kind: 'keepTodayDoses', times: ['2027-03-01T08:00'] });
});

describe('moving a logged Monday dose to Tuesdays', () => {
  async function createLoggedWeeklyApp(changes = {}) {
    const app = await createTestApp({
      protocol: { scheduleType: 'weekdays', weekdays: [1], ...changes },
    });
    app.logNextDose();
    return app;
  }

  test('asks about the first dose while the protocol is paused', async () => {
    const app = await createLoggedWeeklyApp();
    app.pauseProtocol();

    expect(app.editProtocol({ weekdays: [2] })).toMatchObject({ kind: 'firstDoseTooSoon' });
  });

  test('asks about the first dose when the edit reopens the protocol', async () => {
    const app = await createLoggedWeeklyApp({ finishAfterCount: 1 });

    const question = app.editProtocol({ weekdays: [2], finishAfterCount: 2 });

    expect(question).toMatchObject({ kind: 'firstDoseTooSoon' });
  });

  test('keeps a declined first dose out after a pause and a resume', async () => {
    const app = await createLoggedWeeklyApp();
    app.editProtocol({ weekdays: [2] }, { skipsFirstDose: true });

    app.pauseProtocol();
    app.resumeProtocol();

    expect(app.listPendingTimes()[0]).toBe('2027-03-09T08:00');
  });
});

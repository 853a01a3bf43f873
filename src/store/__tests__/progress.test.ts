import { listDates } from '@/core/calendar';
import { BODY_SITES } from '@/core/model';
import { getAdherence, sumHeadlineCounts } from '@/core/progress';

import { createTestApp } from './createTestApp';

const getHeadlineAdherence = ({ state }) =>
  getAdherence(sumHeadlineCounts(state.recentDays, state.now.date));
const listAchievementIds = (app) => app.state.progress.achievements.map(({ id }) => id);

/** Logs the next `count` doses, each at its time. */
function logDosesOnTime(app, count) {
  return Array.from({ length: count }, () => {
    app.services.clock.setDateTime(app.listPendingTimes()[0]);
    return app.logNextDose();
  });
}

test('a protocol whose first dose is tonight leaves 10 of 10 at 100%', async () => {
  const app = await createTestApp({ isPro: true });
  logDosesOnTime(app, 10);

  app.addProtocol({ timesOfDay: ['21:00'] }, 'TB-500');

  expect(getHeadlineAdherence(app)).toBe(1);
});

test('adherence drops when a dose becomes missed', async () => {
  const app = await createTestApp();
  app.logNextDose();

  await app.relaunch('2027-03-02T21:00');

  expect(getHeadlineAdherence(app)).toBe(0.5);
});

test('an extra dose counts for neither adherence nor the streak', async () => {
  const app = await createTestApp({ now: '2027-03-01T12:00' });

  app.logExtraDose();

  expect([getHeadlineAdherence(app), app.state.progress.lifetime.currentStreak]).toEqual([null, 0]);
});

test('the monthly challenge counts the first day on the last day of a 31-day month', async () => {
  const app = await createTestApp();
  app.logNextDose();

  await app.relaunch('2027-03-31T23:59');

  expect(app.state.progress.challenges.at(-1)).toMatchObject({ period: 'monthly', progress: 1 });
});

test.each([
  [0, '2027-02-28'],
  [1, '2027-03-01'],
])('with first weekday %i the weekly challenge starts on %s', async (firstWeekday, periodStart) => {
  const app = await createTestApp({ locale: { firstWeekday } });

  expect(app.state.progress.challenges[1]).toMatchObject({ period: 'weekly', periodStart });
});

describe('the streak', () => {
  test('is neither broken nor extended by days with no dose', async () => {
    const app = await createTestApp({ protocol: { intervalValue: 7 } });

    logDosesOnTime(app, 3);

    expect(app.state.progress.lifetime.currentStreak).toBe(3);
  });

  test('is not broken by an unfinished today', async () => {
    const app = await createTestApp({ protocol: { timesOfDay: ['08:00', '20:00'] } });

    logDosesOnTime(app, 3);

    expect(app.state.progress.lifetime.currentStreak).toBe(1);
  });

  test('is broken by a skip, which leaves the best streak', async () => {
    const app = await createTestApp();
    logDosesOnTime(app, 2);
    await app.moveClockTo('2027-03-03T08:00');

    app.skipNextDose();

    expect(app.state.progress.lifetime).toMatchObject({ currentStreak: 0, bestStreak: 2 });
  });

  test('is restored when its missed dose is marked injected', async () => {
    const app = await createTestApp();
    await app.relaunch('2027-03-02T08:00');
    app.logNextDose();

    app.saveInjection(app.getItemAt('2027-03-01T08:00').id);

    expect(app.state.progress.lifetime.currentStreak).toBe(2);
  });
});

describe('achievements', () => {
  test('stay unlocked when the log that earned them is deleted', async () => {
    const app = await createTestApp();

    app.deleteLog(app.logNextDose());
    await app.relaunch('2027-03-02T08:00');

    expect(app.state.progress.achievements).toEqual([
      { id: 'firstLog', unlockedAt: '2027-03-01T08:00' },
    ]);
  });

  test.each([
    ['other', false],
    [BODY_SITES[0], true],
  ])('with seven body sites and %s, allSites is unlocked: %p', async (lastSite, isUnlocked) => {
    const app = await createTestApp();

    for (const site of [...BODY_SITES.slice(1), lastSite]) app.logExtraDose({ site });

    expect(listAchievementIds(app).includes('allSites')).toBe(isUnlocked);
  });
});

describe('milestones', () => {
  test('the seventh daily log reaches a streak, a level and two challenges', async () => {
    const app = await createTestApp({ locale: { firstWeekday: 1 } });

    logDosesOnTime(app, 7);

    expect(app.state.milestones).toEqual([
      { kind: 'achievement', id: 'streak7' },
      { kind: 'level', level: 1 },
      { kind: 'challenge', period: 'weekly' },
      { kind: 'challenge', period: 'daily' },
    ]);
  });

  test('a log that reaches nothing new has none', async () => {
    const app = await createTestApp();
    app.logNextDose();
    app.actions.dismissMilestones();

    app.logExtraDose();

    expect(app.state.milestones).toBeNull();
  });

  test('a pause that removes the rest of the week is not celebrated', async () => {
    const app = await createTestApp();
    app.logNextDose();
    app.actions.dismissMilestones();

    app.pauseProtocol();

    expect(app.state.milestones).toBeNull();
  });
});

test('site use counts the 90 days that end today', async () => {
  const app = await createTestApp();

  for (const date of listDates('2026-12-01', 3)) {
    app.logExtraDose({ site: 'armLeft', loggedAt: `${date}T00:00` });
  }

  expect(app.state.queries.countSiteUses()).toEqual({ armLeft: 2 });
});

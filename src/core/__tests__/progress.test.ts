import { listEarnedAchievements } from '../achievements';
import { listChallenges } from '../challenges';
import {
  getAdherence,
  getLevelProgress,
  getOnTimeRate,
  getStreaks,
  listWeeklyAdherence,
  sumHeadlineCounts,
} from '../progress';
import { buildDay } from './builders';

const SUNDAY = 0;
const MONDAY = 1;

describe('levels', () => {
  test.each([
    [0, 0],
    [99, 0],
    [100, 1],
    [299, 1],
    [300, 2],
    [1499, 4],
    [1500, 5],
    [5499, 9],
    [5500, 10],
  ])('%i XP is level %i', (totalXp, level) => {
    expect(getLevelProgress(totalXp).level).toBe(level);
  });

  test('the bar shows the progress within the current level', () => {
    expect(getLevelProgress(150)).toEqual({ level: 1, xpToNextLevel: 150, fraction: 0.25 });
  });
});

describe('rates', () => {
  const counts = { injectedCount: 4, onTimeCount: 3, skippedCount: 1, missedCount: 3 };
  const day = buildDay('2027-03-01', { ...counts, pendingCount: 5, extraCount: 7 });

  test('adherence is injected over injected, skipped and missed', () => {
    expect(getAdherence(day)).toBe(0.5);
  });

  test('the on-time rate is on-time over injected', () => {
    expect(getOnTimeRate(day)).toBe(0.75);
  });

  test('a window with only pending and extra doses has no rates', () => {
    const emptyDay = buildDay('2027-03-01', { pendingCount: 1, extraCount: 1 });

    expect([getAdherence(emptyDay), getOnTimeRate(emptyDay)]).toEqual([null, null]);
  });

  test('the headline window is the 30 days that end today', () => {
    const days = [
      buildDay('2027-02-28', { missedCount: 1 }),
      buildDay('2027-03-01', { injectedCount: 1 }),
      buildDay('2027-03-30', { injectedCount: 1 }),
      buildDay('2027-03-31', { skippedCount: 1 }),
    ];

    expect(sumHeadlineCounts(days, '2027-03-30')).toMatchObject({
      injectedCount: 2,
      missedCount: 0,
      skippedCount: 0,
    });
  });

  test('a week with no doses is a gap in the trend, and a missed week is 0', () => {
    const days = [
      buildDay('2027-03-01', { missedCount: 1 }),
      buildDay('2027-03-15', { injectedCount: 1 }),
    ];

    expect(listWeeklyAdherence(days, '2027-03-15', MONDAY).slice(-3)).toEqual([
      { weekStart: '2027-03-01', adherence: 0 },
      { weekStart: '2027-03-08', adherence: null },
      { weekStart: '2027-03-15', adherence: 1 },
    ]);
  });

  test('the first week of the trend leaves out days before the 90-day window', () => {
    const days = [
      buildDay('2026-12-31', { missedCount: 1 }),
      buildDay('2027-01-01', { injectedCount: 1 }),
    ];

    expect(listWeeklyAdherence(days, '2027-03-31', SUNDAY)[0]).toEqual({
      weekStart: '2026-12-27',
      adherence: 1,
    });
  });
});

test.each([
  [[], 0, 0],
  [['complete', 'complete', 'open'], 2, 2],
  [['complete', 'open', 'complete'], 2, 2],
  [['complete', 'complete', 'broken'], 0, 2],
  [['complete', 'complete', 'broken', 'complete'], 1, 2],
])('days %j give a streak of %i and a best of %i', (outcomes, currentStreak, bestStreak) => {
  expect(getStreaks(outcomes)).toEqual({ currentStreak, bestStreak });
});

describe('challenges', () => {
  const findChallenge = (period, days, today, firstWeekday = MONDAY) =>
    listChallenges(days, today, firstWeekday).find((challenge) => challenge.period === period);

  test('a day with no scheduled dose has no daily challenge', () => {
    const days = [buildDay('2027-03-01', { extraCount: 1 })];

    expect(findChallenge('daily', days, '2027-03-01')).toBeUndefined();
  });

  test.each([
    ['daily', { injectedCount: 1, pendingCount: 1 }, false],
    ['daily', { injectedCount: 1, skippedCount: 1 }, false],
    ['daily', { injectedCount: 2 }, true],
    ['weekly', {}, false],
    ['weekly', { injectedCount: 8, pendingCount: 2 }, false],
    ['weekly', { injectedCount: 8, missedCount: 1 }, false],
    ['weekly', { injectedCount: 9, pendingCount: 1 }, true],
    ['monthly', { injectedCount: 25, onTimeCount: 19 }, false],
    ['monthly', { injectedCount: 20, onTimeCount: 20 }, true],
  ])('the %s challenge with %j has completed %p', (period, counts, isCompleted) => {
    const days = [buildDay('2027-03-01', counts)];

    expect(findChallenge(period, days, '2027-03-01').completed).toBe(isCompleted);
  });

  test('the weekly challenge shows the running rate while later days are pending', () => {
    const days = [
      buildDay('2027-03-01', { injectedCount: 1 }),
      buildDay('2027-03-04', { pendingCount: 1 }),
    ];

    expect(findChallenge('weekly', days, '2027-03-01')).toMatchObject({
      runningRate: 1,
      completed: false,
    });
  });

  test.each([
    ['2027-03-06', SUNDAY, '2027-02-28', '2027-03-07'],
    ['2027-03-07', SUNDAY, '2027-03-07', '2027-03-14'],
    ['2027-03-07', MONDAY, '2027-03-01', '2027-03-08'],
    ['2027-03-08', MONDAY, '2027-03-08', '2027-03-15'],
  ])('on %s with first weekday %i the week is from %s to %s', (today, weekday, start, resetsOn) => {
    expect(findChallenge('weekly', [], today, weekday)).toMatchObject({
      periodStart: start,
      resetsOn,
    });
  });

  test.each([
    ['2027-02-28', '2027-03-01', 0],
    ['2027-12-31', '2028-01-01', 20],
    ['2028-01-01', '2028-02-01', 0],
  ])('on %s the month resets on %s and counts %i doses', (today, resetsOn, progress) => {
    const days = [buildDay('2027-12-01', { injectedCount: 20, onTimeCount: 20 })];

    expect(findChallenge('monthly', days, today)).toMatchObject({ resetsOn, progress });
  });
});

test.each([
  ['firstLog', 'injectedCount', 1],
  ['streak7', 'bestStreak', 7],
  ['streak30', 'bestStreak', 30],
  ['streak100', 'bestStreak', 100],
  ['level5', 'totalXp', 1500],
  ['level10', 'totalXp', 5500],
  ['allSites', 'usedBodySiteCount', 8],
])('achievement %s is earned when %s reaches %i', (id, field, threshold) => {
  const lifetime = { totalXp: 0, injectedCount: 0, usedBodySiteCount: 0, bestStreak: 0 };
  const isEarnedAt = (value) =>
    listEarnedAchievements({ ...lifetime, [field]: value }).includes(id);

  expect([threshold - 1, threshold].map(isEarnedAt)).toEqual([false, true]);
});

import { addDays, getWeekday } from '@/core/calendar';
import { getAdherence, getOnTimeRate, sumHeadlineCounts } from '@/core/progress';

/** `rows` is the result of `dumpRows` in every function here. */
export function expectEntriesToMatch(rows, model) {
  const entries = rows.dose_items
    .filter(({ status }) => status === 'injected' || status === 'skipped')
    .map(({ id, protocolId, status, loggedAt, vialId }) => [
      id,
      { protocolId, status, loggedAt, vialId },
    ]);

  expect(Object.fromEntries(entries)).toEqual(model.entries);
}

export function expectVialsToMatch(rows, model) {
  expect(rows.vials).toMatchObject(model.vials);
  expect(
    rows.vials.filter((vial) => vial.dosesRemaining < 0 || vial.dosesRemaining > vial.totalDoses),
  ).toEqual([]);
}

export function expectNoDuplicateItem(rows) {
  const slots = rows.dose_items.map((item) => `${item.protocolId} ${item.scheduledAt ?? item.id}`);

  expect(new Set(slots).size).toBe(slots.length);
}

const isInjected = (item) => item.status === 'injected';
const isOnTime = (item) => item.onTime === 1;
const divide = (part, whole) => (whole.length === 0 ? null : part.length / whole.length);

function recomputeXp(item) {
  if (!isInjected(item)) return 0;
  if (item.kind === 'extra') return 5;
  return isOnTime(item) ? 15 : 10;
}

function recomputeStreaks(scheduledItems) {
  const statusesByDate = {};
  for (const { scheduledAt, status } of scheduledItems) {
    (statusesByDate[scheduledAt.slice(0, 10)] ??= []).push(status);
  }
  let currentStreak = 0;
  let bestStreak = 0;
  for (const date of Object.keys(statusesByDate).sort()) {
    const statuses = statusesByDate[date];
    if (statuses.includes('skipped') || statuses.includes('missed')) currentStreak = 0;
    else if (!statuses.includes('pending')) currentStreak++;
    bestStreak = Math.max(bestStreak, currentStreak);
  }
  return { currentStreak, bestStreak };
}

function recomputeProgress(items, today, firstWeekday) {
  const listScheduled = (firstDate, lastDate) =>
    items.filter(({ scheduledAt }) => {
      const date = scheduledAt?.slice(0, 10);
      return date >= firstDate && date <= lastDate;
    });
  let weekStart = today;
  while (getWeekday(weekStart) !== firstWeekday) weekStart = addDays(weekStart, -1);

  const headline = listScheduled(addDays(today, -29), today).filter(
    ({ status }) => status !== 'pending',
  );
  const day = listScheduled(today, today);
  const week = listScheduled(weekStart, addDays(weekStart, 6));
  const month = listScheduled(`${today.slice(0, 8)}01`, `${today.slice(0, 8)}31`);
  const [dayCount, weekCount] = [day, week].map((period) => period.filter(isInjected).length);
  const monthCount = month.filter(isOnTime).length;
  return {
    lifetime: {
      totalXp: items.reduce((sum, item) => sum + recomputeXp(item), 0),
      ...recomputeStreaks(listScheduled('1970-01-01', today)),
    },
    adherence: divide(headline.filter(isInjected), headline),
    onTimeRate: divide(headline.filter(isOnTime), headline.filter(isInjected)),
    challenges: [
      ...(day.length > 0 ? [{ progress: dayCount, completed: dayCount === day.length }] : []),
      { progress: weekCount, completed: weekCount > 0 && weekCount * 10 >= week.length * 9 },
      { progress: monthCount, completed: monthCount >= 20 },
    ],
  };
}

export function expectProgressToMatch(rows, { progress, recentDays, now, locale }) {
  const counts = sumHeadlineCounts(recentDays, now.date);

  expect({
    ...progress,
    adherence: getAdherence(counts),
    onTimeRate: getOnTimeRate(counts),
  }).toMatchObject(recomputeProgress(rows.dose_items, now.date, locale.firstWeekday));
}

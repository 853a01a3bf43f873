import { gte, sql } from 'drizzle-orm/sql';

import type { LifetimeProgress, UnlockedAchievement } from '@/core/achievements';
import type { LocalDate } from '@/core/calendar';
import { BODY_SITES } from '@/core/model';
import { getStreaks, type DayOutcome, type DayTotals } from '@/core/progress';

import type { Database } from './database';
import { getSiteLastUsedTimes } from './entryQueries';
import { achievements, dayTotals, protocolTotals } from './schema';

/** From `from` onward, future days included, in date order. */
export function listDayTotals(db: Database, from: LocalDate): DayTotals[] {
  return db.select().from(dayTotals).where(gte(dayTotals.date, from)).orderBy(dayTotals.date).all();
}

export function getLifetimeProgress(db: Database, today: LocalDate): LifetimeProgress {
  // The outcomes are selected as one JSON value, which is far cheaper to read than a row a day.
  const outcomesJson = sql<string>`(
    select json_group_array(outcome)
    from (select outcome from ${dayTotals} where date <= ${today} and outcome is not null order by date))`;
  const row = db
    .select({
      totalXp: sql<number>`total(${protocolTotals.totalXp})`,
      injectedCount: sql<number>`total(${protocolTotals.injectedCount})`,
      outcomesJson,
    })
    .from(protocolTotals)
    .get();
  const lastUsedTimes = getSiteLastUsedTimes(db);
  return {
    totalXp: row?.totalXp ?? 0,
    injectedCount: row?.injectedCount ?? 0,
    usedBodySiteCount: BODY_SITES.filter((site) => site in lastUsedTimes).length,
    ...getStreaks(JSON.parse(row?.outcomesJson ?? '[]') as DayOutcome[]),
  };
}

export function listUnlockedAchievements(db: Database): UnlockedAchievement[] {
  return db.select().from(achievements).all();
}

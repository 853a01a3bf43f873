import { and, count, desc, eq, gte, inArray, ne, sql } from 'drizzle-orm/sql';

import { compareTimes, type LocalDate, type LocalDateTime } from '@/core/calendar';
import { getEntryTime } from '@/core/doseItem';
import type { EntryFilter } from '@/core/history';
import { SITES, type DoseItem, type Site } from '@/core/model';

import type { Database } from './database';
import { doseItemColumns } from './doseItemQueries';
import { doseItems } from './schema';

function selectEntries(
  db: Database,
  filter: Omit<EntryFilter, 'protocolIds'> & { protocolId?: string },
  limit: number,
  after?: DoseItem,
): DoseItem[] {
  const { entryAt, id } = doseItems;
  return db
    .select(doseItemColumns)
    .from(doseItems)
    .where(
      and(
        filter.status ? eq(doseItems.status, filter.status) : ne(doseItems.status, 'pending'),
        filter.protocolId === undefined ? undefined : eq(doseItems.protocolId, filter.protocolId),
        filter.vialId === undefined ? undefined : eq(doseItems.vialId, filter.vialId),
        after && sql`(${entryAt}, ${id}) < (${getEntryTime(after)}, ${after.id})`,
      ),
    )
    .orderBy(desc(entryAt), desc(id))
    .limit(limit)
    .all();
}

/** Injected, skipped and missed items, newest first, starting below the entry `after`. */
export function listEntries(
  db: Database,
  filter: EntryFilter,
  limit: number,
  after?: DoseItem,
): DoseItem[] {
  if (!filter.protocolIds) return selectEntries(db, filter, limit, after);
  // One page for each protocol, merged: with IN, SQLite sorts the whole history of each.
  return filter.protocolIds
    .flatMap((protocolId) => selectEntries(db, { ...filter, protocolId }, limit, after))
    .sort(
      (left, right) =>
        compareTimes(getEntryTime(right), getEntryTime(left)) || compareTimes(right.id, left.id),
    )
    .slice(0, limit);
}

/** When each site was last used. One index seek a site, in place of a scan for GROUP BY. */
export function getSiteLastUsedTimes(db: Database): Partial<Record<Site, LocalDateTime>> {
  const rows = db.all<{ site: Site; lastUsedAt: LocalDateTime | null }>(sql`
    select value as site, (select max(entryAt) from ${doseItems} where site = value) as lastUsedAt
    from json_each(${JSON.stringify(SITES)})`);
  return Object.fromEntries(
    rows.flatMap(({ site, lastUsedAt }) => (lastUsedAt === null ? [] : [[site, lastUsedAt]])),
  );
}

export function countSiteUses(db: Database, from: LocalDate): Partial<Record<Site, number>> {
  const rows = db
    .select({ site: doseItems.site, useCount: count() })
    .from(doseItems)
    .where(and(inArray(doseItems.site, SITES), gte(doseItems.entryAt, from)))
    .groupBy(doseItems.site)
    .all();
  return Object.fromEntries(rows.map(({ site, useCount }) => [site, useCount]));
}

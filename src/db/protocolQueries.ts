import { eq, sql } from 'drizzle-orm/sql';
import { getTableColumns } from 'drizzle-orm/utils';

import type { Peptide, ProtocolOverview, ProtocolSummary } from '@/core/model';

import type { Database } from './database';
import { listPendingItems } from './doseItemQueries';
import { peptides, protocols, protocolTotals } from './schema';
import { listOpenVials } from './vialQueries';

/** Oldest first; every protocol unless `protocolId` is given. */
export function listProtocolSummaries(db: Database, protocolId?: string): ProtocolSummary[] {
  return db
    .select({
      ...getTableColumns(protocols),
      name: peptides.name,
      injectedCount: protocolTotals.injectedCount,
      entryCount: protocolTotals.entryCount,
    })
    .from(protocols)
    .innerJoin(peptides, eq(peptides.id, protocols.peptideId))
    .innerJoin(protocolTotals, eq(protocolTotals.protocolId, protocols.id))
    .where(protocolId === undefined ? undefined : eq(protocols.id, protocolId))
    .orderBy(sql`${protocols}.rowid`)
    .all();
}

/** Oldest first. */
export function listProtocolOverviews(db: Database): ProtocolOverview[] {
  const pendingItems = listPendingItems(db);
  const openVials = listOpenVials(db);
  return listProtocolSummaries(db).map((row) => ({
    ...row,
    pendingItems: pendingItems.filter((item) => item.protocolId === row.id),
    openVial: openVials.find((vial) => vial.protocolId === row.id) ?? null,
  }));
}

export function listPeptides(db: Database): Peptide[] {
  return db.select().from(peptides).orderBy(peptides.name).all();
}

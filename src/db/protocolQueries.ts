import { eq, getTableColumns, sql } from 'drizzle-orm';

import type { Peptide, ProtocolOverview } from '@/core/model';

import type { Database } from './database';
import { listPendingItems } from './doseItemQueries';
import { peptides, protocols, protocolTotals } from './schema';
import { listOpenVials } from './vialQueries';

/** Oldest first; every protocol unless `protocolId` is given. */
export function listProtocolOverviews(db: Database, protocolId?: string): ProtocolOverview[] {
  const rows = db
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
  const pendingItems = listPendingItems(db, protocolId);
  const openVials = listOpenVials(db);
  return rows.map((row) => ({
    ...row,
    pendingItems: pendingItems.filter((item) => item.protocolId === row.id),
    openVial: openVials.find((vial) => vial.protocolId === row.id) ?? null,
  }));
}

export function listPeptides(db: Database): Peptide[] {
  return db.select().from(peptides).orderBy(peptides.name).all();
}

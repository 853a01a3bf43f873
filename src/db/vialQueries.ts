import { and, desc, eq, gte, isNull, lte, or, sql } from 'drizzle-orm/sql';

import type { LocalDate } from '@/core/calendar';
import type { DoseItem, Vial } from '@/core/model';
import { chooseVial, type VialChoice } from '@/core/vial';

import type { Database } from './database';
import { vials } from './schema';

const NEWEST_FIRST = [
  desc(vials.openedAt),
  sql`${vials.closedAt} desc nulls first`,
  sql`rowid desc`,
];

export function findVial(db: Database, id: string): Vial | undefined {
  return db.select().from(vials).where(eq(vials.id, id)).get();
}

export function listOpenVials(db: Database): Vial[] {
  return db.select().from(vials).where(isNull(vials.closedAt)).all();
}

export function findOpenVial(db: Database, protocolId: string): Vial | undefined {
  return listOpenVials(db).find((vial) => vial.protocolId === protocolId);
}

/** Newest first, so an open vial leads. */
export function listVials(db: Database, protocolId: string, limit: number): Vial[] {
  return db
    .select()
    .from(vials)
    .where(eq(vials.protocolId, protocolId))
    .orderBy(...NEWEST_FIRST)
    .limit(limit)
    .all();
}

function findVialOnDate(db: Database, protocolId: string, date: LocalDate): Vial | undefined {
  return db
    .select()
    .from(vials)
    .where(
      and(
        eq(vials.protocolId, protocolId),
        lte(vials.openedAt, date),
        or(isNull(vials.closedAt), gte(vials.closedAt, date)),
      ),
    )
    .orderBy(...NEWEST_FIRST)
    .limit(1)
    .get();
}

/** The vial for injecting `item` on `date`; `item` is null for a new extra dose. */
export function findVialChoice(
  db: Database,
  protocolId: string,
  item: DoseItem | null,
  date: LocalDate,
): VialChoice | null {
  return chooseVial({
    date,
    isNewLog: item?.status !== 'injected',
    recordedVial: (item?.vialId && findVial(db, item.vialId)) || null,
    vialOnDate: findVialOnDate(db, protocolId, date) ?? null,
    openVial: findOpenVial(db, protocolId) ?? null,
  });
}

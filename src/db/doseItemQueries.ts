import { and, eq, gt, gte, isNull, lt, lte, max, or, type SQL } from 'drizzle-orm/sql';
import { getTableColumns } from 'drizzle-orm/utils';

import { addDays, type LocalDate, type LocalDateTime } from '@/core/calendar';
import { isScheduledItem } from '@/core/doseItem';
import type { DoseItem, ScheduledItem } from '@/core/model';

import type { Database } from './database';
import { doseItems } from './schema';

const { entryAt, ...storedColumns } = getTableColumns(doseItems);
export const doseItemColumns = storedColumns;

function listItems(db: Database, condition: SQL | undefined): DoseItem[] {
  return db.select(doseItemColumns).from(doseItems).where(condition).orderBy(entryAt).all();
}

export function findDoseItem(db: Database, id: string): DoseItem | undefined {
  return listItems(db, eq(doseItems.id, id))[0];
}

/** Oldest first; of every protocol unless `protocolId` is given. */
export function listPendingItems(db: Database, protocolId?: string): ScheduledItem[] {
  const isOfProtocol = protocolId === undefined ? undefined : eq(doseItems.protocolId, protocolId);
  return listItems(db, and(isOfProtocol, eq(doseItems.status, 'pending'))).filter(isScheduledItem);
}

/** Pending items at or before `time`, oldest first. */
export function listPendingItemsUntil(db: Database, time: LocalDateTime): ScheduledItem[] {
  return listItems(db, and(eq(doseItems.status, 'pending'), lte(entryAt, time))).filter(
    isScheduledItem,
  );
}

export function hasPendingItemAfter(
  db: Database,
  protocolId: string,
  time: LocalDateTime,
): boolean {
  const isPending = and(eq(doseItems.protocolId, protocolId), eq(doseItems.status, 'pending'));
  const rows = db
    .select({ id: doseItems.id })
    .from(doseItems)
    .where(and(isPending, gt(entryAt, time)))
    .limit(1)
    .all();
  return rows.length > 0;
}

export function listMissedItemsAfter(db: Database, time: LocalDateTime): DoseItem[] {
  return listItems(db, and(eq(doseItems.status, 'missed'), gt(entryAt, time)));
}

/** A protocol's items of any status with `scheduledAt` at or after `from`, oldest first. */
export function listScheduledItemsFrom(
  db: Database,
  protocolId: string,
  from: LocalDateTime,
): ScheduledItem[] {
  return db
    .select(doseItemColumns)
    .from(doseItems)
    .where(and(eq(doseItems.protocolId, protocolId), gte(doseItems.scheduledAt, from)))
    .orderBy(doseItems.scheduledAt)
    .all()
    .filter(isScheduledItem);
}

export function findLastScheduledTime(
  db: Database,
  protocolId: string,
  before: LocalDateTime,
): LocalDateTime | null {
  const row = db
    .select({ scheduledAt: max(doseItems.scheduledAt) })
    .from(doseItems)
    .where(and(eq(doseItems.protocolId, protocolId), lt(doseItems.scheduledAt, before)))
    .get();
  return row?.scheduledAt ?? null;
}

/** Items scheduled or logged from `firstDate` to `lastDate`, both inclusive, oldest first. */
export function listItemsOnDates(
  db: Database,
  firstDate: LocalDate,
  lastDate: LocalDate,
): DoseItem[] {
  const end = addDays(lastDate, 1);
  return listItems(
    db,
    or(
      and(gte(doseItems.scheduledAt, firstDate), lt(doseItems.scheduledAt, end)),
      and(gte(entryAt, firstDate), lt(entryAt, end)),
    ),
  );
}

export function listItemsFromVial(db: Database, vialId: string): DoseItem[] {
  return listItems(db, eq(doseItems.vialId, vialId));
}

/** Injected logs on or after `date` that no vial has counted, oldest first. */
export function listUncountedLogs(db: Database, protocolId: string, date: LocalDate): DoseItem[] {
  return listItems(
    db,
    and(
      eq(doseItems.protocolId, protocolId),
      eq(doseItems.status, 'injected'),
      gte(entryAt, date),
      isNull(doseItems.vialId),
    ),
  );
}

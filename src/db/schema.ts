import { sql } from 'drizzle-orm/sql';
import { index, integer, real, sqliteTable, text, uniqueIndex } from 'drizzle-orm/sqlite-core';

import type { AchievementId } from '../core/achievements';
import type {
  DoseItem,
  DoseUnit,
  FollowUpCount,
  PeptideCategory,
  Protocol,
  Site,
  Vial,
} from '../core/model';
import type { DayOutcome } from '../core/progress';

export const peptides = sqliteTable('peptides', {
  id: text().primaryKey(),
  name: text().notNull().unique(),
  category: text().$type<PeptideCategory>().notNull(),
  isCustom: integer({ mode: 'boolean' }).notNull(),
  createdAt: text().notNull(),
});

export const protocols = sqliteTable('protocols', {
  id: text().primaryKey(),
  peptideId: text()
    .notNull()
    .references(() => peptides.id),
  doseAmount: real().notNull(),
  doseUnit: text().$type<DoseUnit>().notNull(),
  scheduleType: text().$type<Protocol['scheduleType']>().notNull(),
  weekdays: text({ mode: 'json' }).$type<number[]>().notNull(),
  intervalValue: integer().notNull(),
  timesOfDay: text({ mode: 'json' }).$type<string[]>().notNull(),
  startAt: text().notNull(),
  cycleOnDays: integer(),
  cycleOffDays: integer(),
  finishAfterCount: integer(),
  followUpCount: integer().$type<FollowUpCount>().notNull(),
  followUpSpacingMin: integer().notNull(),
  color: text().$type<Protocol['color']>().notNull(),
  state: text().$type<Protocol['state']>().notNull(),
  pausedAt: text(),
  pauseReason: text().$type<Protocol['pauseReason']>(),
  finishedAt: text(),
  finishReason: text().$type<Protocol['finishReason']>(),
  generatedUntil: text().notNull(),
  unopenedVialCount: integer().notNull(),
  supplyLeadDays: integer(),
  createdAt: text().notNull(),
  updatedAt: text().notNull(),
});

export const vials = sqliteTable(
  'vials',
  {
    id: text().primaryKey(),
    protocolId: text()
      .notNull()
      .references(() => protocols.id, { onDelete: 'cascade' }),
    totalDoses: integer().notNull(),
    dosesRemaining: integer().notNull(),
    openedAt: text().notNull(),
    useBy: text().notNull(),
    useByDays: integer(),
    lot: text().notNull(),
    closedAt: text(),
    closeReason: text().$type<Vial['closeReason']>(),
  },
  (table) => [
    index('vials_by_protocol').on(table.protocolId, table.openedAt),
    uniqueIndex('vials_open')
      .on(table.protocolId)
      .where(sql`closedAt is null`),
  ],
);

export const doseItems = sqliteTable(
  'dose_items',
  {
    id: text().primaryKey(),
    protocolId: text()
      .notNull()
      .references(() => protocols.id, { onDelete: 'cascade' }),
    kind: text().$type<DoseItem['kind']>().notNull(),
    status: text().$type<DoseItem['status']>().notNull(),
    scheduledAt: text(),
    loggedAt: text(),
    loggedUtcOffsetMinutes: integer(),
    recordedAt: text(),
    amount: real().notNull(),
    unit: text().$type<DoseUnit>().notNull(),
    site: text().$type<Site>(),
    notes: text().notNull(),
    onTime: integer({ mode: 'boolean' }),
    wasMissed: integer({ mode: 'boolean' }).notNull(),
    xpAwarded: integer().notNull(),
    vialId: text().references(() => vials.id, { onDelete: 'set null' }),
    /** The indexed form of `getEntryTime`. */
    entryAt: text()
      .notNull()
      .generatedAlwaysAs(sql`coalesce(loggedAt, scheduledAt)`, { mode: 'virtual' }),
  },
  (table) => [
    uniqueIndex('dose_items_slot').on(table.protocolId, table.scheduledAt),
    index('dose_items_by_schedule').on(table.scheduledAt),
    index('dose_items_by_time').on(table.entryAt, table.id),
    index('dose_items_by_status').on(table.status, table.entryAt, table.id),
    index('dose_items_by_protocol').on(table.protocolId, table.entryAt, table.id),
    index('dose_items_by_protocol_status').on(
      table.protocolId,
      table.status,
      table.entryAt,
      table.id,
    ),
    index('dose_items_by_site').on(table.site, table.entryAt),
    index('dose_items_by_vial').on(table.vialId, table.entryAt, table.id),
  ],
);

/** A cache of `dose_items`, written only by the triggers in the migrations. */
export const dayTotals = sqliteTable('day_totals', {
  date: text().primaryKey(),
  pendingCount: integer().notNull().default(0),
  injectedCount: integer().notNull().default(0),
  skippedCount: integer().notNull().default(0),
  missedCount: integer().notNull().default(0),
  onTimeCount: integer().notNull().default(0),
  extraCount: integer().notNull().default(0),
  outcome: text()
    .$type<DayOutcome>()
    .generatedAlwaysAs(
      sql`case when skippedCount + missedCount > 0 then 'broken' when pendingCount > 0 then 'open' when injectedCount > 0 then 'complete' end`,
      { mode: 'stored' },
    ),
});

/** A cache of `dose_items`, written only by the triggers in the migrations. */
export const protocolTotals = sqliteTable('protocol_totals', {
  protocolId: text()
    .notNull()
    .references(() => protocols.id, { onDelete: 'cascade' })
    .primaryKey(),
  injectedCount: integer().notNull().default(0),
  entryCount: integer().notNull().default(0),
  totalXp: integer().notNull().default(0),
});

export const achievements = sqliteTable('achievements', {
  id: text().$type<AchievementId>().primaryKey(),
  unlockedAt: text().notNull(),
});

/** Every notification that the system may hold, pending or delivered. */
export const reminderRefs = sqliteTable('reminder_refs', {
  notificationId: text().primaryKey(),
  /** The dose item or vial. No foreign key: the row must outlive it to cancel the notification. */
  subjectId: text(),
  fireAtMs: integer().notNull(),
});

/** At most one row. */
export const settings = sqliteTable('settings', {
  id: integer().primaryKey(),
  disclaimerAccepted: integer({ mode: 'boolean' }).notNull(),
  onboardingCompleted: integer({ mode: 'boolean' }).notNull(),
  defaultUnit: text().$type<DoseUnit>().notNull(),
  defaultFollowUpCount: integer().$type<FollowUpCount>().notNull(),
  defaultFollowUpSpacingMin: integer().notNull(),
  showNamesInReminders: integer({ mode: 'boolean' }).notNull(),
  proActive: integer({ mode: 'boolean' }).notNull(),
  proCheckedAt: integer(),
  proClockReadAt: integer(),
  lastResponseId: text(),
});

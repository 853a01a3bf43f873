import { getTableColumns, sql } from 'drizzle-orm';

import { addDays, addMinutes, toDateTime } from '@/core/calendar';
import { createDoseItem, markInjected, markMissed, markSkipped } from '@/core/doseItem';
import { getGenerationStart } from '@/core/generation';
import type { DoseItem, ProtocolSettings, ScheduledItem } from '@/core/model';
import { createMoment, toEpochMs } from '@/core/moment';
import { sortByScheduledAt } from '@/core/protocol';
import { listOccurrences } from '@/core/schedule';
import type { Database } from '@/db/database';
import { doseItems } from '@/db/schema';

import { DEFAULT_PROTOCOL_SETTINGS } from './defaultProtocolSettings';
import type { ScenarioBuilder } from './scenarioBuilder';

/** Achievements unlock after each chunk, which spreads their dates over the history. */
const CHUNK_COUNT = 36;
/** Whole weeks, so that the sample has a schedule's average density. */
const SAMPLE_DAY_COUNT = 420;

/** Changes to the default protocol settings, by peptide name. */
export type ProtocolSet = Record<string, Partial<ProtocolSettings>>;

export interface HistoryOptions {
  protocols: ProtocolSet;
  dayCount: number;
  /** Keeps only the newest entries. */
  maxEntryCount?: number;
  /** Injects every dose. */
  isPerfect?: boolean;
}

/** Options for a history of exactly `entryCount` entries. */
export function planHistory(protocols: ProtocolSet, entryCount: number): HistoryOptions {
  const startAt = '2000-01-01T00:00';
  const end = toDateTime(addDays(startAt, SAMPLE_DAY_COUNT));
  const sampleCount = Object.values(protocols).flatMap((changes) =>
    listOccurrences({ ...DEFAULT_PROTOCOL_SETTINGS, ...changes, startAt }, startAt, end),
  ).length;
  const dayCount = Math.ceil((entryCount * SAMPLE_DAY_COUNT) / sampleCount) + 7;
  return { protocols, dayCount, maxEntryCount: entryCount };
}

/** One JSON parameter, which is several times faster than binding each value through Drizzle. */
function insertItems(db: Database, items: DoseItem[]): void {
  const fields = Object.keys(getTableColumns(doseItems)).filter((field) => field !== 'entryAt');
  const rows = items.map((item) => fields.map((field) => item[field as keyof DoseItem]));
  const values = fields.map((_, index) => `value ->> ${index}`);
  db.run(sql`
    insert into ${doseItems} (${sql.raw(fields.join())})
    select ${sql.raw(values.join())} from json_each(${JSON.stringify(rows)})`);
}

function recordItem(builder: ScenarioBuilder, item: ScheduledItem, isPerfect: boolean): DoseItem {
  const { now } = builder;
  const { delayMinutes, site, notes, ...sample } = builder.takeSampleDose(item.scheduledAt);
  const status = isPerfect ? 'injected' : sample.status;
  if (status === 'missed') return markMissed(item);

  const delayedMs = toEpochMs(addMinutes(item.scheduledAt, delayMinutes), now.zone);
  const moment = createMoment(Math.min(delayedMs, now.epochMs), now.zone);
  if (status === 'skipped') return markSkipped(item, '', moment);
  const logTime = { loggedAt: moment.dateTime, loggedUtcOffsetMinutes: moment.utcOffsetMinutes };
  return markInjected(item, { ...logTime, amount: item.amount, site, notes }, moment);
}

/**
 * Adds active protocols, each with a vial, and a history that ends now. The entries are built with
 * the core functions and inserted in bulk, because one command for each would take minutes.
 */
export function buildHistory(builder: ScenarioBuilder, options: HistoryOptions): void {
  const { protocols, dayCount, maxEntryCount = Infinity, isPerfect = false } = options;
  const startAt = toDateTime(addDays(builder.now.date, -dayCount));
  builder.jumpToNow();
  for (const [name, changes] of Object.entries(protocols)) {
    builder.openVial(builder.addProtocol(name, { ...changes, startAt }), 20, 28);
  }

  const end = getGenerationStart(builder.now.dateTime);
  const items = builder.listProtocols().flatMap((protocol) =>
    listOccurrences(protocol, startAt, end).map((scheduledAt) => ({
      ...createDoseItem(builder.createId(), protocol, scheduledAt),
      scheduledAt,
    })),
  );
  const keptItems = sortByScheduledAt(items).slice(-maxEntryCount);
  const chunkSize = Math.ceil(keptItems.length / CHUNK_COUNT);
  for (let start = 0; start < keptItems.length; start += chunkSize) {
    const chunk = keptItems.slice(start, start + chunkSize);
    const entries = chunk.map((item) => recordItem(builder, item, isPerfect));
    builder.jumpTo(chunk.at(-1)?.scheduledAt ?? end);
    builder.run(({ db }) => insertItems(db, entries));
  }
  builder.jumpToNow();
}

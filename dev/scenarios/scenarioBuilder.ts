import { logDose, saveEntry, skipDose } from '@/commands/doseLogging';
import { executeCommand, type Command } from '@/commands/executeCommand';
import { createProtocol } from '@/commands/protocolEditing';
import { startVial } from '@/commands/vialTracking';
import { addDays, addMinutes, toDate, toDateTime, type LocalDateTime } from '@/core/calendar';
import type { ProtocolOverview, ProtocolSettings, ScheduledItem, Site } from '@/core/model';
import { createMoment, toEpochMs, type Moment } from '@/core/moment';
import { sortByScheduledAt } from '@/core/protocol';
import type { Database } from '@/db/database';
import { listProtocolOverviews } from '@/db/protocolQueries';

import { DEFAULT_PROTOCOL_SETTINGS } from './defaultProtocolSettings';

const SAMPLE_SITES: Site[] = [
  'abdomenLeft',
  'abdomenRight',
  'thighLeft',
  'abdomenLeft',
  'thighRight',
  'abdomenRight',
  'armRight',
  'abdomenLeft',
  'gluteLeft',
  'thighLeft',
  'gluteRight',
];
const SAMPLE_NOTES = ['Travel day', 'Slight redness, gone in an hour', 'After the gym'];

/** Replays a user's past through the real commands, on a clock that ends at `now`. */
export class ScenarioBuilder {
  private dateTime: LocalDateTime;
  private doseIndex = 0;

  constructor(
    readonly db: Database,
    readonly now: Moment,
    readonly createId: () => string,
  ) {
    this.dateTime = now.dateTime;
  }

  run<Value>(command: Command<Value>): Value {
    const { zone } = this.now;
    const now = createMoment(toEpochMs(this.dateTime, zone), zone);
    return this.db.transaction(
      (tx) => executeCommand({ db: tx, now, createId: this.createId }, command).value,
    );
  }

  /** Moves to the start of the day `dayOffset` days from today, without recording any dose. */
  jumpToDay(dayOffset: number): void {
    this.dateTime = toDateTime(addDays(this.now.date, dayOffset));
  }

  jumpToNow(): void {
    this.dateTime = this.now.dateTime;
  }

  /** Moves to the start of the day `dayOffset` days from today, recording the doses on the way. */
  recordUntilDay(dayOffset: number): void {
    this.recordUntil(toDateTime(addDays(this.now.date, dayOffset)));
  }

  recordUntilNow(): void {
    this.recordUntil(this.now.dateTime);
  }

  addProtocol(name: string, changes: Partial<ProtocolSettings> = {}): string {
    const startAt = toDateTime(toDate(this.dateTime));
    const settings = { ...DEFAULT_PROTOCOL_SETTINGS, startAt, ...changes };
    return this.run((context) => createProtocol(context, { name, settings }));
  }

  openVial(protocolId: string, totalDoses: number, useByDays: number, lot = ''): string {
    const openedAt = toDate(this.dateTime);
    const useBy = addDays(openedAt, useByDays);
    const details = { totalDoses, dosesRemaining: totalDoses, openedAt, useBy, useByDays, lot };
    return this.run((context) => startVial(context, protocolId, details, false));
  }

  listProtocols(): ProtocolOverview[] {
    return listProtocolOverviews(this.db);
  }

  private recordUntil(end: LocalDateTime): void {
    const visitedIds = new Set<string>();
    for (;;) {
      const item = sortByScheduledAt(
        this.listProtocols().flatMap((protocol) => protocol.pendingItems),
      ).find(({ id, scheduledAt }) => scheduledAt < end && !visitedIds.has(id));
      if (!item) break;
      visitedIds.add(item.id);
      this.recordDose(item, end);
    }
    this.dateTime = end;
  }

  /** A fixed pattern: mostly on time, with a few late, skipped and missed doses in older weeks. */
  private recordDose(item: ScheduledItem, end: LocalDateTime): void {
    const index = this.doseIndex++;
    const isOlder = item.scheduledAt < addDays(this.now.date, -12);
    const delayMinutes = index % 11 === 10 ? 140 : (index * 7 + 4) % 19;
    const loggedAt = addMinutes(item.scheduledAt, delayMinutes);
    if (loggedAt > this.dateTime) this.dateTime = loggedAt < end ? loggedAt : end;

    if (isOlder && index % 31 === 17) return;
    if (isOlder && index % 43 === 9) this.run((context) => skipDose(context, item.id));
    else if (index % 13 === 12) this.run((context) => logDose(context, item.id));
    else this.recordDetailedDose(item, index);
  }

  private recordDetailedDose(item: ScheduledItem, index: number): void {
    this.run((context) =>
      saveEntry(context, item.id, {
        status: 'injected',
        amount: item.amount,
        loggedAt: this.dateTime,
        site: SAMPLE_SITES[index % SAMPLE_SITES.length] ?? null,
        notes: SAMPLE_NOTES[index % 23] ?? '',
        usesVial: null,
      }),
    );
  }
}

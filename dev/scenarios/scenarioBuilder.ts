import { saveEntry, skipDose } from '@/commands/doseLogging';
import { executeCommand, type Command } from '@/commands/executeCommand';
import { createProtocol } from '@/commands/protocolEditing';
import { startVial } from '@/commands/vialTracking';
import { addDays, addMinutes, toDate, toDateTime, type LocalDateTime } from '@/core/calendar';
import type { ProtocolOverview, ProtocolSettings, ScheduledItem } from '@/core/model';
import { createMoment, toEpochMs, type Moment } from '@/core/moment';
import { sortByScheduledAt } from '@/core/protocol';
import type { Database } from '@/db/database';
import { listProtocolOverviews } from '@/db/protocolQueries';

import { DEFAULT_PROTOCOL_SETTINGS } from './defaultProtocolSettings';
import { getSampleDose, type SampleDose } from './sampleDose';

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

  /** Moves the clock without recording any dose. */
  jumpTo(dateTime: LocalDateTime): void {
    this.dateTime = dateTime;
  }

  /** Jumps to the start of the day `dayOffset` days from today. */
  jumpToDay(dayOffset: number): void {
    this.jumpTo(toDateTime(addDays(this.now.date, dayOffset)));
  }

  jumpToNow(): void {
    this.jumpTo(this.now.dateTime);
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

  /** The next dose of the sample pattern. The last 12 days have no skipped or missed dose. */
  takeSampleDose(scheduledAt: LocalDateTime): SampleDose {
    return getSampleDose(this.doseIndex++, scheduledAt < addDays(this.now.date, -12));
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

  private recordDose({ id, scheduledAt, amount }: ScheduledItem, end: LocalDateTime): void {
    const { status, delayMinutes, site, notes } = this.takeSampleDose(scheduledAt);
    const delayedAt = addMinutes(scheduledAt, delayMinutes);
    if (delayedAt > this.dateTime) this.dateTime = delayedAt < end ? delayedAt : end;

    if (status === 'missed') return;
    const details = { amount, loggedAt: this.dateTime, site, notes, usesVial: null };
    this.run((context) =>
      status === 'skipped' ? skipDose(context, id) : saveEntry(context, id, { status, ...details }),
    );
  }
}

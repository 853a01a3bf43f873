import { toDate } from '@/core/calendar';
import {
  createDoseItem,
  hasMissedDeadline,
  isAwaitingLog,
  isScheduledItem,
  markInjected,
  markMissed,
  markSkipped,
  resolveLogTime,
} from '@/core/doseItem';
import type { EntryInput, InjectionInput } from '@/core/logForm';
import type { DoseItem, Protocol, ScheduledItem } from '@/core/model';
import { findDoseItem } from '@/db/doseItemQueries';
import { doseItems, vials } from '@/db/schema';
import { findVial, findVialChoice } from '@/db/vialQueries';

import { CommandRefusal, getProtocol, requireRow, type CommandContext } from './context';
import { withdrawFutureItems } from './generateItems';
import { applyInjectionCount } from './protocolState';

function getDoseItem({ db }: CommandContext, doseItemId: string): DoseItem {
  return requireRow(findDoseItem(db, doseItemId), `Dose item ${doseItemId}`);
}

function changeVialCount(context: CommandContext, vialId: string | null, change: 1 | -1): void {
  const vial = vialId === null ? undefined : findVial(context.db, vialId);
  if (!vial) return;
  const dosesRemaining = Math.min(vial.dosesRemaining + change, vial.totalDoses);
  context.rows.update(vials, vial, { dosesRemaining });
}

/** Stores one item's change, and updates its vial's count and its protocol's state. */
function writeItem(
  context: CommandContext,
  change: { before: DoseItem; after: DoseItem | null } | { before: null; after: DoseItem },
): void {
  const { before, after } = change;
  if (before === null) context.rows.insert(doseItems, [after]);
  else if (after === null) context.rows.delete(doseItems, [before]);
  else context.rows.update(doseItems, before, after);

  const [oldVialId, newVialId] = [before?.vialId ?? null, after?.vialId ?? null];
  if (oldVialId !== newVialId) {
    changeVialCount(context, oldVialId, 1);
    changeVialCount(context, newVialId, -1);
  }
  // The log that finished a protocol was recorded at its `finishedAt`.
  const isFinishingLog = ({ finishedAt }: Protocol): boolean =>
    before?.status === 'injected' && before.recordedAt === finishedAt;
  applyInjectionCount(context, (before === null ? after : before).protocolId, isFinishingLog);
}

function buildInjectedItem(
  context: CommandContext,
  item: DoseItem,
  input: InjectionInput,
): DoseItem {
  const { amount, site, notes, loggedAt } = input;
  const logTime = resolveLogTime(loggedAt, context.now, item);
  if (!logTime) {
    throw new CommandRefusal('futureTime', `loggedAt ${loggedAt} is after the current time.`);
  }
  const choice = findVialChoice(context.db, item.protocolId, item, toDate(loggedAt));
  const vialId = choice && (input.usesVial ?? choice.isUsedByDefault) ? choice.vial.id : null;
  return { ...markInjected(item, { ...logTime, amount, site, notes }, context.now), vialId };
}

function recordItem(context: CommandContext, before: DoseItem, input: EntryInput): DoseItem {
  if (input.status === 'skipped' && before.kind === 'extra') {
    throw new Error(`Dose item ${before.id} is an extra dose and cannot have status skipped.`);
  }
  const after =
    input.status === 'injected'
      ? buildInjectedItem(context, before, input)
      : markSkipped(before, input.notes, context.now);
  writeItem(context, { before, after });
  return after;
}

/** Logs, skips or edits an item with the Log sheet's values. */
export function saveEntry(
  context: CommandContext,
  doseItemId: string,
  input: EntryInput,
): DoseItem {
  return recordItem(context, getDoseItem(context, doseItemId), input);
}

export function logExtraDose(
  context: CommandContext,
  protocolId: string,
  input: InjectionInput,
): DoseItem {
  const blankItem = createDoseItem(context.createId(), getProtocol(context, protocolId), null);
  const after = buildInjectedItem(context, blankItem, input);
  writeItem(context, { before: null, after });
  return after;
}

/** The one-tap log. Returns null, and writes nothing, when the item is already recorded. */
export function logDose(context: CommandContext, doseItemId: string): DoseItem | null {
  const item = getDoseItem(context, doseItemId);
  if (!isAwaitingLog(item)) return null;
  return recordItem(context, item, {
    status: 'injected',
    amount: item.amount,
    loggedAt: context.now.dateTime,
    site: null,
    notes: '',
    usesVial: null,
  });
}

/** Returns null, and writes nothing, when the item is already recorded. */
export function skipDose(context: CommandContext, doseItemId: string): DoseItem | null {
  const item = getDoseItem(context, doseItemId);
  return isAwaitingLog(item) ? recordItem(context, item, { status: 'skipped', notes: '' }) : null;
}

function revertScheduledLog(context: CommandContext, before: ScheduledItem): void {
  const { id, protocolId, scheduledAt } = before;
  const after =
    before.wasMissed || hasMissedDeadline(scheduledAt, context.now)
      ? markMissed(before)
      : createDoseItem(id, getProtocol(context, protocolId), scheduledAt);
  writeItem(context, { before, after });

  // The protocol is read after the write, which may have reopened it.
  if (getProtocol(context, protocolId).state !== 'active') withdrawFutureItems(context, protocolId);
}

/** Returns false, and writes nothing, when the item is not an entry. */
export function deleteEntry(context: CommandContext, doseItemId: string): boolean {
  const item = findDoseItem(context.db, doseItemId);
  if (!item || item.status === 'pending') return false;
  if (isScheduledItem(item) && item.status !== 'missed') revertScheduledLog(context, item);
  else writeItem(context, { before: item, after: null });
  return true;
}

import { addMinutes, type LocalDateTime } from '@/core/calendar';
import { createDoseItem, hasMissedDeadline, markMissed } from '@/core/doseItem';
import { hasOccurrenceToGenerate, planGeneration } from '@/core/generation';
import type { Protocol, ScheduledItem } from '@/core/model';
import { listOccurrences } from '@/core/schedule';
import {
  hasPendingItemAfter,
  listPendingItems,
  listScheduledItemsFrom,
} from '@/db/doseItemQueries';
import { doseItems, protocols } from '@/db/schema';

import { getProtocol, type CommandContext } from './context';

/** Extends an active protocol's items. Those already 12 hours old are created as missed. */
export function generateItems(context: CommandContext, protocol: Protocol): void {
  if (protocol.state !== 'active') return;
  const { db, rows, now, createId } = context;

  const hasFuturePendingItem = hasPendingItemAfter(db, protocol.id, now.dateTime);
  // Most commands find nothing to generate, and need not read the occupied times.
  if (hasFuturePendingItem && !hasOccurrenceToGenerate(protocol, now.dateTime)) return;

  const occupiedItems = listScheduledItemsFrom(db, protocol.id, protocol.generatedUntil);
  const occupiedTimes = new Set(occupiedItems.map((item) => item.scheduledAt));
  const existing = { hasFuturePendingItem, occupiedTimes };
  const { newTimes, generatedUntil } = planGeneration(protocol, existing, now.dateTime);

  const newItems = newTimes.map((scheduledAt) => {
    const item = createDoseItem(createId(), protocol, scheduledAt);
    return hasMissedDeadline(scheduledAt, now) ? markMissed(item) : item;
  });
  rows.insert(doseItems, newItems);
  rows.update(protocols, protocol, { generatedUntil });
}

export function regenerateItems(
  context: CommandContext,
  protocolId: string,
  from: LocalDateTime,
): void {
  const protocol = getProtocol(context, protocolId);
  context.rows.update(protocols, protocol, { generatedUntil: from });
  generateItems(context, { ...protocol, generatedUntil: from });
}

/**
 * Deletes pending items and moves `generatedUntil` back to the first occurrence among them. An
 * earlier occurrence that the user declined therefore stays left out when the protocol restarts.
 */
export function withdrawItems(
  context: CommandContext,
  protocolId: string,
  items: ScheduledItem[],
): void {
  const protocol = getProtocol(context, protocolId);
  const firstItem = items.find(
    ({ scheduledAt }) =>
      listOccurrences(protocol, scheduledAt, addMinutes(scheduledAt, 1)).length > 0,
  );
  if (firstItem && firstItem.scheduledAt < protocol.generatedUntil) {
    context.rows.update(protocols, protocol, { generatedUntil: firstItem.scheduledAt });
  }
  context.rows.delete(doseItems, items);
}

export function withdrawFutureItems(context: CommandContext, protocolId: string): void {
  const pendingItems = listPendingItems(context.db, protocolId);
  const futureItems = pendingItems.filter((item) => item.scheduledAt > context.now.dateTime);
  withdrawItems(context, protocolId, futureItems);
}

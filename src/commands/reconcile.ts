import { hasMissedDeadline, markMissed } from '@/core/doseItem';
import { ageProCache } from '@/core/entitlement';
import { listMissedItemsAfter } from '@/db/doseItemQueries';
import { listProtocolOverviews } from '@/db/protocolQueries';
import { doseItems } from '@/db/schema';
import { getSettings, saveSettings } from '@/db/settingsQueries';

import { getProtocol, type CommandContext } from './context';
import { deleteFutureItems, generateItems, regenerateItems } from './generateItems';

/**
 * A clock that ran ahead and was corrected leaves missed items in the future. Those doses are still
 * to come, so their protocols are generated again from now.
 */
function rewindFutureMissedItems(context: CommandContext): void {
  const { db, rows, now } = context;
  const missedItems = listMissedItemsAfter(db, now.dateTime);
  rows.delete(doseItems, missedItems);
  for (const protocolId of new Set(missedItems.map((item) => item.protocolId))) {
    deleteFutureItems(context, getProtocol(context, protocolId));
    regenerateItems(context, protocolId, now.dateTime);
  }
}

/** Brings the stored data up to `context.now`. Idempotent. */
export function reconcile(context: CommandContext): void {
  const { db, rows, now } = context;

  const settings = getSettings(db);
  if (settings.proActive) saveSettings(db, ageProCache(settings, now.epochMs));

  rewindFutureMissedItems(context);
  for (const protocol of listProtocolOverviews(db)) {
    generateItems(context, protocol);
    for (const item of protocol.pendingItems) {
      if (hasMissedDeadline(item.scheduledAt, now)) rows.update(doseItems, item, markMissed(item));
    }
  }
}

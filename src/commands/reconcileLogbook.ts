import { hasMissedDeadline, markMissed } from '@/core/doseItem';
import { ageProCache } from '@/core/entitlement';
import type { Protocol } from '@/core/model';
import { listMissedItemsAfter, listPendingItemsUntil } from '@/db/doseItemQueries';
import { listProtocolSummaries } from '@/db/protocolQueries';
import { doseItems } from '@/db/schema';
import { getSettings, saveSettings } from '@/db/settingsQueries';

import type { CommandContext } from './context';
import { generateItems } from './generateItems';

/**
 * A clock that ran ahead and was corrected leaves missed items in the future, and those doses are
 * still to come. Only the status changes, so a clock that is wrongly behind loses no history.
 */
function reopenFutureMissedItems({ db, rows, now }: CommandContext, protocols: Protocol[]): void {
  for (const item of listMissedItemsAfter(db, now.dateTime)) {
    const isActive = protocols.some(
      ({ id, state }) => id === item.protocolId && state === 'active',
    );
    if (isActive) rows.update(doseItems, item, { status: 'pending', wasMissed: false });
  }
}

/** Brings the stored data up to `context.now`. Idempotent. */
export function reconcileLogbook(context: CommandContext): void {
  const { db, rows, now } = context;

  const settings = getSettings(db);
  if (settings.proActive) saveSettings(db, ageProCache(settings, now.epochMs));

  const protocols = listProtocolSummaries(db);
  reopenFutureMissedItems(context, protocols);
  for (const protocol of protocols) generateItems(context, protocol);
  for (const item of listPendingItemsUntil(db, now.dateTime)) {
    if (hasMissedDeadline(item.scheduledAt, now)) rows.update(doseItems, item, markMissed(item));
  }
}

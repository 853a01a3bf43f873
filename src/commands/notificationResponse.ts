import { isAwaitingLog } from '@/core/doseItem';
import type { DoseItem } from '@/core/model';
import { findDoseItem, listPendingItemsUntil } from '@/db/doseItemQueries';
import { getSettings, saveSettings } from '@/db/settingsQueries';
import type { NotificationResponse, NotificationTarget } from '@/services/notifier';

import type { CommandContext } from './context';
import { logDose, skipDose } from './doseLogging';

export interface ResponseOutcome {
  /** The screen to show. */
  target: NotificationTarget;
  recordedItem: DoseItem | null;
}

/** Returns null for a response that was already handled. */
export function applyNotificationResponse(
  context: CommandContext,
  { id, action, target }: NotificationResponse,
): ResponseOutcome | null {
  const { db, now } = context;
  const settings = getSettings(db);
  if (settings.lastResponseId === id) return null;
  saveSettings(db, { lastResponseId: id });
  if (target.kind !== 'dose') return { target, recordedItem: null };

  const showToday: ResponseOutcome = { target: { kind: 'today' }, recordedItem: null };
  const item = findDoseItem(db, target.doseItemId);
  if (!item || !isAwaitingLog(item)) return showToday;
  if (action === 'open') return { target, recordedItem: null };

  // A reminder without a name does not tell the user which of several due doses it is for.
  const dueItems = listPendingItemsUntil(db, now.dateTime);
  if (!settings.showNamesInReminders && dueItems.some((due) => due.id !== item.id)) {
    return showToday;
  }
  const recordDose = action === 'log' ? logDose : skipDose;
  return { ...showToday, recordedItem: recordDose(context, item.id) };
}

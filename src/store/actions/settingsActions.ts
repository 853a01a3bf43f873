import { deleteAllData, updatePreferences, type Preferences } from '@/commands/settings';
import { purgeDeletedData } from '@/db/database';
import { text } from '@/i18n/text';

import type { ActionResult, Runtime } from '../runtime';

const TEST_REMINDER_DELAY_MS = 5000;

/** None of the asynchronous actions rejects. */
export interface SettingsActions {
  updatePreferences(changes: Partial<Preferences>): ActionResult;
  requestNotificationPermission(): Promise<void>;
  openSystemSettings(): Promise<void>;
  openExactAlarmSettings(): Promise<void>;
  sendTestReminder(): void;
  deleteAllData(): Promise<void>;
}

export function createSettingsActions(runtime: Runtime): SettingsActions {
  const { store, db, deviceSync, runCommand, showFailure } = runtime;
  const { notifier, clock } = runtime.services;
  const showOpenFailure = (error: unknown): void => showFailure(error, text.errors.openFailed);

  return {
    updatePreferences: (changes) => runCommand((context) => updatePreferences(context, changes)),
    requestNotificationPermission: () =>
      notifier.requestPermission().then(deviceSync.request, showOpenFailure),
    openSystemSettings: () => notifier.openSystemSettings().catch(showOpenFailure),
    openExactAlarmSettings: () => notifier.openExactAlarmSettings().catch(showOpenFailure),
    sendTestReminder() {
      store.setState({
        testReminderAtMs: clock.getNow().epochMs + TEST_REMINDER_DELAY_MS,
        toast: { tone: 'success', message: text.settings.reminders.testSent },
      });
      deviceSync.request();
    },
    async deleteAllData() {
      if (!runCommand(deleteAllData).isOk) return;
      store.setState({ toast: null, milestones: null, logSheet: null, testReminderAtMs: null });
      // The sync deletes the reminder refs, which must happen before the file is rewritten.
      await deviceSync.waitUntilIdle();
      try {
        purgeDeletedData(db);
      } catch (error) {
        showFailure(error, text.errors.purgeFailed);
      }
    },
  };
}

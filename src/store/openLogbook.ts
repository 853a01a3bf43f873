import type { StoreApi } from 'zustand';

import { prepareDatabase } from '@/db/database';
import type { Services } from '@/services/services';

import { createBillingActions, type BillingActions } from './actions/billingActions';
import { createDoseActions, type DoseActions } from './actions/doseActions';
import { createProtocolActions, type ProtocolActions } from './actions/protocolActions';
import { createSessionActions, type SessionActions } from './actions/sessionActions';
import { createSettingsActions, type SettingsActions } from './actions/settingsActions';
import { createVialActions, type VialActions } from './actions/vialActions';
import type { AppState } from './appState';
import { isLogbookStale } from './logbookState';
import { createRuntime } from './runtime';

export type Actions = BillingActions &
  DoseActions &
  ProtocolActions &
  SessionActions &
  SettingsActions &
  VialActions;

export interface Logbook {
  store: StoreApi<AppState>;
  actions: Actions;
  services: Services;
  /** Resolves when reminders and widgets reflect every write so far. */
  waitForDeviceSync(): Promise<void>;
  /** Ends the subscriptions to the clock, the foreground, notification taps and the store. */
  close(): void;
}

/** Launch. Rejects when the database cannot be opened, migrated or read; never waits for billing. */
export async function openLogbook(services: Services): Promise<Logbook> {
  const db = await services.openDatabase();
  await prepareDatabase(db);

  const runtime = createRuntime(db, services);
  const { store, deviceSync } = runtime;
  const actions: Actions = {
    ...createBillingActions(runtime),
    ...createDoseActions(runtime),
    ...createProtocolActions(runtime),
    ...createSessionActions(runtime),
    ...createSettingsActions(runtime),
    ...createVialActions(runtime),
  };

  const { clock, device, notifier, billing } = services;
  const unsubscribers = [
    clock.subscribe(() => {
      if (isLogbookStale(store.getState(), clock.getNow())) actions.refresh();
    }),
    device.subscribeToForeground(() => {
      actions.refresh();
      void actions.checkEntitlement();
    }),
    notifier.subscribeToResponses(actions.handleNotificationResponse),
    billing.subscribe(() => void actions.checkEntitlement()),
  ];
  deviceSync.request();
  void actions.checkEntitlement();

  return {
    store,
    actions,
    services,
    waitForDeviceSync: deviceSync.waitUntilIdle,
    close: () => unsubscribers.forEach((unsubscribe) => unsubscribe()),
  };
}

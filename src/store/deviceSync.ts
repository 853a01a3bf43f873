import type { StoreApi } from 'zustand';

import type { Database } from '@/db/database';
import type { Services } from '@/services/services';

import type { AppState } from './appState';
import { createReminderSync } from './reminderSync';
import { buildWidgetTimeline } from './widgetTimeline';

/** Synchronizes notifications and widgets with the store. A failure never affects a write. */
export interface DeviceSync {
  /** Runs are serial, and requests made before a run starts share it. */
  request(): void;
  waitUntilIdle(): Promise<void>;
}

export function createDeviceSync(
  store: StoreApi<AppState>,
  db: Database,
  services: Services,
): DeviceSync {
  const syncReminders = createReminderSync(db, services, store.getState);
  let lastRun = Promise.resolve();
  let isRunQueued = false;

  async function runSync(): Promise<void> {
    isRunQueued = false;
    const reminderStatus = await syncReminders();
    store.setState({ reminderStatus });
    await services.widgetPublisher.publish(buildWidgetTimeline(db, store.getState()));
  }

  return {
    request() {
      if (isRunQueued) return;
      isRunQueued = true;
      lastRun = lastRun.then(runSync).catch(services.reportError);
    },
    waitUntilIdle: () => lastRun,
  };
}

import type { Settings } from '@/core/model';

import type { Database } from './database';
import { settings } from './schema';

const SETTINGS_ROW_ID = 1;

export const DEFAULT_SETTINGS: Settings = {
  disclaimerAccepted: false,
  onboardingCompleted: false,
  defaultUnit: 'mg',
  defaultFollowUpCount: 1,
  defaultFollowUpSpacingMin: 15,
  showNamesInReminders: false,
  proActive: false,
  proCheckedAt: null,
  proClockReadAt: null,
  lastResponseId: null,
};

export function getSettings(db: Database): Settings {
  return db.select().from(settings).get() ?? DEFAULT_SETTINGS;
}

export function saveSettings(db: Database, changes: Partial<Settings>): void {
  db.insert(settings)
    .values({ id: SETTINGS_ROW_ID, ...DEFAULT_SETTINGS, ...changes })
    .onConflictDoUpdate({ target: settings.id, set: changes })
    .run();
}

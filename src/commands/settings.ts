import type { Settings } from '@/core/model';
import { achievements, peptides, protocols } from '@/db/schema';
import { DEFAULT_SETTINGS, getSettings, saveSettings } from '@/db/settingsQueries';

import type { CommandContext } from './context';

export type Preferences = Omit<Settings, `pro${string}` | 'lastResponseId'>;

export function updatePreferences({ db }: CommandContext, changes: Partial<Preferences>): void {
  saveSettings(db, changes);
}

/** The cached entitlement stays, so that a paying user who is offline keeps Pro. */
export function deleteAllData({ db }: CommandContext): void {
  const { proActive, proCheckedAt, proClockReadAt } = getSettings(db);
  // Dose items, vials and totals follow their protocols by cascade and trigger.
  for (const table of [protocols, peptides, achievements]) db.delete(table).run();
  saveSettings(db, { ...DEFAULT_SETTINGS, proActive, proCheckedAt, proClockReadAt });
}

import type { LocaleSettings } from '@/core/locale';

export interface Device {
  appVersion: string;
  getLocale(): LocaleSettings;
  /** Calls `listener` when the app returns to the foreground. Returns the unsubscribe function. */
  subscribeToForeground(listener: () => void): () => void;
}

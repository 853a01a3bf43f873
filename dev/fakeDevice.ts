import type { LocaleSettings } from '@/core/locale';
import type { Device } from '@/services/device';

import { createListeners } from './listeners';

export const US_LOCALE: LocaleSettings = {
  languageTag: 'en-US',
  decimalSeparator: '.',
  uses24HourClock: false,
  firstWeekday: 0,
};

export interface FakeDevice extends Device {
  returnToForeground(): void;
}

export function createFakeDevice(locale = US_LOCALE, appVersion = '1.0.0'): FakeDevice {
  const listeners = createListeners();
  return {
    appVersion,
    getLocale: () => locale,
    subscribeToForeground: listeners.subscribe,
    returnToForeground: listeners.emit,
  };
}

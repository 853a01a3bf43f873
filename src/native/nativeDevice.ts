import Constants from 'expo-constants';
import { getCalendars, getLocales, Weekday } from 'expo-localization';
import { AppState } from 'react-native';

import type { Device } from '@/services/device';

import { runInCurrentTimeZone } from './timeZoneGuard';

export const nativeDevice: Device = {
  appVersion: Constants.expoConfig?.version ?? '',

  getLocale() {
    const [locale] = getLocales();
    const [calendar] = getCalendars();
    return {
      languageTag: locale.languageTag,
      decimalSeparator: locale.decimalSeparator ?? '.',
      uses24HourClock: calendar.uses24hourClock ?? false,
      firstWeekday: (calendar.firstWeekday ?? Weekday.SUNDAY) - Weekday.SUNDAY,
    };
  },

  subscribeToForeground(listener) {
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') runInCurrentTimeZone(listener);
    });
    return () => subscription.remove();
  },
};

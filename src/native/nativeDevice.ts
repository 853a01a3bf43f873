import { reloadAppAsync } from 'expo';
import Constants from 'expo-constants';
import { getCalendars, getLocales, Weekday } from 'expo-localization';
import { AppState } from 'react-native';

import type { Device } from '@/services/device';

const launchTimeZone = getCalendars()[0].timeZone;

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
    const subscription = AppState.addEventListener('change', async (appState) => {
      if (appState !== 'active') return;
      // Hermes caches the time zone for the life of the runtime (facebook/hermes#1751), so
      // `listener` would read the previous zone. The launch after the reload does its work.
      if (getCalendars()[0].timeZone === launchTimeZone) listener();
      else await reloadAppAsync('The time zone changed');
    });
    return () => subscription.remove();
  },
};

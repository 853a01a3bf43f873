import { reloadAppAsync } from 'expo';
import { getCalendars } from 'expo-localization';
import { AppState } from 'react-native';

import { nativeDevice } from '../nativeDevice';

jest.mock('expo', () => ({ reloadAppAsync: jest.fn() }));
jest.mock('expo-localization', () => ({
  ...jest.requireActual('expo-localization'),
  getLocales: () => [{ languageTag: 'de-DE', decimalSeparator: ',' }],
  getCalendars: jest.fn(() => [
    { timeZone: 'Europe/Berlin', uses24hourClock: true, firstWeekday: 2 },
  ]),
}));

function changeAppState(appState) {
  const listener = jest.fn();
  nativeDevice.subscribeToForeground(listener);
  AppState.addEventListener.mock.lastCall[1](appState);
  return listener;
}

test('the locale numbers weekdays from Sunday as 0', () => {
  expect(nativeDevice.getLocale()).toEqual({
    languageTag: 'de-DE',
    decimalSeparator: ',',
    uses24HourClock: true,
    firstWeekday: 1,
  });
});

test.each([
  ['active', 1],
  ['background', 0],
])('app state %s calls the listener %i times', (appState, callCount) => {
  expect(changeAppState(appState)).toHaveBeenCalledTimes(callCount);
});

test('a time zone change reloads the app instead of calling the listener', () => {
  getCalendars.mockReturnValueOnce([{ timeZone: 'America/New_York' }]);

  expect(changeAppState('active')).not.toHaveBeenCalled();
  expect(reloadAppAsync).toHaveBeenCalledTimes(1);
});

import { reloadAppAsync } from 'expo';
import { getCalendars } from 'expo-localization';
import { addNotificationResponseReceivedListener } from 'expo-notifications';

import { createNativeNotifier } from '../nativeNotifier';
import { systemClock } from '../systemClock';

jest.mock('expo', () => ({
  ...jest.requireActual('expo'),
  isRunningInExpoGo: () => false,
  reloadAppAsync: jest.fn(),
}));
jest.mock('expo-localization', () => ({
  getCalendars: jest.fn(() => [{ timeZone: 'Europe/Berlin' }]),
}));
jest.mock('expo-notifications');

describe('after a time zone change', () => {
  beforeEach(() => {
    reloadAppAsync.mockClear();
    getCalendars.mockReturnValue([{ timeZone: 'America/New_York' }]);
  });

  test('a clock tick reloads the app instead of calling the listener', () => {
    jest.useFakeTimers();
    const listener = jest.fn();
    systemClock.subscribe(listener);

    jest.advanceTimersByTime(60_000);

    expect(listener).not.toHaveBeenCalled();
    expect(reloadAppAsync).toHaveBeenCalledTimes(1);
  });

  test('a notification tap reloads the app instead of logging in the previous zone', () => {
    const listener = jest.fn();
    createNativeNotifier().subscribeToResponses(listener);
    const request = { identifier: 'dose:1', content: { data: {} } };

    const [handleResponse] = addNotificationResponseReceivedListener.mock.lastCall;
    handleResponse({ actionIdentifier: 'log', notification: { date: 1000, request } });

    expect(listener).not.toHaveBeenCalled();
    expect(reloadAppAsync).toHaveBeenCalledTimes(1);
  });
});

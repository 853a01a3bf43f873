import { reloadAppAsync } from 'expo';
import { getCalendars } from 'expo-localization';
import { addNotificationResponseReceivedListener } from 'expo-notifications';
import { openDatabaseSync } from 'expo-sqlite';
import initSqlJs from 'sql.js';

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
jest.mock('expo-sqlite', () => ({ openDatabaseSync: jest.fn() }));

beforeAll(async () => {
  const connection = new (await initSqlJs()).Database();
  openDatabaseSync.mockReturnValue({
    execSync: (statement) => connection.run(statement),
    runSync: (statement, ...values) => connection.run(statement, values),
    getAllSync: (statement) =>
      (connection.exec(statement)[0]?.values ?? []).map(([json]) => ({ json })),
  });
});

function subscribeToResponses() {
  const listener = jest.fn();
  createNativeNotifier().subscribeToResponses(listener);
  return listener;
}

function tapLogButton() {
  const request = {
    identifier: 'dose:1',
    content: { data: { kind: 'dose', doseItemId: 'item-1' } },
  };
  const [handleResponse] = addNotificationResponseReceivedListener.mock.lastCall;
  handleResponse({ actionIdentifier: 'log', notification: { date: 1000, request } });
}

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

  test('a notification tap is delivered once, by the launch after the reload', () => {
    const listenerBeforeReload = subscribeToResponses();

    tapLogButton();

    expect(listenerBeforeReload).not.toHaveBeenCalled();
    expect(reloadAppAsync).toHaveBeenCalledTimes(1);
    expect(subscribeToResponses().mock.calls).toMatchObject([
      [{ action: 'log', target: { doseItemId: 'item-1' } }],
    ]);
    expect(subscribeToResponses()).not.toHaveBeenCalled();
  });
});

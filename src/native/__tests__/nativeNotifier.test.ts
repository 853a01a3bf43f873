import { openSettings } from 'expo-linking';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { getExactAlarmModule } from '../../../modules/exact-alarm';
import { createNativeNotifier } from '../nativeNotifier';

jest.mock('expo', () => ({ ...jest.requireActual('expo'), isRunningInExpoGo: () => false }));
jest.mock('expo-linking', () => ({ openSettings: jest.fn() }));
jest.mock('expo-localization', () => ({ getCalendars: () => [{ timeZone: 'Europe/Berlin' }] }));
jest.mock('expo-notifications');
jest.mock('../deferredResponses', () => ({ takeDeferredResponses: () => [] }));
jest.mock('../../../modules/exact-alarm');

const library = jest.mocked(Notifications);
const doseTarget = { kind: 'dose', doseItemId: 'item-1' };

function createRequest(overrides = {}) {
  const fireAt = new Date(Date.now() + 3_600_000);
  return { id: 'dose:1', fireAt, title: 'Title', body: 'Body', target: doseTarget, ...overrides };
}

function createResponse({ actionIdentifier = 'log', data = doseTarget, date = 1000 } = {}) {
  const request = { identifier: 'dose:1', content: { data } };
  return { actionIdentifier, notification: { date, request } };
}

function collectResponses(...responses) {
  const listener = jest.fn();
  createNativeNotifier().subscribeToResponses(listener);
  const [handleResponse] = library.addNotificationResponseReceivedListener.mock.lastCall;
  responses.forEach((response) => handleResponse(response));
  return listener.mock.calls.map(([response]) => response);
}

const getScheduledRequest = () => library.scheduleNotificationAsync.mock.lastCall[0];

afterEach(() => {
  jest.restoreAllMocks();
  jest.resetAllMocks();
});

describe.each(['ios', 'android'])('on %s', (platform) => {
  beforeEach(() => jest.replaceProperty(Platform, 'OS', platform));

  test('a notification in the foreground shows a banner with sound', async () => {
    createNativeNotifier();

    const [handler] = library.setNotificationHandler.mock.lastCall;
    expect(await handler.handleNotification()).toMatchObject({
      shouldShowBanner: true,
      shouldPlaySound: true,
    });
  });

  test('a dose reminder is time-sensitive and keeps its id, text and target', async () => {
    await createNativeNotifier().schedule(createRequest());

    expect(getScheduledRequest()).toMatchObject({
      identifier: 'dose:1',
      content: {
        title: 'Title',
        body: 'Body',
        data: doseTarget,
        interruptionLevel: 'timeSensitive',
      },
    });
  });

  test('a dose reminder has Log and Skip buttons that open the app', async () => {
    await createNativeNotifier().schedule(createRequest());

    const options = { opensAppToForeground: true };
    expect(library.setNotificationCategoryAsync).toHaveBeenCalledWith(
      getScheduledRequest().content.categoryIdentifier,
      [
        { identifier: 'log', buttonTitle: 'Log', options },
        { identifier: 'skip', buttonTitle: 'Skip', options },
      ],
    );
  });

  test('a vial notice has no buttons and does not break through Focus', async () => {
    const target = { kind: 'vial', protocolId: 'protocol-1' };

    await createNativeNotifier().schedule(createRequest({ target }));

    expect(getScheduledRequest().content).not.toHaveProperty('categoryIdentifier');
    expect(getScheduledRequest().content.interruptionLevel).toBe('active');
  });

  test('concurrent requests register the category once', async () => {
    const notifier = createNativeNotifier();

    await Promise.all([notifier.schedule(createRequest()), notifier.schedule(createRequest())]);

    expect(library.setNotificationCategoryAsync).toHaveBeenCalledTimes(1);
  });

  test('a failed registration is retried by the next request', async () => {
    const notifier = createNativeNotifier();
    library.setNotificationCategoryAsync.mockRejectedValueOnce(new Error('registration failed'));
    await expect(notifier.schedule(createRequest())).rejects.toThrow('registration failed');

    await notifier.schedule(createRequest());

    expect(library.scheduleNotificationAsync).toHaveBeenCalledTimes(1);
  });

  test('cancel removes both the pending and the delivered notification', async () => {
    await createNativeNotifier().cancel(['a', 'b']);

    expect(library.cancelScheduledNotificationAsync.mock.calls).toEqual([['a'], ['b']]);
    expect(library.dismissNotificationAsync.mock.calls).toEqual([['a'], ['b']]);
  });

  test.each(['granted', 'denied', 'undetermined'])('status %s is reported', async (status) => {
    library.getPermissionsAsync.mockResolvedValue({ status, granted: true });

    expect(await createNativeNotifier().getPermission()).toBe(status);
  });

  test.each([
    ['granted', 'granted'],
    ['denied', 'denied'],
    ['undetermined', 'denied'],
  ])('a prompt that ends as %s gives %s', async (status, expected) => {
    library.requestPermissionsAsync.mockResolvedValue({ status });

    expect(await createNativeNotifier().requestPermission()).toBe(expected);
  });

  test('openSystemSettings opens the settings of the app', async () => {
    await createNativeNotifier().openSystemSettings();

    expect(openSettings).toHaveBeenCalledTimes(1);
  });
});

describe('on android only', () => {
  beforeEach(() => jest.replaceProperty(Platform, 'OS', 'android'));

  test('the channel exists before the permission prompt', async () => {
    library.requestPermissionsAsync.mockResolvedValue({ status: 'granted' });

    await createNativeNotifier().requestPermission();

    expect(library.setNotificationChannelAsync.mock.invocationCallOrder[0]).toBeLessThan(
      library.requestPermissionsAsync.mock.invocationCallOrder[0],
    );
  });

  test('a reminder is posted to a high-importance channel', async () => {
    await createNativeNotifier().schedule(createRequest());

    expect(library.setNotificationChannelAsync).toHaveBeenCalledWith(
      getScheduledRequest().trigger.channelId,
      expect.objectContaining({ importance: Notifications.AndroidImportance.HIGH }),
    );
  });

  test('a blocked channel counts as denied', async () => {
    const importance = Notifications.AndroidImportance.NONE;
    library.getPermissionsAsync.mockResolvedValue({ status: 'granted' });
    library.getNotificationChannelAsync.mockResolvedValue({ importance });

    expect(await createNativeNotifier().getPermission()).toBe('denied');
  });

  test('the exact-alarm permission is read from the local module', () => {
    getExactAlarmModule.mockReturnValue({ canScheduleExactAlarms: () => false });

    expect(createNativeNotifier().canScheduleExactAlarms()).toBe(false);
  });
});

test('iOS delivers at exact times without the Android module', () => {
  jest.replaceProperty(Platform, 'OS', 'ios');

  expect(createNativeNotifier().canScheduleExactAlarms()).toBe(true);
  expect(getExactAlarmModule).not.toHaveBeenCalled();
});

describe('responses', () => {
  test.each([
    ['log', 'log'],
    ['skip', 'skip'],
    [Notifications.DEFAULT_ACTION_IDENTIFIER, 'open'],
  ])('action identifier %s is reported as %s', (actionIdentifier, action) => {
    const responses = collectResponses(createResponse({ actionIdentifier }));

    expect(responses).toMatchObject([{ action, target: doseTarget }]);
  });

  test.each([
    [{ kind: 'vial', protocolId: 'p' }, 'vial'],
    [{ kind: 'dose' }, 'today'],
    [null, 'today'],
  ])('data %j opens %s', (data, kind) => {
    expect(collectResponses(createResponse({ data }))[0].target.kind).toBe(kind);
  });

  test('the tap that launched the app is delivered and then cleared', () => {
    library.getLastNotificationResponse.mockReturnValue(createResponse());

    expect(collectResponses()).toMatchObject([{ action: 'log' }]);
    expect(library.clearLastNotificationResponse).toHaveBeenCalledTimes(1);
  });

  test('a tap that is delivered twice has one id', () => {
    const [first, second] = collectResponses(createResponse(), createResponse());

    expect(first.id).toBe(second.id);
  });

  test('a later notification with the same identifier has another id', () => {
    const [first, second] = collectResponses(createResponse(), createResponse({ date: 2000 }));

    expect(first.id).not.toBe(second.id);
  });

  test('unsubscribing removes the listener', () => {
    const remove = jest.fn();
    library.addNotificationResponseReceivedListener.mockReturnValue({ remove });

    createNativeNotifier().subscribeToResponses(jest.fn())();

    expect(remove).toHaveBeenCalledTimes(1);
  });
});

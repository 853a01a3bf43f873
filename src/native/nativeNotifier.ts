import { openSettings } from 'expo-linking';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { notifierText } from '@/i18n/text/notifier';
import type {
  NotificationPermission,
  NotificationResponse,
  NotificationTarget,
  Notifier,
} from '@/services/notifier';

import { getExactAlarmModule } from '../../modules/exact-alarm';
import { deferResponse, takeDeferredResponses } from './deferredResponses';
import { createTrigger } from './notificationTrigger';
import { runInCurrentTimeZone } from './timeZoneGuard';

const CHANNEL_ID = 'reminders';
const DOSE_CATEGORY_ID = 'dose';
const BUTTON_ACTIONS = ['log', 'skip'] as const;

async function registerChannelAndCategory(): Promise<void> {
  if (Platform.OS === 'android') {
    await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
      name: notifierText.channelName,
      description: notifierText.channelDescription,
      importance: Notifications.AndroidImportance.HIGH,
      enableVibrate: true,
    });
  }
  await Notifications.setNotificationCategoryAsync(
    DOSE_CATEGORY_ID,
    BUTTON_ACTIONS.map((action) => ({
      identifier: action,
      buttonTitle: notifierText[action],
      // A background action is lost when iOS has terminated the app.
      options: { opensAppToForeground: true },
    })),
  );
}

async function isChannelBlocked(): Promise<boolean> {
  if (Platform.OS !== 'android') return false;
  const channel = await Notifications.getNotificationChannelAsync(CHANNEL_ID);
  return channel?.importance === Notifications.AndroidImportance.NONE;
}

/** Reads `status`: on Android `granted` stays true when the app's notifications are turned off. */
async function toPermission({
  status,
}: Notifications.NotificationPermissionsStatus): Promise<NotificationPermission> {
  return (await isChannelBlocked()) ? 'denied' : status;
}

/** `data` may have been written by an earlier version of the app. */
function parseTarget(data: Record<string, unknown> | undefined): NotificationTarget {
  if (data?.kind === 'dose' && typeof data.doseItemId === 'string') {
    return { kind: 'dose', doseItemId: data.doseItemId };
  }
  if (data?.kind === 'vial' && typeof data.protocolId === 'string') {
    return { kind: 'vial', protocolId: data.protocolId };
  }
  return { kind: 'today' };
}

function toResponse({
  actionIdentifier,
  notification,
}: Notifications.NotificationResponse): NotificationResponse {
  const action = BUTTON_ACTIONS.find((candidate) => candidate === actionIdentifier) ?? 'open';
  return {
    // The delivery date distinguishes notifications that reuse an identifier.
    id: `${notification.request.identifier}:${notification.date}:${action}`,
    action,
    target: parseTarget(notification.request.content.data),
  };
}

export function createNativeNotifier(): Notifier {
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      // Android shows no banner for a notification without sound.
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  let registration: Promise<void> | null = null;
  const registerOnce = (): Promise<void> => {
    registration ??= registerChannelAndCategory().catch((error: unknown) => {
      registration = null;
      throw error;
    });
    return registration;
  };

  return {
    getPermission: async () => toPermission(await Notifications.getPermissionsAsync()),

    async requestPermission() {
      // Android 13 shows its prompt only when the app has a channel.
      await registerOnce();
      const permissions = await Notifications.requestPermissionsAsync({
        ios: { allowAlert: true, allowSound: true },
      });
      return (await toPermission(permissions)) === 'granted' ? 'granted' : 'denied';
    },

    async schedule({ id, fireAt, title, body, target }) {
      await registerOnce();
      return Notifications.scheduleNotificationAsync({
        identifier: id,
        content: {
          title,
          body,
          data: target,
          sound: true,
          priority: Notifications.AndroidNotificationPriority.HIGH,
          interruptionLevel: target.kind === 'vial' ? 'active' : 'timeSensitive',
          ...(target.kind === 'dose' && { categoryIdentifier: DOSE_CATEGORY_ID }),
        },
        trigger: createTrigger(fireAt, CHANNEL_ID),
      });
    },

    async cancel(ids) {
      await Promise.all(
        ids.map(async (id) => {
          await Notifications.cancelScheduledNotificationAsync(id);
          await Notifications.dismissNotificationAsync(id);
        }),
      );
    },

    canScheduleExactAlarms: () =>
      Platform.OS !== 'android' || getExactAlarmModule().canScheduleExactAlarms(),

    openExactAlarmSettings: async () => getExactAlarmModule().openSettings(),

    openSystemSettings: () => openSettings(),

    subscribeToResponses(listener) {
      const handleResponse = (nativeResponse: Notifications.NotificationResponse): void => {
        const response = toResponse(nativeResponse);
        Notifications.clearLastNotificationResponse();
        // The library forgets its last response on a reload, so it is kept for the next launch.
        runInCurrentTimeZone(
          () => listener(response),
          () => deferResponse(response),
        );
      };
      const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
      for (const response of takeDeferredResponses()) listener(response);
      const launchResponse = Notifications.getLastNotificationResponse();
      if (launchResponse) handleResponse(launchResponse);
      return () => subscription.remove();
    },
  };
}

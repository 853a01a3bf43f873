import { MAX_PENDING_NOTIFICATIONS } from '@/core/reminderPlan';
import type { Clock } from '@/services/clock';
import type {
  NotificationPermission,
  NotificationRequest,
  NotificationResponse,
  Notifier,
} from '@/services/notifier';

import { createListeners } from './listeners';

export interface FakeNotifierOptions {
  permission: NotificationPermission;
  /** What the user answers when permission is undetermined. */
  permissionAnswer: 'granted' | 'denied';
  allowsExactAlarms: boolean;
  /** Makes `schedule` and `cancel` reject. */
  isFailing: boolean;
}

export interface FakeNotifier extends Notifier {
  options: FakeNotifierOptions;
  /** Nearest first. */
  listPending(): NotificationRequest[];
  /** Fired and not yet removed. */
  listDelivered(): NotificationRequest[];
  /** Everything that has fired, in order. */
  firedRequests: NotificationRequest[];
  openedSettings: ('app' | 'exactAlarms')[];
  /** Taps a notification. With no subscriber, the tap waits for one, as on a cold start. */
  respond(request: NotificationRequest, action: NotificationResponse['action']): void;
}

/** Keeps notifications in memory and fires them as `clock` passes their time. */
export function createFakeNotifier(clock: Clock): FakeNotifier {
  const options: FakeNotifierOptions = {
    permission: 'undetermined',
    permissionAnswer: 'granted',
    allowsExactAlarms: true,
    isFailing: false,
  };
  const pending = new Map<string, NotificationRequest>();
  const delivered = new Map<string, NotificationRequest>();
  const firedRequests: NotificationRequest[] = [];
  const openedSettings: FakeNotifier['openedSettings'] = [];
  const responseListeners = createListeners<[NotificationResponse]>();
  let launchResponse: NotificationResponse | null = null;

  const listPending = (): NotificationRequest[] =>
    [...pending.values()].sort((left, right) => left.fireAt.getTime() - right.fireAt.getTime());

  function throwIfFailing(): void {
    if (options.isFailing) throw new Error('The fake notifier has isFailing set.');
  }

  clock.subscribe(() => {
    for (const request of listPending()) {
      if (request.fireAt.getTime() > clock.getNow().epochMs) break;
      pending.delete(request.id);
      delivered.set(request.id, request);
      firedRequests.push(request);
    }
  });

  return {
    options,
    firedRequests,
    openedSettings,
    listPending,
    listDelivered: () => [...delivered.values()],
    getPermission: async () => options.permission,
    async requestPermission() {
      if (options.permission === 'undetermined') options.permission = options.permissionAnswer;
      return options.permission;
    },
    async schedule(request) {
      throwIfFailing();
      if (!pending.has(request.id) && pending.size >= MAX_PENDING_NOTIFICATIONS) {
        throw new Error(`Notification ${request.id} exceeds the limit of ${pending.size}.`);
      }
      pending.set(request.id, request);
      return request.id;
    },
    async cancel(ids) {
      throwIfFailing();
      for (const id of ids) {
        pending.delete(id);
        delivered.delete(id);
      }
    },
    canScheduleExactAlarms: () => options.allowsExactAlarms,
    openExactAlarmSettings: async () => void openedSettings.push('exactAlarms'),
    openSystemSettings: async () => void openedSettings.push('app'),
    subscribeToResponses(listener) {
      if (launchResponse) listener(launchResponse);
      launchResponse = null;
      return responseListeners.subscribe(listener);
    },
    respond({ id, fireAt, target }, action) {
      const response = { id: [id, fireAt.getTime(), action].join(), action, target };
      delivered.delete(id);
      if (responseListeners.isEmpty()) launchResponse = response;
      else responseListeners.emit(response);
    },
  };
}

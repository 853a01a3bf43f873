import { randomUUID } from 'expo-crypto';

import type { Billing } from '@/services/billing';
import type { Services } from '@/services/services';

import { openNativeDatabase } from './nativeDatabase';
import { nativeDevice } from './nativeDevice';
import { createNativeNotifier } from './nativeNotifier';
import { nativeWidgetPublisher } from './nativeWidgetPublisher';
import { systemClock } from './systemClock';

export function createNativeServices(billing: Billing): Services {
  return {
    billing,
    openDatabase: openNativeDatabase,
    clock: systemClock,
    device: nativeDevice,
    notifier: createNativeNotifier(),
    widgetPublisher: nativeWidgetPublisher,
    createId: randomUUID,
    reportError: (error) => console.warn(error),
  };
}

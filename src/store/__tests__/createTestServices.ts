import type { LocalDateTime } from '@/core/calendar';
import type { LocaleSettings } from '@/core/locale';
import type { NotificationPermission } from '@/services/notifier';
import type { Services } from '@/services/services';

import { createFakeBilling, type FakeBilling } from '../../../dev/fakeBilling';
import { createFakeClock, createNamedZone, type FakeClock } from '../../../dev/fakeClock';
import { createFakeDevice, US_LOCALE, type FakeDevice } from '../../../dev/fakeDevice';
import { createFakeNotifier, type FakeNotifier } from '../../../dev/fakeNotifier';
import {
  createFakeWidgetPublisher,
  type FakeWidgetPublisher,
} from '../../../dev/fakeWidgetPublisher';
import { createTestDatabase, type TestDatabase } from './createTestDatabase';

export interface TestServicesOptions {
  /** Default: Monday 1 March 2027, 08:00. */
  now?: LocalDateTime;
  /** An IANA zone. Default: America/New_York. */
  zoneName?: string;
  /** Changes to the US locale. */
  locale?: Partial<LocaleSettings>;
  /** Whether the fake store owns Pro. Default: false. */
  isPro?: boolean;
  /** Default: granted. */
  permission?: NotificationPermission;
  /** A database file to start from. */
  databaseBytes?: Uint8Array;
}

export interface TestServices extends Services {
  clock: FakeClock;
  device: FakeDevice;
  notifier: FakeNotifier;
  billing: FakeBilling;
  widgetPublisher: FakeWidgetPublisher;
  database: TestDatabase;
  reportedErrors: unknown[];
}

/** The services hold the phone's state, so opening the logbook on them again is a relaunch. */
export async function createTestServices(options: TestServicesOptions = {}): Promise<TestServices> {
  const { now = '2027-03-01T08:00', zoneName = 'America/New_York', isPro = false } = options;
  const database = await createTestDatabase(options.databaseBytes);
  const clock = createFakeClock(now, createNamedZone(zoneName));
  const notifier = createFakeNotifier(clock);
  notifier.options.permission = options.permission ?? 'granted';
  const reportedErrors: unknown[] = [];
  let idCount = 0;

  return {
    database,
    clock,
    notifier,
    reportedErrors,
    openDatabase: async () => database.db,
    device: createFakeDevice({ ...US_LOCALE, ...options.locale }),
    billing: createFakeBilling({ isOwned: isPro }),
    widgetPublisher: createFakeWidgetPublisher(),
    createId: () => `id-${String(++idCount).padStart(8, '0')}`,
    reportError: (error) => void reportedErrors.push(error),
  };
}

import type { PlatformInputs } from '@/services/platformInputs';
import type { Services } from '@/services/services';

import type { FakeBilling } from './fakeBilling';
import type { FakeClock } from './fakeClock';
import type { FakeDevice } from './fakeDevice';
import type { FakeNotifier } from './fakeNotifier';

export interface BrowserFakes {
  clock: FakeClock;
  device: FakeDevice;
  notifier: FakeNotifier;
  /** `isDatabaseFailing` makes opening the database, and every transaction, throw. */
  faults: { isDatabaseFailing: boolean };
}

export interface DevEnvironment {
  services: Services;
  inputs: PlatformInputs;
  billing: FakeBilling;
  /** Null on a phone, which uses its real clock, notifier and database. */
  browserFakes: BrowserFakes | null;
}

import type { Database } from '@/db/database';

import type { Billing } from './billing';
import type { Clock } from './clock';
import type { Device } from './device';
import type { Notifier } from './notifier';
import type { WidgetPublisher } from './widgetPublisher';

/** Everything outside the process that the store uses. An entry point supplies it. */
export interface Services {
  /** Opens the connection; the store configures and migrates it. */
  openDatabase(): Promise<Database>;
  clock: Clock;
  device: Device;
  notifier: Notifier;
  billing: Billing;
  widgetPublisher: WidgetPublisher;
  createId(): string;
  /** Records an error on the device. Nothing is sent anywhere. */
  reportError(error: unknown): void;
}

import { TextInput } from 'react-native';

import { nativeDevice } from '@/native/nativeDevice';

import { applyScenario } from '../applyScenario';
import type { DevEnvironment } from '../devEnvironment';
import { FAKE_BILLING_MODES } from '../fakeBilling';
import { createFakeDevice } from '../fakeDevice';
import { createFakeNotifier, type FakeNotifier } from '../fakeNotifier';
import { createFakeWidgetPublisher } from '../fakeWidgetPublisher';
import { SCENARIOS, type ScenarioName } from '../scenarios';
import { createStoredFakeBilling } from '../storedFakeBilling';
import { TypedDateTimePicker } from '../TypedDateTimePicker';
import { createBrowserClock } from './browserClock';
import { openBrowserDatabase } from './browserDatabase';

const NOTIFIER_STORAGE_KEY = 'dosemark.notifier';
const PARAM_NAMES = ['scenario', 'now', 'permission', 'billing', 'database'] as const;

type Params = Record<(typeof PARAM_NAMES)[number], string | null>;

/** Removes the parameters from the address, so that a reload does not apply them again. */
function takeParams(): Params {
  const url = new URL(location.href);
  const params = Object.fromEntries(PARAM_NAMES.map((name) => [name, url.searchParams.get(name)]));
  for (const name of PARAM_NAMES) url.searchParams.delete(name);
  history.replaceState(null, '', url);
  return params as Params;
}

function readOption<Option extends string>(value: string, options: readonly Option[]): Option {
  const option = options.find((candidate) => candidate === value);
  if (!option) throw new Error(`URL parameter "${value}" is not one of ${options.join(', ')}.`);
  return option;
}

function keepOptionsAcrossReloads({ options }: FakeNotifier): void {
  Object.assign(options, JSON.parse(localStorage.getItem(NOTIFIER_STORAGE_KEY) ?? '{}'));
  addEventListener('pagehide', () =>
    localStorage.setItem(NOTIFIER_STORAGE_KEY, JSON.stringify(options)),
  );
}

export async function createEnvironment(): Promise<DevEnvironment> {
  const params = takeParams();
  const faults = { isDatabaseFailing: false };
  const db = await openBrowserDatabase(faults);
  const clock = createBrowserClock(params.now);
  const device = createFakeDevice(nativeDevice.getLocale(), nativeDevice.appVersion);
  const notifier = createFakeNotifier(clock);
  const billing = createStoredFakeBilling(localStorage);
  keepOptionsAcrossReloads(notifier);

  const environment: DevEnvironment = {
    billing,
    browserFakes: { clock, device, notifier, faults },
    inputs: { DateTimePicker: TypedDateTimePicker, SheetTextInput: TextInput },
    services: {
      clock,
      device,
      notifier,
      billing,
      widgetPublisher: createFakeWidgetPublisher(),
      openDatabase: async () => db,
      createId: () => window.crypto.randomUUID(),
      reportError: (error) => console.warn(error),
    },
  };

  if (params.scenario) {
    const names = Object.keys(SCENARIOS) as ScenarioName[];
    await applyScenario(environment, readOption(params.scenario, names));
  }
  if (params.permission) {
    notifier.options.permission = readOption(params.permission, [
      'granted',
      'denied',
      'undetermined',
    ]);
  }
  if (params.billing) billing.setState({ mode: readOption(params.billing, FAKE_BILLING_MODES) });
  faults.isDatabaseFailing = params.database === 'failing';
  return environment;
}

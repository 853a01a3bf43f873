import { inspect } from 'node:util';

import * as fc from 'fast-check';

import { countDaysBetween } from '@/core/calendar';

import { FAKE_BILLING_MODES } from '../../../../dev/fakeBilling';
import { createNamedZone } from '../../../../dev/fakeClock';
import { createTestApp, launchTestApp } from '../createTestApp';
import { createTestServices } from '../createTestServices';
import {
  expectEntriesToMatch,
  expectNoDuplicateItem,
  expectProgressToMatch,
  expectVialsToMatch,
} from './invariants';
import { createStepArbitrary, SimulatedUser } from './simulatedUser';
import {
  ENTRY_ACTIONS,
  pickValue,
  PROTOCOL_ACTIONS,
  STATE_ACTIONS,
  TIME_ACTIONS,
  VIAL_ACTIONS,
} from './userActions';

const IS_LONG = process.env.SIMULATION_MODE === 'long';
const SEEDS = Array.from({ length: IS_LONG ? 8 : 1 }, (_, index) => index + 1);
const STEP_COUNT = IS_LONG ? 1000 : 300;
const TIMEOUT_MS = 600_000;

const ZONES = ['America/New_York', 'Europe/Berlin', 'Pacific/Auckland', 'Pacific/Honolulu'].map(
  createNamedZone,
);
// The slow mode waits on a real timer.
const BILLING_MODES = FAKE_BILLING_MODES.filter((mode) => mode !== 'slow');
const INJECTED_ERROR_PATTERN = /Injected failure|The fake (notifier|store|widget publisher)/;

/** A launch that fails shows the retry screen, and the user tries again. */
async function relaunchWithRetry(app, dateTime) {
  try {
    await app.relaunch(dateTime);
  } catch (error) {
    app.services.reportError(error);
    await app.relaunch();
  }
}

const defineEvent = (run) => (app, choices) => (model) => run(app, choices, model);

const DEVICE_EVENTS = {
  relaunch: defineEvent((app) => relaunchWithRetry(app)),
  relaunchMonthsLater: defineEvent(async (app, { valueIndex }) => {
    await app.close();
    app.services.clock.advanceMinutes((30 + (valueIndex % 240)) * 1440);
    await relaunchWithRetry(app);
  }),
  setClockBack: defineEvent((app, { valueIndex }) =>
    app.services.clock.advanceMinutes(-valueIndex),
  ),
  changeZone: defineEvent((app, { valueIndex }) =>
    app.services.clock.setZone(pickValue(ZONES, valueIndex)),
  ),
  returnToForeground: defineEvent((app) => app.services.device.returnToForeground()),
  changeBillingMode: defineEvent((app, { valueIndex }) =>
    app.services.billing.setState({ mode: pickValue(BILLING_MODES, valueIndex) }),
  ),
  purchase: defineEvent((app) => app.actions.purchase('yearly')),
  tapLogButton: defineEvent((app, { targetIndex }, model) => {
    const request = pickValue(app.services.notifier.listDelivered(), targetIndex);
    if (!request) return;
    app.actions.dismissToast();
    app.services.notifier.respond(request, 'log');
    if (!app.state.toast?.undoSteps) return;
    const { id, protocolId, loggedAt } = app.state.todayItems.find(
      (item) => item.id === request.target.doseItemId,
    );
    model.inject(id, protocolId, loggedAt);
  }),
};

const ACTIONS = {
  ...ENTRY_ACTIONS,
  ...VIAL_ACTIONS,
  ...STATE_ACTIONS,
  ...PROTOCOL_ACTIONS,
  ...TIME_ACTIONS,
  ...DEVICE_EVENTS,
};
const FREQUENT_NAMES = ['logDose', 'advanceToNextDose', 'createProtocol', 'resumeProtocol', 'undo'];
const stepArbitrary = createStepArbitrary([
  ...Object.keys(ACTIONS),
  ...FREQUENT_NAMES,
  ...FREQUENT_NAMES,
  'startVial',
]);
const faultArbitrary = fc.noBias(
  fc.record({
    service: fc.constantFrom('database', 'database', 'notifier', 'widgets', ...Array(6).fill(null)),
    statementIndex: fc.nat(45),
  }),
);

function setFault({ database, notifier, widgetPublisher }, { service, statementIndex }) {
  let remainingCount = service === 'database' ? statementIndex : Infinity;
  database.onStatement = (statement) => {
    if (statement !== 'rollback' && remainingCount-- === 0) {
      throw new Error(`Injected failure of statement: ${statement}`);
    }
  };
  notifier.options.isFailing = service === 'notifier';
  widgetPublisher.setFailing(service === 'widgets');
}

function expectValidNotifications(app, model) {
  const requests = app.services.notifier.listPending();
  expect(requests.length).toBeLessThanOrEqual(64);
  // Nothing can cancel a notification while the notifier fails; the state then says so.
  if (app.state.reminderStatus.hasFailed) return;
  expect(requests.filter(({ target }) => target.doseItemId in model.entries)).toEqual([]);
}

function expectInvariants(app, model, rows) {
  expectEntriesToMatch(rows, model);
  expectVialsToMatch(rows, model);
  expectNoDuplicateItem(rows);
  expectProgressToMatch(rows, app.state);
  expectValidNotifications(app, model);

  const activeCount = rows.protocols.filter(({ state }) => state === 'active').length;
  expect(activeCount).toBeLessThanOrEqual(app.state.settings.proActive ? Infinity : 1);
  const errors = app.services.reportedErrors.splice(0);
  expect(errors.filter((error) => !INJECTED_ERROR_PATTERN.test(inspect(error)))).toEqual([]);
}

/** The notifications that a phone with the same data and no past failures has. */
async function listReferenceNotifications({ services }) {
  const { epochMs, zone } = services.clock.getNow();
  const reference = await createTestServices({ databaseBytes: services.database.exportBytes() });
  reference.clock.setZone(zone);
  reference.clock.setEpochMs(epochMs);
  reference.billing.setState(services.billing.getState());
  return (await launchTestApp(reference)).listNotifications();
}

const sortById = (requests) => [...requests].sort((left, right) => left.id.localeCompare(right.id));

async function expectRecovery(app) {
  await app.relaunch();

  expect(sortById(await app.listNotifications())).toEqual(
    sortById(await listReferenceNotifications(app)),
  );
}

test.each(SEEDS)(
  'years of random actions and failures keep every invariant, with seed %i',
  async (seed) => {
    const app = await createTestApp({ isPro: true });
    const user = new SimulatedUser(app, ACTIONS);
    const steps = fc.sample(fc.tuple(stepArbitrary, faultArbitrary), { seed, numRuns: STEP_COUNT });
    let rows = app.dumpRows();

    for (const [index, [step, fault]] of steps.entries()) {
      const [earlierRows, earlierToast] = [rows, app.state.toast];
      try {
        await user.runStep(step, () => setFault(app.services, fault));
        setFault(app.services, { service: null });
        rows = app.dumpRows();

        const { toast } = app.state;
        const hasFailed = toast !== earlierToast && toast?.tone === 'error';
        if (hasFailed && !(step.actionName in DEVICE_EVENTS)) expect(rows).toEqual(earlierRows);
        expectInvariants(app, user.model, rows);

        if (index % 50 === 49) {
          await expectRecovery(app);
          rows = app.dumpRows();
        }
      } catch (error) {
        const description = `${step.actionName} with fault ${JSON.stringify(fault)}`;
        throw new Error(`Step ${index}, ${description}: ${error.message}`, { cause: error });
      }
    }

    expect(countDaysBetween('2027-03-01', app.state.now.date)).toBeGreaterThan(2 * 365);
  },
  TIMEOUT_MS,
);

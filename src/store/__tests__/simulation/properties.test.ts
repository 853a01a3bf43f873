import * as fc from 'fast-check';

import { scheduleArbitrary } from '@/core/__tests__/arbitraries';
import { countMinutesBetween, toDate } from '@/core/calendar';
import { listNextOccurrences } from '@/core/schedule';
import { getVialForecast } from '@/core/vialForecast';

import { createTestApp } from '../createTestApp';
import { expectEntriesToMatch, expectProgressToMatch, expectVialsToMatch } from './invariants';
import { createStepArbitrary, SimulatedUser } from './simulatedUser';
import { ENTRY_ACTIONS, STATE_ACTIONS, TIME_ACTIONS, VIAL_ACTIONS } from './userActions';

const ACTIONS = { ...ENTRY_ACTIONS, ...VIAL_ACTIONS, ...STATE_ACTIONS, ...TIME_ACTIONS };
const RUN_FACTOR = process.env.SIMULATION_MODE === 'long' ? 15 : 1;
const TIMEOUT_MS = 60_000 * RUN_FACTOR;

const protocolArbitrary = fc
  .tuple(scheduleArbitrary, fc.option(fc.integer({ min: 1, max: 12 }), { freq: 2 }))
  .map(([schedule, finishAfterCount]) => ({ ...schedule, finishAfterCount }));

/** Calls `runStep` for each of 30 random steps on an app with two protocols and their vials. */
function assertSequences(actionNames, runStep) {
  const stepsArbitrary = fc.array(createStepArbitrary(actionNames), {
    minLength: 30,
    maxLength: 30,
  });
  const property = fc.asyncProperty(
    protocolArbitrary,
    fc.constantFrom(0, 1),
    stepsArbitrary,
    async (protocol, firstWeekday, steps) => {
      const options = { now: '2027-02-26T08:00', zoneName: 'UTC', locale: { firstWeekday } };
      const app = await createTestApp({ ...options, isPro: true, permission: 'denied' });
      app.addProtocol(protocol, 'TB-500');
      const user = new SimulatedUser(app, ACTIONS);
      for (const targetIndex of [0, 1]) {
        await user.runStep({ ...steps[targetIndex], actionName: 'startVial', targetIndex });
      }
      for (const step of steps) await runStep(app, user, step);
      app.services.database.close();
    },
  );
  return fc.assert(property, { seed: 1, numRuns: 12 * RUN_FACTOR, endOnFailure: true });
}

jest.setTimeout(TIMEOUT_MS);

test('vial counts match a simple model and stay within 0 and the total', () => {
  const actionNames = Object.keys({ ...ENTRY_ACTIONS, ...VIAL_ACTIONS, ...TIME_ACTIONS });
  const frequentNames = ['logDose', 'logExtraDose', 'correctCount', 'deleteEntry'];

  return assertSequences(
    [...actionNames, ...frequentNames, ...frequentNames, 'undo'],
    async (app, user, step) => {
      await user.runStep(step);

      const rows = app.dumpRows();
      expectVialsToMatch(rows, user.model);
      expectEntriesToMatch(rows, user.model);
    },
  );
});

test('XP, streaks, adherence and challenges equal a recomputation from the dose items', () => {
  const actionNames = Object.keys({ ...ENTRY_ACTIONS, ...TIME_ACTIONS });
  const frequentNames = ['logDose', 'logDose', 'logDose', 'advanceToNextDose'];

  return assertSequences([...actionNames, ...frequentNames, 'undo'], async (app, user, step) => {
    await user.runStep(step);

    const rows = app.dumpRows();
    expectProgressToMatch(rows, app.state);
    for (const { scheduledAt, loggedAt, wasMissed, onTime } of rows.dose_items) {
      if (scheduledAt === null || loggedAt === null) continue;
      const isWithinHour = Math.abs(countMinutesBetween(scheduledAt, loggedAt)) <= 60;
      expect(onTime).toBe(Number(isWithinHour && !wasMissed));
    }
  });
});

test('Undo restores the exact rows', () =>
  assertSequences(Object.keys(ACTIONS), async (app, user, step) => {
    if (!(step.actionName in TIME_ACTIONS)) {
      app.actions.refresh();
      app.actions.dismissToast();
      const rows = app.dumpRows();

      await user.runStep(step);
      await user.runStep({ ...step, actionName: 'undo' });

      expect(app.dumpRows()).toEqual(rows);
    }
    await user.runStep(step);
  }));

/** Logs each dose at its time until the course ends or the open vial cannot cover one. */
function logCoveredDoses(app, lastCoveredAt) {
  const [doseAt] = app.listPendingTimes();
  if (doseAt === undefined) return { lastCoveredAt, firstUncoveredAt: null };
  app.services.clock.setDateTime(doseAt);
  const { dosesRemaining, useBy } = app.getOpenVial();
  if (dosesRemaining === 0 || toDate(doseAt) > useBy) {
    return { lastCoveredAt, firstUncoveredAt: doseAt };
  }
  app.logNextDose();
  return logCoveredDoses(app, doseAt);
}

test('the forecast equals what happens when each scheduled dose is logged', () => {
  const now = '2027-03-01T04:00';
  const supplyArbitrary = fc.record({
    totalDoses: fc.integer({ min: 1, max: 6 }),
    useByDays: fc.option(fc.nat(20)),
    unopenedVialCount: fc.nat(2),
  });
  const property = fc.asyncProperty(
    protocolArbitrary,
    supplyArbitrary,
    async (protocol, supply) => {
      const { totalDoses, useByDays, unopenedVialCount } = supply;
      // The forecast looks ten years ahead.
      fc.pre(listNextOccurrences(protocol, now, 19).at(-1) < '2037');
      const app = await createTestApp({ now, protocol, vial: { totalDoses, useByDays } });
      app.actions.updateSupply(app.getProtocol().id, { unopenedVialCount });
      const forecast = getVialForecast(app.getProtocol(), toDate(now));

      const vialCoverage = logCoveredDoses(app, null);
      const dosesLeftAtUseBy = app.getOpenVial().dosesRemaining;
      let supplyCoverage = vialCoverage;
      while (supplyCoverage.firstUncoveredAt !== null && app.getProtocol().unopenedVialCount > 0) {
        app.startVial(
          useByDays === null ? { totalDoses, useBy: '2099-01-01' } : { totalDoses, useByDays },
        );
        supplyCoverage = logCoveredDoses(app, supplyCoverage.lastCoveredAt);
      }

      expect(forecast).toMatchObject({ ...vialCoverage, dosesLeftAtUseBy, supply: supplyCoverage });
    },
  );

  return fc.assert(property, { seed: 1, numRuns: 25 * RUN_FACTOR });
});

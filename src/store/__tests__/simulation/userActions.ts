import * as fc from 'fast-check';

import { scheduleArbitrary } from '@/core/__tests__/arbitraries';
import { buildSettings } from '@/core/__tests__/builders';
import { addDays, addMinutes } from '@/core/calendar';
import { SITES } from '@/core/model';
import type { Schedule } from '@/core/schedule';

import type { TestApp } from '../createTestApp';
import type { LogbookModel } from './logbookModel';

const MAX_PROTOCOL_COUNT = 3;
/** Both sides of the on-time window, and earlier days. */
const LOG_AGES_IN_MINUTES = [0, 0, 30, 60, 61, 600, 1500, 6000];

/** The random values that an action makes its choices with. */
export interface Choices {
  targetIndex: number;
  valueIndex: number;
  schedule: Schedule;
}

export const choicesArbitrary: fc.Arbitrary<Choices> = fc.record({
  targetIndex: fc.noBias(fc.nat(10_000)),
  valueIndex: fc.noBias(fc.nat(10_000)),
  schedule: scheduleArbitrary,
});

/** Runs a store action, and applies it to the model if it succeeds. */
export type PreparedAction = (model: LogbookModel) => unknown;

/** Reads what the user would see, and prepares the action if it has a target. */
type UserAction = (app: TestApp, choices: Choices) => PreparedAction | undefined;

export function pickValue<Value>(values: readonly Value[], index: number): Value {
  return values[index % values.length];
}

function pickProtocol(app: TestApp, { targetIndex }: Choices) {
  return pickValue(app.state.protocols, targetIndex);
}

function pickPendingItem(app: TestApp, choices: Choices) {
  const items = pickProtocol(app, choices)?.pendingItems ?? [];
  return items[pickValue([0, 0, 0, 0, 1], choices.valueIndex)];
}

function pickEntry(app: TestApp, { targetIndex }: Choices) {
  return pickValue(app.state.queries.listEntries({}, 8), targetIndex);
}

function pickInjection(app: TestApp, { valueIndex }: Choices) {
  const ageMinutes = pickValue(LOG_AGES_IN_MINUTES, valueIndex);
  const loggedAt = addMinutes(app.services.clock.getNow().dateTime, -ageMinutes);
  return app.buildInjection({ loggedAt, site: pickValue(SITES, valueIndex) });
}

function pickSettings({ schedule, valueIndex }: Choices) {
  return buildSettings({
    ...schedule,
    doseAmount: pickValue([250, 500], valueIndex),
    followUpCount: pickValue([1, 3, 5] as const, valueIndex),
    finishAfterCount: pickValue([null, null, null, 2, 12], valueIndex),
  });
}

/** `run` is called later, with the target that `pickTarget` finds now. */
function defineAction<Target>(
  pickTarget: (app: TestApp, choices: Choices) => Target | null | undefined,
  run: (app: TestApp, target: Target, choices: Choices, model: LogbookModel) => unknown,
): UserAction {
  return (app, choices) => {
    const target = pickTarget(app, choices);
    return target ? (model) => run(app, target, choices, model) : undefined;
  };
}

export const ENTRY_ACTIONS = {
  logDose: defineAction(pickPendingItem, (app, { id, protocolId }, _choices, model) => {
    const now = app.services.clock.getNow().dateTime;
    if (app.actions.logDose(id).isOk) model.inject(id, protocolId, now);
  }),
  skipDose: defineAction(pickPendingItem, (app, { id, protocolId }, _choices, model) => {
    if (app.actions.skipDose(id).isOk) model.skip(id, protocolId);
  }),
  logExtraDose: defineAction(pickProtocol, (app, { id }, choices, model) => {
    const input = pickInjection(app, choices);
    const result = app.actions.logExtraDose(id, input);
    if (result.isOk) model.inject(result.value.id, id, input.loggedAt);
  }),
  editEntry: defineAction(pickEntry, (app, item, choices, model) => {
    const input = pickInjection(app, choices);
    if (app.actions.saveEntry(item, input).isOk) {
      model.inject(item.id, item.protocolId, input.loggedAt);
    }
  }),
  changeToSkipped: defineAction(pickEntry, (app, item, _choices, model) => {
    if (item.kind === 'extra') return;
    const result = app.actions.saveEntry(item, { status: 'skipped', notes: '' });
    if (result.isOk) model.skip(item.id, item.protocolId);
  }),
  deleteEntry: defineAction(pickEntry, (app, { id }, _choices, model) => {
    if (app.actions.deleteEntry(id).isOk) model.deleteEntry(id);
  }),
};

const pickOpenVial = (app: TestApp, choices: Choices) => pickProtocol(app, choices)?.openVial;

export const VIAL_ACTIONS = {
  startVial: defineAction(pickProtocol, (app, { id: protocolId }, { valueIndex }, model) => {
    const openedAt = addDays(app.services.clock.getNow().date, -(valueIndex % 3));
    // The Vial Editor refuses an opened date before that of the previous vial.
    if (model.listVials(protocolId).some((vial) => vial.openedAt > openedAt)) return;
    const totalDoses = pickValue([1, 2, 4, 20], valueIndex);
    const vial = { totalDoses, dosesRemaining: totalDoses, openedAt };
    const details = { ...vial, useBy: addDays(openedAt, 9), useByDays: 9, lot: '' };
    const result = app.actions.startVial(protocolId, details, false);
    if (result.isOk) model.startVial({ ...vial, id: result.value, protocolId });
  }),
  correctCount: defineAction(pickOpenVial, (app, vial, { valueIndex }, model) => {
    const dosesRemaining = pickValue([0, 1, vial.totalDoses], valueIndex);
    if (app.actions.updateVial(vial.id, { dosesRemaining }).isOk) {
      model.vials.find(({ id }) => id === vial.id).dosesRemaining = dosesRemaining;
    }
  }),
  discardVial: defineAction(pickOpenVial, (app, vial, _choices, model) => {
    if (app.actions.discardVial(vial.id).isOk) {
      model.vials.find(({ id }) => id === vial.id).closedAt = app.state.now.date;
    }
  }),
  deleteVial: defineAction(pickOpenVial, (app, { id }, _choices, model) => {
    if (app.actions.deleteVial(id).isOk) model.deleteVial(id);
  }),
};

export const STATE_ACTIONS = {
  pauseProtocol: defineAction(pickProtocol, (app, { id }) => app.actions.pauseProtocol(id)),
  resumeProtocol: defineAction(
    (app) => app.state.protocols.find(({ state }) => state === 'paused'),
    (app, { id }) => app.actions.resumeProtocol(id),
  ),
  finishProtocol: defineAction(pickProtocol, (app, { id }) => app.actions.finishProtocol(id)),
};

export const PROTOCOL_ACTIONS = {
  createProtocol: defineAction(
    (app) => app.state.protocols.length < MAX_PROTOCOL_COUNT,
    (app, _hasRoom, choices) => {
      const name = pickValue(['BPC-157', 'My blend'], choices.targetIndex);
      app.actions.createProtocol({ name, settings: pickSettings(choices) });
    },
  ),
  updateProtocol: defineAction(pickProtocol, (app, { id, name }, choices) => {
    const answers = {
      keepsTodayDoses: choices.valueIndex % 7 < 4,
      skipsFirstDose: choices.valueIndex % 11 < 6,
    };
    app.actions.updateProtocol(id, { name, settings: pickSettings(choices) }, answers);
  }),
  deleteProtocol: defineAction(
    (app) => app.state.protocols.find(({ state }) => state === 'finished'),
    (app, { id }, _choices, model) => {
      if (app.actions.deleteProtocol(id).isOk) model.deleteProtocol(id);
    },
  ),
};

export const TIME_ACTIONS = {
  advanceToNextDose: defineAction(pickProtocol, (app, { pendingItems }) => {
    const { clock } = app.services;
    const item = pendingItems.find(({ scheduledAt }) => scheduledAt > clock.getNow().dateTime);
    if (item) clock.setDateTime(item.scheduledAt);
  }),
  advanceClock: ((app, { valueIndex }) =>
    () => {
      app.services.clock.advanceMinutes(pickValue([1, 60, 61, 719, 720, 1440, 7000], valueIndex));
    }) satisfies UserAction,
};

export type ActionSet = Record<string, UserAction>;

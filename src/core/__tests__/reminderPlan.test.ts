import * as fc from 'fast-check';

import { createMoment } from '../moment';
import { planReminders } from '../reminderPlan';
import { scheduleArbitrary } from './arbitraries';
import { buildMoment, buildProtocol, buildVial, NEW_YORK } from './builders';

function buildPlan(protocols, changes = {}) {
  const now = buildMoment('2027-03-01T00:00');
  const input = { protocols, isPro: true, deliveredIds: new Set(), testReminderAtMs: null, now };
  return planReminders({ ...input, ...changes });
}

const listTimes = (plan, kind) =>
  plan.reminders
    .filter((reminder) => reminder.kind === kind)
    .map((reminder) => createMoment(reminder.fireAtMs, NEW_YORK).dateTime);

const countReminders = (plan, item) =>
  plan.reminders.filter((reminder) => reminder.item?.id === item.id).length;

test('an item has one notification at its time and one for each follow-up', () => {
  expect(listTimes(buildPlan([buildProtocol()]), 'dose').slice(0, 5)).toEqual([
    '2027-03-01T08:00',
    '2027-03-01T08:15',
    '2027-03-01T08:30',
    '2027-03-01T08:45',
    '2027-03-02T08:00',
  ]);
});

test('follow-ups end at the next dose of the protocol', () => {
  const protocol = buildProtocol({ timesOfDay: ['08:00', '08:30'] });

  expect(countReminders(buildPlan([protocol]), protocol.pendingItems[0])).toBe(2);
});

test('an item that is already due keeps its remaining follow-ups', () => {
  const plan = buildPlan([buildProtocol()], { now: buildMoment('2027-03-01T08:30') });

  expect(listTimes(plan, 'dose').slice(0, 2)).toEqual(['2027-03-01T08:45', '2027-03-02T08:00']);
});

describe('three daily protocols with 5 follow-ups', () => {
  const protocols = ['08:00', '12:00', '20:00'].map((time) =>
    buildProtocol({ id: time, timesOfDay: [time], followUpCount: 5 }),
  );

  test('give 10 items six notifications each', () => {
    const plan = buildPlan(protocols);
    const counts = protocols.flatMap(({ pendingItems }) =>
      pendingItems.map((item) => countReminders(plan, item)),
    );

    expect(counts.filter(Boolean)).toEqual(Array(10).fill(6));
  });

  test('have the open-the-app notification at the 11th dose', () => {
    expect(listTimes(buildPlan(protocols), 'openApp')).toEqual(['2027-03-04T12:00']);
  });
});

test('a weekly protocol with two items has the open-the-app notification at the third dose', () => {
  const protocol = buildProtocol({ scheduleType: 'weekdays', weekdays: [1] });

  expect(protocol.pendingItems).toHaveLength(2);
  expect(listTimes(buildPlan([protocol]), 'openApp')).toEqual(['2027-03-15T08:00']);
});

test('a paused protocol has no notification', () => {
  expect(buildPlan([buildProtocol({ state: 'paused', openVial: buildVial() })])).toEqual({
    reminders: [],
    coveredUntilMs: null,
  });
});

test.each([
  [true, 3],
  [false, 0],
])('with isPro %p a vial has %i notifications', (isPro, count) => {
  const plan = buildPlan([buildProtocol({ openVial: buildVial() })], { isPro });

  expect(listTimes(plan, 'vial')).toHaveLength(count);
});

describe('for any protocols', () => {
  const protocolsArbitrary = fc
    .array(fc.tuple(scheduleArbitrary, fc.constantFrom(1, 3, 5)), { minLength: 1, maxLength: 12 })
    .map((entries) =>
      entries.map(([schedule, followUpCount], index) => {
        const id = String(index);
        return buildProtocol({ ...schedule, id, followUpCount, openVial: buildVial({ id }) });
      }),
    );
  const now = buildMoment('2027-02-18T00:00');
  const assertPlans = (assertPlan) =>
    fc.assert(
      fc.property(protocolsArbitrary, (protocols) =>
        assertPlan(buildPlan(protocols, { now }), protocols),
      ),
      { seed: 1, numRuns: 60 },
    );

  test('the plan has at most 64 notifications', () => {
    assertPlans((plan) => expect(plan.reminders.length).toBeLessThanOrEqual(64));
  });

  test('every dose before the open-the-app notification has all of its own', () => {
    assertPlans((plan, protocols) => {
      for (const protocol of protocols) {
        for (const item of protocol.pendingItems) {
          if (buildMoment(item.scheduledAt).epochMs >= plan.coveredUntilMs) break;
          const remainingItems = protocol.pendingItems.slice(protocol.pendingItems.indexOf(item));
          const ownPlan = buildPlan([{ ...protocol, pendingItems: remainingItems }], { now });
          expect(countReminders(plan, item)).toBe(countReminders(ownPlan, item));
        }
      }
    });
  });
});

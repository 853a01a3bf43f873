import { getProDropWarningMs, isPausedByLapse } from '@/core/entitlement';
import { text } from '@/i18n/text';

import { createTestApp } from './createTestApp';

const listStates = (app) => app.state.protocols.map(({ state }) => state);

async function setStoreState(app, changes) {
  app.services.billing.setState(changes);
  await app.waitUntilIdle();
}

describe('without Pro', () => {
  test.each([
    ['active', () => {}],
    ['paused', (app) => app.pauseProtocol()],
  ])('a second protocol is refused beside one that is %s', async (_state, prepareApp) => {
    const app = await createTestApp();
    prepareApp(app);

    expect(() => app.addProtocol({}, 'TB-500')).toThrow(text.errors.refusals.proRequired);
    expect(app.state.queries.listPeptides()).toHaveLength(1);
  });

  test('a finished protocol frees the slot', async () => {
    const app = await createTestApp();
    app.finishProtocol();

    app.addProtocol({}, 'TB-500');

    expect(listStates(app)).toEqual(['finished', 'active']);
  });

  test('raising the count of a finished protocol does not make a second one active', async () => {
    const app = await createTestApp({ protocol: { finishAfterCount: 1 } });
    app.logNextDose();
    app.addProtocol({}, 'TB-500');

    app.editProtocol({ finishAfterCount: 5 });

    expect(listStates(app)).toEqual(['paused', 'active']);
  });

  test('a vial cannot be started', async () => {
    const app = await createTestApp();

    expect(() => app.startVial()).toThrow(text.errors.refusals.proRequired);
  });
});

describe('with an unreachable store', () => {
  /** The last answer was on 1 March at 08:00. */
  async function createOfflineApp() {
    const app = await createTestApp({ isPro: true });
    await setStoreState(app, { mode: 'unreachable' });
    return app;
  }

  test.each([
    ['2027-03-08T08:00', true],
    ['2027-03-08T08:01', false],
  ])('a launch at %s has Pro %p', async (now, isPro) => {
    const app = await createOfflineApp();

    await app.relaunch(now);

    expect(app.state.settings.proActive).toBe(isPro);
  });

  test.each([
    ['2027-03-05T07:59', null],
    ['2027-03-05T08:00', Date.parse('2027-03-08T08:00-05:00')],
  ])('at %s the time at which Pro drops is %p', async (now, dropsAtMs) => {
    const app = await createOfflineApp();

    await app.relaunch(now);

    expect(getProDropWarningMs(app.state.settings, app.state.now.epochMs)).toBe(dropsAtMs);
  });

  test('setting the clock back does not extend the cache', async () => {
    const app = await createOfflineApp();
    await app.relaunch('2027-03-07T08:00');

    await app.relaunch('2027-02-01T08:00');
    const wasPro = app.state.settings.proActive;
    await app.relaunch('2027-02-02T08:01');

    expect([wasPro, app.state.settings.proActive]).toEqual([true, false]);
  });

  test('an answer from the store starts the 7 days again', async () => {
    const app = await createOfflineApp();
    await app.relaunch('2027-03-07T08:00');
    await setStoreState(app, { mode: 'succeed' });
    await setStoreState(app, { mode: 'unreachable' });

    await app.relaunch('2027-03-13T08:00');

    expect(app.state.settings.proActive).toBe(true);
  });
});

test('an old cache pauses nothing when the store still says active', async () => {
  const app = await createTestApp({ isPro: true });
  app.addProtocol({}, 'TB-500');

  await app.relaunch('2027-05-01T08:00');

  expect(listStates(app)).toEqual(['active', 'active']);
});

describe('a lapse with three protocols and a vial', () => {
  let app;
  let protocolIds;

  beforeEach(async () => {
    app = await createTestApp({ vial: {} });
    protocolIds = [app.getProtocol().id, app.addProtocol({}, 'TB-500'), app.addProtocol({}, 'HCG')];
    await setStoreState(app, { mode: 'lapse' });
  });

  test('keeps the oldest active and marks the others as paused by the lapse', () => {
    expect(listStates(app)).toEqual(['active', 'paused', 'paused']);
    expect(app.state.protocols.map(isPausedByLapse)).toEqual([false, true, true]);
  });

  test('leaves only the dose reminders of the oldest', async () => {
    const ownIds = app.getProtocol().pendingItems.map(({ id }) => id);

    const requests = await app.listNotifications();

    const otherRequests = requests.filter(({ target }) => !ownIds.includes(target.doseItemId));
    expect(otherRequests.map(({ id }) => id)).toEqual(['openApp']);
  });

  test('refuses to resume while another protocol is active', () => {
    expect(() => app.resumeProtocol(protocolIds[1])).toThrow(text.errors.refusals.proRequired);
    expect(app.actions.resumeLapsedProtocols().isOk).toBe(false);
  });

  test('allows a resume once the active protocol is paused', () => {
    app.pauseProtocol();

    app.resumeProtocol(protocolIds[2]);

    expect(listStates(app)).toEqual(['paused', 'paused', 'active']);
  });

  test('refuses every vial command', () => {
    const { id } = app.getOpenVial();

    const results = [
      app.actions.updateVial(id, { dosesRemaining: 1 }),
      app.actions.discardVial(id),
      app.actions.deleteVial(id),
      app.actions.updateSupply(protocolIds[0], { unopenedVialCount: 1 }),
    ];

    expect(results).toEqual(Array(4).fill({ isOk: false }));
  });

  test('keeps the count of the locked vial right', async () => {
    app.logNextDose();

    await setStoreState(app, { mode: 'succeed', isOwned: true });

    expect(app.getOpenVial().dosesRemaining).toBe(9);
  });

  test('resumes nothing by itself when Pro returns, and all in one action', async () => {
    await app.actions.purchase('yearly');
    const statesAfterPurchase = listStates(app);

    app.actions.resumeLapsedProtocols();

    expect(statesAfterPurchase).toEqual(['active', 'paused', 'paused']);
    expect(listStates(app)).toEqual(['active', 'active', 'active']);
  });

  test('is no longer named once the user keeps the protocols paused', () => {
    app.actions.keepLapsedProtocolsPaused();

    expect(app.state.protocols.filter(isPausedByLapse)).toEqual([]);
  });
});

test('a lapse keeps the oldest active protocol, not the oldest one', async () => {
  const app = await createTestApp({ isPro: true });
  for (const name of ['TB-500', 'HCG']) app.addProtocol({}, name);
  app.pauseProtocol();

  await setStoreState(app, { mode: 'lapse' });

  expect(app.state.protocols.map(({ pauseReason }) => pauseReason)).toEqual([
    'user',
    null,
    'proLapse',
  ]);
});

test('Undo of a pause is withdrawn by a lapse, so it cannot exceed the free limit', async () => {
  const app = await createTestApp({ isPro: true });
  app.pauseProtocol(app.addProtocol({}, 'TB-500'));
  await setStoreState(app, { mode: 'lapse' });

  app.actions.undo();

  expect(listStates(app)).toEqual(['active', 'paused']);
});

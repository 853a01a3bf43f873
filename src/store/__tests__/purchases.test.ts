import { SLOW_MODE_DELAY_MS } from '../../../dev/fakeBilling';
import { STORE_TIMEOUT_MS } from '../actions/billingActions';
import { createTestApp } from './createTestApp';

async function createAppInMode(mode, isOwned = false) {
  const app = await createTestApp();
  jest.useFakeTimers();
  await app.close();
  app.services.billing.setState({ mode, isOwned });
  return app;
}

const isPro = (app) => app.state.settings.proActive;

afterEach(() => jest.useRealTimers());

describe('a purchase', () => {
  test.each([
    ['succeed', 'unlocked', true],
    ['lapse', 'unlocked', true],
    ['slow', 'unlocked', true],
    ['fail', 'purchaseFailed', false],
    ['unreachable', 'purchaseFailed', false],
    ['cancel', 'cancelled', false],
    ['pending', 'pending', false],
  ])('in %s mode is %s and leaves Pro %p', async (mode, outcome, expectedIsPro) => {
    const app = await createAppInMode(mode);

    const purchase = app.actions.purchase('lifetime');
    await jest.advanceTimersByTimeAsync(SLOW_MODE_DELAY_MS);

    expect([await purchase, isPro(app)]).toEqual([outcome, expectedIsPro]);
    expect(app.state.isPurchasing).toBe(false);
  });

  test.each(['fail', 'unreachable', 'cancel'])('in %s mode writes nothing', async (mode) => {
    const app = await createAppInMode(mode);
    const onStatement = jest.fn();
    app.services.database.onStatement = onStatement;

    await app.actions.purchase('yearly');

    expect(onStatement).not.toHaveBeenCalled();
  });

  test('that is tapped twice starts once', async () => {
    const app = await createAppInMode('slow');

    const purchases = [app.actions.purchase('yearly'), app.actions.purchase('lifetime')];
    await jest.advanceTimersByTimeAsync(SLOW_MODE_DELAY_MS);

    expect(await Promise.all(purchases)).toEqual(['unlocked', null]);
    expect(app.services.billing.startedPurchaseIds).toEqual(['yearly']);
  });

  test('that was pending unlocks Pro when the store approves it', async () => {
    const app = await createTestApp();
    app.services.billing.setState({ mode: 'pending' });
    await app.actions.purchase('yearly');

    app.services.billing.setState({ isOwned: true });
    await app.waitUntilIdle();

    expect(isPro(app)).toBe(true);
  });

  test('is not overwritten by an older check that answers later', async () => {
    const app = await createTestApp();
    let answerCheck;
    app.services.billing.getEntitlement = () => new Promise((resolve) => (answerCheck = resolve));
    const check = app.actions.checkEntitlement();
    await app.actions.purchase('yearly');

    answerCheck({ active: false });
    await check;

    expect(isPro(app)).toBe(true);
  });

  test('that could not be stored is found by the next launch', async () => {
    const app = await createTestApp();
    app.services.database.failNextStatement(/insert into "settings"/);
    await app.actions.purchase('yearly');
    const wasPro = isPro(app);

    await app.relaunch();

    expect([wasPro, isPro(app)]).toEqual([false, true]);
  });
});

test.each([
  ['succeed', true, 'unlocked'],
  ['succeed', false, 'nothingToRestore'],
  ['unreachable', true, 'restoreFailed'],
])('a restore in %s mode with isOwned %p is %s', async (mode, isOwned, outcome) => {
  const app = await createAppInMode(mode, isOwned);

  expect(await app.actions.restorePurchases()).toBe(outcome);
  expect(isPro(app)).toBe(outcome === 'unlocked');
});

describe('the offerings', () => {
  test.each([
    ['succeed', ['subscription', 'lifetime']],
    ['slow', ['subscription', 'lifetime']],
    ['unreachable', undefined],
  ])('in %s mode are %j', async (mode, kinds) => {
    const app = await createAppInMode(mode);

    const offerings = app.actions.loadOfferings();
    await jest.advanceTimersByTimeAsync(SLOW_MODE_DELAY_MS);

    expect((await offerings)?.map(({ kind }) => kind)).toEqual(kinds);
  });

  test('are null after the timeout when the store never answers', async () => {
    const app = await createAppInMode('succeed');
    app.services.billing.getOfferings = () => new Promise(() => {});

    const offerings = app.actions.loadOfferings();
    await jest.advanceTimersByTimeAsync(STORE_TIMEOUT_MS);

    expect(await offerings).toBeNull();
  });

  test('are null when the store offers nothing', async () => {
    const app = await createAppInMode('succeed');
    app.services.billing.getOfferings = async () => [];

    expect(await app.actions.loadOfferings()).toBeNull();
  });
});

test('launch does not wait for a slow store', async () => {
  const app = await createAppInMode('slow', true);

  await app.relaunch();
  const wasPro = isPro(app);
  await jest.advanceTimersByTimeAsync(SLOW_MODE_DELAY_MS);

  expect([wasPro, isPro(app)]).toEqual([false, true]);
});

test('an expired cache keeps Pro until the check of this launch times out', async () => {
  const app = await createTestApp({ isPro: true });
  jest.useFakeTimers();
  app.services.billing.getEntitlement = () => new Promise(() => {});

  await app.relaunch('2027-04-01T08:00');
  const wasPro = isPro(app);
  await jest.advanceTimersByTimeAsync(STORE_TIMEOUT_MS);

  expect([wasPro, isPro(app)]).toEqual([true, false]);
});

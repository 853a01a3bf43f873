import { openURL } from 'expo-linking';
import { Platform } from 'react-native';

import { getStoreBillingModule } from '../../../modules/store-billing';
import { PRO_PRODUCTS } from '../billingProducts';
import { createNativeBilling } from '../nativeBilling';

jest.mock('expo-linking', () => ({ openURL: jest.fn() }));
jest.mock('../../../modules/store-billing');

const [subscriptionId, lifetimeId] = PRO_PRODUCTS.map((product) => product.id);
const yearlyProduct = { title: 'Yearly', priceString: '$19.99', period: 'P1Y' };
const lifetimeProduct = { title: 'Lifetime', priceString: '$49.99', period: '' };

function createBilling({ purchases = [], flow = null, subscription = yearlyProduct } = {}) {
  const store = {
    queryProduct: jest.fn(async (_, isSubscription) =>
      isSubscription ? subscription : lifetimeProduct,
    ),
    queryPurchases: jest.fn(async () => purchases),
    purchase: jest.fn(async () => flow),
    acknowledgePurchase: jest.fn(),
    syncWithAppStore: jest.fn(),
    showManageSubscriptions: jest.fn(),
    addListener: jest.fn(),
  };
  getStoreBillingModule.mockReturnValue(store);
  return { billing: createNativeBilling(), store };
}

function createPurchase(state, overrides = {}) {
  return { productIds: [subscriptionId], state, ...overrides };
}

function createCompletedFlow(state, overrides) {
  return { status: 'completed', purchases: [createPurchase(state, overrides)] };
}

afterEach(() => jest.restoreAllMocks());

describe('getOfferings', () => {
  test('lists the products with the titles and prices of the store', async () => {
    expect(await createBilling().billing.getOfferings()).toEqual([
      {
        ...yearlyProduct,
        id: subscriptionId,
        kind: 'subscription',
        period: { unit: 'year', count: 1 },
      },
      { ...lifetimeProduct, id: lifetimeId, kind: 'lifetime', period: null },
    ]);
  });

  test.each([
    ['P7D', { unit: 'day', count: 7 }],
    ['P4W', { unit: 'week', count: 4 }],
    ['P12M', { unit: 'month', count: 12 }],
  ])('parses the period %s', async (period, expected) => {
    const { billing } = createBilling({ subscription: { ...yearlyProduct, period } });

    expect((await billing.getOfferings())[0].period).toEqual(expected);
  });

  test('rejects a subscription whose period cannot be stated', async () => {
    const { billing } = createBilling({ subscription: { ...yearlyProduct, period: 'P1Y6M' } });

    await expect(billing.getOfferings()).rejects.toThrow('P1Y6M');
  });

  test('omits a product that the store does not sell', async () => {
    const { billing } = createBilling({ subscription: null });

    expect(await billing.getOfferings()).toMatchObject([{ id: lifetimeId }]);
  });

  test('rejects when the store sells none of the products', async () => {
    const { billing, store } = createBilling();
    store.queryProduct.mockResolvedValue(null);

    await expect(billing.getOfferings()).rejects.toThrow('none of PRO_PRODUCTS');
  });
});

describe('getEntitlement', () => {
  test.each([
    ['purchased', true],
    ['unverified', false],
    ['pending', false],
    ['suspended', false],
    ['unspecified', false],
  ])('a %s purchase gives active %s', async (state, active) => {
    const { billing } = createBilling({ purchases: [createPurchase(state)] });

    expect(await billing.getEntitlement()).toEqual({ active });
  });

  test('a purchase of another product grants nothing', async () => {
    const purchases = [createPurchase('purchased', { productIds: ['other'] })];

    expect(await createBilling({ purchases }).billing.getEntitlement()).toEqual({ active: false });
  });

  test('an owned product is active while the store is unreachable', async () => {
    const { billing, store } = createBilling({ purchases: [createPurchase('purchased')] });
    store.queryProduct.mockRejectedValue(new Error('offline'));

    expect(await billing.getEntitlement()).toEqual({ active: true });
  });

  test.each(['queryProduct', 'queryPurchases'])(
    'rejects instead of reporting inactive when %s fails',
    async (method) => {
      const { billing, store } = createBilling();
      store[method].mockRejectedValue(new Error('offline'));

      await expect(billing.getEntitlement()).rejects.toThrow('offline');
    },
  );

  test('acknowledges only paid purchases that are not yet acknowledged', async () => {
    const purchases = [
      createPurchase('purchased', { unacknowledgedToken: 'paid' }),
      createPurchase('purchased', { unacknowledgedToken: null }),
      createPurchase('pending', { unacknowledgedToken: 'unpaid' }),
    ];
    const { billing, store } = createBilling({ purchases });

    await billing.getEntitlement();

    expect(store.acknowledgePurchase.mock.calls).toEqual([['paid']]);
  });

  test('a failed acknowledgement is reported and keeps Pro active', async () => {
    const warn = jest.spyOn(console, 'warn').mockImplementation();
    const purchases = [createPurchase('purchased', { unacknowledgedToken: 'paid' })];
    const { billing, store } = createBilling({ purchases });
    store.acknowledgePurchase.mockRejectedValue(new Error('offline'));

    expect(await billing.getEntitlement()).toEqual({ active: true });
    expect(warn).toHaveBeenCalledTimes(1);
  });
});

describe('purchase', () => {
  test.each([
    [createCompletedFlow('purchased'), 'purchased', true],
    [createCompletedFlow('pending'), 'pending', false],
    [{ status: 'pending' }, 'pending', false],
    [{ status: 'cancelled' }, 'cancelled', false],
  ])('%j has the outcome %s', async (flow, outcome, active) => {
    const { billing } = createBilling({ flow });

    expect(await billing.purchase(subscriptionId)).toEqual({ outcome, active });
  });

  test.each([
    createCompletedFlow('unverified'),
    createCompletedFlow('suspended'),
    createCompletedFlow('unspecified'),
    { status: 'completed', purchases: [] },
    { status: 'alreadyOwned' },
  ])('%j with no paid purchase rejects', async (flow) => {
    const { billing } = createBilling({ flow });

    await expect(billing.purchase(subscriptionId)).rejects.toThrow('grants nothing');
  });

  test('a product that is already owned is restored', async () => {
    const purchases = [createPurchase('purchased')];
    const { billing } = createBilling({ flow: { status: 'alreadyOwned' }, purchases });

    expect(await billing.purchase(subscriptionId)).toEqual({ outcome: 'purchased', active: true });
  });

  test('a new purchase is acknowledged', async () => {
    const flow = createCompletedFlow('purchased', { unacknowledgedToken: 'paid' });
    const { billing, store } = createBilling({ flow });

    await billing.purchase(subscriptionId);

    expect(store.acknowledgePurchase).toHaveBeenCalledWith('paid');
  });

  test('a store error rejects', async () => {
    const { billing, store } = createBilling();
    store.purchase.mockRejectedValue(new Error('declined'));

    await expect(billing.purchase(lifetimeId)).rejects.toThrow('declined');
  });

  test('an unknown id rejects', async () => {
    await expect(createBilling().billing.purchase('other')).rejects.toThrow('not in PRO_PRODUCTS');
  });
});

test.each([
  ['ios', 1],
  ['android', 0],
])('restore on %s syncs with the App Store %i times', async (platform, syncCount) => {
  jest.replaceProperty(Platform, 'OS', platform);
  const { billing, store } = createBilling({ purchases: [createPurchase('purchased')] });

  expect(await billing.restore()).toEqual({ active: true });
  expect(store.syncWithAppStore).toHaveBeenCalledTimes(syncCount);
});

test('restore rejects when the App Store sync fails', async () => {
  jest.replaceProperty(Platform, 'OS', 'ios');
  const { billing, store } = createBilling();
  store.syncWithAppStore.mockRejectedValue(new Error('sign-in dismissed'));

  await expect(billing.restore()).rejects.toThrow('sign-in dismissed');
});

test('iOS manages a subscription in the StoreKit sheet', async () => {
  jest.replaceProperty(Platform, 'OS', 'ios');
  const { billing, store } = createBilling();

  await billing.openSubscriptionManagement();

  expect(store.showManageSubscriptions).toHaveBeenCalledTimes(1);
});

test('Android manages a subscription in Google Play', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');

  await createBilling().billing.openSubscriptionManagement();

  expect(openURL).toHaveBeenCalledWith('https://play.google.com/store/account/subscriptions');
});

test('a subscriber is registered for purchase changes until it unsubscribes', () => {
  const { billing, store } = createBilling();
  const [listener, remove] = [jest.fn(), jest.fn()];
  store.addListener.mockReturnValue({ remove });

  billing.subscribe(listener)();

  expect(store.addListener).toHaveBeenCalledWith('onPurchasesChanged', listener);
  expect(remove).toHaveBeenCalledTimes(1);
});

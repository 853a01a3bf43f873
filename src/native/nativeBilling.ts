import { openURL } from 'expo-linking';
import { Platform } from 'react-native';

import type {
  Billing,
  BillingPeriod,
  Entitlement,
  Offering,
  PurchaseResult,
} from '@/services/billing';

import {
  getStoreBillingModule,
  type StoreBillingModule,
  type StorePurchase,
} from '../../modules/store-billing';
import { PRO_PRODUCTS } from './billingProducts';

const PLAY_SUBSCRIPTIONS_URL = 'https://play.google.com/store/account/subscriptions';

const PERIOD_UNITS: Record<string, BillingPeriod['unit']> = {
  D: 'day',
  W: 'week',
  M: 'month',
  Y: 'year',
};

function parsePeriod(duration: string): BillingPeriod {
  const [, count = '', designator = ''] = /^P(\d+)([DWMY])$/.exec(duration) ?? [];
  const unit = PERIOD_UNITS[designator];
  if (unit === undefined) throw new Error(`Unsupported subscription period "${duration}".`);
  return { unit, count: Number(count) };
}

async function queryOfferings(store: StoreBillingModule): Promise<Offering[]> {
  const offerings = await Promise.all(
    PRO_PRODUCTS.map(async ({ id, kind }) => {
      const product = await store.queryProduct(id, kind === 'subscription');
      if (!product) return null;
      const period = kind === 'subscription' ? parsePeriod(product.period) : null;
      return { id, kind, title: product.title, priceString: product.priceString, period };
    }),
  );
  const availableOfferings = offerings.filter((offering) => offering !== null);
  if (availableOfferings.length === 0) throw new Error('The store returned none of PRO_PRODUCTS.');
  return availableOfferings;
}

function listProPurchases(
  purchases: StorePurchase[],
  state: StorePurchase['state'],
): StorePurchase[] {
  return purchases.filter(
    (purchase) =>
      purchase.state === state && PRO_PRODUCTS.some(({ id }) => purchase.productIds.includes(id)),
  );
}

/** Google refunds a purchase that is not acknowledged within 3 days. */
async function acknowledgePurchases(
  store: StoreBillingModule,
  purchases: StorePurchase[],
): Promise<void> {
  for (const { unacknowledgedToken } of purchases) {
    if (!unacknowledgedToken) continue;
    try {
      await store.acknowledgePurchase(unacknowledgedToken);
    } catch (error) {
      // The user has paid, so the entitlement stands.
      console.warn('acknowledgePurchase failed; the next entitlement query retries it.', error);
    }
  }
}

async function queryEntitlement(store: StoreBillingModule): Promise<Entitlement> {
  const paidPurchases = listProPurchases(await store.queryPurchases(), 'purchased');
  await acknowledgePurchases(store, paidPurchases);
  // Offline, both stores answer from a cache, so "nothing owned" is final only when a product
  // query succeeds too.
  if (paidPurchases.length === 0) await queryOfferings(store);
  return { active: paidPurchases.length > 0 };
}

async function purchaseProduct(store: StoreBillingModule, id: string): Promise<PurchaseResult> {
  const product = PRO_PRODUCTS.find((candidate) => candidate.id === id);
  if (product === undefined) throw new Error(`Product id "${id}" is not in PRO_PRODUCTS.`);

  const flow = await store.purchase(id, product.kind === 'subscription');
  if (flow.status === 'cancelled' || flow.status === 'pending') {
    return { outcome: flow.status, active: false };
  }
  const purchases = flow.status === 'completed' ? flow.purchases : await store.queryPurchases();
  const paidPurchases = listProPurchases(purchases, 'purchased');
  await acknowledgePurchases(store, paidPurchases);
  if (paidPurchases.length > 0) return { outcome: 'purchased', active: true };
  if (listProPurchases(purchases, 'pending').length > 0) {
    return { outcome: 'pending', active: false };
  }
  const states = purchases.map((purchase) => purchase.state).join(', ');
  throw new Error(`Purchase of "${id}" is ${flow.status} but grants nothing (states: ${states}).`);
}

export function createNativeBilling(): Billing {
  const store = getStoreBillingModule();
  return {
    getOfferings: () => queryOfferings(store),

    purchase: (id) => purchaseProduct(store, id),

    async restore() {
      // This asks for the Apple Account password, so only an explicit Restore calls it.
      if (Platform.OS === 'ios') await store.syncWithAppStore();
      return queryEntitlement(store);
    },

    getEntitlement: () => queryEntitlement(store),

    async openSubscriptionManagement() {
      if (Platform.OS === 'ios') await store.showManageSubscriptions();
      else await openURL(PLAY_SUBSCRIPTIONS_URL);
    },

    subscribe(listener) {
      const subscription = store.addListener('onPurchasesChanged', listener);
      return () => subscription.remove();
    },
  };
}

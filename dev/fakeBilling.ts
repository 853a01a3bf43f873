import type { Billing, Offering } from '@/services/billing';

import { createListeners } from './listeners';

export const FAKE_BILLING_MODES = [
  'succeed',
  'fail',
  'cancel',
  'slow',
  'unreachable',
  'pending',
  'lapse',
] as const;
export type FakeBillingMode = (typeof FAKE_BILLING_MODES)[number];

export const SLOW_MODE_DELAY_MS = 3000;

const OFFERINGS: Offering[] = [
  {
    id: 'yearly',
    kind: 'subscription',
    title: 'Yearly',
    priceString: '$19.99',
    period: { unit: 'year', count: 1 },
  },
  { id: 'lifetime', kind: 'lifetime', title: 'Lifetime', priceString: '$49.99', period: null },
];

export interface FakeBillingState {
  mode: FakeBillingMode;
  isOwned: boolean;
}

export interface FakeBilling extends Billing {
  getState(): FakeBillingState;
  /** Changes the store and notifies the app. The `lapse` mode also ends the ownership. */
  setState(changes: Partial<FakeBillingState>): void;
  /** The offering id of each purchase that was started. */
  startedPurchaseIds: string[];
}

export function createFakeBilling(initialState: Partial<FakeBillingState> = {}): FakeBilling {
  const listeners = createListeners();
  const startedPurchaseIds: string[] = [];
  const state: FakeBillingState = { mode: 'succeed', isOwned: false, ...initialState };

  function applyChanges(changes: Partial<FakeBillingState>): void {
    Object.assign(state, changes, changes.mode === 'lapse' && { isOwned: false });
  }
  applyChanges(initialState);

  async function connectToStore(): Promise<void> {
    if (state.mode === 'unreachable') throw new Error('The fake store is in unreachable mode.');
    if (state.mode === 'slow')
      await new Promise((resolve) => setTimeout(resolve, SLOW_MODE_DELAY_MS));
  }

  const getEntitlement: Billing['getEntitlement'] = async () => {
    await connectToStore();
    return { active: state.isOwned };
  };

  return {
    startedPurchaseIds,
    getState: () => ({ ...state }),
    setState(changes) {
      applyChanges(changes);
      listeners.emit();
    },
    subscribe: listeners.subscribe,
    getEntitlement,
    restore: getEntitlement,
    openSubscriptionManagement: connectToStore,
    async getOfferings() {
      await connectToStore();
      return OFFERINGS;
    },
    async purchase(id) {
      startedPurchaseIds.push(id);
      await connectToStore();
      if (state.mode === 'fail') throw new Error(`The fake store refused offering ${id}.`);
      if (state.mode === 'cancel') return { active: state.isOwned, outcome: 'cancelled' };
      if (state.mode === 'pending') return { active: state.isOwned, outcome: 'pending' };
      applyChanges({ isOwned: true, mode: state.mode === 'lapse' ? 'succeed' : state.mode });
      return { active: true, outcome: 'purchased' };
    },
  };
}

import { applyEntitlement, applyFailedEntitlementCheck } from '@/commands/proStatus';
import { text } from '@/i18n/text';
import type { Offering } from '@/services/billing';

import type { Runtime } from '../runtime';

export const STORE_TIMEOUT_MS = 10_000;

export type PurchaseOutcome =
  'unlocked' | 'cancelled' | 'pending' | 'purchaseFailed' | 'nothingToRestore' | 'restoreFailed';

/** None of these rejects. */
export interface BillingActions {
  checkEntitlement(): Promise<void>;
  /** Null when the store fails, times out or offers nothing. */
  loadOfferings(): Promise<Offering[] | null>;
  /** Null when a purchase or restore is already running. */
  purchase(offeringId: string): Promise<PurchaseOutcome | null>;
  restorePurchases(): Promise<PurchaseOutcome | null>;
  openSubscriptionManagement(): Promise<void>;
}

function withStoreTimeout<Value>(promise: Promise<Value>): Promise<Value> {
  return new Promise((resolve, reject) => {
    const error = new Error(`The store did not answer within ${STORE_TIMEOUT_MS} ms.`);
    const timer = setTimeout(() => reject(error), STORE_TIMEOUT_MS);
    promise.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}

export function createBillingActions(runtime: Runtime): BillingActions {
  const { store, runCommand, showFailure } = runtime;
  const { billing, reportError } = runtime.services;
  // Counts checks and answers, so that a slow check cannot overwrite a later answer.
  let latestRequestIndex = 0;

  function saveEntitlement(isActive: boolean): boolean {
    latestRequestIndex++;
    store.setState({ isStoreUnreachable: false });
    return runCommand((context) => applyEntitlement(context, isActive)).isOk;
  }

  async function runExclusively(
    operation: () => Promise<PurchaseOutcome>,
    failureOutcome: PurchaseOutcome,
  ): Promise<PurchaseOutcome | null> {
    if (store.getState().isPurchasing) return null;
    store.setState({ isPurchasing: true });
    try {
      return await operation();
    } catch (error) {
      reportError(error);
      return failureOutcome;
    } finally {
      store.setState({ isPurchasing: false });
    }
  }

  return {
    async checkEntitlement() {
      const requestIndex = ++latestRequestIndex;
      try {
        const { active } = await withStoreTimeout(billing.getEntitlement());
        if (requestIndex === latestRequestIndex) saveEntitlement(active);
      } catch (error) {
        reportError(error);
        if (requestIndex !== latestRequestIndex) return;
        store.setState({ isStoreUnreachable: true });
        runCommand(applyFailedEntitlementCheck, { failureMessage: text.errors.refreshFailed });
      }
    },
    async loadOfferings() {
      try {
        const offerings = await withStoreTimeout(billing.getOfferings());
        return offerings.length > 0 ? offerings : null;
      } catch (error) {
        reportError(error);
        return null;
      }
    },
    purchase: (offeringId) =>
      runExclusively(async () => {
        const { active, outcome } = await billing.purchase(offeringId);
        if (outcome !== 'purchased') return outcome;
        return active && saveEntitlement(true) ? 'unlocked' : 'purchaseFailed';
      }, 'purchaseFailed'),
    restorePurchases: () =>
      runExclusively(async () => {
        const { active } = await billing.restore();
        if (!saveEntitlement(active)) return 'restoreFailed';
        return active ? 'unlocked' : 'nothingToRestore';
      }, 'restoreFailed'),
    openSubscriptionManagement: () =>
      billing
        .openSubscriptionManagement()
        .catch((error: unknown) => showFailure(error, text.errors.openFailed)),
  };
}

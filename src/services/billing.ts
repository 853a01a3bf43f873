export interface BillingPeriod {
  unit: 'day' | 'week' | 'month' | 'year';
  count: number;
}

export interface Offering {
  id: string;
  kind: 'subscription' | 'lifetime';
  title: string;
  priceString: string;
  /** Null for a lifetime purchase. */
  period: BillingPeriod | null;
}

export interface Entitlement {
  active: boolean;
}

export interface PurchaseResult extends Entitlement {
  outcome: 'purchased' | 'pending' | 'cancelled';
}

/** Each method rejects when the store is unreachable or refuses; a rejection is never "inactive". */
export interface Billing {
  getOfferings(): Promise<Offering[]>;
  purchase(id: string): Promise<PurchaseResult>;
  restore(): Promise<Entitlement>;
  getEntitlement(): Promise<Entitlement>;
  openSubscriptionManagement(): Promise<void>;
  /**
   * Calls `listener` when the entitlement may have changed outside `purchase`, such as on a renewal,
   * a refund or an approved pending purchase. Returns the unsubscribe function.
   */
  subscribe(listener: () => void): () => void;
}

import { router } from 'expo-router';

import type { text } from '@/i18n/text';

export type PaywallParams = {
  reason: keyof typeof text.paywall.reasons;
  /**
   * The path that replaces the Paywall after a purchase, and receives any other parameters.
   * Without it, the Paywall closes.
   */
  next?: string;
  /** The protocol to resume after a purchase. */
  resumeProtocolId?: string;
};

export function openPaywall(params: PaywallParams): void {
  router.push({ pathname: '/paywall', params });
}

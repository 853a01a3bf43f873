import type { Offering } from '@/services/billing';

/**
 * The products that unlock Pro, in paywall order. Each id must exist in both App Store Connect and
 * the Play Console. An id stays here for as long as anyone owns it, even when it is no longer sold.
 */
export const PRO_PRODUCTS: Pick<Offering, 'id' | 'kind'>[] = [
  { id: 'dosemark.pro.yearly', kind: 'subscription' },
  { id: 'dosemark.pro.lifetime', kind: 'lifetime' },
];

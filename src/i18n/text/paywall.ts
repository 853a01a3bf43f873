import type { BillingPeriod } from '@/services/billing';

import { pluralize } from './grammar';

const describePeriod = ({ unit, count }: BillingPeriod): string =>
  count === 1 ? unit : pluralize(count, unit);

export const paywallText = {
  title: 'Dosemark Pro',
  reasons: {
    general: 'Your whole protocol in one place',
    add: 'The free plan tracks one peptide.',
    resume: 'The free plan runs one peptide at a time.',
    vial: 'Vial tracking is part of Pro.',
  },
  peptidesFeature: 'Unlimited peptides',
  peptidesFeatureHint: 'Each with its own schedule',
  vialsFeature: 'Vial tracking',
  vialsFeatureHint: 'Doses left, use-by and run-out dates',
  plans: 'Plans',
  loading: 'Getting prices from the store',
  loadFailed: 'Prices couldn’t be loaded',
  loadFailedHint: 'The store didn’t answer. Check your connection.',
  retry: 'Retry',
  waiting: 'Waiting for the store',
  renews: (period: BillingPeriod): string =>
    `Renews every ${describePeriod(period)} until cancelled`,
  payOnce: 'Pay once',
  subscribe: (price: string, period: BillingPeriod): string =>
    `Subscribe for ${price} ${period.count === 1 ? 'a' : 'every'} ${describePeriod(period)}`,
  buy: (price: string): string => `Buy for ${price}`,
  renewalTerms:
    'Your store account is charged at purchase and at each renewal. Cancel in your store settings at least 24 hours before the period ends.',
  restore: 'Restore purchases',
  terms: 'Terms',
  privacy: 'Privacy',
  outcomes: {
    pending:
      'Your purchase is waiting for approval. Pro turns on as soon as the store confirms it.',
    purchaseFailed: 'The purchase didn’t go through. Please try again.',
    nothingToRestore: 'No Pro purchase was found for this store account.',
    restoreFailed: 'The store couldn’t be reached. Please try again.',
  },
  unlocked: { title: 'Pro is on', subtitle: 'Thank you for supporting Dosemark' },
  alreadyPro: { title: 'You already have Pro', subtitle: 'Everything is unlocked on this phone' },
  continue: 'Continue',
};

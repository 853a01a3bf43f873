import type { ReactNode } from 'react';

import { useAppState } from '@/store/hooks';

import { DisclaimerStep } from './DisclaimerStep';
import { RemindersStep } from './RemindersStep';

export function WelcomeScreen(): ReactNode {
  const isDisclaimerAccepted = useAppState((state) => state.settings.disclaimerAccepted);
  return isDisclaimerAccepted ? <RemindersStep /> : <DisclaimerStep />;
}

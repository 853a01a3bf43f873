import { ExpoRoot } from 'expo-router';
import type { ReactNode } from 'react';

import { AppProviders, type AppProvidersProps } from './features/shell/AppProviders';

const routes = require.context('./app');

export function App(props: Omit<AppProvidersProps, 'children'>): ReactNode {
  return (
    <AppProviders {...props}>
      <ExpoRoot context={routes} />
    </AppProviders>
  );
}

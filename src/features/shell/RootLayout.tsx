import { DarkTheme, DefaultTheme, Stack, ThemeProvider } from 'expo-router';
import type { ReactNode } from 'react';

import { Column } from '@/design/Layout';
import { useTheme } from '@/design/theme';
import { useAppState } from '@/store/hooks';

import { LogSheet } from '../doseLog/LogSheet';
import { Celebration } from '../progress/Celebration';
import { ToastHost } from './ToastHost';
import { useNotificationNavigation } from './useNotificationNavigation';

const LOGBOOK_ROUTES = [
  '(tabs)',
  'library',
  'settings',
  'protocols/new',
  'protocols/[id]/index',
  'protocols/[id]/edit',
  'protocols/[id]/vial/index',
  'protocols/[id]/vial/new',
  'protocols/[id]/vial/edit',
  'vials/[id]',
  'legal/[id]',
];

export function RootLayout(): ReactNode {
  const { isDark, colors } = useTheme();
  const isOnboarded = useAppState((state) => state.settings.onboardingCompleted);
  const logSheet = useAppState((state) => state.logSheet);
  const baseTheme = isDark ? DarkTheme : DefaultTheme;
  useNotificationNavigation();

  return (
    <ThemeProvider
      value={{ ...baseTheme, colors: { ...baseTheme.colors, background: colors.background } }}
    >
      {/* Were this view flattened, a change of aria-hidden would re-parent the native stack. */}
      <Column fills collapsable={false} aria-hidden={logSheet !== null}>
        <Stack screenOptions={{ headerShown: false }}>
          <Stack.Protected guard={isOnboarded}>
            {LOGBOOK_ROUTES.map((name) => (
              <Stack.Screen key={name} name={name} />
            ))}
            <Stack.Screen name="paywall" options={{ animation: 'slide_from_bottom' }} />
          </Stack.Protected>
          <Stack.Protected guard={!isOnboarded}>
            <Stack.Screen name="welcome" />
          </Stack.Protected>
        </Stack>
      </Column>
      <Celebration />
      {logSheet && <LogSheet key={JSON.stringify(logSheet)} request={logSheet} />}
      <ToastHost />
    </ThemeProvider>
  );
}

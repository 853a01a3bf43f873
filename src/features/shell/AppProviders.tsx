import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { useAppFonts } from '@/design/useAppFonts';
import { text } from '@/i18n/text';
import type { PlatformInputs } from '@/services/platformInputs';
import type { Services } from '@/services/services';
import { LogbookContext } from '@/store/hooks';
import { openLogbook, type Logbook } from '@/store/openLogbook';

import { PlatformInputsContext } from '../forms/platformInputs';
import { FailureScreen } from './FailureScreen';

export interface AppProvidersProps {
  services: Services;
  inputs: PlatformInputs;
  children: ReactNode;
}

type Launch = Logbook | 'opening' | 'failed';

function useLaunch(services: Services): [launch: Launch, retry: () => void] {
  const [launch, setLaunch] = useState<Launch>('opening');
  const [attemptIndex, setAttemptIndex] = useState(0);
  useEffect(() => {
    const opening = openLogbook(services).catch((error: unknown) => {
      services.reportError(error);
      return 'failed' as const;
    });
    void opening.then(setLaunch);
    return () => void opening.then((result) => result !== 'failed' && result.close());
  }, [services, attemptIndex]);
  return [launch, () => setAttemptIndex(attemptIndex + 1)];
}

/** Opens the logbook and loads the fonts behind the splash screen, then renders `children`. */
export function AppProviders({ services, inputs, children }: AppProvidersProps): ReactNode {
  const [launch, retry] = useLaunch(services);
  const [areFontsLoaded, fontError] = useAppFonts();
  const isReady = launch !== 'opening' && (areFontsLoaded || fontError !== null);

  useEffect(() => {
    if (fontError) services.reportError(fontError);
  }, [fontError, services]);
  useEffect(() => {
    if (isReady) hideSplashScreen();
  }, [isReady]);

  if (!isReady) return null;
  if (launch === 'failed') return <FailureScreen {...text.errors.startup} onRetry={retry} />;
  return (
    <GestureHandlerRootView style={styles.root}>
      <LogbookContext value={launch}>
        <PlatformInputsContext value={inputs}>{children}</PlatformInputsContext>
      </LogbookContext>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1 },
});

import { registerRootComponent } from 'expo';
import { Suspense, use, useState, type ReactNode } from 'react';
import { Platform } from 'react-native';

import { App } from '@/App';

import { DevFrame } from './panel/DevFrame';

// Each module imports packages that throw on the other platform, so only one is loaded.
const environmentPromise = (
  Platform.OS === 'web' ? import('./browser/browserEnvironment') : import('./phoneEnvironment')
).then(({ createEnvironment }) => createEnvironment());

function DevApp(): ReactNode {
  const environment = use(environmentPromise);
  const [launchIndex, setLaunchIndex] = useState(0);
  return (
    <DevFrame environment={environment} onRelaunch={() => setLaunchIndex(launchIndex + 1)}>
      <App key={launchIndex} services={environment.services} inputs={environment.inputs} />
    </DevFrame>
  );
}

registerRootComponent(() => (
  <Suspense>
    <DevApp />
  </Suspense>
));

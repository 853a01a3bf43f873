import Storage from 'expo-sqlite/kv-store';

import { nativeInputs } from '@/native/nativeInputs';
import { createNativeServices } from '@/native/nativeServices';

import type { DevEnvironment } from './devEnvironment';
import { createStoredFakeBilling } from './storedFakeBilling';

export async function createEnvironment(): Promise<DevEnvironment> {
  const billing = createStoredFakeBilling({
    getItem: (key) => Storage.getItemSync(key),
    setItem: (key, value) => Storage.setItemSync(key, value),
  });
  return {
    billing,
    services: createNativeServices(billing),
    inputs: nativeInputs,
    browserFakes: null,
  };
}

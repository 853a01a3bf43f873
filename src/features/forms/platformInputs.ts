import { createContext, use } from 'react';

import type { PlatformInputs } from '@/services/platformInputs';

export const PlatformInputsContext = createContext<PlatformInputs | null>(null);

export function usePlatformInputs(): PlatformInputs {
  const inputs = use(PlatformInputsContext);
  if (!inputs) throw new Error('usePlatformInputs was called outside PlatformInputsContext.');
  return inputs;
}

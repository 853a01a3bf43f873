import { router } from 'expo-router';

import { canAddProtocol } from '@/core/entitlement';
import { useAppState } from '@/store/hooks';

import { openPaywall } from '../paywall/openPaywall';

export function useCanAddProtocol(): boolean {
  return useAppState((state) => canAddProtocol(state.protocols, state.settings.proActive));
}

/** With `draftName`, the editor asks for a custom peptide's name and starts from that text. */
type EditorParams = { name: string } | { draftName: string };

/**
 * Returns a function that opens the editor with `params`, or the Library Picker without them, by
 * way of the Paywall when the free limit is reached.
 */
export function useAddPeptide(): (params?: EditorParams) => void {
  const canAdd = useCanAddProtocol();
  return (params) => {
    const pathname = params ? '/protocols/new' : '/library';
    if (canAdd) router.push({ pathname, params });
    else openPaywall({ reason: 'add', next: pathname, ...params });
  };
}

import { router } from 'expo-router';

import { canAddProtocol } from '@/core/entitlement';
import { useAppState } from '@/store/hooks';

import { openPaywall } from '../paywall/openPaywall';

export function useCanAddProtocol(): boolean {
  return useAppState((state) => canAddProtocol(state.protocols, state.settings.proActive));
}

/** Returns a function that opens `href`, by way of the Paywall when the free limit is reached. */
export function useAddPeptide(): (href?: string) => void {
  const canAdd = useCanAddProtocol();
  return (href = '/library') => {
    if (canAdd) router.push(href);
    else openPaywall({ reason: 'add', next: href });
  };
}

/** Without `name`, the editor asks for a custom peptide's name and starts from `draftName`. */
export function getNewProtocolHref(params: { name: string } | { draftName: string }): string {
  return `/protocols/new?${new URLSearchParams(params).toString()}`;
}

import { router } from 'expo-router';
import { useEffect } from 'react';

import { useActions, useAppState } from '@/store/hooks';

/** Shows what a tapped notification points to. */
export function useNotificationNavigation(): void {
  const { clearNavigationTarget, openLogSheet } = useActions();
  const target = useAppState((state) => state.navigationTarget);
  useEffect(() => {
    if (!target) return;
    clearNavigationTarget();
    if (target.kind === 'dose') openLogSheet({ doseItemId: target.doseItemId });
    else if (target.kind === 'vial') router.navigate(`/protocols/${target.protocolId}/vial`);
    // With no screen to dismiss, dismissTo leaves the current tab selected.
    else if (router.canDismiss()) router.dismissTo('/');
    else router.navigate('/');
  }, [target, clearNavigationTarget, openLogSheet]);
}

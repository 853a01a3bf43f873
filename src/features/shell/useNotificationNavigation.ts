import { router } from 'expo-router';
import { useEffect } from 'react';

import { useActions, useAppState } from '@/store/hooks';

/** Closes the Log sheet for a tapped notification, unless that would discard changes. */
export function useCloseSheetForNotification(canClose: boolean): void {
  const { closeLogSheet } = useActions();
  const hasTarget = useAppState((state) => state.navigationTarget !== null);
  useEffect(() => {
    if (hasTarget && canClose) closeLogSheet();
  }, [hasTarget, canClose, closeLogSheet]);
}

/** Shows what a tapped notification points to, once the Log sheet is closed. */
export function useNotificationNavigation(): void {
  const { clearNavigationTarget, openLogSheet } = useActions();
  const target = useAppState((state) => (state.logSheet ? null : state.navigationTarget));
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

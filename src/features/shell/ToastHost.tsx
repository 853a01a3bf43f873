import { router, useSegments } from 'expo-router';
import { useEffect, type ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Toast } from '@/design/Toast';
import { spacing } from '@/design/tokens';
import { joinDetails } from '@/i18n/format';
import { text } from '@/i18n/text';
import { useActions, useAppState } from '@/store/hooks';

import { TAB_BAR_HEIGHT } from './TabLayout';

const TIMEOUT_MS = { plain: 3000, withAction: 8000 };
/** Routes whose main button is where a toast would be. */
const FOOTER_ROUTE_NAMES = ['new', 'edit', 'paywall'];

export function ToastHost(): ReactNode {
  const { dismissToast, undo } = useActions();
  const toast = useAppState((state) => state.toast);
  const isSheetOpen = useAppState((state) => state.logSheet !== null);
  const insets = useSafeAreaInsets();
  const segments: string[] = useSegments();

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(joinDetails(toast.message, toast.detail));
    const isPlain = toast.tone === 'success' && !toast.undoSteps;
    const timer = setTimeout(dismissToast, isPlain ? TIMEOUT_MS.plain : TIMEOUT_MS.withAction);
    return () => clearTimeout(timer);
  }, [toast, dismissToast]);

  if (!toast) return null;
  const isError = toast.tone === 'error';
  if (!isError && (isSheetOpen || FOOTER_ROUTE_NAMES.includes(segments.at(-1) ?? ''))) return null;

  const { newVialProtocolId } = toast;
  const tabBarHeight = segments[0] === '(tabs)' ? TAB_BAR_HEIGHT : 0;
  // An error shows at the top, clear of the keyboard and of the form that it concerns.
  const position = isError
    ? { top: insets.top + spacing.sm }
    : { bottom: insets.bottom + tabBarHeight + spacing.md };
  const undoAction = toast.undoSteps && { label: text.common.undo, onPress: undo };
  return (
    <View style={[styles.host, position]}>
      <Toast
        isError={isError}
        message={toast.message}
        detail={toast.detail}
        action={isError ? { label: text.common.close, onPress: dismissToast } : undoAction}
        detailAction={
          newVialProtocolId === undefined
            ? undefined
            : {
                label: text.vials.startNew,
                onPress: () => router.push(`/protocols/${newVialProtocolId}/vial/new`),
              }
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({
  host: { position: 'absolute', left: spacing.lg, right: spacing.lg },
});

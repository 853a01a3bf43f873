import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useRef } from 'react';

import type { DialogProps } from '@/design/Dialog';
import { text } from '@/i18n/text';

export function buildDiscardDialog(onDiscard: () => void, onDismiss: () => void): DialogProps {
  const { title, message, confirm, cancel } = text.common.discard;
  const actions = [{ label: confirm, variant: 'danger' as const, onPress: onDiscard }];
  return { title, message, actions, dismissLabel: cancel, onDismiss };
}

/**
 * Asks before the screen is left while `isDirty`, by any button or gesture. Returns a function to
 * call once the form is saved, after which leaving asks nothing.
 */
export function useLeaveGuard(
  isDirty: boolean,
  setDialog: (dialog: DialogProps | null) => void,
): () => void {
  const navigation = useNavigation();
  const isSavedRef = useRef(false);

  usePreventRemove(isDirty, ({ data }) => {
    const leaveScreen = (): void => {
      setDialog(null);
      navigation.dispatch(data.action);
    };
    if (isSavedRef.current) leaveScreen();
    else setDialog(buildDiscardDialog(leaveScreen, () => setDialog(null)));
  });

  return () => {
    isSavedRef.current = true;
  };
}

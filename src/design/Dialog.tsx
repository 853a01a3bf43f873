import type { ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button, type ButtonProps } from './Button';
import { Column } from './Layout';
import { Scrim } from './Scrim';
import { Text } from './Text';
import { createThemedStyles } from './theme';
import { radius, spacing } from './tokens';

export interface DialogProps {
  title: string;
  message?: string;
  children?: ReactNode;
  /** Shown above the dismiss button. */
  actions?: ButtonProps[];
  dismissLabel: string;
  /** Also called by a tap outside the dialog and by Android's back button. */
  onDismiss(): void;
}

/** Open while mounted. To show two in a row, change the props: iOS cannot swap modals at once. */
export function Dialog({
  title,
  message,
  children,
  actions = [],
  dismissLabel,
  onDismiss,
}: DialogProps): ReactNode {
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={title}
      onRequestClose={onDismiss}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.overlay}>
        <Scrim onPress={onDismiss} />
        <ScrollView
          bounces={false}
          keyboardShouldPersistTaps="handled"
          style={[
            styles.dialog,
            { marginTop: top + spacing.xl, marginBottom: bottom + spacing.xl },
          ]}
          contentContainerStyle={styles.content}
        >
          <Column gap="sm">
            <Text variant="heading" role="heading">
              {title}
            </Text>
            {message !== undefined && <Text color="textSecondary">{message}</Text>}
          </Column>
          {children}
          <Column gap="sm">
            {actions.map((action) => (
              <Button key={action.label} {...action} />
            ))}
            <Button label={dismissLabel} variant="quiet" onPress={onDismiss} />
          </Column>
        </ScrollView>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const useStyles = createThemedStyles(({ colors, elevation }) => ({
  overlay: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xl,
  },
  dialog: {
    flexGrow: 0,
    width: '100%',
    maxWidth: 380,
    borderRadius: radius.card + spacing.xs,
    backgroundColor: colors.surface,
    ...elevation,
  },
  content: { gap: spacing.lg, padding: 20, paddingBottom: spacing.md },
}));

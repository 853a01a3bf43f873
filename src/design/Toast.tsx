import type { ReactNode } from 'react';
import Animated, { FadeInDown } from 'react-native-reanimated';

import { Button, type ButtonProps } from './Button';
import { Icon } from './Icon';
import { Cell, Column, Row } from './Layout';
import { Text } from './Text';
import { createThemedStyles } from './theme';
import { MOTION_MS, spacing } from './tokens';

type ToastAction = Pick<ButtonProps, 'label' | 'onPress'>;

interface ToastProps {
  isError: boolean;
  message: string;
  detail?: string;
  action?: ToastAction;
  /** Follows from `detail`, and is shown below it. */
  detailAction?: ToastAction;
}

export function Toast({ isError, message, detail, action, detailAction }: ToastProps): ReactNode {
  const styles = useStyles();
  const color = isError ? 'error' : 'onInverseSurface';
  const actionColor = isError ? 'error' : 'inversePrimary';
  return (
    <Animated.View
      entering={FadeInDown.duration(MOTION_MS.fade)}
      style={[styles.toast, isError && styles.error]}
    >
      <Row wraps justify="flex-end" style={styles.line}>
        <Cell minWidth={160}>
          <Row gap="md" role="alert" style={styles.message}>
            <Icon name={isError ? 'circleAlert' : 'circleCheck'} color={color} size={22} />
            <Column fills>
              <Text variant={isError ? 'label' : 'strong'} color={color}>
                {message}
              </Text>
              {detail !== undefined && (
                <Text variant="caption" color={color}>
                  {detail}
                </Text>
              )}
            </Column>
          </Row>
        </Cell>
        {action && <Button {...action} variant="link" color={actionColor} />}
      </Row>
      {detailAction && (
        <Row style={styles.detailAction}>
          <Button {...detailAction} variant="link" color={actionColor} />
        </Row>
      )}
    </Animated.View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  toast: {
    paddingLeft: spacing.lg,
    paddingRight: spacing.sm,
    borderRadius: 20,
    backgroundColor: colors.inverseSurface,
    boxShadow: '0 8px 24px rgba(5, 11, 24, 0.25)',
  },
  error: { backgroundColor: colors.errorContainer },
  line: { rowGap: 0 },
  message: { paddingVertical: 14 },
  detailAction: { marginTop: -spacing.md, marginLeft: 26, marginBottom: spacing.xxs },
}));

import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import type { ColorRole } from './colors';
import { Icon } from './Icon';
import type { IconName } from './icons';
import { Text } from './Text';
import { useTheme } from './theme';
import { radius, spacing, TOUCH_TARGET } from './tokens';
import { Touchable } from './Touchable';

const VARIANTS = {
  primary: { content: 'onPrimary', container: 'primary' },
  tonal: { content: 'primary', container: 'primaryContainer' },
  danger: { content: 'error', container: 'errorContainer' },
  surface: { content: 'textPrimary', container: 'surface' },
  neutral: { content: 'textPrimary', container: 'surfaceVariant' },
  header: { content: 'onHeader', container: 'headerControl' },
  headerSolid: { content: 'headerBottom', container: 'onHeader' },
  link: { content: 'primary', container: null },
  quiet: { content: 'textSecondary', container: null },
} satisfies Record<string, { content: ColorRole; container: ColorRole | null }>;

export interface ButtonProps {
  label: string;
  onPress(): void;
  variant?: keyof typeof VARIANTS;
  size?: 'large' | 'medium' | 'small';
  icon?: IconName;
  /** Replaces the variant's text color. */
  color?: ColorRole;
  /** For a `label` that is ambiguous without the row that it is in. */
  accessibilityLabel?: string;
  isBusy?: boolean;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'medium',
  icon,
  color,
  accessibilityLabel,
  isBusy,
}: ButtonProps): ReactNode {
  const { colors } = useTheme();
  const { content, container } = VARIANTS[variant];
  const contentColor = color ?? content;
  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={isBusy}
      onPress={onPress}
      style={[
        styles.button,
        size === 'large' && styles.large,
        container ? { backgroundColor: colors[container] } : styles.textOnly,
      ]}
    >
      {isBusy && <ActivityIndicator aria-hidden color={colors[contentColor]} />}
      {icon && <Icon name={icon} color={contentColor} size={18} />}
      <Text variant={size === 'small' ? 'label' : 'strong'} color={contentColor} align="center">
        {label}
      </Text>
    </Touchable>
  );
}

type IconButtonProps = Pick<ButtonProps, 'label' | 'onPress' | 'variant' | 'size'> & {
  icon: IconName;
};

export function IconButton({
  label,
  onPress,
  icon,
  variant = 'surface',
  size,
}: IconButtonProps): ReactNode {
  const { colors } = useTheme();
  const { content, container } = VARIANTS[variant];
  return (
    <Touchable
      aria-label={label}
      onPress={onPress}
      style={[
        styles.iconButton,
        size === 'large' && styles.large,
        container && { backgroundColor: colors[container] },
      ]}
    >
      <Icon name={icon} color={content} />
    </Touchable>
  );
}

const centeredPill = {
  alignItems: 'center',
  justifyContent: 'center',
  borderRadius: radius.round,
} as const;

const styles = StyleSheet.create({
  button: {
    ...centeredPill,
    flexDirection: 'row',
    gap: spacing.sm,
    minHeight: TOUCH_TARGET,
    minWidth: TOUCH_TARGET,
    maxWidth: '100%',
    paddingHorizontal: 18,
    paddingVertical: spacing.xs,
  },
  large: { minHeight: 52, minWidth: 52 },
  textOnly: { paddingHorizontal: spacing.sm },
  iconButton: { ...centeredPill, width: TOUCH_TARGET, height: TOUCH_TARGET },
});

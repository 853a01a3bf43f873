import type { ReactNode } from 'react';

import { Icon } from './Icon';
import type { IconName } from './icons';
import { Text } from './Text';
import { createThemedStyles } from './theme';
import { radius, spacing, TOUCH_TARGET } from './tokens';
import { Touchable, type TouchableProps } from './Touchable';

interface ChipProps extends Omit<TouchableProps, 'children'> {
  label: string;
  isSelected?: boolean;
  trailingIcon?: IconName;
}

export function Chip({ label, isSelected, trailingIcon, style, ...props }: ChipProps): ReactNode {
  const styles = useStyles();
  const color = isSelected ? 'onPrimary' : 'textPrimary';
  return (
    <Touchable style={[styles.chip, isSelected && styles.selected, style]} {...props}>
      <Text variant="label" color={color} numberOfLines={1}>
        {label}
      </Text>
      {trailingIcon && <Icon name={trailingIcon} color={color} size={16} />}
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    minHeight: TOUCH_TARGET,
    minWidth: TOUCH_TARGET,
    paddingHorizontal: spacing.md,
    borderRadius: radius.round,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  selected: { backgroundColor: colors.primary, borderColor: colors.primary },
}));

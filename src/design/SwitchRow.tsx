import type { ReactNode } from 'react';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { Column } from './Layout';
import { Caption, Text } from './Text';
import { createThemedStyles } from './theme';
import { MOTION_MS, radius, spacing, TOUCH_TARGET, type TextVariant } from './tokens';
import { Touchable } from './Touchable';

const THUMB_TRAVEL = 20;

interface SwitchRowProps {
  label: string;
  labelVariant?: TextVariant;
  hint?: string;
  leading?: ReactNode;
  isOn: boolean;
  isCompact?: boolean;
  onChange(isOn: boolean): void;
}

/** The whole row is the switch's touch target. */
export function SwitchRow({
  label,
  labelVariant,
  hint,
  leading,
  isOn,
  isCompact,
  onChange,
}: SwitchRowProps): ReactNode {
  const styles = useStyles();
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(isOn ? THUMB_TRAVEL : 0, { duration: MOTION_MS.fade }) }],
  }));
  return (
    <Touchable
      role="switch"
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
      style={[styles.row, !isCompact && styles.padded]}
    >
      {leading}
      <Column fills>
        <Text variant={labelVariant}>{label}</Text>
        {hint !== undefined && <Caption>{hint}</Caption>}
      </Column>
      <Column style={[styles.track, isOn && styles.trackOn]}>
        <Animated.View style={[styles.thumb, isOn && styles.thumbOn, thumbStyle]} />
      </Column>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: TOUCH_TARGET,
  },
  padded: { paddingVertical: spacing.md },
  track: {
    width: 30 + THUMB_TRAVEL,
    padding: spacing.xxs,
    borderRadius: radius.round,
    backgroundColor: colors.outlineStrong,
  },
  thumbOn: { backgroundColor: colors.onPrimary },
  trackOn: { backgroundColor: colors.primary },
  thumb: { width: 26, height: 26, borderRadius: radius.round, backgroundColor: colors.onHeader },
}));

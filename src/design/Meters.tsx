import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedProps, useAnimatedStyle, withTiming } from 'react-native-reanimated';
import Svg, { Circle } from 'react-native-svg';

import type { ColorRole } from './colors';
import { useTheme } from './theme';
import { MOTION_MS, radius } from './tokens';

const AnimatedCircle = Animated.createAnimatedComponent(Circle);
const FILL_TIMING = { duration: MOTION_MS.fill };
const RING_THICKNESS = 8;

interface RingMeterProps {
  /** From 0 to 1. */
  fraction: number;
  size: number;
  label: string;
  children: ReactNode;
}

/** For the gradient header. */
export function RingMeter({ fraction, size, label, children }: RingMeterProps): ReactNode {
  const { colors } = useTheme();
  const circle = { cx: size / 2, cy: size / 2, r: (size - RING_THICKNESS) / 2, fill: 'none' };
  const circumference = 2 * Math.PI * circle.r;
  const animatedProps = useAnimatedProps(() => ({
    strokeDashoffset: withTiming(circumference * (1 - fraction), FILL_TIMING),
  }));
  return (
    <View
      accessible
      role="img"
      aria-label={label}
      style={[styles.ring, { width: size, height: size }]}
    >
      <View style={styles.ringTrack}>
        <Svg width={size} height={size}>
          <Circle {...circle} stroke={colors.headerTrack} strokeWidth={RING_THICKNESS} />
          <AnimatedCircle
            {...circle}
            stroke={colors.onHeader}
            strokeWidth={RING_THICKNESS}
            strokeLinecap="round"
            strokeDasharray={[circumference, circumference]}
            animatedProps={animatedProps}
          />
        </Svg>
      </View>
      {children}
    </View>
  );
}

interface BarMeterProps {
  /** From 0 to 1. */
  fraction: number;
  color?: ColorRole;
  trackColor?: ColorRole;
}

/** Decorative: the text beside it gives the figures. */
export function BarMeter({
  fraction,
  color = 'primary',
  trackColor = 'surfaceVariant',
}: BarMeterProps): ReactNode {
  const { colors } = useTheme();
  const fillStyle = useAnimatedStyle(() => ({
    width: withTiming(`${Math.min(1, fraction) * 100}%` as const, FILL_TIMING),
  }));
  return (
    <View aria-hidden style={[styles.bar, { backgroundColor: colors[trackColor] }]}>
      <Animated.View style={[styles.bar, { backgroundColor: colors[color] }, fillStyle]} />
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { alignItems: 'center', justifyContent: 'center' },
  ringTrack: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
  bar: { height: 8, borderRadius: radius.round },
});

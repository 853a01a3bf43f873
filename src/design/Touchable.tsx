import type { ReactNode } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { detectDoubleTap } from './doubleTap';
import { MOTION_MS } from './tokens';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

export interface TouchableProps extends Omit<PressableProps, 'style' | 'onPress' | 'children'> {
  onPress(): void;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** The base of every control: it shows the press and ignores the second tap of a double tap. */
export function Touchable({ onPress, style, ...props }: TouchableProps): ReactNode {
  const pressAmount = useSharedValue(0);
  const pressStyle = useAnimatedStyle(() => ({
    opacity: 1 - 0.25 * pressAmount.get(),
    transform: [{ scale: 1 - 0.025 * pressAmount.get() }],
  }));
  return (
    <AnimatedPressable
      role="button"
      onPress={(event) => {
        if (!detectDoubleTap(event.nativeEvent)) onPress();
      }}
      onPressIn={() => pressAmount.set(withTiming(1, { duration: MOTION_MS.press }))}
      onPressOut={() => pressAmount.set(withTiming(0, { duration: MOTION_MS.fade }))}
      style={[style, pressStyle]}
      {...props}
    />
  );
}

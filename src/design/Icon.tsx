import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { applyOpacity, type ColorRole } from './colors';
import { ICONS, type IconName } from './icons';
import { useTheme } from './theme';
import { TOUCH_TARGET } from './tokens';

interface IconProps {
  name: IconName;
  color?: ColorRole;
  /** A raw color, such as a protocol's. It takes precedence over `color`. */
  tint?: string;
  size?: number;
}

/** Decorative: the text or label beside an icon carries its meaning. */
export function Icon({ name, color = 'textPrimary', tint, size = 20 }: IconProps): ReactNode {
  const { colors } = useTheme();
  const Glyph = ICONS[name];
  return (
    <View aria-hidden>
      <Glyph color={tint ?? colors[color]} size={size} strokeWidth={size < 18 ? 2.4 : 2} />
    </View>
  );
}

export function IconTile({ name, color = 'primary', tint }: Omit<IconProps, 'size'>): ReactNode {
  const { colors } = useTheme();
  const iconColor = tint ?? colors[color];
  return (
    <View style={[styles.tile, { backgroundColor: applyOpacity(iconColor, 0.14) }]}>
      <Icon name={name} tint={iconColor} size={22} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    borderRadius: 15,
    alignItems: 'center',
    justifyContent: 'center',
  },
});

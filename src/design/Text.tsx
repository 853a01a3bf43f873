import type { ReactNode } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import type { ColorRole } from './colors';
import { useTheme } from './theme';
import { typography, type TextVariant } from './tokens';

/** Text that is large already grows less, as in the systems' own type ramps. */
const MAX_FONT_SCALES: Partial<Record<TextVariant, number>> = { display: 1.2, title: 1.4 };

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorRole;
  align?: 'center' | 'right';
}

export function Text({
  variant = 'body',
  color = 'textPrimary',
  align,
  style,
  ...props
}: TextProps): ReactNode {
  const { colors } = useTheme();
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant] ?? 2}
      style={[
        typography[variant],
        { color: colors[color], textAlign: align, flexShrink: 1 },
        style,
      ]}
      {...props}
    />
  );
}

export function Caption(props: TextProps): ReactNode {
  return <Text variant="caption" color="textSecondary" {...props} />;
}

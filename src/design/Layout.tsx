import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps, type ViewStyle } from 'react-native';

import { useScaledWidth } from './theme';
import { spacing, type Spacing } from './tokens';

interface BoxProps extends ViewProps {
  gap?: Spacing;
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  /** Takes the space that its siblings leave. */
  fills?: boolean;
}

export function Column({ gap, align, justify, fills, style, ...props }: BoxProps): ReactNode {
  const layout = { gap: gap && spacing[gap], alignItems: align, justifyContent: justify };
  return <View style={[layout, fills && styles.fill, style]} {...props} />;
}

export function Row({ wraps, style, ...props }: BoxProps & { wraps?: boolean }): ReactNode {
  return (
    <Column gap="sm" align="center" style={[styles.row, wraps && styles.wrap, style]} {...props} />
  );
}

interface CellProps extends BoxProps {
  /** At the default text size. A wrapping `Row` breaks its line before the cell gets narrower. */
  minWidth: number;
  grow?: number;
}

export function Cell({ minWidth, grow = 1, style, ...props }: CellProps): ReactNode {
  const flexBasis = useScaledWidth(minWidth);
  return <Column style={[{ flexBasis, flexGrow: grow, flexShrink: 1 }, style]} {...props} />;
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  row: { flexDirection: 'row' },
  wrap: { flexWrap: 'wrap' },
});

import type { ReactNode } from 'react';
import { Pressable, StyleSheet } from 'react-native';

import { detectDoubleTap } from './doubleTap';
import { useTheme } from './theme';

/** Dims the page behind a dialog or sheet, which has its own labelled control to close it. */
export function Scrim({ onPress }: { onPress(): void }): ReactNode {
  const { colors } = useTheme();
  return (
    <Pressable
      aria-hidden
      tabIndex={-1}
      style={[StyleSheet.absoluteFill, { backgroundColor: colors.scrim }]}
      onPress={(event) => {
        if (!detectDoubleTap(event.nativeEvent)) onPress();
      }}
    />
  );
}

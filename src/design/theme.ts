import { useColorScheme, useWindowDimensions, type StyleSheet, type ViewStyle } from 'react-native';

import type { ProtocolColor } from '@/core/model';

import {
  darkAccents,
  darkColors,
  lightAccents,
  lightColors,
  type ColorRole,
  type Palette,
} from './colors';

export interface Theme {
  isDark: boolean;
  colors: Palette;
  accents: Record<ProtocolColor, string>;
  /** Sets a card off from the page. */
  elevation: ViewStyle;
}

const lightTheme: Theme = {
  isDark: false,
  colors: lightColors,
  accents: lightAccents,
  elevation: { boxShadow: '0 6px 16px rgba(21, 60, 140, 0.07)' },
};

const darkTheme: Theme = {
  isDark: true,
  colors: darkColors,
  accents: darkAccents,
  elevation: { borderWidth: 1, borderColor: darkColors.outline },
};

export type Tone = 'neutral' | 'primary' | 'success' | 'warning' | 'error';

export const TONE_COLORS: Record<Tone, { content: ColorRole; container: ColorRole }> = {
  neutral: { content: 'textSecondary', container: 'surfaceVariant' },
  primary: { content: 'primary', container: 'primaryContainer' },
  success: { content: 'success', container: 'successContainer' },
  warning: { content: 'warning', container: 'warningContainer' },
  error: { content: 'error', container: 'errorContainer' },
};

export function useTheme(): Theme {
  return useColorScheme() === 'dark' ? darkTheme : lightTheme;
}

/** Builds a style sheet once for each theme, and returns the hook that selects between them. */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (theme: Theme) => Styles,
): () => Styles {
  const [lightStyles, darkStyles] = [buildStyles(lightTheme), buildStyles(darkTheme)];
  return function useStyles() {
    return useTheme().isDark ? darkStyles : lightStyles;
  };
}

/** Scales a width that holds text by the user's text size. */
export function useScaledWidth(width: number): number {
  return width * useWindowDimensions().fontScale;
}

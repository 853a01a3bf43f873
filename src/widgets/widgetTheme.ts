import type { ImageProps } from '@expo/ui/swift-ui';

import type { WidgetItemStatus } from '@/core/widgetSnapshot';
import { darkColors, lightColors, type Palette } from '@/design/colors';

interface StatusStyle {
  symbol: ImageProps['systemName'];
  color: string;
  fill: string;
}

export interface WidgetTheme {
  headerGradient: string[];
  onHeader: string;
  /** Replaces opaque fills on a tinted Home Screen, where iOS keeps only the alpha channel. */
  translucentFill: string;
  surface: string;
  textPrimary: string;
  textSecondary: string;
  statuses: Record<WidgetItemStatus, StatusStyle>;
}

function createTheme(colors: Palette): WidgetTheme {
  return {
    headerGradient: [colors.headerTop, colors.headerBottom],
    onHeader: colors.onHeader,
    translucentFill: colors.headerTrack,
    surface: colors.surface,
    textPrimary: colors.textPrimary,
    textSecondary: colors.textSecondary,
    statuses: {
      pending: { symbol: 'clock', color: colors.primary, fill: colors.primaryContainer },
      due: { symbol: 'clock', color: colors.onPrimary, fill: colors.primary },
      injected: { symbol: 'checkmark', color: colors.success, fill: colors.successContainer },
      skipped: { symbol: 'minus', color: colors.textSecondary, fill: colors.surfaceVariant },
      missed: { symbol: 'exclamationmark', color: colors.warning, fill: colors.warningContainer },
    },
  };
}

/** Passed to the iOS layout as a prop, because a layout cannot read an imported value. */
export const widgetThemes = { light: createTheme(lightColors), dark: createTheme(darkColors) };

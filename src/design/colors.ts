import type { ProtocolColor } from '@/core/model';

export const lightColors = {
  background: '#F3F6FB',
  surface: '#FFFFFF',
  surfaceVariant: '#EBF0F8',
  /** The selected segment on a `surfaceVariant` track. */
  surfaceRaised: '#FFFFFF',
  outline: '#E2E8F2',
  outlineStrong: '#B7C3D6',
  textPrimary: '#0E1A2F',
  textSecondary: '#566680',
  primary: '#1558D6',
  onPrimary: '#FFFFFF',
  primaryContainer: '#E1ECFE',
  headerTop: '#0D3C9F',
  headerBottom: '#1B66E0',
  onHeader: '#FFFFFF',
  headerControl: '#061B4D47',
  headerTrack: '#FFFFFF38',
  success: '#0B7A4B',
  successContainer: '#DDF5E8',
  warning: '#9A5400',
  warningContainer: '#FFF0D4',
  error: '#C1272D',
  errorContainer: '#FDE6E6',
  inverseSurface: '#0E1A2F',
  onInverseSurface: '#EEF3FB',
  inversePrimary: '#7DB1FF',
  scrim: '#050B188C',
};

export type Palette = typeof lightColors;
export type ColorRole = keyof Palette;

export const darkColors: Palette = {
  background: '#0A1120',
  surface: '#141E33',
  surfaceVariant: '#1C2944',
  surfaceRaised: '#33456B',
  outline: '#25334F',
  outlineStrong: '#46587D',
  textPrimary: '#EEF3FB',
  textSecondary: '#9AAAC4',
  primary: '#7DB1FF',
  onPrimary: '#08142B',
  primaryContainer: '#1A2F58',
  headerTop: '#0B2768',
  headerBottom: '#1349AD',
  onHeader: '#FFFFFF',
  headerControl: '#FFFFFF24',
  headerTrack: '#FFFFFF38',
  success: '#5BD99B',
  successContainer: '#12352B',
  warning: '#FFC45C',
  warningContainer: '#3A2C12',
  error: '#FF8F8F',
  errorContainer: '#401C24',
  inverseSurface: '#EEF3FB',
  onInverseSurface: '#0E1A2F',
  inversePrimary: '#1558D6',
  scrim: '#000000A6',
};

/** For fills and icons only: text on or in some of these is below a contrast of 4.5. */
export const lightAccents: Record<ProtocolColor, string> = {
  teal: '#0E9594',
  violet: '#7C4DDB',
  orange: '#D9622B',
  blue: '#1558D6',
  pink: '#CF3A84',
  green: '#3E8E2F',
  gold: '#B07F00',
  slate: '#566680',
};

export const darkAccents: Record<ProtocolColor, string> = {
  teal: '#3FD0CB',
  violet: '#B496FF',
  orange: '#FF9D6B',
  blue: '#7DB1FF',
  pink: '#FF8FC4',
  green: '#8BD97A',
  gold: '#F2CE5B',
  slate: '#9AAAC4',
};

/** `color` is `#RRGGBB`, and `opacity` is from 0 to 1. */
export function applyOpacity(color: string, opacity: number): string {
  const alpha = Math.round(opacity * 255);
  return color + alpha.toString(16).padStart(2, '0');
}

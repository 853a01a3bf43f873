import type { TextStyle } from 'react-native';

export const spacing = { xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 24 } as const;
export type Spacing = keyof typeof spacing;

export const radius = { card: 24, banner: 18, field: 14, round: 999 } as const;

export const TOUCH_TARGET = 44;
export const MOTION_MS = { press: 90, fade: 180, fill: 500 } as const;

const fontFamily = {
  medium: 'Manrope_500Medium',
  bold: 'Manrope_700Bold',
  extraBold: 'Manrope_800ExtraBold',
} as const;

export const typography = {
  display: { fontFamily: fontFamily.extraBold, fontSize: 46, lineHeight: 52, letterSpacing: -1 },
  title: { fontFamily: fontFamily.extraBold, fontSize: 30, lineHeight: 36, letterSpacing: -0.6 },
  heading: { fontFamily: fontFamily.bold, fontSize: 20, lineHeight: 26, letterSpacing: -0.2 },
  body: { fontFamily: fontFamily.medium, fontSize: 16, lineHeight: 22 },
  strong: { fontFamily: fontFamily.bold, fontSize: 16, lineHeight: 22 },
  label: { fontFamily: fontFamily.bold, fontSize: 14, lineHeight: 20 },
  note: { fontFamily: fontFamily.medium, fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: fontFamily.medium, fontSize: 13, lineHeight: 18 },
  captionStrong: { fontFamily: fontFamily.bold, fontSize: 13, lineHeight: 18 },
  small: { fontFamily: fontFamily.medium, fontSize: 11, lineHeight: 15 },
  smallStrong: { fontFamily: fontFamily.bold, fontSize: 12, lineHeight: 16 },
} satisfies Record<string, TextStyle>;
export type TextVariant = keyof typeof typography;

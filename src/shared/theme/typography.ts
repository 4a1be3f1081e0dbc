import type { TextStyle } from 'react-native';

/** Android cannot select a weight within a font loaded at run time, so each weight is a family. */
export const fontFamily = {
  regular: 'Pretendard-Regular',
  semibold: 'Pretendard-SemiBold',
  bold: 'Pretendard-Bold',
} as const;

export const typography = {
  display: { fontFamily: fontFamily.bold, fontSize: 28, lineHeight: 35, letterSpacing: -0.4 },
  title: { fontFamily: fontFamily.bold, fontSize: 22, lineHeight: 28, letterSpacing: -0.3 },
  heading: { fontFamily: fontFamily.bold, fontSize: 18, lineHeight: 24, letterSpacing: -0.2 },
  label: { fontFamily: fontFamily.semibold, fontSize: 16, lineHeight: 22 },
  paragraph: { fontFamily: fontFamily.regular, fontSize: 16, lineHeight: 23 },
  body: { fontFamily: fontFamily.regular, fontSize: 14, lineHeight: 20 },
  bodyStrong: { fontFamily: fontFamily.semibold, fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: fontFamily.regular, fontSize: 12, lineHeight: 17 },
  captionStrong: { fontFamily: fontFamily.semibold, fontSize: 12, lineHeight: 17 },
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;

export const MAX_FONT_SCALE = 2;

/** For bars of fixed height, such as the header and the tab bar. */
export const MAX_BAR_FONT_SCALE = 1.3;

/** Headings grow less than body text, as the system's do, so that a long word still fits a line. */
export const maxFontScales: Partial<Record<TextVariant, number>> = {
  display: 1.45,
  title: 1.6,
  heading: 1.8,
};

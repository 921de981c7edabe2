/** Weights are selected by font family: Android ignores `fontWeight` for bundled static fonts. */
export const fonts = {
  medium: 'PlusJakartaSans-Medium',
  semiBold: 'PlusJakartaSans-SemiBold',
  bold: 'PlusJakartaSans-Bold',
  extraBold: 'PlusJakartaSans-ExtraBold',
} as const;

export const typography = {
  display: { fontFamily: fonts.extraBold, fontSize: 27, lineHeight: 34 },
  title: { fontFamily: fonts.extraBold, fontSize: 22, lineHeight: 28 },
  header: { fontFamily: fonts.extraBold, fontSize: 18, lineHeight: 24 },
  row: { fontFamily: fonts.bold, fontSize: 16, lineHeight: 21 },
  body: { fontFamily: fonts.medium, fontSize: 15, lineHeight: 22 },
  bodyStrong: { fontFamily: fonts.bold, fontSize: 15, lineHeight: 20 },
  meta: { fontFamily: fonts.medium, fontSize: 13, lineHeight: 18 },
  metaStrong: { fontFamily: fonts.bold, fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: fonts.semiBold, fontSize: 12, lineHeight: 16 },
  tag: { fontFamily: fonts.bold, fontSize: 12, lineHeight: 16 },
  label: {
    fontFamily: fonts.extraBold,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 1,
    textTransform: 'uppercase',
  },
} as const;

export type TextVariant = keyof typeof typography;

export const MAX_FONT_SCALE = 2;
/** Limit for buttons and gradient headers, which would otherwise crowd out the content. */
export const PROMINENT_FONT_SCALE = 1.5;
/** Limit for text in fixed-size shapes and fixed bars, such as stop numbers and tab labels. */
export const COMPACT_FONT_SCALE = 1.2;

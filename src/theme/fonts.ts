// Each weight is its own family, named as its file. Setting fontWeight would select a system font on Android.
export const fonts = {
  regular: 'Poppins-Regular',
  medium: 'Poppins-Medium',
  semiBold: 'Poppins-SemiBold',
} as const;

export const textVariants = {
  display: {fontFamily: fonts.semiBold, fontSize: 68, lineHeight: 80},
  title: {fontFamily: fonts.semiBold, fontSize: 24, lineHeight: 32},
  heading: {fontFamily: fonts.semiBold, fontSize: 18, lineHeight: 26},
  bodyStrong: {fontFamily: fonts.semiBold, fontSize: 15, lineHeight: 22},
  bodyMedium: {fontFamily: fonts.medium, fontSize: 15, lineHeight: 22},
  body: {fontFamily: fonts.regular, fontSize: 15, lineHeight: 22},
  captionMedium: {fontFamily: fonts.medium, fontSize: 13, lineHeight: 18},
  caption: {fontFamily: fonts.regular, fontSize: 13, lineHeight: 18},
} as const;

export type TextVariant = keyof typeof textVariants;

/** Upper bound on the system text size multiplier. */
export const MAX_FONT_SCALE = 1.35;

import {fonts} from '../../../theme/fonts';

export const BLOCK_GAP_PT = 16;
export const TOP_MARGIN_PT = 34;
/** Includes the bottom margin and the gap above the footer's text. */
export const FOOTER_HEIGHT_PT = 52;

export const PAGE_TEXT_VARIANTS = {
  title: {fontFamily: fonts.semiBold, fontSizePt: 22, lineHeightPt: 32},
  heading: {fontFamily: fonts.semiBold, fontSizePt: 15, lineHeightPt: 22},
  subtitle: {fontFamily: fonts.regular, fontSizePt: 12, lineHeightPt: 18},
  bodyStrong: {fontFamily: fonts.semiBold, fontSizePt: 10, lineHeightPt: 15},
  body: {fontFamily: fonts.regular, fontSizePt: 10, lineHeightPt: 15},
  caption: {fontFamily: fonts.regular, fontSizePt: 9, lineHeightPt: 14},
} as const;

export type PageTextVariant = keyof typeof PAGE_TEXT_VARIANTS;

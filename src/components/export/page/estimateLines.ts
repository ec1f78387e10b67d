import {estimateWrappedLines} from '../../../utils/estimateText';
import {PAGE_TEXT_VARIANTS, type PageTextVariant} from './pageMetrics';

/**
 * Splits `text` into at least as many lines as the platform needs to fit it in `widthPt`.
 * Concatenating the lines restores `text`.
 */
export function estimateLines(text: string, variant: PageTextVariant, widthPt: number): string[] {
  return estimateWrappedLines(text, widthPt / PAGE_TEXT_VARIANTS[variant].fontSizePt);
}

/** Returns an upper bound on the height of `text`; 0 if it is empty. */
export function estimateTextHeightPt(
  text: string,
  variant: PageTextVariant,
  widthPt: number,
): number {
  return estimateLines(text, variant, widthPt).length * PAGE_TEXT_VARIANTS[variant].lineHeightPt;
}

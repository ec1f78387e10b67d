import {estimateWidthEm, estimateWrappedLines} from '../../utils/estimateText';
import type {Size} from '../geometry/point';
import {LABEL_METRICS} from './markMetrics';

const MAX_WIDTH_EM = 20;
const MAX_HEIGHT_FRACTION = 0.6;
const REDUCED_FONT_FACTORS = [0.85, 0.7, 0.55];

/** The size is an upper bound on that of the plate, which the platform fits to the text. */
export interface LabelSize extends Size {
  fontSize: number;
  maxLineCount: number;
}

function measureAtFontSize(text: string, fontSize: number, maxSize: Size): LabelSize {
  const {lineHeightEm, paddingXEm, paddingYEm} = LABEL_METRICS;
  const lines = estimateWrappedLines(text, maxSize.width / fontSize - 2 * paddingXEm);
  const fittingLineCount = Math.floor((maxSize.height / fontSize - 2 * paddingYEm) / lineHeightEm);
  const maxLineCount = Math.min(lines.length, fittingLineCount);
  return {
    width: (Math.max(...lines.map(estimateWidthEm)) + 2 * paddingXEm) * fontSize,
    height: (maxLineCount * lineHeightEm + 2 * paddingYEm) * fontSize,
    fontSize,
    maxLineCount,
  };
}

/**
 * Wraps `text` to fit `availableSize`. Long text gets a smaller font, so that it leaves part of the
 * photo visible; lines that still do not fit are cut off.
 */
export function measureLabel(text: string, fontSize: number, availableSize: Size): LabelSize {
  const maxSize = {
    width: Math.min(availableSize.width, MAX_WIDTH_EM * fontSize),
    height: availableSize.height,
  };
  let size = measureAtFontSize(text, fontSize, maxSize);
  for (const factor of REDUCED_FONT_FACTORS) {
    if (size.height > maxSize.height * MAX_HEIGHT_FRACTION) {
      size = measureAtFontSize(text, fontSize * factor, maxSize);
    }
  }
  return size;
}

import type {StrokeWidth} from './markupContent';

/** In mark units; multiply by a frame's markScale. */
export const MARK_METRICS: Record<
  StrokeWidth,
  {lineWidth: number; arrowLength: number; noteFontSize: number; valueFontSize: number}
> = {
  1: {lineWidth: 1.75, arrowLength: 8, noteFontSize: 10.5, valueFontSize: 11},
  2: {lineWidth: 3, arrowLength: 11, noteFontSize: 13, valueFontSize: 13},
  3: {lineWidth: 5, arrowLength: 14, noteFontSize: 18, valueFontSize: 14.5},
};

/** In multiples of the font size. */
export const LABEL_METRICS = {lineHeightEm: 1.45, paddingXEm: 0.7, paddingYEm: 0.2} as const;

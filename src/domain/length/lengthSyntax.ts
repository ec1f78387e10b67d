export type LengthErrorCode =
  | 'empty'
  | 'malformed'
  | 'negative'
  | 'mixedUnitSystems'
  | 'missingUnit'
  | 'ambiguousSeparator'
  | 'ambiguousRemainder'
  | 'metricFraction'
  | 'improperFraction'
  | 'invalidDenominator'
  | 'inchesOverflow'
  | 'fractionalFeetWithInches'
  | 'belowMinimum'
  | 'aboveMaximum';

/** The result of reading one unit system's syntax, before rounding and the range check. */
export type SyntaxResult = {exactMm: number} | {errorCode: LengthErrorCode};

/** Regular expression source for an unsigned number with a decimal point or comma. */
export const DECIMAL_SOURCE = String.raw`\d+[.,]?\d*|[.,]\d+`;
export const DECIMAL_PATTERN = new RegExp(`^(?:${DECIMAL_SOURCE})$`);

/** Matches "2,400" and "2.400", whose separator may mark either thousands or decimals. */
export const THOUSANDS_PATTERN = /^[1-9]\d{0,2}[.,]\d{3}$/;

export function parseDecimal(text: string): number {
  return Number(text.replace(',', '.'));
}

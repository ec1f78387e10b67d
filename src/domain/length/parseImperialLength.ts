import {
  DECIMAL_PATTERN,
  parseDecimal,
  THOUSANDS_PATTERN,
  type LengthErrorCode,
  type SyntaxResult,
} from './lengthSyntax';
import {INCHES_PER_FOOT, MM_PER_FOOT, MM_PER_INCH} from './units';

const FRACTION_PATTERN = /^(?:(\d+)(?: | ?- ?))?(\d+)\/(\d+)$/;
const FEET_AND_INCHES_PATTERN = /^(?:([^'"]+)'(?: ?-(?=.))?)?(?:([^'"]+)"?)?$/;
const TAPE_DENOMINATORS = [2, 4, 8, 16, 32, 64];

/** Reads a decimal, a fraction or a mixed number. */
function parseMixedNumber(text: string): {value: number} | {errorCode: LengthErrorCode} {
  if (text.includes(',') && THOUSANDS_PATTERN.test(text)) {
    return {errorCode: 'ambiguousSeparator'};
  }
  if (DECIMAL_PATTERN.test(text)) {
    return {value: parseDecimal(text)};
  }
  const fraction = FRACTION_PATTERN.exec(text);
  if (!fraction) {
    return {errorCode: /^\d+[ -]\d+( |$)/.test(text) ? 'missingUnit' : 'malformed'};
  }
  const [whole, numerator, denominator] = fraction.slice(1).map(part => Number(part ?? 0));
  if (!TAPE_DENOMINATORS.includes(denominator)) {
    return {errorCode: 'invalidDenominator'};
  }
  return numerator < denominator
    ? {value: whole + numerator / denominator}
    : {errorCode: 'improperFraction'};
}

/** Reads normalized text as feet, inches or both. A number with no unit is inches. */
export function parseImperialLength(text: string): SyntaxResult {
  const match = FEET_AND_INCHES_PATTERN.exec(text);
  if (!match) {
    return {errorCode: 'malformed'};
  }
  const [, feetText, inchesText] = match;
  const feet = parseMixedNumber(feetText?.trim() ?? '0');
  const inches = parseMixedNumber(inchesText?.trim() ?? '0');
  if ('errorCode' in feet) {
    return feet;
  }
  if ('errorCode' in inches) {
    return inches;
  }
  if (inchesText && !Number.isInteger(feet.value)) {
    return {errorCode: 'fractionalFeetWithInches'};
  }
  if (feetText && inches.value >= INCHES_PER_FOOT) {
    return {errorCode: 'inchesOverflow'};
  }
  return {exactMm: feet.value * MM_PER_FOOT + inches.value * MM_PER_INCH};
}

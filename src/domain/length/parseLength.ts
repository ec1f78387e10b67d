import {
  DECIMAL_PATTERN,
  parseDecimal,
  type LengthErrorCode,
  type SyntaxResult,
} from './lengthSyntax';
import {normalizeLengthInput} from './normalizeLengthInput';
import {parseImperialLength} from './parseImperialLength';
import {parseMetricLength} from './parseMetricLength';
import {getUnitSystem, MAX_LENGTH_MM, type LengthUnit, type UnitSystem} from './units';

export type ParsedLength =
  | {isValid: true; valueMm: number; entryUnitSystem: UnitSystem}
  | {isValid: false; errorCode: LengthErrorCode};

/** Above this, a number typed with no unit is more likely to be millimetres. */
const MAX_UNCONFIRMED_LENGTH_MM = 30_000;

/** Below this many inches, a bare number for a wall or ceiling is more likely to be feet. */
const MIN_UNCONFIRMED_INCHES = 36;

function checkRange(
  result: SyntaxResult,
  entryUnitSystem: UnitSystem,
  minimumMm: number,
): ParsedLength {
  if ('errorCode' in result) {
    return {isValid: false, errorCode: result.errorCode};
  }
  // toFixed removes binary representation error, so that an exact half rounds up.
  const valueMm = Math.round(Number(result.exactMm.toFixed(6)));
  if (valueMm < minimumMm) {
    return {isValid: false, errorCode: 'belowMinimum'};
  }
  if (valueMm > MAX_LENGTH_MM) {
    return {isValid: false, errorCode: 'aboveMaximum'};
  }
  return {isValid: true, valueMm, entryUnitSystem};
}

/**
 * Reads a typed length as integer mm. A unit in `input` overrides `defaultUnit`; a bare number in
 * 'ft-in' is inches. Ambiguous input is rejected.
 */
export function parseLength(input: string, defaultUnit: LengthUnit, minimumMm = 1): ParsedLength {
  const text = normalizeLengthInput(input);
  const hasMetricUnit = text.includes('m');
  const hasImperialUnit = /['"]/.test(text);
  if (text === '') {
    return {isValid: false, errorCode: 'empty'};
  }
  if (text.startsWith('-')) {
    return {isValid: false, errorCode: 'negative'};
  }
  if (hasMetricUnit && hasImperialUnit) {
    return {isValid: false, errorCode: 'mixedUnitSystems'};
  }
  if (hasMetricUnit) {
    return checkRange(parseMetricLength(text), 'metric', minimumMm);
  }
  if (hasImperialUnit || getUnitSystem(defaultUnit) === 'imperial') {
    return checkRange(parseImperialLength(text), 'imperial', minimumMm);
  }
  return checkRange(parseMetricLength(text + defaultUnit), 'metric', minimumMm);
}

/**
 * Returns `input` read as millimetres if it is a bare number that exceeds 30 m in `defaultUnit`,
 * so that the user can choose between the two. Returns null otherwise.
 */
export function getMillimetreAlternative(input: string, defaultUnit: LengthUnit): number | null {
  const text = normalizeLengthInput(input);
  if (defaultUnit === 'mm' || !DECIMAL_PATTERN.test(text)) {
    return null;
  }
  const parsed = parseLength(text, defaultUnit);
  const isLong = parsed.isValid
    ? parsed.valueMm > MAX_UNCONFIRMED_LENGTH_MM
    : parsed.errorCode === 'aboveMaximum';
  const alternativeMm = Math.round(parseDecimal(text));
  return isLong && alternativeMm <= MAX_LENGTH_MM ? alternativeMm : null;
}

/** Returns `input` read as feet, in mm, if it is a small bare number that 'ft-in' reads as inches. Returns null otherwise. */
export function getFeetAlternative(input: string, defaultUnit: LengthUnit): number | null {
  const text = normalizeLengthInput(input);
  const isAmbiguous =
    defaultUnit === 'ft-in' &&
    DECIMAL_PATTERN.test(text) &&
    parseDecimal(text) < MIN_UNCONFIRMED_INCHES;
  const parsed = parseLength(`${text}'`, defaultUnit);
  return isAmbiguous && parsed.isValid ? parsed.valueMm : null;
}

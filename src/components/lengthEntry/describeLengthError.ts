import {formatLength} from '../../domain/length/formatLength';
import type {LengthErrorCode} from '../../domain/length/lengthSyntax';
import {isMetricUnit, MAX_LENGTH_MM, type LengthUnit} from '../../domain/length/units';

const SYNTAX_MESSAGES: Record<Exclude<LengthErrorCode, 'belowMinimum' | 'aboveMaximum'>, string> = {
  empty: 'Type a length first.',
  malformed: `That isn’t one length. Try 2.4 m or 7' 10 1/2".`,
  negative: 'A length can’t be negative.',
  mixedUnitSystems: 'Use metric or imperial, not both.',
  missingUnit: `Mark the feet and inches, as in 5' 6".`,
  ambiguousSeparator:
    'Is that thousands or a decimal? Leave the separator out, or use fewer decimals.',
  ambiguousRemainder: 'Is the last digit tenths or centimetres? Write it as 3.5 m or 3.05 m.',
  metricFraction: 'Fractions are for inches. Add " or use a decimal.',
  improperFraction: 'The fraction must be less than 1. Is a space missing?',
  invalidDenominator: 'Use a tape fraction: halves, quarters, 8ths, 16ths, 32nds or 64ths.',
  inchesOverflow: 'Inches after feet must be under 12.',
  fractionalFeetWithInches: 'Use whole feet when inches follow.',
};

/** `suggestion` is another plausible interpretation of the input. */
export function describeLengthError(
  errorCode: LengthErrorCode,
  unit: LengthUnit,
  suggestion?: string,
): string {
  switch (errorCode) {
    case 'belowMinimum':
      return `The shortest length is ${formatLength(1, isMetricUnit(unit) ? 'mm' : unit)}.`;
    case 'aboveMaximum': {
      const message = `That’s over ${isMetricUnit(unit) ? '200 m' : formatLength(MAX_LENGTH_MM, unit)}.`;
      return suggestion ? `${message} Did you mean ${suggestion}?` : message;
    }
    default:
      return SYNTAX_MESSAGES[errorCode];
  }
}

import {DECIMAL_SOURCE, parseDecimal} from '../length/lengthSyntax';

const NUMBER_AND_UNIT_PATTERN = new RegExp(`^(${DECIMAL_SOURCE})(.*)$`);

function normalizeUnit(text: string): string {
  return text
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[\s.]/g, '')
    .replace(/^sq(m|ft)/, (_match, unit: string) => `${unit}2`)
    .replace('per', '/')
    .replace(/lit(re|er)$/, 'l')
    .replace(/(us)?gal(lon)?$/, 'gal');
}

/**
 * Reads a number with a decimal point or comma, optionally followed by `unitSymbol` or by the part
 * of it before a slash. Returns NaN for anything else, including another unit.
 */
export function parseQuantityNumber(input: string, unitSymbol: string): number {
  const match = NUMBER_AND_UNIT_PATTERN.exec(input.trim());
  const unit = normalizeUnit(unitSymbol);
  const acceptedSuffixes = ['', unit, unit.split('/')[0]];
  return match && acceptedSuffixes.includes(normalizeUnit(match[2])) ? parseDecimal(match[1]) : NaN;
}

import {DECIMAL_SOURCE, parseDecimal, THOUSANDS_PATTERN, type SyntaxResult} from './lengthSyntax';
import {MM_PER_METRIC_UNIT, type MetricUnit} from './units';

const SINGLE_UNIT_PATTERN = new RegExp(`^(${DECIMAL_SOURCE}) ?(m|cm|mm)$`);
const GROUPED_MM_PATTERN = /^(\d{1,3}) (\d{3}) ?mm$/;
const COMPOUND_PATTERN = new RegExp(String.raw`^(\d+) ?m ?(${DECIMAL_SOURCE}) ?(cm|mm)$`);
const INFIX_PATTERN = /^(\d+) ?m ?(\d{1,3})$/;

/** Reads normalized text that has a metric unit: "3.25 m", "1 020 mm", "3 m 25 cm" or "3m25". */
export function parseMetricLength(text: string): SyntaxResult {
  const singleUnit = SINGLE_UNIT_PATTERN.exec(text);
  if (singleUnit) {
    const [, number, unit] = singleUnit;
    // Thousands of metres are out of range, so in metres the separator can only be decimal.
    if (unit !== 'm' && THOUSANDS_PATTERN.test(number)) {
      return {errorCode: 'ambiguousSeparator'};
    }
    return {exactMm: parseDecimal(number) * MM_PER_METRIC_UNIT[unit as MetricUnit]};
  }

  const grouped = GROUPED_MM_PATTERN.exec(text);
  if (grouped) {
    return {exactMm: Number(grouped[1] + grouped[2])};
  }

  const compound = COMPOUND_PATTERN.exec(text);
  if (compound) {
    const [, metres, remainder, unit] = compound;
    const remainderMm = parseDecimal(remainder) * MM_PER_METRIC_UNIT[unit as MetricUnit];
    return remainderMm < 1000
      ? {exactMm: Number(metres) * 1000 + remainderMm}
      : {errorCode: 'malformed'};
  }

  const infix = INFIX_PATTERN.exec(text);
  if (infix) {
    const [, metres, decimals] = infix;
    // "3m5" may mean 3.5 m or 3.05 m.
    return decimals.length === 1
      ? {errorCode: 'ambiguousRemainder'}
      : {exactMm: Number(`${metres}.${decimals}`) * 1000};
  }

  return {errorCode: text.includes('/') ? 'metricFraction' : 'malformed'};
}

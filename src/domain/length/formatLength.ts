import {
  INCHES_PER_FOOT,
  isMetricUnit,
  MM_PER_METRIC_UNIT,
  MM_PER_SIXTEENTH,
  type LengthUnit,
  type MetricUnit,
} from './units';

const DECIMAL_COUNTS: Record<MetricUnit, number> = {m: 3, cm: 1, mm: 0};
const SIXTEENTHS_PER_FOOT = INCHES_PER_FOOT * 16;

/** Formats 1 to 15 sixteenths as a reduced fraction. */
export function formatSixteenths(sixteenthCount: number): string {
  const divisor = [8, 4, 2].find(candidate => sixteenthCount % candidate === 0) ?? 1;
  return `${sixteenthCount / divisor}/${16 / divisor}`;
}

/** Formats `valueMm` to the nearest millimetre or sixteenth of an inch. */
export function formatLength(valueMm: number, unit: LengthUnit): string {
  if (isMetricUnit(unit)) {
    return `${(Math.round(valueMm) / MM_PER_METRIC_UNIT[unit]).toFixed(DECIMAL_COUNTS[unit])} ${unit}`;
  }
  // Round to sixteenths before splitting, so that 16/16 carries into inches and feet.
  const totalSixteenths = Math.round(valueMm / MM_PER_SIXTEENTH);
  const feet = unit === 'ft-in' ? Math.floor(totalSixteenths / SIXTEENTHS_PER_FOOT) : 0;
  const inches = Math.floor(totalSixteenths / 16) - feet * INCHES_PER_FOOT;
  const sixteenths = totalSixteenths % 16;

  if (totalSixteenths > 0 && totalSixteenths < 16) {
    return `${formatSixteenths(sixteenths)}"`;
  }
  const feetText = feet > 0 ? `${feet}' ` : '';
  const fractionText = sixteenths > 0 ? ` ${formatSixteenths(sixteenths)}` : '';
  return `${feetText}${inches}${fractionText}"`;
}

/** Prefixes a formatted value with "≈" if it is an estimate. */
export function markEstimate(text: string, isEstimate: boolean): string {
  return isEstimate ? `≈ ${text}` : text;
}

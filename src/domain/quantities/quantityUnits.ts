import {MM2_PER_AREA_UNIT, MM_PER_FOOT, type UnitSystem} from '../length/units';

// Areas are integer mm², so an exact quotient can exceed its whole number by this fraction.
const RELATIVE_TOLERANCE = 1e-6;

export const PAINT_UNITS: Record<UnitSystem, {symbol: string; litres: number}> = {
  metric: {symbol: 'L', litres: 1},
  imperial: {symbol: 'US gal', litres: 3.785411784},
};

const VOLUME_UNITS: Record<UnitSystem, {symbol: string; mm3: number}> = {
  metric: {symbol: 'm³', mm3: 1000 ** 3},
  imperial: {symbol: 'ft³', mm3: MM_PER_FOOT ** 3},
};

/** Rounds up to a whole number, ignoring an excess that is only rounding error. */
export function roundUpQuantity(quantity: number): number {
  return Math.ceil(quantity * (1 - RELATIVE_TOLERANCE));
}

/** Returns the mm² per litre in 1 m² per litre, or in 1 ft² per US gallon. */
export function getPaintCoverageUnit(unitSystem: UnitSystem): number {
  return MM2_PER_AREA_UNIT[unitSystem] / PAINT_UNITS[unitSystem].litres;
}

/** Formats `litres` in litres or US gallons, rounded up to a tenth. */
export function formatPaintVolume(litres: number, unitSystem: UnitSystem): string {
  const unit = PAINT_UNITS[unitSystem];
  return `${(roundUpQuantity((10 * litres) / unit.litres) / 10).toFixed(1)} ${unit.symbol}`;
}

export function formatRoomVolume(volumeMm3: number, unitSystem: UnitSystem): string {
  const unit = VOLUME_UNITS[unitSystem];
  return `${(volumeMm3 / unit.mm3).toFixed(2)} ${unit.symbol}`;
}

/** Formats an entered number with at most three decimals and no trailing zeros. */
export function formatInputNumber(value: number): string {
  return String(Number(value.toFixed(3)));
}

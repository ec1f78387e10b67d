import {MM2_PER_AREA_UNIT, type UnitSystem} from './units';

export const AREA_UNIT_SYMBOLS: Record<UnitSystem, string> = {metric: 'm²', imperial: 'ft²'};

/** Formats `areaMm2` in m² or ft² with two decimals and no unit symbol. */
export function formatAreaNumber(areaMm2: number, unitSystem: UnitSystem): string {
  // toFixed alone would round 1.005 down, because of its binary representation.
  const hundredths = Math.round((areaMm2 * 100) / MM2_PER_AREA_UNIT[unitSystem]);
  return (hundredths / 100).toFixed(2);
}

export function formatArea(areaMm2: number, unitSystem: UnitSystem): string {
  return `${formatAreaNumber(areaMm2, unitSystem)} ${AREA_UNIT_SYMBOLS[unitSystem]}`;
}

import {sumNumbers} from '../../utils/sumNumbers';
import {MM_PER_SIXTEENTH, type UnitSystem} from './units';

export const READING_SOURCES = ['laser', 'manual'] as const;
export type ReadingSource = (typeof READING_SOURCES)[number];

export interface StoredLength {
  /** Integer millimetres. */
  valueMm: number;
  /** The unit system that the value was typed in; null for a laser reading. */
  entryUnitSystem: UnitSystem | null;
}

/** A length as it arrives from the laser or the keypad. */
export interface MeasuredLength extends StoredLength {
  source: ReadingSource;
  deviceId: string | null;
}

/**
 * Returns the length to calculate with. A length typed in imperial is restored to its exact
 * sixteenth, so that rounding to integer mm does not accumulate in totals and areas.
 */
export function getExactLengthMm({valueMm, entryUnitSystem}: StoredLength): number {
  return entryUnitSystem === 'imperial'
    ? Math.round(valueMm / MM_PER_SIXTEENTH) * MM_PER_SIXTEENTH
    : valueMm;
}

export function sumLengthsMm(lengths: readonly StoredLength[]): number {
  return sumNumbers(lengths.map(getExactLengthMm));
}

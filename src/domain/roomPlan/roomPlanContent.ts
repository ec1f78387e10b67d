import type {Point} from '../geometry/point';
import type {ReadingSource, StoredLength} from '../length/measuredLength';
import type {UnitSystem} from '../length/units';
import type {QuantityInputs} from '../quantities/quantityInputs';

export const OPENING_KINDS = ['door', 'window'] as const;
export type OpeningKind = (typeof OPENING_KINDS)[number];

export interface Wall {
  id: string;
  /** The wall's ends in the last outline that solved. */
  startVertex: Point;
  endVertex: Point;
  /** The measured length; null while the wall is unmeasured. */
  lengthMm: number | null;
  readingSource: ReadingSource | null;
  entryUnitSystem: UnitSystem | null;
}

export interface Opening {
  id: string;
  wallId: string;
  kind: OpeningKind;
  widthMm: number;
  /** From the wall's start vertex to the opening's near edge. */
  offsetMm: number;
  entryUnitSystem: UnitSystem | null;
  height?: StoredLength;
}

export interface RoomPlanContent {
  type: 'roomplan';
  /** The vertices as drawn, in pt. */
  sketch: Point[];
  /** Wall i runs from sketch vertex i to vertex i + 1. Empty while the sketch is open. */
  walls: Wall[];
  openings: Opening[];
  quantityInputs?: QuantityInputs;
}

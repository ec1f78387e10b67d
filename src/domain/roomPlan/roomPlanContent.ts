import type {Point} from '../geometry/point';
import type {ReadingSource, StoredLength} from '../length/measuredLength';
import type {UnitSystem} from '../length/units';
import type {QuantityInputs} from '../quantities/quantityInputs';

export const OPENING_KINDS = ['door', 'window'] as const;
export type OpeningKind = (typeof OPENING_KINDS)[number];

export const DOOR_HINGES = ['start', 'end'] as const;
export const SWING_DIRECTIONS = ['inward', 'outward'] as const;

export interface DoorSwing {
  /** The hinged jamb: the one nearer the wall's start vertex, or the one nearer its end vertex. */
  hinge: (typeof DOOR_HINGES)[number];
  direction: (typeof SWING_DIRECTIONS)[number];
}

export const DEFAULT_DOOR_SWING: DoorSwing = {hinge: 'start', direction: 'inward'};

export interface Wall {
  id: string;
  /** The wall's ends in the last outline that solved, in mm. */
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
  /** Doors only; defaults to DEFAULT_DOOR_SWING. */
  swing?: DoorSwing;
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

export const EMPTY_ROOM_PLAN_CONTENT: RoomPlanContent = {
  type: 'roomplan',
  sketch: [],
  walls: [],
  openings: [],
};

export function getOutlineVertices(content: RoomPlanContent): Point[] {
  return content.walls.map(wall => wall.startVertex);
}

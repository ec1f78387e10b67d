import {hasCapsuleOverlap, type Capsule} from '../../../domain/geometry/capsule';
import type {Point} from '../../../domain/geometry/point';
import {translatePoint, type Segment} from '../../../domain/geometry/segment';
import {estimateWidthEm} from '../../../utils/estimateText';
import {getSwingArea, getWallBody, type PlanGeometry} from './planGeometry';
import {LABEL_HEIGHT} from './planMetrics';

export interface PlanLabel {
  text: string;
  fontSize: number;
  /** The text reads from the plate's start to its end. */
  plate: Capsule;
}

export interface WallLabel extends PlanLabel {
  wallIndex: number;
  /** A ticked dimension line through the label, or a leader from the label to its wall. */
  line: Segment & {kind: 'dimension' | 'leader'};
}

const PLATE_PADDING = 3;
const MIN_CLEARANCE = 1.5;

/** Returns a label centred on `center` that reads along the unit vector `direction`. */
export function createLabel(
  text: string,
  fontSize: number,
  center: Point,
  direction: Point = {x: 1, y: 0},
): PlanLabel {
  const radius = LABEL_HEIGHT / 2;
  const halfLength = Math.max(0, (estimateWidthEm(text) * fontSize) / 2 + PLATE_PADDING - radius);
  return {
    text,
    fontSize,
    plate: {
      start: translatePoint(center, direction, -halfLength),
      end: translatePoint(center, direction, halfLength),
      radius,
    },
  };
}

/** Returns the walls and door swings, which no label may cover. */
export function getObstacles({walls, openings}: PlanGeometry): Capsule[] {
  return [
    ...walls.map(getWallBody),
    ...openings.flatMap(({leaf}) => (leaf ? getSwingArea(leaf) : [])),
  ];
}

export function isLabelClear({plate}: PlanLabel, obstacles: readonly Capsule[]): boolean {
  const paddedPlate = {...plate, radius: plate.radius + MIN_CLEARANCE};
  return !obstacles.some(obstacle => hasCapsuleOverlap(paddedPlate, obstacle));
}

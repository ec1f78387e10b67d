import {isCapsuleInside} from '../../../domain/geometry/capsule';
import {scalePoint, type Point, type Size} from '../../../domain/geometry/point';
import {
  getDirection,
  getMidpoint,
  getSegmentLength,
  translatePoint,
  translateSegment,
} from '../../../domain/geometry/segment';
import {getWallName} from '../../../domain/roomPlan/getWallName';
import type {PlanGeometry, WallFace} from './planGeometry';
import {createLabel, getObstacles, isLabelClear, type WallLabel} from './planLabel';
import {DIMENSION_OFFSET, LABEL_FONT_SIZE, LABEL_HEIGHT, WALL_THICKNESS} from './planMetrics';

const OUTSIDE_OFFSET = WALL_THICKNESS + DIMENSION_OFFSET;
const INSIDE_OFFSET = -DIMENSION_OFFSET;
const ROW_SPACING = LABEL_HEIGHT + 2;
/** A shorter wall shows only its name. */
const MIN_DIMENSIONED_LENGTH = 28;

// Candidate positions, in order of preference: distances along the outward normal, and along the wall.
const DIMENSION_OFFSETS = [OUTSIDE_OFFSET, INSIDE_OFFSET];
const NAME_OFFSETS = [
  OUTSIDE_OFFSET,
  INSIDE_OFFSET,
  OUTSIDE_OFFSET + ROW_SPACING,
  INSIDE_OFFSET - ROW_SPACING,
];
const SHIFTS = [0, 8, -8, 16, -16, 24, -24, 36, -36];

/** Returns the direction along `wall` that reads left to right, or bottom to top if it is nearly vertical. */
function getReadingDirection(wall: WallFace): Point {
  const direction = getDirection(wall);
  const isReversed = Math.abs(direction.x) < 0.1 ? direction.y > 0 : direction.x < 0;
  return scalePoint(direction, isReversed ? -1 : 1);
}

function getDimensionCandidates(wall: WallFace, wallIndex: number, text: string): WallLabel[] {
  const wallLength = getSegmentLength(wall);
  if (wallLength < MIN_DIMENSIONED_LENGTH) {
    return [];
  }
  const direction = getReadingDirection(wall);
  const textDirection = text === getWallName(wallIndex) ? undefined : direction;
  return SHIFTS.filter(shift => Math.abs(shift) <= wallLength / 3).flatMap(shift =>
    DIMENSION_OFFSETS.map((offset): WallLabel => {
      const line = translateSegment(wall, wall.outwardNormal, offset);
      const center = translatePoint(getMidpoint(line), direction, shift);
      return {
        ...createLabel(text, LABEL_FONT_SIZE, center, textDirection),
        wallIndex,
        line: {...line, kind: 'dimension'},
      };
    }),
  );
}

function getNameCandidates(wall: WallFace, wallIndex: number): WallLabel[] {
  const midpoint = getMidpoint(wall);
  const direction = getDirection(wall);
  return NAME_OFFSETS.flatMap(offset =>
    SHIFTS.map((shift): WallLabel => {
      const center = translatePoint(
        translatePoint(midpoint, wall.outwardNormal, offset),
        direction,
        shift,
      );
      return {
        ...createLabel(getWallName(wallIndex), LABEL_FONT_SIZE, center),
        wallIndex,
        line: {start: center, end: midpoint, kind: 'leader'},
      };
    }),
  );
}

/**
 * Positions one of `texts` beside each wall, inside `size` and clear of walls, doors and other
 * labels. Every wall first gets its name alone, which is then widened to its text where that fits.
 * A wall with no space even for its name has no label.
 */
export function layOutWallLabels(
  geometry: PlanGeometry,
  texts: readonly string[],
  size: Size,
): WallLabel[] {
  const {walls} = geometry;
  const bounds = {x: 0, y: 0, ...size};
  const fixedObstacles = getObstacles(geometry);
  let labels: WallLabel[] = [];

  const applyFirstClearCandidate = (wallIndex: number, candidates: WallLabel[]) => {
    const otherLabels = labels.filter(label => label.wallIndex !== wallIndex);
    const obstacles = [...otherLabels.map(label => label.plate), ...fixedObstacles];
    const label = candidates.find(
      candidate => isCapsuleInside(candidate.plate, bounds) && isLabelClear(candidate, obstacles),
    );
    if (label) {
      labels = [...otherLabels, label];
    }
  };

  const shortestFirst = [...walls.keys()].sort(
    (first, second) => getSegmentLength(walls[first]) - getSegmentLength(walls[second]),
  );
  for (const wallIndex of shortestFirst) {
    applyFirstClearCandidate(wallIndex, getNameCandidates(walls[wallIndex], wallIndex));
  }
  for (const wallIndex of shortestFirst.reverse()) {
    applyFirstClearCandidate(
      wallIndex,
      getDimensionCandidates(walls[wallIndex], wallIndex, texts[wallIndex]),
    );
  }
  return labels;
}

import {hasCapsuleOverlap, isCapsuleInside, type Capsule} from '../../../domain/geometry/capsule';
import {scalePoint, type Point, type Size} from '../../../domain/geometry/point';
import type {Rectangle} from '../../../domain/geometry/rectangle';
import {
  getDirection,
  getMidpoint,
  getSegmentLength,
  translatePoint,
  translateSegment,
  type Segment,
} from '../../../domain/geometry/segment';
import {getWallName} from '../../../domain/roomPlan/getWallName';
import type {PlanGeometry, WallFace} from './planGeometry';
import {createLabel, getObstacles, isLabelClear, type WallLabel} from './planLabel';
import {DIMENSION_OFFSET, LABEL_FONT_SIZE, WALL_THICKNESS} from './planMetrics';

/** A shorter wall shows only its name. */
const MIN_DIMENSIONED_LENGTH = 28;

// Candidate positions, in order of preference: distances along the outward normal, and along the wall.
const DIMENSION_OFFSETS = [WALL_THICKNESS + DIMENSION_OFFSET, -DIMENSION_OFFSET];
const NAME_OFFSETS = [DIMENSION_OFFSET, 14, 30, 44].flatMap(offset => [
  WALL_THICKNESS + offset,
  -offset,
]);
const SHIFTS = [0, 8, -8, 16, -16, 24, -24, 36, -36];

/** Returns the direction along `wall` that reads left to right, or bottom to top if it is nearly vertical. */
function getReadingDirection(wall: WallFace): Point {
  const direction = getDirection(wall);
  const isReversed = Math.abs(direction.x) < 0.1 ? direction.y > 0 : direction.x < 0;
  return scalePoint(direction, isReversed ? -1 : 1);
}

// The candidates are generated lazily, because most walls take one of the first few.

function* generateDimensionCandidates(
  wall: WallFace,
  wallIndex: number,
  text: string,
): Iterable<WallLabel> {
  const direction = getReadingDirection(wall);
  const textDirection = text === getWallName(wallIndex) ? undefined : direction;
  const maxShift = getSegmentLength(wall) / 3;
  for (const shift of SHIFTS.filter(candidate => Math.abs(candidate) <= maxShift)) {
    for (const offset of DIMENSION_OFFSETS) {
      const line = translateSegment(wall, wall.outwardNormal, offset);
      const center = translatePoint(getMidpoint(line), direction, shift);
      yield {
        ...createLabel(text, LABEL_FONT_SIZE, center, textDirection),
        wallIndex,
        line: {...line, kind: 'dimension'},
      };
    }
  }
}

function* generateNameCandidates(wall: WallFace, wallIndex: number): Iterable<WallLabel> {
  const name = getWallName(wallIndex);
  const midpoint = getMidpoint(wall);
  for (const shift of SHIFTS) {
    const pointOnWall = translatePoint(midpoint, getDirection(wall), shift);
    for (const offset of NAME_OFFSETS) {
      const center = translatePoint(pointOnWall, wall.outwardNormal, offset);
      yield {
        ...createLabel(name, LABEL_FONT_SIZE, center),
        wallIndex,
        line: {start: center, end: midpoint, kind: 'leader'},
      };
    }
  }
}

/** Returns true if `label` has a leader that crosses the plate or the leader of `other`. */
function hasLeaderAcross({line}: WallLabel, other: WallLabel): boolean {
  return (
    line.kind === 'leader' &&
    (hasCapsuleOverlap(getLineArea(line), other.plate) ||
      (other.line.kind === 'leader' &&
        hasCapsuleOverlap(getLineArea(line), getLineArea(other.line))))
  );
}

function getLineArea({start, end}: Segment): Capsule {
  return {start, end, radius: 0};
}

function findClearLabel(
  candidates: Iterable<WallLabel>,
  otherLabels: readonly WallLabel[],
  fixedObstacles: readonly Capsule[],
  bounds: Rectangle,
): WallLabel | null {
  const obstacles = [...otherLabels.map(label => label.plate), ...fixedObstacles];
  // A name with a crossed leader is better than no name.
  let fallback: WallLabel | null = null;
  for (const candidate of candidates) {
    if (isCapsuleInside(candidate.plate, bounds) && isLabelClear(candidate, obstacles)) {
      if (
        !otherLabels.some(
          other => hasLeaderAcross(candidate, other) || hasLeaderAcross(other, candidate),
        )
      ) {
        return candidate;
      }
      if (candidate.line.kind === 'leader') {
        fallback ??= candidate;
      }
    }
  }
  return fallback;
}

/**
 * Positions one of `texts` beside each wall, inside `size` and clear of walls, doors and other
 * labels. Every wall first gets its name alone, which is then widened to its text where that fits.
 * A wall has no label if its middle is outside `size`, or if there is no space even for its name.
 */
export function layOutWallLabels(
  geometry: PlanGeometry,
  texts: readonly string[],
  size: Size,
): WallLabel[] {
  const bounds = {x: 0, y: 0, ...size};
  const fixedObstacles = getObstacles(geometry);
  let labels: WallLabel[] = [];

  const replaceLabel = (wallIndex: number, candidates: Iterable<WallLabel>) => {
    const otherLabels = labels.filter(label => label.wallIndex !== wallIndex);
    const label = findClearLabel(candidates, otherLabels, fixedObstacles, bounds);
    if (label) {
      labels = [...otherLabels, label];
    }
  };

  const shortestFirst = geometry.walls
    .map((wall, wallIndex) => ({
      wall,
      wallIndex,
      length: getSegmentLength(wall),
      midpoint: getMidpoint(wall),
    }))
    .filter(({midpoint}) => isCapsuleInside({start: midpoint, end: midpoint, radius: 0}, bounds))
    .sort((first, second) => first.length - second.length);
  for (const {wall, wallIndex} of shortestFirst) {
    replaceLabel(wallIndex, generateNameCandidates(wall, wallIndex));
  }
  const longestFirst = shortestFirst
    .filter(({length}) => length >= MIN_DIMENSIONED_LENGTH)
    .reverse();
  for (const {wall, wallIndex} of longestFirst) {
    replaceLabel(wallIndex, generateDimensionCandidates(wall, wallIndex, texts[wallIndex]));
  }
  return labels;
}

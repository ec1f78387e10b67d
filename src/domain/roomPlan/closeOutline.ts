import {clampNumber} from '../../utils/clampNumber';
import {addPoints, type Point} from '../geometry/point';

/** A wall as the least-squares adjustment sees it. */
export interface AdjustableWall {
  lengthMm: number;
  directionRad: number;
  snappedDirectionRad: number;
  isLengthFixed: boolean;
  isOblique: boolean;
}

// A larger weight absorbs more of the gap: unmeasured lengths first, right angles last.
const FREE_LENGTH_WEIGHT = 1_000_000;
const OBLIQUE_DIRECTION_WEIGHT = 100;
const SQUARE_DIRECTION_WEIGHT = 1;

const MAX_ITERATION_COUNT = 50;
const CONVERGED_GAP_MM = 0.01;
/** The largest relative length change or rotation (rad) per iteration. It keeps lengths positive. */
const MAX_STEP = 0.5;
/** An oblique wall can turn this far from its drawn direction without adding to the closure gap. */
const OBLIQUE_TOLERANCE_RAD = (10 * Math.PI) / 180;
const ORIGIN: Point = {x: 0, y: 0};

function getWallVector({lengthMm, directionRad}: AdjustableWall): Point {
  return {x: lengthMm * Math.cos(directionRad), y: lengthMm * Math.sin(directionRad)};
}

function getGapVector(walls: readonly AdjustableWall[]): Point {
  return walls.map(getWallVector).reduce(addPoints, ORIGIN);
}

function getGapMm(walls: readonly AdjustableWall[]): number {
  const {x, y} = getGapVector(walls);
  return Math.hypot(x, y);
}

function getWeights(wall: AdjustableWall) {
  return {
    lengthWeight: wall.isLengthFixed ? 0 : FREE_LENGTH_WEIGHT,
    directionWeight: wall.isOblique ? OBLIQUE_DIRECTION_WEIGHT : SQUARE_DIRECTION_WEIGHT,
  };
}

/** Solves the 2 × 2 normal equations of the closure constraint. Returns null if they are singular. */
function solveLagrangeMultipliers(walls: readonly AdjustableWall[]): Point | null {
  const matrix = {xx: 0, xy: 0, yy: 0};
  for (const wall of walls) {
    const {x, y} = getWallVector(wall);
    const {lengthWeight, directionWeight} = getWeights(wall);
    matrix.xx += lengthWeight * x * x + directionWeight * y * y;
    matrix.xy += (lengthWeight - directionWeight) * x * y;
    matrix.yy += lengthWeight * y * y + directionWeight * x * x;
  }
  const determinant = matrix.xx * matrix.yy - matrix.xy ** 2;
  const gap = getGapVector(walls);
  return determinant > 0
    ? {
        x: (matrix.xy * gap.y - matrix.yy * gap.x) / determinant,
        y: (matrix.xy * gap.x - matrix.xx * gap.y) / determinant,
      }
    : null;
}

function applyCorrections(walls: readonly AdjustableWall[], multipliers: Point): AdjustableWall[] {
  const corrections = walls.map(wall => {
    const {x, y} = getWallVector(wall);
    const {lengthWeight, directionWeight} = getWeights(wall);
    return {
      lengthRatio: lengthWeight * (x * multipliers.x + y * multipliers.y),
      rotationRad: directionWeight * (x * multipliers.y - y * multipliers.x),
    };
  });
  const largestCorrection = Math.max(
    ...corrections.map(({lengthRatio, rotationRad}) =>
      Math.max(Math.abs(lengthRatio), Math.abs(rotationRad)),
    ),
  );
  const stepFactor = Math.min(1, MAX_STEP / largestCorrection);
  return walls.map((wall, index) => ({
    ...wall,
    lengthMm: wall.lengthMm * (1 + stepFactor * corrections[index].lengthRatio),
    directionRad: wall.directionRad + stepFactor * corrections[index].rotationRad,
  }));
}

/** Closes the outline by weighted least squares. Returns null if the iteration does not converge. */
export function closeOutline(initialWalls: AdjustableWall[]): AdjustableWall[] | null {
  let walls = initialWalls;
  for (let iterationIndex = 0; iterationIndex < MAX_ITERATION_COUNT; iterationIndex += 1) {
    if (getGapMm(walls) < CONVERGED_GAP_MM) {
      return walls;
    }
    const multipliers = solveLagrangeMultipliers(walls);
    if (!multipliers) {
      return null;
    }
    walls = applyCorrections(walls, multipliers);
  }
  return null;
}

/** Returns the gap that remains when every wall is turned back to a plausible direction. */
export function getClosureGapMm(walls: readonly AdjustableWall[]): number {
  return getGapMm(
    walls.map(wall => {
      const toleranceRad = wall.isOblique ? OBLIQUE_TOLERANCE_RAD : 0;
      const rotationRad = clampNumber(
        wall.directionRad - wall.snappedDirectionRad,
        -toleranceRad,
        toleranceRad,
      );
      return {...wall, directionRad: wall.snappedDirectionRad + rotationRad};
    }),
  );
}

/** Returns each wall's start vertex, with the first at the origin. */
export function accumulateVertices(walls: readonly AdjustableWall[]): Point[] {
  const vertices = [ORIGIN];
  walls.slice(0, -1).forEach((wall, index) => {
    vertices.push(addPoints(vertices[index], getWallVector(wall)));
  });
  return vertices;
}

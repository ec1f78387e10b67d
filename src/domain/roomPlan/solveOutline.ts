import {sumNumbers} from '../../utils/sumNumbers';
import {scalePoint, type Point} from '../geometry/point';
import {getSignedArea, isSimplePolygon} from '../geometry/polygon';
import {accumulateVertices, closeOutline, getClosureGapMm} from './closeOutline';
import {isRightAngled, snapSketch, type SnappedWall} from './snapSketch';

/** A derived length follows exactly from the measured ones; an estimated one depends on the sketch. */
export type LengthBasis = 'measured' | 'derived' | 'estimated';

export interface WallLength {
  lengthMm: number;
  basis: LengthBasis;
}

interface ScaledOutline {
  status: 'scaled';
  /** In mm. */
  vertices: Point[];
  wallLengths: WallLength[];
  areaMm2: number;
  isEstimate: boolean;
  /** The distance by which the lengths fail to close the sketched shape. */
  gapMm: number;
}

interface ClosureError {
  status: 'closureError';
  /** Null if the lengths do close, but only by crossing or collapsing walls. */
  gapMm: number | null;
}

export type OutlineSolution = ScaledOutline | ClosureError | {status: 'unmeasured'};

/** One entry per wall; null for an unmeasured wall. */
export type MeasuredLengthsMm = readonly (number | null)[];

/** A larger gap is shown to the user and makes the area an estimate. */
export const NEGLIGIBLE_GAP_MM = 50;
const MAX_GAP_TO_PERIMETER_RATIO = 0.02;
const MIN_WALL_LENGTH_MM = 1;

/** Returns the total measured length divided by the drawn length of the same walls. */
export function getScaleMmPerPt(
  walls: readonly SnappedWall[],
  lengthsMm: MeasuredLengthsMm,
): number {
  const measuredWalls = walls.filter((_, index) => lengthsMm[index] !== null);
  return (
    sumNumbers(lengthsMm.map(lengthMm => lengthMm ?? 0)) /
    sumNumbers(measuredWalls.map(wall => wall.drawnLengthPt))
  );
}

export function getPerimeterMm(walls: readonly {lengthMm: number}[]): number {
  return sumNumbers(walls.map(wall => wall.lengthMm));
}

/**
 * In a right-angled sketch, returns the length of wall `wallIndex` that closes its axis, or null if
 * a parallel wall is unmeasured too. In a rectangle this mirrors the opposite wall.
 */
function deriveLengthMm(
  walls: readonly SnappedWall[],
  lengthsMm: MeasuredLengthsMm,
  wallIndex: number,
): number | null {
  const {axis, directionRad} = walls[wallIndex];
  let derivedMm = 0;
  for (const [index, wall] of walls.entries()) {
    if (index !== wallIndex && wall.axis === axis) {
      const lengthMm = lengthsMm[index];
      if (lengthMm === null) {
        return null;
      }
      derivedMm -= lengthMm * Math.sign(Math.cos(wall.directionRad - directionRad));
    }
  }
  return derivedMm;
}

function getInitialLengths(
  walls: readonly SnappedWall[],
  lengthsMm: MeasuredLengthsMm,
): WallLength[] {
  const scaleMmPerPt = getScaleMmPerPt(walls, lengthsMm);
  const canDerive = isRightAngled(walls);
  return lengthsMm.map((measuredMm, index) => {
    if (measuredMm !== null) {
      return {lengthMm: measuredMm, basis: 'measured'};
    }
    const derivedMm = canDerive ? deriveLengthMm(walls, lengthsMm, index) : null;
    return derivedMm === null
      ? {lengthMm: walls[index].drawnLengthPt * scaleMmPerPt, basis: 'estimated'}
      : {lengthMm: derivedMm, basis: 'derived'};
  });
}

/** Detects lengths that no adjustment can close, and returns the exact shortfall as the gap. */
function findImpossibleLengths(lengths: readonly WallLength[]): ClosureError | null {
  const collapsedWall = lengths.find(
    ({basis, lengthMm}) => basis === 'derived' && lengthMm < MIN_WALL_LENGTH_MM,
  );
  if (collapsedWall) {
    return createShortfallError(-collapsedWall.lengthMm);
  }
  // The polygon inequality: the longest wall is shorter than the others together.
  const shortfallMm =
    2 * Math.max(...lengths.map(length => length.lengthMm)) - getPerimeterMm(lengths);
  return areAllLengthsKnown(lengths) && shortfallMm >= 0 ? createShortfallError(shortfallMm) : null;
}

function createShortfallError(shortfallMm: number): ClosureError {
  return {status: 'closureError', gapMm: shortfallMm >= MIN_WALL_LENGTH_MM ? shortfallMm : null};
}

function areAllLengthsKnown(lengths: readonly WallLength[]): boolean {
  return lengths.every(length => length.basis !== 'estimated');
}

function getAreaMm2(vertices: readonly Point[]): number {
  return Math.round(Math.abs(getSignedArea(vertices)));
}

function hasSketchTopology(vertices: readonly Point[], sketchVertices: readonly Point[]): boolean {
  return getSignedArea(vertices) * getSignedArea(sketchVertices) > 0 && isSimplePolygon(vertices);
}

function fitOutlineToLengths(
  sketchVertices: readonly Point[],
  snappedWalls: readonly SnappedWall[],
  lengths: readonly WallLength[],
): ScaledOutline | ClosureError {
  const initialWalls = snappedWalls.map(({directionRad, axis}, index) => ({
    lengthMm: lengths[index].lengthMm,
    directionRad,
    snappedDirectionRad: directionRad,
    isLengthFixed: lengths[index].basis !== 'estimated',
    isOblique: axis === null,
  }));
  const walls = closeOutline(initialWalls);
  if (!walls) {
    return {status: 'closureError', gapMm: getClosureGapMm(initialWalls)};
  }
  // Three lengths determine a triangle, whatever angles were drawn.
  const isMeasuredTriangle = walls.length === 3 && areAllLengthsKnown(lengths);
  const gapMm = isMeasuredTriangle ? 0 : getClosureGapMm(walls);
  if (gapMm > MAX_GAP_TO_PERIMETER_RATIO * getPerimeterMm(walls)) {
    return {status: 'closureError', gapMm};
  }
  const vertices = accumulateVertices(walls);
  if (
    walls.some(wall => wall.lengthMm < MIN_WALL_LENGTH_MM) ||
    !hasSketchTopology(vertices, sketchVertices)
  ) {
    return {status: 'closureError', gapMm: null};
  }
  const isDetermined =
    isMeasuredTriangle || (isRightAngled(snappedWalls) && areAllLengthsKnown(lengths));
  return {
    status: 'scaled',
    vertices,
    wallLengths: walls.map(({lengthMm}, index) => ({lengthMm, basis: lengths[index].basis})),
    areaMm2: getAreaMm2(vertices),
    isEstimate: !isDetermined || Math.round(gapMm) > NEGLIGIBLE_GAP_MM,
    gapMm,
  };
}

/**
 * Redraws a sketch (a simple polygon, in pt) to the measured lengths, which it never alters.
 * Wall i runs from vertex i to vertex i + 1.
 */
export function solveOutline(
  sketchVertices: readonly Point[],
  lengthsMm: MeasuredLengthsMm,
): OutlineSolution {
  const measuredCount = lengthsMm.filter(lengthMm => lengthMm !== null).length;
  if (measuredCount === 0) {
    return {status: 'unmeasured'};
  }
  const snappedWalls = snapSketch(sketchVertices);
  const wallLengths = getInitialLengths(snappedWalls, lengthsMm);
  if (measuredCount === 1) {
    const scaleMmPerPt = getScaleMmPerPt(snappedWalls, lengthsMm);
    const vertices = sketchVertices.map(vertex => scalePoint(vertex, scaleMmPerPt));
    return {
      status: 'scaled',
      vertices,
      wallLengths,
      areaMm2: getAreaMm2(vertices),
      isEstimate: true,
      gapMm: 0,
    };
  }
  return (
    findImpossibleLengths(wallLengths) ??
    fitOutlineToLengths(sketchVertices, snappedWalls, wallLengths)
  );
}

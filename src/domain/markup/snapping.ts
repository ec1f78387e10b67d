import {getDistance, subtractPoints, type Point} from '../geometry/point';

// Tolerances are in screen points, so zooming in makes every snap finer.
const ENDPOINT_TOLERANCE_PT = 10;
const AXIS_TOLERANCE_PT = 5;
/** About 4°. It limits the snap of a short line. */
const MAX_AXIS_SLOPE = 0.07;
const MIN_EQUAL_SIDE_RATIO = 0.9;

/** Returns the candidate nearest to `point`, if one is within `maxDistance`. */
export function findNearestPoint(
  candidates: readonly Point[],
  point: Point,
  maxDistance: number,
): Point | undefined {
  return candidates
    .filter(candidate => getDistance(candidate, point) <= maxDistance)
    .sort((first, second) => getDistance(first, point) - getDistance(second, point))[0];
}

export function findSnapEndpoint(point: Point, endpoints: readonly Point[]): Point | undefined {
  return findNearestPoint(endpoints, point, ENDPOINT_TOLERANCE_PT);
}

/** Makes the line from `anchor` to `point` horizontal or vertical if it nearly is. */
export function snapToAxis(point: Point, anchor: Point): Point {
  const tolerance = Math.min(AXIS_TOLERANCE_PT, getDistance(anchor, point) * MAX_AXIS_SLOPE);
  return {
    x: Math.abs(point.x - anchor.x) <= tolerance ? anchor.x : point.x,
    y: Math.abs(point.y - anchor.y) <= tolerance ? anchor.y : point.y,
  };
}

/** Equalises nearly equal sides by shortening the longer, which keeps `point` inside the photo. */
export function snapToEqualSides(point: Point, anchor: Point): Point {
  const {x, y} = subtractPoints(point, anchor);
  const shortSide = Math.min(Math.abs(x), Math.abs(y));
  const longSide = Math.max(Math.abs(x), Math.abs(y));
  return shortSide >= longSide * MIN_EQUAL_SIDE_RATIO
    ? {x: anchor.x + Math.sign(x) * shortSide, y: anchor.y + Math.sign(y) * shortSide}
    : point;
}

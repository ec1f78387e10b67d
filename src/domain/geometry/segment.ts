import {
  addPoints,
  getDistance,
  getDistanceToSegment,
  interpolatePoint,
  scalePoint,
  subtractPoints,
  type Point,
} from './point';

export interface Segment {
  start: Point;
  end: Point;
}

/** Segments that come closer than this are treated as touching. */
const CONTACT_TOLERANCE = 1e-6;

export function getMidpoint({start, end}: Segment): Point {
  return interpolatePoint(start, end, 0.5);
}

export function getSegmentLength({start, end}: Segment): number {
  return getDistance(start, end);
}

/** Returns the unit vector from the start of `segment` to its end. */
export function getDirection(segment: Segment): Point {
  return scalePoint(subtractPoints(segment.end, segment.start), 1 / getSegmentLength(segment));
}

/** Moves `point` by `distance` along the unit vector `direction`. */
export function translatePoint(point: Point, direction: Point, distance: number): Point {
  return addPoints(point, scalePoint(direction, distance));
}

export function translateSegment(
  {start, end}: Segment,
  direction: Point,
  distance: number,
): Segment {
  return {
    start: translatePoint(start, direction, distance),
    end: translatePoint(end, direction, distance),
  };
}

export function getCrossProduct(first: Point, second: Point): number {
  return first.x * second.y - first.y * second.x;
}

function hasEndsOnOppositeSides(segment: Segment, line: Segment): boolean {
  const getSide = (point: Point) =>
    getCrossProduct(subtractPoints(line.end, line.start), subtractPoints(point, line.start));
  return getSide(segment.start) * getSide(segment.end) < -CONTACT_TOLERANCE;
}

export function hasCrossing(first: Segment, second: Segment): boolean {
  return hasEndsOnOppositeSides(first, second) && hasEndsOnOppositeSides(second, first);
}

export function isPointOnSegment(point: Point, {start, end}: Segment): boolean {
  return getDistanceToSegment(point, start, end) < CONTACT_TOLERANCE;
}

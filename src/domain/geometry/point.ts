import {clampNumber} from '../../utils/clampNumber';

export interface Point {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

export function addPoints(first: Point, second: Point): Point {
  return {x: first.x + second.x, y: first.y + second.y};
}

export function subtractPoints(first: Point, second: Point): Point {
  return {x: first.x - second.x, y: first.y - second.y};
}

export function scalePoint(point: Point, factor: number): Point {
  return {x: point.x * factor, y: point.y * factor};
}

export function getDistance(start: Point, end: Point): number {
  return Math.hypot(end.x - start.x, end.y - start.y);
}

/** Returns `start` at `fraction` 0 and `end` at `fraction` 1. */
export function interpolatePoint(start: Point, end: Point, fraction: number): Point {
  return addPoints(start, scalePoint(subtractPoints(end, start), fraction));
}

function getNearestPointOnSegment(point: Point, start: Point, end: Point): Point {
  const segment = subtractPoints(end, start);
  const offset = subtractPoints(point, start);
  const squaredLength = segment.x ** 2 + segment.y ** 2;
  const fraction =
    squaredLength === 0 ? 0 : (offset.x * segment.x + offset.y * segment.y) / squaredLength;
  return interpolatePoint(start, end, clampNumber(fraction, 0, 1));
}

export function getDistanceToSegment(point: Point, start: Point, end: Point): number {
  return getDistance(point, getNearestPointOnSegment(point, start, end));
}

import {getDistanceToSegment, type Point} from './point';
import type {Rectangle} from './rectangle';
import {hasCrossing, type Segment} from './segment';

/** All points within `radius` of a segment: a pill, or a disc if the segment has no length. */
export interface Capsule extends Segment {
  radius: number;
}

/** Negative inside the capsule. */
export function getDistanceToCapsule(point: Point, {start, end, radius}: Capsule): number {
  return getDistanceToSegment(point, start, end) - radius;
}

function isBefore(first: Capsule, second: Capsule, axis: 'x' | 'y'): boolean {
  return (
    Math.max(first.start[axis], first.end[axis]) + first.radius <=
    Math.min(second.start[axis], second.end[axis]) - second.radius
  );
}

function hasEndpointOverlap({start, end, radius}: Capsule, other: Capsule): boolean {
  return getDistanceToCapsule(start, other) < radius || getDistanceToCapsule(end, other) < radius;
}

export function hasCapsuleOverlap(first: Capsule, second: Capsule): boolean {
  // Disjoint bounding boxes settle most pairs cheaply.
  if (
    isBefore(first, second, 'x') ||
    isBefore(second, first, 'x') ||
    isBefore(first, second, 'y') ||
    isBefore(second, first, 'y')
  ) {
    return false;
  }
  return (
    hasEndpointOverlap(first, second) ||
    hasEndpointOverlap(second, first) ||
    hasCrossing(first, second)
  );
}

export function isCapsuleInside({start, end, radius}: Capsule, bounds: Rectangle): boolean {
  return [start, end].every(
    ({x, y}) =>
      x - radius >= bounds.x &&
      x + radius <= bounds.x + bounds.width &&
      y - radius >= bounds.y &&
      y + radius <= bounds.y + bounds.height,
  );
}

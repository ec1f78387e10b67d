import type {Point} from '../geometry/point';

/** The coordinates of the vertical and horizontal guides that a point snaps to, if any. */
export interface Alignment {
  x: number | null;
  y: number | null;
}

/** Finds, per axis, the nearest coordinate of `anchors` within `tolerance`. Snapping to it makes a right angle. */
export function findAlignment(
  point: Point,
  anchors: readonly Point[],
  tolerance: number,
): Alignment {
  const findCoordinate = (axis: 'x' | 'y') => {
    const getOffset = (coordinate: number) => Math.abs(coordinate - point[axis]);
    const coordinates = anchors
      .map(anchor => anchor[axis])
      .filter(coordinate => getOffset(coordinate) <= tolerance);
    return coordinates.sort((first, second) => getOffset(first) - getOffset(second)).at(0) ?? null;
  };
  return {x: findCoordinate('x'), y: findCoordinate('y')};
}

export function applyAlignment(point: Point, alignment: Alignment): Point {
  return {x: alignment.x ?? point.x, y: alignment.y ?? point.y};
}

export function snapToGrid({x, y}: Point, spacing: number): Point {
  return {x: Math.round(x / spacing) * spacing, y: Math.round(y / spacing) * spacing};
}

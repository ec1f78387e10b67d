import {
  addPoints,
  scalePoint,
  subtractPoints,
  type Point,
  type Size,
} from '../../../domain/geometry/point';
import {getCenter, getFitScale, type Rectangle} from '../../../domain/geometry/rectangle';

/** Maps room coordinates to plan units: planPoint = roomPoint × scale + offset. */
export interface PlanProjection {
  scale: number;
  offset: Point;
}

export const IDENTITY_PROJECTION: PlanProjection = {scale: 1, offset: {x: 0, y: 0}};

export function projectPoint(roomPoint: Point, {scale, offset}: PlanProjection): Point {
  return addPoints(scalePoint(roomPoint, scale), offset);
}

export function unprojectPoint(planPoint: Point, {scale, offset}: PlanProjection): Point {
  return scalePoint(subtractPoints(planPoint, offset), 1 / scale);
}

export function getCenteredProjection(
  roomBounds: Rectangle,
  size: Size,
  scale: number,
): PlanProjection {
  return {
    scale,
    offset: subtractPoints(
      getCenter({x: 0, y: 0, ...size}),
      scalePoint(getCenter(roomBounds), scale),
    ),
  };
}

/** Returns the projection that makes `roomBounds` as large as possible within `size`, less `margin` on each side. */
export function getFittedProjection(
  roomBounds: Rectangle,
  size: Size,
  margin: number,
): PlanProjection {
  // The lower limits keep the scale finite and positive for a single vertex or an empty viewport.
  const scale = getFitScale(
    {width: Math.max(1, roomBounds.width), height: Math.max(1, roomBounds.height)},
    {width: Math.max(1, size.width - 2 * margin), height: Math.max(1, size.height - 2 * margin)},
  );
  return getCenteredProjection(roomBounds, size, scale);
}

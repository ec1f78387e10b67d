import {
  getWallBody,
  type OpeningGeometry,
  type PlanGeometry,
  getSwingArea,
} from '../../../components/drawing/roomPlan/planGeometry';
import type {WallLabel} from '../../../components/drawing/roomPlan/planLabel';
import {getDistanceToCapsule} from '../../../domain/geometry/capsule';
import {getDistance, type Point} from '../../../domain/geometry/point';
import {getMidpoint, getSegmentLength} from '../../../domain/geometry/segment';
import {sizes} from '../../../theme/metrics';

export const TOUCH_RADIUS = sizes.touchTarget / 2;
/** An opening lies within its wall, and wins the tie by this much. */
const OPENING_BIAS = 0.5;
/** A shorter wall has no space for a midpoint handle between its vertex handles. */
const MIN_SPLITTABLE_LENGTH = 64;

interface TapTarget {
  wallIndex: number;
  opening?: OpeningGeometry['opening'];
}

/** A vertex, or the middle of a wall, where a vertex can be inserted. */
export interface Handle {
  kind: 'vertex' | 'midpoint';
  /** The index of the vertex, or of the wall. */
  index: number;
  position: Point;
}

function findNearest<Target>(candidates: {target: Target; distance: number}[]): Target | null {
  const reachable = candidates.filter(({distance}) => distance <= TOUCH_RADIUS);
  return reachable.sort((first, second) => first.distance - second.distance).at(0)?.target ?? null;
}

/** Returns the wall or opening nearest to `point`. A label counts as its wall. */
export function findTapTarget(
  point: Point,
  {walls, openings}: PlanGeometry,
  wallLabels: readonly WallLabel[],
): TapTarget | null {
  const tappedLabel = wallLabels.find(label => getDistanceToCapsule(point, label.plate) <= 0);
  if (tappedLabel) {
    return {wallIndex: tappedLabel.wallIndex};
  }
  return findNearest<TapTarget>([
    ...walls.map((wall, wallIndex) => {
      // A wall shorter than a finger also takes the nearest parts of its neighbours.
      const shortWallBias = Math.max(0, TOUCH_RADIUS - getSegmentLength(wall) / 2);
      return {
        target: {wallIndex},
        distance: getDistanceToCapsule(point, getWallBody(wall)) - shortWallBias,
      };
    }),
    ...wallLabels.map(({wallIndex, plate}) => ({
      target: {wallIndex},
      distance: getDistanceToCapsule(point, plate),
    })),
    ...openings.flatMap(({wallIndex, opening, leaf, ...face}) =>
      [getWallBody(face), ...(leaf ? getSwingArea(leaf) : [])].map(area => ({
        target: {wallIndex, opening},
        distance: getDistanceToCapsule(point, area) - OPENING_BIAS,
      })),
    ),
  ]);
}

export function getHandles({walls}: PlanGeometry): Handle[] {
  return walls.flatMap((wall, index): Handle[] => {
    const vertexHandle: Handle = {kind: 'vertex', index, position: wall.start};
    return getSegmentLength(wall) < MIN_SPLITTABLE_LENGTH
      ? [vertexHandle]
      : [vertexHandle, {kind: 'midpoint', index, position: getMidpoint(wall)}];
  });
}

export function findHandle(point: Point, geometry: PlanGeometry): Handle | null {
  return findNearest(
    getHandles(geometry).map(handle => ({
      target: handle,
      distance: getDistance(point, handle.position),
    })),
  );
}

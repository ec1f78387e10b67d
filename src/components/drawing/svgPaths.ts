import type {Capsule} from '../../domain/geometry/capsule';
import type {Point} from '../../domain/geometry/point';
import {translatePoint, type Segment} from '../../domain/geometry/segment';

export function formatPoint({x, y}: Point): string {
  return `${x.toFixed(2)} ${y.toFixed(2)}`;
}

export function getPolylinePath(points: readonly Point[]): string {
  return points.map((point, index) => `${index === 0 ? 'M' : 'L'}${formatPoint(point)}`).join('');
}

export function getPolygonPath(points: readonly Point[]): string {
  return `${getPolylinePath(points)}Z`;
}

export function getSegmentPath({start, end}: Segment): string {
  return getPolylinePath([start, end]);
}

export function getCapsulePath({start, end, radius}: Capsule): string {
  const angleRad = Math.atan2(end.y - start.y, end.x - start.x);
  const normal = {x: Math.sin(angleRad), y: -Math.cos(angleRad)};
  const formatSide = (point: Point, side: 1 | -1) =>
    formatPoint(translatePoint(point, normal, side * radius));
  const arc = `A${radius} ${radius} 0 0 1 `;
  return `M${formatSide(start, 1)}L${formatSide(end, 1)}${arc}${formatSide(end, -1)}L${formatSide(start, -1)}${arc}${formatSide(start, 1)}Z`;
}

export function getDiscsPath(centers: readonly Point[], radius: number): string {
  return centers.map(center => getCapsulePath({start: center, end: center, radius})).join('');
}

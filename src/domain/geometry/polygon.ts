import {interpolatePoint, type Point} from './point';
import {getCrossProduct, hasCrossing, isPointOnSegment, type Segment} from './segment';

/** Maps any integer `index` into the range 0 to `count` - 1. */
export function wrapIndex(index: number, count: number): number {
  return ((index % count) + count) % count;
}

/** Edge i runs from vertex i to vertex i + 1; the last edge returns to vertex 0. */
export function getEdges(vertices: readonly Point[]): Segment[] {
  return vertices.map((start, index) => ({start, end: vertices[(index + 1) % vertices.length]}));
}

/** The shoelace formula. Positive for clockwise winding, since the y axis points down. */
export function getSignedArea(vertices: readonly Point[]): number {
  return getEdges(vertices).reduce((sum, {start, end}) => sum + getCrossProduct(start, end), 0) / 2;
}

/** Returns true if any two of `edges` cross, touch away from a shared vertex, or fold back. */
function hasEdgeContact(vertices: readonly Point[], edges: readonly Segment[]): boolean {
  return edges.some(
    (edge, edgeIndex) =>
      vertices.some(
        (vertex, vertexIndex) =>
          vertexIndex !== edgeIndex &&
          vertexIndex !== (edgeIndex + 1) % vertices.length &&
          isPointOnSegment(vertex, edge),
      ) || edges.slice(edgeIndex + 1).some(other => hasCrossing(edge, other)),
  );
}

export function isSimplePolygon(vertices: readonly Point[]): boolean {
  return !hasEdgeContact(vertices, getEdges(vertices));
}

export function isSimplePolyline(vertices: readonly Point[]): boolean {
  return !hasEdgeContact(vertices, getEdges(vertices).slice(0, -1));
}

/** Counts the edges that cross a horizontal ray from `point`. */
export function isPointInPolygon(point: Point, vertices: readonly Point[]): boolean {
  const crossedEdges = getEdges(vertices).filter(
    ({start, end}) =>
      start.y > point.y !== end.y > point.y &&
      interpolatePoint(start, end, (point.y - start.y) / (end.y - start.y)).x > point.x,
  );
  return crossedEdges.length % 2 === 1;
}

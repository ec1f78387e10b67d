import {getDistanceToSegment, subtractPoints, type Point} from './point';

export interface Segment {
  start: Point;
  end: Point;
}

/** Segments that come closer than this are treated as touching. */
const CONTACT_TOLERANCE = 1e-6;

/** Maps any integer `index` into the range 0 to `count` - 1. */
export function wrapIndex(index: number, count: number): number {
  return ((index % count) + count) % count;
}

/** Edge i runs from vertex i to vertex i + 1; the last edge returns to vertex 0. */
export function getEdges(vertices: readonly Point[]): Segment[] {
  return vertices.map((start, index) => ({start, end: vertices[(index + 1) % vertices.length]}));
}

export function getCrossProduct(first: Point, second: Point): number {
  return first.x * second.y - first.y * second.x;
}

/** The shoelace formula. Positive for clockwise winding, since the y axis points down. */
export function getSignedArea(vertices: readonly Point[]): number {
  return getEdges(vertices).reduce((sum, {start, end}) => sum + getCrossProduct(start, end), 0) / 2;
}

function hasEndsOnOppositeSides(segment: Segment, line: Segment): boolean {
  const getSide = (point: Point) =>
    getCrossProduct(subtractPoints(line.end, line.start), subtractPoints(point, line.start));
  return getSide(segment.start) * getSide(segment.end) < -CONTACT_TOLERANCE;
}

function isPointOnSegment(point: Point, {start, end}: Segment): boolean {
  return getDistanceToSegment(point, start, end) < CONTACT_TOLERANCE;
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
      ) ||
      edges
        .slice(edgeIndex + 1)
        .some(other => hasEndsOnOppositeSides(edge, other) && hasEndsOnOppositeSides(other, edge)),
  );
}

export function isSimplePolygon(vertices: readonly Point[]): boolean {
  return !hasEdgeContact(vertices, getEdges(vertices));
}

export function isSimplePolyline(vertices: readonly Point[]): boolean {
  return !hasEdgeContact(vertices, getEdges(vertices).slice(0, -1));
}

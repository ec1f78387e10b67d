import {getDistanceToSegment, type Point, type Size} from '../geometry/point';
import {getBounds, getCenter, type Rectangle} from '../geometry/rectangle';
import {getVertices} from '../geometry/rectangle';
import type {Shape} from './markupContent';
import {convertToFramePoints} from './photoFrame';

const ELLIPSE_SEGMENT_COUNT = 48;

export function getShapeBounds(shape: Shape, frame: Size): Rectangle {
  return getBounds(convertToFramePoints(shape.points, frame));
}

export function getLineEndpoints(shapes: readonly Shape[], frame: Size): Point[] {
  return shapes
    .filter(shape => shape.kind === 'line')
    .flatMap(line => convertToFramePoints(line.points, frame));
}

/** Returns the frame points that resize `shape`. Opposite handles are half the array apart. */
export function getHandles(shape: Shape, frame: Size): Point[] {
  switch (shape.kind) {
    case 'text':
      return [];
    case 'line':
      return convertToFramePoints(shape.points, frame);
    default:
      return getVertices(getShapeBounds(shape, frame));
  }
}

function getEllipsePolyline(bounds: Rectangle): Point[] {
  const center = getCenter(bounds);
  return Array.from({length: ELLIPSE_SEGMENT_COUNT + 1}, (_, index) => {
    const angle = (2 * Math.PI * index) / ELLIPSE_SEGMENT_COUNT;
    return {
      x: center.x + (bounds.width / 2) * Math.cos(angle),
      y: center.y + (bounds.height / 2) * Math.sin(angle),
    };
  });
}

function getStrokePolyline(shape: Shape, frame: Size): Point[] {
  switch (shape.kind) {
    case 'circle':
      return getEllipsePolyline(getShapeBounds(shape, frame));
    case 'square': {
      const vertices = getVertices(getShapeBounds(shape, frame));
      return [...vertices, vertices[0]];
    }
    default:
      return convertToFramePoints(shape.points, frame);
  }
}

/** Returns Infinity for a text shape, which has no stroke. */
export function getDistanceToStroke(point: Point, shape: Shape, frame: Size): number {
  const polyline = getStrokePolyline(shape, frame);
  return polyline
    .slice(1)
    .reduce(
      (distance, end, index) =>
        Math.min(distance, getDistanceToSegment(point, polyline[index], end)),
      Infinity,
    );
}

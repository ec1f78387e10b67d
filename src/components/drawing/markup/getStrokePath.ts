import {getDistance, interpolatePoint, type Point} from '../../../domain/geometry/point';
import {getBounds, type Rectangle} from '../../../domain/geometry/rectangle';
import {getVertices} from '../../../domain/geometry/rectangle';
import {MARK_METRICS} from '../../../domain/markup/markMetrics';
import type {Shape} from '../../../domain/markup/markupContent';
import {convertToFramePoints, type PhotoFrame} from '../../../domain/markup/photoFrame';
import {formatPoint} from '../svgPaths';

const ARROW_HALF_ANGLE = Math.PI / 6;
/** In mark units. It smooths a curve and keeps a deliberate corner. */
const MAX_SMOOTHING_RADIUS = 14;

function getArrowheadPath(tip: Point, tail: Point, maxLength: number): string {
  const length = Math.min(maxLength, getDistance(tip, tail) / 3);
  const lineAngle = Math.atan2(tail.y - tip.y, tail.x - tip.x);
  const [first, second] = [lineAngle - ARROW_HALF_ANGLE, lineAngle + ARROW_HALF_ANGLE].map(angle =>
    formatPoint({x: tip.x + length * Math.cos(angle), y: tip.y + length * Math.sin(angle)}),
  );
  return `M${first}L${formatPoint(tip)}L${second}`;
}

function getDimensionLinePath([start, end]: readonly Point[], arrowLength: number): string {
  return [
    `M${formatPoint(start)}L${formatPoint(end)}`,
    getArrowheadPath(start, end, arrowLength),
    getArrowheadPath(end, start, arrowLength),
  ].join('');
}

function getEllipsePath({x, y, width, height}: Rectangle): string {
  const [top, right, bottom, left] = [
    {x: x + width / 2, y},
    {x: x + width, y: y + height / 2},
    {x: x + width / 2, y: y + height},
    {x, y: y + height / 2},
  ].map(formatPoint);
  const arcCommand = `A${formatPoint({x: width / 2, y: height / 2})} 0 0 1 `;
  return `M${[top, right, bottom, left, top].join(arcCommand)}Z`;
}

/** Joins `points`, replacing each inner vertex with a quadratic curve. */
function getSmoothPath(points: readonly Point[], maxRadius: number): string {
  const formatCurveEnd = (vertex: Point, neighbor: Point) =>
    formatPoint(
      interpolatePoint(vertex, neighbor, Math.min(0.5, maxRadius / getDistance(vertex, neighbor))),
    );
  const curves = points.slice(1, -1).map((vertex, index) => {
    const curveStart = formatCurveEnd(vertex, points[index]);
    const curveEnd = formatCurveEnd(vertex, points[index + 2]);
    return `L${curveStart}Q${formatPoint(vertex)} ${curveEnd}`;
  });
  return `M${formatPoint(points[0])}${curves.join('')}L${formatPoint(points[points.length - 1])}`;
}

/** Returns the SVG path data of `shape` in frame points, or null for a text shape. */
export function getStrokePath(shape: Shape, frame: PhotoFrame): string | null {
  const points = convertToFramePoints(shape.points, frame);
  switch (shape.kind) {
    case 'line':
      return getDimensionLinePath(
        points,
        MARK_METRICS[shape.strokeWidth].arrowLength * frame.markScale,
      );
    case 'circle':
      return getEllipsePath(getBounds(points));
    case 'square':
      return `M${getVertices(getBounds(points)).map(formatPoint).join('L')}Z`;
    case 'freeform':
      return getSmoothPath(points, MAX_SMOOTHING_RADIUS * frame.markScale);
    case 'text':
      return null;
  }
}

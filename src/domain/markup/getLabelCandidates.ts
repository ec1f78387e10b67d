import {clampNumber} from '../../utils/clampNumber';
import {
  addPoints,
  interpolatePoint,
  subtractPoints,
  type Point,
  type Size,
} from '../geometry/point';
import {getBounds, getCenter, type Rectangle} from '../geometry/rectangle';
import {containsPoint, expandRectangle} from '../geometry/rectangle';
import {MARK_METRICS} from './markMetrics';
import type {Shape} from './markupContent';
import {convertToFramePoints, type PhotoFrame} from './photoFrame';

// In mark units.
export const LABEL_EDGE_MARGIN = 3;
const STROKE_GAP = 8;

/** The alternatives to the midpoint separate the labels of two lines that cross there. */
const ON_LINE_FRACTIONS = [0.5, 0.3, 0.7];

/** Returns a box of `size` that is inside the photo and as near to `center` as possible. */
function createBox(center: Point, {width, height}: Size, frame: PhotoFrame): Rectangle {
  const margin = LABEL_EDGE_MARGIN * frame.markScale;
  return {
    x: clampNumber(center.x - width / 2, margin, frame.width - margin - width),
    y: clampNumber(center.y - height / 2, margin, frame.height - margin - height),
    width,
    height,
  };
}

/** Returns the label centers on either side of the line's midpoint, the upper one first. */
function getCentersBesideLine([start, end]: readonly Point[], size: Size, gap: number): Point[] {
  const angle = Math.atan2(end.y - start.y, end.x - start.x);
  const normal = {x: Math.sin(angle), y: -Math.cos(angle)};
  const distance = (Math.abs(normal.x) * size.width + Math.abs(normal.y) * size.height) / 2 + gap;
  const offset = {x: normal.x * distance, y: normal.y * distance};
  const midpoint = interpolatePoint(start, end, 0.5);
  const centers = [addPoints(midpoint, offset), subtractPoints(midpoint, offset)];
  return end.x >= start.x ? centers : centers.reverse();
}

function getLineCandidates(line: Shape, size: Size, frame: PhotoFrame): Rectangle[] {
  const endpoints = convertToFramePoints(line.points, frame);
  const gap = STROKE_GAP * frame.markScale;
  const arrowLength = MARK_METRICS[line.strokeWidth].arrowLength * frame.markScale;
  const isClearOfEndpoints = (box: Rectangle, clearance: number) =>
    !endpoints.some(endpoint => containsPoint(expandRectangle(box, clearance), endpoint));

  const boxesOnLine = [
    ...ON_LINE_FRACTIONS.map(fraction => interpolatePoint(endpoints[0], endpoints[1], fraction)),
    // Off center but still on the line, so that close parallel lines keep their own labels.
    ...getCentersBesideLine(endpoints, size, -size.height / 4),
  ].map(center => createBox(center, size, frame));
  // The wider gap clears another label that lies on the line.
  const boxesBesideLine = [gap, gap + size.height / 2]
    .flatMap(sideGap => getCentersBesideLine(endpoints, size, sideGap))
    .map(center => createBox(center, size, frame));
  const boxesOffLine = [
    ...boxesBesideLine,
    ...getOuterCandidates(getBounds(endpoints), size, frame),
  ];
  const clearBoxes = [
    ...boxesOnLine.filter(box => isClearOfEndpoints(box, arrowLength + gap)),
    ...boxesOffLine.filter(box => isClearOfEndpoints(box, gap / 2)),
  ];
  return clearBoxes.length > 0 ? clearBoxes : boxesOnLine;
}

/** Returns the boxes below and above `bounds`. */
function getOuterCandidates(bounds: Rectangle, size: Size, frame: PhotoFrame): Rectangle[] {
  const {x, y} = getCenter(bounds);
  const distance = (bounds.height + size.height) / 2 + STROKE_GAP * frame.markScale;
  return [y + distance, y - distance].map(centerY => createBox({x, y: centerY}, size, frame));
}

/** Returns one or more boxes inside the photo for the label of `shape`, best first. */
export function getLabelCandidates(shape: Shape, size: Size, frame: PhotoFrame): Rectangle[] {
  const points = convertToFramePoints(shape.points, frame);
  switch (shape.kind) {
    case 'text':
      return [createBox(points[0], size, frame)];
    case 'line':
      return getLineCandidates(shape, size, frame);
    case 'freeform': {
      const middleIndex = Math.floor(points.length / 2);
      const middleSegment = points.slice(middleIndex - 1, middleIndex + 1);
      return getCentersBesideLine(middleSegment, size, STROKE_GAP * frame.markScale).map(center =>
        createBox(center, size, frame),
      );
    }
    default: {
      const bounds = getBounds(points);
      const [below, above] = getOuterCandidates(bounds, size, frame);
      const fitsBelow = below.y >= bounds.y + bounds.height;
      return fitsBelow ? [below, above] : [above, below];
    }
  }
}

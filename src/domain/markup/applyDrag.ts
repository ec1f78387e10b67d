import simplify from 'simplify-js';
import {clampNumber} from '../../utils/clampNumber';
import {addPoints, getDistance, subtractPoints, type Point, type Size} from '../geometry/point';
import {getBounds} from '../geometry/rectangle';
import type {Shape} from './markupContent';
import {clampToFrame, convertToFramePoints, convertToStoredPoints} from './photoFrame';
import {findSnapEndpoint, snapToAxis, snapToEqualSides} from './snapping';
import type {Drag, HandleDrag} from './startDrag';

export const MIN_SHAPE_SIZE_PT = 14;
const MIN_SIDE_PT = 8;
const SIMPLIFY_TOLERANCE_PT = 1;

export interface DragResult {
  shape: Shape;
  /** The frame point to magnify; null unless a handle is dragged. */
  focusPoint: Point | null;
  /** True if the result must be discarded on release. */
  isTooSmall: boolean;
}

/** Keeps one coordinate of a handle MIN_SIDE_PT from that of its anchor, within 0 to `maximum`. */
function separateCoordinate(value: number, anchorValue: number, maximum: number): number {
  if (Math.abs(value - anchorValue) >= MIN_SIDE_PT) {
    return value;
  }
  return anchorValue + (anchorValue + MIN_SIDE_PT <= maximum ? MIN_SIDE_PT : -MIN_SIDE_PT);
}

function snapHandle(point: Point, {shape, anchor, snapEndpoints}: HandleDrag, frame: Size): Point {
  if (shape.kind === 'line') {
    return findSnapEndpoint(point, snapEndpoints) ?? snapToAxis(point, anchor);
  }
  const vertex = {
    x: separateCoordinate(point.x, anchor.x, frame.width),
    y: separateCoordinate(point.y, anchor.y, frame.height),
  };
  return shape.kind === 'freeform' ? vertex : snapToEqualSides(vertex, anchor);
}

function stretchFreeform({shape, anchor, handle}: HandleDrag, target: Point, frame: Size): Point[] {
  const oldDiagonal = subtractPoints(handle, anchor);
  const newDiagonal = subtractPoints(target, anchor);
  const factorX = oldDiagonal.x === 0 ? 1 : newDiagonal.x / oldDiagonal.x;
  const factorY = oldDiagonal.y === 0 ? 1 : newDiagonal.y / oldDiagonal.y;
  return convertToFramePoints(shape.points, frame).map(({x, y}) => ({
    x: anchor.x + (x - anchor.x) * factorX,
    y: anchor.y + (y - anchor.y) * factorY,
  }));
}

function setFramePoints(shape: Shape, framePoints: readonly Point[], frame: Size): Shape {
  return {...shape, points: convertToStoredPoints(framePoints, frame)};
}

function dragHandle(drag: HandleDrag, translation: Point, frame: Size): DragResult {
  const {shape, anchor, handle} = drag;
  const target = snapHandle(clampToFrame(addPoints(handle, translation), frame), drag, frame);
  const points =
    shape.kind === 'freeform' ? stretchFreeform(drag, target, frame) : [anchor, target];
  return {
    shape: setFramePoints(shape, points, frame),
    focusPoint: target,
    isTooSmall: getDistance(anchor, target) < MIN_SHAPE_SIZE_PT,
  };
}

/** Stops at the photo's edge without deforming the shape. */
function moveShape(shape: Shape, translation: Point, frame: Size): DragResult {
  const points = convertToFramePoints(shape.points, frame);
  const {x, y, width, height} = getBounds(points);
  const offset = {
    x: clampNumber(translation.x, -x, frame.width - x - width),
    y: clampNumber(translation.y, -y, frame.height - y - height),
  };
  const movedPoints = points.map(point => addPoints(point, offset));
  return {shape: setFramePoints(shape, movedPoints, frame), focusPoint: null, isTooSmall: false};
}

function traceFreeform(shape: Shape, touchPath: readonly Point[], frame: Size): DragResult {
  const clampedPath = touchPath.map(point => clampToFrame(point, frame));
  const points = simplify(clampedPath, SIMPLIFY_TOLERANCE_PT);
  const {width, height} = getBounds(points);
  return {
    shape: setFramePoints(shape, points, frame),
    focusPoint: null,
    isTooSmall: Math.hypot(width, height) < MIN_SHAPE_SIZE_PT,
  };
}

/** Returns the outcome of `drag` after the finger has followed `touchPath`, in frame points. */
export function applyDrag(drag: Drag, touchPath: readonly Point[], frame: Size): DragResult {
  const translation = subtractPoints(touchPath[touchPath.length - 1], touchPath[0]);
  switch (drag.kind) {
    case 'handle':
      return dragHandle(drag, translation, frame);
    case 'move':
      return moveShape(drag.shape, translation, frame);
    case 'trace':
      return traceFreeform(drag.shape, touchPath, frame);
  }
}

import {getDistance, type Point} from '../geometry/point';
import {getCenter} from '../geometry/rectangle';
import {findShapeAtPoint} from './findShapeAtPoint';
import {filterLayout, type MarkupLayout} from './layOutMarkup';
import {createShape, type Shape, type ShapeKind, type ShapeStyle} from './markupContent';
import {clampToFrame} from './photoFrame';
import {getHandles, getLineEndpoints, getShapeBounds} from './shapeGeometry';
import {findNearestPoint, findSnapEndpoint} from './snapping';

const HANDLE_HIT_RADIUS_PT = 26;
/** A touch this far outside the photo still counts, so that marks can start on its edge. */
const EDGE_TOLERANCE_PT = 24;

export type Tool = 'select' | ShapeKind;

/** Moves `handle` while `anchor` stays fixed. It also draws a new line, circle or square. */
export interface HandleDrag {
  kind: 'handle';
  shape: Shape;
  handle: Point;
  anchor: Point;
  snapEndpoints: Point[];
}

/** `shape` is the shape before the drag; a new one has no points. Other points are frame points. */
export type Drag = HandleDrag | {kind: 'move' | 'trace'; shape: Shape};

export interface DragContext {
  layout: MarkupLayout;
  tool: Tool;
  selectedShape: Shape | undefined;
  newShapeId: string;
  newShapeStyle: ShapeStyle;
}

export function isOnPhoto(point: Point, {frame}: MarkupLayout): boolean {
  return getDistance(point, clampToFrame(point, frame)) <= EDGE_TOLERANCE_PT;
}

/** The freeform tool has none, because handles would catch the next stroke of a sketch. */
export function hasHandles(tool: Tool): boolean {
  return tool !== 'freeform';
}

/** The text tool touches notes only, so that a note can be put on or inside another shape. */
export function getTouchableLayout(layout: MarkupLayout, tool: Tool): MarkupLayout {
  const noteIds = new Set(layout.shapes.filter(({kind}) => kind === 'text').map(({id}) => id));
  return tool === 'text' ? filterLayout(layout, shapeId => noteIds.has(shapeId)) : layout;
}

function startResize(point: Point, shape: Shape, {frame, shapes}: MarkupLayout): Drag | null {
  const handles = getHandles(shape, frame);
  // A touch nearer to the center than to a handle moves a small shape instead.
  const centerDistance = getDistance(point, getCenter(getShapeBounds(shape, frame)));
  const handle = findNearestPoint(handles, point, Math.min(HANDLE_HIT_RADIUS_PT, centerDistance));
  if (!handle) {
    return null;
  }
  const anchor = handles[(handles.indexOf(handle) + handles.length / 2) % handles.length];
  const otherShapes = shapes.filter(({id}) => id !== shape.id);
  return {
    kind: 'handle',
    shape,
    handle,
    anchor,
    snapEndpoints: getLineEndpoints(otherShapes, frame),
  };
}

/** Prefers the selected shape, so that one chosen from the list can be moved from under others. */
function startMove(point: Point, {layout, tool, selectedShape}: DragContext): Drag | null {
  const selectedLayout = filterLayout(layout, shapeId => shapeId === selectedShape?.id);
  const shape =
    findShapeAtPoint(selectedLayout, point) ??
    findShapeAtPoint(getTouchableLayout(layout, tool), point);
  return shape ? {kind: 'move', shape} : null;
}

function startNewShape(point: Point, shape: Shape, {frame, shapes}: MarkupLayout): Drag {
  if (shape.kind === 'freeform') {
    return {kind: 'trace', shape};
  }
  const snapEndpoints = shape.kind === 'line' ? getLineEndpoints(shapes, frame) : [];
  const anchor = findSnapEndpoint(point, snapEndpoints) ?? clampToFrame(point, frame);
  return {kind: 'handle', shape, handle: point, anchor, snapEndpoints};
}

/** Returns what a one-finger drag from the frame point `point` does, or null if it does nothing. */
export function startDrag(point: Point, context: DragContext): Drag | null {
  const {layout, tool, selectedShape, newShapeId, newShapeStyle} = context;
  const resizeDrag = selectedShape && hasHandles(tool) && startResize(point, selectedShape, layout);
  if (resizeDrag) {
    return resizeDrag;
  }
  if (tool === 'select' || tool === 'text') {
    return startMove(point, context);
  }
  const shape = createShape(newShapeId, tool, newShapeStyle);
  return isOnPhoto(point, layout) ? startNewShape(point, shape, layout) : null;
}

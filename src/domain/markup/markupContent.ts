import type {Point, Size} from '../geometry/point';
import {LIMITS} from '../limits';
import type {Reading} from '../measurement/measurementContent';

export const SHAPE_KINDS = ['line', 'circle', 'square', 'freeform', 'text'] as const;
export const STROKE_WIDTHS = [1, 2, 3] as const;

export type ShapeKind = (typeof SHAPE_KINDS)[number];
export type StrokeWidth = (typeof STROKE_WIDTHS)[number];

export interface ShapeStyle {
  /** #RRGGBB. */
  color: string;
  /** Selects the font size of a text shape. */
  strokeWidth: StrokeWidth;
}

export interface Shape extends ShapeStyle {
  id: string;
  kind: ShapeKind;
  /**
   * Fractions of the photo's width and height, 0 to 1, rounded to four decimals. A line has its two
   * endpoints; a circle or square, two opposite vertices of its bounds; a text shape, its center.
   */
  points: Point[];
  text: string | null;
  readingId: string | null;
}

export interface MarkupContent {
  type: 'markup';
  /** In pixels; null until a photo is chosen. */
  photoSize: Size | null;
  /** Back to front. */
  shapes: Shape[];
  /** Each reading belongs to the one shape whose `readingId` refers to it. */
  readings: Reading[];
}

export type MarkupLimit = 'shapeCount' | 'pointCount';

export const EMPTY_MARKUP_CONTENT: MarkupContent = {
  type: 'markup',
  photoSize: null,
  shapes: [],
  readings: [],
};

/** Returns a shape that has no points yet. */
export function createShape(id: string, kind: ShapeKind, style: ShapeStyle): Shape {
  return {id, kind, points: [], ...style, text: null, readingId: null};
}

export function getShapeReading(readings: readonly Reading[], shape: Shape): Reading | undefined {
  return readings.find(reading => reading.id === shape.readingId);
}

/** Returns the limit that one more shape of `pointCount` points would exceed, if any. */
export function findExceededLimit({shapes}: MarkupContent, pointCount: number): MarkupLimit | null {
  if (shapes.length >= LIMITS.shapeCount) {
    return 'shapeCount';
  }
  const totalPointCount = shapes.reduce((total, shape) => total + shape.points.length, pointCount);
  return totalPointCount > LIMITS.pointCount ? 'pointCount' : null;
}

export function appendShape(content: MarkupContent, shape: Shape): MarkupContent {
  return {...content, shapes: [...content.shapes, shape]};
}

/** Returns `content` itself if `changes` alters nothing, so that no undo step is added. */
export function updateShape(
  content: MarkupContent,
  shapeId: string,
  changes: Partial<Omit<Shape, 'id' | 'kind'>>,
): MarkupContent {
  const shape = content.shapes.find(({id}) => id === shapeId);
  if (!shape || JSON.stringify({...shape, ...changes}) === JSON.stringify(shape)) {
    return content;
  }
  return {
    ...content,
    shapes: content.shapes.map(other => (other === shape ? {...shape, ...changes} : other)),
  };
}

/** Attaches `reading` in place of the shape's current one. Null removes the current one. */
export function setShapeReading(
  content: MarkupContent,
  shapeId: string,
  reading: Reading | null,
): MarkupContent {
  const shape = content.shapes.find(({id}) => id === shapeId);
  if (!shape) {
    return content;
  }
  const otherReadings = content.readings.filter(({id}) => id !== shape.readingId);
  return {
    ...updateShape(content, shapeId, {readingId: reading?.id ?? null}),
    readings: reading ? [...otherReadings, reading] : otherReadings,
  };
}

export function deleteShape(content: MarkupContent, shapeId: string): MarkupContent {
  return {
    ...setShapeReading(content, shapeId, null),
    shapes: content.shapes.filter(({id}) => id !== shapeId),
  };
}

import type {Point, Size} from '../geometry/point';
import type {Reading} from '../measurement/measurementContent';

export const SHAPE_KINDS = ['line', 'circle', 'square', 'freeform', 'text'] as const;
export const STROKE_WIDTHS = [1, 2, 3] as const;

export type ShapeKind = (typeof SHAPE_KINDS)[number];
export type StrokeWidth = (typeof STROKE_WIDTHS)[number];

export interface Shape {
  id: string;
  kind: ShapeKind;
  /** Fractions of the photo's width and height, 0 to 1, rounded to four decimals. */
  points: Point[];
  color: string;
  strokeWidth: StrokeWidth;
  text: string | null;
  readingId: string | null;
}

export interface MarkupContent {
  type: 'markup';
  /** In pixels; null until a photo is chosen. */
  photoSize: Size | null;
  shapes: Shape[];
  /** Each reading belongs to the one shape whose `readingId` refers to it. */
  readings: Reading[];
}

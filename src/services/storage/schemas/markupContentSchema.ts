import * as v from 'valibot';
import {SHAPE_KINDS, STROKE_WIDTHS} from '../../../domain/markup/markupContent';
import {pointSchema, readingSchema} from './valueSchemas';

const pixelCountSchema = v.pipe(v.number(), v.minValue(1));

const shapeSchema = v.pipe(
  v.object({
    id: v.string(),
    kind: v.picklist(SHAPE_KINDS),
    points: v.array(pointSchema),
    color: v.pipe(v.string(), v.hexColor()),
    strokeWidth: v.picklist(STROKE_WIDTHS),
    text: v.nullable(v.string()),
    readingId: v.nullable(v.string()),
  }),
  v.check(
    ({kind, points}) => points.length >= (kind === 'text' ? 1 : 2),
    'Expected points.length >= 1 for kind "text" and >= 2 for other kinds',
  ),
);

export const markupContentSchema = v.object({
  type: v.literal('markup'),
  photoSize: v.nullable(v.object({width: pixelCountSchema, height: pixelCountSchema})),
  shapes: v.array(shapeSchema),
  readings: v.array(readingSchema),
});

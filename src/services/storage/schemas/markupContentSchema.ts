import * as v from 'valibot';
import {SHAPE_KINDS, STROKE_WIDTHS} from '../../../domain/markup/markupContent';
import {pointSchema, readingSchema} from './valueSchemas';

const shapeSchema = v.object({
  id: v.string(),
  kind: v.picklist(SHAPE_KINDS),
  points: v.pipe(v.array(pointSchema), v.minLength(1)),
  color: v.string(),
  strokeWidth: v.picklist(STROKE_WIDTHS),
  text: v.nullable(v.string()),
  readingId: v.nullable(v.string()),
});

export const markupContentSchema = v.object({
  type: v.literal('markup'),
  photoSize: v.nullable(v.object({width: v.number(), height: v.number()})),
  shapes: v.array(shapeSchema),
  readings: v.array(readingSchema),
});

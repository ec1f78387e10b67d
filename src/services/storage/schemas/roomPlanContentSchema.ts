import * as v from 'valibot';
import {OPENING_KINDS} from '../../../domain/roomPlan/roomPlanContent';
import {quantityInputsSchema} from './quantityInputsSchema';
import {
  millimetresSchema,
  pointSchema,
  readingSourceSchema,
  storedLengthSchema,
  unitSystemSchema,
} from './valueSchemas';

const wallSchema = v.object({
  id: v.string(),
  startVertex: pointSchema,
  endVertex: pointSchema,
  lengthMm: v.nullable(millimetresSchema),
  readingSource: v.nullable(readingSourceSchema),
  entryUnitSystem: v.nullable(unitSystemSchema),
});

const openingSchema = v.object({
  id: v.string(),
  wallId: v.string(),
  kind: v.picklist(OPENING_KINDS),
  widthMm: millimetresSchema,
  offsetMm: millimetresSchema,
  entryUnitSystem: v.nullable(unitSystemSchema),
  height: v.optional(storedLengthSchema),
});

export const roomPlanContentSchema = v.object({
  type: v.literal('roomplan'),
  sketch: v.array(pointSchema),
  walls: v.array(wallSchema),
  openings: v.array(openingSchema),
  quantityInputs: v.optional(quantityInputsSchema),
});

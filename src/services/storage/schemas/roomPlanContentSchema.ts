import * as v from 'valibot';
import {
  DOOR_HINGES,
  OPENING_KINDS,
  SWING_DIRECTIONS,
} from '../../../domain/roomPlan/roomPlanContent';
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
  swing: v.optional(
    v.object({hinge: v.picklist(DOOR_HINGES), direction: v.picklist(SWING_DIRECTIONS)}),
  ),
});

export const roomPlanContentSchema = v.object({
  type: v.literal('roomplan'),
  sketch: v.array(pointSchema),
  walls: v.array(wallSchema),
  openings: v.array(openingSchema),
  quantityInputs: v.optional(quantityInputsSchema),
});

import * as v from 'valibot';
import {storedLengthSchema} from './valueSchemas';

export const quantityInputsSchema = v.object({
  ceilingHeight: v.optional(storedLengthSchema),
  flooring: v.optional(v.object({wastePct: v.number(), packCoverageMm2: v.number()})),
  paint: v.optional(v.object({coatCount: v.number(), coverageMm2PerLitre: v.number()})),
});

import * as v from 'valibot';
import {ITEM_TYPES, type Draft, type Item, type ItemContent} from '../../../domain/item';
import type {Project} from '../../../domain/project';
import {markupContentSchema} from './markupContentSchema';
import {roomPlanContentSchema} from './roomPlanContentSchema';
import {readingSchema, timestampSchema, unitSystemSchema} from './valueSchemas';

/** The value of each kind of record. A record's key is `<kind>:<id>`. */
export interface RecordValues {
  library: {mediaDirectory: string};
  project: Project;
  item: Item;
  content: ItemContent;
  draft: Draft;
}

export type RecordKind = keyof RecordValues;

const contentSchema = v.variant('type', [
  v.object({type: v.literal('measurement'), readings: v.array(readingSchema)}),
  markupContentSchema,
  roomPlanContentSchema,
]);

export const RECORD_SCHEMAS: {[Kind in RecordKind]: v.GenericSchema<RecordValues[Kind]>} = {
  library: v.object({mediaDirectory: v.pipe(v.string(), v.regex(/^media\/[\w-]+$/))}),
  project: v.object({
    id: v.string(),
    name: v.string(),
    client: v.optional(v.string()),
    address: v.optional(v.string()),
    notes: v.optional(v.string()),
    createdAt: timestampSchema,
    updatedAt: timestampSchema,
  }),
  item: v.object({
    id: v.string(),
    projectId: v.string(),
    type: v.picklist(ITEM_TYPES),
    title: v.string(),
    unitSystem: unitSystemSchema,
    photoPath: v.nullable(v.string()),
    thumbnailPath: v.nullable(v.string()),
    readingCount: v.number(),
    floorArea: v.nullable(v.object({areaMm2: v.number(), isEstimate: v.boolean()})),
    createdAt: timestampSchema,
    updatedAt: timestampSchema,
  }),
  content: contentSchema,
  draft: v.object({
    itemId: v.string(),
    projectId: v.nullable(v.string()),
    unitSystem: unitSystemSchema,
    document: v.object({
      title: v.string(),
      photoPath: v.nullable(v.string()),
      content: contentSchema,
    }),
    updatedAt: timestampSchema,
  }),
};

import * as v from 'valibot';
import type {Point} from '../../../domain/geometry/point';
import {READING_SOURCES} from '../../../domain/length/measuredLength';
import {UNIT_SYSTEMS} from '../../../domain/length/units';
import type {Reading} from '../../../domain/measurement/measurementContent';

export const timestampSchema = v.pipe(v.string(), v.isoTimestamp());
export const unitSystemSchema = v.picklist(UNIT_SYSTEMS);
export const readingSourceSchema = v.picklist(READING_SOURCES);
export const millimetresSchema = v.pipe(v.number(), v.integer(), v.minValue(0));

export const pointSchema: v.GenericSchema<Point> = v.object({x: v.number(), y: v.number()});

export const storedLengthSchema = v.object({
  valueMm: millimetresSchema,
  entryUnitSystem: v.nullable(unitSystemSchema),
});

export const readingSchema: v.GenericSchema<Reading> = v.object({
  ...storedLengthSchema.entries,
  id: v.string(),
  source: readingSourceSchema,
  deviceId: v.nullable(v.string()),
  label: v.nullable(v.string()),
});

import * as v from 'valibot';
import {ADD_ON_IDS} from '../../../domain/addOns';
import {IMPERIAL_UNITS, METRIC_UNITS} from '../../../domain/length/units';
import type {Settings} from '../../../domain/settings';
import {unitSystemSchema} from './valueSchemas';

const settingsSchema: v.GenericSchema<Settings> = v.object({
  enabledAddOns: v.array(v.picklist(ADD_ON_IDS)),
  defaultUnits: unitSystemSchema,
  metricUnit: v.picklist(METRIC_UNITS),
  imperialUnit: v.picklist(IMPERIAL_UNITS),
  onboardingComplete: v.boolean(),
  crashReporting: v.boolean(),
  businessName: v.string(),
  businessContact: v.string(),
});

/** The slices that redux-persist stores, by their key in the root reducer. */
export const PREFERENCE_SCHEMAS = {
  settings: settingsSchema,
};

import * as v from 'valibot';
import {ADD_ON_IDS} from '../../../domain/addOns';
import {DEVICE_TYPES, type KnownDevice} from '../../../domain/device';
import {IMPERIAL_UNITS, METRIC_UNITS} from '../../../domain/length/units';
import type {Settings} from '../../../domain/settings';
import {timestampSchema, unitSystemSchema} from './valueSchemas';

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

const knownDeviceSchema: v.GenericSchema<KnownDevice> = v.object({
  id: v.string(),
  name: v.string(),
  type: v.picklist(DEVICE_TYPES),
  driverId: v.string(),
  lastSeen: timestampSchema,
  shouldReconnect: v.boolean(),
});

/** The slices that redux-persist stores, by their key in the root reducer. */
export const PREFERENCE_SCHEMAS = {
  settings: settingsSchema,
  knownDevices: v.array(knownDeviceSchema),
};

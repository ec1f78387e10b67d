import type {Storage} from 'redux-persist';
import * as v from 'valibot';
import {TaskQueue} from '../../utils/TaskQueue';
import type {KeyValueStorage} from '../AppServices';
import {SCHEMA_VERSION, UnreadableRecordError} from './recordCodec';
import {PREFERENCE_SCHEMAS} from './schemas/preferenceSchemas';

export const PREFERENCES_KEY = 'preferences';

function createJsonSchema(schema: v.GenericSchema): v.GenericSchema {
  return v.pipe(v.string(), v.parseJson(), schema);
}

// redux-persist stores a JSON object whose values are JSON strings.
const persistedStateSchema = createJsonSchema(
  v.object({
    _persist: createJsonSchema(v.object({version: v.literal(SCHEMA_VERSION)})),
    ...Object.fromEntries(
      Object.entries(PREFERENCE_SCHEMAS).map(([key, schema]) => [
        key,
        v.optional(createJsonSchema(schema)),
      ]),
    ),
  }),
);

/**
 * Reads and validates the preferences before redux-persist sees them. redux-persist treats a failed
 * read as empty state and overwrites the record; here a failed read rejects, and nothing is written.
 */
export async function openPreferenceStorage(storage: KeyValueStorage): Promise<Storage> {
  const json = (await storage.getMany([PREFERENCES_KEY]))[PREFERENCES_KEY];
  if (json !== null && !v.is(persistedStateSchema, json)) {
    throw new UnreadableRecordError(
      `Record ${PREFERENCES_KEY} is invalid or its version is not ${SCHEMA_VERSION}`,
    );
  }
  const queue = new TaskQueue();
  return {
    getItem: async () => json,
    setItem: (key: string, value: string) =>
      queue.enqueueTask(() => storage.setMany({[key]: value})),
    removeItem: () => queue.enqueueTask(() => deletePreferences(storage)),
  };
}

export function deletePreferences(storage: KeyValueStorage): Promise<void> {
  return storage.removeMany([PREFERENCES_KEY]);
}

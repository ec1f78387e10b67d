import * as v from 'valibot';
import {LIMITS} from '../../domain/limits';
import {countUtf8Bytes} from '../../utils/countUtf8Bytes';
import {RECORD_SCHEMAS, type RecordKind, type RecordValues} from './schemas/recordSchemas';

export const SCHEMA_VERSION = 1;

/** The stored value is missing, corrupt or from a newer release. */
export class UnreadableRecordError extends Error {
  name = 'UnreadableRecordError';
}

export class RecordTooLargeError extends Error {
  name = 'RecordTooLargeError';
}

export function getRecordKey(kind: RecordKind, id: string): string {
  return `${kind}:${id}`;
}

export function getRecordIds(keys: readonly string[], kind: RecordKind): string[] {
  const prefix = getRecordKey(kind, '');
  return keys.filter(key => key.startsWith(prefix)).map(key => key.slice(prefix.length));
}

/** Returns one entry for `KeyValueStorage.setMany`. Throws RecordTooLargeError above the size limit. */
export function encodeRecord<Kind extends RecordKind>(
  kind: Kind,
  id: string,
  value: RecordValues[Kind],
): Record<string, string> {
  const key = getRecordKey(kind, id);
  const json = JSON.stringify({schemaVersion: SCHEMA_VERSION, value});
  const byteCount = countUtf8Bytes(json);
  if (byteCount > LIMITS.recordBytes) {
    throw new RecordTooLargeError(
      `Record ${key} has ${byteCount} bytes; expected <= ${LIMITS.recordBytes}`,
    );
  }
  return {[key]: json};
}

/** Returns the validated value, or null if `json` is missing, corrupt or has another schemaVersion. */
export function decodeRecord<Kind extends RecordKind>(
  kind: Kind,
  json: string | null,
): RecordValues[Kind] | null {
  if (json === null) {
    return null;
  }
  try {
    const {schemaVersion, value} = JSON.parse(json) as {schemaVersion: unknown; value: unknown};
    const schema: v.GenericSchema<RecordValues[Kind]> = RECORD_SCHEMAS[kind];
    return schemaVersion === SCHEMA_VERSION && v.is(schema, value) ? value : null;
  } catch {
    return null;
  }
}

import {encodeRecord} from '../../src/services/storage/recordCodec';

/** Stores each of `values` as a record of `kind`. The app reads them at its next launch. */
export async function seedRecords(page, kind, values) {
  const entries = values.map(value => encodeRecord(kind, value.id ?? value.itemId, value));
  await page.evaluate(
    records => window.preview.services.keyValueStorage.setMany(records),
    Object.assign({}, ...entries),
  );
}

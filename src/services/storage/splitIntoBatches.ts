// SQLite on Android 11 and older accepts 999 parameters, and AsyncStorage does not split key lists.
const MAX_KEYS_PER_CALL = 500;

/** Splits `ids` so that each batch, at `keysPerId` keys for each id, fits in one storage call. */
export function splitIntoBatches(ids: readonly string[], keysPerId = 1): string[][] {
  const batchSize = Math.floor(MAX_KEYS_PER_CALL / keysPerId);
  const batches: string[][] = [];
  for (let startIndex = 0; startIndex < ids.length; startIndex += batchSize) {
    batches.push(ids.slice(startIndex, startIndex + batchSize));
  }
  return batches;
}

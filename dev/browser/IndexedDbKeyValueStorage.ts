import {clear, createStore, delMany, getMany, keys, promisifyRequest, setMany} from 'idb-keyval';
import type {KeyValueStorage} from '../../src/services/AppServices';
import type {FaultInjector} from './FaultInjector';

const MIN_RANGE_KEY_COUNT = 10;

export class IndexedDbKeyValueStorage implements KeyValueStorage {
  private readonly store = createStore('chalkline-records', 'records');

  constructor(private readonly faults: FaultInjector) {}

  getAllKeys(): Promise<string[]> {
    return keys<string>(this.store);
  }

  async getMany(recordKeys: string[]): Promise<Record<string, string | null>> {
    const values =
      recordKeys.length < MIN_RANGE_KEY_COUNT
        ? await getMany<string | undefined>(recordKeys, this.store)
        : await this.readKeyRange(recordKeys);
    return Object.fromEntries(recordKeys.map((key, index) => [key, values[index] ?? null]));
  }

  async setMany(entries: Record<string, string>): Promise<void> {
    this.faults.throwIfArmed('write');
    await setMany(Object.entries(entries), this.store);
  }

  async removeMany(recordKeys: string[]): Promise<void> {
    this.faults.throwIfArmed('write');
    await delMany(recordKeys, this.store);
  }

  deleteAllRecords(): Promise<void> {
    return clear(this.store);
  }

  /** Reads a batch with one query, as AsyncStorage does, instead of one request per key. */
  private readKeyRange(recordKeys: string[]): Promise<(string | undefined)[]> {
    const sortedKeys = [...recordKeys].sort();
    const range = IDBKeyRange.bound(sortedKeys[0], sortedKeys.at(-1));
    return this.store('readonly', async objectStore => {
      const [storedKeys, values] = await Promise.all([
        promisifyRequest(objectStore.getAllKeys(range)),
        promisifyRequest<string[]>(objectStore.getAll(range)),
      ]);
      const valuesByKey = new Map(storedKeys.map((key, index) => [key, values[index]]));
      return recordKeys.map(key => valuesByKey.get(key));
    });
  }
}

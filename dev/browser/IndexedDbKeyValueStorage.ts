import {clear, createStore, delMany, getMany, keys, setMany} from 'idb-keyval';
import type {KeyValueStorage} from '../../src/services/AppServices';
import type {FaultInjector} from './FaultInjector';

export class IndexedDbKeyValueStorage implements KeyValueStorage {
  private readonly store = createStore('chalkline-records', 'records');

  constructor(private readonly faults: FaultInjector) {}

  getAllKeys(): Promise<string[]> {
    return keys<string>(this.store);
  }

  async getMany(recordKeys: string[]): Promise<Record<string, string | null>> {
    const values = await getMany<string | undefined>(recordKeys, this.store);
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
}

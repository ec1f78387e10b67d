export class InMemoryKeyValueStorage {
  entries = new Map();

  async getAllKeys() {
    return [...this.entries.keys()];
  }

  async getMany(keys) {
    return Object.fromEntries(keys.map(key => [key, this.entries.get(key) ?? null]));
  }

  async setMany(entries) {
    Object.entries(entries).forEach(([key, value]) => this.entries.set(key, value));
  }

  async removeMany(keys) {
    keys.forEach(key => this.entries.delete(key));
  }
}

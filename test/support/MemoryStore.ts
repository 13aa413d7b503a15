import type { KeyValueStore } from '../../src/devices/KeyValueStore';

/** A device database in memory that can be made to fail, and that holds callers to SQLite's limit on keys. */
export class MemoryStore implements KeyValueStore {
  readonly values = new Map<string, string>();
  /** Called before each call. Throw from it to fail that call. */
  before: (kind: 'read' | 'write') => void = () => {};

  async getMany(keys: string[]) {
    this.check('read', keys);
    // A plain object would get a hidden class for each new key, which slows a simulation.
    const found: Record<string, string | null> = Object.create(null);
    keys.forEach(key => (found[key] = this.values.get(key) ?? null));
    return found;
  }

  async setMany(entries: Record<string, string>) {
    this.check('write', Object.keys(entries));
    Object.entries(entries).forEach(([key, value]) => this.values.set(key, value));
  }

  async removeMany(keys: string[]) {
    this.check('write', keys);
    keys.forEach(key => this.values.delete(key));
  }

  getItem = async (key: string) => (await this.getMany([key]))[key] ?? null;
  setItem = (key: string, value: string) => this.setMany({ [key]: value });
  removeItem = (key: string) => this.removeMany([key]);
  getAllKeys = async () => [...this.values.keys()];

  private check(kind: 'read' | 'write', keys: string[]) {
    this.before(kind);
    if (keys.length >= 900) {
      throw new Error(`${keys.length} keys in one call`);
    }
  }
}

import type { AsyncStorage } from '@react-native-async-storage/async-storage';
import * as v from 'valibot';
import { Mutex } from '../utils/mutex';

/** Stored with every value. A change of format needs a new version and a migration here. */
const FORMAT_VERSION = 1;

export interface StorageKey<Value> {
  name: string;
  schema: v.GenericSchema<unknown, Value>;
}

/** Serialized values by key name. */
export type StorageEntries = Record<string, string>;

export function encodeEntry<Value>(key: StorageKey<Value>, value: NoInfer<Value>): StorageEntries {
  return { [key.name]: JSON.stringify({ version: FORMAT_VERSION, value }) };
}

/** Typed, validated access to the key-value store. Writes are applied in call order. */
export class DeviceStorage {
  private readonly mutex = new Mutex();
  private isErased = false;

  constructor(private readonly storage: AsyncStorage) {}

  /** Resolves to undefined when the value is missing or unreadable; other values are unaffected. */
  async readValue<Value>({ name, schema }: StorageKey<Value>): Promise<Value | undefined> {
    try {
      const json = await this.storage.getItem(name);
      if (json === null) return undefined;
      const entrySchema = v.object({ version: v.literal(FORMAT_VERSION), value: v.unknown() });
      return v.parse(schema, v.parse(entrySchema, JSON.parse(json)).value);
    } catch {
      return undefined;
    }
  }

  async listKeyNames(prefix: string): Promise<string[]> {
    const names = await this.storage.getAllKeys();
    return names.filter(name => name.startsWith(prefix));
  }

  /** Writes all the entries or none. */
  writeEntries(entries: StorageEntries): Promise<void> {
    return this.mutex.runExclusive(async () => {
      if (!this.isErased) await this.storage.setMany(entries);
    });
  }

  removeKeys(names: string[]): Promise<void> {
    return this.mutex.runExclusive(async () => {
      if (!this.isErased && names.length > 0) await this.storage.removeMany(names);
    });
  }

  /** Empties the store. This instance then drops writes, so requests in flight leave no trace. */
  eraseAll(): Promise<void> {
    return this.mutex.runExclusive(async () => {
      await this.storage.clear();
      this.isErased = true;
    });
  }
}

import * as v from 'valibot';
import { Mutex } from '../utils/mutex';
import {
  type DeviceStorage,
  encodeEntry,
  type StorageEntries,
  type StorageKey,
} from './DeviceStorage';

/** In UTF-16 code units of serialized JSON. */
export const CACHE_CAPACITY = 5_000_000;

const ENTRY_PREFIX = 'cache:';

export interface CacheEntry<Payload> {
  payload: Payload;
  /** Milliseconds since the epoch. */
  fetchedAt: number;
}

/** Oldest write first. */
type CacheIndex = { name: string; size: number }[];

const INDEX_KEY: StorageKey<CacheIndex> = {
  name: 'cache-index',
  schema: v.array(v.object({ name: v.string(), size: v.number() })),
};

function getEntryKey<Payload>(key: StorageKey<Payload>): StorageKey<CacheEntry<Payload>> {
  const schema = v.object({ payload: key.schema, fetchedAt: v.number() });
  return { name: ENTRY_PREFIX + key.name, schema };
}

/** The API's responses. An entry is evicted for space, oldest first, and never for its age. */
export class ContentCache {
  private readonly mutex = new Mutex();

  constructor(private readonly storage: DeviceStorage) {}

  readEntry<Payload>(key: StorageKey<Payload>): Promise<CacheEntry<Payload> | undefined> {
    return this.storage.readValue(getEntryKey(key));
  }

  async listEntryNames(prefix: string): Promise<string[]> {
    const names = await this.storage.listKeyNames(ENTRY_PREFIX + prefix);
    return names.map(name => name.slice(ENTRY_PREFIX.length));
  }

  writeEntry<Payload>(key: StorageKey<Payload>, entry: CacheEntry<Payload>): Promise<void> {
    return this.mutex.runExclusive(async () => {
      const entryKey = getEntryKey(key);
      const entries = encodeEntry(entryKey, entry);
      const index = (await this.readIndex()).filter(({ name }) => name !== entryKey.name);
      index.push({ name: entryKey.name, size: entries[entryKey.name].length });

      let totalSize = index.reduce((sum, { size }) => sum + size, 0);
      let evictedCount = 0;
      while (totalSize > CACHE_CAPACITY && evictedCount < index.length - 1) {
        totalSize -= index[evictedCount++].size;
      }
      await this.storage.removeKeys(index.splice(0, evictedCount).map(({ name }) => name));
      await this.storage.writeEntries({ ...entries, ...encodeEntry(INDEX_KEY, index) });
    });
  }

  /** Writes data that the user saved. When the store is full, empties the cache and tries again. */
  async writeWithEviction(entries: StorageEntries): Promise<void> {
    // The mutex keeps a retried write from overwriting a later one.
    await this.mutex.runExclusive(async () => {
      try {
        await this.storage.writeEntries(entries);
      } catch {
        const entryNames = await this.storage.listKeyNames(ENTRY_PREFIX);
        await this.storage.removeKeys([...entryNames, INDEX_KEY.name]);
        await this.storage.writeEntries(entries);
      }
    });
  }

  /** Rebuilds a missing or unreadable index from the entries. */
  private async readIndex(): Promise<CacheIndex> {
    const index = await this.storage.readValue(INDEX_KEY);
    if (index) return index;
    const entryNames = await this.storage.listKeyNames(ENTRY_PREFIX);
    return Promise.all(
      entryNames.map(async name => {
        const entry = await this.storage.readValue({ name, schema: v.unknown() });
        return { name, size: JSON.stringify(entry ?? null).length };
      }),
    );
  }
}

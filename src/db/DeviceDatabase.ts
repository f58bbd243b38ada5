import type { AsyncStorage } from '@react-native-async-storage/async-storage';
import { Mutex } from '../utils/mutex';
import { ContentCache } from './ContentCache';
import { DeviceStorage, encodeEntry, type StorageKey } from './DeviceStorage';
import { FavouriteRepository } from './FavouriteRepository';
import { GuideRepository } from './GuideRepository';

/** Everything that the app keeps on the device. */
export class DeviceDatabase {
  readonly cache: ContentCache;
  readonly favourites: FavouriteRepository;
  readonly guide: GuideRepository;
  private readonly storage: DeviceStorage;
  private readonly recordMutex = new Mutex();

  constructor(asyncStorage: AsyncStorage) {
    this.storage = new DeviceStorage(asyncStorage);
    this.cache = new ContentCache(this.storage);
    this.favourites = new FavouriteRepository(this.storage, this.cache);
    this.guide = new GuideRepository(this.storage, this.cache);
  }

  readRecord<Value>(key: StorageKey<Value>): Promise<Value | undefined> {
    return this.storage.readValue(key);
  }

  /** An undefined `value` removes the record. */
  writeRecord<Value>(key: StorageKey<Value>, value: Value | undefined): Promise<void> {
    return this.recordMutex.runExclusive(() =>
      value === undefined
        ? this.storage.removeKeys([key.name])
        : this.cache.writeWithEviction(encodeEntry(key, value)),
    );
  }

  eraseAll(): Promise<void> {
    return this.storage.eraseAll();
  }
}

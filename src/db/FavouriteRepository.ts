import * as v from 'valibot';
import { type SheetBatch, sheetSummarySchema } from '../../domain/api';
import { isoDateSchema, type Sheet, sheetSchema } from '../../domain/content';
import { summarizeSheet } from '../../domain/sheetList';
import { Mutex } from '../utils/mutex';
import type { CacheEntry, ContentCache } from './ContentCache';
import {
  type DeviceStorage,
  encodeEntry,
  type StorageEntries,
  type StorageKey,
} from './DeviceStorage';

export const MAX_FAVOURITES = 500;

const FAVOURITE_PREFIX = 'favourite:';

const favouriteSchema = v.object({
  sheetId: v.string(),
  savedAt: isoDateSchema,
  /** When the server last answered for this sheet, in milliseconds since the epoch. */
  fetchedAt: v.number(),
  isAvailable: v.boolean(),
  summary: sheetSummarySchema,
});

export type Favourite = v.InferOutput<typeof favouriteSchema>;

export class FavouriteLimitError extends Error {}

function getFavouriteKey(sheetId: string): StorageKey<Favourite> {
  return { name: FAVOURITE_PREFIX + sheetId, schema: favouriteSchema };
}

/** The snapshot has its own key, so that listing favourites does not parse their bodies. */
function getSnapshotKey(sheetId: string): StorageKey<Sheet> {
  return { name: `favourite-sheet:${sheetId}`, schema: sheetSchema };
}

function buildFavourite(sheet: Sheet, savedAt: string, fetchedAt: number): Favourite {
  const summary = summarizeSheet(sheet, null);
  return { sheetId: sheet.id, savedAt, fetchedAt, isAvailable: true, summary };
}

/** The in-memory list changes only after the store has accepted the change. */
export class FavouriteRepository {
  private readonly favourites = new Map<string, Favourite>();
  private readonly mutex = new Mutex();

  constructor(
    private readonly storage: DeviceStorage,
    private readonly cache: ContentCache,
  ) {}

  /** The other asynchronous methods wait for this to finish. */
  loadFavourites(): Promise<void> {
    return this.mutex.runExclusive(async () => {
      const names = await this.storage.listKeyNames(FAVOURITE_PREFIX);
      const favourites = await Promise.all(
        names.map(name => this.storage.readValue({ name, schema: favouriteSchema })),
      );
      for (const favourite of favourites) {
        if (favourite) this.favourites.set(favourite.sheetId, favourite);
      }
    });
  }

  /** Newest first. */
  listFavourites(): Favourite[] {
    return [...this.favourites.values()].sort(
      (a, b) => Date.parse(b.savedAt) - Date.parse(a.savedAt),
    );
  }

  /** The payload is null for a favourite that is no longer published. */
  readSnapshot(sheetId: string): Promise<CacheEntry<Sheet | null> | undefined> {
    return this.mutex.runExclusive(async () => {
      const favourite = this.favourites.get(sheetId);
      if (!favourite) return undefined;
      const { fetchedAt, isAvailable } = favourite;
      const payload = isAvailable ? await this.storage.readValue(getSnapshotKey(sheetId)) : null;
      return payload === undefined ? undefined : { payload, fetchedAt };
    });
  }

  addFavourite({ payload: sheet, fetchedAt }: CacheEntry<Sheet>): Promise<void> {
    return this.mutex.runExclusive(async () => {
      if (this.favourites.has(sheet.id)) return;
      if (this.favourites.size >= MAX_FAVOURITES) {
        throw new FavouriteLimitError(`Favourite count is at its limit of ${MAX_FAVOURITES}`);
      }
      const favourite = buildFavourite(sheet, new Date().toISOString(), fetchedAt);
      await this.saveFavourites([favourite], [sheet]);
    });
  }

  removeFavourite(sheetId: string): Promise<void> {
    return this.mutex.runExclusive(async () => {
      await this.storage.removeKeys([getFavouriteKey(sheetId).name, getSnapshotKey(sheetId).name]);
      this.favourites.delete(sheetId);
    });
  }

  /** Applies the server's response. A sheet that is not, or no longer, a favourite is ignored. */
  applyBatch({ payload: batch, fetchedAt }: CacheEntry<SheetBatch>): Promise<void> {
    return this.mutex.runExclusive(async () => {
      const updated: Favourite[] = [];
      for (const sheet of batch.items) {
        const favourite = this.favourites.get(sheet.id);
        if (favourite) updated.push(buildFavourite(sheet, favourite.savedAt, fetchedAt));
      }
      for (const sheetId of batch.unavailableIds) {
        const favourite = this.favourites.get(sheetId);
        if (favourite) updated.push({ ...favourite, isAvailable: false, fetchedAt });
      }
      const snapshots = batch.items.filter(sheet => this.favourites.has(sheet.id));
      await this.saveFavourites(updated, snapshots);
    });
  }

  private async saveFavourites(favourites: Favourite[], snapshots: Sheet[]): Promise<void> {
    const entries: StorageEntries = Object.assign(
      {},
      ...snapshots.map(sheet => encodeEntry(getSnapshotKey(sheet.id), sheet)),
      ...favourites.map(favourite => encodeEntry(getFavouriteKey(favourite.sheetId), favourite)),
    );
    await this.cache.writeWithEviction(entries);
    for (const favourite of favourites) this.favourites.set(favourite.sheetId, favourite);
  }
}

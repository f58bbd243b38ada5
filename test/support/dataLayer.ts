import { DeviceDatabase } from '../../src/db/DeviceDatabase';
import type { ContentApi } from '../../src/services/ContentApi';
import { ContentLoader } from '../../src/store/content/ContentLoader';
import { InMemoryStorage } from '../fakes/InMemoryStorage';

/** The database and the loader as one launch of the app builds them, without any screen. */
export async function openDataLayer(api: ContentApi, storage = new InMemoryStorage()) {
  const database = new DeviceDatabase(storage);
  const loader = new ContentLoader(api, database, () => undefined);
  await database.favourites.loadFavourites();

  /** Resolves to what a screen shows once loading has ended and the cache is written. */
  async function loadPayload(resource) {
    await loader.loadResource(resource);
    await new Promise(jest.requireActual('node:timers').setImmediate);
    return loader.getState(resource).copy?.payload;
  }

  return { storage, database, loader, loadPayload };
}

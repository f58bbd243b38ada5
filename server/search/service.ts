import { setTimeout } from 'node:timers/promises';
import type { SearchQuery, SearchResult } from '../../domain/api';
import type { CityCentre } from '../../domain/sheetList';
import type { Catalogue } from '../catalogue';
import { type ContentDatabase, getContentVersion } from '../db/database';
import { findSheetStatus } from '../db/sheets';
import { readSnapshot } from '../db/sqlite';
import { searchSheets } from './search';
import { buildSearchIndex } from './searchIndex';

/** Well below the 10 s after which the app abandons a request. */
const UPDATE_TIMEOUT_MS = 5_000;

interface SearchService {
  /**
   * Waits until the index reflects the database. Past `updateTimeoutMs` it answers from the
   * previous index, less the sheets that are no longer published, while the update goes on.
   */
  search(query: SearchQuery, origin?: CityCentre): Promise<SearchResult>;
  /** Resolves once no update is reading the database. */
  waitUntilIdle(): Promise<void>;
}

export async function createSearchService(
  database: ContentDatabase,
  catalogue: Catalogue,
  { updateTimeoutMs = UPDATE_TIMEOUT_MS }: { updateTimeoutMs?: number } = {},
): Promise<SearchService> {
  let indexedVersion = getContentVersion(database);
  let index = await buildSearchIndex(database, catalogue);
  let pendingUpdate: Promise<void> | undefined;

  const isStale = (): boolean => getContentVersion(database) !== indexedVersion;

  async function updateIndex(): Promise<void> {
    while (isStale()) {
      const version = getContentVersion(database);
      index = await buildSearchIndex(database, catalogue, index);
      indexedVersion = version;
    }
  }

  return {
    async search(query, origin) {
      if (isStale()) {
        pendingUpdate ??= updateIndex().finally(() => (pendingUpdate = undefined));
        await Promise.race([pendingUpdate, setTimeout(updateTimeoutMs, undefined, { ref: false })]);
      }
      return readSnapshot(database, () => {
        const result = searchSheets(database, index, query, origin);
        if (!isStale()) return result;
        const items = result.items.filter(
          ({ id }) => findSheetStatus(database, id) === 'published',
        );
        return { ...result, items };
      });
    },
    async waitUntilIdle() {
      await Promise.allSettled([pendingUpdate]);
    },
  };
}

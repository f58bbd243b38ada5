import { setTimeout } from 'node:timers/promises';
import { type ContentDatabase, getContentVersion } from '../db/database';
import { buildSearchIndex, type SearchIndex } from './searchIndex';
import { yieldWhenDue } from './timeSlicing';

/** Below the 10 s after which the app abandons a request. */
const UPDATE_TIMEOUT_MS = 8_000;

export interface LiveIndex {
  /**
   * Waits until the index reflects the database. If that takes longer than `timeoutMs`, gives the
   * previous index with `isStale` set, while the update goes on.
   */
  getIndex(timeoutMs?: number): Promise<{ index: SearchIndex; isStale: boolean }>;
  /** Resolves once no update is reading the database. */
  waitUntilIdle(): Promise<void>;
}

export async function createLiveIndex(database: ContentDatabase): Promise<LiveIndex> {
  let indexedVersion = getContentVersion(database);
  // The first build never yields: no request is waiting, and Fastify's plugin timeout cannot fire.
  let index = await buildSearchIndex(database);
  let pendingUpdate: Promise<void> | undefined;

  const isStale = (): boolean => getContentVersion(database) !== indexedVersion;

  async function updateIndex(): Promise<void> {
    while (isStale()) {
      const version = getContentVersion(database);
      index = await buildSearchIndex(database, index, yieldWhenDue);
      indexedVersion = version;
    }
  }

  return {
    async getIndex(timeoutMs = UPDATE_TIMEOUT_MS) {
      if (!isStale()) return { index, isStale: false };
      pendingUpdate ??= updateIndex().finally(() => (pendingUpdate = undefined));
      await Promise.race([pendingUpdate, setTimeout(timeoutMs, undefined, { ref: false })]);
      return { index, isStale: isStale() };
    },
    async waitUntilIdle() {
      await Promise.allSettled([pendingUpdate]);
    },
  };
}

import { useCallback, useEffect, useState } from 'react';
import { useRecoilValue, useSetRecoilState } from 'recoil';
import type { Sheet } from '../../domain/content';
import { type Favourite, FavouriteLimitError } from '../db/FavouriteRepository';
import { splitIntoChunks } from '../utils/chunks';
import { useAppContext } from './appContext';
import { favouritesAtom, foregroundCountAtom } from './atoms';
import { hasExpired } from './content/ContentLoader';
import { getSheetResource, SHEET_MAX_AGE_MS } from './content/resources';
import type { Content } from './content/useResources';
import { useReportSaveFailure, useSetToast } from './toast';

export type { Favourite };

/** At about 5 kB a compressed sheet, a batch takes half the request timeout at 400 kbit/s. */
const REFRESH_BATCH_SIZE = 50;

export interface FavouriteToggle {
  isFavourite: boolean;
  toggleFavourite: () => void;
}

/** Returns a function that awaits a repository change, then publishes the list or the failure. */
function usePublishChange(): (change: Promise<void>) => Promise<void> {
  const { database } = useAppContext();
  const setFavourites = useSetRecoilState(favouritesAtom);
  const setToast = useSetToast();
  const reportSaveFailure = useReportSaveFailure();
  return useCallback(
    async change => {
      try {
        await change;
      } catch (error) {
        if (error instanceof FavouriteLimitError) setToast({ messageKey: 'favourites.limit' });
        else reportSaveFailure();
      }
      setFavourites(database.favourites.listFavourites());
    },
    [database, setFavourites, setToast, reportSaveFailure],
  );
}

/** Reads the stored favourites after the first render, so that 500 of them do not delay Home. */
export function useLoadFavourites(): void {
  const { database } = useAppContext();
  const publishChange = usePublishChange();
  useEffect(() => {
    publishChange(database.favourites.loadFavourites());
  }, [database, publishChange]);
}

export function useRemoveFavourite(): (sheetId: string) => Promise<void> {
  const { database } = useAppContext();
  const publishChange = usePublishChange();
  return useCallback(
    sheetId => publishChange(database.favourites.removeFavourite(sheetId)),
    [database, publishChange],
  );
}

/** The star of an open sheet. A newer copy of `sheet` also replaces the favourite's snapshot. */
export function useFavourite(sheetId: string, sheet: Sheet | null | undefined): FavouriteToggle {
  const { database, loader, usage } = useAppContext();
  const favourite = useRecoilValue(favouritesAtom)?.find(item => item.sheetId === sheetId);
  const publishChange = usePublishChange();
  const removeFavourite = useRemoveFavourite();

  const fetchedAt = loader.getState(getSheetResource(sheetId)).copy?.fetchedAt ?? 0;
  const isSnapshotOlder = favourite !== undefined && favourite.fetchedAt < fetchedAt;
  useEffect(() => {
    if (!isSnapshotOlder || sheet === undefined) return;
    const payload = { items: sheet ? [sheet] : [], unavailableIds: sheet ? [] : [sheetId] };
    publishChange(database.favourites.applyBatch({ payload, fetchedAt }));
  }, [isSnapshotOlder, sheet, sheetId, fetchedAt, database, publishChange]);

  function toggleFavourite(): void {
    if (favourite) {
      removeFavourite(sheetId);
    } else if (sheet) {
      publishChange(database.favourites.addFavourite({ payload: sheet, fetchedAt }));
      usage.trackEvent({ name: 'favourite_added' });
    }
  }

  return { isFavourite: favourite !== undefined, toggleFavourite };
}

/**
 * The returned function asks the server about `sheetIds`, updates the favourites among them, and
 * marks the withdrawn ones in the cache and on open screens too. It rejects when a request fails.
 */
export function useRefreshSheets(): (sheetIds: string[]) => Promise<void> {
  const { database, loader, services } = useAppContext();
  const publishChange = usePublishChange();
  return useCallback(
    async sheetIds => {
      for (const batchIds of splitIntoChunks(sheetIds, REFRESH_BATCH_SIZE)) {
        const batch = await services.contentApi.getSheetBatch(batchIds);
        const fetchedAt = Date.now();
        await publishChange(database.favourites.applyBatch({ payload: batch, fetchedAt }));
        for (const sheetId of batch.unavailableIds) {
          loader.storeResponse(getSheetResource(sheetId), { payload: null, fetchedAt });
        }
      }
    },
    [database, loader, services, publishChange],
  );
}

/** The favourites, newest first. While `isVisible`, stale ones are refreshed in batches. */
export function useFavourites(isVisible: boolean): Content<Favourite[]> {
  const { database } = useAppContext();
  const favourites = useRecoilValue(favouritesAtom);
  const foregroundCount = useRecoilValue(foregroundCountAtom);
  const refreshSheets = useRefreshSheets();
  const [isRefreshing, setIsRefreshing] = useState(false);
  const [hasFailed, setHasFailed] = useState(false);

  const refreshOlderThan = useCallback(
    async (maxAgeMs: number): Promise<void> => {
      const staleIds = database.favourites
        .listFavourites()
        .filter(({ fetchedAt }) => hasExpired(fetchedAt, maxAgeMs))
        .map(({ sheetId }) => sheetId);
      try {
        await refreshSheets(staleIds);
        setHasFailed(false);
      } catch {
        setHasFailed(true);
      }
    },
    [database, refreshSheets],
  );

  const isLoading = favourites === undefined;
  useEffect(() => {
    if (isVisible && !isLoading) refreshOlderThan(SHEET_MAX_AGE_MS);
  }, [isVisible, isLoading, foregroundCount, refreshOlderThan]);

  async function refresh(): Promise<void> {
    setIsRefreshing(true);
    await refreshOlderThan(0);
    setIsRefreshing(false);
  }

  return { data: favourites, isLoading, isRefreshing, hasFailed, isPartial: false, refresh };
}

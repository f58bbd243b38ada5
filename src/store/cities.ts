import { useState } from 'react';
import { type CityPoint, type CityTablePart, findNearestCities } from '../../domain/cityTable';
import type { City } from '../../domain/content';
import { useDebouncedValue } from '../utils/useDebouncedValue';
import { useAppContext } from './appContext';
import type { ContentLoader, Resource } from './content/ContentLoader';
import { getCitySearchResource, getCityTableResource } from './content/resources';
import { type Content, useResource } from './content/useResources';
import { useProfile, useUpdateProfile } from './profile';

const CITY_SEARCH_DEBOUNCE_MS = 200;

export interface CityLocator {
  /** False once the user has refused the permission: it is never asked again. */
  isAvailable: boolean;
  /** From 0 to 1 while locating. */
  progress: number | undefined;
  /** Resolves to the cities to confirm, or to an empty list on any failure. */
  locateCities: () => Promise<CityPoint[]>;
}

export function useCitySearch(text: string): Content<City[]> {
  const query = useDebouncedValue(text.trim(), CITY_SEARCH_DEBOUNCE_MS);
  return useResource(query ? getCitySearchResource(query) : undefined);
}

/** Resolves to an empty list unless every part is there. */
async function loadParts(
  loader: ContentLoader,
  loadPart: (resource: Resource<CityTablePart>) => Promise<void>,
  onProgress: (fraction: number) => void,
): Promise<CityTablePart[]> {
  const parts: CityTablePart[] = [];
  do {
    const resource = getCityTableResource(parts.length);
    await loadPart(resource);
    const part = loader.getState(resource).copy?.payload;
    if (!part) return [];
    parts.push(part);
    onProgress(parts.length / part.partCount);
  } while (parts.length < parts[0].partCount);
  return parts;
}

function haveOneVersion(parts: CityTablePart[]): boolean {
  return parts.every(part => part.version === parts[0].version);
}

/** Parts cached at different times can be of different versions; all are then fetched again. */
async function loadCityTable(
  loader: ContentLoader,
  onProgress: (fraction: number) => void,
): Promise<CityTablePart[]> {
  const parts = await loadParts(loader, resource => loader.loadResource(resource), onProgress);
  if (haveOneVersion(parts)) return parts;
  const freshParts = await loadParts(
    loader,
    resource => loader.refreshResource(resource),
    onProgress,
  );
  return haveOneVersion(freshParts) ? freshParts : [];
}

/** "Use my location". The position is matched on the device, and is neither stored nor sent. */
export function useCityLocator(): CityLocator {
  const { services, loader } = useAppContext();
  const { locationDenied } = useProfile();
  const updateProfile = useUpdateProfile();
  const [progress, setProgress] = useState<number>();

  async function locateCities(): Promise<CityPoint[]> {
    setProgress(0);
    try {
      const result = await services.location.requestPosition();
      if (result.status === 'denied') updateProfile({ locationDenied: true });
      if (result.status !== 'located') return [];
      return findNearestCities(await loadCityTable(loader, setProgress), result.position);
    } finally {
      setProgress(undefined);
    }
  }

  return { isAvailable: !locationDenied, progress, locateCities };
}

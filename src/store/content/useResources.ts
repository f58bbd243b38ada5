import { useEffect, useEffectEvent, useState, useSyncExternalStore } from 'react';
import { useRecoilValue } from 'recoil';
import { useAppContext } from '../appContext';
import { foregroundCountAtom, guideStatusAtom } from '../atoms';
import type { ContentCopy, Resource } from './ContentLoader';

export interface LoadStatus {
  isLoading: boolean;
  /** True while a refresh that the user asked for is running. */
  isRefreshing: boolean;
  /** The last request failed, so any data shown is a saved copy. */
  hasFailed: boolean;
  isPartial: boolean;
  refresh: () => void;
}

export interface Content<Data> extends LoadStatus {
  data: Data | undefined;
}

/** Loads `resources` on mount, when they or the offline guide change, and on each foregrounding. */
export function useResources<Payload>(
  resources: Resource<Payload>[],
): LoadStatus & { copies: (ContentCopy<Payload> | undefined)[] } {
  const { loader } = useAppContext();
  const foregroundCount = useRecoilValue(foregroundCountAtom);
  const guideStatus = useRecoilValue(guideStatusAtom);
  const [isRefreshing, setIsRefreshing] = useState(false);

  useSyncExternalStore(loader.subscribe, () =>
    resources.map(resource => loader.getState(resource).version).join(),
  );

  const resourceNames = resources.map(resource => resource.name).join('\n');
  const loadResources = useEffectEvent(() => {
    resources.forEach(resource => loader.loadResource(resource));
  });
  useEffect(() => loadResources(), [resourceNames, foregroundCount, guideStatus]);

  async function refresh(): Promise<void> {
    setIsRefreshing(true);
    await Promise.all(resources.map(resource => loader.refreshResource(resource)));
    setIsRefreshing(false);
  }

  const states = resources.map(resource => loader.getState(resource));
  return {
    copies: states.map(state => state.copy),
    isLoading: states.some(state => state.isLoading),
    hasFailed: states.some(state => state.hasFailed),
    isPartial: states.some(state => state.copy?.isPartial),
    isRefreshing,
    refresh,
  };
}

export function useResource<Payload>(resource: Resource<Payload> | undefined): Content<Payload> {
  const { copies, ...status } = useResources(resource ? [resource] : []);
  return { ...status, data: copies[0]?.payload };
}

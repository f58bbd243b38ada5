import type { CacheEntry } from '../../db/ContentCache';
import type { DeviceDatabase } from '../../db/DeviceDatabase';
import type { StorageKey } from '../../db/DeviceStorage';
import type { ContentApi } from '../../services/ContentApi';

export interface ContentCopy<Payload> extends CacheEntry<Payload> {
  /** Set when the copy comes from the offline guide and may lack other departments' records. */
  isPartial?: boolean;
}

/** One response of the API: how to fetch it, how long it stays fresh, and where else it is saved. */
export interface Resource<Payload> extends StorageKey<Payload> {
  maxAgeMs: number;
  fetchPayload(api: ContentApi): Promise<Payload>;
  readSavedCopy?(database: DeviceDatabase): Promise<ContentCopy<Payload> | undefined>;
}

export interface ResourceState<Payload> {
  copy?: ContentCopy<Payload>;
  isLoading: boolean;
  hasFailed: boolean;
  /** Increases with every change, so that subscribers can compare states cheaply. */
  version: number;
}

const INITIAL_STATE: ResourceState<never> = { isLoading: true, hasFailed: false, version: 0 };

/** A complete copy wins over a partial one, then the newest; the first argument wins a tie. */
export function chooseBestCopy<Payload>(
  first: ContentCopy<Payload> | undefined,
  second: ContentCopy<Payload> | undefined,
): ContentCopy<Payload> | undefined {
  if (!first || !second) return first ?? second;
  if (Boolean(first.isPartial) !== Boolean(second.isPartial))
    return first.isPartial ? second : first;
  return second.fetchedAt > first.fetchedAt ? second : first;
}

/** A timestamp in the future counts as expired: the device's clock was wrong when it was taken. */
export function hasExpired(fetchedAt: number, maxAgeMs: number): boolean {
  const ageMs = Date.now() - fetchedAt;
  return ageMs < 0 || ageMs >= maxAgeMs;
}

/** Implements "cached first, then refreshed" for every kind of content. */
export class ContentLoader {
  private readonly states = new Map<string, ResourceState<unknown>>();
  private readonly pendingFetches = new Map<string, Promise<void>>();
  private readonly listeners = new Set<() => void>();

  constructor(
    private readonly api: ContentApi,
    private readonly database: DeviceDatabase,
    private readonly onRequestFailure: () => void,
  ) {}

  subscribe = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  getState<Payload>(resource: Resource<Payload>): ResourceState<Payload> {
    return (this.states.get(resource.name) as ResourceState<Payload>) ?? INITIAL_STATE;
  }

  /** Publishes the best copy on the device, then asks the server unless that copy is fresh. */
  async loadResource<Payload>(resource: Resource<Payload>): Promise<void> {
    const [cachedCopy, savedCopy] = await Promise.all([
      this.getState(resource).copy ?? this.database.cache.readEntry(resource),
      resource.readSavedCopy?.(this.database),
    ]);
    const state = this.getState(resource);
    const copies: (ContentCopy<Payload> | undefined)[] = [state.copy ?? cachedCopy, savedCopy];
    // Fresh copies are compared first, or one that is dated in the future would always win.
    const freshCopy = copies
      .filter(copy => copy && !copy.isPartial && !hasExpired(copy.fetchedAt, resource.maxAgeMs))
      .reduce(chooseBestCopy, undefined);
    const copy = freshCopy ?? copies.reduce(chooseBestCopy);
    if (copy !== state.copy) this.updateState(resource, { copy, isLoading: !freshCopy });
    if (!freshCopy || state.hasFailed) await this.refreshResource(resource);
  }

  /** Always asks the server. A failure keeps the current copy and never rejects. */
  refreshResource<Payload>(resource: Resource<Payload>): Promise<void> {
    let pendingFetch = this.pendingFetches.get(resource.name);
    if (!pendingFetch) {
      pendingFetch = this.fetchResource(resource).finally(() => {
        this.pendingFetches.delete(resource.name);
      });
      this.pendingFetches.set(resource.name, pendingFetch);
    }
    return pendingFetch;
  }

  /** Publishes and caches a response that the server has just given. */
  storeResponse<Payload>(resource: Resource<Payload>, copy: CacheEntry<Payload>): void {
    this.updateState(resource, { copy, isLoading: false, hasFailed: false });
    // A failed cache write loses nothing of the user's: the response is fetched again next time.
    this.database.cache.writeEntry(resource, copy).catch(() => undefined);
  }

  private async fetchResource<Payload>(resource: Resource<Payload>): Promise<void> {
    this.updateState(resource, { isLoading: true });
    try {
      const payload = await resource.fetchPayload(this.api);
      this.storeResponse(resource, { payload, fetchedAt: Date.now() });
    } catch {
      this.updateState(resource, { isLoading: false, hasFailed: true });
      this.onRequestFailure();
    }
  }

  private updateState<Payload>(
    resource: Resource<Payload>,
    changes: Partial<ResourceState<Payload>>,
  ): void {
    const state = this.getState(resource);
    this.states.set(resource.name, { ...state, ...changes, version: state.version + 1 });
    this.listeners.forEach(listener => listener());
  }
}

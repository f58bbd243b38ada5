import { useEffect, useState } from 'react';
import type { SearchQuery, SearchResult } from '../../domain/api';
import { LIMITS } from '../../domain/limits';
import { buildFilterQuery } from '../utils/audience';
import { buildQueryString } from '../utils/queryString';
import { useDebouncedValue } from '../utils/useDebouncedValue';
import { type AppContextValue, useAppContext } from './appContext';
import { useAudience } from './audience';
import { searchOffline } from './content/offlineSearch';

export const SEARCH_DEBOUNCE_MS = 300;

export interface SearchOutcome extends SearchResult {
  query: SearchQuery;
  isOffline: boolean;
}

export interface Search {
  /** While the user types, this is still the outcome of the previous text. */
  outcome: SearchOutcome | undefined;
  isSearching: boolean;
  retrySearch: () => void;
}

async function runSearch(
  { services, database }: AppContextValue,
  query: SearchQuery,
): Promise<SearchOutcome> {
  try {
    return { ...(await services.contentApi.searchSheets(query)), query, isOffline: false };
  } catch {
    return { ...(await searchOffline(database, query)), query, isOffline: true };
  }
}

export function useSearch(text: string): Search {
  const context = useAppContext();
  const { city, age, level, lang } = buildFilterQuery(useAudience());
  const [outcome, setOutcome] = useState<SearchOutcome>();
  const [retryCount, setRetryCount] = useState(0);

  const typedText = text.trim();
  const q = useDebouncedValue(typedText, SEARCH_DEBOUNCE_MS);

  useEffect(() => {
    if (q.length < LIMITS.minQueryLength) {
      setOutcome(undefined);
      return undefined;
    }
    let isLatest = true;
    runSearch(context, { city, age, level, lang, q }).then(result => {
      if (!isLatest) return;
      setOutcome(result);
      context.usage.trackEvent({ name: 'search_completed', hasResults: result.items.length > 0 });
    });
    return () => {
      isLatest = false;
    };
  }, [context, city, age, level, lang, q, retryCount]);

  function retrySearch(): void {
    setOutcome(undefined);
    setRetryCount(count => count + 1);
  }

  const isLongEnough = typedText.length >= LIMITS.minQueryLength;
  const matchesAudience =
    buildQueryString({ ...outcome?.query, q: undefined }) ===
    buildQueryString({ city, age, level, lang });
  const currentOutcome = isLongEnough && matchesAudience ? outcome : undefined;
  return {
    outcome: currentOutcome,
    isSearching: isLongEnough && currentOutcome?.query.q !== typedText,
    retrySearch,
  };
}

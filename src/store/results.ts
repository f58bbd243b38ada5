import { useState } from 'react';
import type { SheetListItem, SheetListQuery } from '../../domain/api';
import { getParentCommuneName } from '../../domain/cityCodes';
import { type Scope, SCOPES } from '../../domain/content';
import { LIMITS } from '../../domain/limits';
import { buildFilterQuery } from '../utils/audience';
import { useAppContext } from './appContext';
import { useAudience } from './audience';
import { getSheetListResource } from './content/resources';
import { type Content, useResource, useResources } from './content/useResources';

const COLLAPSED_GROUP_SIZE = 3;

/** `national` is "Show national sheets": whatever the age and level. */
export type ResultsMode = 'filtered' | 'unfiltered' | 'national';

export interface ResultGroup {
  scope: Scope;
  items: SheetListItem[];
  totalCount: number;
  /** The city or department that the whole group belongs to, if there is one. */
  areaName: string | undefined;
  isExpanded: boolean;
  hasMore: boolean;
}

export interface Results {
  /** Non-empty groups, in display order. */
  groups: ResultGroup[];
  hiddenCount: number;
}

interface ResultsRequest {
  themeId: string;
  needId: string;
  mode: ResultsMode;
}

/** In `national` mode, widens from the need to its theme to the whole guide until a list has sheets. */
function useListQuery({ themeId, needId, mode }: ResultsRequest): SheetListQuery {
  const filterQuery = buildFilterQuery(useAudience());
  const nationalQuery: SheetListQuery = { ...filterQuery, ignoreFilters: true, scope: 'national' };
  const needQuery = { needId, ...nationalQuery };
  const themeQuery = { themeId, ...nationalQuery };

  const needList = useResource(mode === 'national' ? getSheetListResource(needQuery) : undefined);
  const isNeedEmpty = needList.data?.items.length === 0;
  const themeList = useResource(isNeedEmpty ? getSheetListResource(themeQuery) : undefined);
  const isThemeEmpty = themeList.data?.items.length === 0;

  if (mode === 'filtered') return { needId, ...filterQuery };
  if (mode === 'unfiltered') return { needId, ...filterQuery, ignoreFilters: true };
  if (isThemeEmpty) return nationalQuery;
  return isNeedEmpty ? themeQuery : needQuery;
}

/** The pages of one scope that follow the first response. */
function listPageQueries(
  query: SheetListQuery,
  scope: Scope,
  pageCount: number,
  totalCount: number,
): SheetListQuery[] {
  const limit = LIMITS.maxPageSize;
  return Array.from({ length: pageCount }, (_, index) => LIMITS.defaultPageSize + index * limit)
    .filter(offset => offset < totalCount)
    .map(offset => ({ ...query, scope, offset, limit }));
}

export function useResults(
  request: ResultsRequest,
): Content<Results> & { expandGroup: (scope: Scope) => void } {
  const { loader } = useAppContext();
  const { cityCode, cityName } = useAudience();
  const query = useListQuery(request);
  const [pageCounts, setPageCounts] = useState({ city: 0, department: 0, national: 0 });

  // `useResources` below loads the first page and subscribes to it.
  const firstPage = loader.getState(getSheetListResource(query)).copy?.payload;
  const pageQueries = SCOPES.flatMap(scope =>
    listPageQueries(query, scope, pageCounts[scope], firstPage?.counts[scope] ?? 0),
  ).filter(pageQuery => !query.scope || pageQuery.scope === query.scope);
  const { copies, ...status } = useResources([query, ...pageQueries].map(getSheetListResource));

  // Pages cached at different times can overlap.
  const pageItems = copies.flatMap(copy => copy?.payload.items ?? []);
  const items = [...new Map(pageItems.map(item => [item.id, item])).values()];

  const areaNames = {
    // An arrondissement's list holds the sheets of its whole city.
    city: cityCode && (getParentCommuneName(cityCode) ?? cityName),
    department: firstPage?.departmentName ?? undefined,
    national: undefined,
  };
  const groups = SCOPES.map((scope): ResultGroup => {
    const isExpanded = pageCounts[scope] > 0;
    const shownCount = isExpanded
      ? LIMITS.defaultPageSize + pageCounts[scope] * LIMITS.maxPageSize
      : COLLAPSED_GROUP_SIZE;
    const totalCount = firstPage?.counts[scope] ?? 0;
    return {
      scope,
      items: items.filter(item => item.scope === scope).slice(0, shownCount),
      totalCount,
      areaName: request.mode === 'filtered' ? areaNames[scope] : undefined,
      isExpanded,
      hasMore: totalCount > shownCount,
    };
  }).filter(group => group.items.length > 0);

  return {
    ...status,
    data: firstPage && { groups, hiddenCount: firstPage.hidden },
    expandGroup: scope => setPageCounts(counts => ({ ...counts, [scope]: counts[scope] + 1 })),
  };
}

import * as v from 'valibot';
import {
  type Guide,
  type SheetList,
  type SheetListQuery,
  sheetListSchema,
} from '../../../domain/api';
import { searchCities } from '../../../domain/citySearch';
import { type CityTablePart, cityTablePartSchema } from '../../../domain/cityTable';
import {
  type City,
  citySchema,
  type Need,
  needSchema,
  type PageSlug,
  pageSchema,
  type Sheet,
  sheetSchema,
  type StaticPage,
  type Term,
  termSchema,
  type Theme,
  themeSchema,
} from '../../../domain/content';
import type { DeviceDatabase } from '../../db/DeviceDatabase';
import { buildQueryString } from '../../utils/queryString';
import { chooseBestCopy, type ContentCopy, type Resource } from './ContentLoader';
import { coversQuery, listGuideSheets } from './guideLists';

const HOUR_MS = 3_600_000;
export const CATALOGUE_MAX_AGE_MS = 24 * HOUR_MS;
export const SHEET_MAX_AGE_MS = 6 * HOUR_MS;
export const SHEET_NAME_PREFIX = 'sheet/';

async function readFromGuide<Payload>(
  database: DeviceDatabase,
  selectPayload: (guide: Guide) => Payload | undefined,
  isComplete: (guide: Guide) => boolean = () => true,
): Promise<ContentCopy<Payload> | undefined> {
  const guide = await database.guide.readGuide();
  const payload = guide && selectPayload(guide.payload);
  if (!guide || payload === undefined) return undefined;
  return { payload, fetchedAt: guide.fetchedAt, isPartial: !isComplete(guide.payload) };
}

export const THEMES_RESOURCE: Resource<Theme[]> = {
  name: 'themes',
  schema: v.array(themeSchema),
  maxAgeMs: CATALOGUE_MAX_AGE_MS,
  fetchPayload: api => api.getThemes(),
  readSavedCopy: database => readFromGuide(database, guide => guide.themes),
};

export const TERMS_RESOURCE: Resource<Term[]> = {
  name: 'terms',
  schema: v.array(termSchema),
  maxAgeMs: CATALOGUE_MAX_AGE_MS,
  fetchPayload: api => api.getTerms(),
  readSavedCopy: database => readFromGuide(database, guide => guide.terms),
};

export function getNeedsResource(themeId: string): Resource<Need[]> {
  return {
    name: `needs/${themeId}`,
    schema: v.array(needSchema),
    maxAgeMs: CATALOGUE_MAX_AGE_MS,
    fetchPayload: api => api.getNeeds(themeId),
    readSavedCopy: database =>
      readFromGuide(database, guide => guide.needs.filter(need => need.themeId === themeId)),
  };
}

export function getPageResource(slug: PageSlug): Resource<StaticPage> {
  return {
    name: `page/${slug}`,
    schema: pageSchema,
    maxAgeMs: CATALOGUE_MAX_AGE_MS,
    fetchPayload: api => api.getPage(slug),
    readSavedCopy: database =>
      readFromGuide(database, guide => guide.pages.find(page => page.slug === slug)),
  };
}

export function getCitySearchResource(query: string): Resource<City[]> {
  function searchGuideCities(guide: Guide): City[] | undefined {
    const cities = searchCities(guide.cities, query);
    return cities.length > 0 ? cities : undefined;
  }
  return {
    name: `cities/${query.toLowerCase()}`,
    schema: v.array(citySchema),
    maxAgeMs: CATALOGUE_MAX_AGE_MS,
    fetchPayload: api => api.searchCities(query),
    readSavedCopy: database => readFromGuide(database, searchGuideCities, () => false),
  };
}

export function getCityTableResource(partIndex: number): Resource<CityTablePart> {
  return {
    name: `city-table/${partIndex}`,
    schema: cityTablePartSchema,
    maxAgeMs: CATALOGUE_MAX_AGE_MS,
    fetchPayload: api => api.getCityTablePart(partIndex),
  };
}

export function getSheetListResource(query: SheetListQuery): Resource<SheetList> {
  function listSavedSheets(guide: Guide): SheetList | undefined {
    const list = listGuideSheets(guide, query);
    // An empty list would claim that nothing exists, which only a complete copy can tell.
    return list.items.length > 0 || coversQuery(guide, query) ? list : undefined;
  }
  return {
    name: `sheets${buildQueryString(query)}`,
    schema: sheetListSchema,
    maxAgeMs: SHEET_MAX_AGE_MS,
    fetchPayload: api => api.listSheets(query),
    readSavedCopy: database =>
      readFromGuide(database, listSavedSheets, guide => coversQuery(guide, query)),
  };
}

/** The payload is null when the sheet is not published. */
export function getSheetResource(sheetId: string): Resource<Sheet | null> {
  return {
    name: SHEET_NAME_PREFIX + sheetId,
    schema: v.nullable(sheetSchema),
    maxAgeMs: SHEET_MAX_AGE_MS,
    fetchPayload: api => api.getSheet(sheetId),
    readSavedCopy: async ({ favourites, guide }) =>
      chooseBestCopy(await favourites.readSnapshot(sheetId), await guide.readSheet(sheetId)),
  };
}

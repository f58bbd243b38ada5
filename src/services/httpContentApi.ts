import * as v from 'valibot';
import {
  guideSchema,
  searchResultSchema,
  SHEET_ERROR_CODES,
  sheetBatchSchema,
  sheetListSchema,
} from '../../domain/api';
import { cityTablePartSchema } from '../../domain/cityTable';
import {
  citySchema,
  needSchema,
  pageSchema,
  type Sheet,
  sheetSchema,
  termSchema,
  themeSchema,
} from '../../domain/content';
import { buildQueryString } from '../utils/queryString';
import type { ContentApi } from './ContentApi';
import { assertSuccess, type HttpResponse, sendRequest } from './httpRequest';

type Schema<Value> = v.GenericSchema<unknown, Value>;

const sheetErrorSchema = v.object({ code: v.enum(SHEET_ERROR_CODES) });

/** Validation rejects a truncated body or a captive portal's page that arrives with status 200. */
function parseResponse<Value>(response: HttpResponse, schema: Schema<Value>): Value {
  assertSuccess(response);
  return v.parse(schema, JSON.parse(response.body));
}

export function createHttpContentApi(serverUrl: string): ContentApi {
  async function getJson<Value>(path: string, schema: Schema<Value>, query = {}): Promise<Value> {
    return parseResponse(await sendRequest(serverUrl + path + buildQueryString(query)), schema);
  }

  async function getItems<Item>(path: string, schema: Schema<Item>, query = {}): Promise<Item[]> {
    const { items } = await getJson(path, v.object({ items: v.array(schema) }), query);
    return items;
  }

  async function getSheet(sheetId: string): Promise<Sheet | null> {
    const response = await sendRequest(`${serverUrl}/sheets/${encodeURIComponent(sheetId)}`);
    const isGone = response.status === 404 || response.status === 410;
    if (isGone && v.is(sheetErrorSchema, JSON.parse(response.body))) return null;
    return parseResponse(response, sheetSchema);
  }

  return {
    getThemes: () => getItems('/themes', themeSchema),
    getNeeds: themeId => getItems('/needs', needSchema, { themeId }),
    getTerms: () => getItems('/terms', termSchema),
    getPage: slug => getJson(`/pages/${slug}`, pageSchema),
    searchCities: query => getItems('/cities', citySchema, { q: query }),
    getCityTablePart: partIndex => getJson(`/city-table/${partIndex}`, cityTablePartSchema),
    listSheets: query => getJson('/sheets', sheetListSchema, query),
    getSheet,
    getSheetBatch: sheetIds =>
      getJson('/sheet-batch', sheetBatchSchema, { ids: sheetIds.join(',') }),
    searchSheets: query => getJson('/search', searchResultSchema, query),
    getGuide: departmentCode => getJson('/guide', guideSchema, { dept: departmentCode }),
  };
}

import type { FastifyInstance } from 'fastify';
import * as v from 'valibot';
import { SHEET_ERROR_CODES, type SheetList } from '../../domain/api';
import { departmentCodeSchema, idSchema, scopeSchema } from '../../domain/content';
import { LIMITS } from '../../domain/limits';
import type { Catalogue } from '../catalogue';
import type { ContentDatabase } from '../db/database';
import { findPublishedSheetJson, findSheetStatus } from '../db/sheets';
import { readSnapshot } from '../db/sqlite';
import { HttpError } from '../errors';
import {
  filterParameterEntries,
  integerParameterSchema,
  limitParameterSchema,
  parseParameters,
  resolveCityParameter,
  resolveDepartmentName,
} from './parameters';

const JSON_CONTENT_TYPE = 'application/json; charset=utf-8';

const listQuerySchema = v.object({
  ...filterParameterEntries,
  needId: v.optional(idSchema),
  themeId: v.optional(idSchema),
  dept: v.optional(departmentCodeSchema),
  ignoreFilters: v.optional(
    v.pipe(
      v.picklist(['true', 'false']),
      v.transform(value => value === 'true'),
    ),
  ),
  scope: v.optional(scopeSchema),
  limit: v.optional(limitParameterSchema, String(LIMITS.defaultPageSize)),
  offset: v.optional(integerParameterSchema, '0'),
});

const batchQuerySchema = v.object({
  ids: v.pipe(
    v.string(),
    v.transform(ids => ids.split(',')),
    v.maxLength(LIMITS.sheetBatchSize),
    v.array(idSchema),
  ),
});

function getSheetJson(database: ContentDatabase, id: string): Buffer {
  const json = findPublishedSheetJson(database, id);
  if (json) return json;
  throw findSheetStatus(database, id) === 'archived'
    ? new HttpError(410, SHEET_ERROR_CODES.archived, 'The sheet with this id is archived')
    : new HttpError(404, SHEET_ERROR_CODES.notFound, 'No published sheet has this id');
}

/** The JSON of a `SheetBatch`. */
function buildBatchJson(database: ContentDatabase, ids: string[]): Buffer {
  const items: Buffer[] = [];
  const unavailableIds: string[] = [];
  for (const id of new Set(ids)) {
    const json = findPublishedSheetJson(database, id);
    if (json) items.push(json);
    else unavailableIds.push(id);
  }
  return Buffer.concat([
    Buffer.from('{"items":['),
    ...items.flatMap((json, index) => (index === 0 ? [json] : [Buffer.from(','), json])),
    Buffer.from(`],"unavailableIds":${JSON.stringify(unavailableIds)}}`),
  ]);
}

export async function sheetRoutes(
  app: FastifyInstance,
  { database, catalogue }: { database: ContentDatabase; catalogue: Catalogue },
): Promise<void> {
  app.get('/sheets', (request): SheetList => {
    const query = parseParameters(listQuerySchema, request.query);
    return readSnapshot(database, () => {
      const city = resolveCityParameter(database, query.city);
      const departmentName = resolveDepartmentName(database, query.dept);
      const list = catalogue.getIndex(query).select({ ...query, city: city?.inseeCode }, city);
      return { ...list, departmentName: city?.departmentName ?? departmentName };
    });
  });

  app.get<{ Params: { id: string } }>('/sheets/:id', ({ params: { id } }, reply) => {
    const json = readSnapshot(database, () => getSheetJson(database, id));
    reply.type(JSON_CONTENT_TYPE).send(json);
  });

  app.get('/sheet-batch', (request, reply) => {
    const { ids } = parseParameters(batchQuerySchema, request.query);
    const json = readSnapshot(database, () => buildBatchJson(database, ids));
    reply.type(JSON_CONTENT_TYPE).send(json);
  });
}

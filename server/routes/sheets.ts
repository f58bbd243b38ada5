import type { FastifyInstance } from 'fastify';
import * as v from 'valibot';
import { SHEET_ERROR_CODES, type SheetBatch, type SheetList } from '../../domain/api';
import { departmentCodeSchema, idSchema, scopeSchema, type Sheet } from '../../domain/content';
import { LIMITS } from '../../domain/limits';
import type { Catalogue } from '../catalogue';
import type { ContentDatabase } from '../db/database';
import { findSheet } from '../db/sheets';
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

  app.get<{ Params: { id: string } }>('/sheets/:id', (request): Sheet => {
    const sheet = findSheet(database, request.params.id);
    if (sheet?.status === 'published') return sheet;
    throw sheet?.status === 'archived'
      ? new HttpError(410, SHEET_ERROR_CODES.archived, 'The sheet with this id is archived')
      : new HttpError(404, SHEET_ERROR_CODES.notFound, 'No published sheet has this id');
  });

  app.get('/sheet-batch', (request): SheetBatch => {
    const { ids } = parseParameters(batchQuerySchema, request.query);
    return readSnapshot(database, () => {
      const batch: SheetBatch = { items: [], unavailableIds: [] };
      for (const id of new Set(ids)) {
        const sheet = findSheet(database, id);
        if (sheet?.status === 'published') batch.items.push(sheet);
        else batch.unavailableIds.push(id);
      }
      return batch;
    });
  });
}

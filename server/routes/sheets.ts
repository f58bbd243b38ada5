import type { FastifyInstance } from 'fastify';
import * as v from 'valibot';
import { SHEET_ERROR_CODES } from '../../domain/api';
import { idSchema } from '../../domain/content';
import { LIMITS } from '../../domain/limits';
import type { ContentDatabase } from '../db/database';
import { findPublishedSheetJson, findSheetStatus, readSheetBatchJson } from '../db/sheets';
import { readSnapshot } from '../db/sqlite';
import { HttpError } from '../errors';
import { sendJson } from './json';
import { parseParameters } from './parameters';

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

export async function sheetRoutes(
  app: FastifyInstance,
  { database }: { database: ContentDatabase },
): Promise<void> {
  app.get<{ Params: { id: string } }>('/sheets/:id', ({ params: { id } }, reply) => {
    const json = readSnapshot(database, () => getSheetJson(database, id));
    sendJson(reply, json);
  });

  app.get('/sheet-batch', (request, reply) => {
    const { ids } = parseParameters(batchQuerySchema, request.query);
    sendJson(reply, readSheetBatchJson(database, ids));
  });
}

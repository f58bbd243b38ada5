import type { FastifyInstance } from 'fastify';
import * as v from 'valibot';
import type { SearchResult } from '../../domain/api';
import { LIMITS } from '../../domain/limits';
import type { ContentDatabase } from '../db/database';
import { findSheetStatus } from '../db/sheets';
import {
  filterParameterEntries,
  limitParameterSchema,
  parseParameters,
  resolveCityParameter,
} from '../routes/parameters';
import { createLiveIndex } from './liveIndex';
import { searchSheets } from './search';

const LENGTH_MESSAGE = `Expected ${LIMITS.minQueryLength} to ${LIMITS.maxQueryLength} characters`;

const searchQuerySchema = v.object({
  ...filterParameterEntries,
  q: v.pipe(
    v.string(),
    v.trim(),
    v.minLength(LIMITS.minQueryLength, LENGTH_MESSAGE),
    v.maxLength(LIMITS.maxQueryLength, LENGTH_MESSAGE),
  ),
  limit: v.optional(limitParameterSchema),
});

export async function searchRoutes(
  app: FastifyInstance,
  { database }: { database: ContentDatabase },
): Promise<void> {
  const liveIndex = await createLiveIndex(database);
  app.addHook('onClose', () => liveIndex.waitUntilIdle());

  app.get('/search', async (request): Promise<SearchResult> => {
    const query = parseParameters(searchQuerySchema, request.query);
    const city = resolveCityParameter(database, query.city);
    const { index, isStale } = await liveIndex.getIndex();
    const result = searchSheets(database, index, { ...query, city: city?.inseeCode }, city);
    if (!isStale) return result;
    const items = result.items.filter(item => findSheetStatus(database, item.id) === 'published');
    return { ...result, items };
  });
}

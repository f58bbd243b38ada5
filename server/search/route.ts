import type { FastifyInstance } from 'fastify';
import * as v from 'valibot';
import type { SearchResult } from '../../domain/api';
import { LIMITS } from '../../domain/limits';
import type { Catalogue } from '../catalogue';
import type { ContentDatabase } from '../db/database';
import {
  filterParameterEntries,
  limitParameterSchema,
  parseParameters,
  resolveCityParameter,
} from '../routes/parameters';
import { createSearchService } from './service';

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
  { database, catalogue }: { database: ContentDatabase; catalogue: Catalogue },
): Promise<void> {
  const service = await createSearchService(database, catalogue);
  app.addHook('onClose', () => service.waitUntilIdle());

  app.get('/search', (request): Promise<SearchResult> => {
    const query = parseParameters(searchQuerySchema, request.query);
    const city = resolveCityParameter(database, query.city);
    return service.search({ ...query, city: city?.inseeCode }, city);
  });
}

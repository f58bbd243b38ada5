import type { FastifyInstance } from 'fastify';
import * as v from 'valibot';
import { type City, departmentCodeSchema, idSchema, scopeSchema } from '../../domain/content';
import { LIMITS } from '../../domain/limits';
import type { Catalogue } from '../catalogue';
import { getOrCreate } from '../collections';
import { cacheByContentVersion, type ContentDatabase } from '../db/database';
import type { Topic } from '../db/publishedSheets';
import { readSnapshot } from '../db/sqlite';
import { sendJson } from '../routes/json';
import {
  filterParameterEntries,
  integerParameterSchema,
  limitParameterSchema,
  parseParameters,
  resolveCityParameter,
  resolveDepartmentName,
} from '../routes/parameters';
import { ListSerializer } from './listSerializer';
import { SheetIndex } from './sheetIndex';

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

/** Filled by requests, and dropped when the content changes. Its size is bounded by the content's. */
interface ListCache {
  citiesByCode: Map<string | undefined, City | undefined>;
  indexesByTopic: Map<string, SheetIndex>;
  serializer: ListSerializer;
}

export async function listRoutes(
  app: FastifyInstance,
  { database, catalogue }: { database: ContentDatabase; catalogue: Catalogue },
): Promise<void> {
  const getCache = cacheByContentVersion<ListCache>(database, () => ({
    citiesByCode: new Map(),
    indexesByTopic: new Map(),
    serializer: new ListSerializer(),
  }));

  function getCity({ citiesByCode }: ListCache, code: string | undefined): City | undefined {
    return getOrCreate(citiesByCode, code, () => resolveCityParameter(database, code));
  }

  function getIndex({ indexesByTopic }: ListCache, topic: Topic): SheetIndex {
    const key = `${topic.needId ?? ''} ${topic.themeId ?? ''}`;
    let index = indexesByTopic.get(key);
    if (!index) {
      const records = catalogue.listTopicRecords(topic);
      index = new SheetIndex(records.map(({ summary }) => summary));
      // Keeping empty indexes would let requests for unknown ids fill the memory.
      if (records.length > 0) indexesByTopic.set(key, index);
    }
    return index;
  }

  app.get('/sheets', (request, reply) => {
    const parameters = parseParameters(listQuerySchema, request.query);
    const json = readSnapshot(database, () => {
      const cache = getCache();
      const city = getCity(cache, parameters.city);
      const requestedDepartmentName = resolveDepartmentName(database, parameters.dept);
      const departmentName = city?.departmentName ?? requestedDepartmentName;
      const query = { ...parameters, city: city?.inseeCode };
      const selection = getIndex(cache, query).select(query, city);
      return cache.serializer.serializeList({ ...selection, departmentName }, query, city);
    });
    sendJson(reply, json);
  });
}

import type { FastifyInstance } from 'fastify';
import * as v from 'valibot';
import { cityCodeSchema } from '../../domain/content';
import { LIMITS } from '../../domain/limits';
import { CityIndex } from '../cities/cityIndex';
import { buildCityTable, CITY_TABLE_PART_COUNT } from '../cities/cityTable';
import { findCity, iterateCities, listLocatedCities } from '../db/cities';
import { cacheByContentVersion, type ContentDatabase } from '../db/database';
import { readSnapshot } from '../db/sqlite';
import { HttpError } from '../errors';
import { compressJson, sendCompressedJson } from './json';
import { integerParameterSchema, parseParameters } from './parameters';

const searchQuerySchema = v.object({
  q: v.pipe(v.string(), v.trim(), v.nonEmpty(), v.maxLength(LIMITS.maxQueryLength)),
});
const cityParamsSchema = v.object({ code: cityCodeSchema });
const tableParamsSchema = v.object({
  part: v.pipe(integerParameterSchema, v.maxValue(CITY_TABLE_PART_COUNT - 1)),
});

export async function cityRoutes(
  app: FastifyInstance,
  { database }: { database: ContentDatabase },
): Promise<void> {
  const getTable = cacheByContentVersion(database, () =>
    buildCityTable(listLocatedCities(database)).map(compressJson),
  );
  // Built once: an import can change a city's centre, but not its names or postal codes.
  let index: CityIndex | undefined;
  const getIndex = (): CityIndex => (index ??= new CityIndex(iterateCities(database)));
  app.addHook('onListen', async () => {
    getIndex();
  });

  app.get('/cities', request => {
    const { q } = parseParameters(searchQuerySchema, request.query);
    const codes = getIndex().findCodes(q);
    return readSnapshot(database, () => ({ items: codes.map(code => findCity(database, code)) }));
  });

  app.get('/cities/:code', request => {
    const city = findCity(database, parseParameters(cityParamsSchema, request.params).code);
    if (!city) throw new HttpError(404, 'CITY_NOT_FOUND', 'No city has this code');
    return city;
  });

  app.get('/city-table/:part', (request, reply) => {
    sendCompressedJson(reply, getTable()[parseParameters(tableParamsSchema, request.params).part]);
  });
}

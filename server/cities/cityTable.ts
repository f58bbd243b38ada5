import { type CityTablePart, encodeCityColumns, type LocatedCity } from '../../domain/cityTable';
import { groupBy } from '../collections';
import { computeHash } from '../db/serialization';

export const CITY_TABLE_PART_COUNT = 8;

/** `cities` must be in INSEE code order. */
export function buildCityTable(cities: readonly LocatedCity[]): CityTablePart[] {
  const partSize = Math.ceil(cities.length / CITY_TABLE_PART_COUNT);
  const groupsByPart = Array.from({ length: CITY_TABLE_PART_COUNT }, (_, index) => {
    const partCities = cities.slice(index * partSize, (index + 1) * partSize);
    const citiesByPrefix = groupBy(partCities, city => [city.inseeCode.slice(0, 2)]);
    return [...citiesByPrefix].map(([prefix, group]) => encodeCityColumns(prefix, group));
  });
  const version = computeHash(JSON.stringify(groupsByPart));
  return groupsByPart.map(groups => ({ version, partCount: CITY_TABLE_PART_COUNT, groups }));
}

import {
  compareBySize,
  indexCity,
  type IndexedCity,
  listCityKeys,
  MIN_PREFIX_LENGTH,
  parseCityQuery,
  rankCities,
} from '../../domain/citySearch';
import type { City } from '../../domain/content';
import { groupBy } from '../collections';

function getPrefix(text: string): string {
  return text.slice(0, MIN_PREFIX_LENGTH);
}

/** Gives the results of `searchCities`, ranking only cities with a key that starts as the query. */
export class CityIndex {
  private readonly citiesByPrefix: Map<string, IndexedCity[]>;

  constructor(cities: Iterable<City>) {
    // Sorted once here, so that the sort of each query takes linear time.
    const indexedCities = Array.from(cities, indexCity).sort(compareBySize);
    this.citiesByPrefix = groupBy(indexedCities, city => listCityKeys(city).map(getPrefix));
  }

  /** INSEE codes, best first. */
  findCodes(query: string): string[] {
    const patterns = parseCityQuery(query);
    const prefixes = new Set(
      patterns.map(({ name, postalPrefix }) => getPrefix(name || postalPrefix)),
    );
    const groups = [...prefixes].map(prefix => this.citiesByPrefix.get(prefix) ?? []);
    const candidates = groups.length === 1 ? groups[0] : new Set(groups.flat());
    return rankCities(candidates, patterns).map(({ inseeCode }) => inseeCode);
  }
}

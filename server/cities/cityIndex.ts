import {
  indexCity,
  type IndexedCity,
  MIN_PREFIX_LENGTH,
  parseCityQuery,
  rankCities,
  type SearchableCity,
} from '../../domain/citySearch';
import { groupBy } from '../collections';

function getPrefix(text: string): string {
  return text.slice(0, MIN_PREFIX_LENGTH);
}

/** Gives the results of `searchCities`, ranking only cities with a key that starts as the query. */
export class CityIndex {
  private readonly citiesByPrefix: Map<string, IndexedCity<SearchableCity>[]>;

  constructor(cities: readonly SearchableCity[]) {
    // Largest first, which leaves `rankCities` little to sort.
    const indexedCities = cities.toSorted((a, b) => b.population - a.population).map(indexCity);
    this.citiesByPrefix = groupBy(indexedCities, ({ city, keys }) =>
      [...keys.map(({ text }) => text), ...city.postalCodes].map(getPrefix),
    );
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

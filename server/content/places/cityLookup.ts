import { foldCityName } from '../../../domain/citySearch';
import type { City } from '../../../domain/content';
import { groupBy } from '../../collections';
import { findCity, listCities, listCitiesByPostalCode } from '../../db/cities';
import type { ContentDatabase } from '../../db/database';

export interface CityLookup {
  /** The code of a former commune gives today's commune. */
  findByCode(code: string): City | undefined;
  listByPostalCode(postalCode: string): City[];
  /** Matches whole names, current or former, with or without their article. */
  listByName(name: string): City[];
}

function getNameKey(name: string): string {
  return foldCityName(name.replace(/^(l['’]|l[ae]?s? )/i, ''));
}

export function createCityLookup(database: ContentDatabase): CityLookup {
  // Built on first use, because a file with consistent codes never needs it.
  let citiesByName: Map<string, City[]> | undefined;
  return {
    findByCode: code => findCity(database, code),
    listByPostalCode: postalCode => listCitiesByPostalCode(database, postalCode),
    listByName(name) {
      if (name === '') return [];
      citiesByName ??= groupBy(listCities(database), city =>
        [city.name, ...city.formerNames].map(getNameKey),
      );
      return citiesByName.get(getNameKey(name)) ?? [];
    },
  };
}

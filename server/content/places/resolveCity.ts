import { getCommuneCode } from '../../../domain/cityCodes';
import type { City } from '../../../domain/content';
import { quoteValue } from '../problems';
import { normalizeCityCode } from '../values';
import type { CityLookup } from './cityLookup';
import type { PlaceCells } from './columns';
import { RowError } from './rowError';

/** Fills `postalCode` and `town` from the end of a one-line address, when both are empty. */
export function splitAddress(cells: PlaceCells): PlaceCells {
  const match = /^(.*?)[\s,-]*\b(\d{5}) (\D.*?)(?:, France)?$/i.exec(cells.address);
  if (!match || cells.postalCode || cells.town) return cells;
  const [, address, postalCode, town] = match;
  return { ...cells, address, postalCode, town };
}

/** Drops a commune from the list when one of its arrondissements is in it too. */
function preferArrondissement(cities: City[]): City[] {
  const arrondissements = cities.filter(city => getCommuneCode(city.inseeCode) !== city.inseeCode);
  return arrondissements.length === 1 ? arrondissements : cities;
}

function listCandidates(postalCode: string, town: string, cities: CityLookup): City[] {
  const namedCities = cities.listByName(town);
  if (postalCode === '') return namedCities;

  const postalCities = preferArrondissement(cities.listByPostalCode(postalCode));
  // An unknown town is a hamlet or a district, so the postal code decides.
  if (namedCities.length === 0) return postalCities;
  const namedCodes = namedCities.map(city => getCommuneCode(city.inseeCode));
  const matches = postalCities.filter(city => namedCodes.includes(getCommuneCode(city.inseeCode)));
  if (matches.length > 0) return matches;

  // A CEDEX code is no commune's postal code, but it starts like those of its department.
  const prefix = postalCode.slice(0, /^9[78]/.test(postalCode) ? 3 : 2);
  return namedCities.filter(city => city.postalCodes.some(code => code.startsWith(prefix)));
}

/** A postal code typed in the INSEE column is often another commune's valid INSEE code. */
function isOtherCommune(city: City, postalCode: string, town: string, cities: CityLookup): boolean {
  if (city.postalCodes.includes(postalCode)) return false;
  const namedCodes = cities.listByName(town).map(({ inseeCode }) => getCommuneCode(inseeCode));
  return (
    namedCodes.length > 0 &&
    !namedCodes.includes(getCommuneCode(city.inseeCode)) &&
    listCandidates(postalCode, town, cities).length === 1
  );
}

/** The commune or arrondissement of a row: by INSEE code, else by postal code and town. */
export function resolveCity(cells: PlaceCells, cities: CityLookup): City {
  const { inseeCode, town } = cells;
  const postalCode = normalizeCityCode(cells.postalCode);
  if (postalCode !== '' && !/^\d{5}\b/.test(postalCode)) {
    throw new RowError('postalCode', `Expected 5 digits, received ${quoteValue(cells.postalCode)}`);
  }
  const locality = `${postalCode} ${town}`.trim();

  const city = cities.findByCode(normalizeCityCode(inseeCode));
  if (city) {
    if (!isOtherCommune(city, postalCode, town, cities)) return city;
    const message = `${quoteValue(inseeCode)} is ${city.name}, not ${quoteValue(locality)}`;
    throw new RowError('inseeCode', message);
  }
  if (locality === '') {
    const reason = inseeCode ? `Unknown code ${quoteValue(inseeCode)}` : 'Empty';
    throw new RowError('inseeCode', `${reason}, and the row has no postal code or town`);
  }

  const candidates = listCandidates(postalCode, town, cities);
  if (candidates.length === 1) return candidates[0];
  const reason = candidates.length === 0 ? 'no commune' : `${candidates.length} communes`;
  const message = `${quoteValue(locality)} matches ${reason}. Give a valid INSEE code`;
  throw new RowError('postalCode, town', message);
}

import type { LocatedCity } from '../../domain/cityTable';
import type { City } from '../../domain/content';
import type { Coordinates } from '../../domain/distance';
import type { ContentDatabase } from './database';
import { prepare, writeAtomically } from './sqlite';

interface CityRow extends Omit<City, 'postalCodes' | 'formerNames' | 'isCentreEstimated'> {
  postalCodes: string | null;
  formerNames: string;
  isCentreEstimated: number;
}

const SELECT_CITIES = `
  SELECT insee_code AS inseeCode, cities.name,
    (SELECT group_concat(postal_code) FROM postal_codes
     WHERE postal_codes.insee_code = cities.insee_code) AS postalCodes,
    department_code AS departmentCode, departments.name AS departmentName, population,
    former_names AS formerNames, lat, lng, is_centre_estimated AS isCentreEstimated
  FROM cities JOIN departments ON departments.code = department_code`;
const SELECT_ALL = `${SELECT_CITIES} ORDER BY insee_code`;
const SELECT_BY_DEPARTMENT = `${SELECT_CITIES} WHERE department_code = ? ORDER BY insee_code`;
// A postal code is not followed into another department: 75001 was once Alfortville's INSEE code.
const SELECT_SUCCESSOR_CODE = `
  SELECT insee_code FROM former_city_codes
  WHERE former_code = :code AND (substr(insee_code, 1, 2) = substr(:code, 1, 2)
    OR NOT EXISTS (SELECT 1 FROM postal_codes WHERE postal_code = :code))`;
const SELECT_BY_CODE = `${SELECT_CITIES}
  WHERE insee_code = coalesce((${SELECT_SUCCESSOR_CODE}), :code)`;
const SELECT_BY_POSTAL_CODE = `${SELECT_CITIES}
  WHERE insee_code IN (SELECT insee_code FROM postal_codes WHERE postal_code = ?)
  ORDER BY population DESC, insee_code`;

function parseCity(row: CityRow): City {
  return {
    ...row,
    postalCodes: row.postalCodes?.split(',') ?? [],
    formerNames: JSON.parse(row.formerNames),
    isCentreEstimated: row.isCentreEstimated === 1,
  };
}

function selectCities(database: ContentDatabase, sql: string, ...parameters: unknown[]): City[] {
  return prepare<CityRow>(database, sql)
    .all(...parameters)
    .map(parseCity);
}

/** Finds a city by INSEE code. The code of a former commune gives today's commune. */
export function findCity(database: ContentDatabase, code: string): City | undefined {
  return selectCities(database, SELECT_BY_CODE, { code })[0];
}

/** Largest first. An arrondissement's postal code gives its commune too. */
export function listCitiesByPostalCode(database: ContentDatabase, postalCode: string): City[] {
  return selectCities(database, SELECT_BY_POSTAL_CODE, postalCode);
}

export function listCitiesByDepartment(database: ContentDatabase, departmentCode: string): City[] {
  return selectCities(database, SELECT_BY_DEPARTMENT, departmentCode);
}

export function listCities(database: ContentDatabase): City[] {
  return selectCities(database, SELECT_ALL);
}

/** Like `listCities`, without holding all of them in memory. */
export function* iterateCities(database: ContentDatabase): Generator<City> {
  for (const row of database.prepare<[], CityRow>(SELECT_ALL).iterate()) yield parseCity(row);
}

/** The cities that have a centre, in INSEE code order. */
export function listLocatedCities(database: ContentDatabase): LocatedCity[] {
  const select = prepare<[string, string, number, number, number, number]>(
    database,
    `SELECT insee_code, name, population, lat, lng, is_centre_estimated FROM cities
     WHERE lat IS NOT NULL ORDER BY insee_code`,
  );
  return select
    .raw()
    .all()
    .map(([inseeCode, name, population, lat, lng, isEstimated]) => ({
      inseeCode,
      name,
      population,
      lat,
      lng,
      isCentreEstimated: isEstimated === 1,
    }));
}

export function findDepartmentName(database: ContentDatabase, code: string): string | undefined {
  return prepare<string>(database, 'SELECT name FROM departments WHERE code = ?').pluck().get(code);
}

/**
 * Stores exact centres, all or nothing, and returns the number of cities that changed.
 * A code that is not a current INSEE code changes nothing.
 */
export function replaceCityCentres(
  database: ContentDatabase,
  centres: readonly (Coordinates & { inseeCode: string })[],
): number {
  const update = prepare(
    database,
    `UPDATE cities SET lat = :lat, lng = :lng, is_centre_estimated = 0
     WHERE insee_code = :inseeCode AND (lat, lng, is_centre_estimated) IS NOT (:lat, :lng, 0)`,
  );
  return writeAtomically(database, () =>
    centres.reduce((changedCount, centre) => changedCount + update.run(centre).changes, 0),
  );
}

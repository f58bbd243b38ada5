import type { LocatedCity } from '../../domain/cityTable';
import type { City } from '../../domain/content';
import type { Coordinates } from '../../domain/distance';
import type { ContentDatabase } from './database';
import { prepare, writeAtomically } from './sqlite';

const SELECT_CITIES = `
  SELECT json_object(
    'inseeCode', insee_code,
    'name', cities.name,
    'postalCodes', (SELECT json_group_array(postal_code) FROM postal_codes
                    WHERE postal_codes.insee_code = cities.insee_code),
    'departmentCode', department_code,
    'departmentName', departments.name,
    'population', population,
    'formerNames', json(former_names),
    'lat', lat,
    'lng', lng,
    'isCentreEstimated', json(iif(is_centre_estimated, 'true', 'false'))
  )
  FROM cities JOIN departments ON departments.code = department_code`;
const SELECT_ALL = `${SELECT_CITIES} ORDER BY insee_code`;
const SELECT_BY_DEPARTMENT = `${SELECT_CITIES} WHERE department_code = ? ORDER BY insee_code`;
const SELECT_BY_CODE = `${SELECT_CITIES} WHERE insee_code =
  coalesce((SELECT insee_code FROM former_city_codes WHERE former_code = :code), :code)`;
const SELECT_BY_POSTAL_CODE = `${SELECT_CITIES}
  WHERE insee_code IN (SELECT insee_code FROM postal_codes WHERE postal_code = ?)
  ORDER BY population DESC, insee_code`;

function selectCities(database: ContentDatabase, sql: string, ...parameters: unknown[]): City[] {
  const rows = prepare<string>(database, sql)
    .pluck()
    .all(...parameters);
  return rows.map(row => JSON.parse(row));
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

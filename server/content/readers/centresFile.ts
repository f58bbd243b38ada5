import type { Coordinates } from '../../../domain/distance';
import type { CityLookup } from '../places/cityLookup';
import { PLACE_COLUMNS } from '../places/columns';
import { MAX_DISTANCE_KM, parsePoint } from '../places/coordinates';
import { catchRowError, RowError } from '../places/rowError';
import { type Problem, quoteValue } from '../problems';
import { normalizeCityCode } from '../values';
import { type ColumnOverrides, readTable, requireColumn, type TableRow } from './table';

export const CENTRE_COLUMNS = {
  inseeCode: [...PLACE_COLUMNS.inseeCode, 'code'],
  lat: [...PLACE_COLUMNS.lat, 'latitude mairie', 'latitude centre'],
  lng: [...PLACE_COLUMNS.lng, 'longitude mairie', 'longitude centre'],
  coordinates: PLACE_COLUMNS.coordinates,
};

export type CentreField = keyof typeof CENTRE_COLUMNS;

interface Centre extends Coordinates {
  inseeCode: string;
}

interface CentresResult {
  centres: Centre[];
  unusableRows: Problem[];
  headersByField: Map<CentreField, string>;
}

function parseCentre({ cells, alignmentError }: TableRow<CentreField>, cities: CityLookup): Centre {
  if (alignmentError) throw new RowError('', alignmentError);
  const inseeCode = normalizeCityCode(cells.inseeCode);
  const city = cities.findByCode(inseeCode);
  if (!city) throw new RowError('inseeCode', `Unknown code ${quoteValue(cells.inseeCode)}`);
  // The centre of an absorbed village is not the centre of today's commune.
  if (city.inseeCode !== inseeCode) {
    throw new RowError('inseeCode', `${inseeCode} is a former code of ${city.name}`);
  }
  // The widest tolerance, because the stored centre may be the wrong one.
  const point = parsePoint(cells, city, MAX_DISTANCE_KM.vastCommune);
  if (!point) throw new RowError('lat, lng', 'Required, but empty or zero');
  return { inseeCode, ...point };
}

export function readCentresFile(
  file: string,
  cities: CityLookup,
  columns?: ColumnOverrides<CentreField>,
): CentresResult {
  const table = readTable(file, CENTRE_COLUMNS, columns);
  requireColumn(table, 'inseeCode');
  requireColumn(table, 'lat', 'coordinates');
  requireColumn(table, 'lng', 'coordinates');

  const centres = new Map<string, Centre>();
  const unusableRows: Problem[] = [];
  const addCentre = (centre: Centre): void => {
    const previous = centres.get(centre.inseeCode) ?? centre;
    if (previous.lat !== centre.lat || previous.lng !== centre.lng) {
      throw new RowError('inseeCode', `An earlier row gives ${centre.inseeCode} another centre`);
    }
    centres.set(centre.inseeCode, centre);
  };
  for (const row of table.rows) {
    catchRowError(
      () => addCentre(parseCentre(row, cities)),
      ({ field, message }) =>
        unusableRows.push({ file, record: `row ${row.rowNumber}`, field, message }),
    );
  }
  return { centres: [...centres.values()], unusableRows, headersByField: table.headersByField };
}

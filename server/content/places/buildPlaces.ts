import { isDeepStrictEqual } from 'node:util';
import * as v from 'valibot';
import { type Sheet, sheetSchema } from '../../../domain/content';
import { parseTimestamp } from '../../../domain/dates';
import { type Location, type Problem, quoteValue } from '../problems';
import {
  type ColumnOverrides,
  type Exclusion,
  readTable,
  requireColumn,
  type TableRow,
} from '../readers/table';
import type { Located } from '../records';
import { describeIssue, getIssuePath } from '../validation/schemaIssues';
import { foldKey } from '../values';
import type { CityLookup } from './cityLookup';
import { PLACE_COLUMNS, type PlaceCells, type PlaceField } from './columns';
import { buildContact } from './contact';
import { parsePoint } from './coordinates';
import { buildIdFromAddress, buildIdFromRowId } from './placeId';
import { resolveCity, splitAddress } from './resolveCity';
import { assertNotRounded, catchRowError, RowError } from './rowError';

export const PLACE_SCOPES = ['department', 'city'] as const;

type PlaceScope = (typeof PLACE_SCOPES)[number];

export interface PlaceOptions {
  /** For rows whose `scope` cell is empty. */
  scope?: PlaceScope;
  columns?: ColumnOverrides<PlaceField>;
  exclusions?: Exclusion[];
}

export interface UnusableRow {
  row: TableRow<PlaceField>;
  problem: Problem;
}

export interface PlacesResult {
  places: Located<Sheet>[];
  unusableRows: UnusableRow[];
  warnings: Problem[];
  /** One count per exclusion. */
  excludedRowCounts: number[];
  /** The header that each field was read from. */
  headersByField: Map<PlaceField, string>;
}

const SCOPES_BY_NAME = new Map<string, PlaceScope>([
  ['department', 'department'],
  ['departement', 'department'],
  ['city', 'city'],
  ['commune', 'city'],
  ['ville', 'city'],
]);

const rowFieldsSchema = v.pick(sheetSchema, ['organiser', 'contact', 'source']);

/** Beside its text, the fields in which a place follows its template. */
export function getInheritedFields(
  template: Sheet,
): Pick<Sheet, 'themeId' | 'needIds' | 'ageBrackets' | 'frenchLevels'> {
  const { themeId, needIds, ageBrackets, frenchLevels } = template;
  return { themeId, needIds, ageBrackets, frenchLevels };
}

function parseScope(text: string): PlaceScope {
  const scope = SCOPES_BY_NAME.get(foldKey(text));
  if (scope) return scope;
  throw new RowError(
    'scope',
    `Expected ${PLACE_SCOPES.join(' or ')}, received ${quoteValue(text)}`,
  );
}

function buildPlaceId(templateId: string, cells: PlaceCells, cityCode: string): string {
  if (cells.id === '') return buildIdFromAddress(templateId, cells.name, cells.address, cityCode);
  assertNotRounded('id', cells.id);
  return buildIdFromRowId(templateId, cells.id);
}

function getLatestDate({ updatedAt, source }: Sheet): string {
  return source && parseTimestamp(source.date) > parseTimestamp(updatedAt)
    ? source.date
    : updatedAt;
}

function buildPlace(
  row: TableRow<PlaceField>,
  template: Sheet,
  cities: CityLookup,
  defaultScope: PlaceScope,
  onPointError: (error: RowError) => void,
): Sheet {
  if (row.alignmentError) throw new RowError('', row.alignmentError);
  const cells = splitAddress(row.cells);
  if (cells.name === '') throw new RowError('name', 'Required, but empty');
  const city = resolveCity(cells, cities);
  const scope = parseScope(cells.scope || defaultScope);
  const { source } = template;
  const place: Sheet = {
    ...getInheritedFields(template),
    id: buildPlaceId(template.id, cells, city.inseeCode),
    templateId: template.id,
    translations: template.translations,
    type: 'scheme',
    status: 'published',
    organiser: cells.name,
    scope,
    departments: scope === 'department' ? [city.departmentCode] : [],
    cityCodes: scope === 'city' ? [city.inseeCode] : [],
    updatedAt: getLatestDate(template),
    contact: buildContact(cells, city),
    ...(source && { source: cells.sourceUrl ? { ...source, url: cells.sourceUrl } : source }),
  };
  const issue = v.safeParse(rowFieldsSchema, place).issues?.[0];
  if (issue) throw new RowError(getIssuePath(issue).join('.'), describeIssue(issue));
  return { ...place, ...catchRowError(() => parsePoint(cells, city), onPointError) };
}

/** Makes one local sheet, sharing the text of `template`, from each usable row of a CSV file. */
export function buildPlaces(
  file: string,
  template: Sheet,
  cities: CityLookup,
  { scope = 'department', columns, exclusions }: PlaceOptions = {},
): PlacesResult {
  const table = readTable(file, PLACE_COLUMNS, columns, exclusions);
  requireColumn(table, 'name');
  requireColumn(table, 'inseeCode', 'postalCode', 'town', 'address');

  const places = new Map<string, Located<Sheet>>();
  const unusableRows: UnusableRow[] = [];
  const warnings: Problem[] = [];
  for (const row of table.rows) {
    const location: Location = { file, record: `row ${row.rowNumber}` };
    const rejectRow = ({ field, message }: RowError): void => {
      unusableRows.push({ row, problem: { ...location, field, message } });
    };
    const rejectPoint = ({ field, message }: RowError): void => {
      warnings.push({ ...location, field, message: `${message}. The place gets no distance` });
    };
    const place = catchRowError(
      () => buildPlace(row, template, cities, scope, rejectPoint),
      rejectRow,
    );
    if (!place) continue;

    const previous = places.get(place.id);
    if (!previous) {
      places.set(place.id, { value: place, location });
    } else if (isDeepStrictEqual(previous.value, place)) {
      warnings.push({ ...location, message: `Skipped: repeats ${previous.location.record}` });
    } else {
      const message = `Same as in ${previous.location.record}, whose other cells differ`;
      rejectRow(new RowError(row.cells.id ? 'id' : 'name, address', message));
    }
  }
  const { excludedRowCounts, headersByField } = table;
  return {
    places: [...places.values()],
    unusableRows,
    warnings,
    excludedRowCounts,
    headersByField,
  };
}

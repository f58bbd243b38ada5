import Papa from 'papaparse';
import { INPUT_LIMITS } from '../limits';
import { FileError, quoteValue } from '../problems';
import { foldKey } from '../values';
import { readTextFile } from './textFile';

/** The header names that identify each field's column, most specific first. */
export type ColumnNames<Field extends string> = Record<Field, readonly string[]>;
/** Header names given with `--column`. An empty name leaves the field without a column. */
export type ColumnOverrides<Field extends string> = Partial<Record<Field, string>>;

/** Leaves out the rows that have `value` under the header `column`. */
export interface Exclusion {
  column: string;
  value: string;
}

export interface TableRow<Field extends string> {
  /** As a spreadsheet numbers it, from 1. */
  rowNumber: number;
  /** Empty for a field that has no column. */
  cells: Record<Field, string>;
  /** Set when the cells may be under the wrong headers. */
  alignmentError?: string;
}

interface Table<Field extends string> {
  file: string;
  header: string[];
  /** The header that each field was read from. */
  headersByField: Map<Field, string>;
  rows: TableRow<Field>[];
  /** One count per exclusion. */
  excludedRowCounts: number[];
}

const DELIMITERS = [',', ';', '\t', '|'];
const HEADER_SEARCH_LENGTH = 64_000;
const HEADER_SEARCH_ROWS = 50;
const EMPTY_MARKER_PATTERN = /^(#?n\/a|na|nan|null|none|[-–—])$/i;

/** Collapses white space, and removes a spreadsheet's text guards (`="01"`, `'01`). */
function cleanCell(cell: string): string {
  const text = cell
    .replace(/[\u200b\ufeff]/g, '')
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .trim()
    .replace(/^="(.*)"$|^'(?=[\d+-])/, '$1');
  return EMPTY_MARKER_PATTERN.test(text) ? '' : text;
}

/**
 * The header is the row with the most known names. Papa Parse's own guess of the delimiter
 * compares cell counts, which title rows and decimal commas defeat.
 */
function findHeader(text: string, names: string[]): { delimiter: string; rowIndex: number } {
  const keys = new Set(names.map(foldKey));
  const sample = text.slice(0, HEADER_SEARCH_LENGTH);
  let best = { delimiter: '', rowIndex: 0, matchCount: 0 };
  for (const delimiter of DELIMITERS) {
    const { data } = Papa.parse<string[]>(sample, { delimiter, preview: HEADER_SEARCH_ROWS });
    for (const [rowIndex, cells] of data.entries()) {
      const matchCount = cells.filter(cell => keys.has(foldKey(cell))).length;
      if (cells.length > 1 && matchCount > best.matchCount) {
        best = { delimiter, rowIndex, matchCount };
      }
    }
  }
  return best;
}

function parseRows(text: string, delimiter: string, file: string): string[][] {
  // A spreadsheet can save a million empty rows after the data.
  const lineCount = text.split('\n').findLastIndex(line => /[^\s,;|]/.test(line)) + 1;
  const preview = Math.min(lineCount, HEADER_SEARCH_ROWS + INPUT_LIMITS.tableRows + 1);
  if (preview === 0) throw new FileError({ file, message: 'The file is empty' });
  const { data, errors } = Papa.parse<string[]>(text, { delimiter, newline: '\n', preview });
  const quoteError = errors.find(({ type }) => type === 'Quotes');
  if (!quoteError) return data;
  const record = `row ${(quoteError.row ?? 0) + 1}`;
  throw new FileError({ file, record, message: `Invalid CSV: ${quoteError.message}` });
}

function findColumnIndex(
  header: string[],
  names: readonly string[],
  file: string,
): number | undefined {
  const headerKeys = header.map(foldKey);
  const key = names.map(foldKey).find(candidate => headerKeys.includes(candidate));
  if (key === undefined) return undefined;
  const index = headerKeys.indexOf(key);
  if (headerKeys.lastIndexOf(key) === index) return index;
  throw new FileError({ file, message: `Two columns are named ${quoteValue(header[index])}` });
}

function describeHeader(header: string[]): string {
  return `The columns are ${header.filter(Boolean).map(quoteValue).join(', ')}`;
}

function getColumnIndex(header: string[], name: string, file: string): number {
  const index = findColumnIndex(header, [name], file);
  if (index !== undefined) return index;
  const message = `No column is named ${quoteValue(name)}. ${describeHeader(header)}`;
  throw new FileError({ file, message });
}

function createExclusionMatcher(
  header: string[],
  exclusions: Exclusion[],
  file: string,
): (values: string[]) => Exclusion | undefined {
  const getKey = (value: string): string => foldKey(value).replace(/^0+(?=\d+$)/, '');
  const rules = exclusions.map(exclusion => ({
    exclusion,
    index: getColumnIndex(header, exclusion.column, file),
    key: getKey(exclusion.value),
  }));
  return values => rules.find(({ index, key }) => getKey(values[index] ?? '') === key)?.exclusion;
}

/** The number of cells up to the last one that is not blank. */
function countCells(values: string[]): number {
  return values.findLastIndex(value => value.trim() !== '') + 1;
}

/** A row longer than the header has an unquoted delimiter, unless every row ends with a spare one. */
function createAlignmentValidator(
  header: string[],
  rows: string[][],
): (values: string[]) => string | undefined {
  const hasSpareDelimiter = rows.every(row => row.length > header.length || countCells(row) === 0);
  return values => {
    const cellCount = hasSpareDelimiter ? countCells(values) : values.length;
    if (cellCount <= header.length) return undefined;
    return `${cellCount} cells for ${header.length} columns. Quote any value that contains the delimiter`;
  };
}

/** Reads a CSV file with any usual delimiter, skipping title rows and empty rows. */
export function readTable<Field extends string>(
  file: string,
  usualNames: ColumnNames<Field>,
  overrides: ColumnOverrides<Field> = {},
  exclusions: Exclusion[] = [],
): Table<Field> {
  const fields = Object.keys(usualNames) as Field[];
  const names = fields.flatMap(field => overrides[field] || usualNames[field]);
  const text = readTextFile(file, INPUT_LIMITS.tableMegabytes);
  const { delimiter, rowIndex: headerIndex } = findHeader(text, names);
  const [headerValues, ...dataRows] = parseRows(text, delimiter, file).slice(headerIndex);
  if (dataRows.length > INPUT_LIMITS.tableRows) {
    const message = `The file exceeds the limit of ${INPUT_LIMITS.tableRows} rows`;
    throw new FileError({ file, message });
  }

  const header = headerValues.map(cleanCell);
  const table: Table<Field> = {
    file,
    header,
    headersByField: new Map(),
    rows: [],
    excludedRowCounts: exclusions.map(() => 0),
  };
  const columns = fields.map(field => {
    const override = overrides[field];
    const index = override
      ? getColumnIndex(header, override, file)
      : findColumnIndex(header, override === '' ? [] : usualNames[field], file);
    if (index !== undefined) table.headersByField.set(field, header[index]);
    return { field, index };
  });
  const findExclusion = createExclusionMatcher(header, exclusions, file);
  const getAlignmentError = createAlignmentValidator(header, dataRows);

  for (const [rowIndex, values] of dataRows.entries()) {
    const isRepeatedHeader = header.every((name, index) => name === cleanCell(values[index] ?? ''));
    if (countCells(values) === 0 || isRepeatedHeader) continue;
    const alignmentError = getAlignmentError(values);
    const exclusion = alignmentError ? undefined : findExclusion(values);
    if (exclusion) {
      table.excludedRowCounts[exclusions.indexOf(exclusion)] += 1;
      continue;
    }
    const cells = {} as Record<Field, string>;
    for (const { field, index } of columns) {
      cells[field] = index === undefined ? '' : cleanCell(values[index] ?? '');
    }
    table.rows.push({ rowNumber: headerIndex + rowIndex + 2, cells, alignmentError });
  }
  return table;
}

/** Throws unless `table` has a column for at least one of `fields`. */
export function requireColumn<Field extends string>(
  { file, header, headersByField }: Table<Field>,
  ...fields: NoInfer<Field>[]
): void {
  if (fields.some(field => headersByField.has(field))) return;
  throw new FileError({
    file,
    field: fields.join(' or '),
    message: `No such column. Name it with --column ${fields[0]}=HEADER. ${describeHeader(header)}`,
  });
}

import type { SheetSummary } from '../../domain/api';
import type { Names, Sheet, SheetStatus } from '../../domain/content';
import type { Language } from '../../domain/languages';
import { buildSummary } from '../../domain/sheetList';
import { getOrCreate } from '../collections';
import type { ContentDatabase } from './database';
import { prepare } from './sqlite';

type Translations = Sheet['translations'];
type SheetAttributes = Omit<Sheet, 'status' | 'translations'>;

export interface SheetRevision {
  id: string;
  /** Changes with any field of the sheet but its status, a template's text included. */
  revision: string;
}

export interface SummaryRecord extends SheetRevision {
  /** The hash of the translations: equal for all sheets with the same text. */
  textId: string;
  summary: SheetSummary;
}

interface SummaryRow extends Omit<SummaryRecord, 'summary'> {
  areaName: string | null;
  attributes: string;
}

// Concatenated, because `json_set` would parse the eight texts only to write them out again.
const SHEET_JSON = `substr(attributes, 1, length(attributes) - 1)
  || ',"status":"' || status || '","translations":' || translations || '}'`;
const SELECT_JSON = `SELECT CAST(${SHEET_JSON} AS BLOB) FROM sheets JOIN texts ON texts.id = text_id`;
const SELECT_JSON_BY_ID = `${SELECT_JSON} WHERE sheets.id = ?`;
const SELECT_PUBLISHED_JSON_BY_ID = `${SELECT_JSON_BY_ID} AND status = 'published'`;
const SELECT_BATCH_JSON = `
  SELECT CAST(concat(
    '{"items":[', group_concat(${SHEET_JSON}), '],"unavailableIds":',
    json_group_array(requested.value) FILTER (WHERE sheets.id IS NULL), '}'
  ) AS BLOB)
  FROM json_each(?) AS requested
    LEFT JOIN sheets ON sheets.id = requested.value AND status = 'published'
    LEFT JOIN texts ON texts.id = text_id`;

/** Finds a sheet of any status. */
export function findSheet(database: ContentDatabase, id: string): Sheet | undefined {
  const json = prepare<Buffer>(database, SELECT_JSON_BY_ID).pluck().get(id);
  return json && JSON.parse(json.toString());
}

/** A published sheet as UTF-8 JSON, which a route sends without decoding its eight texts. */
export function findPublishedSheetJson(database: ContentDatabase, id: string): Buffer | undefined {
  return prepare<Buffer>(database, SELECT_PUBLISHED_JSON_BY_ID).pluck().get(id);
}

/** A `SheetBatch` as UTF-8 JSON. */
export function readSheetBatchJson(database: ContentDatabase, ids: readonly string[]): Buffer {
  const distinctIds = JSON.stringify([...new Set(ids)]);
  return prepare(database, SELECT_BATCH_JSON).pluck().get(distinctIds) as Buffer;
}

export function findSheetStatus(database: ContentDatabase, id: string): SheetStatus | undefined {
  return prepare<SheetStatus>(database, 'SELECT status FROM sheets WHERE id = ?').pluck().get(id);
}

export function findSheetAddress(database: ContentDatabase, id: string): string | undefined {
  const sql = `SELECT attributes ->> '$.contact.address' FROM sheets WHERE id = ?`;
  return prepare<string | null>(database, sql).pluck().get(id) ?? undefined;
}

/** Yields the sheets of every status, by id. The connection cannot write until iteration ends. */
export function* iterateSheets(database: ContentDatabase): Generator<Sheet> {
  const select = database.prepare<[], Buffer>(`${SELECT_JSON} ORDER BY sheets.id`);
  for (const json of select.pluck().iterate()) yield JSON.parse(json.toString());
}

/** The sheets of every status that share the text of `templateId`. */
export function listTemplateInstances(
  database: ContentDatabase,
  templateId: string,
): Pick<Sheet, 'id' | 'status'>[] {
  return prepare<Pick<Sheet, 'id' | 'status'>>(
    database,
    'SELECT id, status FROM sheets WHERE template_id = ? ORDER BY id',
  ).all(templateId);
}

/** The places of every status that share the text of `template`. Reads that text only once. */
export function listStoredPlaces(database: ContentDatabase, template: Sheet): Sheet[] {
  const rows = prepare<{ status: SheetStatus; attributes: string }>(
    database,
    'SELECT status, attributes FROM sheets WHERE template_id = ? ORDER BY id',
  ).all(template.id);
  const { translations } = template;
  return rows.map(({ status, attributes }) => ({
    ...JSON.parse(attributes),
    status,
    translations,
  }));
}

export function findTranslations(
  database: ContentDatabase,
  textId: string,
): Translations | undefined {
  const select = prepare<string>(database, 'SELECT translations FROM texts WHERE id = ?');
  const json = select.pluck().get(textId);
  return json === undefined ? undefined : JSON.parse(json);
}

/** Empty when there is none. Extracting it in SQL is faster than parsing all the translations. */
export function readBody(database: ContentDatabase, textId: string, lang: Language): string {
  const sql = 'SELECT translations ->> ? FROM texts WHERE id = ?';
  return prepare<string | null>(database, sql).pluck().get(`$.${lang}.body`, textId) ?? '';
}

/** The summaries of the sheets of `ids` that exist, whatever their status. Reads no body. */
export function listSummaries(database: ContentDatabase, ids: readonly string[]): SummaryRecord[] {
  const selectTitles = prepare(database, 'SELECT titles FROM texts WHERE id = ?').pluck();
  const titlesByTextId = new Map<string, Names>();
  const rows = prepare<SummaryRow>(
    database,
    `SELECT sheets.id, revision, text_id AS textId, area_name AS areaName, attributes
     FROM json_each(?) AS requested CROSS JOIN sheets ON sheets.id = requested.value`,
  ).all(JSON.stringify(ids));
  return rows.map(row => {
    const { id, revision, textId } = row;
    const titles = getOrCreate(titlesByTextId, textId, () =>
      JSON.parse(selectTitles.get(textId) as string),
    );
    return {
      id,
      revision,
      textId,
      summary: buildSummary(JSON.parse(row.attributes) as SheetAttributes, titles, row.areaName),
    };
  });
}

import type { SheetSummary } from '../../domain/api';
import type { Names, Sheet, SheetStatus } from '../../domain/content';
import { getOrCreate } from '../collections';
import type { ContentDatabase } from './database';
import { prepare } from './sqlite';

type Translations = Sheet['translations'];
type SheetAttributes = Omit<Sheet, 'status' | 'translations'>;

export interface SheetVersion {
  id: string;
  /** Changes with any field of the sheet but its status, a template's text included. */
  revision: string;
  /** The hash of the translations: equal for all sheets with the same text. */
  textId: string;
}

export interface SummaryRecord extends SheetVersion {
  summary: SheetSummary;
}

interface SheetRow {
  status: SheetStatus;
  attributes: string;
  translations: string;
}

interface SummaryRow extends SheetVersion {
  areaName: string | null;
  attributes: string;
}

const SELECT_SHEETS =
  'SELECT status, attributes, translations FROM sheets JOIN texts ON texts.id = text_id';

function parseSheet({ status, attributes, translations }: SheetRow): Sheet {
  return { ...JSON.parse(attributes), status, translations: JSON.parse(translations) };
}

/** Finds a sheet of any status. */
export function findSheet(database: ContentDatabase, id: string): Sheet | undefined {
  const row = prepare<SheetRow>(database, `${SELECT_SHEETS} WHERE sheets.id = ?`).get(id);
  return row && parseSheet(row);
}

export function findSheetStatus(database: ContentDatabase, id: string): SheetStatus | undefined {
  return prepare<SheetStatus>(database, 'SELECT status FROM sheets WHERE id = ?').pluck().get(id);
}

/** Yields the sheets of every status, by id. The connection cannot write until iteration ends. */
export function* iterateSheets(database: ContentDatabase): Generator<Sheet> {
  const rows = database.prepare<[], SheetRow>(`${SELECT_SHEETS} ORDER BY sheets.id`).iterate();
  for (const row of rows) yield parseSheet(row);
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

/** Reads no text, so that an index can find what changed at little cost. */
export function listPublishedVersions(database: ContentDatabase): SheetVersion[] {
  return prepare<SheetVersion>(
    database,
    `SELECT id, revision, text_id AS textId FROM sheets WHERE status = 'published'`,
  ).all();
}

export function findTranslations(
  database: ContentDatabase,
  textId: string,
): Translations | undefined {
  const select = prepare<string>(database, 'SELECT translations FROM texts WHERE id = ?');
  const json = select.pluck().get(textId);
  return json === undefined ? undefined : JSON.parse(json);
}

function buildSummary(row: SummaryRow, titles: Names): SheetSummary {
  const { contact, source, templateId, ...fields }: SheetAttributes = JSON.parse(row.attributes);
  return { ...fields, titles, areaName: row.areaName };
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
    return { id, revision, textId, summary: buildSummary(row, titles) };
  });
}

import { getDepartmentCode } from '../../domain/cityCodes';
import type { Sheet, SheetStatus } from '../../domain/content';
import { collectField } from '../../domain/localize';
import { OperatorError } from '../errors';
import type { ContentDatabase } from './database';
import type { SaveOutcome } from './records';
import { computeHash, serializeCanonically } from './serialization';
import { resolveSheetArea } from './sheetArea';
import { findSheetStatus } from './sheets';
import { prepare, writeAtomically } from './sqlite';

interface StoredState {
  status: SheetStatus;
  textId: string;
  attributesHash: string;
}

interface SavedSheet {
  id: string;
  outcome: SaveOutcome;
  isKeptArchived: boolean;
}

const UPSERT_SHEET = `
  INSERT INTO sheets
    (id, status, scope, theme_id, template_id, text_id, area_name, attributes_hash, attributes)
  VALUES
    (:id, :status, :scope, :themeId, :templateId, :textId, :areaName, :attributesHash, :attributes)
  ON CONFLICT DO UPDATE SET
    status = :status, scope = :scope, theme_id = :themeId, template_id = :templateId,
    text_id = :textId, area_name = :areaName, attributes_hash = :attributesHash,
    attributes = :attributes`;

function findStoredState(database: ContentDatabase, id: string): StoredState | undefined {
  return prepare<StoredState>(
    database,
    'SELECT status, text_id AS textId, attributes_hash AS attributesHash FROM sheets WHERE id = ?',
  ).get(id);
}

/** Returns the id of the sheet's text: its template's, or its own, stored unless already there. */
function saveText(database: ContentDatabase, { id, templateId, translations }: Sheet): string {
  if (templateId) {
    const template = findStoredState(database, templateId);
    if (!template) throw new OperatorError(`Sheet "${id}", templateId: no sheet "${templateId}"`);
    return template.textId;
  }
  const json = serializeCanonically(translations);
  const textId = computeHash(json);
  const titles = JSON.stringify(collectField(translations, 'title'));
  const insert = prepare(database, 'INSERT INTO texts VALUES (?, ?, ?) ON CONFLICT DO NOTHING');
  insert.run(textId, titles, json);
  return textId;
}

function replaceLinks(
  database: ContentDatabase,
  table: 'sheet_needs' | 'sheet_departments',
  sheetId: string,
  keys: string[],
): void {
  prepare(database, `DELETE FROM ${table} WHERE sheet_id = ?`).run(sheetId);
  const insert = prepare(database, `INSERT INTO ${table} VALUES (?, ?)`);
  for (const key of new Set(keys)) insert.run(key, sheetId);
}

function saveSheet(database: ContentDatabase, sheet: Sheet): SavedSheet {
  const { status: requestedStatus, translations, ...fields } = sheet;
  const { id, scope, themeId, templateId = null } = sheet;
  const stored = findStoredState(database, id);
  const status = stored?.status === 'archived' ? 'archived' : requestedStatus;
  const isKeptArchived = status !== requestedStatus;
  const textId = saveText(database, sheet);
  const { cityCodes, areaName } = resolveSheetArea(database, sheet);
  const attributes = serializeCanonically({ ...fields, cityCodes });
  const attributesHash = computeHash(attributes);

  const isUnchanged =
    stored?.status === status &&
    stored.textId === textId &&
    stored.attributesHash === attributesHash;
  if (isUnchanged) return { id, outcome: 'unchanged', isKeptArchived };

  prepare(database, UPSERT_SHEET).run({
    id,
    status,
    scope,
    themeId,
    templateId,
    textId,
    areaName,
    attributesHash,
    attributes,
  });
  const departmentCodes = [...sheet.departments, ...cityCodes.map(getDepartmentCode)];
  replaceLinks(database, 'sheet_needs', id, sheet.needIds);
  replaceLinks(database, 'sheet_departments', id, departmentCodes);
  return { id, outcome: stored ? 'changed' : 'added', isKeptArchived };
}

function assertNoNestedTemplate(database: ContentDatabase): void {
  const nested = prepare<{ id: string; templateId: string }>(
    database,
    `SELECT instance.id, template.id AS templateId
     FROM sheets AS instance JOIN sheets AS template ON template.id = instance.template_id
     WHERE template.template_id IS NOT NULL`,
  ).get();
  if (nested) {
    throw new OperatorError(
      `Sheet "${nested.id}", templateId: "${nested.templateId}" has a templateId itself`,
    );
  }
}

function propagateTemplateTexts(database: ContentDatabase): void {
  prepare(
    database,
    `UPDATE sheets SET text_id = template.text_id FROM sheets AS template
     WHERE template.id = sheets.template_id AND template.text_id <> sheets.text_id`,
  ).run();
}

/** Must run inside a transaction, after the themes and needs that `sheets` refer to are saved. */
export function saveSheets(database: ContentDatabase, sheets: readonly Sheet[]): SavedSheet[] {
  const templatesFirst = [
    ...sheets.filter(sheet => !sheet.templateId),
    ...sheets.filter(sheet => sheet.templateId),
  ];
  const savedSheets = templatesFirst.map(sheet => saveSheet(database, sheet));
  assertNoNestedTemplate(database);
  propagateTemplateTexts(database);
  prepare(
    database,
    `DELETE FROM texts WHERE id IN (SELECT id FROM texts EXCEPT SELECT text_id FROM sheets)`,
  ).run();
  return savedSheets;
}

/** Returns the previous status, or undefined when there is no sheet `id`. */
export function setSheetStatus(
  database: ContentDatabase,
  id: string,
  status: SheetStatus,
): SheetStatus | undefined {
  return writeAtomically(database, () => {
    const previousStatus = findSheetStatus(database, id);
    prepare(database, 'UPDATE sheets SET status = ? WHERE id = ?').run(status, id);
    return previousStatus;
  });
}

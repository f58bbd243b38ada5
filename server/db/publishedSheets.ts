import type { SheetListQuery } from '../../domain/api';
import type { ContentDatabase } from './database';
import type { SheetRevision } from './sheets';
import { prepare } from './sqlite';

export type Topic = Pick<SheetListQuery, 'needId' | 'themeId'>;

const SELECT_PUBLISHED = `SELECT id, revision FROM sheets WHERE status = 'published'`;

/** The published sheets of a need, of a theme or of both; with neither, all of them. */
export function listTopicRevisions(
  database: ContentDatabase,
  { needId, themeId }: Topic,
): SheetRevision[] {
  let sql = SELECT_PUBLISHED;
  if (needId) sql += ' AND id IN (SELECT sheet_id FROM sheet_needs WHERE need_id = :needId)';
  if (themeId) sql += ' AND theme_id = :themeId';
  return prepare<SheetRevision>(database, sql).all({ needId, themeId });
}

/** The published national sheets, and those that list the department or one of its cities. */
export function listDepartmentRevisions(
  database: ContentDatabase,
  departmentCode: string | undefined,
): SheetRevision[] {
  return prepare<SheetRevision>(
    database,
    `${SELECT_PUBLISHED} AND scope = 'national'
     UNION ALL
     ${SELECT_PUBLISHED} AND scope <> 'national'
       AND id IN (SELECT sheet_id FROM sheet_departments WHERE department_code = ?)`,
  ).all(departmentCode ?? null);
}

/** A need with no published sheet is absent. */
export function countSheetsByNeed(database: ContentDatabase): Record<string, number> {
  const select = prepare<[string, number]>(
    database,
    `SELECT need_id, count(*) FROM sheet_needs JOIN sheets ON sheets.id = sheet_id
     WHERE status = 'published' GROUP BY need_id`,
  );
  return Object.fromEntries(select.raw().all());
}

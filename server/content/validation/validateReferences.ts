import { isDeepStrictEqual } from 'node:util';
import type { Sheet } from '../../../domain/content';
import { getOrCreate } from '../../collections';
import { findCity, findDepartmentName } from '../../db/cities';
import type { ContentDatabase } from '../../db/database';
import { listNeeds, listThemes } from '../../db/records';
import { findSheet, listTemplateInstances } from '../../db/sheets';
import type { Diagnostics, Location, Problem } from '../problems';
import type { LocatedBundle } from '../records';

type FieldProblem = Pick<Problem, 'field' | 'message'>;

function listUnknownKeys(
  field: string,
  noun: string,
  keys: string[],
  isKnown: (key: string) => unknown,
): FieldProblem[] {
  return keys.filter(key => !isKnown(key)).map(key => ({ field, message: `No ${noun} "${key}"` }));
}

/** A published local sheet without an area would be hidden from everyone who has set a city. */
export function listAreaProblems({ scope, departments, cityCodes }: Sheet): FieldProblem[] {
  if (scope === 'national' || departments.length > 0 || cityCodes.length > 0) return [];
  const field = scope === 'city' ? 'cityCodes' : 'departments';
  return [{ field, message: `Expected at least one code, because scope is ${scope}` }];
}

function listPointProblems({ lat, lng }: Sheet): FieldProblem[] {
  if ((lat === undefined) === (lng === undefined)) return [];
  const field = lat === undefined ? 'lat' : 'lng';
  return [{ field, message: 'Missing. Expected both lat and lng, or neither' }];
}

function createTemplateValidator(
  content: LocatedBundle,
  database: ContentDatabase,
): (sheet: Sheet) => FieldProblem[] {
  // A template as the input has it, then as it is stored.
  const versionsById = new Map<string, Sheet[]>();
  return ({ id, templateId, translations }) => {
    if (templateId === undefined) return [];
    const versions = getOrCreate(versionsById, templateId, () =>
      [content.sheets.get(templateId)?.value, findSheet(database, templateId)].filter(
        sheet => sheet !== undefined,
      ),
    );
    const field = 'templateId';
    if (versions.length === 0) return [{ field, message: `No sheet "${templateId}"` }];
    if (versions[0].templateId !== undefined || listTemplateInstances(database, id).length > 0) {
      return [{ field, message: 'A template cannot have a templateId itself' }];
    }
    if (versions.some(version => isDeepStrictEqual(version.translations, translations))) return [];
    const message = `Differs from the text of "${templateId}", which this sheet shares. Edit that sheet, or remove templateId`;
    return [{ field: 'translations', message }];
  };
}

/** Checks that every id and code in `content` is defined there or in `database`. */
export function validateReferences(
  content: LocatedBundle,
  database: ContentDatabase,
  diagnostics: Diagnostics,
): void {
  const themeIds = new Set([...content.themes.keys(), ...listThemes(database).map(({ id }) => id)]);
  const needIds = new Set([...content.needs.keys(), ...listNeeds(database).map(({ id }) => id)]);
  const listTemplateProblems = createTemplateValidator(content, database);
  const listThemeProblems = (themeId: string): FieldProblem[] =>
    listUnknownKeys('themeId', 'theme', [themeId], id => themeIds.has(id));
  const addErrors = (location: Location, problems: FieldProblem[]): void => {
    for (const problem of problems) diagnostics.errors.push({ ...location, ...problem });
  };

  for (const { value: need, location } of content.needs.values()) {
    addErrors(location, listThemeProblems(need.themeId));
  }
  for (const { value: sheet, location } of content.sheets.values()) {
    addErrors(location, [
      ...listThemeProblems(sheet.themeId),
      ...listUnknownKeys('needIds', 'need', sheet.needIds, id => needIds.has(id)),
      ...listUnknownKeys('departments', 'department', sheet.departments, code =>
        findDepartmentName(database, code),
      ),
      ...listUnknownKeys('cityCodes', 'commune has the INSEE code', sheet.cityCodes, code =>
        findCity(database, code),
      ),
      ...(sheet.status === 'published' ? listAreaProblems(sheet) : []),
      ...listPointProblems(sheet),
      ...listTemplateProblems(sheet),
    ]);
  }
}

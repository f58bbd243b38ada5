import { isDeepStrictEqual } from 'node:util';
import type { Sheet } from '../../../domain/content';
import type { ContentDatabase } from '../../db/database';
import {
  findSheet,
  findSheetStatus,
  listStoredPlaces,
  listTemplateInstances,
} from '../../db/sheets';
import type { Problem } from '../problems';
import type { Located } from '../records';
import { getInheritedFields } from './buildPlaces';

/** The stored places of `template`, rewritten when its theme, needs, ages or levels change. */
export function listPlacesToUpdate(database: ContentDatabase, template: Sheet): Sheet[] {
  const places = listStoredPlaces(database, template);
  const storedTemplate = places.length > 0 ? findSheet(database, template.id) : undefined;
  const fields = getInheritedFields(template);
  if (!storedTemplate || isDeepStrictEqual(getInheritedFields(storedTemplate), fields)) return [];
  return places.map(place => ({ ...place, ...fields }));
}

/** One problem for each place whose id belongs to a stored sheet that is not a place of `templateId`. */
export function listIdConflicts(
  database: ContentDatabase,
  templateId: string,
  places: Located<Sheet>[],
): Problem[] {
  const ownIds = new Set(listTemplateInstances(database, templateId).map(({ id }) => id));
  return places
    .filter(({ value: { id } }) => !ownIds.has(id) && findSheetStatus(database, id))
    .map(({ value: { id }, location }) => ({
      ...location,
      field: 'id',
      message: `Would replace the sheet "${id}", which is not a place of "${templateId}". Remove the row or change its id`,
    }));
}

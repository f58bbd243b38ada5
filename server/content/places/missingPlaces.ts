import type { Sheet } from '../../../domain/content';
import { foldKey } from '../values';
import type { PlacesResult, UnusableRow } from './buildPlaces';
import { buildIdFromRowId } from './placeId';

export interface MissingPlaces {
  /** No row of the file describes these. */
  absent: Sheet[];
  /** An unusable row may describe these, so they must not be archived. */
  uncertain: Sheet[];
}

/** The texts by which a row without a known id can be recognised. Shifted cells give none. */
function listRowKeys({ row: { cells, alignmentError } }: UnusableRow): string[] {
  if (alignmentError) return [];
  return [cells.name, cells.address, cells.town].map(foldKey).filter(key => key !== '');
}

/** Finds the published places of `templateId` that `result` does not hold. */
export function findMissingPlaces(
  templateId: string,
  storedPlaces: Sheet[],
  { places, unusableRows }: PlacesResult,
): MissingPlaces {
  const importedIds = new Set(places.map(({ value }) => value.id));
  const storedIds = new Set(storedPlaces.map(({ id }) => id));
  const unusableIds = new Set<string>();
  const unidentifiedRowKeys: string[][] = [];
  for (const unusableRow of unusableRows) {
    const id = buildIdFromRowId(templateId, unusableRow.row.cells.id);
    if (storedIds.has(id)) unusableIds.add(id);
    else unidentifiedRowKeys.push(listRowKeys(unusableRow));
  }

  const missingPlaces: MissingPlaces = { absent: [], uncertain: [] };
  for (const sheet of storedPlaces) {
    if (sheet.status !== 'published' || importedIds.has(sheet.id)) continue;
    const description = foldKey(`${sheet.organiser ?? ''} ${sheet.contact?.address ?? ''}`);
    // A row with no key at all could be any place.
    const isUncertain =
      unusableIds.has(sheet.id) ||
      unidentifiedRowKeys.some(
        keys => keys.length === 0 || keys.some(key => description.includes(key)),
      );
    missingPlaces[isUncertain ? 'uncertain' : 'absent'].push(sheet);
  }
  return missingPlaces;
}

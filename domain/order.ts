import { SCOPES, type Sheet } from './content';
import { parseTimestamp } from './dates';
import { computeDistanceKm, hasCoordinates, type OptionalCoordinates } from './distance';

export type SortableSheet = Pick<Sheet, 'id' | 'scope' | 'updatedAt' | 'lat' | 'lng'>;

/** The unrounded distance from `origin`, or null when either has no coordinates. */
export function getSheetDistanceKm(
  sheet: OptionalCoordinates,
  origin: OptionalCoordinates | undefined,
): number | null {
  return hasCoordinates(origin) && hasCoordinates(sheet) ? computeDistanceKm(origin, sheet) : null;
}

function compareValues<Value extends number | string>(a: Value, b: Value): number {
  if (a === b) return 0;
  return a < b ? -1 : 1;
}

/** Parsed on first use, because distances decide most comparisons and parsing is slow. */
function getTimestamp(entry: { sheet: SortableSheet; timestamp?: number }): number {
  return (entry.timestamp ??= parseTimestamp(entry.sheet.updatedAt));
}

/** Sorts by scope, then nearest first (unknown distances last), then newest first, then by id. */
export function sortSheets<Item extends SortableSheet>(
  sheets: readonly Item[],
  origin: OptionalCoordinates | undefined,
): Item[] {
  return sheets
    .map(sheet => ({
      sheet,
      scopeIndex: SCOPES.indexOf(sheet.scope),
      distanceKm: getSheetDistanceKm(sheet, origin) ?? Infinity,
    }))
    .sort(
      (a, b) =>
        compareValues(a.scopeIndex, b.scopeIndex) ||
        compareValues(a.distanceKm, b.distanceKm) ||
        compareValues(getTimestamp(b), getTimestamp(a)) ||
        compareValues(a.sheet.id, b.sheet.id),
    )
    .map(({ sheet }) => sheet);
}

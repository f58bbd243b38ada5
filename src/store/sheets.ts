import type { Sheet } from '../../domain/content';
import { getSheetResource } from './content/resources';
import { type Content, type LoadStatus, useResource, useResources } from './content/useResources';

/** `data` is null when the sheet is no longer published. */
export function useSheet(sheetId: string): Content<Sheet | null> {
  return useResource(getSheetResource(sheetId));
}

/** One element per id: undefined while unknown, null when the sheet is no longer published. */
export function useSheets(
  sheetIds: string[],
): LoadStatus & { sheets: (Sheet | null | undefined)[] } {
  const { copies, ...status } = useResources(sheetIds.map(getSheetResource));
  return { ...status, sheets: copies.map(copy => copy?.payload) };
}

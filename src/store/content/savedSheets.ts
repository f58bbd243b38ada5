import type { Guide, SheetSummary } from '../../../domain/api';
import { getDepartmentCode } from '../../../domain/cityCodes';
import { summarizeSheet } from '../../../domain/sheetList';
import type { CacheEntry } from '../../db/ContentCache';
import type { DeviceDatabase } from '../../db/DeviceDatabase';
import { getSheetResource, SHEET_NAME_PREFIX } from './resources';

/** What one store knows about a sheet; the payload is null when the sheet is withdrawn. */
type SummaryCopy = CacheEntry<SheetSummary | null> & { sheetId: string };

async function listCachedCopies({ cache }: DeviceDatabase): Promise<SummaryCopy[]> {
  const copies: SummaryCopy[] = [];
  for (const name of await cache.listEntryNames(SHEET_NAME_PREFIX)) {
    const sheetId = name.slice(SHEET_NAME_PREFIX.length);
    const entry = await cache.readEntry(getSheetResource(sheetId));
    if (!entry) continue;
    const payload = entry.payload && summarizeSheet(entry.payload, null);
    copies.push({ sheetId, payload, fetchedAt: entry.fetchedAt });
  }
  return copies;
}

function listFavouriteCopies({ favourites }: DeviceDatabase): SummaryCopy[] {
  return favourites.listFavourites().map(({ sheetId, isAvailable, summary, fetchedAt }) => ({
    sheetId,
    payload: isAvailable ? summary : null,
    fetchedAt,
  }));
}

/** Within its own area the guide is exhaustive: an older copy that it lacks is obsolete. */
function isInGuideArea(guide: Guide, { scope, departments, cityCodes }: SheetSummary): boolean {
  const departmentCodes = [...departments, ...cityCodes.map(getDepartmentCode)];
  return scope === 'national' || departmentCodes.some(code => code === guide.departmentCode);
}

/** The sheets that open with no network, each from its newest copy, without the withdrawn ones. */
export async function listSavedSheets(database: DeviceDatabase): Promise<SheetSummary[]> {
  let copies = [...(await listCachedCopies(database)), ...listFavouriteCopies(database)];
  const savedGuide = await database.guide.readGuide();
  if (savedGuide) {
    const { fetchedAt, payload: guide } = savedGuide;
    copies = copies.filter(
      copy => copy.fetchedAt > fetchedAt || !copy.payload || !isInGuideArea(guide, copy.payload),
    );
    copies.push(...guide.sheets.map(payload => ({ sheetId: payload.id, payload, fetchedAt })));
  }
  copies.sort((a, b) => a.fetchedAt - b.fetchedAt);
  const newestById = new Map(copies.map(copy => [copy.sheetId, copy.payload]));
  return [...newestById.values()].filter(summary => summary !== null);
}

/** The ids of those of `sheets` that the saved guide should hold, given their area, but lacks. */
export async function listDroppedIds(
  database: DeviceDatabase,
  sheets: SheetSummary[],
): Promise<string[]> {
  const guide = (await database.guide.readGuide())?.payload;
  if (!guide) return [];
  const keptIds = new Set(guide.sheets.map(({ id }) => id));
  return sheets
    .filter(sheet => isInGuideArea(guide, sheet) && !keptIds.has(sheet.id))
    .map(({ id }) => id);
}

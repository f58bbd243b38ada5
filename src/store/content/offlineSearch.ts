import type { SearchQuery, SearchResult, SheetSummary } from '../../../domain/api';
import { getDepartmentCode } from '../../../domain/cityCodes';
import { foldText } from '../../../domain/folding';
import { summarizeSheet } from '../../../domain/sheetList';
import type { CacheEntry } from '../../db/ContentCache';
import type { DeviceDatabase } from '../../db/DeviceDatabase';
import { searchTitles } from '../../utils/titleSearch';
import { getSheetResource, SHEET_NAME_PREFIX, TERMS_RESOURCE } from './resources';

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

/** The sheets that open with no network, each from its newest copy, without the withdrawn ones. */
async function listSavedSheets(database: DeviceDatabase): Promise<SheetSummary[]> {
  let copies = [...(await listCachedCopies(database)), ...listFavouriteCopies(database)];
  const guide = await database.guide.readGuide();
  if (guide) {
    const { fetchedAt, payload: { departmentCode, sheets } } = guide;
    // Within its own area the guide is exhaustive: an older copy that it lacks was withdrawn.
    const isInGuideArea = ({ scope, departments, cityCodes }: SheetSummary): boolean =>
      scope === 'national' ||
      [...departments, ...cityCodes.map(getDepartmentCode)].some(code => code === departmentCode);
    copies = copies.filter(
      copy => copy.fetchedAt > fetchedAt || (copy.payload && !isInGuideArea(copy.payload)),
    );
    copies.push(...sheets.map(payload => ({ sheetId: payload.id, payload, fetchedAt })));
  }
  copies.sort((a, b) => a.fetchedAt - b.fetchedAt);
  const newestById = new Map(copies.map(copy => [copy.sheetId, copy.payload]));
  return [...newestById.values()].filter(summary => summary !== null);
}

/** Searches the titles of the saved sheets, and the saved glossary. */
export async function searchOffline(
  database: DeviceDatabase,
  query: SearchQuery,
): Promise<SearchResult> {
  const guide = (await database.guide.readGuide())?.payload;
  const origin = guide?.cities.find(city => city.inseeCode === query.city);
  const savedTerms = guide?.terms ?? (await database.cache.readEntry(TERMS_RESOURCE))?.payload ?? [];
  const foldedQuery = foldText(query.q, 'fr');
  return {
    items: searchTitles(await listSavedSheets(database), query, origin),
    terms: savedTerms.filter(({ term, variants }) =>
      [term, ...variants].some(spelling => foldText(spelling, 'fr') === foldedQuery),
    ),
  };
}

import type { SearchQuery, SearchResult } from '../../../domain/api';
import { foldText } from '../../../domain/folding';
import type { DeviceDatabase } from '../../db/DeviceDatabase';
import { searchTitles } from '../../utils/titleSearch';
import { TERMS_RESOURCE } from './resources';
import { listSavedSheets } from './savedSheets';

/** Searches the titles of the saved sheets, and the saved glossary. */
export async function searchOffline(
  database: DeviceDatabase,
  query: SearchQuery,
): Promise<SearchResult> {
  const guide = (await database.guide.readGuide())?.payload;
  const origin = guide?.cities.find(city => city.inseeCode === query.city);
  const savedTerms =
    guide?.terms ?? (await database.cache.readEntry(TERMS_RESOURCE))?.payload ?? [];
  const foldedQuery = foldText(query.q, 'fr');
  return {
    items: searchTitles(await listSavedSheets(database), query, origin),
    terms: savedTerms.filter(({ term, variants }) =>
      [term, ...variants].some(spelling => foldText(spelling, 'fr') === foldedQuery),
    ),
  };
}

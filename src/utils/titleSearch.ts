import type { SearchItem, SearchQuery, SheetSummary, TextRange } from '../../domain/api';
import { listFailedFilters } from '../../domain/filter';
import { foldText, splitWords } from '../../domain/folding';
import type { Language } from '../../domain/languages';
import { LIMITS } from '../../domain/limits';
import { sortSheets } from '../../domain/order';
import { buildListItem, type CityCentre } from '../../domain/sheetList';

/** Shorter query words match only at the start of a word, or they would match most titles. */
const MIN_INFIX_LENGTH = 3;
const MAX_SHEETS_PER_TITLE = 3;

function matchesWord(titleWord: string, queryWord: string): boolean {
  // An infix match finds words behind an attached article or preposition, as in Arabic.
  return queryWord.length < MIN_INFIX_LENGTH
    ? titleWord.startsWith(queryWord)
    : titleWord.includes(queryWord);
}

/** The words of `title` that `query` matches; empty unless every word of `query` is found. */
function findTitleMatches(title: string, query: string, lang: Language): TextRange[] {
  const queryWords = splitWords(query).map(word => foldText(word.text, lang));
  const titleWords = splitWords(title).map(word => ({ ...word, text: foldText(word.text, lang) }));
  const hasAllWords = queryWords.every(queryWord =>
    titleWords.some(({ text }) => matchesWord(text, queryWord)),
  );
  if (!hasAllWords) return [];
  return titleWords
    .filter(({ text }) => queryWords.some(queryWord => matchesWord(text, queryWord)))
    .map(({ start, end }) => ({ start, end }));
}

/** The offline search. Sheets that fit come first; of those with one title, the nearest few stay. */
export function searchTitles(
  sheets: readonly SheetSummary[],
  query: SearchQuery,
  origin: CityCentre | undefined,
): SearchItem[] {
  const hits = sortSheets(sheets, origin).flatMap((sheet): SearchItem[] => {
    const item = buildListItem(sheet, query.lang, origin);
    const title = findTitleMatches(item.title, query.q, item.lang);
    const frenchTitle = findTitleMatches(item.frenchTitle, query.q, 'fr');
    if (title.length === 0 && frenchTitle.length === 0) return [];
    const matches = { title, frenchTitle, excerpt: [] };
    const failedFilters = listFailedFilters(sheet, query);
    return [{ ...item, excerpt: '', excerptLang: item.lang, matches, failedFilters }];
  });
  hits.sort((a, b) => a.failedFilters.length - b.failedFilters.length);

  const countByTitle = new Map<string, number>();
  const distinctHits = hits.filter(({ frenchTitle }) => {
    const count = (countByTitle.get(frenchTitle) ?? 0) + 1;
    countByTitle.set(frenchTitle, count);
    return count <= MAX_SHEETS_PER_TITLE;
  });
  return distinctHits.slice(0, LIMITS.defaultPageSize);
}

import type { SearchItem, SearchQuery, SheetSummary } from '../../domain/api';
import { listFailedFilters } from '../../domain/filter';
import { foldText, splitWords } from '../../domain/folding';
import type { Language } from '../../domain/languages';
import { buildListItem, type CityCentre } from '../../domain/sheetList';
import { countTypos, getTypoBudget } from '../../server/search/typos';

function matchesWord(word: string, queryWord: string) {
  const budget = getTypoBudget(queryWord);
  return word.startsWith(queryWord) || countTypos(queryWord, word, budget) <= budget;
}

function findMatches(text: string, query: string, lang: Language) {
  const queryWords = splitWords(query).map(word => foldText(word.text, lang));
  return splitWords(text)
    .filter(word => queryWords.some(queryWord => matchesWord(foldText(word.text, lang), queryWord)))
    .map(({ start, end }) => ({ start, end }));
}

/** Searches titles only, with the server's typo rule. It has no stemming, synonyms or ranking. */
export function searchSummaries(
  summaries: SheetSummary[],
  query: SearchQuery,
  origin: CityCentre | undefined,
): SearchItem[] {
  return summaries
    .map(summary => {
      const item = buildListItem(summary, query.lang, origin);
      const matches = {
        title: findMatches(item.title, query.q, item.lang),
        frenchTitle: findMatches(item.frenchTitle, query.q, 'fr'),
        excerpt: [],
      };
      const failedFilters = listFailedFilters(summary, query);
      return { ...item, excerpt: '', excerptLang: item.lang, matches, failedFilters };
    })
    .filter(({ matches }) => matches.title.length + matches.frenchTitle.length > 0)
    .sort((a, b) => a.failedFilters.length - b.failedFilters.length);
}

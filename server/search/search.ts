import type { SearchItem, SearchQuery, SearchResult } from '../../domain/api';
import { listFailedFilters } from '../../domain/filter';
import type { Language } from '../../domain/languages';
import { LIMITS } from '../../domain/limits';
import { localize } from '../../domain/localize';
import { buildListItem, type CityCentre } from '../../domain/sheetList';
import type { ContentDatabase } from '../db/database';
import { readBody } from '../db/sheets';
import { buildClauses } from './clauses';
import { findBestLine, highlightPassage, type Passage, shortenPassage } from './excerpts';
import { findNamedTerms } from './glossary';
import { collectMatchedSpellings, findHighlights } from './highlights';
import type { IndexedSheet } from './indexedSheets';
import { isNonsense, parseQuery } from './queryWords';
import { rankSheets } from './ranking';
import { scoreSheets } from './scoring';
import type { SearchIndex } from './searchIndex';

/** Looks for a match in the summary and the body, in `lang` and then in French. */
function findMatchingPassage(
  database: ContentDatabase,
  { record, text }: IndexedSheet,
  lang: Language,
  spellings: ReadonlySet<string>,
): Passage | undefined {
  for (const language of new Set<Language>([lang, 'fr'])) {
    const summary = highlightPassage(localize(text.summaries, language), spellings);
    if (summary.matches.length > 0) return summary;
    const body = readBody(database, record.textId, language);
    const line = findBestLine({ text: body, lang: language }, spellings);
    if (line.matches.length > 0) return line;
  }
  return undefined;
}

/** The excerpt is the summary, unless it must show a match that the titles do not have. */
function describeMatches(
  database: ContentDatabase,
  sheet: IndexedSheet,
  lang: Language,
  spellings: ReadonlySet<string>,
): Pick<SearchItem, 'excerpt' | 'excerptLang' | 'matches'> {
  const { titles } = sheet.record.summary;
  const title = findHighlights(localize(titles, lang).text, spellings);
  const frenchTitle = findHighlights(titles.fr, spellings);
  const hasUnshownMatch = spellings.size > 0 && title.length + frenchTitle.length === 0;
  const passage = hasUnshownMatch
    ? findMatchingPassage(database, sheet, lang, spellings)
    : undefined;
  const excerpt = shortenPassage(
    passage ?? highlightPassage(localize(sheet.text.summaries, lang), spellings),
  );
  return {
    excerpt: excerpt.text,
    excerptLang: excerpt.lang,
    matches: { title, frenchTitle, excerpt: excerpt.matches },
  };
}

/** `origin` is the centre of `query.city`. */
export function searchSheets(
  database: ContentDatabase,
  index: SearchIndex,
  query: SearchQuery,
  origin?: CityCentre,
): SearchResult {
  const { q, lang, limit = LIMITS.defaultPageSize } = query;
  const words = parseQuery(index, q, lang);
  const terms = findNamedTerms(index.glossary, words);
  if (isNonsense(words)) return { items: [], terms };

  const clauses = buildClauses(index, words, lang);
  const { scores, keywordMasks } = scoreSheets(index, clauses);
  const sheets = rankSheets({ index, scores, keywordMasks, filters: query, origin, limit });
  const documentIds = sheets.map(sheet => sheet.text.documentId);
  const spellingsById = collectMatchedSpellings(clauses, documentIds);

  const items = sheets.map(sheet => {
    const { summary } = sheet.record;
    const spellings = spellingsById.get(sheet.text.documentId) ?? new Set();
    return Object.assign(
      buildListItem(summary, lang, origin),
      describeMatches(database, sheet, lang, spellings),
      { failedFilters: listFailedFilters(summary, query) },
    );
  });
  return { items, terms };
}

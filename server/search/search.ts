import type { SearchItem, SearchQuery, SearchResult } from '../../domain/api';
import { listFailedFilters } from '../../domain/filter';
import type { Language } from '../../domain/languages';
import { LIMITS } from '../../domain/limits';
import { localize, localizeField } from '../../domain/localize';
import { buildListItem, type CityCentre } from '../../domain/sheetList';
import type { ContentDatabase } from '../db/database';
import { findTranslations } from '../db/sheets';
import { buildClauses } from './clauses';
import { findBestLine, highlightPassage, type Passage, shortenPassage } from './excerpts';
import { findNamedTerms } from './glossary';
import { createHighlighter, type Highlighter } from './highlights';
import { selectPage } from './page';
import { isNonsense, parseQuery } from './queryWords';
import { findHits, hasLikelyMatch } from './scoring';
import type { IndexedSheet, SearchIndex } from './searchIndex';

/** Looks for a match in the body, then in the French summary and body. */
function findMatchingPassage(
  database: ContentDatabase,
  { record, summaries }: IndexedSheet,
  lang: Language,
  highlight: Highlighter,
): Passage | undefined {
  const translations = findTranslations(database, record.textId);
  if (!translations) return undefined;
  const passageReaders = [
    () => findBestLine(localizeField(translations, 'body', lang), highlight),
    () => highlightPassage(localize(summaries, 'fr'), highlight),
    () => findBestLine(localizeField(translations, 'body', 'fr'), highlight),
  ];
  for (const readPassage of passageReaders) {
    const passage = readPassage();
    if (passage.matches.length > 0) return passage;
  }
  return undefined;
}

/** The excerpt is the summary, unless neither it nor a title shows why the sheet was found. */
function describeMatches(
  database: ContentDatabase,
  sheet: IndexedSheet,
  lang: Language,
  highlight: Highlighter,
): Pick<SearchItem, 'excerpt' | 'excerptLang' | 'matches'> {
  const { titles } = sheet.record.summary;
  const title = highlight(localize(titles, lang));
  const frenchTitle = highlight(localize(titles, 'fr'));
  let passage = highlightPassage(localize(sheet.summaries, lang), highlight);
  if (title.length + frenchTitle.length + passage.matches.length === 0) {
    passage = findMatchingPassage(database, sheet, lang, highlight) ?? passage;
  }
  const excerpt = shortenPassage(passage);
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
  const hits = selectPage(findHits(index, clauses), { filters: query, origin, limit });

  const alternatives = clauses.flatMap(clause => (clause.isKeyword ? clause.alternatives : []));
  const likely = alternatives.filter(alternative => alternative.isLikely);
  const unlikely = alternatives.filter(alternative => !alternative.isLikely);
  const highlightLikely = createHighlighter(index.corpus, likely);
  const highlightUnlikely = createHighlighter(index.corpus, unlikely);

  const items = hits.map(hit => {
    const { summary } = hit.sheet.record;
    const highlight = hasLikelyMatch(hit) ? highlightLikely : highlightUnlikely;
    return Object.assign(
      buildListItem(summary, lang, origin),
      describeMatches(database, hit.sheet, lang, highlight),
      { failedFilters: listFailedFilters(summary, query) },
    );
  });
  return { items, terms };
}

import { LATIN_ALPHANUMERIC } from './bidi';
import type { Term } from './content';

export interface TermOccurrence {
  termId: string;
  start: number;
  end: number;
}

export type TermMatcher = (text: string) => TermOccurrence[];

function normalizeSpelling(spelling: string): string {
  return spelling.trim().toLowerCase().replace(/’/g, "'").replace(/\s+/g, ' ');
}

function buildSpellingPattern(normalizedSpelling: string): string {
  return normalizedSpelling
    .replace(/[.*+?^${}()|[\]\\]/g, '\\$&')
    .replace(/'/g, "['’]")
    .replace(/ /g, '\\s+');
}

/**
 * Builds a function that finds whole-word occurrences of `terms`, longest spelling first. An
 * acronym matches in capitals only, so that "CAP" does not mark the word "cap".
 */
export function createTermMatcher(terms: readonly Term[]): TermMatcher {
  const entries = new Map<string, { termId: string; spelling: string }>();
  for (const term of terms) {
    for (const spelling of [term.term, ...term.variants]) {
      entries.set(normalizeSpelling(spelling), { termId: term.id, spelling });
    }
  }
  if (entries.size === 0) return () => [];

  const alternatives = [...entries.keys()]
    .sort((a, b) => b.length - a.length)
    .map(buildSpellingPattern)
    .join('|');
  const letter = `[${LATIN_ALPHANUMERIC}]`;
  const pattern = new RegExp(`(?<!${letter})(?:${alternatives})(?!${letter})`, 'gi');

  return text => {
    const occurrences: TermOccurrence[] = [];
    for (const { 0: matchedText, index } of text.matchAll(pattern)) {
      const entry = entries.get(normalizeSpelling(matchedText));
      if (!entry) continue;
      const isAcronym = entry.spelling === entry.spelling.toUpperCase();
      if (isAcronym && matchedText !== entry.spelling) continue;
      occurrences.push({ termId: entry.termId, start: index, end: index + matchedText.length });
    }
    return occurrences;
  };
}

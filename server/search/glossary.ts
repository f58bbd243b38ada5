import type { Term } from '../../domain/content';
import { groupBy } from '../collections';
import { findPhrases, type Phrase, tokenizePhrase } from './phrases';
import type { QueryWord } from './queryWords';
import type { Vocabulary } from './vocabulary';

/** Shorter words are too often one letter away from an acronym: café, CAF. */
const MIN_INEXACT_LENGTH = 6;

/** Its `keys` are folded words. */
interface Spelling extends Phrase {
  term: Term;
}

export type Glossary = Map<string, Spelling[]>;

export function buildGlossary(terms: Term[], frenchVocabulary: Vocabulary): Glossary {
  const spellings = terms.flatMap(term =>
    [term.term, ...term.variants].map(spelling => ({
      term,
      keys: tokenizePhrase(spelling, frenchVocabulary).map(token => token.text),
    })),
  );
  return groupBy(spellings, spelling => spelling.keys.slice(0, 1));
}

function listIntendedForms({ text, isKnown, variants }: QueryWord): Set<string> {
  if (text.length < MIN_INEXACT_LENGTH) return new Set([text]);
  const singular = text.replace(/[sx]$/, '');
  const corrections = isKnown ? [] : variants.filter(variant => variant.kind !== 'derivation');
  return new Set([text, singular, ...corrections.map(variant => variant.token.text)]);
}

/** In a sentence, "are" is the English verb and only "ARE" is the allowance. */
function canNameTerm({ isStopWord, spelling }: QueryWord): boolean {
  return !isStopWord || spelling === spelling.toUpperCase();
}

export function findNamedTerms(glossary: Glossary, words: QueryWord[]): Term[] {
  const keyedWords = words.map(word => ({
    keys: listIntendedForms(word),
    isStopWord: word.isStopWord,
  }));
  const terms = findPhrases(glossary, keyedWords)
    .filter(match => words.length === 1 || match.wordIndexes.some(i => canNameTerm(words[i])))
    .map(match => match.phrase.term);
  return [...new Set(terms)];
}

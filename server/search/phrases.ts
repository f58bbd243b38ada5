import { splitWords } from '../../domain/folding';
import type { Token, Vocabulary } from './vocabulary';

/** A synonym or a glossary term. `keys` has one entry per word: a stem or a folded form. */
export interface Phrase {
  keys: string[];
}

interface KeyedWord {
  /** Every key that the typed word can stand for. */
  keys: ReadonlySet<string>;
  isStopWord: boolean;
}

interface PhraseMatch<Entry> {
  phrase: Entry;
  wordIndexes: number[];
}

/** Drops inner stop words ("titre de séjour") and keeps outer ones ("sans papiers"). */
export function tokenizePhrase(text: string, vocabulary: Vocabulary): Token[] {
  return splitWords(text)
    .map(word => vocabulary.addSpelling(word.text))
    .filter((token, index, { length }) => !token.isStopWord || index === 0 || index === length - 1);
}

function matchPhrase({ keys }: Phrase, words: KeyedWord[], start: number): number[] | undefined {
  const wordIndexes: number[] = [];
  for (let index = start; index < words.length; index++) {
    if (words[index].keys.has(keys[wordIndexes.length])) wordIndexes.push(index);
    else if (!words[index].isStopWord) return undefined;
    if (wordIndexes.length === keys.length) return wordIndexes;
  }
  return undefined;
}

function isProperSubset(inner: number[], outer: number[]): boolean {
  return inner.length < outer.length && inner.every(index => outer.includes(index));
}

/** Finds the phrases that `words` hold, except those that are part of a longer one. */
export function findPhrases<Entry extends Phrase>(
  phrasesByFirstKey: Map<string, Entry[]>,
  words: KeyedWord[],
): PhraseMatch<Entry>[] {
  const matches: PhraseMatch<Entry>[] = [];
  for (const [start, word] of words.entries()) {
    for (const key of word.keys) {
      for (const phrase of phrasesByFirstKey.get(key) ?? []) {
        const wordIndexes = matchPhrase(phrase, words, start);
        if (wordIndexes) matches.push({ phrase, wordIndexes });
      }
    }
  }
  return matches.filter(
    match => !matches.some(other => isProperSubset(match.wordIndexes, other.wordIndexes)),
  );
}

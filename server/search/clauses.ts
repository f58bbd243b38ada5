import type { Language } from '../../domain/languages';
import { computeRarity } from './invertedIndex';
import { findPhrases } from './phrases';
import { isSentence, type QueryWord, type Variant, type VariantKind } from './queryWords';
import type { SearchIndex } from './searchIndex';
import { findOccurrences } from './synonyms';
import type { Token } from './vocabulary';

/** How likely it is that a variant is what the user means. */
const CONFIDENCE: Record<'knownWord' | 'unknownWord', Record<VariantKind, number>> = {
  knownWord: {
    exact: 1,
    inflection: 0.75,
    derivation: 0.6,
    completion: 0.6,
    oneTypo: 0.3,
    twoTypos: 0.15,
  },
  unknownWord: {
    exact: 1,
    inflection: 0.9,
    derivation: 0.6,
    completion: 1,
    oneTypo: 0.9,
    twoTypos: 0.6,
  },
};
/** In these languages people type a noun's dictionary form, and sentences mostly decline it. */
const DECLENSION_LANGUAGES: Language[] = ['uk', 'ru'];
const DECLENSION_CONFIDENCE = 0.95;
const SYNONYM_CONFIDENCE = 0.8;
const MIN_LIKELY_CONFIDENCE = 0.5;
/** Among a few words a stop word was typed on purpose; in a sentence it is grammar. */
const STOP_WORD_FACTORS = { keywords: 0.5, sentence: 0.2 };
/** A shorter prefix has too many completions for their synonyms to be relevant. */
const MIN_SYNONYM_PREFIX_LENGTH = 4;

/** One way in which a document can match a word of the query. */
export interface Alternative {
  tokens: Token[];
  postings: Uint32Array;
  weight: number;
  isLikely: boolean;
}

/** One word of the query. A document scores its best alternative only. */
export interface Clause {
  alternatives: Alternative[];
  /** False for a stop word, unless the query has nothing else. A sheet must match a keyword. */
  isKeyword: boolean;
}

function getConfidence(word: QueryWord, { kind, index }: Variant): number {
  if (kind === 'inflection' && DECLENSION_LANGUAGES.includes(index.vocabulary.lang)) {
    return DECLENSION_CONFIDENCE;
  }
  return CONFIDENCE[word.isKnown ? 'knownWord' : 'unknownWord'][kind];
}

function computeLowestRarity(variants: Variant[]): number {
  return variants.reduce(
    (lowest, { index, postings }) => Math.min(lowest, computeRarity(index, postings.length)),
    1,
  );
}

function weighVariants(word: QueryWord, stopWordFactor: number): Alternative[] {
  const selectVariants = (...kinds: VariantKind[]): Variant[] =>
    word.variants.filter(variant => !word.isKnown || kinds.includes(variant.kind));
  // Without these two bounds a rare variant would outscore the common word that the user meant.
  const typedRarity = computeLowestRarity(selectVariants('exact'));
  const familyRarity = computeLowestRarity(selectVariants('exact', 'inflection'));

  return [...word.variants, ...word.nameVariants].map(variant => {
    const { token, index, postings } = variant;
    const confidence = getConfidence(word, variant);
    const ownRarity = Math.min(computeRarity(index, postings.length), typedRarity);
    const rarity = (ownRarity + familyRarity) / 2;
    const weight = confidence * rarity * (token.isStopWord ? stopWordFactor : 1);
    return { tokens: [token], postings, weight, isLikely: confidence >= MIN_LIKELY_CONFIDENCE };
  });
}

function listLikelyStems(word: QueryWord, lang: Language): Set<string> {
  const variants = word.variants.filter(
    variant =>
      variant.index.vocabulary.lang === lang &&
      (variant.kind === 'exact' ||
        variant.kind === 'inflection' ||
        (!word.isKnown &&
          variant.kind !== 'derivation' &&
          word.text.length >= MIN_SYNONYM_PREFIX_LENGTH)),
  );
  return new Set(variants.map(variant => variant.token.stem));
}

function addSynonyms(
  clauses: Clause[],
  { corpus, thesauri }: SearchIndex,
  words: QueryWord[],
  lang: Language,
): void {
  const index = corpus.indexes[lang];
  const keyedWords = words.map(word => ({
    keys: listLikelyStems(word, lang),
    isStopWord: word.isStopWord,
  }));
  const matches = findPhrases(thesauri[lang].synonymsByFirstStem, keyedWords);
  for (const { phrase, wordIndexes } of matches) {
    // A group is one concept with one rarity, which also bounds the weight of the typed words.
    const counts = phrase.group.map(synonym => findOccurrences(synonym, index).postings.length);
    const rarity = computeRarity(index, Math.max(...counts));
    const synonymAlternatives = phrase.group.map(synonym => {
      const { tokens, postings } = findOccurrences(synonym, index);
      return { tokens, postings, weight: SYNONYM_CONFIDENCE * rarity, isLikely: true };
    });
    for (const { alternatives } of wordIndexes.map(wordIndex => clauses[wordIndex])) {
      const maxWeight = alternatives.reduce((max, { weight }) => Math.max(max, weight), rarity);
      for (const alternative of alternatives) alternative.weight *= rarity / maxWeight;
      alternatives.push(...synonymAlternatives.map(alternative => ({ ...alternative })));
    }
  }
}

export function buildClauses(index: SearchIndex, words: QueryWord[], lang: Language): Clause[] {
  const hasOnlyStopWords = words.every(word => word.isStopWord);
  const stopWordFactor = STOP_WORD_FACTORS[isSentence(words.length) ? 'sentence' : 'keywords'];
  const clauses = words.map(word => ({
    alternatives: weighVariants(word, stopWordFactor),
    isKeyword: hasOnlyStopWords || !word.isStopWord,
  }));
  for (const language of new Set<Language>([lang, 'fr'])) {
    addSynonyms(clauses, index, words, language);
  }
  return clauses;
}

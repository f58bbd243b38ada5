import { groupBy } from '../collections';
import {
  getPostings,
  type InvertedIndex,
  packPosting,
  unpackId,
  unpackImpact,
} from './invertedIndex';
import { type Phrase, tokenizePhrase } from './phrases';
import type { Token, Vocabulary } from './vocabulary';

/** Its `keys` are stems. */
interface Synonym extends Phrase {
  /** Includes this synonym. */
  group: Synonym[];
  /** Set on first use. */
  occurrences?: Occurrences;
}

interface Occurrences {
  tokens: Token[];
  postings: Uint32Array;
}

/** Belongs to one `InvertedIndex`, whose postings it caches. */
export interface Thesaurus {
  synonymsByFirstStem: Map<string, Synonym[]>;
  stems: Set<string>;
}

export function buildThesaurus(groups: string[][], vocabulary: Vocabulary): Thesaurus {
  const synonyms = groups.flatMap(phrases => {
    const group: Synonym[] = [];
    for (const phrase of phrases) {
      const keys = tokenizePhrase(phrase, vocabulary).map(token => token.stem);
      if (keys.length > 0) group.push({ keys, group });
    }
    return group;
  });
  return {
    synonymsByFirstStem: groupBy(synonyms, synonym => [synonym.keys[0]]),
    stems: new Set(synonyms.flatMap(synonym => synonym.keys)),
  };
}

/** The highest impact of any of `tokens`, by document id. */
function collectImpacts(index: InvertedIndex, tokens: Token[]): Map<number, number> {
  const impacts = new Map<number, number>();
  for (const token of tokens) {
    for (const posting of getPostings(index, token)) {
      const id = unpackId(posting);
      impacts.set(id, Math.max(impacts.get(id) ?? 0, unpackImpact(posting)));
    }
  }
  return impacts;
}

/** The documents that hold every word of `synonym`, with the geometric mean of their impacts. */
export function findOccurrences(synonym: Synonym, index: InvertedIndex): Occurrences {
  if (synonym.occurrences) return synonym.occurrences;
  const tokensPerWord = synonym.keys.map(stem => index.vocabulary.findByStem(stem));
  const impactsPerWord = tokensPerWord.map(tokens => collectImpacts(index, tokens));
  const postings: number[] = [];
  for (const id of impactsPerWord[0].keys()) {
    const product = impactsPerWord.reduce((total, impacts) => total * (impacts.get(id) ?? 0), 1);
    const impact = Math.round(product ** (1 / impactsPerWord.length));
    if (impact > 0) postings.push(packPosting(id, impact));
  }
  synonym.occurrences = { tokens: tokensPerWord.flat(), postings: new Uint32Array(postings) };
  return synonym.occurrences;
}

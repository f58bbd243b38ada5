import { splitWords } from '../../domain/folding';
import { MAX_IMPACT, packPosting } from './invertedIndex';
import { splitCompound, type Vocabulary } from './vocabulary';

/**
 * BM25F's parameters per field; `lengthEffect` is its b. Lengths are in words and are constants,
 * not averages, so that a document's impacts stay valid when other documents change.
 */
const FIELDS = [
  { name: 'title', weight: 6, typicalLength: 6, lengthEffect: 0.3 },
  { name: 'summary', weight: 3.5, typicalLength: 30, lengthEffect: 0.3 },
  { name: 'body', weight: 1, typicalLength: 150, lengthEffect: 0.6 },
  { name: 'topics', weight: 0.8, typicalLength: 8, lengthEffect: 0.3 },
  { name: 'names', weight: 1, typicalLength: 4, lengthEffect: 0.3 },
] as const;
/** BM25's k1. */
const SATURATION = 2;
const LINK_TARGET_PATTERN = /\]\([^\s()]*\)/g;

type FieldName = (typeof FIELDS)[number]['name'];

export type Fields = Partial<Record<FieldName, string>>;

/** Link targets are the only words of a Markdown text that the reader does not see. */
export function removeLinkTargets(markdownText: string): string {
  return markdownText.replace(LINK_TARGET_PATTERN, ']');
}

/** Adds the words of `fields` to `vocabulary` and returns one posting per distinct token. */
export function analyzeFields(fields: Fields, vocabulary: Vocabulary): Uint32Array {
  const frequencies = new Map<number, number>();
  const countSpelling = (spelling: string, increment: number): void => {
    const { id } = vocabulary.addSpelling(spelling);
    frequencies.set(id, (frequencies.get(id) ?? 0) + increment);
  };
  for (const { name, weight, typicalLength, lengthEffect } of FIELDS) {
    const words = splitWords(removeLinkTargets(fields[name] ?? ''));
    const increment = weight / (1 - lengthEffect + (lengthEffect * words.length) / typicalLength);
    for (const word of words) {
      countSpelling(word.text, increment);
      for (const part of splitCompound(word.text)) countSpelling(part, increment);
    }
  }

  const postings = new Uint32Array(frequencies.size);
  let index = 0;
  frequencies.forEach((frequency, tokenId) => {
    const impact = Math.ceil((MAX_IMPACT * frequency) / (frequency + SATURATION));
    postings[index++] = packPosting(tokenId, impact);
  });
  return postings;
}

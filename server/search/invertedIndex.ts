import { yieldWhenDue } from './timeSlicing';
import type { Token, Vocabulary } from './vocabulary';

const IMPACT_BITS = 8;
const TOKENS_PER_STEP = 16;

/** An impact, from 1 to this, says how much a token matters in a document. */
export const MAX_IMPACT = (1 << IMPACT_BITS) - 1;

/** Immutable: an update makes a new one. */
export interface InvertedIndex {
  vocabulary: Vocabulary;
  documentIds: number[];
  /** The postings of token N are from `offsets[N]` up to `offsets[N + 1]`. */
  offsets: Uint32Array;
  /** Each is a document id and an impact, packed by `packPosting`. */
  postings: Uint32Array;
}

export interface AnalyzedDocument {
  id: number;
  /** Each is a token id and an impact, packed by `packPosting`. */
  postings: Uint32Array;
}

export function packPosting(id: number, impact: number): number {
  return (id << IMPACT_BITS) | impact;
}

export function unpackId(posting: number): number {
  return posting >>> IMPACT_BITS;
}

export function unpackImpact(posting: number): number {
  return posting & MAX_IMPACT;
}

export function createEmptyIndex(vocabulary: Vocabulary): InvertedIndex {
  return { vocabulary, documentIds: [], offsets: new Uint32Array(1), postings: new Uint32Array() };
}

export function getPostings({ offsets, postings }: InvertedIndex, { id }: Token): Uint32Array {
  // The shared vocabulary can hold tokens that are newer than this index.
  return postings.subarray(offsets[id] ?? 0, offsets[id + 1] ?? 0);
}

/** The ids of the documents of `postings` for which `isSelected` holds 1. */
export function selectDocumentIds(postings: Uint32Array, isSelected: Uint8Array): number[] {
  const ids: number[] = [];
  for (let index = 0; index < postings.length; index++) {
    const id = unpackId(postings[index]);
    if (id < isSelected.length && isSelected[id] === 1) ids.push(id);
  }
  return ids;
}

/** BM25's inverse document frequency, scaled to 0..1 so that indexes of any size compare. */
export function computeRarity(index: InvertedIndex, matchCount: number): number {
  const computeIdf = (count: number): number =>
    Math.log((index.documentIds.length + 1) / (count + 0.5));
  return matchCount <= 1 ? 1 : computeIdf(matchCount) / computeIdf(1);
}

/** Returns an index of the documents of `previous` for which `isKept` holds 1, and of `added`. */
export async function updateIndex(
  previous: InvertedIndex,
  isKept: Uint8Array,
  added: AnalyzedDocument[],
): Promise<InvertedIndex> {
  const { vocabulary } = previous;
  const remainingIds = previous.documentIds.filter(id => isKept[id] === 1);
  if (remainingIds.length === previous.documentIds.length && added.length === 0) return previous;

  async function visitPostings(visit: (tokenId: number, posting: number) => void): Promise<void> {
    for (let tokenId = 0; tokenId < previous.offsets.length - 1; tokenId++) {
      for (let index = previous.offsets[tokenId]; index < previous.offsets[tokenId + 1]; index++) {
        const posting = previous.postings[index];
        if (isKept[unpackId(posting)] === 1) visit(tokenId, posting);
      }
      if (tokenId % TOKENS_PER_STEP === 0) await yieldWhenDue();
    }
    for (const { id, postings } of added) {
      postings.forEach(posting => visit(unpackId(posting), packPosting(id, unpackImpact(posting))));
      await yieldWhenDue();
    }
  }

  // A counting sort by token id.
  const offsets = new Uint32Array(vocabulary.size + 1);
  await visitPostings(tokenId => offsets[tokenId + 1]++);
  for (let index = 1; index < offsets.length; index++) offsets[index] += offsets[index - 1];
  const postings = new Uint32Array(offsets[offsets.length - 1]);
  const cursors = offsets.slice();
  await visitPostings((tokenId, posting) => (postings[cursors[tokenId]++] = posting));

  const documentIds = remainingIds.concat(added.map(document => document.id));
  return { vocabulary, documentIds, offsets, postings };
}

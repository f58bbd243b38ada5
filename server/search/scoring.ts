import { getOrCreate } from '../collections';
import type { Clause } from './clauses';
import { unpackId, unpackImpact } from './invertedIndex';
import type { SearchIndex } from './searchIndex';

/** A sheet that scores less than this share of the best score is noise. */
const MIN_SCORE_RATIO = 0.2;
const ANY_KEYWORD_BIT = 1;
const MAX_CLAUSE_BIT = 30;

export interface Relevance {
  scores: Float32Array;
  /** `ANY_KEYWORD_BIT`, and one bit per keyword that is matched by a likely alternative. */
  keywordMasks: Int32Array;
}

interface Buffers {
  /** Indexed by document id, as is `clauseScores`. */
  documents: Relevance;
  clauseScores: Float32Array;
  sheets: Relevance;
}

/** Reused by every search, because on a large guide they are megabytes of garbage a request. */
const buffersByIndex = new WeakMap<SearchIndex, Buffers>();

function createRelevance(length: number): Relevance {
  return { scores: new Float32Array(length), keywordMasks: new Int32Array(length) };
}

function scoreDocuments(clauses: Clause[], { documents, clauseScores }: Buffers): Relevance {
  const scores = documents.scores.fill(0);
  const keywordMasks = documents.keywordMasks.fill(0);
  for (const [position, { alternatives, isKeyword }] of clauses.entries()) {
    const clauseBit = 1 << Math.min(position + 1, MAX_CLAUSE_BIT);
    clauseScores.fill(0);
    for (const { postings, weight, isLikely } of alternatives) {
      const mask = isKeyword ? ANY_KEYWORD_BIT | (isLikely ? clauseBit : 0) : 0;
      for (let index = 0; index < postings.length; index++) {
        const id = unpackId(postings[index]);
        const score = weight * unpackImpact(postings[index]);
        keywordMasks[id] |= mask;
        if (score <= clauseScores[id]) continue;
        scores[id] += score - clauseScores[id];
        clauseScores[id] = score;
      }
    }
  }
  return { scores, keywordMasks };
}

/**
 * The result is parallel to `index.sheets` and is valid until the next call. A sheet that is not
 * relevant scores 0.
 */
export function scoreSheets(index: SearchIndex, clauses: Clause[]): Relevance {
  const buffers = getOrCreate(buffersByIndex, index, () => ({
    documents: createRelevance(index.corpus.idLimit),
    clauseScores: new Float32Array(index.corpus.idLimit),
    sheets: createRelevance(index.sheets.length),
  }));
  const { scores: scoresById, keywordMasks: masksById } = scoreDocuments(clauses, buffers);
  const { textIds, topicsIds, namesIds } = index.documentIds;
  const scores = buffers.sheets.scores.fill(0);
  const { keywordMasks } = buffers.sheets;
  let bestScore = 0;
  for (let position = 0; position < scores.length; position++) {
    const text = textIds[position];
    const topics = topicsIds[position];
    const names = namesIds[position];
    keywordMasks[position] = masksById[text] | masksById[topics] | masksById[names];
    if (keywordMasks[position] === 0) continue;
    scores[position] = scoresById[text] + scoresById[topics] + scoresById[names];
    bestScore = Math.max(bestScore, scores[position]);
  }
  const minScore = bestScore * MIN_SCORE_RATIO;
  for (let position = 0; position < scores.length; position++) {
    if (scores[position] < minScore) scores[position] = 0;
  }
  return { scores, keywordMasks };
}

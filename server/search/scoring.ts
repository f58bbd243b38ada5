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

/** The result is indexed by document id. */
function scoreDocuments(clauses: Clause[], idLimit: number): Relevance {
  const scores = new Float32Array(idLimit);
  const keywordMasks = new Int32Array(idLimit);
  const clauseScores = new Float32Array(idLimit);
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

/** The result is parallel to `index.sheets`. A sheet that is not relevant scores 0. */
export function scoreSheets(index: SearchIndex, clauses: Clause[]): Relevance {
  const documents = scoreDocuments(clauses, index.corpus.idLimit);
  const scores = new Float32Array(index.sheets.length);
  const keywordMasks = new Int32Array(index.sheets.length);
  let bestScore = 0;
  for (const documentIds of index.documentIdColumns) {
    for (let position = 0; position < documentIds.length; position++) {
      scores[position] += documents.scores[documentIds[position]];
      keywordMasks[position] |= documents.keywordMasks[documentIds[position]];
      if (scores[position] > bestScore && keywordMasks[position] !== 0)
        bestScore = scores[position];
    }
  }
  const minScore = bestScore * MIN_SCORE_RATIO;
  for (let position = 0; position < scores.length; position++) {
    if (scores[position] < minScore || keywordMasks[position] === 0) scores[position] = 0;
  }
  return { scores, keywordMasks };
}

import type { Clause } from './clauses';
import { unpackId, unpackImpact } from './invertedIndex';
import type { IndexedSheet, SearchIndex } from './searchIndex';

/** A sheet that scores less than this share of the best score is noise. */
const MIN_SCORE_RATIO = 0.2;
const ANY_KEYWORD_BIT = 1;
const MAX_CLAUSE_BIT = 30;

export interface Hit {
  sheet: IndexedSheet;
  score: number;
  /** `ANY_KEYWORD_BIT`, and one bit per keyword that the sheet matches by a likely alternative. */
  keywordMask: number;
}

function scoreDocuments(
  clauses: Clause[],
  idLimit: number,
): { scores: Float32Array; keywordMasks: Int32Array } {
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

/** The relevant sheets, in no particular order. */
export function findHits({ sheets, corpus }: SearchIndex, clauses: Clause[]): Hit[] {
  const { scores, keywordMasks } = scoreDocuments(clauses, corpus.idLimit);
  const hits: Hit[] = [];
  let minScore = 0;
  for (const sheet of sheets) {
    const { textDocumentId: text, topicsDocumentId: topics, namesDocumentId: names } = sheet;
    const keywordMask = keywordMasks[text] | keywordMasks[topics] | keywordMasks[names];
    const score = scores[text] + scores[topics] + scores[names];
    if (keywordMask === 0 || score < minScore) continue;
    hits.push({ sheet, score, keywordMask });
    minScore = Math.max(minScore, score * MIN_SCORE_RATIO);
  }
  return hits.filter(hit => hit.score >= minScore);
}

import type { TextRange } from '../../domain/api';
import { splitWords } from '../../domain/folding';
import type { Alternative, Clause } from './clauses';
import { selectDocumentIds } from './invertedIndex';

/** Enough to see the letter behind an apostrophe or behind stacked vowel marks. */
const BOUNDARY_CONTEXT_LENGTH = 3;

/** For each of `documentIds`, the spellings of the words by which it matches a keyword. */
export function collectMatchedSpellings(
  clauses: Clause[],
  documentIds: number[],
): Map<number, Set<string>> {
  const spellingsById = new Map(documentIds.map(id => [id, new Set<string>()]));
  const isSelected = new Uint8Array(Math.max(0, ...documentIds) + 1);
  for (const id of documentIds) isSelected[id] = 1;

  for (const { alternatives } of clauses.filter(clause => clause.isKeyword)) {
    const likelyIds = new Set<number>();
    for (const { tokens, postings, isLikely } of alternatives.toSorted(compareLikelyFirst)) {
      for (const id of selectDocumentIds(postings, isSelected)) {
        if (isLikely) likelyIds.add(id);
        else if (likelyIds.has(id)) continue;
        for (const token of tokens) {
          for (const spelling of token.spellings) spellingsById.get(id)?.add(spelling);
        }
      }
    }
  }
  return spellingsById;
}

function compareLikelyFirst(a: Alternative, b: Alternative): number {
  return Number(b.isLikely) - Number(a.isLikely);
}

function isWholeWord(text: string, { start, end }: TextRange): boolean {
  const offset = Math.max(0, start - BOUNDARY_CONTEXT_LENGTH);
  return splitWords(text.slice(offset, end + BOUNDARY_CONTEXT_LENGTH)).some(
    word => word.start + offset === start && word.end + offset === end,
  );
}

/** Looks for the few `spellings`, which is much faster than folding every word of `text`. */
export function findHighlights(text: string, spellings: ReadonlySet<string>): TextRange[] {
  const ranges: TextRange[] = [];
  for (const spelling of spellings) {
    let start = text.indexOf(spelling);
    while (start !== -1) {
      const range = { start, end: start + spelling.length };
      if (isWholeWord(text, range)) ranges.push(range);
      start = text.indexOf(spelling, range.end);
    }
  }
  return ranges.sort((a, b) => a.start - b.start);
}

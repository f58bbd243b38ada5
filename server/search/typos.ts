const ONE_TYPO_MIN_LENGTH = 4;
const TWO_TYPOS_MIN_LENGTH = 8;

/** A word with a digit gets none: 115 and 116, or 2025 and 2026, are different things. */
export function getTypoBudget(word: string): number {
  if (word.length < ONE_TYPO_MIN_LENGTH || /\d/.test(word)) return 0;
  return word.length < TWO_TYPOS_MIN_LENGTH ? 1 : 2;
}

/**
 * Counts the insertions, deletions, substitutions and swaps of neighbours that turn `typed` into
 * `word`. Returns `budget + 1` for any larger count.
 */
export function countTypos(
  typed: string,
  word: string,
  budget: number,
  typedIndex: number = 0,
  wordIndex: number = 0,
): number {
  while (typedIndex < typed.length && typed.charCodeAt(typedIndex) === word.charCodeAt(wordIndex)) {
    typedIndex++;
    wordIndex++;
  }
  const typedRest = typed.length - typedIndex;
  const wordRest = word.length - wordIndex;
  if (Math.abs(typedRest - wordRest) > budget) return budget + 1;
  if (typedRest === 0 || wordRest === 0) return typedRest + wordRest;
  if (budget === 0) return 1;

  const isSwap =
    typed.charCodeAt(typedIndex) === word.charCodeAt(wordIndex + 1) &&
    typed.charCodeAt(typedIndex + 1) === word.charCodeAt(wordIndex);
  const restCount = Math.min(
    countTypos(typed, word, budget - 1, typedIndex + 1, wordIndex + 1),
    countTypos(typed, word, budget - 1, typedIndex + 1, wordIndex),
    countTypos(typed, word, budget - 1, typedIndex, wordIndex + 1),
    isSwap ? countTypos(typed, word, budget - 1, typedIndex + 2, wordIndex + 2) : budget,
  );
  return 1 + restCount;
}

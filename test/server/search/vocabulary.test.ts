import fc from 'fast-check';
import { Vocabulary } from '../../../server/search/vocabulary';

/** The textbook table for the optimal string alignment distance. */
function computeDistance(a, b) {
  const table = Array.from({ length: a.length + 1 }, (_, i) =>
    Array.from({ length: b.length + 1 }, (_, j) => i + j),
  );
  for (let i = 1; i <= a.length; i++) {
    for (let j = 1; j <= b.length; j++) {
      const isSwap = i > 1 && j > 1 && a[i - 1] === b[j - 2] && a[i - 2] === b[j - 1];
      table[i][j] = Math.min(
        table[i - 1][j] + 1,
        table[i][j - 1] + 1,
        table[i - 1][j - 1] + Number(a[i - 1] !== b[j - 1]),
        isSwap ? table[i - 2][j - 2] + 1 : Infinity,
      );
    }
  }
  return table[a.length][b.length];
}

test('findCorrections gives a word exactly when it is within the budget', () => {
  const word = fc.stringMatching(/^[abcd]{1,7}$/);
  fc.assert(
    fc.property(word, word, fc.constantFrom(1, 2), (indexed, typed, budget) => {
      const vocabulary = new Vocabulary('fr');
      vocabulary.addSpelling(indexed);
      const distance = computeDistance(typed, indexed);
      const typoCounts = vocabulary.findCorrections(typed, budget).map(match => match.typoCount);
      expect(typoCounts).toEqual(distance >= 1 && distance <= budget ? [distance] : []);
    }),
    { seed: 4, numRuns: 5000 },
  );
});

import type { TextRange } from '../../domain/api';
import { splitWords } from '../../domain/folding';
import type { LocalizedText } from '../../domain/localize';
import type { Alternative } from './clauses';
import type { Corpus } from './corpus';
import { splitCompound } from './vocabulary';

export type Highlighter = (text: LocalizedText) => TextRange[];

/** Returns a function that finds the whole words of an indexed text that match `alternatives`. */
export function createHighlighter(corpus: Corpus, alternatives: Alternative[]): Highlighter {
  const matchedTexts = new Set<string | undefined>();
  for (const { tokens } of alternatives) {
    for (const token of tokens) matchedTexts.add(token.text);
  }
  return ({ text, lang }) => {
    const { vocabulary } = corpus.indexes[lang];
    const isMatch = (spelling: string): boolean =>
      matchedTexts.has(vocabulary.findBySpelling(spelling)?.text);
    return splitWords(text)
      .filter(word => isMatch(word.text) || splitCompound(word.text).some(isMatch))
      .map(({ start, end }) => ({ start, end }));
  };
}

import { foldText, splitWords } from '../../domain/folding';
import type { Language } from '../../domain/languages';
import { getPostings, type InvertedIndex } from './invertedIndex';
import type { SearchIndex } from './searchIndex';
import { isLatinWord, stemWord } from './stemming';
import { isStopWord } from './stopWords';
import { getTypoBudget } from './typos';
import { splitCompound, type Token } from './vocabulary';

/** Below this length, the neighbours of a real word are other real words: wife, life. */
const MIN_DOUBTFUL_CORRECTION_LENGTH = 6;
/** Words that share this many first letters mostly share a root: register, registration. */
const ROOT_LENGTH = 6;
const MIN_SENTENCE_WORD_COUNT = 5;

export type VariantKind =
  'exact' | 'inflection' | 'derivation' | 'completion' | 'oneTypo' | 'twoTypos';

/** An indexed word that a typed word can stand for. */
export interface Variant {
  kind: VariantKind;
  token: Token;
  index: InvertedIndex;
  /** Empty for a word that only the synonyms or the glossary have. */
  postings: Uint32Array;
}

export interface QueryWord {
  spelling: string;
  /** Folded. */
  text: string;
  isStopWord: boolean;
  /** Whether the texts or the synonyms have the word as typed. */
  isKnown: boolean;
  /** In the user's language and in French. */
  variants: Variant[];
  /** Among organisers and towns. */
  nameVariants: Variant[];
}

function createVariant(index: InvertedIndex, token: Token, kind: VariantKind): Variant {
  return { kind, token, index, postings: getPostings(index, token) };
}

function findExact(index: InvertedIndex, text: string): Variant[] {
  const token = index.vocabulary.findByText(text);
  return token ? [createVariant(index, token, 'exact')] : [];
}

function findInflections(index: InvertedIndex, spelling: string, text: string): Variant[] {
  const { vocabulary } = index;
  const exactToken = vocabulary.findByText(text);
  // The indexed spelling has the accents that the stemmer needs and that the user may omit.
  return vocabulary
    .findByStem(exactToken?.stem ?? stemWord(spelling, vocabulary.lang))
    .filter(token => token !== exactToken)
    .map(token => createVariant(index, token, 'inflection'));
}

function findCompletions(index: InvertedIndex, text: string): Variant[] {
  return index.vocabulary
    .findCompletions(text)
    .map(token => createVariant(index, token, 'completion'));
}

function findDerivations(index: InvertedIndex, text: string): Variant[] {
  if (text.length < ROOT_LENGTH) return [];
  return index.vocabulary
    .findCompletions(text.slice(0, ROOT_LENGTH))
    .filter(token => token.text !== text)
    .map(token => createVariant(index, token, 'derivation'));
}

/** Never gives a word that tolerates no typo itself: "asdf" is not SDF. */
function findCorrections(index: InvertedIndex, text: string, budget: number): Variant[] {
  return index.vocabulary
    .findCorrections(text, budget)
    .filter(({ token }) => getTypoBudget(token.text) > 0)
    .map(({ token, typoCount }) =>
      createVariant(index, token, typoCount === 1 ? 'oneTypo' : 'twoTypos'),
    );
}

function expandWord(
  { corpus, thesauri }: SearchIndex,
  spelling: string,
  lang: Language,
  { isLast, isInSentence }: { isLast: boolean; isInSentence: boolean },
): QueryWord {
  const text = foldText(spelling, lang);
  const isStop = isStopWord(text, lang);
  const isPrefix = isLast && text.length > 1;
  const isLong = text.length >= MIN_DOUBTFUL_CORRECTION_LENGTH;
  const languages: Language[] = lang !== 'fr' && isLatinWord(text) ? [lang, 'fr'] : [lang];
  const knownLanguage = languages.find(language =>
    findExact(corpus.indexes[language], text).some(
      ({ token, postings }) => postings.length > 0 || thesauri[language].stems.has(token.stem),
    ),
  );
  const isKnown = knownLanguage !== undefined;
  // A known word can be a typo for another, which matters only when few other words carry the query.
  const knownWordBudget = isLong && !isInSentence ? 1 : 0;
  const typoBudget = Math.min(getTypoBudget(text), isKnown ? knownWordBudget : Infinity);

  const variants = languages.flatMap(language => {
    const index = corpus.indexes[language];
    // An English word is not the start or the misspelling of a French one: car, carte.
    if (knownLanguage === 'en' && language === 'fr') return findExact(index, text);
    return findExact(index, text).concat(
      isStop ? [] : findInflections(index, spelling, text),
      isInSentence && !isStop ? findDerivations(index, text) : [],
      isPrefix ? findCompletions(index, text) : [],
      isStop ? [] : findCorrections(index, text, typoBudget),
    );
  });

  const { names } = corpus.indexes;
  const nameVariants = findExact(names, text);
  if (variants.length === 0 && nameVariants.length === 0) {
    if (isPrefix) nameVariants.push(...findCompletions(names, text));
    if (isLong) nameVariants.push(...findCorrections(names, text, typoBudget));
  }
  return { spelling, text, isStopWord: isStop, isKnown, variants, nameVariants };
}

export function isSentence(wordCount: number): boolean {
  return wordCount >= MIN_SENTENCE_WORD_COUNT;
}

export function parseQuery(index: SearchIndex, query: string, lang: Language): QueryWord[] {
  const { vocabulary } = index.corpus.indexes[lang];
  const spellings = splitWords(query).flatMap(({ text }) => {
    const parts = splitCompound(text);
    return parts.length === 0 || vocabulary.findByText(foldText(text, lang)) ? [text] : parts;
  });
  const isInSentence = isSentence(spellings.length);
  return spellings.map((spelling, position) =>
    expandWord(index, spelling, lang, { isLast: position === spellings.length - 1, isInSentence }),
  );
}

/** No word is known and most resemble none, so the few resemblances are accidents. */
export function isNonsense(words: QueryWord[]): boolean {
  const keywords = words.filter(word => !word.isStopWord);
  const isExact = (word: QueryWord): boolean =>
    word.isKnown ||
    word.nameVariants[0]?.kind === 'exact' ||
    word.variants.some(variant => variant.kind === 'inflection');
  const unmatched = keywords.filter(word => word.variants.length + word.nameVariants.length === 0);
  return !keywords.some(isExact) && unmatched.length > keywords.length / 2;
}

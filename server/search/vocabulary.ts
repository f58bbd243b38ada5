import { foldText } from '../../domain/folding';
import type { Language } from '../../domain/languages';
import { getOrCreate } from '../collections';
import { stemWord } from './stemming';
import { isStopWord } from './stopWords';
import { countTypos } from './typos';

const ZERO_WIDTH_NON_JOINER = '\u200c';
const LETTER_MASK_BITS = 31;
/** Tokens are listed under their first letters, for completion. */
const HEAD_LENGTH = 3;

/** One folded form, shared by every spelling that folds to it. */
export interface Token {
  id: number;
  text: string;
  stem: string;
  isStopWord: boolean;
  /** The words to highlight for it, as the texts write them. Includes its compounds. */
  spellings: string[];
}

/** The tokens of one length. Their masks are in a parallel array, which is fast to scan. */
interface LengthBucket {
  tokens: Token[];
  letterMasks: number[];
}

/** One bit per letter of `text`. A typo removes at most one bit and adds at most one. */
function computeLetterMask(text: string): number {
  let mask = 0;
  for (const letter of text) mask |= 1 << (letter.charCodeAt(0) % LETTER_MASK_BITS);
  return mask;
}

/** Whether each mask has at most `budget` bits that the other lacks. */
function areMasksClose(a: number, b: number, budget: number): boolean {
  let missing = a & ~b;
  let extra = b & ~a;
  for (let count = 0; count < budget; count++) {
    missing &= missing - 1;
    extra &= extra - 1;
  }
  return (missing | extra) === 0;
}

/** The parts of a Persian or Pashto compound, which people also type with a space. */
export function splitCompound(spelling: string): string[] {
  if (!spelling.includes(ZERO_WIDTH_NON_JOINER)) return [];
  return spelling.split(ZERO_WIDTH_NON_JOINER).filter(part => part !== '');
}

/** Only grows, so that an index and its successor can share it while the successor is built. */
export class Vocabulary {
  readonly lang: Language;
  private readonly tokensBySpelling = new Map<string, Token>();
  private readonly tokensByText = new Map<string, Token>();
  private readonly tokensByStem = new Map<string, Token[]>();
  private readonly tokensByHead = new Map<string, Token[]>();
  private readonly bucketsByLength = new Map<number, LengthBucket>();

  constructor(lang: Language) {
    this.lang = lang;
  }

  get size(): number {
    return this.tokensByText.size;
  }

  addSpelling(spelling: string): Token {
    const knownToken = this.tokensBySpelling.get(spelling);
    if (knownToken) return knownToken;

    // A substring keeps its whole source text alive in V8; a copy does not.
    const copy = Buffer.from(spelling).toString();
    const foldedCopy = foldText(copy, this.lang);
    const text = foldedCopy === copy ? copy : foldedCopy;
    const stem = stemWord(copy, this.lang);
    const token = getOrCreate(this.tokensByText, text, () => this.createToken(text, stem));
    const inflections = this.findByStem(stem);
    if (!inflections.includes(token)) this.tokensByStem.set(stem, inflections.concat(token));
    this.tokensBySpelling.set(copy, token);
    for (const owner of [token, ...splitCompound(copy).map(part => this.addSpelling(part))]) {
      // Unlike push, concat reserves no spare capacity.
      owner.spellings = owner.spellings.concat(copy);
    }
    return token;
  }

  findByText(foldedText: string): Token | undefined {
    return this.tokensByText.get(foldedText);
  }

  findByStem(stem: string): Token[] {
    return this.tokensByStem.get(stem) ?? [];
  }

  /** The tokens that start with `prefix` and are longer. */
  findCompletions(prefix: string): Token[] {
    const heads =
      prefix.length >= HEAD_LENGTH
        ? [prefix.slice(0, HEAD_LENGTH)]
        : [...this.tokensByHead.keys()].filter(head => head.startsWith(prefix));
    return heads.flatMap(head =>
      (this.tokensByHead.get(head) ?? []).filter(
        ({ text }) => text.length > prefix.length && text.startsWith(prefix),
      ),
    );
  }

  /** The tokens that are between 1 and `budget` typos away from `typed`. */
  findCorrections(typed: string, budget: number): { token: Token; typoCount: number }[] {
    if (budget === 0) return [];
    const mask = computeLetterMask(typed);
    const corrections = [];
    for (const [length, { tokens, letterMasks }] of this.bucketsByLength) {
      if (Math.abs(length - typed.length) > budget) continue;
      for (let index = 0; index < letterMasks.length; index++) {
        if (!areMasksClose(mask, letterMasks[index], budget)) continue;
        const token = tokens[index];
        const typoCount = countTypos(typed, token.text, budget);
        if (typoCount > 0 && typoCount <= budget) corrections.push({ token, typoCount });
      }
    }
    return corrections;
  }

  private createToken(text: string, stem: string): Token {
    const token = {
      id: this.size,
      text,
      stem,
      isStopWord: isStopWord(text, this.lang),
      spellings: [],
    };
    const bucket = getOrCreate(this.bucketsByLength, text.length, () => ({
      tokens: [],
      letterMasks: [],
    }));
    getOrCreate(this.tokensByHead, text.slice(0, HEAD_LENGTH), () => []).push(token);
    bucket.tokens.push(token);
    bucket.letterMasks.push(computeLetterMask(text));
    return token;
  }
}

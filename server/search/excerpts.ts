import type { TextRange } from '../../domain/api';
import type { LocalizedText } from '../../domain/localize';
import { extractPlainText, markdown } from '../../domain/markdown';
import { removeLinkTargets } from './fields';
import { findHighlights } from './highlights';

const EXCERPT_LENGTH = 140;
/** How much text precedes the first match when the start of the passage is cut. */
const LEAD_LENGTH = 30;
const ELLIPSIS = '…';
/** A line without any of these is already plain text, and parsing is the slowest step here. */
const MARKUP_PATTERN = /^[-+#>\d]|[*_`~[<&\\]/;

export interface Passage extends LocalizedText {
  matches: TextRange[];
}

export function highlightPassage(
  { text, lang }: LocalizedText,
  spellings: ReadonlySet<string>,
): Passage {
  return { text, lang, matches: findHighlights(text, spellings) };
}

/** The line of a Markdown `body` that has the most distinct matches, as plain text. */
export function findBestLine(body: LocalizedText, spellings: ReadonlySet<string>): Passage {
  let best = { line: '', matchCount: 0 };
  for (const line of body.text.split('\n')) {
    const text = removeLinkTargets(line);
    const words = findHighlights(text, spellings).map(({ start, end }) => text.slice(start, end));
    const matchCount = new Set(words).size;
    if (matchCount > best.matchCount) best = { line, matchCount };
  }
  const line = best.line.trim();
  const text = MARKUP_PATTERN.test(line) ? extractPlainText(markdown.parse(line, {})) : line;
  return highlightPassage({ text, lang: body.lang }, spellings);
}

/** Cuts `passage` at spaces, around its first match. */
export function shortenPassage(passage: Passage): Passage {
  const { text, lang, matches } = passage;
  if (text.length <= EXCERPT_LENGTH) return passage;

  const firstMatch = matches[0] ?? { start: 0, end: 0 };
  const startsLate = firstMatch.end > EXCERPT_LENGTH / 2;
  const start = startsLate ? text.lastIndexOf(' ', firstMatch.start - LEAD_LENGTH) + 1 : 0;
  const nextSpace = text.indexOf(' ', Math.max(start + EXCERPT_LENGTH, firstMatch.end));
  const end = nextSpace === -1 ? text.length : nextSpace;

  const opening = start > 0 ? ELLIPSIS : '';
  const closing = end < text.length && text[end - 1] !== '.' ? ELLIPSIS : '';
  const shift = opening.length - start;
  return {
    text: opening + text.slice(start, end) + closing,
    lang,
    matches: matches
      .filter(match => match.end <= end)
      .map(match => ({ start: match.start + shift, end: match.end + shift })),
  };
}

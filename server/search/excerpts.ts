import type { TextRange } from '../../domain/api';
import { splitWords } from '../../domain/folding';
import type { LocalizedText } from '../../domain/localize';
import { extractPlainText, markdown } from '../../domain/markdown';
import { removeLinkTargets } from './fields';
import type { Highlighter } from './highlights';

const EXCERPT_LENGTH = 160;
/** How much text precedes the first match when the start of the passage is cut. */
const LEAD_LENGTH = 40;
const ELLIPSIS = '…';

export interface Passage extends LocalizedText {
  matches: TextRange[];
}

export function highlightPassage({ text, lang }: LocalizedText, highlight: Highlighter): Passage {
  return { text, lang, matches: highlight({ text, lang }) };
}

/** The line of a Markdown `body` that has the most distinct matches, as plain text. */
export function findBestLine(body: LocalizedText, highlight: Highlighter): Passage {
  const { lang } = body;
  let best = { line: '', matchCount: 0 };
  for (const line of body.text.split('\n')) {
    const text = removeLinkTargets(line);
    const matchedWords = highlight({ text, lang }).map(({ start, end }) => text.slice(start, end));
    const matchCount = new Set(matchedWords).size;
    if (matchCount > best.matchCount) best = { line, matchCount };
  }
  const text = extractPlainText(markdown.parse(best.line.trim(), {}));
  return highlightPassage({ text, lang }, highlight);
}

/** Cuts `passage` between words, around its first match. */
export function shortenPassage(passage: Passage): Passage {
  const { text, lang, matches } = passage;
  if (text.length <= EXCERPT_LENGTH) return passage;

  const firstMatch = matches[0] ?? { start: 0, end: 0 };
  const words = splitWords(text);
  const minStart = firstMatch.end <= EXCERPT_LENGTH / 2 ? 0 : firstMatch.start - LEAD_LENGTH;
  const start = minStart <= 0 ? 0 : (words.find(word => word.start >= minStart)?.start ?? 0);
  const maxEnd = Math.max(start + EXCERPT_LENGTH, firstMatch.end);
  const end =
    maxEnd >= text.length ? text.length : (words.findLast(word => word.end <= maxEnd)?.end ?? 0);

  const opening = start > 0 ? ELLIPSIS : '';
  const shift = opening.length - start;
  return {
    text: opening + text.slice(start, end) + (end < text.length ? ELLIPSIS : ''),
    lang,
    matches: matches
      .filter(match => match.end <= end)
      .map(match => ({ start: match.start + shift, end: match.end + shift })),
  };
}

import { getDirection, type Language } from './languages';

const LEFT_TO_RIGHT_ISOLATE = '\u2066';
const POP_DIRECTIONAL_ISOLATE = '\u2069';
const DIRECTION_MARKS = { ltr: '\u200e', rtl: '\u200f' } as const;

/** Body of a regular-expression character class: the digits and letters used in French. */
export const LATIN_ALPHANUMERIC = '0-9A-Za-zÀ-ÖØ-öø-ÿŒœŸ';

const LATIN_WORD = `[${LATIN_ALPHANUMERIC}]+`;
// A full stop followed by a space ends the run, unless it closes one of an address's abbreviations.
const ABBREVIATION_END = '(?<= (?:[Aa]v|[Bb]d|[Pp]l|[Bb]ât))[.] ';
const WORD_SEPARATOR = `(?:${ABBREVIATION_END}| [-–] |,?[ \u00a0\u202f]|[-–'’.,:/@_?=&#%+]+)`;
const LATIN_RUN_PATTERN = new RegExp(`\\+?${LATIN_WORD}(?:${WORD_SEPARATOR}${LATIN_WORD})*`, 'g');

export function isolateLeftToRight(text: string): string {
  return LEFT_TO_RIGHT_ISOLATE + text + POP_DIRECTIONAL_ISOLATE;
}

/**
 * In right-to-left text, isolates each Latin run that mixes digits with other characters.
 * Otherwise the bidirectional algorithm reverses the groups of a phone number and moves a house
 * number behind its street.
 */
export function isolateNumberRuns(text: string, lang: Language): string {
  if (getDirection(lang) === 'ltr') return text;
  return text.replace(LATIN_RUN_PATTERN, run => {
    const needsIsolation = /\d/.test(run) && /\D/.test(run);
    return needsIsolation ? isolateLeftToRight(run) : run;
  });
}

/**
 * The invisible character that sets a paragraph's direction where the renderer takes it from the
 * first strong letter, as Android and messaging apps do.
 */
export function getDirectionMark(lang: Language): string {
  return DIRECTION_MARKS[getDirection(lang)];
}

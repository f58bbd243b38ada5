import { isolateNumberRuns } from './bidi';
import type { Language } from './languages';

const NO_BREAK_SPACE = '\u00a0';

/** Prepares plain text for display: numbers keep their order, and punctuation stays with its word. */
export function applyTypography(text: string, lang: Language): string {
  return isolateNumberRuns(text.replace(/ (?=[:;?!»])|(?<=«) /g, NO_BREAK_SPACE), lang);
}

import { type Language, LANGUAGES } from '../../domain/languages';

/** ISO 639-2 and 639-3 codes, which some Android speech engines report. `prs` is Dari. */
const THREE_LETTER_CODES: Record<Language, string[]> = {
  fr: ['fra'],
  en: ['eng'],
  uk: ['ukr'],
  ar: ['ara'],
  ps: ['pus'],
  fa: ['fas', 'prs'],
  ti: ['tir'],
  ru: ['rus'],
};

/** The app language that a tag such as `fa-AF` or `fra_FRA` names, if any. */
export function parseLanguageTag(languageTag: string): Language | undefined {
  const [code] = languageTag.toLowerCase().split(/[-_]/);
  return LANGUAGES.find(lang => lang === code || THREE_LETTER_CODES[lang].includes(code));
}

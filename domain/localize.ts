import type { Names, Sheet } from './content';
import { parseTimestamp } from './dates';
import { type Language, LANGUAGES } from './languages';

/** A text with the language it is actually in, which decides its direction and font. */
export interface LocalizedText {
  text: string;
  lang: Language;
}

export type TranslationNotice = 'untranslated' | 'outdated' | 'machine';

type Translations = Sheet['translations'];
type TextField = 'title' | 'summary' | 'body';

const TEXT_FIELDS: TextField[] = ['title', 'summary', 'body'];
const MILLISECONDS_PER_DAY = 86_400_000;

/** The language fallback: `lang`, then French. */
export function localize(texts: Names, lang: Language): LocalizedText {
  const text = texts[lang];
  return text?.trim() ? { text, lang } : { text: texts.fr, lang: 'fr' };
}

/** One field of a sheet in every language that has it. */
export function collectField(translations: Translations, field: TextField): Names {
  const texts: Names = { fr: translations.fr[field] };
  for (const lang of LANGUAGES) {
    const text = translations[lang]?.[field];
    if (text) texts[lang] = text;
  }
  return texts;
}

export function localizeField(
  translations: Translations,
  field: TextField,
  lang: Language,
): LocalizedText {
  return localize(collectField(translations, field), lang);
}

export function isTranslationOutdated(translations: Translations, lang: Language): boolean {
  const translatedAt = translations[lang]?.translatedAt;
  if (!translatedAt) return false;
  // A date with no time covers its whole day, so it is not older than a French edit of that day.
  const toleranceMs = translatedAt.includes('T') ? 0 : MILLISECONDS_PER_DAY - 1;
  return parseTimestamp(translatedAt) + toleranceMs < parseTimestamp(translations.fr.translatedAt);
}

/** What a reader must be told about the text shown in `lang`, with the French beside it or not. */
export function listTranslationNotices(
  translations: Translations,
  lang: Language,
  includesFrench: boolean,
): TranslationNotice[] {
  const shownLanguages = TEXT_FIELDS.map(field => localizeField(translations, field, lang))
    .filter(({ text }) => text !== '')
    .map(localized => localized.lang);
  const notices: TranslationNotice[] = [];
  if (shownLanguages.some(shownLanguage => shownLanguage !== lang)) notices.push('untranslated');
  if (shownLanguages.includes(lang) && isTranslationOutdated(translations, lang)) {
    notices.push('outdated');
  }
  if (includesFrench) shownLanguages.push('fr');
  if (shownLanguages.some(shownLanguage => translations[shownLanguage]?.origin === 'machine')) {
    notices.push('machine');
  }
  return notices;
}

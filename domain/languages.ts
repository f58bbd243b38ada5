export const LANGUAGES = ['fr', 'en', 'uk', 'ar', 'ps', 'fa', 'ti', 'ru'] as const;

export type Language = (typeof LANGUAGES)[number];
export type Direction = 'ltr' | 'rtl';

/** Each language's name in its own script. */
export const NATIVE_LANGUAGE_NAMES: Record<Language, string> = {
  fr: 'Français',
  en: 'English',
  uk: 'Українська',
  ar: 'العربية',
  ps: 'پښتو',
  fa: 'فارسی / دری',
  ti: 'ትግርኛ',
  ru: 'Русский',
};

const RIGHT_TO_LEFT_LANGUAGES: readonly Language[] = ['ar', 'ps', 'fa'];

export function getDirection(language: Language): Direction {
  return RIGHT_TO_LEFT_LANGUAGES.includes(language) ? 'rtl' : 'ltr';
}

export function isLanguage(value: unknown): value is Language {
  return LANGUAGES.includes(value as Language);
}

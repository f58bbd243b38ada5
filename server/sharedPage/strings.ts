import { createInstance, type ParseKeys } from 'i18next';
import ar from '../../assets/strings/ar.json';
import en from '../../assets/strings/en.json';
import fa from '../../assets/strings/fa.json';
import fr from '../../assets/strings/fr.json';
import ps from '../../assets/strings/ps.json';
import ru from '../../assets/strings/ru.json';
import ti from '../../assets/strings/ti.json';
import uk from '../../assets/strings/uk.json';
import type { Names } from '../../domain/content';
import type { Language } from '../../domain/languages';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof fr };
  }
}

export type StringKey = ParseKeys;

const STRINGS: Record<Language, object> = { fr, en, uk, ar, ps, fa, ti, ru };

const i18n = createInstance();
i18n.init({
  fallbackLng: 'fr',
  initAsync: false,
  resources: Object.fromEntries(
    Object.entries(STRINGS).map(([lang, translation]) => [lang, { translation }]),
  ),
  // The `html` tag escapes the whole string.
  interpolation: { escapeValue: false },
});

export function translateString(key: StringKey, lang: Language, replace?: object): string {
  return i18n.t(key, { lng: lang, replace });
}

/** An interface string in `lang` and in French. */
export function translatePair(key: StringKey, lang: Language): Names {
  return { [lang]: translateString(key, lang), fr: translateString(key, 'fr') };
}

// Hermes has no Intl.PluralRules.
import 'intl-pluralrules';
import { createInstance, type i18n, type ParseKeys } from 'i18next';
import ar from '../../assets/strings/ar.json';
import en from '../../assets/strings/en.json';
import fa from '../../assets/strings/fa.json';
import fr from '../../assets/strings/fr.json';
import ps from '../../assets/strings/ps.json';
import ru from '../../assets/strings/ru.json';
import ti from '../../assets/strings/ti.json';
import uk from '../../assets/strings/uk.json';
import type { Language } from '../../domain/languages';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof fr };
  }
}

export type StringKey = ParseKeys;

const STRINGS: Record<Language, object> = { fr, en, uk, ar, ps, fa, ti, ru };

const instances: Partial<Record<Language, i18n>> = {};

function createI18n(language: Language): i18n {
  const instance = createInstance();
  instance.init({
    lng: language,
    fallbackLng: 'fr',
    initAsync: false,
    resources: Object.fromEntries(
      Object.entries(STRINGS).map(([lang, translation]) => [lang, { translation }]),
    ),
    // React Native renders strings as text, so HTML escaping would show as entities.
    interpolation: { escapeValue: false },
  });
  return instance;
}

/** One instance for each language, because two parts of the app can be in different ones. */
export function getI18n(language: Language): i18n {
  return (instances[language] ??= createI18n(language));
}

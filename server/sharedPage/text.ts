import { applyTypography } from '../../domain/typography';
import type { Names } from '../../domain/content';
import { getDirection, type Language } from '../../domain/languages';
import { localize, type LocalizedText } from '../../domain/localize';
import { html, type Html } from './html';
import { type StringKey, translatePair } from './strings';

export function renderLanguageAttributes(lang: Language): Html {
  return html`lang="${lang}" dir="${getDirection(lang)}"`;
}

/** Plain text in the direction and font of its own language. */
export function renderText({ text, lang }: LocalizedText, className = 'text'): Html {
  const content = applyTypography(text, lang);
  return html`<span class="${className}" ${renderLanguageAttributes(lang)}>${content}</span>`;
}

/** Plain text in `lang` followed by the French, or the French alone when it has no translation. */
export function renderTextPair(texts: Names, lang: Language): Html {
  const localized = localize(texts, lang);
  if (localized.lang === 'fr' || texts.fr === '') return renderText(localized);
  return html`${renderText(localized)} ${renderText(localize(texts, 'fr'), 'french')}`;
}

export function renderStringPair(key: StringKey, lang: Language): Html {
  return renderTextPair(translatePair(key, lang), lang);
}

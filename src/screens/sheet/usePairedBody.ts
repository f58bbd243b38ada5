import { useMemo } from 'react';
import type { Sheet, Term } from '../../../domain/content';
import { createTermMatcher } from '../../../domain/glossary';
import type { Language } from '../../../domain/languages';
import { isTranslationOutdated, localizeField } from '../../../domain/localize';
import { parseMarkdown } from '../../../domain/markdown';
import { listRows, type PairedBody, pairSections } from '../../../domain/pairing';
import { splitSections } from '../../../domain/sections';

export interface LocalizedBody extends PairedBody {
  /** The language of the rows' own blocks: French when the body is not translated. */
  lang: Language;
}

/** Each language is parsed once, so that toggling the French re-renders no block of the other. */
export function usePairedBody(
  { translations }: Sheet,
  language: Language,
  showsFrench: boolean,
  terms: Term[] | undefined,
): LocalizedBody {
  const { text, lang } = localizeField(translations, 'body', language);
  const frenchText = translations.fr.body;
  const isOutdated = isTranslationOutdated(translations, lang);

  const matchTerms = useMemo(() => createTermMatcher(terms ?? []), [terms]);
  const sections = useMemo(
    () => splitSections(parseMarkdown({ text, lang }, matchTerms)),
    [text, lang, matchTerms],
  );
  const frenchSections = useMemo(
    () => splitSections(parseMarkdown({ text: frenchText, lang: 'fr' }, matchTerms)),
    [frenchText, matchTerms],
  );

  return useMemo(() => {
    if (!showsFrench || lang === 'fr')
      return { lang, granularity: 'block', rows: listRows(sections) };
    return { lang, ...pairSections(sections, frenchSections, isOutdated) };
  }, [showsFrench, lang, sections, frenchSections, isOutdated]);
}

import type { Sheet } from '../../domain/content';
import type { Language } from '../../domain/languages';
import { type LocalizedText, localizeField } from '../../domain/localize';
import { extractPlainText, parseMarkdown } from '../../domain/markdown';
import { splitSections } from '../../domain/sections';

export interface SpeechSegment extends LocalizedText {
  /** Undefined for the title and the summary. */
  sectionIndex?: number;
}

const ISOLATE_CHARACTERS = /[\u2066\u2069]/g;

/** The plain texts to read aloud: the whole sheet, or its body from `firstSectionIndex` on. */
export function listSpeechSegments(
  { translations }: Sheet,
  lang: Language,
  firstSectionIndex?: number,
): SpeechSegment[] {
  const body = localizeField(translations, 'body', lang);
  const sections = splitSections(parseMarkdown(body)).map((section, sectionIndex) => ({
    text: extractPlainText(section.flatMap(block => block.tokens)).replace(ISOLATE_CHARACTERS, ''),
    lang: body.lang,
    sectionIndex,
  }));
  const introduction = [
    localizeField(translations, 'title', lang),
    localizeField(translations, 'summary', lang),
  ];
  const segments =
    firstSectionIndex === undefined
      ? [...introduction, ...sections]
      : sections.slice(firstSectionIndex);
  return segments.filter(({ text }) => text !== '');
}

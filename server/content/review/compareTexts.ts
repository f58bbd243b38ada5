import { foldText } from '../../../domain/folding';
import { extractPlainText, parseMarkdown, type Token } from '../../../domain/markdown';
import { chooseGranularity } from '../../../domain/pairing';
import { type Section, splitSections } from '../../../domain/sections';

/** What a translation must have in common with the French. */
export interface TextProfile {
  sections: Section[];
  figures: Set<string>;
  links: Set<string>;
}

const THOUSANDS_SEPARATOR_PATTERN = /(?<=(?<!\d)\d{1,3})[ ,.٬](?=\d{3}(?!\d))/g;

function listFigures(text: string): string[] {
  const normalizedText = foldText(text, 'fr')
    .replace(THOUSANDS_SEPARATOR_PATTERN, '')
    .replace(/(?<=\d)(:| ?h ?)00(?!\d)/g, '');
  const figures = normalizedText.match(/\d+([.,٫]\d+)?/g) ?? [];
  return figures.map(figure => figure.replace(/[,٫]/, '.').replace(/^0+(?=\d)/, ''));
}

function listLinks(tokens: Token[]): string[] {
  return tokens
    .flatMap(token => token.children ?? [])
    .flatMap(token => token.attrGet('href') ?? []);
}

export function buildTextProfile(plainText: string, markdownText: string): TextProfile {
  // Parsed as French in every language, so that no direction marks are inserted around digits.
  const tokens = parseMarkdown({ text: markdownText, lang: 'fr' });
  return {
    sections: splitSections(tokens),
    figures: new Set(listFigures(`${plainText}\n${extractPlainText(tokens)}`)),
    links: new Set(listLinks(tokens)),
  };
}

function compareStructure(sections: Section[], frenchSections: Section[]): string[] {
  const granularity = chooseGranularity(sections, frenchSections, false);
  if (granularity === 'block') return [];
  if (granularity === 'whole') {
    return [`structure: the sections differ (${sections.length}, French ${frenchSections.length})`];
  }
  const sectionNumbers = sections.flatMap((section, index) =>
    chooseGranularity([section], [frenchSections[index]], false) === 'block' ? [] : [index + 1],
  );
  return [`structure: paragraphs or steps differ in section ${sectionNumbers.join(', ')}`];
}

function compareSets(label: string, values: Set<string>, frenchValues: Set<string>): string[] {
  const missingValues = [...frenchValues].filter(value => !values.has(value));
  const addedValues = [...values].filter(value => !frenchValues.has(value));
  const parts: string[] = [];
  if (missingValues.length > 0) parts.push(`lacks ${missingValues.join(', ')}`);
  if (addedValues.length > 0) parts.push(`adds ${addedValues.join(', ')}`);
  return parts.length > 0 ? [`${label}: ${parts.join('; ')}`] : [];
}

/** Describes where a translation's structure, figures or links differ from the French. */
export function listDifferences(text: TextProfile, french: TextProfile): string[] {
  return [
    ...compareStructure(text.sections, french.sections),
    ...compareSets('figures', text.figures, french.figures),
    ...compareSets('links', text.links, french.links),
  ];
}

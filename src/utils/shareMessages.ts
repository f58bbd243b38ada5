import { getDirectionMark, isolateLeftToRight, isolateNumberRuns } from '../../domain/bidi';
import type { Contact, Names } from '../../domain/content';
import { getDirection, type Language } from '../../domain/languages';
import { localize } from '../../domain/localize';

export interface HandoutEntry {
  titles: Names;
  organiser?: string;
  contact?: Contact;
}

function formatTitle(titles: Names, lang: Language): string {
  const title = localize(titles, lang);
  if (getDirection(title.lang) === 'ltr') return title.text;
  return getDirectionMark(title.lang) + isolateNumberRuns(title.text, title.lang);
}

/** The link has a line to itself, free of direction marks, so that messaging apps detect it. */
export function buildSheetMessage(titles: Names, lang: Language, link: string): string {
  return `${formatTitle(titles, lang)}\n${link}`;
}

function formatHandoutEntry({ titles, organiser, contact }: HandoutEntry, lang: Language): string {
  const frenchTitle = localize(titles, lang).lang === 'fr' ? undefined : titles.fr;
  const frenchLines = [frenchTitle, organiser, contact?.address, contact?.phone]
    .filter((line): line is string => Boolean(line))
    .map(line => (getDirection(lang) === 'rtl' ? isolateLeftToRight(line) : line));
  return [formatTitle(titles, lang), ...frenchLines].join('\n');
}

/** A message that is useful without data: titles, addresses and phone numbers, then the link. */
export function buildHandoutMessage(entries: HandoutEntry[], lang: Language, link: string): string {
  return [...entries.map(entry => formatHandoutEntry(entry, lang)), link].join('\n\n');
}

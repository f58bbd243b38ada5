import type { Names, Sheet, Term } from '../../domain/content';
import type { TermMatcher } from '../../domain/glossary';
import type { Language } from '../../domain/languages';
import { collectField, localize, type LocalizedText, localizeField } from '../../domain/localize';
import { renderBody } from './body';
import { renderGlossary } from './glossary';
import { html, type Html } from './html';
import { renderIcon } from './icons';
import { getSheetAnchor, renderSheet, renderUnavailableSheet } from './sheet';
import { type StringKey, translatePair, translateString } from './strings';
import { renderStringPair, renderText, renderTextPair } from './text';

/** The sheets of a link, in its order. A sheet that is not published is undefined. */
type LinkedSheets = (Sheet | undefined)[];

export interface Glossary {
  terms: Term[];
  matchTerms: TermMatcher;
}

/** What a messaging app shows for the link. */
interface Preview {
  title: LocalizedText;
  description: LocalizedText;
}

export interface Page extends Preview {
  lang: Language;
  content: Html;
  /** The theme of each sheet, by sheet index. */
  themeIds: (string | undefined)[];
}

function localizeString(key: StringKey, lang: Language): LocalizedText {
  return { text: translateString(key, lang), lang };
}

function getTitles(sheet: Sheet | undefined, lang: Language): Names {
  if (!sheet) return translatePair('sheet.unavailable', lang);
  return collectField(sheet.translations, 'title');
}

function buildPreview(sheets: LinkedSheets, lang: Language): Preview {
  const titles = sheets.map(sheet => localize(getTitles(sheet, lang), lang));
  if (sheets.length > 1) {
    const text = titles.map(title => title.text).join(' · ');
    return { title: localizeString('sheet.sharedTitle', lang), description: { text, lang } };
  }
  const description = sheets[0]
    ? localizeField(sheets[0].translations, 'summary', lang)
    : localizeString('sheet.unavailableHint', lang);
  return { title: titles[0], description };
}

function renderContents(sheets: LinkedSheets, lang: Language): Html {
  // Places made from one template share a title: the organiser tells them apart.
  const items = sheets.map(
    (sheet, index) =>
      html`<li>
        <a class="card pair" href="#${getSheetAnchor(index)}">
          ${renderTextPair(getTitles(sheet, lang), lang)}
          ${sheet?.organiser && renderText({ text: sheet.organiser, lang: 'fr' }, 'organiser')}
        </a>
      </li>`,
  );
  return html`<nav class="contents" aria-labelledby="contents-title">
    <h1 id="contents-title" class="pair">${renderStringPair('sheet.sharedTitle', lang)}</h1>
    <ol>
      ${items}
    </ol>
  </nav>`;
}

export function buildSheetsPage(sheets: LinkedSheets, lang: Language, glossary: Glossary): Page {
  const articles: Html[] = [];
  const termIds: string[] = [];
  for (const [index, sheet] of sheets.entries()) {
    if (sheet) {
      const body = renderBody(sheet.translations, lang, glossary.matchTerms);
      articles.push(renderSheet(sheet, body.content, index, lang));
      termIds.push(...body.termIds);
    } else {
      articles.push(renderUnavailableSheet(index, lang));
    }
  }
  const contents = sheets.length > 1 && renderContents(sheets, lang);
  const usedTerms = glossary.terms.filter(term => termIds.includes(term.id));
  return {
    ...buildPreview(sheets, lang),
    lang,
    content: html`${contents}${articles}${renderGlossary(usedTerms, lang)}`,
    themeIds: sheets.map(sheet => sheet?.themeId),
  };
}

export function buildInvalidLinkPage(lang: Language): Page {
  return {
    title: localizeString('sharedPage.invalidLink', lang),
    description: localizeString('me.shareMessage', lang),
    lang,
    content: html`<div class="card message">
      ${renderIcon('circle-off')}
      <h1>${renderStringPair('sharedPage.invalidLink', lang)}</h1>
    </div>`,
    themeIds: [],
  };
}

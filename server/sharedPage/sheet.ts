import { buildWebsiteUrl } from '../../domain/contactLinks';
import type { Sheet } from '../../domain/content';
import { formatDate } from '../../domain/dates';
import type { Language } from '../../domain/languages';
import {
  collectField,
  listTranslationNotices,
  localize,
  type TranslationNotice,
} from '../../domain/localize';
import { renderContact } from './contact';
import { html, type Html } from './html';
import { renderIcon } from './icons';
import { translateString } from './strings';
import { renderStringPair, renderText, renderTextPair } from './text';
import { renderPrintedTarget } from './tokens';

/** Anchors are numbered by position, so that an unavailable sheet has one too. */
export function getSheetAnchor(sheetIndex: number): string {
  return `sheet-${sheetIndex + 1}`;
}

function renderUntranslatedBanner(lang: Language): Html {
  return html`<p class="banner">
    ${renderIcon('languages')} ${translateString('notice.untranslated', lang)}
  </p>`;
}

function renderSource(source: NonNullable<Sheet['source']>, lang: Language): Html {
  const url = source.url && buildWebsiteUrl(source.url);
  const name = url ? html`<a href="${url}">${source.name}</a>` : source.name;
  return html`<p class="source">
    <b>${translateString('sheet.source', lang)}</b>
    <span lang="fr" dir="ltr">${name}, ${formatDate(source.date)}</span>
    ${url && renderPrintedTarget(url)}
  </p>`;
}

function renderProvenance(sheet: Sheet, notices: TranslationNotice[], lang: Language): Html {
  const updatedOn = translateString('sheet.updatedOn', lang, { date: formatDate(sheet.updatedAt) });
  const noticeLines = notices
    .filter(notice => notice !== 'untranslated')
    .map(notice => html`<p class="pair">${renderStringPair(`notice.${notice}`, lang)}</p>`);
  return html`<footer class="provenance">
    ${noticeLines}
    <p class="pair">${renderText({ text: updatedOn, lang })}</p>
    ${sheet.source && renderSource(sheet.source, lang)}
  </footer>`;
}

export function renderSheet(sheet: Sheet, body: Html, sheetIndex: number, lang: Language): Html {
  const { translations, organiser } = sheet;
  const notices = listTranslationNotices(translations, lang, true);
  const summaries = collectField(translations, 'summary');
  const hasSummary = localize(summaries, lang).text !== '';
  return html`<article id="${getSheetAnchor(sheetIndex)}" class="sheet">
    <h1 class="title pair">${renderTextPair(collectField(translations, 'title'), lang)}</h1>
    ${notices.includes('untranslated') && renderUntranslatedBanner(lang)}
    <p class="byline">
      <span class="tag">${translateString(`sheetType.${sheet.type}`, lang)}</span>
      ${organiser && renderText({ text: organiser, lang: 'fr' })}
    </p>
    ${hasSummary && html`<p class="pair">${renderTextPair(summaries, lang)}</p>`} ${body}
    ${renderContact(sheet, lang)} ${renderProvenance(sheet, notices, lang)}
  </article>`;
}

/** The same for an archived, a draft and an unknown sheet, so that it reveals nothing of a draft. */
export function renderUnavailableSheet(sheetIndex: number, lang: Language): Html {
  return html`<article id="${getSheetAnchor(sheetIndex)}" class="card message">
    ${renderIcon('circle-off')}
    <h1>${renderStringPair('sheet.unavailable', lang)}</h1>
    <p>${renderStringPair('sheet.unavailableHint', lang)}</p>
  </article>`;
}

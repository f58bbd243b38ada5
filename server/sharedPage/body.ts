import type { Sheet } from '../../domain/content';
import type { TermMatcher } from '../../domain/glossary';
import type { Language } from '../../domain/languages';
import { isTranslationOutdated, localizeField } from '../../domain/localize';
import { parseMarkdown } from '../../domain/markdown';
import { type Granularity, listRows, type PairedRow, pairSections } from '../../domain/pairing';
import { type Block, type Section, splitSections } from '../../domain/sections';
import { html, type Html } from './html';
import { type IconName, renderIcon } from './icons';
import { renderLanguageAttributes } from './text';
import { listInlineAttributes, renderPrintedTargets, renderTokens } from './tokens';

/** In the order of a body's sections: what it is, who can apply, how to do it, contact. */
const SECTION_ICONS: IconName[] = ['info', 'users', 'list-checks', 'phone'];
const FRENCH_ATTRIBUTES = html`class="french" ${renderLanguageAttributes('fr')}`;

interface Row {
  block: Block | undefined;
  /** The French equivalent of `block`. */
  frenchBlock: Block | undefined;
  /** The French of a whole section or body, shown after the row. */
  trailingFrenchBlocks: Block[];
}

interface RenderedBody {
  content: Html;
  /** The glossary terms that `content` links to. */
  termIds: string[];
}

function convertToRow({ block, frenchBlocks }: PairedRow, granularity: Granularity): Row {
  const hasEquivalent =
    granularity === 'block' || (granularity === 'section' && block?.kind === 'heading');
  return hasEquivalent
    ? { block, frenchBlock: frenchBlocks[0], trailingFrenchBlocks: frenchBlocks.slice(1) }
    : { block, frenchBlock: undefined, trailingFrenchBlocks: frenchBlocks };
}

function groupRowsByKind(rows: Row[]): Row[][] {
  const groups: Row[][] = [];
  for (const row of rows) {
    const lastGroup = groups.at(-1);
    if (lastGroup && lastGroup[0].block?.kind === row.block?.kind) lastGroup.push(row);
    else groups.push([row]);
  }
  return groups;
}

function renderHeadingText({ tokens }: Block): Html {
  return renderTokens(tokens.filter(token => token.type === 'inline'));
}

function renderHeading(block: Block, frenchBlock: Block | undefined, icon: IconName): Html {
  return html`<h2 class="heading">
    <span class="text"> ${renderIcon(icon)} <span>${renderHeadingText(block)}</span> </span>
    ${frenchBlock && html`<span ${FRENCH_ATTRIBUTES}>${renderHeadingText(frenchBlock)}</span>`}
  </h2>`;
}

function renderBlockPair(block: Block, frenchBlock: Block | undefined): Html {
  return html`<div class="pair">
    <div class="text ${block.kind}">
      ${block.kind === 'step' && html`<span class="step-number">${block.stepNumber}</span>`}
      <div>${renderTokens(block.tokens)}</div>
    </div>
    ${frenchBlock && html`<div ${FRENCH_ATTRIBUTES}>${renderTokens(frenchBlock.tokens)}</div>`}
    ${renderPrintedTargets([...block.tokens, ...(frenchBlock?.tokens ?? [])])}
  </div>`;
}

function renderTrailingFrench({ trailingFrenchBlocks }: Row): Html | undefined {
  if (trailingFrenchBlocks.length === 0) return undefined;
  return html`<div ${FRENCH_ATTRIBUTES}>${renderFrenchSections([trailingFrenchBlocks])}</div>`;
}

function renderRows(pairedRows: PairedRow[], granularity: Granularity, lang: Language): Html {
  const rows = pairedRows.map(row => convertToRow(row, granularity));
  const headingRows = rows.filter(row => row.block?.kind === 'heading');

  const renderRow = (row: Row): Html | undefined => {
    const { block, frenchBlock } = row;
    if (block?.kind !== 'heading') return block && renderBlockPair(block, frenchBlock);
    const icon = SECTION_ICONS[headingRows.indexOf(row)] ?? 'info';
    return renderHeading(block, frenchBlock, icon);
  };

  const renderGroup = (group: Row[]): Html => {
    const kind = group[0].block?.kind;
    if (kind !== 'step' && kind !== 'bullet') {
      return html`${group.map(row => [renderRow(row), renderTrailingFrench(row)])}`;
    }
    const items = group.map(row => html`<li>${renderRow(row)}</li>`);
    const list =
      kind === 'step'
        ? html`<ol>
            ${items}
          </ol>`
        : html`<ul>
            ${items}
          </ul>`;
    return html`${list}${group.map(renderTrailingFrench)}`;
  };

  const groups = groupRowsByKind(rows).map(renderGroup);
  return html`<div class="body" ${renderLanguageAttributes(lang)}>${groups}</div>`;
}

function renderFrenchSections(sections: Section[]): Html {
  return renderRows(listRows(sections), 'whole', 'fr');
}

/** The body in `lang` with the French paired to it, or the French alone. */
export function renderBody(
  translations: Sheet['translations'],
  lang: Language,
  matchTerms: TermMatcher,
): RenderedBody {
  const body = localizeField(translations, 'body', lang);
  const frenchTokens = parseMarkdown(localizeField(translations, 'body', 'fr'), matchTerms);
  const tokens = body.lang === 'fr' ? [] : parseMarkdown(body, matchTerms);
  const termIds = listInlineAttributes([...tokens, ...frenchTokens], 'data-term');
  const frenchSections = splitSections(frenchTokens);
  if (body.lang === 'fr') return { content: renderFrenchSections(frenchSections), termIds };

  const isOutdated = isTranslationOutdated(translations, lang);
  const { rows, granularity } = pairSections(splitSections(tokens), frenchSections, isOutdated);
  return { content: renderRows(rows, granularity, lang), termIds };
}

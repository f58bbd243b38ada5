import MarkdownIt from 'markdown-it';
import { extractPlainText, markdown, type Token } from '../../domain/markdown';
import { html, type Html, trustMarkup } from './html';

const { renderer, utils } = new MarkdownIt();
renderer.rules.term_open = (tokens, index) => {
  const anchor = utils.escapeHtml(getTermAnchor(tokens[index].attrGet('data-term') ?? ''));
  return `<a class="term" lang="fr" href="#${anchor}">`;
};
renderer.rules.term_close = () => '</a>';

export function getTermAnchor(termId: string): string {
  return `term-${termId}`;
}

/** Renders the output of `parseMarkdown`, with each glossary term linked to its explanation. */
export function renderTokens(tokens: Token[]): Html {
  return trustMarkup(renderer.render(tokens, markdown.options, {}));
}

/** The distinct values of one attribute of the inline tokens, in reading order. */
export function listInlineAttributes(tokens: Token[], name: 'href' | 'data-term'): string[] {
  const inlineTokens = tokens.flatMap(token => token.children ?? []);
  return [...new Set(inlineTokens.flatMap(token => token.attrGet(name) ?? []))];
}

/** A URL as a person would type or dial it. */
export function formatLinkTarget(url: string): string {
  return markdown.normalizeLinkText(url).replace(/^(https?:\/\/|tel:|mailto:)|\/$/gi, '');
}

/** A line that appears on paper only, where a link cannot be tapped. */
export function renderPrintedTarget(url: string): Html {
  return html`<span class="printed-target" lang="fr" dir="ltr">${formatLinkTarget(url)}</span>`;
}

/** One printed line for each link whose target the text does not already spell out. */
export function renderPrintedTargets(tokens: Token[]): Html[] {
  const isSpelledOut = (url: string): boolean =>
    extractPlainText(tokens).replace(/\s/g, '').includes(formatLinkTarget(url));
  return listInlineAttributes(tokens, 'href')
    .filter(url => !isSpelledOut(url))
    .map(renderPrintedTarget);
}

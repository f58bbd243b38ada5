import MarkdownIt from 'markdown-it';
import { applyTypography } from './typography';
import type { TermMatcher } from './glossary';
import type { Language } from './languages';
import type { LocalizedText } from './localize';

export type Token = ReturnType<MarkdownIt['parse']>[number];

type CoreState = InstanceType<MarkdownIt['core']['State']>;

interface ParseOptions {
  lang: Language;
  matchTerms?: TermMatcher;
}

/** Raw HTML stays text, and only web, `tel:` and `mailto:` targets become links. */
export const markdown = new MarkdownIt({ html: false, breaks: true, linkify: true });
markdown.validateLink = (url: string): boolean => /^(https?:\/\/|tel:|mailto:)/i.test(url);

function createTextToken(state: CoreState, content: string): Token {
  return Object.assign(new state.Token('text', '', 0), { content });
}

/** Splits `text` into text tokens, with a `term_open` and `term_close` pair around each term. */
function tokenizeTerms(state: CoreState, text: string, matchTerms: TermMatcher): Token[] {
  const tokens: Token[] = [];
  let offset = 0;
  for (const { termId, start, end } of matchTerms(text)) {
    const openingToken = new state.Token('term_open', 'span', 1);
    openingToken.attrSet('data-term', termId);
    tokens.push(
      createTextToken(state, text.slice(offset, start)),
      openingToken,
      createTextToken(state, text.slice(start, end)),
      new state.Token('term_close', 'span', -1),
    );
    offset = end;
  }
  return [...tokens, createTextToken(state, text.slice(offset))];
}

function annotateInlineTokens(state: CoreState, tokens: Token[]): Token[] {
  const { lang, matchTerms } = state.env as ParseOptions;
  let isInsideLink = false;
  return tokens.flatMap(token => {
    if (token.type === 'link_open') isInsideLink = true;
    if (token.type === 'link_close') isInsideLink = false;
    // An image is reduced to its alternative text: loading it would contact a third party.
    if (token.type !== 'text' && token.type !== 'image') return [token];
    const text = applyTypography(token.content, lang);
    return matchTerms && !isInsideLink
      ? tokenizeTerms(state, text, matchTerms)
      : [createTextToken(state, text)];
  });
}

markdown.core.ruler.push('annotate_inline', state => {
  for (const token of state.tokens) {
    if (token.children) token.children = annotateInlineTokens(state, token.children);
  }
});

/** Parses an editor's text for display: numbers are isolated and glossary terms are marked. */
export function parseMarkdown({ text, lang }: LocalizedText, matchTerms?: TermMatcher): Token[] {
  const options: ParseOptions = { lang, matchTerms };
  return markdown.parse(text, options);
}

/** The text of `tokens` without markup, one line per paragraph. */
export function extractPlainText(tokens: readonly Token[]): string {
  const getInlineText = (token: Token): string =>
    token.type.endsWith('break') ? '\n' : token.content;
  return tokens
    .map(token => token.children?.map(getInlineText).join('') ?? token.content)
    .filter(text => text !== '')
    .join('\n');
}

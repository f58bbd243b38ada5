import { Fragment, memo, type ReactNode, useMemo } from 'react';
import { View } from 'react-native';
import {
  type ASTNode,
  AstRenderer,
  type RenderFunction,
  type RenderRules,
  tokensToAST,
} from 'react-native-markdown-display';
import type { Token } from '../../../domain/markdown';
import { layout } from '../layout';
import { Link, Paragraph, Strikethrough, Strong, TermMark } from './inlineElements';
import { ListItem } from './ListItem';
import { type MarkdownAppearance, MarkdownAppearanceContext } from './MarkdownContext';

function getHeadingLevel({ type }: ASTNode): 2 | 3 | undefined {
  if (!type.startsWith('heading')) return undefined;
  return type === 'heading1' || type === 'heading2' ? 2 : 3;
}

const renderChildren: RenderFunction = (node, children) => (
  <Fragment key={node.index}>{children}</Fragment>
);
const renderContent: RenderFunction = node => node.content;
const renderLineBreak: RenderFunction = () => '\n';
const renderCodeBlock: RenderFunction = node => (
  <Paragraph key={node.index}>{node.content.trim()}</Paragraph>
);
// The app's fonts have no italics, which Arabic and Ethiopic scripts do not use.
const renderEmphasis: RenderFunction = (node, children) => (
  <Strong key={node.index}>{children}</Strong>
);
const renderTableCell: RenderFunction = (node, children) => (
  <View key={node.index} style={layout.fill}>
    {children}
  </View>
);

/**
 * One rule for each node type that domain/markdown.ts can produce. Elements are keyed by index:
 * `node.key` is new at each parse, so a change of language would mount every native view again.
 */
const RULES: RenderRules = {
  paragraph: renderChildren,
  blockquote: renderChildren,
  heading1: renderChildren,
  heading2: renderChildren,
  heading3: renderChildren,
  heading4: renderChildren,
  heading5: renderChildren,
  heading6: renderChildren,
  hr: renderChildren,
  bullet_list: renderChildren,
  ordered_list: renderChildren,
  list_item: (node, children, [list]) => {
    const firstNumber = Number(list.attributes.start ?? 1);
    const stepNumber = list.type === 'ordered_list' ? firstNumber + node.index : undefined;
    return (
      <ListItem key={node.index} stepNumber={stepNumber}>
        {children}
      </ListItem>
    );
  },
  table: renderChildren,
  thead: renderChildren,
  tbody: renderChildren,
  tr: (node, children) => (
    <View key={node.index} style={layout.row}>
      {children}
    </View>
  ),
  th: renderTableCell,
  td: renderTableCell,
  code_block: renderCodeBlock,
  fence: renderCodeBlock,
  inline: (node, children, [parent]) => (
    <Paragraph key={node.index} headingLevel={getHeadingLevel(parent)}>
      {children}
    </Paragraph>
  ),
  text: renderContent,
  code_inline: renderContent,
  softbreak: renderLineBreak,
  hardbreak: renderLineBreak,
  strong: renderEmphasis,
  em: renderEmphasis,
  s: (node, children) => <Strikethrough key={node.index}>{children}</Strikethrough>,
  link: (node, children) => (
    <Link key={node.index} url={node.attributes.href}>
      {children}
    </Link>
  ),
  term: (node, children) => (
    <TermMark key={node.index} termId={node.attributes['data-term']}>
      {children}
    </TermMark>
  ),
};

// One shared renderer: the library's <Markdown> builds a parser and a style sheet per instance.
const renderer = new AstRenderer(RULES, {});

export const MarkdownText = memo(function MarkdownText({
  tokens,
  lang,
  isAside,
}: MarkdownAppearance & { tokens: Token[] }): ReactNode {
  const appearance = useMemo(() => ({ lang, isAside }), [lang, isAside]);
  return (
    <MarkdownAppearanceContext value={appearance}>
      {tokensToAST(tokens).map(node => renderer.renderNode(node, []))}
    </MarkdownAppearanceContext>
  );
});

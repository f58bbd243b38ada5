import { type PropsWithChildren, type ReactNode, useContext } from 'react';
import { Text } from 'react-native';
import { createStyles } from '../appearance';
import { AppText } from '../AppText';
import { getFontFamily } from '../tokens';
import { MarkdownActionsContext, MarkdownAppearanceContext } from './MarkdownContext';

export function Paragraph({
  headingLevel,
  children,
}: PropsWithChildren<{ headingLevel?: 2 | 3 }>): ReactNode {
  const { lang, isAside } = useContext(MarkdownAppearanceContext);
  const isHeading = headingLevel !== undefined;
  if (isAside) {
    return (
      <AppText lang={lang} color="french" isBold={isHeading}>
        {children}
      </AppText>
    );
  }
  return (
    <AppText
      lang={lang}
      variant={headingLevel === 2 ? 'heading' : 'body'}
      isBold={isHeading}
      headingLevel={headingLevel}
    >
      {children}
    </AppText>
  );
}

export function Strong({ children }: PropsWithChildren): ReactNode {
  const { lang } = useContext(MarkdownAppearanceContext);
  return <Text style={{ fontFamily: getFontFamily(lang, true) }}>{children}</Text>;
}

export function Strikethrough({ children }: PropsWithChildren): ReactNode {
  return <Text style={useStyles().strikethrough}>{children}</Text>;
}

export function Link({ url, children }: PropsWithChildren<{ url: string }>): ReactNode {
  const actions = useContext(MarkdownActionsContext);
  return (
    <Text role="link" onPress={() => actions?.onOpenUrl(url)} style={useStyles().link}>
      {children}
    </Text>
  );
}

export function TermMark({ termId, children }: PropsWithChildren<{ termId: string }>): ReactNode {
  const actions = useContext(MarkdownActionsContext);
  // TalkBack exposes a nested text only when its role is `link`.
  return (
    <Text role="link" onPress={() => actions?.onOpenTerm?.(termId)} style={useStyles().term}>
      {children}
    </Text>
  );
}

const useStyles = createStyles(colors => ({
  strikethrough: { textDecorationLine: 'line-through' },
  link: { color: colors.primary, textDecorationLine: 'underline' },
  term: { textDecorationLine: 'underline', textDecorationStyle: 'dotted' },
}));

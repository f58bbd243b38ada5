import { memo, type ReactNode, type Ref } from 'react';
import { View } from 'react-native';
import type { Language } from '../../../domain/languages';
import type { PairedRow } from '../../../domain/pairing';
import type { Block } from '../../../domain/sections';
import { createStyles, useThemeColors } from '../appearance';
import { DirectionBox } from '../DirectionBox';
import { FrenchAside } from '../FrenchAside';
import { Icon } from '../Icon';
import type { LucideIcon } from '../icons';
import { layout } from '../layout';
import { SPACE } from '../tokens';
import { ListItem } from './ListItem';
import type { MarkdownAppearance } from './MarkdownContext';
import { MarkdownText } from './MarkdownText';

interface BlockViewProps extends MarkdownAppearance {
  block: Block;
  themeId: string | undefined;
}

interface BodyRowProps {
  ref?: Ref<View>;
  row: PairedRow;
  lang: Language;
  themeId?: string;
  /** Drawn before the row when it is a heading. */
  headingIcon?: LucideIcon;
  /** Whether the French blocks translate this row alone, and so need no list marker of their own. */
  isPairedByBlock?: boolean;
}

const BlockView = memo(function BlockView({
  block,
  themeId,
  ...appearance
}: BlockViewProps): ReactNode {
  const text = <MarkdownText tokens={block.tokens} {...appearance} />;
  if (block.kind !== 'step' && block.kind !== 'bullet') return text;
  return (
    <ListItem stepNumber={block.stepNumber} themeId={themeId}>
      {text}
    </ListItem>
  );
});

/** One block of a body, followed by the French that is paired with it. */
export function BodyRow({
  ref,
  row,
  lang,
  themeId,
  headingIcon,
  isPairedByBlock,
}: BodyRowProps): ReactNode {
  const styles = useStyles();
  const { ink } = useThemeColors(themeId);
  const { block, frenchBlocks } = row;
  const isHeading = block?.kind === 'heading';
  const frenchHeading =
    isHeading && frenchBlocks[0]?.kind === 'heading' ? frenchBlocks[0] : undefined;
  const asideBlocks = frenchBlocks.slice(frenchHeading ? 1 : 0);
  const text = block && <BlockView block={block} lang={lang} isAside={false} themeId={themeId} />;

  return (
    <DirectionBox
      ref={ref}
      lang={lang}
      style={[styles.row, asideBlocks.length > 0 && styles.pairedRow]}
    >
      {isHeading ? (
        <View style={[layout.spread, styles.heading]}>
          <View style={[layout.row, layout.shrink]}>
            {headingIcon && <Icon icon={headingIcon} color={ink} />}
            <View style={layout.shrink}>{text}</View>
          </View>
          {frenchHeading && (
            <View style={layout.shrink}>
              <MarkdownText tokens={frenchHeading.tokens} lang="fr" isAside />
            </View>
          )}
        </View>
      ) : (
        text
      )}
      {asideBlocks.length > 0 && (
        <FrenchAside>
          {asideBlocks.map((asideBlock, index) =>
            isPairedByBlock ? (
              <MarkdownText key={index} tokens={asideBlock.tokens} lang="fr" isAside />
            ) : (
              <BlockView key={index} block={asideBlock} lang="fr" isAside themeId={themeId} />
            ),
          )}
        </FrenchAside>
      )}
    </DirectionBox>
  );
}

const useStyles = createStyles(colors => ({
  row: { paddingVertical: SPACE.xs },
  pairedRow: {
    paddingTop: SPACE.sm,
    paddingBottom: SPACE.md,
    borderBottomWidth: 1,
    borderColor: colors.line,
  },
  heading: { paddingTop: SPACE.lg },
}));

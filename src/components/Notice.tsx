import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { Language } from '../../domain/languages';
import { createStyles, useColors, useInterfaceLanguage, useIsLargeText } from './appearance';
import { AppText } from './AppText';
import { DirectionBox } from './DirectionBox';
import { Icon } from './Icon';
import type { LucideIcon } from './icons';
import { layout } from './layout';
import { SPACE } from './tokens';

interface NoticeProps {
  icon: LucideIcon;
  text: string;
  lang?: Language;
  /** The same text in the interface language, when `lang` is another. */
  interfaceText?: string;
  /** A muted line in place of a banner. */
  isQuiet?: boolean;
}

export function Notice({
  icon,
  text,
  lang,
  interfaceText,
  isQuiet = false,
}: NoticeProps): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  const interfaceLanguage = useInterfaceLanguage();
  const isLargeText = useIsLargeText();
  const color = isQuiet ? 'mutedInk' : 'warning';
  const variant = isQuiet ? 'caption' : 'label';
  return (
    <DirectionBox lang={lang ?? interfaceLanguage} style={[layout.row, !isQuiet && styles.banner]}>
      {!isLargeText && <Icon icon={icon} size={isQuiet ? 16 : 20} color={colors[color]} />}
      <View style={layout.fill}>
        <AppText lang={lang} variant={variant} color={color}>
          {text}
        </AppText>
        {interfaceText !== undefined && (
          <AppText variant={variant} color={color}>
            {interfaceText}
          </AppText>
        )}
      </View>
    </DirectionBox>
  );
}

const useStyles = createStyles(colors => ({
  banner: { padding: SPACE.md, borderRadius: SPACE.md, backgroundColor: colors.warningTint },
}));

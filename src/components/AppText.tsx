import type { ReactNode } from 'react';
import { Platform, Text, type TextProps, type TextStyle } from 'react-native';
import { getDirectionMark } from '../../domain/bidi';
import { getDirection, type Language } from '../../domain/languages';
import { applyTypography } from '../../domain/typography';
import { useColors, useInterfaceLanguage } from './appearance';
import {
  type ColorName,
  getFontFamily,
  getMaxFontScale,
  TEXT_VARIANTS,
  type TextVariant,
} from './tokens';

export interface AppTextProps extends TextProps {
  /** Defaults to the interface language. */
  lang?: Language;
  variant?: TextVariant;
  color?: ColorName;
  isBold?: boolean;
  isCentred?: boolean;
  /** Aligns the lines with the end of the text's own direction. */
  isEndAligned?: boolean;
  headingLevel?: 1 | 2 | 3;
}

/** Phones clip text to its line, and Arabic script has dots and marks far above and below it. */
const ARABIC_LINE_HEIGHT_RATIO = 1.65;

function getFontStyle(lang: Language, variant: TextVariant, isBold: boolean): TextStyle {
  const { fontSize, lineHeight } = TEXT_VARIANTS[variant];
  const isArabicScript = getDirection(lang) === 'rtl';
  return {
    fontFamily: getFontFamily(lang, isBold),
    fontSize,
    lineHeight: isArabicScript ? Math.ceil(fontSize * ARABIC_LINE_HEIGHT_RATIO) : lineHeight,
  };
}

function getLanguageProps(lang: Language): { attributes: object; style: TextStyle } {
  const direction = getDirection(lang);
  if (Platform.OS === 'web') return { attributes: { lang, dir: direction }, style: {} };
  return {
    attributes: { accessibilityLanguage: lang },
    // On phones, `left` means the start of the text's own direction.
    style: { direction, writingDirection: direction, textAlign: 'left' },
  };
}

function getEndAlignment(lang: Language): TextStyle {
  // On phones, `right` means the end. In a browser it is a physical side.
  return { textAlign: Platform.OS === 'web' && getDirection(lang) === 'rtl' ? 'left' : 'right' };
}

/** A paragraph in the font and direction of its own language, which may not be the interface's. */
export function AppText({
  lang,
  variant = 'label',
  color = 'ink',
  isBold = false,
  isCentred = false,
  isEndAligned = false,
  headingLevel,
  style,
  children,
  ...textProps
}: AppTextProps): ReactNode {
  const colors = useColors();
  const interfaceLanguage = useInterfaceLanguage();
  const language = lang ?? interfaceLanguage;
  const languageProps = getLanguageProps(language);
  return (
    <Text
      {...languageProps.attributes}
      {...(headingLevel && { role: 'heading', 'aria-level': headingLevel })}
      maxFontSizeMultiplier={getMaxFontScale(variant)}
      {...textProps}
      style={[
        getFontStyle(language, variant, isBold),
        languageProps.style,
        { color: colors[color], minWidth: 0 },
        isCentred && { textAlign: 'center' },
        isEndAligned && getEndAlignment(language),
        style,
      ]}
    >
      {/* Android takes a paragraph's direction from its first strong letter. */}
      {Platform.OS === 'android' && getDirectionMark(language)}
      {typeof children === 'string' ? applyTypography(children, language) : children}
    </Text>
  );
}

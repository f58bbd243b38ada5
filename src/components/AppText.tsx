import type { ReactNode } from 'react';
import { Platform, StyleSheet, Text, type TextProps, type TextStyle } from 'react-native';
import { getDirectionMark } from '../../domain/bidi';
import { getDirection, type Language } from '../../domain/languages';
import { applyTypography } from '../../domain/typography';
import { useColors, useInterfaceLanguage } from './appearance';
import { type ColorName, getFontFamily, TEXT_VARIANTS, type TextVariant } from './tokens';

export interface AppTextProps extends TextProps {
  /** Defaults to the interface language. */
  lang?: Language;
  variant?: TextVariant;
  color?: ColorName;
  isBold?: boolean;
  isCentred?: boolean;
  headingLevel?: 1 | 2 | 3;
}

/** Titles stop growing here, as the systems' own do, so that their words still fit the screen. */
const MAX_FONT_SIZE = 36;

const variantStyles = StyleSheet.create(TEXT_VARIANTS);

function getLanguageProps(lang: Language): { attributes: object; style: TextStyle } {
  const direction = getDirection(lang);
  if (Platform.OS === 'web') return { attributes: { lang, dir: direction }, style: {} };
  return {
    attributes: { accessibilityLanguage: lang },
    // On phones, `left` means the start of the text's own direction.
    style: { direction, writingDirection: direction, textAlign: 'left' },
  };
}

/** A paragraph in the font and direction of its own language, which may not be the interface's. */
export function AppText({
  lang,
  variant = 'label',
  color = 'ink',
  isBold = false,
  isCentred = false,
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
      maxFontSizeMultiplier={MAX_FONT_SIZE / TEXT_VARIANTS[variant].fontSize}
      {...textProps}
      style={[
        variantStyles[variant],
        languageProps.style,
        { color: colors[color], fontFamily: getFontFamily(language, isBold) },
        isCentred && { textAlign: 'center' },
        style,
      ]}
    >
      {/* Android takes a paragraph's direction from its first strong letter. */}
      {Platform.OS === 'android' && getDirectionMark(language)}
      {typeof children === 'string' ? applyTypography(children, language) : children}
    </Text>
  );
}

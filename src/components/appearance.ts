import { createContext, useContext } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { getDirection, type Language } from '../../domain/languages';
import { COLORS, getThemeColors, type ThemeColors } from '../../domain/palette';
import { type Colors, DARK_COLORS } from './tokens';

/** Below this width, in points at the default text size, two tiles no longer fit side by side. */
const MIN_TWO_COLUMN_WIDTH = 280;
/** Below this width, in the same unit, bars leave out their optional parts. */
const MIN_FULL_BAR_WIDTH = 360;

export const InterfaceLanguageContext = createContext<Language>('fr');
export const DarkModeContext = createContext(false);

export function useInterfaceLanguage(): Language {
  return useContext(InterfaceLanguageContext);
}

export function useIsRightToLeft(): boolean {
  return getDirection(useInterfaceLanguage()) === 'rtl';
}

export function useIsDarkMode(): boolean {
  return useContext(DarkModeContext);
}

export function useColors(): Colors {
  return useIsDarkMode() ? DARK_COLORS : COLORS;
}

export function useThemeColors(themeId: string | undefined): ThemeColors {
  const { tint, ink } = getThemeColors(themeId);
  // In dark mode the pair swaps roles, with the ink at 40% opacity over the paper.
  return useIsDarkMode() ? { tint: `${ink}66`, ink: tint } : { tint, ink };
}

function useScaledWidth(): number {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale;
}

/** True when the system's text size leaves room for one column only. */
export function useIsLargeText(): boolean {
  return useScaledWidth() < MIN_TWO_COLUMN_WIDTH;
}

/** True on a small phone, or with text a little larger than the default. */
export function useIsNarrow(): boolean {
  return useScaledWidth() < MIN_FULL_BAR_WIDTH;
}

/** Builds a style sheet for each colour scheme and returns the hook that selects between them. */
export function createStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (colors: Colors) => Styles,
): () => Styles {
  const lightStyles = StyleSheet.create(buildStyles(COLORS));
  const darkStyles = StyleSheet.create(buildStyles(DARK_COLORS));
  return function useStyles(): Styles {
    return useIsDarkMode() ? darkStyles : lightStyles;
  };
}

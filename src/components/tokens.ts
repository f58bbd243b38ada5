import type { Language } from '../../domain/languages';
import type { COLORS } from '../../domain/palette';

export type ColorName = keyof typeof COLORS;
export type Colors = Record<ColorName, string>;

/** The light colours are in domain/palette.ts, because the shared page uses them too. */
export const DARK_COLORS: Colors = {
  paper: '#101B1C',
  card: '#1A2829',
  line: '#2F4142',
  tag: '#283839',
  fieldBorder: '#8A9C9D',
  ink: '#F1EEE7',
  mutedInk: '#B0C0C0',
  primary: '#8AD3C9',
  primaryTint: '#1C3F3D',
  onPrimary: '#082524',
  accent: '#F4B63F',
  french: '#B5C8FA',
  frenchRule: '#4A62A6',
  warning: '#F6D590',
  warningTint: '#3A2F14',
  danger: '#F7AC9D',
  dangerTint: '#43211B',
  highlight: '#57440F',
  scrim: 'rgba(0, 0, 0, 0.65)',
};

export const SPACE = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export const RADIUS = { tag: 8, card: 16, pill: 999 } as const;
export const TOUCH_TARGET = 48;
/** Dialogs stay this narrow on tablets. */
export const MAX_DIALOG_WIDTH = 480;

export const TEXT_VARIANTS = {
  display: { fontSize: 28, lineHeight: 38 },
  title: { fontSize: 24, lineHeight: 34 },
  heading: { fontSize: 20, lineHeight: 30 },
  body: { fontSize: 18, lineHeight: 28 },
  label: { fontSize: 16, lineHeight: 24 },
  caption: { fontSize: 14, lineHeight: 21 },
} as const;

/** Text stops growing at this size, as the systems' titles do, so that words still fit the screen. */
const MAX_FONT_SIZE = 36;

export type TextVariant = keyof typeof TEXT_VARIANTS;

export function getMaxFontScale(variant: TextVariant): number {
  return MAX_FONT_SIZE / TEXT_VARIANTS[variant].fontSize;
}

const FONT_FAMILIES: Record<Language, string> = {
  fr: 'NotoSans',
  en: 'NotoSans',
  uk: 'NotoSans',
  ru: 'NotoSans',
  ar: 'Vazirmatn',
  ps: 'Vazirmatn',
  fa: 'Vazirmatn',
  ti: 'NotoSansEthiopic',
};

/** The result is both the file name, which Android needs, and the PostScript name, for iOS. */
export function getFontFamily(lang: Language, isBold = false): string {
  return `${FONT_FAMILIES[lang]}-${isBold ? 'Bold' : 'Regular'}`;
}

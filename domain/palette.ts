/** The colours of the app and of the shared page. */
export const COLORS = {
  paper: '#FBF8F3',
  card: '#FFFFFF',
  line: '#E7E2D8',
  tag: '#F1ECE3',
  fieldBorder: '#7A8A8B',
  ink: '#14292A',
  mutedInk: '#4E6162',
  primary: '#0B5351',
  primaryTint: '#D8ECE8',
  onPrimary: '#FFFFFF',
  accent: '#F4B63F',
  french: '#27479B',
  frenchRule: '#B5C4EE',
  warning: '#7A5200',
  warningTint: '#FCEFD2',
  danger: '#A2341F',
  dangerTint: '#FBE5E1',
  highlight: '#FBE3A6',
  scrim: 'rgba(20, 41, 42, 0.5)',
} as const;

export interface ThemeColors {
  tint: string;
  ink: string;
}

const THEME_COLORS = new Map<string, ThemeColors>([
  ['papers', { tint: '#E3EAFB', ink: '#27479B' }],
  ['french', { tint: '#FBE5E1', ink: '#A2341F' }],
  ['training', { tint: '#FCEFD2', ink: '#7A5200' }],
  ['work', { tint: '#DDF0E4', ink: '#17633A' }],
  ['housing', { tint: '#FDE6D3', ink: '#93440B' }],
  ['transport', { tint: '#DCEFF6', ink: '#0F5C78' }],
  ['health', { tint: '#FBE2EC', ink: '#9C2154' }],
  ['family', { tint: '#ECE5FA', ink: '#593A9E' }],
  ['studies', { tint: '#E8F0D5', ink: '#4A6110' }],
  ['culture', { tint: '#F5E3F6', ink: '#7F2C84' }],
]);

/** A theme that editors add later takes the primary colours. */
export function getThemeColors(themeId = ''): ThemeColors {
  return THEME_COLORS.get(themeId) ?? { tint: COLORS.primaryTint, ink: COLORS.primary };
}

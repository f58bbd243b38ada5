import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { COLORS, getThemeColors } from '../../domain/palette';
import { buildFontFaceRules } from './fonts';
import { getSheetAnchor } from './sheet';

// Browsers turn CRLF into LF before they hash a style element, so line breaks are collapsed here.
const STATIC_RULES = ['screen.css', 'print.css']
  .map(fileName => readFileSync(join(__dirname, fileName), 'utf8'))
  .join('')
  .replace(/\s+/g, ' ');

const COLOR_VARIABLES = Object.entries(COLORS)
  .map(([name, value]) => `--${name}:${value}`)
  .join(';');

function buildThemeRule(themeId: string | undefined, sheetIndex: number): string {
  const { tint, ink } = getThemeColors(themeId);
  return `#${getSheetAnchor(sheetIndex)}{--themeTint:${tint};--themeInk:${ink}}`;
}

/** The page's only styles. They are inlined, so that one request is enough to read the page. */
export function buildStylesheet(publicUrl: string, themeIds: (string | undefined)[]): string {
  return [
    ...buildFontFaceRules(publicUrl),
    `:root{${COLOR_VARIABLES}}`,
    ...themeIds.map(buildThemeRule),
    STATIC_RULES,
  ].join('');
}

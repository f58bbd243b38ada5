import type { Locator } from '@playwright/test';

const DIRECTION_MARKS = '[\\u200e\\u200f\\u2066-\\u2069]*';

function buildPatternSource(text: string): string {
  return text
    .split(/\b/)
    .map(part => part.replace(/[$()*+.?[\\\]^{|}]/g, '\\$&').replace(/\s+/g, '\\s+'))
    .join(DIRECTION_MARKS);
}

/** These patterns ignore the invisible direction marks that Jalon puts around Latin runs. */
export const matchSubstring = (text: string): RegExp => new RegExp(buildPatternSource(text));
export const matchPrefix = (text: string): RegExp =>
  new RegExp(`^${DIRECTION_MARKS}${buildPatternSource(text)}`);
export const matchText = (text: string): RegExp =>
  new RegExp(`${matchPrefix(text).source}${DIRECTION_MARKS}$`);

export function stripDirectionMarks(text: string): string {
  return text.replace(new RegExp(DIRECTION_MARKS, 'g'), '');
}

/** The ASCII characters of a one-line element, in the order in which they are drawn from the left. */
export function readVisualOrder(locator: Locator): Promise<string> {
  return locator.evaluate(element => {
    const glyphs = [];
    const range = document.createRange();
    const walker = document.createTreeWalker(element, NodeFilter.SHOW_TEXT);
    while (walker.nextNode()) {
      for (const match of walker.currentNode.textContent.matchAll(/[ -~]/g)) {
        range.setStart(walker.currentNode, match.index);
        range.setEnd(walker.currentNode, match.index + 1);
        glyphs.push({ character: match[0], x: range.getBoundingClientRect().x });
      }
    }
    glyphs.sort((first, second) => first.x - second.x);
    return glyphs
      .map(glyph => glyph.character)
      .join('')
      .trim();
  });
}

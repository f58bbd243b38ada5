import type { Page } from '@playwright/test';

/** Runs in the page, so it can refer to nothing outside its own body. */
function inspectLayout(): string[] {
  const MIN_TARGET_SIZE = 48;
  const TOLERANCE = 1;
  const CONTROLS =
    'a, button, input, summary, [role=button], [role=link], [role=tab], [role=radio], [role=switch], [role=checkbox]';

  const exceedsWidth = (inner, outer) =>
    inner.left < outer.left - TOLERANCE || inner.right > outer.right + TOLERANCE;

  // Words are measured one by one, because the space that ends a line may hang outside its box.
  function listWords(element) {
    const textNodes = [...element.childNodes].filter(node => node.nodeType === Node.TEXT_NODE);
    return textNodes.flatMap(node =>
      [...node.data.matchAll(/\S+/g)].map(word => {
        const range = document.createRange();
        range.setStart(node, word.index);
        range.setEnd(node, word.index + word[0].length);
        return { text: word[0], boxes: [...range.getClientRects()].filter(box => box.width > 0) };
      }),
    );
  }

  function isSplit({ text, boxes }) {
    const hasBreakOpportunity = /[-–/…]/.test(text);
    return !hasBreakOpportunity && boxes.some(box => box.top > boxes[0].top + box.height / 2);
  }

  function findFault(element) {
    const style = getComputedStyle(element);
    const box = element.getBoundingClientRect();
    if (box.width === 0 || box.height === 0) return undefined;
    if (exceedsWidth(box, document.documentElement.getBoundingClientRect())) {
      return 'extends past the screen';
    }
    const isTooWide = element.scrollWidth > element.clientWidth + TOLERANCE;
    if (isTooWide && style.overflowX !== 'visible' && !element.matches('input')) {
      return 'is clipped or scrolls sideways';
    }
    const isTooTall = element.scrollHeight > element.clientHeight + TOLERANCE;
    if (isTooTall && style.overflowY === 'hidden') return 'is clipped vertically';

    const containerBoxes = [box, (element.closest(CONTROLS) ?? element).getBoundingClientRect()];
    const overflows = wordBox => containerBoxes.some(outer => exceedsWidth(wordBox, outer));
    const words = listWords(element);
    if (words.some(({ boxes }) => boxes.some(overflows))) return 'has text outside its box';
    if (words.some(isSplit)) return 'splits a word over two lines';

    const isInlineLink =
      element.matches('a, [role=link]') && /^inline(-block)?$/.test(style.display);
    const isTarget = element.matches(CONTROLS) && !isInlineLink;
    if (isTarget && Math.round(Math.min(box.width, box.height)) < MIN_TARGET_SIZE) {
      return `is a target of ${Math.round(box.width)}x${Math.round(box.height)}`;
    }
    return undefined;
  }

  return [...document.body.querySelectorAll(':not(svg *, [aria-hidden=true] *)')]
    .filter(element => element.checkVisibility({ visibilityProperty: true }))
    .flatMap(element => {
      const fault = findFault(element);
      if (!fault) return [];
      const label = element.ariaLabel ?? element.textContent.trim().slice(0, 40);
      return `<${element.localName}> "${label}" ${fault}`;
    });
}

/** Sideways overflow, clipped text, split words, and controls under 48 points other than inline links. */
export function listLayoutFaults(page: Page): Promise<string[]> {
  return page.evaluate(inspectLayout);
}

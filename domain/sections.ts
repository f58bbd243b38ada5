import type { Token } from './markdown';

/** One top-level unit of a body. A list yields one block per item, without the item's wrapper. */
export interface Block {
  kind: 'heading' | 'paragraph' | 'bullet' | 'step' | 'other';
  tokens: Token[];
  /** Set when `kind` is `step`. */
  stepNumber?: number;
}

/** A `##` heading block followed by its blocks. Text before the first heading is a section too. */
export type Section = Block[];

/** Groups a flat token stream into its outermost elements. */
function splitElements(tokens: readonly Token[]): Token[][] {
  const elements: Token[][] = [];
  let depth = 0;
  for (const token of tokens) {
    if (depth === 0) elements.push([]);
    elements[elements.length - 1].push(token);
    depth += token.nesting;
  }
  return elements;
}

function getInnerTokens(element: Token[]): Token[] {
  return element.slice(1, -1);
}

function convertToBlocks(element: Token[]): Block[] {
  const [{ type, tag }] = element;
  if (type === 'heading_open' && tag === 'h2') return [{ kind: 'heading', tokens: element }];
  if (type === 'paragraph_open') return [{ kind: 'paragraph', tokens: element }];
  if (type !== 'bullet_list_open' && type !== 'ordered_list_open') {
    return [{ kind: 'other', tokens: element }];
  }
  const items = splitElements(getInnerTokens(element)).map(getInnerTokens);
  if (type === 'bullet_list_open') return items.map(tokens => ({ kind: 'bullet', tokens }));
  const firstNumber = Number(element[0].attrGet('start') ?? 1);
  return items.map((tokens, index) => ({ kind: 'step', tokens, stepNumber: firstNumber + index }));
}

export function splitSections(tokens: readonly Token[]): Section[] {
  const sections: Section[] = [];
  for (const block of splitElements(tokens).flatMap(convertToBlocks)) {
    if (block.kind === 'heading' || sections.length === 0) sections.push([]);
    sections[sections.length - 1].push(block);
  }
  return sections;
}

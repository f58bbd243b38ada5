import type { Block, Section } from './sections';

/** How finely two bodies can be paired without putting unrelated lines together. */
export type Granularity = 'block' | 'section' | 'whole';

/** One block of the translation, with the French blocks to show right after it. */
export interface PairedRow {
  sectionIndex: number;
  blockIndex: number;
  /** Undefined only when the translation has no block at all. */
  block: Block | undefined;
  frenchBlocks: Block[];
}

export interface PairedBody {
  granularity: Granularity;
  rows: PairedRow[];
}

function hasHeading(section: Section): boolean {
  return section[0].kind === 'heading';
}

function haveSameBlockKinds(a: Section, b: Section): boolean {
  return (
    a.length === b.length &&
    a.every((block, i) => block.kind === b[i].kind && block.stepNumber === b[i].stepNumber)
  );
}

export function chooseGranularity(
  sections: Section[],
  frenchSections: Section[],
  isOutdated: boolean,
): Granularity {
  const haveSameSections =
    sections.length === frenchSections.length &&
    sections.every((section, index) => hasHeading(section) === hasHeading(frenchSections[index]));
  if (!haveSameSections) return 'whole';
  const haveSameBlocks = sections.every((section, index) =>
    haveSameBlockKinds(section, frenchSections[index]),
  );
  return haveSameBlocks && !isOutdated ? 'block' : 'section';
}

/** The rows of a body shown in one language. */
export function listRows(sections: Section[]): PairedRow[] {
  return sections.flatMap((section, sectionIndex) =>
    section.map((block, blockIndex) => ({ sectionIndex, blockIndex, block, frenchBlocks: [] })),
  );
}

/** Pairs the two headings, and puts the rest of the French section after the section's last row. */
function selectSectionBlocks(
  section: Section,
  frenchSection: Section,
  blockIndex: number,
): Block[] {
  const headingCount = hasHeading(section) ? 1 : 0;
  const heading = blockIndex === 0 ? frenchSection.slice(0, headingCount) : [];
  const rest = blockIndex === section.length - 1 ? frenchSection.slice(headingCount) : [];
  return [...heading, ...rest];
}

/**
 * Puts the French under a translation. The rows are those of `listRows(sections)` at every
 * granularity, which lets a reader keep their position when the French is turned on or off.
 */
export function pairSections(
  sections: Section[],
  frenchSections: Section[],
  isOutdated: boolean,
): PairedBody {
  const granularity = chooseGranularity(sections, frenchSections, isOutdated);
  const rows = listRows(sections);
  if (granularity === 'whole') {
    const lastRow = rows.pop() ?? { sectionIndex: 0, blockIndex: 0, block: undefined };
    return { granularity, rows: [...rows, { ...lastRow, frenchBlocks: frenchSections.flat() }] };
  }
  for (const row of rows) {
    const frenchSection = frenchSections[row.sectionIndex];
    row.frenchBlocks =
      granularity === 'block'
        ? [frenchSection[row.blockIndex]]
        : selectSectionBlocks(sections[row.sectionIndex], frenchSection, row.blockIndex);
  }
  return { granularity, rows };
}

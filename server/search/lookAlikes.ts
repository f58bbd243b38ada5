import type { SheetSummary } from '../../domain/api';
import { getDepartmentCode } from '../../domain/cityCodes';
import { foldText, splitWords } from '../../domain/folding';
import { getOrCreate } from '../collections';
import { isStopWord } from './stopWords';

const CAPITALIZED_PATTERN = /^\p{Lu}\p{Ll}/u;

/** Positions are in `SearchIndex.sheets`. */
export interface LookAlikeGroup {
  positions: number[];
  positionsByDepartment: Map<string, number[]>;
}

function foldWords(text: string): string[] {
  return splitWords(foldText(text, 'fr')).map(word => word.text);
}

/**
 * The French title without its numbers and place names. Local sheets with the same key are
 * look-alikes: "Cours de français à Lyon 3" and "Cours de français au Havre".
 */
export function computeLookAlikeKey({ titles, areaName, organiser }: SheetSummary): string {
  const areaWords = foldWords(areaName ?? '');
  const organiserWords = foldWords(organiser ?? '');
  const keptWords: string[] = [];
  let keptEnd = 0;
  for (const word of splitWords(titles.fr)) {
    const text = foldText(word.text, 'fr');
    if (isStopWord(text, 'fr') || /^\d/.test(text) || areaWords.includes(text)) continue;
    // A capital after a preposition or a dash starts a name; in "Atelier Cuisine" it does not.
    const isName =
      keptWords.length > 0 &&
      CAPITALIZED_PATTERN.test(word.text) &&
      (word.start > keptEnd + 1 || organiserWords.includes(text));
    if (isName) continue;
    keptWords.push(text);
    keptEnd = word.end;
  }
  return keptWords.join(' ');
}

/** Adds the sheet at `position` to the group of `key`, and returns that group. */
export function joinLookAlikeGroup(
  groupsByKey: Map<string, LookAlikeGroup>,
  key: string,
  position: number,
  { departments, cityCodes }: SheetSummary,
): LookAlikeGroup {
  const group = getOrCreate(groupsByKey, key, () => ({
    positions: [],
    positionsByDepartment: new Map(),
  }));
  group.positions.push(position);
  for (const code of new Set([...departments, ...cityCodes.map(getDepartmentCode)])) {
    getOrCreate(group.positionsByDepartment, code, () => []).push(position);
  }
  return group;
}

import type { Bundle } from '../../domain/content';
import type { ContentDatabase } from './database';
import { type RecordTable, type SaveOutcome, saveRecord } from './records';
import { saveSheets } from './saveSheets';
import { writeAtomically } from './sqlite';

type SaveCounts = Record<SaveOutcome, number>;

export interface SaveReport {
  /** Counts the records of the bundle only, not the sheets that follow a changed template. */
  counts: Record<keyof Bundle, SaveCounts>;
  /** The archived sheets to which the bundle gave another status, and which stay archived. */
  keptArchivedIds: string[];
}

function countOutcomes(outcomes: SaveOutcome[]): SaveCounts {
  const counts = { added: 0, changed: 0, unchanged: 0 };
  for (const outcome of outcomes) counts[outcome] += 1;
  return counts;
}

/**
 * Adds or replaces the records of a validated `bundle` by id, all or nothing.
 * A sheet with a `templateId` takes the text of that sheet, now and whenever it changes: its own
 * `translations` are not read.
 */
export function saveBundle(database: ContentDatabase, bundle: Bundle): SaveReport {
  const saveRecords = <Item extends object>(
    table: RecordTable,
    records: Item[],
    getId: (record: Item) => string,
  ): SaveCounts =>
    countOutcomes(records.map(record => saveRecord(database, table, getId(record), record)));

  return writeAtomically(database, () => {
    const counts = {
      themes: saveRecords('themes', bundle.themes, theme => theme.id),
      needs: saveRecords('needs', bundle.needs, need => need.id),
      pages: saveRecords('pages', bundle.pages, page => page.slug),
      terms: saveRecords('terms', bundle.terms, term => term.id),
      synonyms: saveRecords('synonyms', bundle.synonyms, synonymSet => synonymSet.lang),
    };
    const savedSheets = saveSheets(database, bundle.sheets);
    return {
      counts: { ...counts, sheets: countOutcomes(savedSheets.map(({ outcome }) => outcome)) },
      keptArchivedIds: savedSheets.filter(sheet => sheet.isKeptArchived).map(({ id }) => id),
    };
  });
}

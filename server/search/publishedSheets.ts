import type { Names, Sheet } from '../../domain/content';
import { collectField } from '../../domain/localize';
import type { ContentDatabase } from '../db/database';
import {
  findTranslations,
  listPublishedVersions,
  listSummaries,
  type SummaryRecord,
} from '../db/sheets';
import { computeLookAlikeKey } from './lookAlikes';
import { readPostalTown } from './sheetQueries';
import { yieldWhenDue } from './timeSlicing';

const READ_BATCH_SIZE = 200;

/** Shared by the sheets that have the same translations. */
interface IndexedText {
  documentId: number;
  summaries: Names;
  lookAlikeKey: string;
}

export interface IndexedSheet {
  record: SummaryRecord;
  text: IndexedText;
  /** The organiser, the area served and the town of the address. */
  names: string;
}

/** Reuses what is unchanged in `previousSheets`. `indexText` gets each new text and returns its id. */
export async function readPublishedSheets(
  database: ContentDatabase,
  previousSheets: IndexedSheet[],
  indexText: (textId: string, translations: Sheet['translations']) => number,
): Promise<IndexedSheet[]> {
  const previousById = new Map<string, IndexedSheet>();
  const textsById = new Map<string, IndexedText>();
  for (const sheet of previousSheets) {
    previousById.set(sheet.record.id, sheet);
    textsById.set(sheet.record.textId, sheet.text);
    await yieldWhenDue();
  }

  function readText({ textId, summary }: SummaryRecord): IndexedText | undefined {
    const translations = findTranslations(database, textId);
    // A concurrent import has replaced the text; the next build reads its successor.
    if (!translations) return undefined;
    const text = {
      documentId: indexText(textId, translations),
      summaries: collectField(translations, 'summary'),
      lookAlikeKey: computeLookAlikeKey(summary) || textId,
    };
    textsById.set(textId, text);
    return text;
  }

  const sheets: IndexedSheet[] = [];
  const changedIds: string[] = [];
  for (const { id, revision } of listPublishedVersions(database)) {
    const sheet = previousById.get(id);
    if (sheet?.record.revision === revision) sheets.push(sheet);
    else changedIds.push(id);
    await yieldWhenDue();
  }
  for (let start = 0; start < changedIds.length; start += READ_BATCH_SIZE) {
    for (const record of listSummaries(
      database,
      changedIds.slice(start, start + READ_BATCH_SIZE),
    )) {
      const { organiser, areaName } = record.summary;
      const names = [organiser, areaName, readPostalTown(database, record.id)].join('\n');
      const text = textsById.get(record.textId) ?? readText(record);
      if (text) sheets.push({ record, text, names });
      await yieldWhenDue();
    }
  }
  return sheets;
}

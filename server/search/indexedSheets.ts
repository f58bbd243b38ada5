import type { Names, Sheet } from '../../domain/content';
import { collectField } from '../../domain/localize';
import type { Catalogue } from '../catalogue';
import type { ContentDatabase } from '../db/database';
import { listTopicRevisions } from '../db/publishedSheets';
import { findSheetAddress, findTranslations, type SummaryRecord } from '../db/sheets';
import { computeLookAlikeKey } from './lookAlikes';
import { yieldWhenDue } from './timeSlicing';

const READ_BATCH_SIZE = 200;
const POSTAL_TOWN_PATTERN = /\b\d{5} .+$/;

/** Shared by the sheets that have the same translations. */
interface IndexedText {
  documentId: number;
  summaries: Names;
  lookAlikeKey: string;
}

export interface IndexedSheet {
  record: SummaryRecord;
  text: IndexedText;
  /** The organiser, the area served, and the postal code and town of the address. */
  names: string;
}

/** Reuses what is unchanged in `previousSheets`. `indexText` gets each new text and returns its id. */
export async function readIndexedSheets(
  database: ContentDatabase,
  catalogue: Catalogue,
  previousSheets: IndexedSheet[],
  indexText: (textId: string, translations: Sheet['translations']) => number,
): Promise<IndexedSheet[]> {
  const previousByRecord = new Map<SummaryRecord, IndexedSheet>();
  const textsById = new Map<string, IndexedText>();
  for (const sheet of previousSheets) {
    previousByRecord.set(sheet.record, sheet);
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

  function readSheet(record: SummaryRecord): IndexedSheet | undefined {
    const { organiser, areaName } = record.summary;
    const postalTown = findSheetAddress(database, record.id)?.match(POSTAL_TOWN_PATTERN)?.[0];
    const text = textsById.get(record.textId) ?? readText(record);
    return text && { record, text, names: [organiser, areaName, postalTown].join('\n') };
  }

  const sheets: IndexedSheet[] = [];
  const revisions = listTopicRevisions(database, {});
  for (let start = 0; start < revisions.length; start += READ_BATCH_SIZE) {
    for (const record of catalogue.loadRecords(revisions.slice(start, start + READ_BATCH_SIZE))) {
      const sheet = previousByRecord.get(record) ?? readSheet(record);
      if (sheet) sheets.push(sheet);
      await yieldWhenDue();
    }
  }
  return sheets;
}

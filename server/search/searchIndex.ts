import type { SheetSummary } from '../../domain/api';
import type { Names } from '../../domain/content';
import { type Language, LANGUAGES } from '../../domain/languages';
import { collectField } from '../../domain/localize';
import { getOrCreate } from '../collections';
import type { ContentDatabase } from '../db/database';
import { listNeeds, listSynonymSets, listTerms, listThemes } from '../db/records';
import {
  findTranslations,
  listPublishedVersions,
  listSummaries,
  type SummaryRecord,
} from '../db/sheets';
import { type Corpus, CorpusBuilder, type Document } from './corpus';
import { buildGlossary, type Glossary } from './glossary';
import { computeLookAlikeKey } from './lookAlikes';
import { buildThesaurus, type Thesaurus } from './synonyms';
import type { Pause } from './timeSlicing';

const READ_BATCH_SIZE = 200;

export interface IndexedSheet {
  record: SummaryRecord;
  summaries: Names;
  /** A sheet is three documents, each of which other sheets can share. */
  textDocumentId: number;
  topicsDocumentId: number;
  namesDocumentId: number;
  /** Undefined for a national sheet. */
  lookAlikeKey: string | undefined;
}

/** All that a search needs of one version of the published content, except for the bodies. */
export interface SearchIndex {
  sheets: IndexedSheet[];
  corpus: Corpus;
  thesauri: Record<Language, Thesaurus>;
  glossary: Glossary;
}

async function readPublishedRecords(
  database: ContentDatabase,
  previousSheets: IndexedSheet[],
  pause: Pause,
): Promise<SummaryRecord[]> {
  const previousRecords = new Map(previousSheets.map(({ record }) => [record.id, record]));
  const records: SummaryRecord[] = [];
  const changedIds: string[] = [];
  await pause();
  for (const { id, revision } of listPublishedVersions(database)) {
    const record = previousRecords.get(id);
    if (record?.revision === revision) records.push(record);
    else changedIds.push(id);
  }
  for (let start = 0; start < changedIds.length; start += READ_BATCH_SIZE) {
    await pause();
    records.push(...listSummaries(database, changedIds.slice(start, start + READ_BATCH_SIZE)));
  }
  return records;
}

/** Returns a function that gives the names of a sheet's theme and needs as a document. */
function createTopicsReader(
  database: ContentDatabase,
): (sheet: SheetSummary) => { key: string; document: Document } {
  const themeNames = new Map(listThemes(database).map(theme => [theme.id, theme.names]));
  const needNames = new Map(listNeeds(database).map(need => [need.id, need.names]));
  const cache = new Map<string, { key: string; document: Document }>();
  return ({ themeId, needIds }) =>
    getOrCreate(cache, [themeId, ...needIds].join(), () => {
      const topics = [themeNames.get(themeId), ...needIds.map(id => needNames.get(id))];
      const document: Document = Object.fromEntries(
        LANGUAGES.map(lang => [lang, { topics: topics.map(names => names?.[lang]).join('\n') }]),
      );
      return { key: JSON.stringify(document), document };
    });
}

async function buildThesauri(
  database: ContentDatabase,
  corpus: Corpus,
  pause: Pause,
): Promise<Record<Language, Thesaurus>> {
  const groupsByLanguage = new Map(listSynonymSets(database).map(set => [set.lang, set.groups]));
  const thesauri = {} as Record<Language, Thesaurus>;
  for (const lang of LANGUAGES) {
    await pause();
    const { vocabulary } = corpus.indexes[lang];
    thesauri[lang] = buildThesaurus(groupsByLanguage.get(lang) ?? [], vocabulary);
  }
  return thesauri;
}

/**
 * Reads and analyzes only what differs from `previous`, which stays usable. The reads are not one
 * transaction: if the content changes meanwhile, build again from the result.
 */
export async function buildSearchIndex(
  database: ContentDatabase,
  previous?: SearchIndex,
  pause: Pause = () => {},
): Promise<SearchIndex> {
  const records = await readPublishedRecords(database, previous?.sheets ?? [], pause);
  const readTopics = createTopicsReader(database);
  const builder = new CorpusBuilder(previous?.corpus);
  const summariesByTextId = new Map(
    previous?.sheets.map(sheet => [sheet.record.textId, sheet.summaries]),
  );
  const lookAlikeKeysByTextId = new Map<string, string>();
  const sheets: IndexedSheet[] = [];

  for (const record of records) {
    await pause();
    const { textId, summary: sheet } = record;
    const newText = summariesByTextId.has(textId) ? undefined : findTranslations(database, textId);
    if (newText) summariesByTextId.set(textId, collectField(newText, 'summary'));
    const summaries = summariesByTextId.get(textId);
    // A concurrent import has replaced the text; the next build reads its successor.
    if (!summaries) continue;

    const topics = readTopics(sheet);
    const names = [sheet.organiser, sheet.areaName].join('\n');
    sheets.push({
      record,
      summaries,
      textDocumentId: builder.addDocument(textId, () => newText ?? {}),
      topicsDocumentId: builder.addDocument(topics.key, () => topics.document),
      namesDocumentId: builder.addDocument(names, () => ({ names: { names } })),
      lookAlikeKey:
        sheet.scope === 'national'
          ? undefined
          : getOrCreate(lookAlikeKeysByTextId, textId, () => computeLookAlikeKey(sheet)),
    });
  }

  const corpus = await builder.buildCorpus(pause);
  const thesauri = await buildThesauri(database, corpus, pause);
  const glossary = buildGlossary(listTerms(database), corpus.indexes.fr.vocabulary);
  return { sheets, corpus, thesauri, glossary };
}

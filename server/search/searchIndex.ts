import type { SheetSummary } from '../../domain/api';
import { type Language, LANGUAGES } from '../../domain/languages';
import type { Catalogue } from '../catalogue';
import { getOrCreate } from '../collections';
import type { ContentDatabase } from '../db/database';
import { listNeeds, listSynonymSets, listTerms, listThemes } from '../db/records';
import { type Corpus, CorpusBuilder, type Document } from './corpus';
import { buildGlossary, type Glossary } from './glossary';
import { type IndexedSheet, readIndexedSheets } from './indexedSheets';
import { joinLookAlikeGroup, type LookAlikeGroup } from './lookAlikes';
import { buildThesaurus, type Thesaurus } from './synonyms';
import { yieldWhenDue } from './timeSlicing';

/** All that a search needs of one version of the published content, except for the bodies. */
export interface SearchIndex {
  sheets: IndexedSheet[];
  /**
   * A sheet is three documents, which other sheets can share: its text, its topics and its names.
   * Each array is parallel to `sheets`.
   */
  documentIds: Record<'textIds' | 'topicsIds' | 'namesIds', Int32Array>;
  /** Parallel to `sheets`; undefined for a national sheet, and for one with no look-alike. */
  lookAlikeGroups: (LookAlikeGroup | undefined)[];
  nationalPositions: number[];
  corpus: Corpus;
  thesauri: Record<Language, Thesaurus>;
  glossary: Glossary;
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
): Promise<Record<Language, Thesaurus>> {
  const groupsByLanguage = new Map(listSynonymSets(database).map(set => [set.lang, set.groups]));
  const thesauri = {} as Record<Language, Thesaurus>;
  for (const lang of LANGUAGES) {
    await yieldWhenDue();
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
  catalogue: Catalogue,
  previous?: SearchIndex,
): Promise<SearchIndex> {
  const builder = new CorpusBuilder(previous?.corpus);
  const sheets = await readIndexedSheets(
    database,
    catalogue,
    previous?.sheets ?? [],
    (textId, translations) => builder.addDocument(textId, translations),
  );

  const readTopics = createTopicsReader(database);
  const textIds = new Int32Array(sheets.length);
  const topicsIds = new Int32Array(sheets.length);
  const namesIds = new Int32Array(sheets.length);
  const groupsByKey = new Map<string, LookAlikeGroup>();
  const lookAlikeGroups: SearchIndex['lookAlikeGroups'] = sheets.map(() => undefined);
  const nationalPositions: number[] = [];
  for (const [position, { record, text, names }] of sheets.entries()) {
    const { textId, summary } = record;
    const topics = readTopics(summary);
    builder.keepDocument(textId, text.documentId);
    textIds[position] = text.documentId;
    topicsIds[position] = builder.addDocument(topics.key, topics.document);
    namesIds[position] = builder.addDocument(names, { names: { names } });
    if (summary.scope === 'national') {
      nationalPositions.push(position);
    } else {
      const group = joinLookAlikeGroup(groupsByKey, text.lookAlikeKey, position, summary);
      lookAlikeGroups[position] = group;
    }
    await yieldWhenDue();
  }

  const corpus = await builder.buildCorpus();
  return {
    sheets,
    documentIds: { textIds, topicsIds, namesIds },
    lookAlikeGroups: lookAlikeGroups.map(group =>
      group?.positions.length === 1 ? undefined : group,
    ),
    nationalPositions,
    corpus,
    thesauri: await buildThesauri(database, corpus),
    glossary: buildGlossary(listTerms(database), corpus.indexes.fr.vocabulary),
  };
}

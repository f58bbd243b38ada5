import type {
  Bundle,
  Need,
  PageSlug,
  StaticPage,
  SynonymSet,
  Term,
  Theme,
} from '../../domain/content';
import type { ContentDatabase } from './database';
import { serializeCanonically } from './serialization';
import { prepare } from './sqlite';

/** The kinds of content that are stored whole, each in the table of the same name. */
export type RecordTable = Exclude<keyof Bundle, 'sheets'>;
export type SaveOutcome = 'added' | 'changed' | 'unchanged';

function selectRecords<Item>(
  database: ContentDatabase,
  sql: string,
  ...parameters: unknown[]
): Item[] {
  const rows = prepare<string>(database, sql)
    .pluck()
    .all(...parameters);
  return rows.map(row => JSON.parse(row));
}

export function listThemes(database: ContentDatabase): Theme[] {
  return selectRecords(database, `SELECT record FROM themes ORDER BY record ->> 'order', id`);
}

export function listNeeds(database: ContentDatabase): Need[] {
  return selectRecords(database, `SELECT record FROM needs ORDER BY record ->> 'order', id`);
}

export function listTerms(database: ContentDatabase): Term[] {
  return selectRecords(database, 'SELECT record FROM terms ORDER BY id');
}

export function listPages(database: ContentDatabase): StaticPage[] {
  return selectRecords(database, 'SELECT record FROM pages ORDER BY id');
}

export function findPage(database: ContentDatabase, slug: PageSlug): StaticPage | undefined {
  return selectRecords<StaticPage>(database, 'SELECT record FROM pages WHERE id = ?', slug)[0];
}

export function listSynonymSets(database: ContentDatabase): SynonymSet[] {
  return selectRecords(database, 'SELECT record FROM synonyms ORDER BY id');
}

export function saveRecord(
  database: ContentDatabase,
  table: RecordTable,
  id: string,
  record: object,
): SaveOutcome {
  const json = serializeCanonically(record);
  const storedJson = prepare(database, `SELECT record FROM ${table} WHERE id = ?`).pluck().get(id);
  if (json === storedJson) return 'unchanged';
  prepare(
    database,
    `INSERT INTO ${table} VALUES (?, ?) ON CONFLICT DO UPDATE SET record = excluded.record`,
  ).run(id, json);
  return storedJson === undefined ? 'added' : 'changed';
}

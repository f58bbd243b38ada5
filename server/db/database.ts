import type { Database } from 'better-sqlite3';
import { createContentTables } from './migrations/001-createContent';
import { type DatabaseFormat, openSqlite, prepare, readSnapshot } from './sqlite';

export type ContentDatabase = Database;

const CONTENT_FORMAT: DatabaseFormat = {
  name: 'content',
  applicationId: 0x4a4c4e43, // "JLNC"
  migrations: [createContentTables],
};

/**
 * Opens the content database, creating it with its cities if there is none.
 * @throws OperatorError when the file is unreadable, of another kind or of a newer format.
 */
export function openDatabase(path: string): ContentDatabase {
  const database = openSqlite(path, CONTENT_FORMAT);
  // An import that reported success must also survive a power cut.
  database.pragma('synchronous = FULL');
  return database;
}

function readCounter(database: ContentDatabase, sql: string): number {
  return prepare(database, sql).pluck().get() as number;
}

/**
 * A number that changes after any write. It is comparable only on the same connection.
 * Inside `readSnapshot`, it is the version of that snapshot.
 */
export function getContentVersion(database: ContentDatabase): number {
  // data_version counts the commits of other connections only.
  return (
    readCounter(database, 'PRAGMA data_version') + readCounter(database, 'SELECT total_changes()')
  );
}

/** Returns a getter that calls `build` on first use, and again after the content has changed. */
export function cacheByContentVersion<Value>(
  database: ContentDatabase,
  build: (previous: Value | undefined) => Value,
): () => Value {
  let cached: { version: number; value: Value } | undefined;
  return () =>
    readSnapshot(database, () => {
      const version = getContentVersion(database);
      if (cached?.version !== version) cached = { version, value: build(cached?.value) };
      return cached.value;
    });
}

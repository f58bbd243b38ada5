import { mkdirSync } from 'node:fs';
import { dirname } from 'node:path';
import Sqlite, { type Database, type Statement } from 'better-sqlite3';
import { getOrCreate } from '../collections';
import { OperatorError } from '../errors';

/** Long enough for a write to wait behind a large import. Readers never wait in WAL mode. */
const BUSY_TIMEOUT_MS = 60_000;

type Migration = (database: Database) => void;

export interface DatabaseFormat {
  name: string;
  /** `PRAGMA application_id`, which tells this kind of file from any other SQLite file. */
  applicationId: number;
  /** The migration at index N upgrades format N to N + 1. A released one never changes. */
  migrations: Migration[];
}

function readFormatVersion(database: Database, format: DatabaseFormat): number {
  const isEmpty = database.prepare('SELECT 1 FROM sqlite_schema').get() === undefined;
  if (!isEmpty && database.pragma('application_id', { simple: true }) !== format.applicationId) {
    throw new Error(`the file is not a Jalon ${format.name} database`);
  }
  const version = database.pragma('user_version', { simple: true }) as number;
  if (version > format.migrations.length) {
    throw new Error(
      `its format version is ${version} and this release reads up to ` +
        `${format.migrations.length}; upgrade Jalon`,
    );
  }
  return version;
}

/** One transaction, so that a killed process leaves the previous format whole. */
function migrate(database: Database, format: DatabaseFormat): void {
  writeAtomically(database, () => {
    // Read under the write lock: another process may have migrated the file meanwhile.
    const version = readFormatVersion(database, format);
    for (const applyMigration of format.migrations.slice(version)) applyMigration(database);
    database.pragma(`application_id = ${format.applicationId}`);
    database.pragma(`user_version = ${format.migrations.length}`);
  });
}

/** Opens the file at `path`, creating it or upgrading its format as needed. */
export function openSqlite(path: string, format: DatabaseFormat): Database {
  let database: Database | undefined;
  try {
    mkdirSync(dirname(path), { recursive: true });
    database = new Sqlite(path, { timeout: BUSY_TIMEOUT_MS });
    const version = readFormatVersion(database, format);
    database.pragma('journal_mode = WAL');
    if (version < format.migrations.length) migrate(database, format);
    return database;
  } catch (error) {
    database?.close();
    throw new OperatorError(
      `Cannot open the ${format.name} database ${path}: ${(error as Error).message}`,
      { cause: error },
    );
  }
}

const statementCaches = new WeakMap<Database, Map<string, Statement>>();

/** Compiles `sql` once per connection. */
export function prepare<Row = unknown>(database: Database, sql: string): Statement<unknown[], Row> {
  const statements = getOrCreate(statementCaches, database, () => new Map());
  return getOrCreate(statements, sql, () => database.prepare(sql)) as Statement<unknown[], Row>;
}

/** Runs the synchronous `write` under the write lock, and rolls it back if it throws. */
export function writeAtomically<Result>(database: Database, write: () => Result): Result {
  return database.transaction(write).immediate();
}

/** Runs the synchronous `read` on one version of the data, whatever other processes commit. */
export function readSnapshot<Result>(database: Database, read: () => Result): Result {
  if (database.inTransaction) return read();
  prepare(database, 'BEGIN').run();
  try {
    return read();
  } finally {
    if (database.inTransaction) prepare(database, 'COMMIT').run();
  }
}

import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import type { FastifyInstance } from 'fastify';
import type { Bundle } from '../../domain/content';
import { buildApp } from '../../server/app';
import { type ContentDatabase, openDatabase } from '../../server/db/database';
import { saveBundle } from '../../server/db/saveBundle';
import { readSettings, type Settings } from '../../server/settings';

export interface TestDatabase {
  database: ContentDatabase;
  databasePath: string;
  /** A temporary directory that `close` removes. */
  directory: string;
  close(): void;
}

export interface TestServer extends TestDatabase {
  app: FastifyInstance;
  settings: Settings;
  logLines: string[];
  close(): Promise<void>;
}

let emptyDatabaseImage: Buffer | undefined;

/** The cities are inserted once per test file; each database is then a copy. */
function getEmptyDatabaseImage(): Buffer {
  if (!emptyDatabaseImage) {
    const database = openDatabase(':memory:');
    emptyDatabaseImage = database.serialize();
    database.close();
  }
  return emptyDatabaseImage;
}

/** A real database file with every city, and `bundle` if given. */
export function createTestDatabase(bundle?: Bundle): TestDatabase {
  const directory = mkdtempSync(join(tmpdir(), 'jalon-test-'));
  const databasePath = join(directory, 'jalon.db');
  writeFileSync(databasePath, getEmptyDatabaseImage());
  const database = openDatabase(databasePath);
  if (bundle) saveBundle(database, bundle);
  const close = () => {
    database.close();
    rmSync(directory, { recursive: true });
  };
  return { database, databasePath, directory, close };
}

/**
 * The real app, ready for `inject`. It reads through its own connection, so a write to the
 * returned `database` reaches it the way a write by the content command does.
 */
export async function createTestServer(
  bundle?: Bundle,
  environment: NodeJS.ProcessEnv = {},
): Promise<TestServer> {
  const testDatabase = createTestDatabase(bundle);
  const settings = readSettings({ DATABASE_PATH: testDatabase.databasePath, ...environment });
  const database = openDatabase(settings.databasePath);
  const logLines: string[] = [];
  const app = buildApp({ database, settings, logStream: { write: line => logLines.push(line) } });
  await app.ready();
  const close = async () => {
    await app.close();
    database.close();
    testDatabase.close();
  };
  return { ...testDatabase, app, settings, logLines, close };
}

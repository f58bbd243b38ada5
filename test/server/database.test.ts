import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import Sqlite from 'better-sqlite3';
import { buildApp } from '../../server/app';
import { getContentVersion, openDatabase } from '../../server/db/database';
import {
  listNeeds,
  listPages,
  listSynonymSets,
  listTerms,
  listThemes,
} from '../../server/db/records';
import { saveBundle } from '../../server/db/saveBundle';
import { iterateSheets } from '../../server/db/sheets';
import { openSqlite, readSnapshot } from '../../server/db/sqlite';
import { readSettings } from '../../server/settings';
import { buildBundle } from '../fixtures/builders';
import format1Bundle from '../fixtures/contentFormat1.json';
import { createTestDatabase } from '../support/server';

let testDatabase;
let path;

beforeEach(() => {
  testDatabase = createTestDatabase();
  path = join(testDatabase.directory, 'other.db');
});
afterEach(() => testDatabase.close());

describe('openDatabase', () => {
  test('refuses a newer format', () => {
    testDatabase.database.pragma('user_version = 99');
    expect(() => openDatabase(testDatabase.databasePath)).toThrow(/format version is 99.*upgrade/);
  });

  test('refuses another program’s database and leaves it untouched', () => {
    new Sqlite(path).exec('CREATE TABLE notes (text TEXT)').close();
    const bytes = readFileSync(path);
    expect(() => openDatabase(path)).toThrow('not a Jalon content database');
    expect(readFileSync(path).equals(bytes)).toBe(true);
  });

  test('names a file that is not a database', () => {
    writeFileSync(path, '{"themes": []}');
    expect(() => openDatabase(path)).toThrow(`${path}: file is not a database`);
  });
});

describe('migrations', () => {
  const buildFormat = (...scripts) => ({
    name: 'test',
    applicationId: 1,
    migrations: scripts.map(sql => database => database.exec(sql)),
  });

  function migrateAndListTables(...scripts) {
    const database = openSqlite(path, buildFormat(...scripts));
    const tableNames = database.prepare('SELECT name FROM sqlite_schema').pluck().all();
    database.close();
    return tableNames;
  }

  test('only the missing ones run', () => {
    migrateAndListTables('CREATE TABLE a (x)');
    expect(migrateAndListTables('CREATE TABLE a (x)', 'CREATE TABLE b (x)')).toEqual(['a', 'b']);
  });

  test('an interrupted creation leaves no table', () => {
    expect(() => migrateAndListTables('CREATE TABLE a (x); INVALID')).toThrow('syntax error');
    expect(migrateAndListTables('CREATE TABLE b (x)')).toEqual(['b']);
  });
});

describe('a database of format 1', () => {
  let database;

  beforeEach(() => {
    const dump = readFileSync(join(__dirname, '../fixtures/contentFormat1.sql'), 'utf8');
    new Sqlite(path).exec(dump).close();
    database = openDatabase(path);
  });
  afterEach(() => database.close());

  test('opens with all its content', () => {
    expect({
      themes: listThemes(database),
      needs: listNeeds(database),
      sheets: [...iterateSheets(database)],
      pages: listPages(database),
      terms: listTerms(database),
      synonyms: listSynonymSets(database),
    }).toEqual(format1Bundle);
  });

  test('is served', async () => {
    const app = buildApp({ database, settings: readSettings({ DATABASE_PATH: path }) });
    const response = await app.inject('/sheets?needId=find-class&city=69123');
    await app.close();
    expect(response.json().items).toMatchObject([
      { id: 'library-1', title: 'Bibliothèque', areaName: 'Lyon', distanceKm: 2 },
      { id: 'class', areaName: 'Rhône' },
    ]);
  });
});

describe('content versions', () => {
  let reader;

  beforeEach(() => {
    reader = openDatabase(testDatabase.databasePath);
  });
  afterEach(() => reader.close());

  test('a write changes the version on the writer’s connection and on others', () => {
    const connections = [testDatabase.database, reader];
    const versions = connections.map(getContentVersion);
    saveBundle(testDatabase.database, buildBundle());
    expect(getContentVersion(connections[0])).not.toBe(versions[0]);
    expect(getContentVersion(connections[1])).not.toBe(versions[1]);
  });

  test('a snapshot sees neither the data nor the version of an import committed during it', () => {
    readSnapshot(reader, () => {
      const version = getContentVersion(reader);
      saveBundle(testDatabase.database, buildBundle());
      expect([listThemes(reader), getContentVersion(reader)]).toEqual([[], version]);
    });
    expect(listThemes(reader)).toHaveLength(1);
  });
});

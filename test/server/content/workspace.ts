import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import type { Bundle } from '../../../domain/content';
import { runCli } from '../../../server/content/cli';
import { findSheet, iterateSheets } from '../../../server/db/sheets';
import { createTestDatabase, type TestDatabase } from '../../support/server';

/** Runs the content command on `testDatabase`, with input files in its temporary directory. */
export function createWorkspace({ database, databasePath, directory }: TestDatabase) {
  const writeFile = (name: string, content: string | Buffer) => {
    const path = join(directory, name);
    mkdirSync(dirname(path), { recursive: true });
    writeFileSync(path, content);
    return path;
  };
  const runCommand = (...args: string[]) => {
    const output = { stdout: '', stderr: '' };
    const exitCode = runCli(args, {
      databasePath,
      print: text => (output.stdout += `${text}\n`),
      printNotice: text => (output.stderr += `${text}\n`),
    });
    return { exitCode, ...output };
  };
  return {
    database,
    databasePath,
    directory,
    writeFile,
    runCommand,
    importBundle: (bundle: object) =>
      runCommand('import', writeFile('bundle.json', JSON.stringify(bundle))),
    exportBundle(): Bundle {
      const path = join(directory, 'export.json');
      expect(runCommand('export', path).exitCode).toBe(0);
      return JSON.parse(readFileSync(path, 'utf8'));
    },
    findSheet: (id: string) => findSheet(database, id),
    listPlaces: () => [...iterateSheets(database)].filter(sheet => sheet.templateId),
  };
}

/** A workspace that starts each test with a new database holding `bundle`. */
export function setUpWorkspace(bundle?: Bundle) {
  const workspace = {} as ReturnType<typeof createWorkspace>;
  let testDatabase: TestDatabase;
  beforeEach(() => {
    testDatabase = createTestDatabase(bundle);
    Object.assign(workspace, createWorkspace(testDatabase));
  });
  afterEach(() => testDatabase.close());
  return workspace;
}

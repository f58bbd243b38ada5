import { spawn, spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { existsSync, statSync } from 'node:fs';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { buildBundle, buildSheet, buildTranslation } from '../../fixtures/builders';
import { setUpWorkspace } from './workspace';

const NODE_ARGS = ['--import', 'tsx', 'server/content/main.ts'];
const bundle = buildBundle({ sheets: [buildSheet()] });
const workspace = setUpWorkspace(bundle);

/** What npm sets up when the user runs it in the workspace's directory. */
function buildSpawnOptions(databasePath: string) {
  return {
    cwd: join(__dirname, '../../..'),
    env: { ...process.env, DATABASE_PATH: databasePath, INIT_CWD: workspace.directory },
  };
}

function runWithoutDatabase(...args: string[]) {
  const databasePath = join(workspace.directory, 'new/jalon.db');
  workspace.writeFile('bundle.json', JSON.stringify(bundle));
  const { status, stderr } = spawnSync(process.execPath, [...NODE_ARGS, ...args], {
    ...buildSpawnOptions(databasePath),
    encoding: 'utf8',
  });
  return { status, stderr, hasDatabase: existsSync(databasePath) };
}

test('import creates the database, from a path relative to where npm was run', () => {
  expect(runWithoutDatabase('import', 'bundle.json')).toMatchObject({
    status: 0,
    hasDatabase: true,
  });
});

test('check needs no database and creates none', () => {
  expect(runWithoutDatabase('check', 'bundle.json')).toMatchObject({
    status: 0,
    hasDatabase: false,
  });
});

test('export fails without a database, rather than write an empty bundle', () => {
  expect(runWithoutDatabase('export', 'bundle.json')).toMatchObject({
    status: 1,
    hasDatabase: false,
  });
});

test('a failure exits non-zero with a message and no stack trace', () => {
  expect(runWithoutDatabase('import', 'absent.json')).toMatchObject({
    status: 1,
    stderr: expect.stringMatching(/\nabsent\.json: No such file or directory\n$/),
  });
});

test('an import killed half-way leaves the old content whole', async () => {
  const before = workspace.exportBundle();
  // 80 MB overflows SQLite's page cache, so uncommitted pages reach the log long before the commit.
  const largeSheets = Array.from({ length: 2000 }, (_, index) => {
    const fr = buildTranslation({ body: `${index}`.padEnd(40_000, ' mot') });
    return buildSheet({ id: `large-${index}`, translations: { fr } });
  });
  const sheets = [buildSheet({ organiser: 'Changed' }), ...largeSheets];
  const file = workspace.writeFile('large.json', JSON.stringify({ sheets }));
  const getLogSize = () => statSync(`${workspace.databasePath}-wal`).size;

  const child = spawn(process.execPath, [...NODE_ARGS, 'import', file], {
    ...buildSpawnOptions(workspace.databasePath),
    stdio: 'ignore',
  });
  const exit = once(child, 'exit');
  while (child.exitCode === null && getLogSize() < 2_000_000) await sleep(1);
  child.kill('SIGKILL');

  expect(await exit).toEqual([null, 'SIGKILL']);
  expect(workspace.database.pragma('integrity_check', { simple: true })).toBe('ok');
  expect(workspace.exportBundle()).toEqual(before);
});

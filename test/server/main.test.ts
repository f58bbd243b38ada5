import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { createServer } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { text } from 'node:stream/consumers';
import { readSettings } from '../../server/settings';

describe('readSettings', () => {
  test('an unset or empty variable takes its default', () => {
    expect(readSettings({ PORT: '', DATABASE_PATH: '' })).toMatchObject({
      databasePath: 'data/jalon.db',
      eventsDatabasePath: join('data', 'events.db'),
      host: '127.0.0.1',
      port: 3000,
      publicUrl: 'http://127.0.0.1:3000',
    });
  });

  test('PUBLIC_URL loses its trailing slash', () => {
    expect(readSettings({ PUBLIC_URL: 'https://example.org/' }).publicUrl).toBe(
      'https://example.org',
    );
  });

  test.each([
    ['PORT', '70000'],
    ['PUBLIC_URL', 'example.org'],
    ['TRUSTED_PROXIES', 'nginx'],
    ['TRUSTED_PROXIES', '10.0.0.0/99'],
    ['LOG_LEVEL', 'verbose'],
  ])('refuses %s=%s by name', (name, value) => {
    expect(() => readSettings({ [name]: value })).toThrow(`Invalid setting ${name}="${value}"`);
  });
});

describe('the server process', () => {
  let directory;
  let child;

  beforeEach(() => {
    directory = mkdtempSync(join(tmpdir(), 'jalon-test-'));
  });
  afterEach(() => {
    child.kill('SIGKILL');
    rmSync(directory, { recursive: true });
  });

  function spawnServer(port) {
    const env = { ...process.env, DATABASE_PATH: join(directory, 'new', 'jalon.db'), PORT: port };
    child = spawn(process.execPath, ['--import', 'tsx', 'server/main.ts'], { env });
  }

  async function waitForExit() {
    const [stderr, [exitCode]] = await Promise.all([text(child.stderr), once(child, 'exit')]);
    return { stderr, exitCode };
  }

  function waitForUrl() {
    return new Promise(resolve => {
      child.stdout.on('data', chunk => {
        const match = /listening at (http:[^"]+)/.exec(String(chunk));
        if (match) resolve(match[1]);
      });
    });
  }

  test('creates a missing database with its cities', async () => {
    spawnServer('0');
    const response = await fetch(`${await waitForUrl()}/cities/69123`);
    expect(await response.json()).toMatchObject({ name: 'Lyon' });
  });

  test('exits cleanly on SIGTERM', async () => {
    spawnServer('0');
    await waitForUrl();
    child.kill('SIGTERM');
    expect(await waitForExit()).toEqual({ exitCode: 0, stderr: '' });
  });

  test('reports a bad setting in one line', async () => {
    spawnServer('http');
    expect(await waitForExit()).toEqual({
      exitCode: 1,
      stderr: 'Invalid setting PORT="http": Expected an integer from 0 to 65535\n',
    });
  });

  test('reports a busy port in one line', async () => {
    const listener = createServer().listen(0, '127.0.0.1');
    await once(listener, 'listening');
    const { port } = listener.address();
    spawnServer(String(port));
    expect(await waitForExit().finally(() => listener.close())).toEqual({
      exitCode: 1,
      stderr: `Cannot listen on HOST=127.0.0.1 PORT=${port}: the port is already in use\n`,
    });
  });
});

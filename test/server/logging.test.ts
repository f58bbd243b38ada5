import { buildApp } from '../../server/app';
import { readSettings } from '../../server/settings';
import { buildBundle, buildSheet } from '../fixtures/builders';
import { createTestDatabase } from '../support/server';

const SENSITIVE_PATTERN = /sensitive|203\.0\.113|69123/;

let testDatabase;
let app;
let log;

beforeAll(() => {
  testDatabase = createTestDatabase(buildBundle({ sheets: [buildSheet({ id: 'sensitive' })] }));
  app = buildApp({
    database: testDatabase.database,
    settings: readSettings({ DATABASE_PATH: testDatabase.databasePath, LOG_LEVEL: 'debug' }),
    logStream: { write: line => (log += line) },
  });
  app.get('/throw/:id', request => {
    throw new TypeError(`Cannot read\n${request.url} for ${request.ip}`);
  });
  app.get('/send-twice/:id', (_request, reply) => {
    reply.send('first');
    reply.send('second');
  });
});
afterAll(async () => {
  await app.close();
  testDatabase.close();
});

async function captureLog(url) {
  log = '';
  await app.inject({ url, remoteAddress: '203.0.113.7' });
  return log;
}

test.each([
  '/sheets/sensitive',
  '/sheets/sensitive-unknown',
  '/sheets/sensitive%E0%A4%A',
  '/sheets?city=69123&age=sensitive',
  '/cities?q=sensitive',
  '/search?q=sensitive',
  '/s/sensitive',
  '/sensitive?city=69123',
  '/throw/sensitive?city=69123',
  '/send-twice/sensitive?city=69123',
])('GET %s logs no URL, parameter or address', async url => {
  expect(await captureLog(url)).not.toMatch(SENSITIVE_PATTERN);
});

test('a failure logs its route pattern, error type and stack frames', async () => {
  expect(JSON.parse(await captureLog('/throw/sensitive'))).toMatchObject({
    req: { method: 'GET', route: '/throw/:id' },
    err: { type: 'TypeError', stack: expect.stringContaining('logging.test.ts') },
  });
});

test('a failure tells the client nothing of its cause', async () => {
  expect((await app.inject('/throw/sensitive')).json()).toEqual({
    statusCode: 500,
    code: 'INTERNAL_ERROR',
    message: 'Internal server error',
  });
});

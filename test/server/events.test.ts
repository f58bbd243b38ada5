import { deleteExpiredEvents, openEventsDatabase, saveEvents } from '../../server/db/events';
import { buildApp } from '../../server/app';
import { createTestServer } from '../support/server';

const DAY_MS = 86_400_000;
const installId = '0123456789abcdef0123456789abcdef';
const batch = { installId, events: [{ name: 'app_opened', language: 'ar' }] };

let server;
let eventsDatabase;

beforeEach(async () => {
  server = await createTestServer();
  eventsDatabase = openEventsDatabase(server.settings.eventsDatabasePath);
});
afterEach(async () => {
  eventsDatabase.close();
  await server.close();
});

const listRows = () => eventsDatabase.prepare('SELECT * FROM events').all();

async function postEvents(payload, { remoteAddress, forwardedFor = '203.0.113.1' } = {}) {
  const headers = { 'content-type': 'application/json', 'x-forwarded-for': forwardedFor };
  const request = { method: 'POST', url: '/events', payload, headers, remoteAddress };
  return (await server.app.inject(request)).statusCode;
}

test('stores the day, install id, name and fields, and nothing else', async () => {
  expect(await postEvents(batch)).toBe(204);
  expect(listRows()).toEqual([
    {
      day: expect.stringMatching(/^\d{4}-\d\d-\d\d$/),
      install_id: installId,
      name: 'app_opened',
      fields: '{"language":"ar"}',
    },
  ]);
});

test('accepts a full batch of the longest event', async () => {
  const events = Array(50).fill({ name: 'search_completed', hasResults: false });
  expect(await postEvents({ installId, events })).toBe(204);
});

test('accepts events while an import holds the content database', async () => {
  server.database.exec('BEGIN IMMEDIATE');
  expect(await postEvents(batch)).toBe(204);
});

test.each([
  ['an unknown name', { installId, events: [{ name: 'location_read' }] }, 400],
  [
    'search text',
    { installId, events: [{ name: 'search_completed', hasResults: true, q: 'asile' }] },
    400,
  ],
  ['an extra field', { ...batch, city: '69123' }, 400],
  ['a free-text install id', { ...batch, installId: 'user@example.org' }, 400],
  ['51 events', { installId, events: Array(51).fill(batch.events[0]) }, 400],
  ['truncated JSON', '{"installId":', 400],
  ['an oversized body', { ...batch, padding: 'x'.repeat(9000) }, 413],
])('refuses %s', async (_description, payload, statusCode) => {
  expect(await postEvents(payload)).toBe(statusCode);
  expect(listRows()).toEqual([]);
});

describe('rate limit', () => {
  async function exhaustLimit(client) {
    for (let count = 0; count < 600; count++) expect(await postEvents(batch, client)).toBe(204);
  }

  test('counts each client behind a trusted proxy apart', async () => {
    await exhaustLimit({ forwardedFor: '203.0.113.1' });
    expect(await postEvents(batch, { forwardedFor: '203.0.113.1' })).toBe(429);
    expect(await postEvents(batch, { forwardedFor: '203.0.113.2' })).toBe(204);
  });

  test('ignores X-Forwarded-For from a direct client', async () => {
    const remoteAddress = '198.51.100.1';
    await exhaustLimit({ remoteAddress });
    expect(await postEvents(batch, { remoteAddress, forwardedFor: '203.0.113.2' })).toBe(429);
  });

  test('leaves the content readable', async () => {
    const remoteAddress = '198.51.100.1';
    await exhaustLimit({ remoteAddress });
    expect((await server.app.inject({ url: '/themes', remoteAddress })).statusCode).toBe(200);
  });
});

describe('retention', () => {
  test('an event is deleted after 180 days and no sooner', () => {
    const savedAt = Date.UTC(2026, 0, 1);
    saveEvents(eventsDatabase, batch, savedAt);
    deleteExpiredEvents(eventsDatabase, savedAt + 179 * DAY_MS);
    expect(listRows()).toHaveLength(1);
    deleteExpiredEvents(eventsDatabase, savedAt + 180 * DAY_MS);
    expect(listRows()).toHaveLength(0);
  });

  test('a starting server deletes expired events', async () => {
    saveEvents(eventsDatabase, batch, Date.now() - 181 * DAY_MS);
    const app = buildApp({ database: server.database, settings: server.settings });
    await app.ready();
    await app.close();
    expect(listRows()).toEqual([]);
  });
});

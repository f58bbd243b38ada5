import { once } from 'node:events';
import { createServer } from 'node:http';
import { createHttpContentApi } from '../../src/services/httpContentApi';
import { getSheetResource, THEMES_RESOURCE } from '../../src/store/content/resources';
import { FIXTURE_BUNDLE, getFixtureSheet } from '../fixtures/guide';
import { openDataLayer } from '../support/dataLayer';

const SHEET = getFixtureSheet('diploma');
const SHEET_JSON = JSON.stringify(SHEET);
const LOGIN_PAGE = '<!doctype html><title>Wi-Fi login</title>';

let server;

async function startServer(handleRequest) {
  server = createServer(handleRequest).listen(0, '127.0.0.1');
  await once(server, 'listening');
  return createHttpContentApi(`http://127.0.0.1:${server.address().port}`);
}

function createHandler(status, body) {
  return (_, response) => response.writeHead(status).end(body);
}

afterEach(async () => {
  jest.useRealTimers();
  jest.restoreAllMocks();
  server.closeAllConnections();
  await once(server.close(), 'close');
});

describe.each([
  ['status 500', createHandler(500, '{"code":"SHEET_ARCHIVED"}')],
  ['truncated JSON', createHandler(200, SHEET_JSON.slice(0, 80))],
  [
    'a body cut by a closed connection',
    (_, response) => response.write('{"id":', () => response.destroy()),
  ],
  ['a Wi-Fi login page with status 200', createHandler(200, LOGIN_PAGE)],
  ['a Wi-Fi login page with status 404', createHandler(404, LOGIN_PAGE)],
  ['a proxy’s JSON with status 200', createHandler(200, '{"captive":true}')],
  ['a proxy’s JSON with status 404', createHandler(404, '{"code":"NOT_FOUND"}')],
  ['an empty body with status 410', createHandler(410, '')],
  ['JSON null', createHandler(200, 'null')],
])('a server that answers with %s', (_, handleRequest) => {
  test('fails the requests that refresh favourites and the guide', async () => {
    const api = await startServer(handleRequest);

    await expect(api.getSheetBatch([SHEET.id])).rejects.toThrow();
    await expect(api.getGuide('69')).rejects.toThrow();
  });

  test('loses nothing and marks nothing as archived', async () => {
    const { storage, database, loader, loadPayload } = await openDataLayer(
      await startServer(handleRequest),
    );
    const resource = getSheetResource(SHEET.id);
    await database.favourites.addFavourite({ payload: SHEET, fetchedAt: 0 });
    await database.cache.writeEntry(THEMES_RESOURCE, {
      payload: FIXTURE_BUNDLE.themes,
      fetchedAt: 0,
    });
    const storedContents = storage.dumpContents();

    expect(await loadPayload(resource)).toEqual(SHEET);
    expect(await loadPayload(THEMES_RESOURCE)).toEqual(FIXTURE_BUNDLE.themes);
    expect(loader.getState(resource).hasFailed).toBe(true);
    expect(storage.dumpContents()).toBe(storedContents);
  });
});

describe('the 10 s limit', () => {
  let fetchSpy;

  beforeEach(() => {
    jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate', 'queueMicrotask'] });
    fetchSpy = jest.spyOn(globalThis, 'fetch');
  });

  async function sendUnansweredRequest() {
    const api = await startServer();
    const result = api.getSheet(SHEET.id);
    const [, response] = await once(server, 'request');
    return { result, response };
  }

  test('accepts an answer that arrives just in time', async () => {
    const { result, response } = await sendUnansweredRequest();
    jest.advanceTimersByTime(9_999);
    response.end(SHEET_JSON);

    expect(await result).toEqual(SHEET);
  });

  test('abandons a request with no answer', async () => {
    const { result } = await sendUnansweredRequest();
    jest.advanceTimersByTime(10_000);

    await expect(result).rejects.toMatchObject({ name: 'AbortError' });
  });

  test('covers the body as well as the headers', async () => {
    const { result, response } = await sendUnansweredRequest();
    jest.advanceTimersByTime(6_000);
    response.write(SHEET_JSON.slice(0, 80));
    await fetchSpy.mock.results[0].value;
    jest.advanceTimersByTime(4_000);

    await expect(result).rejects.toMatchObject({ name: 'AbortError' });
  });
});

import { gunzipSync } from 'node:zlib';
import * as v from 'valibot';
import { guideSchema, sheetListSchema } from '../../domain/api';
import { replaceCityCentres } from '../../server/db/cities';
import { saveBundle } from '../../server/db/saveBundle';
import { setSheetStatus } from '../../server/db/saveSheets';
import {
  buildBundle,
  buildNeed,
  buildSheet,
  buildTerm,
  buildTheme,
  buildTranslation,
} from '../fixtures/builders';
import { createTestServer } from '../support/server';

const nationalSheet = buildSheet({
  id: 'national',
  translations: { fr: buildTranslation(), ar: buildTranslation({ title: 'دروس الفرنسية' }) },
});
const page = { slug: 'legal', bodies: { fr: 'Mentions' }, updatedAt: '2026-01-01' };
const bundle = buildBundle({
  themes: [buildTheme({ order: 10 }), buildTheme({ id: 'papers', slug: 'papers', order: 2 })],
  needs: [buildNeed({ order: 10 }), buildNeed({ id: 'renew', themeId: 'papers', order: 2 })],
  terms: [buildTerm()],
  pages: [page],
  sheets: [
    nationalSheet,
    buildSheet({ id: 'lyon', scope: 'city', cityCodes: ['69123'], lat: 45.75, lng: 4.85 }),
    buildSheet({ id: 'annecy', scope: 'city', cityCodes: ['74010'] }),
    buildSheet({ id: 'paris', scope: 'city', cityCodes: ['75056'] }),
    buildSheet({ id: 'paris-18', scope: 'city', cityCodes: ['75118'] }),
    buildSheet({ id: 'rhone', scope: 'department', departments: ['69'] }),
    buildSheet({ id: 'permit', themeId: 'papers', needIds: ['renew'] }),
    buildSheet({ id: 'draft', status: 'draft' }),
    buildSheet({ id: 'archived', status: 'archived' }),
  ],
});

let server;

beforeEach(async () => {
  server = await createTestServer(bundle);
});
afterEach(() => server.close());

const getJson = async url => (await server.app.inject(url)).json();
const listIds = records => records.map(({ id }) => id);
const getItemIds = async url => listIds((await getJson(url)).items);

test.each([
  ['/themes', ['papers', 'french']],
  ['/needs', ['renew', 'find-class']],
  ['/needs?themeId=', ['renew', 'find-class']],
  ['/needs?themeId=french', ['find-class']],
  ['/terms', ['caf']],
  ['/sheets?needId=find-class&city=69123', ['lyon', 'rhone', 'national']],
  ['/sheets?needId=find-class&city=75118&scope=city', ['paris', 'paris-18']],
  ['/sheets?needId=find-class&city=75056&scope=city', ['paris', 'paris-18']],
  ['/sheets?needId=find-class&city=74011', ['annecy', 'national']],
  ['/sheets?needId=renew&city=&dept=&age=&level=&lang=&limit=', ['permit']],
  ['/sheets?themeId=papers', ['permit']],
  ['/sheets?themeId=papers&needId=find-class', []],
  ['/sheets?dept=69', ['rhone', 'national', 'permit']],
  ['/sheets?needId=unknown', []],
])('GET %s lists %j', async (url, expectedIds) => {
  expect(await getItemIds(url)).toEqual(expectedIds);
});

test('a list names the department of its city', async () => {
  const list = v.parse(sheetListSchema, await getJson('/sheets?city=69123'));
  expect(list.departmentName).toBe('Rhône');
});

test.each([
  ['ar', { lang: 'ar', title: 'دروس الفرنسية' }],
  ['ti', { lang: 'fr', title: 'Cours de français' }],
  ['', { lang: 'fr', title: 'Cours de français' }],
])('a title requested in "%s" says which language it is in', async (lang, expected) => {
  const { items } = await getJson(`/sheets?needId=find-class&scope=national&lang=${lang}`);
  expect(items).toMatchObject([expected]);
});

test('a title with quotes, backslashes and characters of any byte length is listed unchanged', async () => {
  const title = '"Été", \\n }] درس ትምህርቲ 𞤀';
  const translations = { fr: buildTranslation({ title }) };
  saveBundle(server.database, buildBundle({ sheets: [{ ...nationalSheet, translations }] }));
  expect((await getJson('/sheets?needId=find-class&scope=national')).items).toMatchObject([
    { title },
  ]);
});

test('a sheet that was listed in one language is then listed in another', async () => {
  await getJson('/sheets?needId=find-class&scope=national&lang=fr');
  const { items } = await getJson('/sheets?needId=find-class&scope=national&lang=ar');
  expect(items).toMatchObject([{ title: 'دروس الفرنسية' }]);
});

test('with a former city code, a sheet of today’s city fails no filter', async () => {
  const { items } = await getJson('/sheets?city=74011&ignoreFilters=true');
  expect(items.find(({ id }) => id === 'annecy').failedFilters).toEqual([]);
});

test('a distance from an estimated centre is marked', async () => {
  const { items } = await getJson('/sheets?city=01002&ignoreFilters=true');
  expect(items[0]).toMatchObject({ id: 'lyon', isDistanceEstimated: true });
});

test.each([
  ['/health', { status: 'ok' }],
  ['/sheets/national', nationalSheet],
  ['/pages/legal', page],
  ['/sheet-batch?ids=national', { items: [nationalSheet], unavailableIds: [] }],
  ['/sheet-batch?ids=123', { items: [], unavailableIds: ['123'] }],
  [
    '/sheet-batch?ids=national,draft,archived,unknown,national',
    { items: [nationalSheet], unavailableIds: ['draft', 'archived', 'unknown'] },
  ],
])('GET %s answers with its record', async (url, expected) => {
  expect(await getJson(url)).toEqual(expected);
});

test.each([
  ['/sheets/archived', 410, 'SHEET_ARCHIVED'],
  ['/sheets/draft', 404, 'SHEET_NOT_FOUND'],
  ['/sheets/unknown', 404, 'SHEET_NOT_FOUND'],
  ['/pages/unknown', 404, 'PAGE_NOT_FOUND'],
  ['/cities/69999', 404, 'CITY_NOT_FOUND'],
  ['/api/sheets/national', 404, 'ROUTE_NOT_FOUND'],
  ['/sheets/%E0%A4%A', 400, 'FST_ERR_BAD_URL'],
])('GET %s answers %i %s', async (url, statusCode, code) => {
  const response = await server.app.inject(url);
  expect([response.statusCode, response.json().code]).toEqual([statusCode, code]);
});

test('an id over the length limit is an unknown sheet', async () => {
  const response = await server.app.inject(`/sheets/${'a'.repeat(2000)}`);
  expect(response.json().code).toBe('SHEET_NOT_FOUND');
});

test.each([
  ['/sheets?age=30', 'age'],
  ['/sheets?level=B1', 'level'],
  ['/sheets?lang=de', 'lang'],
  ['/sheets?lang=fr&lang=ar', 'lang'],
  ['/sheets?city=Lyon', 'city'],
  ['/sheets?city=69999', 'city'],
  ['/sheets?city=75018', 'city'],
  ['/sheets?dept=99', 'dept'],
  ['/sheets?limit=0', 'limit'],
  ['/sheets?limit=101', 'limit'],
  ['/sheets?limit=1.5', 'limit'],
  ['/sheets?offset=-1', 'offset'],
  ['/sheets?scope=region', 'scope'],
  ['/sheets?ignoreFilters=maybe', 'ignoreFilters'],
  ['/sheets?needId=a%20b', 'needId'],
  ['/needs?themeId=%00', 'themeId'],
  ['/guide?dept=99', 'dept'],
  ['/sheet-batch', 'ids'],
  ['/sheet-batch?ids=a,,b', 'ids.1'],
  [`/sheet-batch?ids=${Array(101).fill('a')}`, 'ids'],
  ['/cities', 'q'],
  [`/cities?q=${'a'.repeat(101)}`, 'q'],
  ['/cities/Lyon', 'code'],
  ['/city-table/99', 'part'],
])('GET %s answers 400 naming %s', async (url, name) => {
  const response = await server.app.inject(url);
  expect(response.statusCode).toBe(400);
  expect(response.json().message).toContain(`"${name}"`);
});

test.each(['/health', '/themes', '/sheets/archived', '/unknown'])(
  'GET %s is open to any origin and never cached',
  async url => {
    const { headers } = await server.app.inject({ url, headers: { origin: 'http://localhost' } });
    expect(headers).toMatchObject({
      'cache-control': 'no-store',
      'access-control-allow-origin': '*',
    });
  },
);

test.each(['/sheets', '/terms', '/guide?dept=69', '/city-table/0'])(
  'GET %s gives the same JSON with and without gzip',
  async url => {
    const response = await server.app.inject({ url, headers: { 'accept-encoding': 'gzip' } });
    expect(response.headers['content-encoding']).toBe('gzip');
    expect(JSON.parse(gunzipSync(response.rawPayload).toString())).toEqual(await getJson(url));
  },
);

test.each(['gzip', 'identity'])('HEAD /guide gives the length of the %s body', async encoding => {
  const request = { url: '/guide?dept=69', headers: { 'accept-encoding': encoding } };
  const { headers } = await server.app.inject({ ...request, method: 'HEAD' });
  const { rawPayload } = await server.app.inject(request);
  expect(Number(headers['content-length'])).toBe(rawPayload.length);
});

describe('GET /guide', () => {
  test('holds the national sheets, and the sheets and cities of the department', async () => {
    const guide = v.parse(guideSchema, await getJson('/guide?dept=69'));
    expect(listIds(guide.sheets).sort()).toEqual(['lyon', 'national', 'permit', 'rhone']);
    expect(guide.cities.map(({ name }) => name)).toEqual(
      expect.arrayContaining(['Lyon', 'Lyon 3e', 'Bron']),
    );
  });

  test('holds only national sheets when no department is set', async () => {
    const guide = v.parse(guideSchema, await getJson('/guide'));
    expect([listIds(guide.sheets).sort(), guide.cities]).toEqual([['national', 'permit'], []]);
  });

  test('counts the published sheets of all France per need', async () => {
    expect((await getJson('/guide?dept=23')).sheetCountByNeed).toEqual({
      'find-class': 6,
      renew: 1,
    });
  });

  test('gives a new revision to an edited sheet only', async () => {
    const previousRevisions = (await getJson('/guide')).sheets.map(({ revision }) => revision);
    saveBundle(
      server.database,
      buildBundle({ sheets: [{ ...nationalSheet, contact: { phone: '01 99 00 12 34' } }] }),
    );
    const { sheets } = await getJson('/guide');
    expect(listIds(sheets.filter(({ revision }) => !previousRevisions.includes(revision)))).toEqual(
      ['national'],
    );
  });
});

describe('a running server', () => {
  const url = '/sheets?needId=find-class&city=69123';

  beforeEach(() => getJson(url));

  test('drops a sheet once it is archived', async () => {
    setSheetStatus(server.database, 'lyon', 'archived');
    expect(await getItemIds(url)).toEqual(['rhone', 'national']);
  });

  test('shows an imported change', async () => {
    const translations = { fr: buildTranslation({ title: 'Nouveau titre' }) };
    saveBundle(server.database, buildBundle({ sheets: [{ ...nationalSheet, translations }] }));
    expect((await getJson(url)).items.at(-1).title).toBe('Nouveau titre');
  });

  test('measures distances from a centre that was replaced', async () => {
    replaceCityCentres(server.database, [{ inseeCode: '69123', lat: 46.75, lng: 4.85 }]);
    expect((await getJson(url)).items[0]).toMatchObject({ id: 'lyon', distanceKm: 111 });
  });

  test('shows an imported term', async () => {
    await getJson('/terms');
    saveBundle(server.database, buildBundle({ terms: [buildTerm({ id: 'cpam' })] }));
    expect(await getItemIds('/terms')).toEqual(['caf', 'cpam']);
  });

  test('drops a sheet that moved to another need', async () => {
    saveBundle(
      server.database,
      buildBundle({ sheets: [{ ...nationalSheet, needIds: ['renew'] }] }),
    );
    expect(await getItemIds(url)).toEqual(['lyon', 'rhone']);
  });
});

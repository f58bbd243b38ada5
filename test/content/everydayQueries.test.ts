import { search, searchIds } from '../server/search/support';
import { importStarterGuide } from '../server/starterGuide';
import { createTestServer } from '../support/server';
import { EVERYDAY_QUERIES } from './everydayQueries';

const cases = Object.entries(EVERYDAY_QUERIES).flatMap(([expectedIds, queriesByLanguage]) =>
  Object.entries(queriesByLanguage).flatMap(([lang, queries]) =>
    queries.map(q => ({ lang, q, expectedIds })),
  ),
);

let server;

beforeAll(async () => {
  server = await createTestServer();
  importStarterGuide(server.databasePath);
});

afterAll(() => server.close());

describe('everyday queries on the starter guide (model-labelled)', () => {
  test.each(cases)('$lang "$q" has $expectedIds in the first three', async testCase => {
    const ids = await searchIds(server, testCase.q, { lang: testCase.lang });
    const expected = expect.stringMatching(`^(${testCase.expectedIds})`);
    expect(ids.slice(0, 3)).toContainEqual(expected);
  });
});

test.each([
  ['uk', 'школа', 'primary-school'],
  ['ru', 'школа', 'primary-school'],
  ['fr', 'école', 'primary-school'],
  ['fr', 'apprendre le français', 'french-classes'],
  ['ar', 'تعلم الفرنسية', 'french-classes'],
  ['en', 'toothache', 'doctor'],
  ['uk', 'болить зуб', 'doctor'],
])('%s "%s" ranks %s first (model-labelled)', async (lang, q, expectedId) => {
  expect((await searchIds(server, q, { lang }))[0]).toBe(expectedId);
});

test('"hosing" in English finds housing sheets', async () => {
  const { items } = await search(server, 'hosing', { lang: 'en' });
  expect(items.slice(0, 3).map(item => item.themeId)).toEqual(['housing', 'housing', 'housing']);
});

test.each(['xqzwk', 'asdf', 'asdf qwer zxcv', 'azertyuiop', 'ъыщфжэ', 'ظظضضصث', '!!??'])(
  'the nonsense "%s" finds nothing in any language',
  async q => {
    for (const lang of Object.keys(EVERYDAY_QUERIES.doctor)) {
      expect(await search(server, q, { lang })).toEqual({ items: [], terms: [] });
    }
  },
);

import { findNearestCities } from '../../domain/cityTable';
import { createHttpContentApi } from '../../src/services/httpContentApi';
import { InMemoryContentApi } from '../fakes/InMemoryContentApi';
import { FIXTURE_BUNDLE, getFixtureSheet } from '../fixtures/guide';
import { buildNumberedSheets } from '../fixtures/numberedSheets';
import { createTestServer } from '../support/server';

async function openInMemoryApi() {
  return { api: new InMemoryContentApi(), close: async () => undefined };
}

async function openHttpApi() {
  const { app, close } = await createTestServer(FIXTURE_BUNDLE);
  return { api: createHttpContentApi(await app.listen({ host: '127.0.0.1', port: 0 })), close };
}

function listIds(records) {
  return records.map(record => record.id);
}

describe.each([
  ['the in-memory API', openInMemoryApi],
  ['the HTTP client on the real server', openHttpApi],
])('%s', (_, openApi) => {
  const lyonQuery = {
    needId: 'find-class',
    city: '69123',
    age: '18to25',
    level: 'beginner',
    lang: 'en',
  };
  let api;
  let close;

  beforeAll(async () => {
    ({ api, close } = await openApi());
  });
  afterAll(() => close());

  test('lists the themes in order', async () => {
    expect(await api.getThemes()).toEqual(FIXTURE_BUNDLE.themes);
  });

  test('lists the needs of one theme in order', async () => {
    expect(listIds(await api.getNeeds('french'))).toEqual([
      'find-class',
      'get-diploma',
      'practise',
    ]);
  });

  test('lists the glossary', async () => {
    expect(await api.getTerms()).toEqual(FIXTURE_BUNDLE.terms);
  });

  test.each(FIXTURE_BUNDLE.pages)('returns the page $slug', async page => {
    expect(await api.getPage(page.slug)).toEqual(page);
  });

  test.each([
    ['lyon', '69123'],
    ['gueret', '23096'],
    ['villefranche sur saone', '69264'],
    ['۶۹۱۰۰', '69266'],
  ])('finds the city "%s" first', async (query, inseeCode) => {
    expect((await api.searchCities(query))[0]).toMatchObject({ inseeCode });
  });

  test('serves a city table in which a position finds its city', async () => {
    const { partCount } = await api.getCityTablePart(0);
    const parts = await Promise.all(
      Array.from({ length: partCount }, (_, index) => api.getCityTablePart(index)),
    );

    expect(findNearestCities(parts, { lat: 46.17, lng: 1.87 })[0].name).toBe('Guéret');
  });

  describe('listSheets', () => {
    test('filters, orders and counts', async () => {
      const { items, ...totals } = await api.listSheets(lyonQuery);

      expect(listIds(items)).toEqual(['class-lyon', 'class-rhone', 'class-online']);
      expect(totals).toEqual({
        counts: { city: 1, department: 1, national: 1 },
        hidden: 5,
        departmentName: 'Rhône',
      });
    });

    test('describes each sheet, with French as the fallback', async () => {
      const { items } = await api.listSheets({ ...lyonQuery, lang: 'ar' });

      expect(items).toMatchObject([
        { title: 'ورشة الفرنسية في ليون', lang: 'ar', areaName: 'Lyon', distanceKm: 0 },
        { title: 'Cours pour les jeunes du Rhône', lang: 'fr', areaName: 'Rhône' },
        { frenchTitle: 'Cours en ligne', areaName: null, organiser: null, distanceKm: null },
      ]);
    });

    test('treats an arrondissement as its city', async () => {
      const { items } = await api.listSheets({ ...lyonQuery, city: '75118' });

      expect(listIds(items)).toEqual(['class-paris', 'class-online']);
    });

    test('pages through one scope by distance when the filters are ignored', async () => {
      const list = await api.listSheets({
        ...lyonQuery,
        ignoreFilters: true,
        scope: 'city',
        offset: 2,
        limit: 2,
      });

      expect(listIds(list.items)).toEqual(['class-villeurbanne', 'class-lille']);
      expect(list).toMatchObject({ counts: { city: 5, department: 1, national: 2 }, hidden: 0 });
    });

    test('lists the published sheets of a theme', async () => {
      const { items } = await api.listSheets({ themeId: 'french', scope: 'national', lang: 'fr' });

      expect(listIds(items)).toEqual(['class-minors', 'class-online', 'diploma']);
    });
  });

  test('returns a sheet with all its translations', async () => {
    expect(await api.getSheet('class-lyon')).toEqual(getFixtureSheet('class-lyon'));
  });

  test.each(['class-archived', 'class-draft', 'unknown'])(
    'returns null for the sheet %s',
    async sheetId => {
      expect(await api.getSheet(sheetId)).toBeNull();
    },
  );

  test('splits a batch into published and unavailable sheets', async () => {
    expect(
      await api.getSheetBatch(['class-archived', 'diploma', 'class-draft', 'unknown']),
    ).toEqual({
      items: [getFixtureSheet('diploma')],
      unavailableIds: ['class-archived', 'class-draft', 'unknown'],
    });
  });

  test('rejects a batch of more than 100 ids', async () => {
    await expect(api.getSheetBatch(listIds(buildNumberedSheets(101)))).rejects.toThrow();
  });

  describe('searchSheets', () => {
    test('tolerates a typo', async () => {
      const { items } = await api.searchSheets({ q: 'hosing', lang: 'en' });

      expect(listIds(items.slice(0, 2)).sort()).toEqual(['emergency-housing', 'social-housing']);
    });

    test('shows a French match in the requested language, with whole-word offsets', async () => {
      const { items } = await api.searchSheets({ q: 'demand', lang: 'uk' });

      expect(items[0]).toMatchObject({
        title: 'Заява на соціальне житло',
        matches: { frenchTitle: [{ start: 0, end: 8 }] },
      });
    });

    test('names the filters that a sheet fails', async () => {
      const { items } = await api.searchSheets({
        q: 'debating',
        lang: 'en',
        city: '59350',
        level: 'none',
      });

      expect(items).toMatchObject([
        { id: 'class-lyon-advanced', failedFilters: ['area', 'level'] },
      ]);
    });

    test('returns the glossary term that the query names', async () => {
      expect(listIds((await api.searchSheets({ q: 'caf', lang: 'en' })).terms)).toEqual(['caf']);
    });

    test.each(['closed', 'planned', 'zzzz&limit=xx#'])('finds nothing for "%s"', async q => {
      expect(await api.searchSheets({ q, lang: 'en' })).toEqual({ items: [], terms: [] });
    });

    test('rejects a query of one character', async () => {
      await expect(api.searchSheets({ q: 'a', lang: 'en' })).rejects.toThrow();
    });
  });

  describe('getGuide', () => {
    const nationalIds = [
      'class-minors',
      'class-online',
      'diploma',
      'emergency-housing',
      'housing-aid',
      'social-housing',
    ];

    test('holds the national sheets, and the sheets and cities of the department', async () => {
      const guide = await api.getGuide('75');

      expect(listIds(guide.sheets).sort()).toEqual([...nationalIds, 'class-paris'].sort());
      expect(guide.cities).toContainEqual(expect.objectContaining({ inseeCode: '75118' }));
      expect(guide).toMatchObject({
        departmentName: 'Paris',
        sheetCountByNeed: { 'find-class': 8 },
      });
    });

    test('holds only the national sheets when it has no department', async () => {
      const guide = await api.getGuide(undefined);

      expect(listIds(guide.sheets).sort()).toEqual(nationalIds);
      expect(guide).toMatchObject({ departmentCode: null, cities: [] });
    });
  });
});

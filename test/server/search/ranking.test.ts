import { summarizeSheet } from '../../../domain/sheetList';
import { listCities } from '../../../server/db/cities';
import { computeLookAlikeKey } from '../../../server/search/lookAlikes';
import { buildSheet } from '../../fixtures/builders';
import { createTestDatabase } from '../../support/server';
import { buildFrenchSheet, buildText, createServerStarter, search, searchIds } from './support';

const LYON = '69123';

const startServer = createServerStarter();

describe('filters', () => {
  const buildMention = index =>
    buildSheet({
      id: `mention-${index}`,
      translations: { fr: buildText(`Fiche ${index}`, 'On y parle un peu de bourse.') },
    });
  const grant = buildFrenchSheet('grant', 'Bourse', {
    scope: 'city',
    cityCodes: ['59350'],
    ageBrackets: ['18to25'],
    frenchLevels: ['advanced'],
  });

  test('a fitting sheet comes first and the other says why it does not fit', async () => {
    const server = await startServer({ sheets: [grant, buildMention(1)] });
    const { items } = await search(server, 'bourse', { city: LYON, age: 'over25', level: 'none' });
    expect(items).toMatchObject([
      { id: 'mention-1', failedFilters: [] },
      { id: 'grant', failedFilters: ['area', 'age', 'level'] },
    ]);
  });

  test.each([
    [{}, ['national', 'grant']],
    [{ city: '59350' }, ['grant', 'national']],
  ])('with %j, equal local and national matches are ordered %j', async (filters, expectedIds) => {
    const server = await startServer({ sheets: [grant, buildFrenchSheet('national', 'Bourse')] });
    expect(await searchIds(server, 'bourse', filters)).toEqual(expectedIds);
  });

  test('the best match stays on the page however many weaker sheets fit', async () => {
    const mentions = Array.from({ length: 30 }, (_, index) => buildMention(index));
    const server = await startServer({ sheets: [grant, ...mentions] });
    const ids = await searchIds(server, 'bourse', { age: 'over25', limit: 5 });
    expect(ids.slice(4)).toEqual(['grant']);
  });
});

describe.each([
  ['one text', () => buildText('Cours de français', 'Un cours de français en groupe.')],
  [
    'texts that differ by the town',
    name => buildText(`Cours de français à ${name}`, `Un cours de français à ${name}.`),
  ],
])('300 look-alikes with %s', (_description, buildTownText) => {
  const procedure = buildSheet({
    id: 'procedure',
    type: 'procedure',
    translations: { fr: buildText('Contrat d’intégration', 'Il donne des cours de français.') },
  });
  let sheets;

  beforeAll(() => {
    const { database, close } = createTestDatabase();
    const cities = listCities(database)
      .filter(city => !/\d/.test(city.name))
      .sort((a, b) => b.population - a.population)
      .slice(0, 300);
    close();
    const classes = cities.map(({ inseeCode, name, lat, lng }) =>
      buildSheet({
        id: `class-${inseeCode}`,
        translations: { fr: buildTownText(name) },
        organiser: name === 'Brest' ? 'Association Passerelle' : 'Centre social',
        scope: 'city',
        cityCodes: [inseeCode],
        lat: lat ?? undefined,
        lng: lng ?? undefined,
      }),
    );
    sheets = [...classes, procedure];
  });

  test('the nearest three stand for the rest', async () => {
    const server = await startServer({ sheets });
    const { items } = await search(server, 'cours de français', { city: LYON });
    const distances = items.filter(item => item.scope === 'city').map(item => item.distanceKm);
    expect(items[0].areaName).toBe('Lyon');
    expect(distances).toHaveLength(3);
    expect(Math.max(...distances)).toBeLessThan(10);
  });

  test.each([{}, { city: LYON }])(
    'the procedure is among the first three for %j',
    async filters => {
      const server = await startServer({ sheets });
      const ids = await searchIds(server, 'cours de français', filters);
      expect(ids.slice(0, 3)).toContain('procedure');
    },
  );

  test.each([
    ['town', 'cours de français Roubaix', 'Roubaix'],
    ['organiser', 'cours passerelle', 'Brest'],
  ])('a query that names the %s finds that one', async (_name, q, expectedAreaName) => {
    const server = await startServer({ sheets });
    const { items } = await search(server, q, { city: LYON });
    expect(items.slice(0, 3).map(item => item.areaName)).toContain(expectedAreaName);
  });
});

describe('computeLookAlikeKey', () => {
  const computeKey = (title, areaName = null, organiser = undefined) =>
    computeLookAlikeKey(summarizeSheet(buildFrenchSheet('sheet', title, { organiser }), areaName));

  test.each([
    ['Atelier vélo au Havre'],
    ['Atelier vélo – Saint-Étienne-du-Rouvray'],
    ['Atelier vélo n° 12'],
    ['Lyon : atelier vélo', 'Lyon'],
    ['Atelier vélo Jean Jaurès', 'Lille', 'Centre Jean Jaurès'],
  ])('ignores the name in "%s"', (...sheetFields) => {
    expect(computeKey(...sheetFields)).toBe(computeKey('Atelier vélo'));
  });

  test('keeps a capitalised subject', () => {
    expect(computeKey('Atelier Cuisine')).not.toBe(computeKey('Atelier Couture'));
  });
});

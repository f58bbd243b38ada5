import * as v from 'valibot';
import { searchCities } from '../../domain/citySearch';
import { cityTablePartSchema, findNearestCities } from '../../domain/cityTable';
import { citySchema } from '../../domain/content';
import { listCities, listCitiesByPostalCode, replaceCityCentres } from '../../server/db/cities';
import { createTestServer } from '../support/server';

let server;
let cities;

beforeAll(async () => {
  server = await createTestServer();
  cities = listCities(server.database);
});
afterAll(() => server.close());

const getJson = async url => (await server.app.inject(url)).json();
const findCities = async query => (await getJson(`/cities?q=${encodeURIComponent(query)}`)).items;
const listCodes = records => records.map(({ inseeCode }) => inseeCode);

test('the database holds every commune and arrondissement as a valid City', () => {
  expect(v.parse(v.array(citySchema), cities)).toHaveLength(34_969 + 45);
});

test('each arrondissement has an exact centre of its own', () => {
  const exact = cities.filter(city => /\d/.test(city.name) && !city.isCentreEstimated);
  expect(new Set(exact.map(({ lat, lng }) => `${lat} ${lng}`)).size).toBe(45);
});

test('a former commune’s code gives today’s commune', async () => {
  expect(await getJson('/cities/93059')).toMatchObject({ inseeCode: '93066', name: 'Saint-Denis' });
});

test('a postal code lists its cities, largest first', () => {
  expect(listCodes(listCitiesByPostalCode(server.database, '75018'))).toEqual(['75056', '75118']);
});

describe('GET /cities', () => {
  test.each([
    ['Bourg-en-Bresse', '01053'],
    ['bourg en bresse', '01053'],
    ['01000', '01053'],
    ['villeneuve-d-ascq', '59009'],
    ['Villeneuve d’Ascq', '59009'],
    ['villeneuve dascq', '59009'],
    ['ascq', '59009'],
    ['st etienne', '42218'],
    ['Montreuil', '93048'],
    ['20000', '2A004'],
    ['20200', '2B033'],
    ['۶۹۱۰۰', '69266'],
    ['٦٩١٠٠', '69266'],
    ['69 100', '69266'],
    ['69100 VILLEURBANNE CEDEX 2', '69266'],
    ['Saint-Denis (93)', '93066'],
    ['havre', '76351'],
    ['Seynod', '74010'],
    ['vandoeuvre', '54547'],
    ['ivry s/ seine', '94041'],
    ['paris', '75056'],
    ['paris 1', '75101'],
    ['paris 18', '75118'],
    ['lyon 3e', '69383'],
    ['Lyon 03', '69383'],
    ['Marseille 13ème arrondissement', '13213'],
    ['toul', '54528'],
    ['toulo', '31555'],
    ['Mamoudzou', '97611'],
    ['ليون', '69123'],
    ['لیل', '59350'],
    ['Ліон', '69123'],
    ['Пари', '75056'],
    ['ፓሪስ', '75056'],
    ['noumea', '98818'],
    ['Y', '80829'],
  ])('%s gives %s first', async (query, inseeCode) => {
    expect((await findCities(query))[0].inseeCode).toBe(inseeCode);
  });

  test('namesakes come largest first, each with its department', async () => {
    expect((await findCities('Saint-Denis')).slice(0, 2)).toMatchObject([
      { inseeCode: '97411', departmentCode: '974', departmentName: 'La Réunion' },
      { inseeCode: '93066', departmentCode: '93', departmentName: 'Seine-Saint-Denis' },
    ]);
  });

  test('"st" is both an abbreviation and a prefix', async () => {
    expect(listCodes(await findCities('st'))).toEqual(expect.arrayContaining(['67482', '42218']));
  });

  test.each(['%%', '--', 'zzzz', 'ليون 69'])('%s finds nothing', async query => {
    expect(await findCities(query)).toEqual([]);
  });

  test.each(['st', 'la', 'y', '69', 'ste marie', 'marseille 13', 'seine'])(
    '%s gives what the phone’s own search gives',
    async query => {
      expect(await findCities(query)).toEqual(searchCities(cities, query));
    },
  );
});

describe('GET /city-table', () => {
  let urls;
  let parts;

  beforeAll(async () => {
    const { partCount } = await getJson('/city-table/0');
    urls = Array.from({ length: partCount }, (_, index) => `/city-table/${index}`);
    parts = v.parse(v.array(cityTablePartSchema), await Promise.all(urls.map(getJson)));
  });

  test('weighs under 400 kB compressed', async () => {
    const headers = { 'accept-encoding': 'gzip' };
    const responses = await Promise.all(urls.map(url => server.app.inject({ url, headers })));
    expect(Buffer.concat(responses.map(({ rawPayload }) => rawPayload)).length).toBeLessThan(
      400_000,
    );
  });

  test.each([
    ['Paris 18e', 48.893, 2.35, '75118'],
    ['Montreuil', 48.862, 2.443, '93048'],
    ['Guéret', 46.17, 1.87, '23096'],
    ['Ajaccio', 41.92, 8.74, '2A004'],
    ['Cayenne', 4.935, -52.33, '97302'],
  ])('a position in %s gives it first', (name, lat, lng, inseeCode) => {
    expect(findNearestCities(parts, { lat, lng })[0]).toMatchObject({ name, inseeCode });
  });

  test('a position at the edge of Toulouse offers Toulouse', () => {
    expect(listCodes(findNearestCities(parts, { lat: 43.65, lng: 1.44 }))).toContain('31555');
  });

  test.each([
    ['Brussels', 50.85, 4.35],
    ['Kabul', 34.53, 69.17],
  ])('a position in %s gives nothing', (_name, lat, lng) => {
    expect(findNearestCities(parts, { lat, lng })).toEqual([]);
  });

  test('a replaced centre is exact and gives the table a new version', async () => {
    const centre = { inseeCode: '01002', lat: 46, lng: 5.4 };
    expect(replaceCityCentres(server.database, [centre])).toBe(1);
    expect(await getJson('/cities/01002')).toMatchObject({ ...centre, isCentreEstimated: false });
    expect((await getJson('/city-table/0')).version).not.toBe(parts[0].version);
  });
});

import fc from 'fast-check';
import { AGE_BRACKETS, FRENCH_LEVELS, SCOPES, SHEET_STATUSES } from '../../domain/content';
import { LANGUAGES } from '../../domain/languages';
import { listCitiesByDepartment } from '../../server/db/cities';
import { createHttpContentApi } from '../../src/services/httpContentApi';
import { coversQuery, listGuideSheets } from '../../src/store/content/guideLists';
import { buildSheet } from '../fixtures/builders';
import { FIXTURE_BUNDLE } from '../fixtures/guide';
import { createTestServer } from '../support/server';

const SEED = 20270108;
const DEPARTMENT_CODES = ['69', '75', '23', '2A', '974'];
const CITY_CODES = [
  '69123',
  '69383',
  '69266',
  '75056',
  '75118',
  '23096',
  '2A004',
  '97411',
  '59350',
];
const NEED_IDS = ['find-class', 'get-diploma', 'practise'];

function createOptionalArbitrary(values) {
  return fc.constantFrom(undefined, ...values);
}

const sheetFieldsArbitrary = fc.record({
  needIds: fc.subarray(NEED_IDS, { minLength: 1 }),
  scope: fc.constantFrom(...SCOPES),
  departments: fc.subarray(DEPARTMENT_CODES, { maxLength: 2 }),
  cityCodes: fc.subarray(CITY_CODES, { maxLength: 3 }),
  ageBrackets: fc.subarray([...AGE_BRACKETS]),
  frenchLevels: fc.subarray([...FRENCH_LEVELS]),
  status: fc.constantFrom('published', 'published', 'published', ...SHEET_STATUSES),
  updatedAt: fc.constantFrom('2025-03-06', '2026-01-01', '2026-01-01T08:00:00+02:00'),
  position: fc.option(
    fc.record({
      lat: fc.integer({ min: 420, max: 510 }).map(tenths => tenths / 10),
      lng: fc.integer({ min: 1, max: 80 }).map(tenths => tenths / 10),
    }),
    { freq: 3 },
  ),
});

let server;
let api;

beforeAll(async () => {
  const sheets = fc
    .sample(sheetFieldsArbitrary, { seed: SEED, numRuns: 600 })
    .map(({ position, ...fields }, index) =>
      buildSheet({ id: `sheet-${index}`, ...fields, ...position }),
    );
  server = await createTestServer({ ...FIXTURE_BUNDLE, sheets });
  api = createHttpContentApi(await server.app.listen({ host: '127.0.0.1', port: 0 }));
});
afterAll(() => server.close());

test.each(DEPARTMENT_CODES)(
  'the guide of department %s lists what the server lists',
  async departmentCode => {
    const guide = await api.getGuide(departmentCode);
    const townCodes = listCitiesByDepartment(server.database, departmentCode).map(
      city => city.inseeCode,
    );
    const queryArbitrary = fc.record({
      needId: fc.constantFrom(...NEED_IDS, 'play-sport'),
      city: fc.oneof(
        fc.constantFrom(...townCodes),
        fc.constantFrom(...townCodes.filter(code => CITY_CODES.includes(code))),
      ),
      age: createOptionalArbitrary(AGE_BRACKETS),
      level: createOptionalArbitrary(FRENCH_LEVELS),
      lang: fc.constantFrom(...LANGUAGES),
      scope: createOptionalArbitrary(SCOPES),
      offset: createOptionalArbitrary([0, 20]),
      limit: createOptionalArbitrary([100]),
    });

    await fc.assert(
      fc.asyncProperty(queryArbitrary, async query => {
        expect(coversQuery(guide, query)).toBe(true);
        expect(listGuideSheets(guide, query)).toEqual(await api.listSheets(query));
      }),
      { seed: SEED, numRuns: 100 },
    );
  },
);

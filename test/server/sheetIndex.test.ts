import { selectSheets, summarizeSheet } from '../../domain/sheetList';
import { ListSerializer } from '../../server/lists/listSerializer';
import { SheetIndex } from '../../server/lists/sheetIndex';
import { buildSheet } from '../fixtures/builders';

const LYON_CENTRE = { lat: 45.76, lng: 4.84, isCentreEstimated: false };

const sheets = Array.from({ length: 3000 }, (_, index) => {
  const position = { lat: 45.7 + (index % 37) / 300, lng: 4.8 + (index % 41) / 300 };
  const sheet = buildSheet({
    id: `sheet-${index}`,
    scope: 'city',
    cityCodes: ['69123', '69383'],
    departments: index % 3 === 0 ? ['69'] : [],
    ageBrackets: index % 5 === 0 ? ['under18'] : [],
    ...(index % 7 !== 0 && position),
  });
  return summarizeSheet(sheet, 'Lyon');
});

/** The same list from the server's index and serializer, and from the offline guide's function. */
function buildBothLists(sheetIndex, parameters) {
  const query = { lang: 'fr', offset: 0, limit: 20, ...parameters };
  const selection = { ...sheetIndex.select(query, LYON_CENTRE), departmentName: null };
  const json = new ListSerializer().serializeList(selection, query, LYON_CENTRE);
  return {
    actual: JSON.parse(json.toString()),
    expected: selectSheets(sheets, query, LYON_CENTRE),
  };
}

test.each([
  { city: '69123' },
  { city: '69123', age: 'over25' },
  { city: '69383', age: 'under18', offset: 120 },
  { city: '69266' },
  { dept: '69', age: 'over25' },
  { city: '75056', age: 'over25', ignoreFilters: true },
  { city: '69123', ignoreFilters: true, offset: 2560 },
])('with 3,000 sheets in one city, %j lists what selectSheets does', parameters => {
  const { actual, expected } = buildBothLists(new SheetIndex(sheets), parameters);

  expect(actual.items).toHaveLength(20);
  expect(actual).toMatchObject(expected);
});

test('the groups cached for one age are not used for another', () => {
  const sheetIndex = new SheetIndex(sheets);
  buildBothLists(sheetIndex, { city: '69123', age: 'under18' });
  const { actual, expected } = buildBothLists(sheetIndex, { city: '69123', age: 'over25' });

  expect(actual).toMatchObject(expected);
});

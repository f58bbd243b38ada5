import { selectSheets, summarizeSheet } from '../../domain/sheetList';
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
// Shared by the cases, so that each one also meets the groups that the earlier ones cached.
const sheetIndex = new SheetIndex(sheets);

test.each([
  { city: '69123' },
  { city: '69123', age: 'over25' },
  { city: '69383', age: 'under18', offset: 120 },
  { city: '69266' },
  { dept: '69', age: 'over25' },
  { city: '69123', ignoreFilters: true, offset: 2560 },
])('with 3,000 sheets in one city, %j selects what selectSheets does', parameters => {
  const query = { lang: 'fr', offset: 0, limit: 20, ...parameters };
  const { items, counts } = selectSheets(sheets, query, LYON_CENTRE);

  expect(items).toHaveLength(20);
  expect(sheetIndex.select(query, LYON_CENTRE)).toMatchObject({
    sheets: items.map(({ id }) => ({ id })),
    counts,
  });
});

import { encodeCityColumns, findNearestCities } from '../../domain/cityTable';

const position = { lat: 45, lng: 4 };

function buildCity(number, overrides) {
  const defaults = { name: 'Village', population: 300, isCentreEstimated: false };
  return { inseeCode: `2A${100 + number}`, ...defaults, ...position, ...overrides };
}

function findNames(cities) {
  const part = { version: '1', partCount: 1, groups: [encodeCityColumns('2A', cities)] };
  return findNearestCities([part], position).map(({ name }) => name);
}

const buildCities = overrides =>
  Array.from({ length: 10 }, (_, index) => buildCity(index, overrides));

test('estimated villages do not crowd out a large city', () => {
  const largeCity = buildCity(10, { name: 'City', population: 200_000, lat: 45.06 });
  expect(findNames([...buildCities({ isCentreEstimated: true }), largeCity])).toContain('City');
});

test('large cities do not crowd out the village at the position', () => {
  const largeCities = buildCities({ name: 'City', population: 200_000, lat: 45.02 });
  expect(findNames([...largeCities, buildCity(10)])).toEqual(['Village', ...Array(4).fill('City')]);
});

test('a city over 30 km away is not offered', () => {
  expect(findNames([buildCity(0, { lng: 4.4 })])).toEqual([]);
});

import { findCity, listCitiesByDepartment } from '../../../server/db/cities';
import { setUpWorkspace } from './workspace';

const workspace = setUpWorkspace();

function importCentres(csv: string) {
  return workspace.runCommand('centres', workspace.writeFile('centres.csv', csv));
}

test('replaces an estimated centre with an exact one', () => {
  const cities = listCitiesByDepartment(workspace.database, '23');
  const [{ inseeCode }] = cities.filter(city => city.isCentreEstimated);

  importCentres(`inseeCode,lat,lng\n${inseeCode},46.1,2\n`);

  expect(findCity(workspace.database, inseeCode)).toMatchObject({
    lat: 46.1,
    lng: 2,
    isCentreEstimated: false,
  });
});

test('reads a file saved by French Excel', () => {
  importCentres('Mairies;;\r\ncode_insee;latitude_mairie;longitude_mairie\r\n1053;46,21;5,23\r\n');

  expect(findCity(workspace.database, '01053')).toMatchObject({ lat: 46.21, lng: 5.23 });
});

test.each([
  ['01091,46.14,5.8', 'inseeCode: 01091 is a former code of Valserhône'],
  ['01033,0,0', 'lat, lng: Required, but empty or zero'],
  ['01033,46.1,-5.8', 'lat, lng: The point is'],
])('lists the row "%s" as unusable and keeps the stored centre', (row, expectedReason) => {
  const before = findCity(workspace.database, '01033');

  const { stdout } = importCentres(`inseeCode,lat,lng\n01053,46.21,5.23\n${row}\n`);

  expect(stdout).toContain(`centres.csv: row 3: ${expectedReason}`);
  expect(findCity(workspace.database, '01033')).toEqual(before);
});

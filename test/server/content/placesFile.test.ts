import { LIMITS } from '../../../domain/limits';
import { buildBundle, buildSheet } from '../../fixtures/builders';
import { setUpWorkspace } from './workspace';

const template = buildSheet({
  id: 'desk',
  type: 'procedure',
  status: 'draft',
  ageBrackets: ['over25'],
  contact: { website: 'https://example.org' },
  source: { name: 'Test', date: '2025-06-01' },
});
const workspace = setUpWorkspace(buildBundle({ sheets: [template] }));

const CLEAN_CSV = `id,name,address,postalCode,town,inseeCode,phone,lat,lng
007,Guichet A,1 rue du Test,01000,Bourg-en-Bresse,01053,01 99 00 12 34,46.205,5.225
`;

function importPlaces(csv: string | Buffer, ...options: string[]) {
  const file = workspace.writeFile('places.csv', csv);
  return workspace.runCommand('places', file, '--like', 'desk', ...options);
}

const expectedPlace = {
  ...template,
  id: 'desk--7',
  templateId: 'desk',
  type: 'scheme',
  status: 'published',
  organiser: 'Guichet A',
  scope: 'department',
  departments: ['01'],
  contact: { address: '1 rue du Test, 01000 Bourg-en-Bresse', phone: '01 99 00 12 34' },
  lat: 46.205,
  lng: 5.225,
};

test('makes a published scheme for its department from a row', () => {
  importPlaces(CLEAN_CSV);

  expect(workspace.listPlaces()).toEqual([expectedPlace]);
});

test.each([
  [
    'French Excel’s separators, headers and numbers',
    '\ufeffIdentifiant;NOM;Adresse;Code postal;Commune;Code INSEE;Téléphone;Latitude;Longitude\r\n' +
      '7;Guichet A;1 rue du Test;1000;BOURG EN BRESSE;1053;199001234;46,205;5,225\r\n;;;;;;;;\r\n',
  ],
  ['a title row and empty rows', `Guichets, par commune\n\n${CLEAN_CSV.replace('\n', '\n,,\n\n')}`],
  ['tabs', CLEAN_CSV.replaceAll(',', '\t')],
  ['a delimiter after each data row', CLEAN_CSV.replace('5.225', '5.225,')],
  ['a cell over two lines', CLEAN_CSV.replace('1 rue du Test', '"1 rue\ndu Test"')],
  ['codes saved as decimals', CLEAN_CSV.replace('007', '7.0').replace('01053', '1053.0')],
  ['codes guarded as text', CLEAN_CSV.replace('01000', "'01000").replace('01053', '="01053"')],
  ['a phone that lost its +', CLEAN_CSV.replace('01 99 00 12 34', '33199001234')],
  ['swapped coordinates', CLEAN_CSV.replace('46.205,5.225', '5.225,46.205')],
  ['its header and row twice', CLEAN_CSV.repeat(2)],
])('a file with %s reads like the clean one', (_name, csv) => {
  expect(importPlaces(csv).stdout).toBe('sheets: 1 added, 0 changed, 0 unchanged\n');
  expect(workspace.listPlaces()).toEqual([expectedPlace]);
});

test.each([
  ['a former commune’s code', '01091,,,', '01033'],
  ['an arrondissement’s code', '75118,,,', '75118'],
  ['a Corsican code in lower case', '2a004,,,', '2A004'],
  ['a postal code and town', ',23000,St Laurent,', '23206'],
  ['an unknown code, then postal code and town', '23999,23000,Guéret,', '23096'],
  ['an arrondissement’s postal code', ',69003,Lyon,', '69383'],
  ['a CEDEX code', ',23011,GUERET CEDEX,', '23096'],
  ['a one-line address', ',,,1 rue du Test 23000 Guéret', '23096'],
])('finds the commune from %s', (_name, cells, expectedCode) => {
  importPlaces(`name,inseeCode,postalCode,town,address\nA,${cells}\n`, '--scope', 'city');

  expect(workspace.listPlaces()).toMatchObject([{ scope: 'city', cityCodes: [expectedCode] }]);
});

test.each([
  ['8,,,,,23096', 'name: Required'],
  ['8,B,,,Saint-Denis', 'postalCode, town: "Saint-Denis" matches'],
  ['8,B,,23000,Lille', 'postalCode, town: "23000 Lille" matches no commune'],
  ['8,B,,69100,Villeurbanne,69100', 'inseeCode: "69100" is Irigny'],
  ['1.2E+13,B,,,,23096', 'id: "1.2E+13" was rounded by a spreadsheet'],
  ['7,B,,,,23096', 'id: Same as in row 2'],
  ['8,B,1, rue du Test,23000,Guéret,23096,,,', '10 cells for 9 columns'],
])('lists the row "%s" as unusable and imports the others', (row, expectedReason) => {
  const { exitCode, stdout } = importPlaces(`${CLEAN_CSV}${row}\n`);

  expect(exitCode).toBe(0);
  expect(stdout).toContain(`places.csv: row 3: ${expectedReason}`);
  expect(workspace.listPlaces()).toEqual([expectedPlace]);
});

test.each([
  ['empty', ','],
  ['zero', '0,0'],
  ['half given', '46.205,'],
  ['projected', '6569000,871000'],
  ['far from the town', '48.85,2.35'],
])('a place whose coordinates are %s gets none', (_name, cells) => {
  importPlaces(CLEAN_CSV.replace('46.205,5.225', cells));

  expect(workspace.listPlaces()).toEqual([{ ...expectedPlace, lat: undefined, lng: undefined }]);
});

test('joins one hours column per weekday', () => {
  importPlaces(
    'nom,insee_com,h_lundi,h_mardi,h_mercredi,h_jeudi,h_vendredi\nA,23096,9-12,9-12,9-12,,9-12\n',
  );

  expect(workspace.listPlaces()[0].contact?.hours).toBe(
    'du lundi au mercredi : 9-12 ; vendredi : 9-12',
  );
});

test('a row without an id keeps one id, in every release, however it is typed', () => {
  importPlaces('name,address,inseeCode\nMédiathèque,"1, rue du Test",01053\n');
  importPlaces('nom;adresse;cp;ville\nMEDIATHEQUE;1 RUE DU TEST;1000;Bourg-en-Bresse\n');

  expect(workspace.listPlaces().map(({ id }) => id)).toEqual(['desk--c6dcc2c990fb']);
});

test('long row ids give distinct ids within the limit', () => {
  const prefix = 'x'.repeat(100);
  importPlaces(`id,name,inseeCode\n${prefix}1,A,23096\n${prefix}2,A,23096\n`);

  const ids = workspace.listPlaces().map(({ id }) => id);
  expect(ids.filter(id => id.length <= LIMITS.idLength)).toHaveLength(2);
});

test('--column names a column', () => {
  importPlaces(CLEAN_CSV.replace('name', 'Enseigne'), '--column', 'name=enseigne');

  expect(workspace.listPlaces()).toEqual([expectedPlace]);
});

test('--exclude leaves rows out by the value of a column', () => {
  const csv = 'name,inseeCode,format\nA,23096,Fixe\nB,23096,Itinérante\n';

  importPlaces(csv, '--exclude', 'format=itinerante');

  expect(workspace.listPlaces()).toMatchObject([{ organiser: 'A' }]);
});

test('--source-name and --source-date replace the template’s source', () => {
  importPlaces(CLEAN_CSV, '--source-name', 'Annuaire', '--source-date', '2026-09-01');

  expect(workspace.listPlaces()).toMatchObject([
    { source: { name: 'Annuaire', date: '2026-09-01' }, updatedAt: '2026-09-01' },
  ]);
});

test.each([
  ['no name column', 'enseigne,inseeCode\nA,23096\n', 'name: No such column'],
  ['no usable row', 'name,inseeCode\nA,23999\n', 'No usable row'],
  ['an unclosed quote', `${CLEAN_CSV}8,"B,,,,23096\n9,C,,,,23096\n`, 'row 3: Invalid CSV'],
  ['Windows-1252 text', Buffer.from('nom;ville\nA;Guéret\n', 'latin1'), 'Not a UTF-8 text file'],
  ['too many rows', `name,insee\n${'A,23096\n'.repeat(100_001)}`, 'The file exceeds the limit'],
])('refuses a file with %s', (_name, csv, expectedError) => {
  const { exitCode, stderr } = importPlaces(csv);

  expect(exitCode).toBe(1);
  expect(stderr).toContain(`places.csv: ${expectedError}`);
  expect(workspace.listPlaces()).toEqual([]);
});

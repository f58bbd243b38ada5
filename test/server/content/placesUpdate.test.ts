import { buildBundle, buildSheet } from '../../fixtures/builders';
import { setUpWorkspace } from './workspace';

const template = buildSheet({ id: 'desk', status: 'draft' });
const workspace = setUpWorkspace(buildBundle({ sheets: [template] }));

function importRows(rows: string[], ...options: string[]) {
  const file = workspace.writeFile('places.csv', ['id,name,inseeCode', ...rows].join('\n'));
  return workspace.runCommand('places', file, '--like', 'desk', ...options);
}

function getStatusesByName() {
  return Object.fromEntries(workspace.listPlaces().map(place => [place.organiser, place.status]));
}

test('a second run updates a place under the same id', () => {
  importRows(['1,Nord,23096']);
  importRows(['1,Sud,23008']);

  expect(workspace.listPlaces()).toMatchObject([{ id: 'desk--1', organiser: 'Sud' }]);
});

test('a place missing from the file is reported and stays published', () => {
  importRows(['1,Nord,23096', '2,Sud,23008']);

  expect(importRows(['1,Nord,23096']).stdout).toMatch(/Missing from the file.*: 1\n {2}desk--2/);
  expect(getStatusesByName()).toEqual({ Nord: 'published', Sud: 'published' });
});

test('--archive-missing archives a place missing from the file', () => {
  importRows(['1,Nord,23096', '2,Sud,23008']);
  importRows(['1,Nord,23096', ',Total,'], '--archive-missing');

  expect(getStatusesByName()).toEqual({ Nord: 'published', Sud: 'archived' });
});

test.each([
  ['an unknown commune', '2,Sud,23008', '2,Sud,23999'],
  ['no id and an unknown commune', ',Sud,23008', ',Sud,23999'],
  ['no id and no name', ',Sud,23008', ',,23008'],
  ['a rounded id', '12345678901234,Sud,23008', '1.23457E+13,Sud,23008'],
  ['shifted cells', '2,Sud,23008', ',2,Sud,23008'],
])('--archive-missing keeps a place whose row now has %s', (_name, row, unusableRow) => {
  importRows(['1,Nord,23096', row]);

  expect(importRows(['1,Nord,23096', unusableRow], '--archive-missing').exitCode).toBe(0);
  expect(getStatusesByName()).toEqual({ Nord: 'published', Sud: 'published' });
});

test('an archived place stays archived when its row is imported again', () => {
  importRows(['1,Nord,23096']);
  workspace.runCommand('archive', 'desk--1');
  importRows(['1,Nord,23096']);

  expect(getStatusesByName()).toEqual({ Nord: 'archived' });
});

test('stored places follow a change of their template’s ages', () => {
  importRows(['1,Nord,23096']);

  workspace.importBundle({ sheets: [{ ...template, ageBrackets: ['18to25'] }] });

  expect(workspace.listPlaces()).toMatchObject([{ organiser: 'Nord', ageBrackets: ['18to25'] }]);
});

test('a row never replaces a sheet that has its own text', () => {
  const ownSheet = buildSheet({ id: 'desk--1' });
  workspace.importBundle({ sheets: [ownSheet] });

  expect(importRows(['1,Nord,23096']).stderr).toContain('row 2: id: Would replace the sheet');
  expect(workspace.findSheet('desk--1')).toEqual(ownSheet);
});

import { truncateSync } from 'node:fs';
import { buildBundle, buildNeed, buildSheet, buildTranslation } from '../../fixtures/builders';
import { setUpWorkspace } from './workspace';

const workspace = setUpWorkspace(buildBundle({ sheets: [buildSheet()] }));
const newSheet = buildSheet({ id: 'new' });

test('adds and replaces records by id, and says how many', () => {
  const { stdout } = workspace.importBundle({ sheets: [buildSheet({ organiser: 'A' }), newSheet] });

  expect(stdout).toBe('sheets: 1 added, 1 changed, 0 unchanged\n');
  expect(workspace.findSheet('class')?.organiser).toBe('A');
});

test.each([
  [{ scope: 'region' }, 'scope: Expected ("city" | "department" | "national"), received "region"'],
  [{ translations: { en: buildTranslation() } }, 'translations.fr: Required'],
  [{ translations: { fr: buildTranslation(), de: {} } }, 'translations.de: Expected one of fr, en'],
  [{ updatedAt: '2026-02-30' }, 'updatedAt: Expected an ISO date'],
  [{ updatedAt: '01/02/2026' }, 'updatedAt: Ambiguous date "01/02/2026". Write 2026-02-01 or'],
  [{ themeId: 'sport' }, 'themeId: No theme "sport"'],
  [{ needIds: ['swim'] }, 'needIds: No need "swim"'],
  [{ templateId: 'desk' }, 'templateId: No sheet "desk"'],
  [{ templateId: 'new' }, 'templateId: A template cannot have a templateId'],
  [{ scope: 'department', departments: ['20'] }, 'departments: No department "20"'],
  [{ scope: 'city', cityCodes: ['69999'] }, 'cityCodes: No commune has the INSEE code "69999"'],
  [{ scope: 'city', cityCodes: ['75018'] }, 'cityCodes: No commune has the INSEE code "75018"'],
  [{ latitude: '45,7' }, 'latitude: Unknown field. Did you mean lat?'],
  [{ updatedAt: '01/02/2026 10:30' }, 'updatedAt: Ambiguous date'],
  [{ scope: 'city' }, 'cityCodes: Expected at least one code'],
  [{ contact: { phone: 199001234 } }, 'contact.phone: Expected string, received 199001234'],
  [{ lat: 45.7 }, 'lng: Missing'],
  [{ ageBrackets: undefined, ageBracket: ['over25'] }, 'ageBracket: Unknown field. Did you mean'],
  [{ organizer: 'A' }, 'organizer: Unknown field. Did you mean organiser?'],
])('a sheet with %j is refused by file, record and field, and nothing changes', (fields, error) => {
  const before = workspace.exportBundle();

  const { exitCode, stderr } = workspace.importBundle({
    sheets: [buildSheet({ organiser: 'Changed' }), { ...newSheet, ...fields }],
  });

  expect(exitCode).toBe(1);
  expect(stderr).toContain(`bundle.json: sheet "new" (sheets[1]): ${error}`);
  expect(workspace.exportBundle()).toEqual(before);
});

test('refuses a need whose theme does not exist', () => {
  const { stderr } = workspace.importBundle({ needs: [buildNeed({ themeId: 'sport' })] });

  expect(stderr).toContain('need "find-class" (needs[0]): themeId: No theme "sport"');
});

test('refuses a text of its own on a sheet that shares a template’s', () => {
  const translations = { fr: buildTranslation({ title: 'Autre titre' }) };

  const { stderr } = workspace.importBundle({
    sheets: [{ ...newSheet, templateId: 'class', translations }],
  });

  expect(stderr).toContain('translations: Differs from the text of "class"');
});

test.each([
  [{ organiser: null, lat: null, lng: null, ageBrackets: null }, {}],
  [{ status: 'Published', type: ' SCHEME ' }, {}],
  [{ needIds: 'find-class' }, {}],
  [{ ageBrackets: undefined, age_brackets: ['Over25'] }, { ageBrackets: ['over25'] }],
  [{ departments: [1, '2a'] }, { departments: ['01', '2A'] }],
  [{ cityCodes: [1053] }, { cityCodes: ['01053'] }],
  [
    { lat: '46,2', lng: '5,22' },
    { lat: 46.2, lng: 5.22 },
  ],
  [{ updatedAt: '31/03/2026' }, { updatedAt: '2026-03-31' }],
  [{ updatedAt: '1er février 2026' }, { updatedAt: '2026-02-01' }],
  [{ updatedAt: '2026-03-04 10:00:00+0100' }, { updatedAt: '2026-03-04T10:00:00+01:00' }],
  [{ updatedAt: '2026-03-04 10:00:00+01' }, { updatedAt: '2026-03-04T10:00:00+01:00' }],
  [{ updatedAt: '2026-03-04 10:00:00 -0400' }, { updatedAt: '2026-03-04T10:00:00-04:00' }],
  [{ updatedAt: '2026-03-04 10:00:00 UTC' }, { updatedAt: '2026-03-04T10:00:00Z' }],
  [{ updatedAt: '31/03/2026 10:30' }, { updatedAt: '2026-03-31T10:30' }],
])('reads %j as %j', (typed, expected) => {
  workspace.importBundle({ sheets: [{ ...newSheet, ...typed }] });

  expect(workspace.findSheet('new')).toEqual({ ...newSheet, ...expected });
});

test.each(['note', '_id', 'lang', 'sourceId'])(
  'ignores the extra field %s with a warning',
  name => {
    const { exitCode, stderr } = workspace.importBundle({
      sheets: [{ [name]: 'fr', ...newSheet }],
    });

    expect(exitCode).toBe(0);
    expect(stderr).toContain(`${name}: Unknown field, ignored`);
  },
);

describe('an id in two files', () => {
  const importTwice = (secondSheet: object) =>
    workspace.runCommand(
      'import',
      workspace.writeFile('a.json', JSON.stringify({ sheets: [newSheet] })),
      workspace.writeFile('b.json', JSON.stringify({ sheets: [secondSheet] })),
    );

  test('counts once when the records are identical', () => {
    expect(importTwice(newSheet).stdout).toBe('sheets: 1 added, 0 changed, 0 unchanged\n');
  });

  test('is refused, naming both files, when the records differ', () => {
    expect(importTwice({ ...newSheet, organiser: 'A' }).stderr).toMatch(
      /b\.json: .*id: Duplicate "new", with different content in .*a\.json/,
    );
  });
});

test('reads a bundle that starts with a byte-order mark', () => {
  const file = workspace.writeFile('bom.json', `\ufeff${JSON.stringify({ sheets: [newSheet] })}`);

  workspace.runCommand('import', file);

  expect(workspace.findSheet('new')).toEqual(newSheet);
});

test.each([
  ['broken JSON', '{\n"sheets": [],\n}', 'line 3: Not a JSON bundle'],
  ['a bare list', '[]', 'Expected an object with any of the lists'],
  ['a bare sheet', JSON.stringify(newSheet), 'Expected an object with any of the lists'],
  ['Latin-1 text', Buffer.from('{"é": 1}', 'latin1'), 'Not a UTF-8 text file. In Excel, use Save'],
])('refuses %s', (_name, content, expectedError) => {
  const { stderr } = workspace.runCommand('import', workspace.writeFile('bad.json', content));

  expect(stderr).toContain(`bad.json: ${expectedError}`);
});

test('refuses a bundle over the size limit', () => {
  const file = workspace.writeFile('huge.json', '');
  truncateSync(file, 500_000_001);

  expect(workspace.runCommand('import', file).stderr).toContain('exceeds the limit of 500 MB');
});

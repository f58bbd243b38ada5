import { join } from 'node:path';
import { setUpWorkspace } from './workspace';

const workspace = setUpWorkspace();

const FRENCH_TEXT = `---
translatedAt: 2026-01-18
origin: machine
---

# Trouver un guichet

Un agent vous aide
dans vos démarches.

## Comment faire ?

1. Venez sur place.
`;
const FILES = {
  'themes.yaml': '- {id: papers, slug: papers, order: 1, icon: file, names: {fr: Papiers}}\n',
  'needs/papers.yaml': '- {id: help, themeId: papers, order: 1, names: {fr: Être aidé}}\n',
  'terms/caf.yaml': 'term: CAF\nexplanations:\n  fr: Elle verse des aides.\n',
  'synonyms/ar.txt': '# Housing\nسكن، بيت # note\n\nገዛ፣ ቤት, home\n',
  'pages/legal/page.yaml': 'updatedAt: 2026-01-18\n',
  'pages/legal/fr.md': '## Éditeur\n',
  'sheets/desk/sheet.yaml': `type: procedure
themeId: papers
needIds: [help]
scope: department
departments: [01]
status: draft
updatedAt: 2026-01-18
organiser:
contact:
  phone: 0199001234
`,
  'sheets/desk/fr.md': FRENCH_TEXT,
  'sheets/desk/places.csv': 'id,name,inseeCode,scope\n1,Guichet A,23096,city\n',
};

function importFiles(overrides: Record<string, string> = {}, transform = (text: string) => text) {
  for (const [name, text] of Object.entries({ ...FILES, ...overrides })) {
    workspace.writeFile(`content/${name}`, transform(text));
  }
  return workspace.runCommand('import', join(workspace.directory, 'content'));
}

test('splits a Markdown file into title, summary and body', () => {
  importFiles();

  expect(workspace.findSheet('desk')?.translations.fr).toEqual({
    title: 'Trouver un guichet',
    summary: 'Un agent vous aide dans vos démarches.',
    body: '## Comment faire ?\n\n1. Venez sur place.',
    translatedAt: '2026-01-18',
    origin: 'machine',
  });
});

test('keeps the leading zeros of unquoted YAML values', () => {
  importFiles();

  expect(workspace.findSheet('desk')).toMatchObject({
    departments: ['01'],
    contact: { phone: '0199001234' },
  });
});

test('takes the keys of terms and pages from their paths', () => {
  importFiles();

  expect(workspace.exportBundle()).toMatchObject({
    terms: [{ id: 'caf', term: 'CAF' }],
    pages: [{ slug: 'legal', bodies: { fr: '## Éditeur' } }],
  });
});

test('splits synonyms at Latin, Arabic and Ethiopic commas', () => {
  importFiles();

  const [{ groups }] = workspace.exportBundle().synonyms;
  expect(groups.map(group => group.join('|'))).toEqual(['سكن|بيت', 'ገዛ|ቤት|home']);
});

test('publishes the places of a draft template', () => {
  importFiles();

  expect(workspace.listPlaces()).toMatchObject([
    { id: 'desk--1', status: 'published', type: 'scheme', departments: [], cityCodes: ['23096'] },
  ]);
});

test('imports the directory of a single sheet', () => {
  importFiles();
  workspace.writeFile('content/sheets/desk/fr.md', FRENCH_TEXT.replace('Trouver', 'Chercher'));

  workspace.runCommand('import', join(workspace.directory, 'content/sheets/desk'));

  expect(workspace.findSheet('desk--1')?.translations.fr.title).toBe('Chercher un guichet');
});

test.each([
  ['a byte-order mark and CRLF', (text: string) => `\ufeff${text.replaceAll('\n', '\r\n')}`],
  ['decomposed accents', (text: string) => text.normalize('NFD')],
  ['trailing spaces', (text: string) => text.replaceAll('\n', ' \n')],
  ['no-break spaces', (text: string) => text.replace(/^(#+|1\.|\w+:) /gm, '$1\u00a0')],
])('files saved with %s read like clean ones', (_name, transform) => {
  importFiles();
  const expected = workspace.exportBundle();

  expect(importFiles({}, transform).exitCode).toBe(0);
  expect(workspace.exportBundle()).toEqual(expected);
});

test.each([
  ['sheets/desk/ar.md', '---\ntranslatedAt: soon\n---\n# عنوان', 'translations.ar.translatedAt'],
  ['sheets/desk/ar.md', '# عنوان', 'translatedAt: Expected front matter'],
  ['sheets/desk/ar.md', '---\ntranslatedAt: 2026-01-18\n---\nنص', 'title: Expected a line'],
  ['sheets/desk/ua.md', FRENCH_TEXT, 'Unexpected file name'],
  ['sheets/desk/places.csv', 'name,inseeCode\nA,23999\n', 'row 2: inseeCode: Unknown code'],
  ['terms/caf.yaml', 'term: A\nterm: B\n', 'Invalid YAML: Map keys must be unique at line 2'],
  ['synonyms/fr.txt', 'maison, logement\nmédecin docteur\n', 'line 2: Expected two or more'],
])('a fault in %s is reported against that file (%#)', (file, text, expectedError) => {
  const { exitCode, stderr } = importFiles({ [file]: text });

  expect(exitCode).toBe(1);
  expect(stderr).toContain(`${file}: ${expectedError}`);
});

test('refuses a directory that holds no content', () => {
  expect(workspace.runCommand('import', workspace.directory).stderr).toContain(
    'Not a content directory',
  );
});

import { buildBundle, buildSheet, buildTerm, buildTranslation } from '../../fixtures/builders';
import { createTestDatabase } from '../../support/server';
import { createWorkspace, setUpWorkspace } from './workspace';

const translations = {
  fr: buildTranslation({ origin: 'machine' }),
  ar: buildTranslation({ title: 'دروس', summary: '', body: '## ما هو؟\n\n"نص"  \n' }),
};
const bundle = buildBundle({
  sheets: [
    buildSheet({ id: 'desk', status: 'draft', translations }),
    buildSheet({
      id: 'desk--1',
      templateId: 'desk',
      translations,
      scope: 'city',
      cityCodes: ['01053'],
      lat: 46.2,
      lng: 5.22,
      contact: { phone: '01 99 00 12 34' },
      source: { name: 'Test', date: '2026-01-01' },
    }),
    buildSheet({ id: 'old', status: 'archived', updatedAt: '2026-01-01T10:00:00.000Z' }),
  ],
  pages: [{ slug: 'legal', bodies: { fr: 'Texte' }, updatedAt: '2026-01-01' }],
  terms: [buildTerm()],
  synonyms: [{ lang: 'fr', groups: [['maison', 'logement']] }],
});
const workspace = setUpWorkspace(bundle);

test('writes every record whole, whatever its status', () => {
  expect(workspace.exportBundle()).toEqual(bundle);
});

test('an export imported into an empty database gives the same content', () => {
  const testDatabase = createTestDatabase();
  const copy = createWorkspace(testDatabase);

  copy.importBundle(workspace.exportBundle());
  const copiedBundle = copy.exportBundle();
  testDatabase.close();

  expect(copiedBundle).toEqual(bundle);
});

test('editing a template in an export updates its places on import', () => {
  const exported = workspace.exportBundle();
  exported.sheets[0].translations.fr.title = 'Nouveau titre';

  workspace.importBundle(exported);

  expect(workspace.findSheet('desk--1')?.translations.fr.title).toBe('Nouveau titre');
});

test('refuses to overwrite the database', () => {
  expect(workspace.runCommand('export', workspace.databasePath).exitCode).toBe(1);
  expect(workspace.exportBundle()).toEqual(bundle);
});

import type { Sheet, Translation } from '../../../domain/content';
import { buildBundle, buildSheet, buildTranslation } from '../../fixtures/builders';
import { setUpWorkspace } from './workspace';

const workspace = setUpWorkspace(buildBundle());

const BODY = '## Étapes\n\n1. Payez 1 250,50 €.\n2. Ouvrez [le site](https://example.org/a).';

function checkSheets(...sheets: Sheet[]) {
  const file = workspace.writeFile('bundle.json', JSON.stringify({ sheets }));
  return workspace.runCommand('check', file);
}

function checkPersian(overrides: Partial<Translation>) {
  const fr = buildTranslation({ body: BODY });
  return checkSheets(buildSheet({ translations: { fr, fa: { ...fr, ...overrides } } }));
}

test('writes nothing to the database', () => {
  expect(checkSheets(buildSheet()).exitCode).toBe(0);
  expect(workspace.findSheet('class')).toBeUndefined();
});

test('fails on invalid content', () => {
  expect(checkSheets(buildSheet({ needIds: ['swim'] }))).toMatchObject({
    exitCode: 1,
    stderr: expect.stringContaining('needIds: No need "swim"'),
  });
});

test.each([
  [{}, 'Untranslated, wholly or in part:\n  [en uk ar ps ti ru] class\n'],
  [{ translatedAt: '2025-12-31' }, 'Outdated (older than the French):\n  [fa] class\n'],
  [{ origin: 'machine' as const }, 'Machine-made, to be checked by a person:\n  [fa] class\n'],
  [{ body: `${BODY}\n\n## Contact` }, '[fa] class: structure: the sections differ (2, French 1)'],
  [{ body: `${BODY}\n\nNote` }, '[fa] class: structure: paragraphs or steps differ in section 1'],
  [{ body: BODY.replace('250', '520') }, '[fa] class: figures: lacks 1250.50; adds 1520.50'],
  [{ body: BODY.replace('/a', '/b') }, '[fa] class: links: lacks https://example.org/a; adds'],
])('lists a translation with %j, without failing', (overrides, expectedFinding) => {
  expect(checkPersian(overrides)).toMatchObject({
    exitCode: 0,
    stdout: expect.stringContaining(expectedFinding),
  });
});

test.each(['۱٬۲۵۰٫۵۰', '1,250.50', '1250,50'])('takes %s for the same figure', figure => {
  expect(checkPersian({ body: BODY.replace('1 250,50', figure) }).stdout).toContain(
    'Different from the French: none',
  );
});

test('lists a shared text once, not once per place', () => {
  const { stdout } = checkSheets(buildSheet(), buildSheet({ id: 'class--1', templateId: 'class' }));

  expect(stdout.match(/class\S*/g)).toEqual(['class']);
});

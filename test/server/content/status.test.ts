import { buildBundle, buildSheet } from '../../fixtures/builders';
import { setUpWorkspace } from './workspace';

const workspace = setUpWorkspace(
  buildBundle({
    sheets: [
      buildSheet(),
      buildSheet({ id: 'class--1', templateId: 'class' }),
      buildSheet({ id: 'no-area', scope: 'city', status: 'draft' }),
    ],
  }),
);

test('import leaves an archived sheet archived, and says so', () => {
  workspace.runCommand('archive', 'class');

  const { stdout } = workspace.importBundle({ sheets: [buildSheet({ organiser: 'A' })] });

  expect(workspace.findSheet('class')).toMatchObject({ status: 'archived', organiser: 'A' });
  expect(stdout).toMatch(/Left archived .*: 1\n {2}class\n/);
});

test('publish brings an archived sheet back', () => {
  workspace.runCommand('archive', 'class');

  expect(workspace.runCommand('publish', 'class').stdout).toBe('Sheet "class" is now published\n');
  expect(workspace.findSheet('class')?.status).toBe('published');
});

test('archiving a template leaves its places published, and says so', () => {
  expect(workspace.runCommand('archive', 'class').stdout).toContain('not archived: 1');
  expect(workspace.findSheet('class--1')?.status).toBe('published');
});

test('--places archives the places and not their template', () => {
  workspace.runCommand('archive', 'class', '--places');

  expect(workspace.findSheet('class--1')?.status).toBe('archived');
  expect(workspace.findSheet('class')?.status).toBe('published');
});

test('refuses to publish a local sheet that has no area', () => {
  expect(workspace.runCommand('publish', 'no-area').stderr).toContain('"no-area": cityCodes');
  expect(workspace.findSheet('no-area')?.status).toBe('draft');
});

test('refuses an unknown id', () => {
  expect(workspace.runCommand('archive', 'nothing')).toMatchObject({
    exitCode: 1,
    stderr: expect.stringContaining('No sheet "nothing"'),
  });
});

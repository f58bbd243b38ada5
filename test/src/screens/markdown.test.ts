import { screen, within } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { buildSheet, buildTranslation } from '../../fixtures/builders';
import { launchApp } from '../../support/app';
import { getTextContent } from '../../support/queries';
import { pressControl } from '../../support/user';

async function renderBody(body) {
  await launchApp({
    sheets: [buildSheet({ id: 'sample', translations: { fr: buildTranslation({ body }) } })],
    initialUrl: 'https://jalon.example/s/sample?lang=fr',
  });
  return screen.getByTestId('sheet-body');
}

test.each([
  '<script>alert(1)</script>',
  '<a href="javascript:alert(1)">lien</a>',
  '[lien](javascript:alert(1))',
  '[lien](intent://scan)',
])('%s stays text', async source => {
  const body = await renderBody(source);

  expect(getTextContent(body)).toBe(source);
  expect(within(body).queryAllByRole('link')).toHaveLength(0);
});

test('a web link opens in the browser', async () => {
  await renderBody('Voir [le site](https://association.example/aide).');
  await pressControl('link', 'le site');

  expect(Linking.openURL).toHaveBeenCalledWith('https://association.example/aide');
});

test.each([
  [
    'headings',
    '# un\n## deux\n### trois\n#### quatre\n##### cinq\n###### six',
    ['un', 'deux', 'trois', 'quatre', 'cinq', 'six'],
  ],
  ['inline styles', '**gras** *italique* ~~barré~~ `code`', ['gras italique barré code']],
  ['line breaks', 'un\ndeux  \ntrois', ['un\ndeux\ntrois']],
  [
    'nested lists',
    '- un\n  - deux\n\n    3. trois\n    4. quatre',
    ['un', 'deux', '3', 'trois', '4', 'quatre'],
  ],
  ['steps', '2. un\n\n   suite\n3. deux', ['2', 'un', 'suite', '3', 'deux']],
  ['a quotation', '> un\n>\n> - deux', ['un', 'deux']],
  ['a rule', 'un\n\n---\n\ndeux', ['un', 'deux']],
  ['a table', '| a | b |\n|---|---|\n| c | d |', ['a', 'b', 'c', 'd']],
  ['code blocks', '    un\n\n```\ndeux\n```', ['un', 'deux']],
  ['an image as its text', '![plan](https://images.example/plan.png)', ['plan']],
  ['entities and escapes', '&amp; \\*', ['& *']],
])('renders %s', async (_, source, expectedParagraphs) => {
  expect(listParagraphs(await renderBody(source))).toEqual(expectedParagraphs);
});

/** Throws on a string outside <Text>, which a browser accepts and a phone does not. */
function listParagraphs(element) {
  if (typeof element === 'string') throw new Error(`"${element}" is not inside a <Text>`);
  return element.type === 'Text'
    ? [getTextContent(element)]
    : element.children.flatMap(listParagraphs);
}

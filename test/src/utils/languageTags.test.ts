import { parseLanguageTag } from '../../../src/utils/languageTags';

test.each([
  ['fa-AF', 'fa'],
  ['prs_AFG', 'fa'],
  ['FR', 'fr'],
  ['fry-NL', undefined],
  ['', undefined],
])('parses "%s" as %s', (languageTag, expectedLanguage) => {
  expect(parseLanguageTag(languageTag)).toBe(expectedLanguage);
});

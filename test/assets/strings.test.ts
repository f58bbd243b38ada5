import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import PluralRules from 'intl-pluralrules/plural-rules';
import { LANGUAGES } from '../../domain/languages';

const PLURAL_SUFFIX = /_(zero|one|two|few|many|other)$/;

function flattenStrings(tree, prefix = ''): [string, string][] {
  return Object.entries(tree).flatMap(([name, value]) =>
    typeof value === 'string'
      ? [[prefix + name, value]]
      : flattenStrings(value, `${prefix}${name}.`),
  );
}

function readStrings(language) {
  const path = join(__dirname, `../../assets/strings/${language}.json`);
  return new Map(flattenStrings(JSON.parse(readFileSync(path, 'utf8'))));
}

function listPlaceholders(text) {
  return [...text.matchAll(/{{(.*?)}}/g)].map(([, name]) => name).sort();
}

const frenchStrings = readStrings('fr');

describe.each(LANGUAGES)('the strings in %s', language => {
  const strings = readStrings(language);
  // The rules that run on Hermes, which has none of its own.
  const pluralRules = new PluralRules(language);

  test('have every key, in every plural form of the language, and no other', () => {
    const { pluralCategories } = pluralRules.resolvedOptions();
    const expectedKeys = [...frenchStrings.keys()].flatMap(key =>
      pluralCategories.map(category => key.replace(PLURAL_SUFFIX, `_${category}`)),
    );

    expect(new Set(strings.keys())).toEqual(new Set(expectedKeys));
  });

  test('are not blank', () => {
    expect([...strings].filter(([, text]) => text.trim() === '')).toEqual([]);
  });

  test('have the placeholders of the French', () => {
    const mismatches = [...strings]
      .filter(([key]) => !PLURAL_SUFFIX.test(key))
      .filter(
        ([key, text]) =>
          listPlaceholders(text).join() !== listPlaceholders(frenchStrings.get(key)).join(),
      );

    expect(mismatches).toEqual([]);
  });

  test('show the count in each plural form that stands for several numbers', () => {
    const categories = Array.from({ length: 200 }, (_, count) => pluralRules.select(count));
    const isAmbiguousForm = key =>
      categories.filter(category => key.endsWith(`_${category}`)).length > 1;
    const formsWithoutCount = [...strings].filter(
      ([key, text]) => isAmbiguousForm(key) && !text.includes('{{count}}'),
    );

    expect(formsWithoutCount).toEqual([]);
  });
});

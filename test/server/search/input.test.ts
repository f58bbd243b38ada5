import fc from 'fast-check';
import { splitWords } from '../../../domain/folding';
import { LANGUAGES } from '../../../domain/languages';
import { buildBundle, buildSheet } from '../../fixtures/builders';
import { createTestServer } from '../../support/server';
import { buildText, requestSearch } from './support';

const WORDS = [
  'logement',
  'log',
  'l’œuvre',
  'pre\u0301fet',
  'сім’я',
  'сім',
  'السَّكن',
  'ثبت\u200cنام',
  'ስራሕ',
];
const SYMBOLS = ['"', "'", '*', '(', '[', '\\', '%', '-', '<b>', '\0', '\u200c', '\u200f', '😀'];
const OPERATORS = ['AND', 'NOT', 'NEAR/2', 'title:', '__proto__', 'constructor'];

const fragment = fc.constantFrom(...WORDS, ...SYMBOLS, ...OPERATORS);
const spacedFragment = fc.tuple(fragment, fc.constantFrom(' ', ' ', '')).map(pair => pair.join(''));

function buildRandomSheets() {
  const text = fc.string({ unit: spacedFragment, minLength: 3, maxLength: 50, size: 'max' });
  const texts = fc.sample(fc.tuple(fragment, text, text), { seed: 4, numRuns: 30 });
  return texts.map(([title, summary, body], index) => {
    const translation = buildText(`Fiche ${title}`, summary, body);
    const translations = Object.fromEntries(LANGUAGES.map(lang => [lang, translation]));
    return buildSheet({ id: `sheet-${index}`, translations });
  });
}

function expectWholeWordRanges(text, ranges) {
  const wordRanges = splitWords(text)
    .filter(word => ranges.some(range => range.start === word.start))
    .map(({ start, end }) => ({ start, end }));
  expect(ranges).toEqual(wordRanges);
}

let server;

beforeAll(async () => {
  server = await createTestServer(buildBundle({ sheets: buildRandomSheets() }));
});

afterAll(() => server.close());

test('any text gives a result with whole-word ranges, or a 400 that names q', async () => {
  const query = fc.oneof(
    fc.string({ unit: spacedFragment }),
    fc.string({ unit: 'binary', maxLength: 70, size: 'max' }),
    fc.string(),
  );
  let highlightCount = 0;
  await fc.assert(
    fc.asyncProperty(query, fc.constantFrom(...LANGUAGES), async (q, lang) => {
      const response = await requestSearch(server, q, { lang });
      const { length } = q.trim();
      if (length < 2 || length > 100) {
        expect(response.statusCode).toBe(400);
        expect(response.json().message).toContain('"q"');
        return;
      }
      expect(response.statusCode).toBe(200);
      for (const item of response.json().items) {
        for (const field of ['title', 'frenchTitle', 'excerpt']) {
          expectWholeWordRanges(item[field], item.matches[field]);
          highlightCount += item.matches[field].length;
        }
      }
    }),
    { seed: 4, numRuns: 600 },
  );
  expect(highlightCount).toBeGreaterThan(1000);
});

test.each([' a ', 'a'.repeat(101)])('refuses "%s" and states the limits', async q => {
  const response = await requestSearch(server, q);
  expect(response.statusCode).toBe(400);
  expect(response.json().message).toBe('Invalid parameter "q": Expected 2 to 100 characters');
});

test('counts the length after trimming', async () => {
  expect((await requestSearch(server, ` ${'a'.repeat(100)} `)).statusCode).toBe(200);
});

test.each([
  ['lang', 'de'],
  ['limit', '101'],
  ['city', '99999'],
  ['age', 'old'],
])('refuses %s=%s by name', async (name, value) => {
  const response = await requestSearch(server, 'logement', { [name]: value });
  expect(response.statusCode).toBe(400);
  expect(response.json().message).toContain(`"${name}"`);
});

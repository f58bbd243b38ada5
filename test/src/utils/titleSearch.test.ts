import { summarizeSheet } from '../../../domain/sheetList';
import { searchTitles } from '../../../src/utils/titleSearch';
import { buildSheet, buildTranslation } from '../../fixtures/builders';

function buildSummary(title, lang = 'fr', overrides = {}) {
  const translations = { fr: buildTranslation(), [lang]: buildTranslation({ title }) };
  return summarizeSheet(buildSheet({ translations, ...overrides }), null);
}

test.each([
  ['fr', 'prefectur', 'Aller à la préfecture', 'préfecture'],
  ['fr', 'log logement', 'Un logement social', 'logement'],
  ['ar', 'اقامه', 'بطاقة الإقامة', 'الإقامة'],
  ['fa', 'كار', 'اجازه کار', 'کار'],
  ['ti', 'ሥራሕ', 'ስራሕ ምድላይ', 'ስራሕ'],
])('in %s, "%s" matches one whole word of "%s"', (lang, q, title, expectedWord) => {
  const [hit] = searchTitles([buildSummary(title, lang)], { q, lang }, undefined);

  expect(hit.matches.title.map(({ start, end }) => title.slice(start, end))).toEqual([
    expectedWord,
  ]);
});

test.each([
  ['a word of the body', 'groupe'],
  ['a query with one absent word', 'logement urgence'],
  ['two letters inside a word', 'ge'],
  ['punctuation', '?!'],
])('finds nothing for %s', (_, q) => {
  expect(searchTitles([buildSummary('Un logement social')], { q, lang: 'fr' }, undefined)).toEqual(
    [],
  );
});

test('puts the sheets that fit first', () => {
  const summaries = [
    buildSummary('Cours avancé', 'fr', { id: 'advanced', frenchLevels: ['advanced'] }),
    buildSummary('Cours pour tous', 'fr', { id: 'open' }),
  ];

  expect(
    searchTitles(summaries, { q: 'cours', lang: 'fr', level: 'none' }, undefined),
  ).toMatchObject([
    { id: 'open', failedFilters: [] },
    { id: 'advanced', failedFilters: ['level'] },
  ]);
});

test('keeps the nearest three of many look-alike sheets, so that the procedure shows', () => {
  const offices = Array.from({ length: 30 }, (_, index) =>
    buildSummary('Accueil CAF', 'fr', {
      id: `office-${index}`,
      scope: 'city',
      lat: 45,
      lng: index,
    }),
  );
  const procedure = buildSummary('Écrire à la CAF', 'fr', { id: 'procedure' });
  const hits = searchTitles(
    [...offices, procedure],
    { q: 'caf', lang: 'fr' },
    { lat: 45, lng: 30 },
  );

  expect(hits.map(hit => hit.id)).toEqual(['office-29', 'office-28', 'office-27', 'procedure']);
});

import { buildBundle, buildNeed, buildSheet, buildTheme } from '../../fixtures/builders';
import { createTestServer } from '../../support/server';
import { buildFrenchSheet, buildText, listHighlights, search, searchIds } from './support';

const FILLER = 'Un long texte précède le passage utile. '.repeat(10);

const bundle = buildBundle({
  themes: [buildTheme(), buildTheme({ id: 'health', names: { fr: 'Santé', en: 'Health' } })],
  needs: [buildNeed(), buildNeed({ id: 'care', themeId: 'health', names: { fr: 'Me soigner' } })],
  synonyms: [
    {
      lang: 'fr',
      groups: [
        ['HLM', 'logement social'],
        ['docteur', 'médecin'],
        ['sans abri', 'urgence'],
      ],
    },
  ],
  sheets: [
    buildSheet({
      id: 'housing',
      translations: {
        fr: buildText('Demander un logement social', 'Un loyer modéré.'),
        en: buildText('Apply for social housing', 'A low rent.'),
        ar: buildText('طلب السَّكن الاجتماعي'),
        ru: buildText('Социальная квартира'),
      },
    }),
    buildSheet({
      id: 'permit',
      translations: {
        fr: buildText(
          'Aller à la préfecture',
          'Vous recevez un récépissé.',
          `## Empreintes\n\nAchetez un **timbre** [ici](https://example.org/boutique).\n\n${FILLER}Le guichet ferme tôt. ${FILLER}`,
        ),
        ar: buildText('إقامة'),
        uk: buildText('Посвідка на проживання', 'Ви отримаєте довідку.'),
      },
    }),
    buildSheet({
      id: 'benefits',
      translations: {
        fr: buildText('Attestation de la CAF', '', 'Utile pour un logement.'),
        ar: buildText('شهادة الإعانات'),
      },
    }),
    buildSheet({
      id: 'work',
      translations: {
        fr: buildText('Emploi'),
        fa: buildText('ثبت\u200cنام برای کار'),
        ti: buildText('ስራሕ'),
      },
    }),
    buildFrenchSheet('doctor', 'Voir un médecin', {
      themeId: 'health',
      needIds: ['care'],
      organiser: 'Croix-Rouge',
    }),
    buildFrenchSheet('emergency', 'Urgence : le 3919'),
  ],
});

let server;

beforeAll(async () => {
  server = await createTestServer(bundle);
});

afterAll(() => server.close());

async function findFirstItem(q, lang = 'fr') {
  return (await search(server, q, { lang })).items[0];
}

describe('matching', () => {
  test.each([
    ['a missing letter', 'en', 'hosing', 'housing'],
    ['swapped letters', 'fr', 'logemnet', 'housing'],
    ['a wrong first letter', 'fr', 'nedecin', 'doctor'],
    ['two typos in a long word', 'fr', 'prefakture', 'permit'],
    ['a word without its accent and last letter', 'fr', 'prefectur', 'permit'],
    ['the start of the last word', 'fr', 'log', 'housing'],
    ['an inflection beyond the typo budget', 'ru', 'социального', 'housing'],
    ['Arabic without hamza', 'ar', 'اقامه', 'permit'],
    ['Arabic without hamza and with a typo', 'ar', 'اقلمه', 'permit'],
    ['three Persian letters on an Arabic keyboard', 'fa', 'كار', 'work'],
    ['three Tigrinya letters in another series', 'ti', 'ሥራሕ', 'work'],
    ['a Persian compound typed with a space', 'fa', 'ثبت نام', 'work'],
    ['a word that stands only in a heading', 'fr', 'empreintes', 'permit'],
    ['the theme’s name', 'en', 'health', 'doctor'],
    ['a need’s name', 'fr', 'soigner', 'doctor'],
    ['the organiser', 'ti', 'croix rouge', 'doctor'],
    ['a synonym', 'fr', 'docteur', 'doctor'],
    ['a misspelled synonym', 'fr', 'docteru', 'doctor'],
    ['a French synonym in another language', 'ar', 'HLM', 'housing'],
    ['a derived word in a sentence', 'fr', 'où est le service préfectoral', 'permit'],
    ['a whole question', 'fr', 'Comment est-ce que je peux voir un médecin ?', 'doctor'],
  ])('finds by %s', async (_description, lang, q, expectedId) => {
    expect(await findFirstItem(q, lang)).toMatchObject({ id: expectedId });
  });

  test.each([
    ['a typo in three letters', 'cuf'],
    ['two typos in seven letters', 'madacin'],
    ['three typos', 'prafaktura'],
    ['a wrong digit', '3918'],
    ['a prefix that is not the last word', 'empr xyzzy'],
    ['a link’s target', 'boutique'],
    ['a stop word beside an unknown word', 'xyzzy de la'],
    ['part of a synonym’s phrase', 'abri'],
  ])('does not find by %s', async (_description, q) => {
    expect(await searchIds(server, q)).toEqual([]);
  });

  test('a synonym of several words needs all of them', async () => {
    expect(await searchIds(server, 'HLM')).toEqual(['housing']);
  });

  test('a match in the title ranks above one in the body', async () => {
    expect(await searchIds(server, 'logement')).toEqual(['housing', 'benefits']);
  });

  test.each([
    ['ar', 'attestation CAF', 'شهادة الإعانات'],
    ['uk', 'récépissé', 'Посвідка на проживання'],
  ])('in %s, the French "%s" shows the translated title', async (lang, q, title) => {
    expect(await findFirstItem(q, lang)).toMatchObject({ title, lang });
  });

  test('an untranslated sheet shows in French', async () => {
    const item = await findFirstItem('médecin', 'ps');
    expect(item).toMatchObject({ title: 'Voir un médecin', lang: 'fr' });
  });
});

describe('highlights', () => {
  test('cover the whole Arabic word, with its article and marks', async () => {
    expect(listHighlights(await findFirstItem('سكن', 'ar'), 'title')).toEqual(['السَّكن']);
  });

  test('cover the whole Persian compound', async () => {
    expect(listHighlights(await findFirstItem('ثبت', 'fa'), 'title')).toEqual(['ثبت\u200cنام']);
  });

  test.each(['log logement', 'logement log'])('mark a word once for "%s"', async q => {
    expect(listHighlights(await findFirstItem(q), 'title')).toEqual(['logement']);
  });

  test('leave stop words unmarked', async () => {
    expect(listHighlights(await findFirstItem('un logement'), 'title')).toEqual(['logement']);
  });

  test('mark the French title beside a translation', async () => {
    const item = await findFirstItem('logement', 'ar');
    expect(listHighlights(item, 'frenchTitle')).toEqual(['logement']);
  });
});

describe('the excerpt', () => {
  test('is the summary when the title matches', async () => {
    const item = await findFirstItem('housing', 'en');
    expect(item).toMatchObject({ excerpt: 'A low rent.', excerptLang: 'en' });
  });

  test('is the matching line of the body, without markup', async () => {
    expect((await findFirstItem('timbre')).excerpt).toBe('Achetez un timbre ici.');
  });

  test('is French when only the French matches', async () => {
    const item = await findFirstItem('récépissé', 'uk');
    expect(item).toMatchObject({ excerpt: 'Vous recevez un récépissé.', excerptLang: 'fr' });
  });

  test('is cut around the match in a long paragraph', async () => {
    const item = await findFirstItem('guichet');
    expect(item.excerpt).toMatch(/^….{100,180}…$/);
    expect(listHighlights(item, 'excerpt')).toEqual(['guichet']);
  });
});

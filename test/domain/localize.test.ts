import {
  collectField,
  isTranslationOutdated,
  listTranslationNotices,
  localize,
  localizeField,
} from '../../domain/localize';
import { buildTranslation } from '../fixtures/builders';

function buildTranslations(english = {}, french = {}) {
  return { fr: buildTranslation(french), en: buildTranslation(english) };
}

describe('localize', () => {
  it('returns the requested language', () => {
    expect(localize({ fr: 'Santé', en: 'Health' }, 'en')).toEqual({ text: 'Health', lang: 'en' });
  });

  it.each([undefined, '', ' \n'])('falls back to French when the text is %j', en => {
    expect(localize({ fr: 'Santé', en }, 'en')).toEqual({ text: 'Santé', lang: 'fr' });
  });
});

describe('collectField', () => {
  it('omits a language whose field is empty', () => {
    const translations = buildTranslations({ title: '' }, { title: 'Santé' });
    expect(collectField(translations, 'title')).toEqual({ fr: 'Santé' });
  });
});

describe('localizeField', () => {
  it('falls back one field at a time', () => {
    const translations = buildTranslations({ body: '' });
    expect(localizeField(translations, 'title', 'en').lang).toBe('en');
    expect(localizeField(translations, 'body', 'en').lang).toBe('fr');
  });
});

describe('isTranslationOutdated', () => {
  it.each([
    ['2026-03-05', '2026-03-06', true],
    ['2026-03-06', '2026-03-06', false],
    ['2026-03-07', '2026-03-06', false],
    ['2026-03-06', '2026-03-06T18:00:00Z', false],
    ['2026-03-06T09:00:00Z', '2026-03-06T18:00:00Z', true],
  ])('for a translation of %s and French of %s, returns %s', (date, frenchDate, expected) => {
    const translations = buildTranslations({ translatedAt: date }, { translatedAt: frenchDate });
    expect(isTranslationOutdated(translations, 'en')).toBe(expected);
  });

  it('is false for a missing translation', () => {
    expect(isTranslationOutdated(buildTranslations(), 'ti')).toBe(false);
  });
});

describe('listTranslationNotices', () => {
  it('is empty for a current volunteer translation', () => {
    expect(listTranslationNotices(buildTranslations(), 'en', true)).toEqual([]);
  });

  it('reports a missing translation', () => {
    expect(listTranslationNotices(buildTranslations(), 'ti', false)).toEqual(['untranslated']);
  });

  it.each([
    [{ body: '' }, 'untranslated'],
    [{ translatedAt: '2025-01-01' }, 'outdated'],
    [{ origin: 'machine' }, 'machine'],
  ])('reports a translation with %j as %s', (english, notice) => {
    expect(listTranslationNotices(buildTranslations(english), 'en', false)).toEqual([notice]);
  });

  it('does not report a field that is empty in French too', () => {
    const translations = buildTranslations({ summary: '' }, { summary: '' });
    expect(listTranslationNotices(translations, 'en', false)).toEqual([]);
  });

  it('reports machine-written French only when it is shown', () => {
    const translations = buildTranslations({}, { origin: 'machine' });
    expect(listTranslationNotices(translations, 'en', false)).toEqual([]);
    expect(listTranslationNotices(translations, 'en', true)).toEqual(['machine']);
  });
});

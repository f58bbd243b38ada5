import fc from 'fast-check';
import { getDirectionMark, isolateNumberRuns } from '../../domain/bidi';

describe('isolateNumberRuns', () => {
  it.each([
    ['ar', 'هاتف ', '01 99 00 12 34'],
    ['ps', 'تلیفون ', '+33 1 99 00 12 34'],
    ['ar', 'العنوان ', '12 rue des Lilas, 69100 Villeurbanne'],
    ['ar', 'العنوان ', '12 av. des Lilas, 69100 Villeurbanne'],
    ['ar', 'العنوان ', '12 rue des Lilas - 69100 Villeurbanne'],
    ['fa', 'تاریخ ', '06/03/2025'],
    ['fa', 'تلفن ', '01\u00a099\u00a000\u00a012\u00a034'],
  ])('in %s, after "%s", isolates "%s" as one run', (lang, prefix, run) => {
    expect(isolateNumberRuns(prefix + run, lang)).toBe(`${prefix}\u2066${run}\u2069`);
  });

  it('leaves the full stop of the sentence outside the run', () => {
    expect(isolateNumberRuns('هاتف 39 49.', 'ar')).toBe('هاتف \u206639 49\u2069.');
  });

  it.each(['اتصل بالرقم 115', 'وثيقة titre de séjour'])('does not change "%s"', text => {
    expect(isolateNumberRuns(text, 'ar')).toBe(text);
  });

  it('does not change left-to-right text', () => {
    expect(isolateNumberRuns('ስልኪ 01 99 00 12 34', 'ti')).toBe('ስልኪ 01 99 00 12 34');
  });

  it('adds nothing but isolate characters', () => {
    const textArbitrary = fc.string({ unit: fc.constantFrom(...'هت 09aé+,.:/-') });
    const property = fc.property(textArbitrary, text => {
      expect(isolateNumberRuns(text, 'ar').replace(/[\u2066\u2069]/g, '')).toBe(text);
    });
    fc.assert(property, { seed: 1 });
  });
});

describe('getDirectionMark', () => {
  it.each(['ar', 'ps', 'fa'])('is the right-to-left mark for %s', lang => {
    expect(getDirectionMark(lang)).toBe('\u200f');
  });

  it.each(['fr', 'en', 'uk', 'ti', 'ru'])('is the left-to-right mark for %s', lang => {
    expect(getDirectionMark(lang)).toBe('\u200e');
  });
});

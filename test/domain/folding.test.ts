import fc from 'fast-check';
import { foldText, splitWords } from '../../domain/folding';

const listWords = text => splitWords(text).map(word => word.text);

describe('foldText', () => {
  test.each([
    ['fr', 'accents and capitals', 'RÉCÉPISSÉ', 'recepisse'],
    ['fr', 'a ligature', 'sœur', 'soeur'],
    ['fr', 'a curly apostrophe', 'l’asile', "l'asile"],
    ['ar', 'a French word', 'Préfecture', 'prefecture'],
    ['ar', 'hamza and ta marbuta', 'إقامة', 'اقامه'],
    ['ar', 'vowel marks and tatweel', 'سَكَـن', 'سكن'],
    ['ar', 'presentation forms', 'ﺳﻜﻦ', 'سكن'],
    ['ar', 'Arabic-Indic digits', '٦٩١٠٠', '69100'],
    ['fa', 'Persian digits', '۶۹۱۰۰', '69100'],
    ['fa', 'an Arabic keyboard', 'کاری', 'كاري'],
    ['fa', 'the zero-width non-joiner', 'می\u200cدانم', 'میدانم'],
    ['ps', 'a Persian keyboard', 'ښوونځي ټولګۍ', 'شوونجی تولگی'],
    ['ti', 'the ሠ series', 'ሥራሕ', 'ስራሕ'],
    ['ti', 'the ፀ series', 'ነፃ', 'ነጻ'],
    ['ti', 'ኣ and አ', 'ኣባይቲ', 'አባይቲ'],
    ['uk', 'a Russian keyboard', 'сім’ї', 'симъи'],
    ['uk', 'a Latin i', 'лікар', 'лiкар'],
    ['ru', 'ё and е', 'ребёнок', 'ребенок'],
  ] as const)('%s: equates %s', (lang, _description, written, typed) => {
    expect(foldText(typed, lang)).toBe(foldText(written, lang));
  });

  test('keeps ы and и apart in Russian', () => {
    expect(foldText('был', 'ru')).not.toBe(foldText('бил', 'ru'));
  });
});

describe('splitWords', () => {
  test.each([
    ['French elision and hyphens', 'l’aide trop-perçu', ['l', 'aide', 'trop', 'perçu']],
    ['Arabic punctuation', 'سكن، عمل؟', ['سكن', 'عمل']],
    ['Ethiopic punctuation', 'ገዛ፣ስራሕ።', ['ገዛ', 'ስራሕ']],
  ])('splits at %s', (_description, text, expected) => {
    expect(listWords(text)).toEqual(expected);
  });

  test.each([
    ['a Ukrainian apostrophe', 'здоров’я'],
    ['Arabic vowel marks', 'السَّكَن'],
    ['a zero-width non-joiner', 'ثبت\u200cنام'],
    ['a decomposed accent', 'pre\u0301fecture'],
  ])('keeps %s inside the word', (_description, text) => {
    expect(listWords(text)).toEqual([text]);
  });

  test('gives offsets into the original text', () => {
    fc.assert(
      fc.property(fc.string({ unit: 'grapheme' }), prefix => {
        const text = `${prefix} 😀 cœur`;
        const slices = splitWords(text).map(({ start, end }) => text.slice(start, end));
        expect(slices).toEqual([...listWords(prefix), 'cœur']);
      }),
      { seed: 4 },
    );
  });
});

import type { Language } from './languages';

/** A whole word. Offsets count UTF-16 code units of the original text; `end` is exclusive. */
export interface Word {
  text: string;
  start: number;
  end: number;
}

// The ranges are explicit because Babel expands each \p{…} class into kilobytes for Hermes.
const LATIN = '0-9A-Za-zÀ-ÖØ-öø-\u024f\u1e00-\u1eff\ufb00-\ufb06';
const CYRILLIC = '\u0400-\u0481\u048a-\u052f';
const ARABIC =
  '\u0620-\u063f\u0641-\u064a\u0660-\u0669\u066e\u066f\u0671-\u06d3\u06d5\u06ee-\u06fc' +
  '\ufb50-\ufbb1\ufbd3-\ufbff\ufe80-\ufefc';
const ETHIOPIC = '\u1200-\u135a\u1369-\u137c';
/** Accents, vowel marks, tatweel, the soft hyphen, and the zero-width joiner and non-joiner. */
const MARKS = '\u0300-\u036f\u0610-\u061a\u064b-\u065f\u0670\u135d-\u135f\u0640\u00ad\u200c-\u200d';
const APOSTROPHES = "'’‘ʼ`";

const LETTERS = LATIN + CYRILLIC + ARABIC + ETHIOPIC;
// An apostrophe is part of a Ukrainian word (сім’я) but separates two French ones (l’asile).
const WORD_PATTERN = new RegExp(
  `[${LETTERS}][${MARKS}${LETTERS}]*(?:[${APOSTROPHES}][${CYRILLIC}][${MARKS}${CYRILLIC}]*)*`,
  'g',
);
const MARK_PATTERN = new RegExp(`[${MARKS}]`, 'g');
const CYRILLIC_APOSTROPHE_PATTERN = new RegExp(`[${APOSTROPHES}](?=[${CYRILLIC}])`, 'g');
/** A Latin i in a Cyrillic word, typed for the Ukrainian і that a Russian keyboard lacks. */
const LATIN_I_PATTERN = new RegExp(`i(?=[${CYRILLIC}])|(?<=[${CYRILLIC}])i`, 'g');

/** Maps a replacement to the characters that fold to it. */
type FoldingTable = Record<string, string>;

/** Folds the seven vowel orders of the Ethiopic consonant `source` to those of `target`. */
function mapEthiopicSeries(source: string, target: string): FoldingTable {
  const table: FoldingTable = {};
  for (let order = 0; order < 7; order++) {
    const replacement = String.fromCharCode(target.charCodeAt(0) + order);
    table[replacement] = String.fromCharCode(source.charCodeAt(0) + order);
  }
  return table;
}

// Decomposition already reduces é, ё, й, ї and the hamza forms أ إ آ ؤ ئ to their base letters.
const COMMON_TABLES: FoldingTable[] = [
  { oe: 'œ', ae: 'æ', ss: 'ß', "'": '’‘ʼ`' },
  { 0: '٠۰', 1: '١۱', 2: '٢۲', 3: '٣۳', 4: '٤۴', 5: '٥۵', 6: '٦۶', 7: '٧۷', 8: '٨۸', 9: '٩۹' },
  { и: 'і', е: 'є', г: 'ґ' },
  { ا: 'ٱ' },
  { ه: 'ةەہھ' },
  { ي: 'ىیےېۍ' },
  { ك: 'کڪ' },
  { گ: 'ګ' },
  mapEthiopicSeries('ሠ', 'ሰ'),
  mapEthiopicSeries('ፀ', 'ጸ'),
  mapEthiopicSeries('ኀ', 'ሀ'),
  { አ: 'ኣ', ሀ: 'ሃኃ', ሐ: 'ሓ', ዐ: 'ዓ' },
];

/** What people type when their keyboard is a neighbouring language's. */
const LANGUAGE_TABLES: Partial<Record<Language, FoldingTable[]>> = {
  uk: [{ и: 'ы', е: 'э', '': 'ъ' }],
  ps: [
    { ت: 'ټٹ' },
    { د: 'ډڈ' },
    { ر: 'ړڑ' },
    { ن: 'ڼ' },
    { ش: 'ښ' },
    { ژ: 'ږ' },
    { ج: 'ځ' },
    { چ: 'څ' },
  ],
};

function createReplacer(tables: FoldingTable[]): (text: string) => string {
  const replacements: Record<string, string> = {};
  for (const [replacement, characters] of tables.flatMap(table => Object.entries(table))) {
    for (const character of characters) replacements[character] = replacement;
  }
  const pattern = new RegExp(`[${Object.keys(replacements).join('')}]`, 'g');
  return text => text.replace(pattern, character => replacements[character]);
}

const replacers: Partial<Record<Language, (text: string) => string>> = {};

/**
 * Reduces the spellings that people type for one another to one form. The result is for comparison
 * only: its length can differ from that of `text`, so take offsets from `splitWords`.
 */
export function foldText(text: string, lang: Language): string {
  replacers[lang] ??= createReplacer([...COMMON_TABLES, ...(LANGUAGE_TABLES[lang] ?? [])]);
  return replacers[lang](
    text
      .normalize('NFKD')
      .toLowerCase()
      .replace(MARK_PATTERN, '')
      .replace(CYRILLIC_APOSTROPHE_PATTERN, '')
      .replace(LATIN_I_PATTERN, 'и'),
  );
}

export function splitWords(text: string): Word[] {
  const words: Word[] = [];
  for (let match = WORD_PATTERN.exec(text); match; match = WORD_PATTERN.exec(text)) {
    words.push({ text: match[0], start: match.index, end: WORD_PATTERN.lastIndex });
  }
  return words;
}

import { stemmer as stemEnglish } from '@orama/stemmers/english';
import { stemmer as stemFrench } from '@orama/stemmers/french';
import { stemmer as stemRussian } from '@orama/stemmers/russian';
import { stemmer as stemUkrainian } from '@orama/stemmers/ukrainian';
import { foldText } from '../../domain/folding';
import type { Language } from '../../domain/languages';

type Stemmer = (word: string) => string;

/** Strips the longest of the space-separated `affixes` that leaves `minLength` letters. */
interface AffixRule {
  side: 'prefix' | 'suffix';
  affixes: string;
  minLength: number;
}

/** Acronyms and codes have no ending to strip: C2S is not the plural of C2. */
const CODE_PATTERN = /\d|^[a-z]{1,3}$/i;
const ETHIOPIC_VOWEL_BITS = 0b111;

function createAffixStemmer(lang: Language, rules: AffixRule[]): Stemmer {
  const patterns = rules.map(({ side, affixes, minLength }) => {
    const alternatives = foldText(affixes, lang)
      .split(' ')
      .sort((a, b) => b.length - a.length)
      .join('|');
    return side === 'prefix'
      ? new RegExp(`^(?:${alternatives})(?=.{${minLength}})`)
      : new RegExp(`(?<=.{${minLength}})(?:${alternatives})$`);
  });
  return word =>
    patterns.reduce((rest, pattern) => rest.replace(pattern, ''), foldText(word, lang));
}

// The library's Arabic stemmer separates لغة from اللغة, بطاقة from البطاقة and زوجة from زوجتي.
const stemArabic = createAffixStemmer('ar', [
  { side: 'prefix', affixes: 'ال وال بال كال فال لل ولل وبال', minLength: 2 },
  { side: 'suffix', affixes: 'ها هم كم نا ك', minLength: 3 },
  { side: 'suffix', affixes: 'ات ان ون ين ية يات تي ته ة ي ت ا', minLength: 3 },
  // These letters also start roots, so they are stripped after the article too.
  { side: 'prefix', affixes: 'و ب ل', minLength: 3 },
  { side: 'prefix', affixes: 'و ب ل', minLength: 3 },
]);

const stemPersian = createAffixStemmer('fa', [
  { side: 'prefix', affixes: 'نمی می', minLength: 3 },
  { side: 'suffix', affixes: 'یتان یشان تان شان ترین ای ام یم یی ی م', minLength: 3 },
  { side: 'suffix', affixes: 'ها ان ات', minLength: 3 },
  { side: 'suffix', affixes: 'ه گ', minLength: 4 },
]);

const stemPashto = createAffixStemmer('ps', [
  { side: 'suffix', affixes: 'ګانو ګانې یانو ونو ونه ونې انو یان ان یو', minLength: 3 },
  { side: 'suffix', affixes: 'و ه ې', minLength: 2 },
]);

const stripTigrinyaAffixes = createAffixStemmer('ti', [
  { side: 'prefix', affixes: 'ከም ስለ እንት እና ንኽ ብ ን', minLength: 3 },
  { side: 'prefix', affixes: 'ዘይ ኣይ ዝ ዘ ክ ከ ይ የ ም', minLength: 3 },
  { side: 'prefix', affixes: 'ተ ኣ', minLength: 3 },
  { side: 'suffix', affixes: 'ን', minLength: 3 },
  { side: 'suffix', affixes: 'ኹም ኩም ኻ ይ ኒ', minLength: 2 },
  { side: 'suffix', affixes: 'ታት ቶም ት ም', minLength: 3 },
]);

/** Tigrinya inflects by changing vowels, so a stem of three syllables keeps its consonants only. */
function stemTigrinya(word: string): string {
  const stem = stripTigrinyaAffixes(word);
  if (stem.length < 3) return stem;
  return stem.replace(/\p{Script=Ethiopic}/gu, syllable =>
    String.fromCharCode(syllable.charCodeAt(0) & ~ETHIOPIC_VOWEL_BITS),
  );
}

const STEMMERS: Record<Language, Stemmer> = {
  fr: stemFrench,
  en: stemEnglish,
  // The library takes the plural of курс or адреса for a reflexive verb.
  uk: word => stemUkrainian(word.replace(/си$/, 'с')),
  ar: stemArabic,
  ps: stemPashto,
  fa: stemPersian,
  ti: stemTigrinya,
  ru: stemRussian,
};

export function isLatinWord(word: string): boolean {
  return /^[0-9A-Za-zÀ-ɏ]/.test(word);
}

/** Returns the folded stem. `spelling` must not be folded: the library's rules need é, й and і. */
export function stemWord(spelling: string, lang: Language): string {
  if (CODE_PATTERN.test(spelling)) return foldText(spelling, lang);
  // A Latin word in a text of another script is a French term.
  const stemmer = lang !== 'en' && isLatinWord(spelling) ? stemFrench : STEMMERS[lang];
  return foldText(stemmer(spelling.normalize('NFC').toLowerCase()), lang);
}

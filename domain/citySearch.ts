import type { City } from './content';

export const MAX_CITY_RESULTS = 20;
/** A shorter query matches whole names only, which keeps the commune "Y" reachable. */
export const MIN_PREFIX_LENGTH = 2;

const RANKS = { exact: 0, prefix: 1, partial: 2 } as const;
const ARTICLES = ['le', 'la', 'les', 'l'];
const ABBREVIATIONS = new Map([
  ['st', 'saint'],
  ['ste', 'sainte'],
]);

export type SearchableCity = Pick<
  City,
  'inseeCode' | 'name' | 'formerNames' | 'postalCodes' | 'population'
>;

/** A folded spelling without spaces, and the rank of a query that equals it or only starts it. */
interface CityKey {
  text: string;
  equalRank: number;
  prefixRank: number;
}

export interface IndexedCity<Item extends SearchableCity> {
  city: Item;
  keys: CityKey[];
}

/** One interpretation of a query. An empty field matches every city. */
export interface CityPattern {
  name: string;
  postalPrefix: string;
}

/** Lower-case words without accents or punctuation, with Arabic and Persian digits as ASCII. */
function splitWords(text: string): string[] {
  const folded = text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/œ/g, 'oe')
    .replace(/[\u0660-\u0669\u06f0-\u06f9]/g, digit => String(digit.charCodeAt(0) % 16))
    .replace(/\bs\//g, 'sur ')
    .replace(/\bcedex\b.*/, '');
  // Letters of other scripts are kept, so that "ليون 69" does not read as "69".
  return folded.match(/\d+|[a-z\u0370-\u05ff\u0620-\u1fff]+/g) ?? [];
}

function isNumber(word: string): boolean {
  return /^\d/.test(word);
}

function joinWords(words: string[]): string {
  return words.map(word => ABBREVIATIONS.get(word) ?? word).join('');
}

/** Reduces "lyon03", "lyon3e" and "lyon3emearrondissement" to "lyon3". */
function normalizeOrdinal(name: string): string {
  return name.replace(/^(\D+)0?(\d\d?)(?:[eia]\D*)?$/, '$1$2');
}

export function foldCityName(name: string): string {
  return normalizeOrdinal(joinWords(splitWords(name)));
}

/** One key from each word of `name` to its end. */
function listNameKeys(name: string, equalRank: number, prefixRank: number): CityKey[] {
  const words = splitWords(name);
  const firstWordIndex = ARTICLES.includes(words[0]) ? 1 : 0;
  return words.map((_, index) => {
    const text = normalizeOrdinal(joinWords(words.slice(index)));
    return index <= firstWordIndex
      ? { text, equalRank, prefixRank }
      : { text, equalRank: RANKS.partial, prefixRank: RANKS.partial };
  });
}

export function indexCity<Item extends SearchableCity>(city: Item): IndexedCity<Item> {
  const keys = listNameKeys(city.name, RANKS.exact, RANKS.prefix).concat(
    city.formerNames.flatMap(name => listNameKeys(name, RANKS.prefix, RANKS.partial)),
  );
  return { city, keys };
}

export function parseCityQuery(query: string): CityPattern[] {
  const words = splitWords(query);
  const digits = words.filter(isNumber).join('');
  const nameWords = words.filter(word => !isNumber(word));
  const patterns: CityPattern[] = [];
  if (digits.length >= MIN_PREFIX_LENGTH) {
    patterns.push({ name: joinWords(nameWords), postalPrefix: digits });
  }
  if (nameWords.length > 0) {
    // The last word may be unfinished: "st" also starts "Strasbourg".
    const unfinishedName = joinWords(words.slice(0, -1)) + words[words.length - 1];
    for (const name of new Set([joinWords(words), unfinishedName])) {
      patterns.push({ name: normalizeOrdinal(name), postalPrefix: '' });
    }
  }
  return patterns;
}

/** Lower is better; Infinity when the city does not match. */
function computeRank(
  { city, keys }: IndexedCity<SearchableCity>,
  { name, postalPrefix }: CityPattern,
): number {
  if (postalPrefix && !city.postalCodes.some(code => code.startsWith(postalPrefix))) {
    return Infinity;
  }
  if (!name) return RANKS.exact;
  let rank = Infinity;
  for (const key of keys) {
    if (!key.text.startsWith(name)) continue;
    if (key.text === name) rank = Math.min(rank, key.equalRank);
    else if (name.length >= MIN_PREFIX_LENGTH) rank = Math.min(rank, key.prefixRank);
  }
  return rank;
}

export function rankCities<Item extends SearchableCity>(
  candidates: Iterable<IndexedCity<Item>>,
  patterns: CityPattern[],
): Item[] {
  const matches: { city: Item; rank: number }[] = [];
  for (const candidate of candidates) {
    let rank = Infinity;
    for (const pattern of patterns) rank = Math.min(rank, computeRank(candidate, pattern));
    if (rank < Infinity) matches.push({ city: candidate.city, rank });
  }
  return matches
    .sort(
      (a, b) =>
        a.rank - b.rank ||
        b.city.population - a.city.population ||
        (a.city.inseeCode < b.city.inseeCode ? -1 : 1),
    )
    .slice(0, MAX_CITY_RESULTS)
    .map(({ city }) => city);
}

/**
 * Finds cities by name, former name or postal code. Whole names come first, then names that start
 * with the query, then matches on a later word; within each, the largest city comes first.
 */
export function searchCities(cities: readonly City[], query: string): City[] {
  return rankCities(cities.map(indexCity), parseCityQuery(query));
}

import { findCityNamesByExonym } from './cityExonyms';
import type { City } from './content';

const MAX_CITY_RESULTS = 20;
/** A shorter query matches whole names only, which keeps the commune "Y" reachable. */
export const MIN_PREFIX_LENGTH = 2;

const RANKS = { exact: 0, prefix: 1, partial: 2, none: 3 } as const;
const ARTICLES = ['le', 'la', 'les', 'l'];
const ABBREVIATIONS = new Map([
  ['st', 'saint'],
  ['ste', 'sainte'],
]);

/** Each of the last four fields lists folded keys between spaces, as in " lehavre havre ". */
export interface IndexedCity extends Pick<City, 'inseeCode' | 'population'> {
  nameKeys: string;
  formerNameKeys: string;
  /** Current and former names, from each word after the first. */
  suffixKeys: string;
  postalKeys: string;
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

/** One key from each word of `name` to its end. Without its article, a name is still whole. */
function listNameKeys(name: string): { whole: string[]; suffixes: string[] } {
  const words = splitWords(name);
  const keys = words.map((_, index) => normalizeOrdinal(joinWords(words.slice(index))));
  const wholeCount = ARTICLES.includes(words[0]) ? 2 : 1;
  return { whole: keys.slice(0, wholeCount), suffixes: keys.slice(wholeCount) };
}

function joinKeys(keys: string[]): string {
  return ['', ...keys, ''].join(' ');
}

export function indexCity(city: City): IndexedCity {
  const current = listNameKeys(city.name);
  const former = city.formerNames.map(listNameKeys);
  return {
    inseeCode: city.inseeCode,
    population: city.population,
    nameKeys: joinKeys(current.whole),
    formerNameKeys: joinKeys(former.flatMap(({ whole }) => whole)),
    suffixKeys: joinKeys([current, ...former].flatMap(({ suffixes }) => suffixes)),
    postalKeys: joinKeys(city.postalCodes),
  };
}

export function listCityKeys(city: IndexedCity): string[] {
  return (city.nameKeys + city.formerNameKeys + city.suffixKeys + city.postalKeys)
    .trim()
    .split(/ +/);
}

export function parseCityQuery(query: string): CityPattern[] {
  const words = splitWords(query);
  const digits = words.filter(isNumber).join('');
  const nameWords = words.filter(word => !isNumber(word));
  const patterns: CityPattern[] = findCityNamesByExonym(query).map(frenchName => ({
    name: foldCityName(frenchName),
    postalPrefix: '',
  }));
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

function createRanker({ name, postalPrefix }: CityPattern): (city: IndexedCity) => number {
  const wholeKey = ` ${name} `;
  const keyStart = name.length >= MIN_PREFIX_LENGTH ? ` ${name}` : wholeKey;
  const postalStart = ` ${postalPrefix}`;
  return ({ nameKeys, formerNameKeys, suffixKeys, postalKeys }) => {
    if (postalPrefix && !postalKeys.includes(postalStart)) return RANKS.none;
    if (!name) return RANKS.exact;
    if (nameKeys.includes(keyStart))
      return nameKeys.includes(wholeKey) ? RANKS.exact : RANKS.prefix;
    if (formerNameKeys.includes(keyStart))
      return formerNameKeys.includes(wholeKey) ? RANKS.prefix : RANKS.partial;
    return suffixKeys.includes(keyStart) ? RANKS.partial : RANKS.none;
  };
}

export function compareBySize(a: IndexedCity, b: IndexedCity): number {
  return b.population - a.population || (a.inseeCode < b.inseeCode ? -1 : 1);
}

export function rankCities<Item extends IndexedCity>(
  candidates: Iterable<Item>,
  patterns: CityPattern[],
): Item[] {
  const rankers = patterns.map(createRanker);
  const matchesByRank: Item[][] = [[], [], []];
  for (const candidate of candidates) {
    let rank: number = RANKS.none;
    for (const getRank of rankers) rank = Math.min(rank, getRank(candidate));
    if (rank !== RANKS.none) matchesByRank[rank].push(candidate);
  }
  return matchesByRank
    .flatMap(matches => matches.sort(compareBySize).slice(0, MAX_CITY_RESULTS))
    .slice(0, MAX_CITY_RESULTS);
}

/**
 * Finds cities by name, former name or postal code. Whole names come first, then names that start
 * with the query, then matches on a later word; within each, the largest city comes first.
 */
export function searchCities(cities: readonly City[], query: string): City[] {
  const candidates = cities.map(city => ({ ...indexCity(city), city }));
  return rankCities(candidates, parseCityQuery(query)).map(({ city }) => city);
}

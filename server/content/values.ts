import { formatISO } from 'date-fns/formatISO';
import { isValid } from 'date-fns/isValid';
import { enGB } from 'date-fns/locale/en-GB';
import { fr } from 'date-fns/locale/fr';
import { parse } from 'date-fns/parse';
import { foldText } from '../../domain/folding';

// Separators are replaced by spaces before matching.
const DATE_FORMATS = ['yyyy M d', 'd M yyyy', 'M d yyyy', 'd MMMM yyyy', 'MMMM d yyyy'];

/** A comparison key that ignores letter case, accents, spaces and punctuation. */
export function foldKey(text: string): string {
  return foldText(text, 'fr').replace(/[^\p{L}\p{N}]/gu, '');
}

/** Accepts a decimal point or comma. Returns undefined for anything but a number. */
export function parseDecimal(text: string): number | undefined {
  const decimal = text.trim().replace('−', '-').replace(',', '.');
  return /^[+-]?(\d+(\.\d*)?|\.\d+)(e[+-]?\d+)?$/i.test(decimal) ? Number(decimal) : undefined;
}

/** Undoes a spreadsheet's number format, as in "1 053" or "1053.0". Other text is unchanged. */
export function stripNumberFormat(text: string): string {
  const integerPart = /^(\d{1,3}(?:[\s,]\d{3})+|\d+)(?:[.,]00?)?$/.exec(text)?.[1];
  return integerPart?.replace(/\D/g, '') ?? text;
}

/** Restores the letter case and the leading zero of an INSEE code or a postal code. */
export function normalizeCityCode(text: string): string {
  const code = stripNumberFormat(text.trim()).toUpperCase();
  return /^\d{4}$/.test(code) ? `0${code}` : code;
}

export function normalizeDepartmentCode(text: string): string {
  const code = text.trim().toUpperCase();
  return /^\d$/.test(code) ? `0${code}` : code;
}

/** Rewrites "2026-03-04 10:00 UTC", "…+01" and "…+0100" in the form of `isoDateSchema`. */
function normalizeIsoDate(text: string): string {
  return text
    .toUpperCase()
    .replace(' ', 'T')
    .replace(/ ?(UTC|GMT)$/, 'Z')
    .replace(/(T[\d:.]+ ?[+-]\d\d)$/, '$1:00')
    .replace(/(T[\d:.]+) ?([+-]\d\d):?(\d\d)$/, '$1$2:$3');
}

/** Every ISO date that `text` can mean: two for "01/02/2026", none when it is no date. */
export function listIsoDates(text: string): string[] {
  if (/^\d{4}-\d\d-\d\d/.test(text)) return [normalizeIsoDate(text)];
  const [, day, time] = /^(.+) (\d\d:\d\d(?::\d\d)?)$/.exec(text) ?? [];
  if (time) return listIsoDates(day).map(isoDate => `${isoDate}T${time}`);
  // date-fns would read a two-digit year as a year of the first century.
  if (!/\d{4}/.test(text)) return [];
  const spacedText = text.replace(/(?<=\d)\.|[\s,/-]+/g, ' ').replace(/^1er /, '1 ');
  const isoDates = DATE_FORMATS.flatMap(format =>
    [fr, enGB].map(locale => parse(spacedText, format, 0, { locale })),
  )
    .filter(date => isValid(date) && date.getFullYear() >= 1000)
    .map(date => formatISO(date, { representation: 'date' }));
  return [...new Set(isoDates)];
}

import type { SheetList, SheetListQuery, SheetSummary } from '../../domain/api';
import { listFailedFilters } from '../../domain/filter';
import type { Language } from '../../domain/languages';
import { buildListItem, type CityCentre, getDistanceFields } from '../../domain/sheetList';
import { getOrCreate } from '../collections';

/** UTF-8 bytes, one for each character. Such strings are joined and sent with no more encoding. */
type ByteString = string;

/** A `SheetList` whose items are not built yet. */
export type SelectedList = Omit<SheetList, 'items'> & { sheets: SheetSummary[] };

/** The JSON of `fields`, without its braces. */
function encodeFields(fields: object): ByteString {
  return Buffer.from(JSON.stringify(fields).slice(1, -1)).toString('latin1');
}

/** The fields of an item that depend only on the sheet and the language. */
function encodeFixedFields(sheet: SheetSummary, lang: Language): ByteString {
  const { distanceKm, isDistanceEstimated, ...fixedFields } = buildListItem(sheet, lang, undefined);
  return encodeFields(fixedFields);
}

/** The other fields of an item. Their values are ASCII and need no escaping. */
function encodeQueryFields(
  sheet: SheetSummary,
  query: SheetListQuery,
  origin: CityCentre | undefined,
): ByteString {
  const { distanceKm, isDistanceEstimated } = getDistanceFields(sheet, origin);
  const distanceFields = `"distanceKm":${distanceKm},"isDistanceEstimated":${isDistanceEstimated}`;
  if (!query.ignoreFilters) return distanceFields;
  const filterNames = listFailedFilters(sheet, query).map(name => `"${name}"`);
  return `${distanceFields},"failedFilters":[${filterNames.join(',')}]`;
}

/**
 * Gives the JSON of lists, for one version of the content. Serializing titles is the largest cost
 * of a list, so it is done once for each sheet and language.
 */
export class ListSerializer {
  private readonly fixedFieldsByLanguage = new Map<Language, Map<SheetSummary, ByteString>>();

  serializeList(
    { sheets, counts, hidden, departmentName }: SelectedList,
    query: SheetListQuery,
    origin: CityCentre | undefined,
  ): Buffer {
    const cache = getOrCreate(this.fixedFieldsByLanguage, query.lang, () => new Map());
    const items = sheets.map(sheet => {
      const fixedFields = getOrCreate(cache, sheet, () => encodeFixedFields(sheet, query.lang));
      return `{${fixedFields},${encodeQueryFields(sheet, query, origin)}}`;
    });
    const otherFields = encodeFields({ counts, hidden, departmentName });
    return Buffer.from(`{"items":[${items.join(',')}],${otherFields}}`, 'latin1');
  }
}

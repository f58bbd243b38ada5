import {
  type Bundle,
  needSchema,
  pageSchema,
  sheetSchema,
  synonymSetSchema,
  termSchema,
  themeSchema,
} from '../../domain/content';
import type { Location } from './problems';

export type RecordKind = keyof Bundle;
export type ContentRecord = Bundle[RecordKind][number];

export const RECORD_TYPES = {
  themes: { noun: 'theme', keyField: 'id', schema: themeSchema },
  needs: { noun: 'need', keyField: 'id', schema: needSchema },
  sheets: { noun: 'sheet', keyField: 'id', schema: sheetSchema },
  pages: { noun: 'page', keyField: 'slug', schema: pageSchema },
  terms: { noun: 'term', keyField: 'id', schema: termSchema },
  synonyms: { noun: 'synonym set', keyField: 'lang', schema: synonymSetSchema },
} as const satisfies Record<RecordKind, unknown>;

export const RECORD_KINDS = Object.keys(RECORD_TYPES) as RecordKind[];

/** A record as read from disk, before validation. */
export interface RawRecord {
  kind: RecordKind;
  value: unknown;
  location: Location;
  /** The file of each field that was read from a file of its own, such as `translations.ar`. */
  fieldFiles?: Record<string, string>;
  /** The places table in a sheet's directory. */
  placesFile?: string;
}

export interface Located<Value> {
  value: Value;
  location: Location;
  placesFile?: string;
}

/** Validated records by kind and key. */
export type LocatedBundle = { [Kind in RecordKind]: Map<string, Located<Bundle[Kind][number]>> };

export function isObject(value: unknown): value is Record<string, unknown> {
  return typeof value === 'object' && value !== null && !Array.isArray(value);
}

export function getRecordKey(record: ContentRecord): string {
  if ('id' in record) return record.id;
  return 'slug' in record ? record.slug : record.lang;
}

function listValues<Value>(records: Map<string, Located<Value>>): Value[] {
  return Array.from(records.values(), ({ value }) => value);
}

export function stripLocations(content: LocatedBundle): Bundle {
  return {
    themes: listValues(content.themes),
    needs: listValues(content.needs),
    sheets: listValues(content.sheets),
    pages: listValues(content.pages),
    terms: listValues(content.terms),
    synonyms: listValues(content.synonyms),
  };
}

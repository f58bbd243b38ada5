import { isDeepStrictEqual } from 'node:util';
import * as v from 'valibot';
import { type Diagnostics, formatLocation } from '../problems';
import {
  type ContentRecord,
  getRecordKey,
  type Located,
  type LocatedBundle,
  type RawRecord,
  RECORD_TYPES,
  type RecordKind,
} from '../records';
import { coerceValue } from './coerce';
import { createFieldReporter } from './fieldReporter';
import { describeIssue, getIssuePath } from './schemaIssues';

function parseRecord(record: RawRecord, diagnostics: Diagnostics): ContentRecord | undefined {
  const { schema } = RECORD_TYPES[record.kind];
  const reporter = createFieldReporter(record, diagnostics);
  const result = v.safeParse(schema, coerceValue(schema, record.value, [], reporter));
  if (result.success) return result.output;
  for (const issue of result.issues) reporter.addError(getIssuePath(issue), describeIssue(issue));
  return undefined;
}

/** Adds `record` to `content`. A key may repeat only with an identical record. */
export function addRecord(
  content: LocatedBundle,
  kind: RecordKind,
  record: Located<ContentRecord>,
  diagnostics: Diagnostics,
): void {
  const records: Map<string, Located<ContentRecord>> = content[kind];
  const key = getRecordKey(record.value);
  const previous = records.get(key);
  if (!previous) {
    records.set(key, record);
  } else if (isDeepStrictEqual(previous.value, record.value)) {
    previous.placesFile ??= record.placesFile;
  } else {
    diagnostics.errors.push({
      ...record.location,
      field: RECORD_TYPES[kind].keyField,
      message: `Duplicate "${key}", with different content in ${formatLocation(previous.location)}`,
    });
  }
}

/** Validates each record on its own against its schema, and indexes the valid ones by key. */
export function validateRecords(records: RawRecord[], diagnostics: Diagnostics): LocatedBundle {
  const content: LocatedBundle = {
    themes: new Map(),
    needs: new Map(),
    sheets: new Map(),
    pages: new Map(),
    terms: new Map(),
    synonyms: new Map(),
  };
  for (const record of records) {
    const { kind, location, placesFile } = record;
    const value = parseRecord(record, diagnostics);
    if (value) addRecord(content, kind, { value, location, placesFile }, diagnostics);
  }
  return content;
}

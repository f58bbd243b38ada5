import { FileError, quoteValue } from '../problems';
import { isObject, type RawRecord, RECORD_TYPES, type RecordKind } from '../records';

/** Splits a file's list into records, each located by its key and index. */
export function splitRecordList(kind: RecordKind, list: unknown, file: string): RawRecord[] {
  if (list === undefined || list === null) return [];
  if (!Array.isArray(list)) throw new FileError({ file, field: kind, message: 'Expected a list' });
  const { noun, keyField } = RECORD_TYPES[kind];
  return list.map((value: unknown, index) => {
    const key = isObject(value) ? value[keyField] : undefined;
    const position = `${kind}[${index}]`;
    const record = typeof key === 'string' ? `${noun} ${quoteValue(key)} (${position})` : position;
    return { kind, value, location: { file, record } };
  });
}

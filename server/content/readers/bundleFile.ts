import { INPUT_LIMITS } from '../limits';
import { type Diagnostics, FileError } from '../problems';
import { isObject, type RawRecord, RECORD_KINDS } from '../records';
import { matchFields } from '../validation/fieldNames';
import { createFieldReporter } from '../validation/fieldReporter';
import { splitRecordList } from './recordList';
import { readUtf8File } from './textFile';

function parseJson(text: string, file: string): unknown {
  try {
    return JSON.parse(text);
  } catch (error) {
    const reason = (error as SyntaxError).message.replace(/\s+/g, ' ');
    const offset = /at position (\d+)/.exec(reason)?.[1];
    const record = offset && `line ${text.slice(0, Number(offset)).split('\n').length}`;
    throw new FileError({ file, record, message: `Not a JSON bundle: ${reason}` });
  }
}

export function readBundleFile(file: string, diagnostics: Diagnostics): RawRecord[] {
  const document = parseJson(readUtf8File(file, INPUT_LIMITS.bundleMegabytes), file);
  const message = `Expected an object with any of the lists ${RECORD_KINDS.join(', ')}`;
  if (!isObject(document)) throw new FileError({ file, message });

  const reporter = createFieldReporter({ location: { file } }, diagnostics);
  const lists = matchFields(document, RECORD_KINDS, [], reporter);
  const hasOnlyUnknownFields = Object.keys(lists).length === 0 && Object.keys(document).length > 0;
  if (hasOnlyUnknownFields) throw new FileError({ file, message });
  return RECORD_KINDS.flatMap(kind => splitRecordList(kind, lists[kind], file));
}

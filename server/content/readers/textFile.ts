import { isUtf8 } from 'node:buffer';
import { readFileSync, statSync } from 'node:fs';
import { BYTES_PER_MEGABYTE, INPUT_LIMITS } from '../limits';
import { FileError } from '../problems';

const NOT_UTF8_MESSAGE =
  'Not a UTF-8 text file. In Excel, use Save As and choose "CSV UTF-8"; in LibreOffice or a ' +
  'text editor, use Save As and choose the UTF-8 encoding';

/** Reads a UTF-8 file, without its byte-order mark. */
export function readUtf8File(file: string, maxMegabytes: number): string {
  const stats = statSync(file, { throwIfNoEntry: false });
  if (!stats) throw new FileError({ file, message: 'No such file or directory' });
  if (!stats.isFile()) throw new FileError({ file, message: 'Expected a regular file' });
  if (stats.size > maxMegabytes * BYTES_PER_MEGABYTE) {
    throw new FileError({ file, message: `The file exceeds the limit of ${maxMegabytes} MB` });
  }
  const bytes = readFileSync(file);
  if (!isUtf8(bytes)) throw new FileError({ file, message: NOT_UTF8_MESSAGE });
  return new TextDecoder().decode(bytes);
}

/** Reads a UTF-8 file with line endings and accents in one form, whichever system saved it. */
export function readTextFile(
  file: string,
  maxMegabytes: number = INPUT_LIMITS.textMegabytes,
): string {
  return readUtf8File(file, maxMegabytes).replace(/\r\n?/g, '\n').normalize('NFC');
}

import {
  closeSync,
  existsSync,
  fsyncSync,
  mkdirSync,
  openSync,
  realpathSync,
  renameSync,
  rmSync,
  statSync,
  writeFileSync,
} from 'node:fs';
import { dirname } from 'node:path';
import type { ContentDatabase } from '../../db/database';
import { listNeeds, listPages, listSynonymSets, listTerms, listThemes } from '../../db/records';
import { iterateSheets } from '../../db/sheets';
import { readSnapshot } from '../../db/sqlite';
import { BYTES_PER_MEGABYTE, INPUT_LIMITS } from '../limits';
import { FileError } from '../problems';
import { type ContentRecord, RECORD_KINDS, type RecordKind } from '../records';
import { type CommandContext, withExistingDatabase } from './context';
import { printWarnings } from './summary';

const READERS: Record<RecordKind, (database: ContentDatabase) => Iterable<ContentRecord>> = {
  themes: listThemes,
  needs: listNeeds,
  sheets: iterateSheets,
  pages: listPages,
  terms: listTerms,
  synonyms: listSynonymSets,
};

/** Writes one record per line, and returns a count per kind such as "themes: 10". */
function writeBundle(database: ContentDatabase, write: (text: string) => void): string[] {
  const counts = RECORD_KINDS.map((kind, kindIndex) => {
    write(`${kindIndex === 0 ? '{' : ','}\n"${kind}": [`);
    let count = 0;
    for (const record of READERS[kind](database)) {
      write(`${count === 0 ? '' : ','}\n${JSON.stringify(record)}`);
      count += 1;
    }
    write('\n]');
    return `${kind}: ${count}`;
  });
  write('\n}\n');
  return counts;
}

/** Writes beside `file` and renames, so that a failed export leaves the previous one whole. */
function replaceFile<Result>(
  file: string,
  writeContent: (write: (text: string) => void) => Result,
): Result {
  mkdirSync(dirname(file), { recursive: true });
  const temporaryFile = `${file}.${process.pid}.tmp`;
  const descriptor = openSync(temporaryFile, 'w');
  try {
    const result = writeContent(text => writeFileSync(descriptor, text));
    fsyncSync(descriptor);
    renameSync(temporaryFile, file);
    return result;
  } finally {
    closeSync(descriptor);
    rmSync(temporaryFile, { force: true });
  }
}

function assertReplaceable(file: string, databasePath: string): void {
  if (!existsSync(file)) return;
  if (!statSync(file).isFile()) throw new FileError({ file, message: 'Expected a regular file' });
  if (realpathSync(file) === realpathSync(databasePath)) {
    throw new FileError({ file, message: 'This is the database. Choose another file' });
  }
}

export function exportContent(file: string, context: CommandContext): void {
  const counts = withExistingDatabase(context.databasePath, database => {
    assertReplaceable(file, context.databasePath);
    context.printNotice(`Writing ${file}…`);
    return readSnapshot(database, () => replaceFile(file, write => writeBundle(database, write)));
  });
  context.print(`Exported to ${file}. ${counts.join(', ')}`);

  const { bundleMegabytes } = INPUT_LIMITS;
  if (statSync(file).size > bundleMegabytes * BYTES_PER_MEGABYTE) {
    const message = `import reads up to ${bundleMegabytes} MB per file. Split this bundle's sheets, one per line, over several bundles`;
    printWarnings([{ file, message }], context);
  }
}

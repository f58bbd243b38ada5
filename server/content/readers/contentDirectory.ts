import { readdirSync, statSync } from 'node:fs';
import { basename, join, parse, resolve } from 'node:path';
import { isLanguage, type Language, LANGUAGES } from '../../../domain/languages';
import { type Diagnostics, FileError } from '../problems';
import type { RawRecord, RecordKind } from '../records';
import { splitRecordList } from './recordList';
import { readSynonymsFile } from './synonymsFile';
import { readTextFile } from './textFile';
import { readMarkdownFile, readTranslationFile } from './markdownFile';
import { parseYaml, parseYamlFields } from './yaml';

type EntryReader = (path: string) => RawRecord[];

// Hidden files, lock files, backups and notes.
const IGNORED_NAME_PATTERN = /^[.~]|~$|^(readme\.md|thumbs\.db|desktop\.ini)$/i;

const SUBDIRECTORY_READERS = new Map<string, EntryReader>([
  ['needs', file => readYamlList('needs', file)],
  ['sheets', directory => [readSheetDirectory(directory)]],
  ['pages', directory => [readPageDirectory(directory)]],
  ['terms', file => [readTermFile(file)]],
  ['synonyms', file => [readSynonymSet(file)]],
]);

export function isDirectory(path: string): boolean {
  return statSync(path, { throwIfNoEntry: false })?.isDirectory() ?? false;
}

/** Maps each entry's canonical name (lower case, `.yaml` for `.yml`) to its path. */
function listEntries(directory: string): Map<string, string> {
  if (!isDirectory(directory)) {
    throw new FileError({ file: directory, message: 'Expected a directory' });
  }
  const entries = new Map<string, string>();
  for (const name of readdirSync(directory).sort()) {
    if (IGNORED_NAME_PATTERN.test(name)) continue;
    const file = join(directory, name);
    const canonicalName = name.toLowerCase().replace(/\.yml$/, '.yaml');
    const duplicate = entries.get(canonicalName);
    if (duplicate) throw new FileError({ file, message: `Conflicts with ${duplicate}` });
    entries.set(canonicalName, file);
  }
  return entries;
}

/** Removes the entry `name` from `entries` and returns its path. */
function takeEntry(entries: Map<string, string>, name: string): string | undefined {
  const path = entries.get(name);
  entries.delete(name);
  return path;
}

function getFileLanguage(file: string, expectedExtension: string): Language {
  const { name, ext } = parse(file.toLowerCase());
  if (isLanguage(name) && ext === expectedExtension) return name;
  const expectedNames = LANGUAGES.map(lang => lang + expectedExtension).join(', ');
  throw new FileError({ file, message: `Unexpected file name. Expected one of ${expectedNames}` });
}

function readYamlFields(file: string): Record<string, unknown> {
  return parseYamlFields(readTextFile(file), file);
}

function readYamlList(kind: RecordKind, file: string): RawRecord[] {
  return splitRecordList(kind, parseYaml(readTextFile(file), file), file);
}

/** Reads the fields of a record whose id is the name of its file or directory. */
function readFieldsWithId(file: string, id: string): Record<string, unknown> {
  const fields = { id, ...readYamlFields(file) };
  if (fields.id === id) return fields;
  throw new FileError({ file, field: 'id', message: `Expected "${id}", as in the path, or no id` });
}

/** Reads `<lang>.md` files as the language map `field`. */
function readLanguageFiles(
  files: Iterable<string>,
  field: string,
  readFile: (file: string) => unknown,
): { texts: Record<string, unknown>; fieldFiles: Record<string, string> } {
  const texts: Record<string, unknown> = {};
  const fieldFiles: Record<string, string> = {};
  for (const file of files) {
    const lang = getFileLanguage(file, '.md');
    texts[lang] = readFile(file);
    fieldFiles[`${field}.${lang}`] = file;
  }
  return { texts, fieldFiles };
}

function readSheetDirectory(directory: string): RawRecord {
  const entries = listEntries(directory);
  const file = takeEntry(entries, 'sheet.yaml') ?? join(directory, 'sheet.yaml');
  const placesFile = takeEntry(entries, 'places.csv');
  const fields = readFieldsWithId(file, basename(resolve(directory)));
  const { texts, fieldFiles } = readLanguageFiles(
    entries.values(),
    'translations',
    readTranslationFile,
  );
  return {
    kind: 'sheets',
    value: { ...fields, translations: texts },
    location: { file },
    fieldFiles: { 'translations.fr': join(directory, 'fr.md'), ...fieldFiles },
    placesFile,
  };
}

function readPageDirectory(directory: string): RawRecord {
  const entries = listEntries(directory);
  const file = takeEntry(entries, 'page.yaml') ?? join(directory, 'page.yaml');
  const { texts, fieldFiles } = readLanguageFiles(entries.values(), 'bodies', bodyFile =>
    readMarkdownFile(bodyFile).trim(),
  );
  return {
    kind: 'pages',
    value: { ...readYamlFields(file), slug: basename(directory), bodies: texts },
    location: { file },
    fieldFiles: { 'bodies.fr': join(directory, 'fr.md'), ...fieldFiles },
  };
}

function readTermFile(file: string): RawRecord {
  return { kind: 'terms', value: readFieldsWithId(file, parse(file).name), location: { file } };
}

function readSynonymSet(file: string): RawRecord {
  const value = { lang: getFileLanguage(file, '.txt'), groups: readSynonymsFile(file) };
  return { kind: 'synonyms', value, location: { file } };
}

/** Reads a content directory, or the directory of a single sheet. */
export function readContentDirectory(directory: string, diagnostics: Diagnostics): RawRecord[] {
  const entries = listEntries(directory);
  if (entries.has('sheet.yaml')) return [readSheetDirectory(directory)];

  const expectedNames = ['themes.yaml', ...SUBDIRECTORY_READERS.keys()];
  const expectation = `Expected any of ${expectedNames.join(', ')}`;
  if (!expectedNames.some(name => entries.has(name))) {
    throw new FileError({ file: directory, message: `Not a content directory. ${expectation}` });
  }

  const readEntry = (path: string, read: EntryReader): RawRecord[] =>
    diagnostics.catchFileError(() => read(path)) ?? [];
  return [...entries].flatMap(([name, path]) => {
    if (name === 'themes.yaml') return readEntry(path, file => readYamlList('themes', file));
    const read = SUBDIRECTORY_READERS.get(name);
    if (read) return [...listEntries(path).values()].flatMap(entry => readEntry(entry, read));
    diagnostics.warnings.push({ file: path, message: `Ignored. ${expectation}` });
    return [];
  });
}

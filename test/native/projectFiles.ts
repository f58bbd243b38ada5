import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

export const ROOT_DIRECTORY = join(__dirname, '../..');

export function readProjectFile(path) {
  return readFileSync(join(ROOT_DIRECTORY, path), 'utf8');
}

export function listFontFiles() {
  return readdirSync(join(ROOT_DIRECTORY, 'assets/fonts')).filter(name => name.endsWith('.ttf'));
}

/** Returns the first capture group of each match. */
export function listCaptures(text, pattern) {
  return Array.from(text.matchAll(pattern), match => match[1]);
}

import { FileError, quoteValue } from '../problems';
import { readTextFile } from './textFile';

// Latin, Arabic and Ethiopic commas and semicolons, and the tab of a pasted spreadsheet row.
const SEPARATOR_PATTERN = /[,;،؛፣፤\t]/;

/** Reads one group of synonyms per line. `#` starts a comment. */
export function readSynonymsFile(file: string): string[][] {
  return readTextFile(file)
    .split('\n')
    .flatMap((line, index) => {
      const [content] = line.split('#');
      const group = content
        .split(SEPARATOR_PATTERN)
        .map(phrase => phrase.trim().replace(/\s+/g, ' '))
        .filter(phrase => phrase !== '');
      if (group.length === 1) {
        const message = `Expected two or more synonyms separated by commas, received ${quoteValue(group[0])}`;
        throw new FileError({ file, record: `line ${index + 1}`, message });
      }
      return group.length === 0 ? [] : [group];
    });
}

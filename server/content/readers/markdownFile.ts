import { parseMarkdown, type Token } from '../../../domain/markdown';
import { FileError } from '../problems';
import { readTextFile } from './textFile';
import { parseYamlFields } from './yaml';

// The opening "---" is captured too, so that YAML errors carry the file's line numbers.
const FRONT_MATTER_PATTERN = /^(\s*---[ \t]*\n(?:.*\n)*?)---[ \t]*(?:\n|$)/;

/** A no-break space after "##", "-" or "1." would silently turn the line into a paragraph. */
export function readMarkdownFile(file: string): string {
  return readTextFile(file).replace(/^( *(?:#+|[-*]|\d+\.))[\u00a0\u202f]/gm, '$1 ');
}

function getEndLine(token: Token): number {
  return token.map?.[1] ?? 0;
}

/** Reads a sheet's `<lang>.md`: front matter, `# Title`, a summary paragraph, then the body. */
export function readTranslationFile(file: string): Record<string, unknown> {
  const fileText = readMarkdownFile(file);
  const frontMatter = FRONT_MATTER_PATTERN.exec(fileText);
  if (!frontMatter) {
    const message = 'Expected front matter between two "---" lines at the start of the file';
    throw new FileError({ file, field: 'translatedAt', message });
  }

  const text = fileText.slice(frontMatter[0].length);
  const [heading, title, , paragraph, summary] = parseMarkdown({ text, lang: 'fr' });
  if (heading?.tag !== 'h1') {
    const message = 'Expected a line "# Title" after the front matter';
    throw new FileError({ file, field: 'title', message });
  }

  const hasSummary = paragraph?.type === 'paragraph_open';
  const bodyLines = text.split('\n').slice(getEndLine(hasSummary ? paragraph : heading));
  return {
    ...parseYamlFields(frontMatter[1], file),
    title: title.content,
    summary: hasSummary ? summary.content.replace(/[ \t\n]+/g, ' ') : '',
    body: bodyLines
      .map(line => line.trimEnd())
      .join('\n')
      .trim(),
  };
}

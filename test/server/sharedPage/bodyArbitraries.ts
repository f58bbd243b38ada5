import fc from 'fast-check';

/** Markdown blocks in which each `@` stands for one word. */
const BLOCK_TEMPLATES = [
  '## @',
  '## @',
  '##',
  '### @',
  '@',
  '@\n@',
  '**@** [@](https://example.org) `@`',
  '- @',
  '-',
  '- @\n\n  @',
  '1. @',
  '3. @\n4. @',
  '1. @\n   - @',
  '> @',
  '---',
  '```\n@\n```',
  '| @ |\n| - |\n| @ |',
  '[unused]: https://example.org',
];

const templatesArbitrary = fc.array(fc.constantFrom(...BLOCK_TEMPLATES), { maxLength: 10 });

/** Fills `templates` with words that occur once each: `${prefix}0`, `${prefix}1` and so on. */
function buildBody(templates, prefix) {
  let wordCount = 0;
  return templates.join('\n\n').replace(/@/g, () => `${prefix}${wordCount++}`);
}

export function listWords(text, prefix) {
  return text.match(new RegExp(`${prefix}\\d+`, 'g')) ?? [];
}

/** Two bodies whose structures are equal, differ by one paragraph, or are unrelated. */
export const bodiesArbitrary = fc
  .oneof(
    templatesArbitrary.map(templates => [templates, templates]),
    templatesArbitrary.map(templates => [templates, [...templates, '@']]),
    fc.tuple(templatesArbitrary, templatesArbitrary),
  )
  .map(([templates, frenchTemplates]) => ({
    body: buildBody(templates, 'word'),
    frenchBody: buildBody(frenchTemplates, 'mot'),
  }));

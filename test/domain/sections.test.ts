import { extractPlainText, parseMarkdown } from '../../domain/markdown';
import { splitSections } from '../../domain/sections';

function parseSections(text) {
  return splitSections(parseMarkdown({ text, lang: 'fr' }));
}

function listKinds(text) {
  return parseSections(text).map(section => section.map(block => block.kind));
}

describe('splitSections', () => {
  it('returns no section for an empty body', () => {
    expect(parseSections('')).toEqual([]);
  });

  it('starts a section at each ## heading', () => {
    expect(listKinds('## A\n\na\n\n## B')).toEqual([['heading', 'paragraph'], ['heading']]);
  });

  it('makes a section of the text before the first heading', () => {
    expect(listKinds('a\n\n## B')).toEqual([['paragraph'], ['heading']]);
  });

  it('makes a block of each list item', () => {
    expect(listKinds('- a\n- b\n\n1. c\n2. d')).toEqual([['bullet', 'bullet', 'step', 'step']]);
  });

  it('numbers steps from the first number of their list', () => {
    expect(parseSections('3. a\n3. b')[0].map(block => block.stepNumber)).toEqual([3, 4]);
  });

  it('keeps a nested list inside its item', () => {
    const [blocks] = parseSections('1. a\n   - b\n2. c');
    expect(blocks.map(block => extractPlainText(block.tokens))).toEqual(['a\nb', 'c']);
  });

  it.each(['### a', '> ## a', '---', '```\na\n```', '| a |\n| - |\n| b |'])(
    'keeps %j as one block of the current section',
    text => {
      expect(listKinds(`## A\n\n${text}`)).toEqual([['heading', 'other']]);
    },
  );
});

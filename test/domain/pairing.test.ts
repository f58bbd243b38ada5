import fc from 'fast-check';
import { extractPlainText, parseMarkdown } from '../../domain/markdown';
import { listRows, pairSections } from '../../domain/pairing';
import { splitSections } from '../../domain/sections';
import { bodiesArbitrary, listWords } from '../server/sharedPage/bodyArbitraries';

const PROPERTY_OPTIONS = { seed: 20270108, numRuns: 1000 };

function parseSections(text) {
  return splitSections(parseMarkdown({ text, lang: 'fr' }));
}

function pairBodies(body, frenchBody, isOutdated = false) {
  return pairSections(parseSections(body), parseSections(frenchBody), isOutdated);
}

function extractText(blocks) {
  return blocks.map(block => extractPlainText(block?.tokens ?? [])).join(' ');
}

function describeRows({ rows }) {
  return rows.map(row => `${extractText([row.block])}|${extractText(row.frenchBlocks)}`);
}

describe('pairSections', () => {
  it('pairs each paragraph and step when the structures are equal', () => {
    const pairedBody = pairBodies('## A\n\nB\n\n1. C\n2. D', '## a\n\nb\n\n1. c\n2. d');
    expect(describeRows(pairedBody)).toEqual(['A|a', 'B|b', 'C|c', 'D|d']);
  });

  it('pairs by section when a step is missing', () => {
    const pairedBody = pairBodies('## A\n\n1. B\n2. D', '## a\n\n1. b\n2. c\n3. d');
    expect(describeRows(pairedBody)).toEqual(['A|a', 'B|', 'D|b c d']);
  });

  it('pairs by section when the translation is outdated', () => {
    const pairedBody = pairBodies('## A\n\nB\n\nC', '## a\n\nb\n\nc', true);
    expect(describeRows(pairedBody)).toEqual(['A|a', 'B|', 'C|b c']);
  });

  it.each([
    ['- A', '1. a'],
    ['2. A', '1. a'],
  ])('does not pair the blocks %j and %j', (body, frenchBody) => {
    expect(pairBodies(body, frenchBody).granularity).toBe('section');
  });

  it('puts the whole French last when a section is missing', () => {
    expect(describeRows(pairBodies('## A\n\nB', '## a\n\nb\n\n## c'))).toEqual(['A|', 'B|a b c']);
  });

  it('does not pair an introduction with a headed section', () => {
    expect(pairBodies('A', '## a').granularity).toBe('whole');
  });

  it('keeps the French when the translation has no block', () => {
    expect(describeRows(pairBodies('', 'a'))).toEqual(['|a']);
  });

  it('loses, repeats and reorders no text, whatever the two bodies', () => {
    const property = fc.property(
      bodiesArbitrary,
      fc.boolean(),
      ({ body, frenchBody }, isOutdated) => {
        const { rows } = pairBodies(body, frenchBody, isOutdated);
        const text = extractText(rows.map(row => row.block));
        const frenchText = extractText(rows.flatMap(row => row.frenchBlocks));
        expect(listWords(text, 'word')).toEqual(listWords(body, 'word'));
        expect(listWords(frenchText, 'mot')).toEqual(listWords(frenchBody, 'mot'));
      },
    );
    fc.assert(property, PROPERTY_OPTIONS);
  });

  it('keeps the rows of the translation alone, whatever the two bodies', () => {
    const property = fc.property(bodiesArbitrary, ({ body, frenchBody }) => {
      const rows = pairBodies(body, frenchBody).rows.filter(row => row.block);
      expect(rows.map(row => ({ ...row, frenchBlocks: [] }))).toEqual(
        listRows(parseSections(body)),
      );
    });
    fc.assert(property, { ...PROPERTY_OPTIONS, numRuns: 200 });
  });
});

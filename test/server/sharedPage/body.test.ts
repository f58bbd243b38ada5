import fc from 'fast-check';
import { createTermMatcher } from '../../../domain/glossary';
import { renderBody } from '../../../server/sharedPage/body';
import { buildTranslation } from '../../fixtures/builders';
import { bodiesArbitrary, listWords } from './bodyArbitraries';

function renderBodies(body, frenchBody, isOutdated = false) {
  const translations = {
    fr: buildTranslation({ body: frenchBody, translatedAt: '2026-01-01' }),
    en: buildTranslation({ body, translatedAt: isOutdated ? '2025-01-01' : '2026-01-01' }),
  };
  return renderBody(translations, 'en', createTermMatcher([])).content.markup;
}

function listAllWords(markup) {
  return listWords(markup, '(?:word|mot)').join(' ');
}

describe('renderBody', () => {
  const body = '## word0\n\n1. word1\n2. word2';
  const frenchBody = '## mot0\n\n1. mot1\n2. mot2';

  it('puts the French after each step', () => {
    expect(listAllWords(renderBodies(body, frenchBody))).toBe('word0 mot0 word1 mot1 word2 mot2');
  });

  it('puts the French after the section of an outdated translation', () => {
    const markup = renderBodies(body, frenchBody, true);
    expect(listAllWords(markup)).toBe('word0 mot0 word1 word2 mot1 mot2');
  });

  it('does not put a whole French section inside the last step', () => {
    expect(renderBodies(body, frenchBody, true)).toMatch(/word2.*<\/ol>.*mot1/s);
  });

  it('loses, repeats and reorders no text, whatever the two bodies', () => {
    const property = fc.property(bodiesArbitrary, fc.boolean(), (bodies, isOutdated) => {
      const markup = renderBodies(bodies.body, bodies.frenchBody, isOutdated);
      expect(listWords(markup, 'word')).toEqual(listWords(bodies.body, 'word'));
      expect(listWords(markup, 'mot')).toEqual(listWords(bodies.frenchBody, 'mot'));
    });
    fc.assert(property, { seed: 20270108, numRuns: 1000 });
  });
});

import { createTermMatcher } from '../../domain/glossary';
import { buildTerm } from '../fixtures/builders';

function findSpellings(spellings, text) {
  const matchTerms = createTermMatcher(spellings.map(term => buildTerm({ term })));
  return matchTerms(text).map(({ start, end }) => text.slice(start, end));
}

describe('createTermMatcher', () => {
  it('reports the term id and offsets of each occurrence', () => {
    expect(createTermMatcher([buildTerm()])('CAF, la CAF')).toEqual([
      { termId: 'caf', start: 0, end: 3 },
      { termId: 'caf', start: 8, end: 11 },
    ]);
  });

  it('reports a variant under the id of its term', () => {
    const term = buildTerm({ id: 'mairie', term: 'mairie', variants: ['hôtel de ville'] });
    expect(createTermMatcher([term])('hôtel de ville')).toMatchObject([{ termId: 'mairie' }]);
  });

  it('finds nothing with an empty glossary', () => {
    expect(findSpellings([], 'la CAF')).toEqual([]);
  });

  it('ignores the case of an ordinary word', () => {
    expect(findSpellings(['récépissé'], 'RÉCÉPISSÉ')).toEqual(['RÉCÉPISSÉ']);
  });

  it('matches an acronym in capitals only', () => {
    expect(findSpellings(['CAP'], 'le cap du CAP')).toEqual(['CAP']);
  });

  it('does not match inside a longer French word', () => {
    expect(findSpellings(['CAF'], 'CAFÉ DÉCAF')).toEqual([]);
  });

  it('matches after an attached Arabic prefix', () => {
    expect(findSpellings(['CAF'], 'وCAF')).toEqual(['CAF']);
  });

  it('prefers the longest spelling', () => {
    expect(findSpellings(['titre', 'titre de séjour'], 'un titre de séjour')).toEqual([
      'titre de séjour',
    ]);
  });

  it.each(["avis d'imposition", 'avis\u00a0d’imposition'])(
    'matches the typography of "%s"',
    text => {
      expect(findSpellings(['avis d’imposition'], text)).toEqual([text]);
    },
  );

  it('reads regular-expression characters in a term literally', () => {
    expect(findSpellings(['bac+2'], 'bacc2 bac+2')).toEqual(['bac+2']);
  });
});

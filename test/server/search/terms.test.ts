import { buildBundle, buildTerm } from '../../fixtures/builders';
import { createTestServer } from '../../support/server';
import { search } from './support';

const terms = [
  buildTerm({ id: 'caf', term: 'CAF', variants: ['Caisse d’allocations familiales'] }),
  buildTerm({ id: 'receipt', term: 'récépissé' }),
  buildTerm({ id: 'overpayment', term: 'trop-perçu' }),
  buildTerm({ id: 'certificate', term: 'attestation' }),
  buildTerm({ id: 'hosting', term: 'attestation d’hébergement' }),
  buildTerm({ id: 'allowance', term: 'ARE' }),
];

let server;

beforeAll(async () => {
  server = await createTestServer(buildBundle({ terms }));
});

afterAll(() => server.close());

test.each([
  ['fr', 'caf', ['caf']],
  ['fr', 'caisse allocations familiales', ['caf']],
  ['fr', 'RECEPISSE', ['receipt']],
  ['fr', 'récépissés', ['receipt']],
  ['uk', 'recepise', ['receipt']],
  ['ar', 'ما معنى trop percu من CAF؟', ['overpayment', 'caf']],
  ['fr', "attestation d'hebergement", ['hosting']],
  ['en', 'what is ARE', ['allowance']],
  ['en', 'what are my rights', []],
  ['fr', 'café', []],
  ['fr', 'trop cher', []],
])('in %s, "%s" names the terms %j', async (lang, q, expectedIds) => {
  const result = await search(server, q, { lang });
  expect(result.terms.map(term => term.id)).toEqual(expectedIds);
});

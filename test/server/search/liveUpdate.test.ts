import { setImmediate } from 'node:timers/promises';
import { Catalogue } from '../../../server/catalogue';
import { saveBundle } from '../../../server/db/saveBundle';
import { setSheetStatus } from '../../../server/db/saveSheets';
import { createSearchService } from '../../../server/search/service';
import { buildBundle, buildNeed, buildSheet, buildTerm } from '../../fixtures/builders';
import { buildFrenchSheet, buildText, createServerStarter, search, searchIds } from './support';

const startServer = createServerStarter();
const sheets = [buildFrenchSheet('housing', 'Logement'), buildFrenchSheet('doctor', 'Médecin')];

function importLargeBundle(database) {
  const body = 'Une phrase assez longue pour occuper le serveur. '.repeat(50);
  const newSheets = Array.from({ length: 2000 }, (_, index) =>
    buildSheet({ id: `new-${index}`, translations: { fr: buildText(`Vélo ${index}`, '', body) } }),
  );
  saveBundle(database, buildBundle({ sheets: newSheets }));
}

test('a draft is not found', async () => {
  const server = await startServer({ sheets: [{ ...sheets[0], status: 'draft' }] });
  expect(await searchIds(server, 'logement')).toEqual([]);
});

test('the first search after an import finds the new sheet', async () => {
  const server = await startServer({ sheets });
  saveBundle(server.database, buildBundle({ sheets: [buildFrenchSheet('bicycle', 'Vélo')] }));
  expect(await searchIds(server, 'velo')).toEqual(['bicycle']);
});

test('after several edits, only the latest words find a sheet', async () => {
  const server = await startServer({ sheets });
  for (const title of ['Appartement', 'Maison', 'Studio']) {
    saveBundle(server.database, buildBundle({ sheets: [buildFrenchSheet('housing', title)] }));
    expect(await searchIds(server, title)).toEqual(['housing']);
  }
  expect(await searchIds(server, 'logement appartement maison médecin')).toEqual(['doctor']);
});

test('an archived sheet disappears, and returns when published', async () => {
  const server = await startServer({ sheets });
  setSheetStatus(server.database, 'housing', 'archived');
  expect(await searchIds(server, 'logement')).toEqual([]);
  setSheetStatus(server.database, 'housing', 'published');
  expect(await searchIds(server, 'logement')).toEqual(['housing']);
});

test('imported synonyms apply at once', async () => {
  const server = await startServer({ sheets });
  const synonyms = [{ lang: 'fr', groups: [['toubib', 'médecin']] }];
  saveBundle(server.database, buildBundle({ synonyms }));
  expect(await searchIds(server, 'toubib')).toEqual(['doctor']);
});

test('an imported term applies at once', async () => {
  const server = await startServer({ sheets });
  saveBundle(server.database, buildBundle({ terms: [buildTerm()] }));
  expect((await search(server, 'caf')).terms).toEqual([buildTerm()]);
});

test('a renamed need finds its unchanged sheets', async () => {
  const server = await startServer({ sheets });
  saveBundle(server.database, buildBundle({ needs: [buildNeed({ names: { fr: 'Quotidien' } })] }));
  expect(await searchIds(server, 'quotidien')).toEqual(['doctor', 'housing']);
});

test('other requests are answered while a large import is indexed', async () => {
  const server = await startServer({ sheets });
  importLargeBundle(server.database);
  let isSearching = true;
  const pendingIds = searchIds(server, 'velo 1999').finally(() => (isSearching = false));
  let answerCount = 0;
  while (isSearching) {
    await setImmediate();
    if ((await server.app.inject('/themes')).statusCode === 200) answerCount++;
  }
  expect(answerCount).toBeGreaterThan(5);
  expect((await pendingIds)[0]).toBe('new-1999');
});

test('past the update timeout, the previous index answers without archived sheets', async () => {
  const { database } = await startServer({ sheets });
  const service = await createSearchService(database, new Catalogue(database), {
    updateTimeoutMs: 0,
  });
  importLargeBundle(database);
  setSheetStatus(database, 'housing', 'archived');
  const { items } = await service.search({ q: 'logement médecin vélo', lang: 'fr' });
  await service.waitUntilIdle();
  expect(items.map(item => item.id)).toEqual(['doctor']);
});

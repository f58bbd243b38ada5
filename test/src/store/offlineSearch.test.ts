import { downloadGuide } from '../../../src/store/content/downloadGuide';
import { searchOffline } from '../../../src/store/content/offlineSearch';
import { getSheetResource } from '../../../src/store/content/resources';
import { InMemoryContentApi } from '../../fakes/InMemoryContentApi';
import { FIXTURE_BUNDLE, getFixtureSheet } from '../../fixtures/guide';
import { openDataLayer } from '../../support/dataLayer';

const QUERY = { q: 'lille', lang: 'en' };

async function openWithLilleFavourite() {
  const api = new InMemoryContentApi();
  const { database } = await openDataLayer(api);
  await database.favourites.addFavourite({ payload: getFixtureSheet('class-lille'), fetchedAt: 1 });
  await downloadGuide(api, database, '69', jest.fn());
  return database;
}

test('finds a favourite from outside the guide’s department', async () => {
  const { items } = await searchOffline(await openWithLilleFavourite(), QUERY);

  expect(items).toMatchObject([{ id: 'class-lille' }]);
});

test('leaves out a sheet whose newest copy says that it is withdrawn', async () => {
  const database = await openWithLilleFavourite();
  await database.cache.writeEntry(getSheetResource('class-lille'), { payload: null, fetchedAt: 2 });

  expect((await searchOffline(database, QUERY)).items).toEqual([]);
});

test('explains a term from the guide’s glossary', async () => {
  const { terms } = await searchOffline(await openWithLilleFavourite(), { ...QUERY, q: 'caf' });

  expect(terms).toEqual(FIXTURE_BUNDLE.terms);
});

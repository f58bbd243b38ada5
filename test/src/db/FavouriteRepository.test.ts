import * as v from 'valibot';
import { DeviceDatabase } from '../../../src/db/DeviceDatabase';
import { FavouriteLimitError } from '../../../src/db/FavouriteRepository';
import { InMemoryStorage } from '../../fakes/InMemoryStorage';
import { buildNumberedSheets } from '../../fixtures/numberedSheets';

async function openDatabase(storage) {
  const database = new DeviceDatabase(storage);
  await database.favourites.loadFavourites();
  return database;
}

function addFavourites({ favourites }, sheets) {
  return Promise.allSettled(
    sheets.map(payload => favourites.addFavourite({ payload, fetchedAt: 1 })),
  );
}

async function readSnapshots(storage, sheets) {
  const { favourites } = await openDatabase(storage);
  const snapshots = await Promise.all(sheets.map(sheet => favourites.readSnapshot(sheet.id)));
  return snapshots.map(snapshot => snapshot?.payload);
}

describe('favourites of 20 kB on a store that refuses values over 2 MB', () => {
  const sheets = buildNumberedSheets(500, {}, 20_000);

  test('all 500 are saved whole', async () => {
    const storage = new InMemoryStorage();
    await addFavourites(await openDatabase(storage), sheets);

    expect(await readSnapshots(storage, sheets)).toEqual(sheets);
  });

  test('when the store fills up, the cache goes first, then a save fails and the others survive', async () => {
    const storage = new InMemoryStorage();
    const database = await openDatabase(storage);
    await addFavourites(database, sheets.slice(0, 498));
    await database.cache.writeEntry(
      { name: 'list', schema: v.string() },
      { payload: 'x'.repeat(30_000), fetchedAt: 1 },
    );
    storage.limitFreeSpace(0);
    const results = await addFavourites(database, sheets.slice(498));

    expect(results.map(result => result.status)).toEqual(['fulfilled', 'rejected']);
    expect(storage.listKeys('cache')).toEqual([]);
    expect(await readSnapshots(storage, sheets)).toEqual([...sheets.slice(0, 499), undefined]);
  });
});

test('concurrent saves cannot exceed the limit of 500', async () => {
  const database = await openDatabase(new InMemoryStorage());
  const results = await addFavourites(database, buildNumberedSheets(501));

  expect(database.favourites.listFavourites()).toHaveLength(500);
  expect(results[500].reason).toBeInstanceOf(FavouriteLimitError);
});

test.each(['favourite:sheet-002', 'favourite-sheet:sheet-002'])(
  'an unreadable %s costs no other favourite',
  async key => {
    const storage = new InMemoryStorage();
    const sheets = buildNumberedSheets(3);
    await addFavourites(await openDatabase(storage), sheets);
    storage.values.set(key, '{"version":1,"val');

    expect(await readSnapshots(storage, sheets)).toEqual([sheets[0], undefined, sheets[2]]);
  },
);

test('a late batch does not restore a removed favourite', async () => {
  const storage = new InMemoryStorage();
  const database = await openDatabase(storage);
  const sheets = buildNumberedSheets(1);
  await addFavourites(database, sheets);
  await database.favourites.removeFavourite('sheet-001');
  await database.favourites.applyBatch({
    payload: { items: sheets, unavailableIds: [] },
    fetchedAt: 2,
  });

  expect(storage.listKeys()).toEqual([]);
});

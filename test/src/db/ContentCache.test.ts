import * as v from 'valibot';
import { CACHE_CAPACITY } from '../../../src/db/ContentCache';
import { DeviceDatabase } from '../../../src/db/DeviceDatabase';
import { PROFILE_KEY } from '../../../src/db/records';
import { InMemoryStorage } from '../../fakes/InMemoryStorage';

const LARGE_TEXT = 'x'.repeat(CACHE_CAPACITY * 0.3);

function openCache() {
  const storage = new InMemoryStorage();
  const database = new DeviceDatabase(storage);
  async function writeLargeEntries(...names) {
    for (const name of names) {
      await database.cache.writeEntry(
        { name, schema: v.string() },
        { payload: LARGE_TEXT, fetchedAt: 0 },
      );
    }
  }
  const listEntryNames = async () => (await database.cache.listEntryNames('')).sort();
  return { storage, database, writeLargeEntries, listEntryNames };
}

test('evicts the least recently written entry when it is over capacity', async () => {
  const { writeLargeEntries, listEntryNames } = openCache();
  await writeLargeEntries('a', 'b', 'c', 'a', 'd');

  expect(await listEntryNames()).toEqual(['a', 'c', 'd']);
});

test('stays within its capacity under concurrent writes', async () => {
  const { writeLargeEntries, listEntryNames } = openCache();
  await Promise.all(['a', 'b', 'c', 'd', 'e'].map(name => writeLargeEntries(name)));

  expect(await listEntryNames()).toEqual(['c', 'd', 'e']);
});

test('stays within its capacity after its index became unreadable', async () => {
  const { storage, writeLargeEntries, listEntryNames } = openCache();
  await writeLargeEntries('a', 'b', 'c');
  storage.values.set('cache-index', '{"version":1,"val');
  await writeLargeEntries('d');

  expect(await listEntryNames()).toHaveLength(3);
});

test('gives way to the profile on a full device', async () => {
  const { storage, database, writeLargeEntries, listEntryNames } = openCache();
  await writeLargeEntries('a');
  storage.limitFreeSpace(0);
  await database.writeRecord(PROFILE_KEY, { language: 'ti' });

  expect(await database.readRecord(PROFILE_KEY)).toMatchObject({ language: 'ti' });
  expect(await listEntryNames()).toEqual([]);
});

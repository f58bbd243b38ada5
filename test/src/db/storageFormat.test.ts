import { DeviceDatabase } from '../../../src/db/DeviceDatabase';
import { EVENT_QUEUE_KEY, MEETING_KEY, PROFILE_KEY } from '../../../src/db/records';
import { THEMES_RESOURCE } from '../../../src/store/content/resources';
import { InMemoryStorage } from '../../fakes/InMemoryStorage';
import format1Entries from '../../fixtures/deviceStorageFormat1.json';

// The fixture is what a phone holds in format 1. Never edit it: every later release must open it.
async function openFormat1Database(overrides = {}) {
  const entries = Object.entries({ ...format1Entries, ...overrides }).map(([key, entry]) => [
    key,
    JSON.stringify(entry),
  ]);
  const database = new DeviceDatabase(new InMemoryStorage(Object.fromEntries(entries)));
  await database.favourites.loadFavourites();
  return database;
}

function getStoredValue(keyPrefix) {
  return Object.entries(format1Entries).find(([key]) => key.startsWith(keyPrefix))[1].value;
}

describe('device storage format 1', () => {
  test.each([
    ['profile', PROFILE_KEY],
    ['meeting', MEETING_KEY],
    ['event-queue', EVENT_QUEUE_KEY],
  ])('opens the %s whole', async (storedName, key) => {
    const database = await openFormat1Database();

    expect(await database.readRecord(key)).toMatchObject(getStoredValue(storedName));
  });

  test('opens the favourites, newest first', async () => {
    const { favourites } = await openFormat1Database();

    expect(favourites.listFavourites()).toMatchObject([
      getStoredValue('favourite:class-archived'),
      getStoredValue('favourite:class-lyon'),
    ]);
  });

  test('opens the snapshot of a favourite whole', async () => {
    const { favourites } = await openFormat1Database();

    expect(await favourites.readSnapshot('class-lyon')).toMatchObject({
      payload: getStoredValue('favourite-sheet:class-lyon'),
    });
  });

  test('opens the offline guide whole', async () => {
    const { guide } = await openFormat1Database();

    expect(await guide.readStatus()).toMatchObject(getStoredValue('guide:status'));
    expect(await guide.readGuide()).toMatchObject({
      payload: {
        ...getStoredValue('guide:catalogue'),
        sheets: getStoredValue('guide:summaries:0'),
      },
    });
    expect(await guide.readSheet('diploma')).toMatchObject({
      payload: getStoredValue('guide:sheet:diploma:'),
    });
  });

  test('opens the cache', async () => {
    const { cache } = await openFormat1Database();

    expect(await cache.readEntry(THEMES_RESOURCE)).toMatchObject(getStoredValue('cache:themes'));
  });
});

describe('an unreadable value', () => {
  test('in one field of the profile costs only that field', async () => {
    const value = { ...getStoredValue('profile'), ageBracket: 42 };
    const database = await openFormat1Database({ profile: { version: 1, value } });

    expect(await database.readRecord(PROFILE_KEY)).toEqual({ ...value, ageBracket: undefined });
  });

  test('in place of the profile costs no favourite', async () => {
    const database = await openFormat1Database({ profile: 'unreadable' });

    expect(await database.readRecord(PROFILE_KEY)).toBeUndefined();
    expect(database.favourites.listFavourites()).toHaveLength(2);
  });

  test('in the guide’s summaries does not yield incomplete lists', async () => {
    const { guide } = await openFormat1Database({ 'guide:summaries:0': 'unreadable' });

    expect(await guide.readGuide()).toBeUndefined();
  });
});

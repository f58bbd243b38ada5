import {
  getCitySearchResource,
  getNeedsResource,
  getSheetListResource,
  getSheetResource,
  THEMES_RESOURCE,
} from '../../../src/store/content/resources';
import { InMemoryContentApi } from '../../fakes/InMemoryContentApi';
import { FIXTURE_BUNDLE, getFixtureSheet } from '../../fixtures/guide';
import { HOUR_MS, shiftClock } from '../../support/clock';
import { openDataLayer } from '../../support/dataLayer';

const DIPLOMA_RESOURCE = getSheetResource('diploma');

beforeEach(() => jest.useFakeTimers());

/** Caches `resource` in one launch, and opens a second launch `ageMs` later. */
async function openWithCachedCopy(resource, ageMs) {
  const api = new InMemoryContentApi();
  const { storage, loadPayload } = await openDataLayer(api);
  await loadPayload(resource);
  shiftClock(ageMs);
  api.network.calls = [];
  return { api, ...(await openDataLayer(api, storage)) };
}

describe.each([
  ['themes', 24, THEMES_RESOURCE],
  ['needs', 24, getNeedsResource('french')],
  ['cities', 24, getCitySearchResource('lyon')],
  ['lists', 6, getSheetListResource({ needId: 'find-class', lang: 'en' })],
  ['sheets', 6, DIPLOMA_RESOURCE],
])('%s are cached for %i h', (_, hourCount, resource) => {
  test('a younger copy needs no request', async () => {
    const { api, loadPayload } = await openWithCachedCopy(resource, hourCount * HOUR_MS - 1);

    expect(await loadPayload(resource)).toBeDefined();
    expect(api.network.calls).toHaveLength(0);
  });

  test('a copy of that age is refreshed', async () => {
    const { api, loadPayload } = await openWithCachedCopy(resource, hourCount * HOUR_MS);
    await loadPayload(resource);

    expect(api.network.calls).toHaveLength(1);
  });
});

test('serves a stale copy first, then the server’s', async () => {
  const { api, loader } = await openWithCachedCopy(DIPLOMA_RESOURCE, 7 * HOUR_MS);
  api.updateSheet('diploma', { updatedAt: '2027-01-01' });
  const publishedDates = new Set();
  loader.subscribe(() =>
    publishedDates.add(loader.getState(DIPLOMA_RESOURCE).copy.payload.updatedAt),
  );
  await loader.loadResource(DIPLOMA_RESOURCE);

  expect([...publishedDates]).toEqual(['2026-01-01', '2027-01-01']);
});

test('never deletes a copy for its age', async () => {
  const { api, loadPayload } = await openWithCachedCopy(DIPLOMA_RESOURCE, 1000 * 24 * HOUR_MS);
  api.network.mode = 'offline';

  expect(await loadPayload(DIPLOMA_RESOURCE)).toEqual(getFixtureSheet('diploma'));
});

test('refreshes a copy that is dated in the future', async () => {
  const { api, loadPayload } = await openWithCachedCopy(DIPLOMA_RESOURCE, -HOUR_MS);
  api.updateSheet('diploma', { status: 'archived' });

  expect(await loadPayload(DIPLOMA_RESOURCE)).toBeNull();
});

test('a snapshot that is dated in the future does not replace a fresh answer', async () => {
  const api = new InMemoryContentApi();
  const { database, loadPayload } = await openDataLayer(api);
  await database.favourites.addFavourite({
    payload: getFixtureSheet('diploma'),
    fetchedAt: Date.now() + 24 * HOUR_MS,
  });
  api.updateSheet('diploma', { status: 'archived' });
  await loadPayload(DIPLOMA_RESOURCE);
  api.network.mode = 'offline';

  expect(await loadPayload(DIPLOMA_RESOURCE)).toBeNull();
});

test('concurrent loads share one request', async () => {
  const api = new InMemoryContentApi();
  const { loadPayload } = await openDataLayer(api);
  await Promise.all([loadPayload(THEMES_RESOURCE), loadPayload(THEMES_RESOURCE)]);

  expect(api.network.calls).toHaveLength(1);
});

test('shows an answer that a full device cannot cache', async () => {
  const { storage, loadPayload } = await openDataLayer(new InMemoryContentApi());
  storage.capacity = 0;

  expect(await loadPayload(THEMES_RESOURCE)).toEqual(FIXTURE_BUNDLE.themes);
});

import { DeviceDatabase } from '../../../src/db/DeviceDatabase';
import { downloadGuide, GuideRequestError } from '../../../src/store/content/downloadGuide';
import { searchOffline } from '../../../src/store/content/offlineSearch';
import { getSheetResource } from '../../../src/store/content/resources';
import { InMemoryContentApi } from '../../fakes/InMemoryContentApi';
import { InMemoryStorage } from '../../fakes/InMemoryStorage';
import { buildNumberedSheets } from '../../fixtures/numberedSheets';
import { MINUTE_MS, shiftClock } from '../../support/clock';
import { openDataLayer } from '../../support/dataLayer';

const ADDED_SHEETS = buildNumberedSheets(50, {}, 2_000);

let api;
let storage;

beforeEach(() => {
  jest.useFakeTimers();
  api = new InMemoryContentApi();
  storage = new InMemoryStorage();
});

/** Each download runs in a launch of its own, one minute after the previous step. */
function runDownload(departmentCode = '69', onProgress = jest.fn()) {
  shiftClock(MINUTE_MS);
  api.network.calls = [];
  return downloadGuide(api, new DeviceDatabase(storage), departmentCode, onProgress);
}

async function runInterruptedDownload() {
  const { network } = api;
  network.onCall = () => {
    if (network.listArguments('getSheetBatch').length > 1) network.mode = 'offline';
  };
  await expect(runDownload()).rejects.toBeInstanceOf(GuideRequestError);
  network.onCall = undefined;
  network.mode = 'online';
}

function listRequestedIds() {
  return api.network.listArguments('getSheetBatch').flat();
}

async function readSavedSheets() {
  const { guide } = new DeviceDatabase(storage);
  const { payload } = await guide.readGuide();
  return Promise.all(payload.sheets.map(async ({ id }) => (await guide.readSheet(id)).payload));
}

test('reports its progress', async () => {
  const onProgress = jest.fn();
  api.sheets = ADDED_SHEETS;
  await runDownload('69', onProgress);

  expect(onProgress.mock.calls.flat()).toEqual([0, 0.4, 0.8]);
});

test('an interrupted download leaves the previous copy whole', async () => {
  await runDownload();
  const previousSheets = await readSavedSheets();
  api.updateSheet('diploma', { organiser: 'Autre organisme' });
  api.addSheets(ADDED_SHEETS);
  await runInterruptedDownload();

  expect(await readSavedSheets()).toEqual(previousSheets);
});

test('an interrupted download resumes where it stopped', async () => {
  api.sheets = ADDED_SHEETS;
  await runInterruptedDownload();
  await runDownload();

  expect(listRequestedIds()).toHaveLength(30);
  expect(await readSavedSheets()).toEqual(ADDED_SHEETS);
});

test('a download that fills the device gives the space back', async () => {
  await runDownload();
  const storedContents = storage.dumpContents();
  api.addSheets(ADDED_SHEETS);
  storage.limitFreeSpace(20_000);

  await expect(runDownload()).rejects.toThrow('capacity');
  expect(storage.dumpContents()).toBe(storedContents);
});

test('a refresh fetches only the changed and the unreadable sheets', async () => {
  await runDownload();
  api.updateSheet('diploma', { organiser: 'Autre organisme' });
  storage.values.set(storage.listKeys('guide:sheet:class-rhone:')[0], 'unreadable');
  await runDownload();

  expect(listRequestedIds()).toEqual(['class-rhone', 'diploma']);
});

test('a refresh erases a withdrawn sheet', async () => {
  await runDownload();
  api.updateSheet('class-rhone', { status: 'archived' });
  await runDownload();

  expect(storage.dumpContents()).not.toContain('class-rhone');
});

test('a refresh removes a withdrawn sheet from offline search, even if it is cached', async () => {
  const { loadPayload } = await openDataLayer(api, storage);
  await loadPayload(getSheetResource('social-housing'));
  api.updateSheet('social-housing', { status: 'archived' });
  await runDownload();

  const { items } = await searchOffline(new DeviceDatabase(storage), { q: 'housing', lang: 'en' });
  expect(items.map(item => item.id)).toEqual(['emergency-housing']);
});

test('a sheet that is withdrawn during the download is left out', async () => {
  api.network.onCall = ({ method }) => {
    if (method === 'getSheetBatch') api.updateSheet('diploma', { status: 'archived' });
  };
  await runDownload();

  expect((await readSavedSheets()).map(sheet => sheet.id)).not.toContain('diploma');
});

test('is dated from its list of sheets, so that it does not supersede later answers', async () => {
  let listedAt;
  api.network.onCall = ({ method }) => {
    if (method === 'getGuide') listedAt = Date.now();
    else shiftClock(MINUTE_MS);
  };

  expect((await runDownload()).fetchedAt).toBe(listedAt);
});

test('another department replaces the previous one', async () => {
  await runDownload('69');
  await runDownload('59');

  expect(storage.dumpContents()).toContain('class-lille');
  expect(storage.dumpContents()).not.toContain('class-lyon');
});

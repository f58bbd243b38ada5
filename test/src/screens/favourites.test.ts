import { screen } from '@testing-library/react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { fireGestureHandler } from 'react-native-gesture-handler/jest-utils';
import en from '../../../assets/strings/en.json';
import { getFixtureSheet } from '../../fixtures/guide';
import { buildNumberedSheets } from '../../fixtures/numberedSheets';
import { launchApp, restartApp } from '../../support/app';
import { advanceTime, flushUpdates, HOUR_MS } from '../../support/clock';
import { getHeading, getSheetCard, getToastMessage, listSheetIds } from '../../support/queries';
import { suspendApp } from '../../support/system';
import { openSheet, openTab, pressButton } from '../../support/user';

const DIPLOMA = getFixtureSheet('diploma');
const SHEETS_AT_LIMIT = buildNumberedSheets(500, { needIds: ['practise'] });

test('lists the newest first', async () => {
  await launchApp({ favourites: [DIPLOMA] });
  await openSheet('social-housing');
  await pressButton('Add to favourites');
  await openTab('Favourites');

  expect(listSheetIds()).toEqual(['social-housing', 'diploma']);
});

test('the star removes a favourite and its snapshot', async () => {
  const { storage } = await launchApp({ favourites: [DIPLOMA] });
  await openSheet('diploma');
  await pressButton('Remove from favourites');

  expect(storage.listKeys('favourite')).toEqual([]);
});

test.each([
  [-150, []],
  [150, []],
  [-40, ['diploma']],
])('a swipe of %i points leaves %j', async (translationX, expectedIds) => {
  await launchApp({ favourites: [DIPLOMA] });
  await openTab('Favourites');
  fireGestureHandler(screen.UNSAFE_getByType(GestureDetector).props.gesture, [{ translationX }]);
  await flushUpdates();

  expect(listSheetIds()).toEqual(expectedIds);
});

test('a failed save is shown, and the star stays off', async () => {
  const { storage } = await launchApp();
  await openSheet('diploma');
  storage.capacity = 0;
  await pressButton('Add to favourites');

  expect(getToastMessage()).toBe(en.status.saveFailed);
  expect(screen.getByRole('button', { name: 'Add to favourites' })).toBeOnTheScreen();
});

describe('with 500 favourites', () => {
  test('one more is refused with a message', async () => {
    const { storage } = await launchApp({ favourites: SHEETS_AT_LIMIT });
    await openSheet('diploma');
    await pressButton('Add to favourites');

    expect(getToastMessage()).toBe('Remove some favourites first');
    expect(storage.listKeys('favourite:')).toHaveLength(500);
  });

  test('the stale ones are refreshed in batches', async () => {
    const { network } = await launchApp({ sheets: SHEETS_AT_LIMIT, favourites: SHEETS_AT_LIMIT });
    await suspendApp(6 * HOUR_MS);
    await openTab('Favourites');

    const batches = network.listArguments('getSheetBatch');
    expect(batches.length).toBeLessThanOrEqual(10);
    expect(new Set(batches.flat()).size).toBe(500);
  });
});

test('fresh favourites need no request', async () => {
  const { network } = await launchApp({ favourites: [DIPLOMA] });
  await openTab('Favourites');

  expect(network.listArguments('getSheetBatch')).toEqual([]);
});

test.each(['offline', 'hanging'])('a refresh while %s marks nothing as withdrawn', async mode => {
  const { network } = await launchApp({ favourites: [DIPLOMA] });
  network.mode = mode;
  await openTab('Favourites');
  await pressButton('Refresh');
  await advanceTime(10_000);

  expect(screen.getByText(en.status.savedCopy)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Advanced diploma' })).toBeOnTheScreen();
});

describe('an archived favourite', () => {
  async function archiveOpenFavourite() {
    const services = await launchApp();
    await openSheet('diploma');
    await pressButton('Add to favourites');
    services.contentApi.updateSheet('diploma', { status: 'archived' });
    return services;
  }

  test('is marked when its own screen learns of it', async () => {
    await archiveOpenFavourite();
    await pressButton('Refresh');
    await openTab('Favourites');

    expect(getSheetCard('diploma').getByText('No longer available')).toBeOnTheScreen();
  });

  test('stops showing in another tab once Favourites has learnt of it', async () => {
    await archiveOpenFavourite();
    await openTab('Favourites');
    await pressButton('Refresh');
    await openTab('Explore');

    expect(getHeading('No longer available')).toBeOnTheScreen();
  });

  test('does not come back from the cache after its removal', async () => {
    const services = await archiveOpenFavourite();
    await openTab('Favourites');
    await pressButton('Refresh');
    await pressButton('Remove');
    await restartApp(services);
    await openSheet('diploma');

    expect(getHeading('No longer available')).toBeOnTheScreen();
  });

  test('opens again once it is published again', async () => {
    const { contentApi } = await archiveOpenFavourite();
    await openTab('Favourites');
    await pressButton('Refresh');
    contentApi.updateSheet('diploma', { status: 'published' });
    await pressButton('Refresh');
    await pressButton('Advanced diploma');

    expect(screen.getByText('Fictional text.')).toBeOnTheScreen();
  });
});

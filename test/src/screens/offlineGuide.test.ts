import { screen } from '@testing-library/react-native';
import en from '../../../assets/strings/en.json';
import { getFixtureSheet } from '../../fixtures/guide';
import { launchApp, LYON, restartApp } from '../../support/app';
import { advanceTime, HOUR_MS, MINUTE_MS } from '../../support/clock';
import { getHeading, getSheetCard, getToastMessage, listSheetIds } from '../../support/queries';
import { receiveLink, suspendApp } from '../../support/system';
import {
  keepGuide,
  openResults,
  openSheet,
  openTab,
  pressButton,
  startMeeting,
  toggleSwitch,
  typeText,
} from '../../support/user';

async function launchWithGuide() {
  const services = await launchApp({ profile: LYON });
  await keepGuide();
  return services;
}

async function launchOfflineWithGuide() {
  const services = await launchWithGuide();
  services.network.mode = 'offline';
  await restartApp(services, 48 * HOUR_MS);
}

test('shows the department, sheet count, size and date of the kept guide', async () => {
  await launchWithGuide();

  for (const text of ['Rhône', '10 sheets', /^\d+ kB$/, /^Updated on 0[89]\/01\/2027$/]) {
    expect(screen.getByText(text)).toBeOnTheScreen();
  }
});

test('a meeting works offline for another town of the department', async () => {
  await launchOfflineWithGuide();
  await startMeeting('Français', '0–17');
  await pressButton('City, Lyon');
  await typeText('City name or postal code', '69100');
  await pressButton('Villeurbanne');
  await openResults('find-class', 'fr');
  expect(listSheetIds()).toEqual(['class-villeurbanne', 'class-minors', 'class-online']);

  await pressButton('Cours du soir à Villeurbanne');
  expect(screen.getByText('Texte fictif.')).toBeOnTheScreen();
});

test('a list that needs other departments says so', async () => {
  await launchOfflineWithGuide();
  await openResults('find-class');
  await toggleSwitch('Ignore filters');

  expect(screen.getByText(en.status.partial)).toBeOnTheScreen();
});

test('a failed request is reported as such', async () => {
  const { network } = await launchApp({ profile: LYON });
  network.mode = 'offline';
  await keepGuide();

  expect(getToastMessage()).toBe(en.guide.failed);
});

test('a full device is reported as such', async () => {
  const { storage } = await launchApp({ profile: LYON });
  storage.limitFreeSpace(0);
  await keepGuide();

  expect(getToastMessage()).toBe(en.status.saveFailed);
});

test('Remove frees all of its storage', async () => {
  const { storage } = await launchWithGuide();
  await pressButton('Remove');

  expect(storage.listKeys('guide')).toEqual([]);
  expect(screen.getByText('Keep the guide on this phone')).toBeOnTheScreen();
});

describe('automatic refresh', () => {
  test.each([
    [5, 1],
    [6, 2],
  ])('after %i h, the guide has been requested %i time(s)', async (hourCount, requestCount) => {
    const { network } = await launchWithGuide();
    await suspendApp(hourCount * HOUR_MS);

    expect(network.listArguments('getGuide')).toHaveLength(requestCount);
  });

  test('fails silently, and is retried when the network returns', async () => {
    const { network, contentApi } = await launchWithGuide();
    contentApi.updateSheet('diploma', { status: 'archived' });
    network.mode = 'offline';
    await suspendApp(6 * HOUR_MS);
    expect(getToastMessage()).toBeUndefined();

    network.mode = 'online';
    await advanceTime(5 * MINUTE_MS);
    expect(screen.getByText('9 sheets')).toBeOnTheScreen();
  });
});

describe('a refresh that drops a withdrawn sheet', () => {
  async function withdrawAndRefresh({ contentApi, network }, sheetId) {
    contentApi.updateSheet(sheetId, { status: 'archived' });
    await openTab('Me');
    await pressButton('Refresh');
    network.mode = 'offline';
  }

  test('removes it from a list that is open in another tab', async () => {
    const services = await launchWithGuide();
    await openTab('Explore');
    await openResults('find-home');
    await withdrawAndRefresh(services, 'social-housing');
    await openTab('Explore');

    expect(listSheetIds()).toEqual(['emergency-housing', 'housing-aid']);
  });

  test('marks it in Favourites', async () => {
    const services = await launchApp({ profile: LYON, favourites: [getFixtureSheet('diploma')] });
    await keepGuide();
    await withdrawAndRefresh(services, 'diploma');
    await openTab('Favourites');

    expect(getSheetCard('diploma').getByText('No longer available')).toBeOnTheScreen();
  });

  test('supersedes the copy in the cache', async () => {
    const services = await launchApp({ profile: LYON });
    await openSheet('diploma');
    await keepGuide();
    await withdrawAndRefresh(services, 'diploma');
    await restartApp(services);
    await receiveLink('https://jalon.example/s/diploma?lang=en');

    expect(getHeading('No longer available')).toBeOnTheScreen();
  });
});

import { screen } from '@testing-library/react-native';
import en from '../../../assets/strings/en.json';
import { createFakeServices } from '../../fakes/services';
import { getFixtureSheet } from '../../fixtures/guide';
import { launchApp, LYON, restartApp } from '../../support/app';
import { flushUpdates } from '../../support/clock';
import {
  clearAll,
  keepGuide,
  openSheet,
  openTab,
  pressButton,
  searchGuide,
  startMeeting,
  toggleSwitch,
} from '../../support/user';

const CONSENT_LABEL = en.consent.label;
const CONSENTING_PROFILE = { ...LYON, analyticsConsent: true };

async function openDataPage() {
  await openTab('Me');
  await pressButton('Your data');
}

describe('consent', () => {
  test('is off on the "Your data" page, beside its text', async () => {
    await launchApp();
    await openDataPage();

    expect(screen.getByRole('switch', { name: CONSENT_LABEL })).not.toBeChecked();
    expect(screen.getByText('There is no account.')).toBeOnTheScreen();
  });

  test('can be given offline, and lasts', async () => {
    const services = await launchApp();
    services.network.mode = 'offline';
    await openDataPage();
    await toggleSwitch(CONSENT_LABEL);
    await restartApp(services);

    expect(services.monitoring.listEvents()).toContainEqual({ name: 'app_opened', language: 'en' });
  });

  test('when withdrawn, drops the queued events and the install id', async () => {
    const services = createFakeServices();
    services.monitoring.isOffline = true;
    await launchApp({ services, profile: CONSENTING_PROFILE });
    await openDataPage();
    await toggleSwitch(CONSENT_LABEL);
    expect(services.storage.dumpContents()).not.toContain('installId');

    services.monitoring.isOffline = false;
    await restartApp(services);
    expect(services.monitoring.batches).toEqual([]);
  });
});

describe('the install id', () => {
  test('does not exist without consent', async () => {
    const { storage } = await launchApp();
    await openSheet('diploma');

    expect(storage.dumpContents()).not.toContain('installId');
  });

  test('is erased at launch when a withdrawal of consent left it behind', async () => {
    const services = await launchApp({ profile: CONSENTING_PROFILE });
    await screen.unmountAsync();
    await launchApp({ services, profile: { analyticsConsent: false } });

    expect(services.storage.dumpContents()).not.toContain('installId');
  });

  test('stays the same across a restart', async () => {
    const services = await launchApp({ profile: CONSENTING_PROFILE });
    await restartApp(services);

    expect(services.monitoring.batches).toHaveLength(2);
    expect(services.monitoring.listInstallIds()).toHaveLength(1);
  });

  test('is new when consent is given again', async () => {
    const services = await launchApp({ profile: CONSENTING_PROFILE });
    await openDataPage();
    await toggleSwitch(CONSENT_LABEL);
    await toggleSwitch(CONSENT_LABEL);
    await restartApp(services);

    expect(services.monitoring.listInstallIds()).toHaveLength(2);
  });
});

describe('events', () => {
  test('hold no search text, sheet id or city', async () => {
    const { monitoring } = await launchApp({ profile: CONSENTING_PROFILE });
    await searchGuide('diploma');
    await pressButton('Advanced diploma');
    await pressButton('Add to favourites');
    await keepGuide();

    expect(monitoring.listEvents()).toEqual([
      { name: 'app_opened', language: 'en' },
      { name: 'search_completed', hasResults: true },
      { name: 'sheet_opened', isTranslated: true },
      { name: 'favourite_added' },
      { name: 'guide_saved' },
    ]);
  });

  test('that were queued offline are sent once, after a restart', async () => {
    const services = await launchApp({ profile: CONSENTING_PROFILE });
    services.monitoring.isOffline = true;
    await searchGuide('diploma');
    services.monitoring.isOffline = false;
    await restartApp(services);

    const eventNames = services.monitoring.listEvents().map(event => event.name);
    expect(eventNames).toEqual(['app_opened', 'search_completed', 'app_opened']);
  });
});

describe('"Clear all"', () => {
  test('changes nothing when cancelled', async () => {
    const { storage } = await launchApp({ favourites: [getFixtureSheet('diploma')] });
    const storedContents = storage.dumpContents();
    await openTab('Me');
    await pressButton('Clear all');
    await pressButton('Cancel');

    expect(storage.dumpContents()).toBe(storedContents);
  });

  test('leaves the storage empty', async () => {
    const { storage } = await launchApp({
      profile: CONSENTING_PROFILE,
      favourites: [getFixtureSheet('diploma')],
    });
    await startMeeting('العربية');
    await keepGuide();
    await clearAll();

    expect(storage.listKeys()).toEqual([]);
  });

  test('leaves the storage empty and sends no event when requests are in flight', async () => {
    const { storage, network, monitoring } = await launchApp({
      profile: CONSENTING_PROFILE,
      favourites: [getFixtureSheet('diploma')],
    });
    network.mode = 'hanging';
    await pressButton('Housing');
    await openTab('Favourites');
    await pressButton('Refresh');
    await keepGuide();
    await clearAll();
    monitoring.batches = [];
    network.mode = 'online';
    network.releaseResponses();
    await flushUpdates();

    expect(storage.listKeys()).toEqual([]);
    expect(monitoring.batches).toEqual([]);
  });
});

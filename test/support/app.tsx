import { render, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import type { Sheet } from '../../domain/content';
import { App } from '../../src/App';
import { DeviceDatabase } from '../../src/db/DeviceDatabase';
import { type Profile, PROFILE_KEY } from '../../src/db/records';
import { createFakeServices, type FakeServices } from '../fakes/services';
import { flushUpdates, shiftClock } from './clock';
import { installSystemMocks } from './system';

// The real provider renders nothing until its native view has reported the insets.
jest.mock('react-native-safe-area-context', () => {
  const library = jest.requireActual('react-native-safe-area-context');
  const initialMetrics = {
    frame: { x: 0, y: 0, width: 390, height: 844 },
    insets: { top: 47, right: 0, bottom: 34, left: 0 },
  };
  return {
    ...library,
    SafeAreaProvider: props => (
      <library.SafeAreaProvider {...props} initialMetrics={initialMetrics} />
    ),
  };
});

// Every test that renders the app runs on a fake clock, so none depends on the machine's speed.
beforeEach(() => {
  jest.useFakeTimers({ now: new Date('2027-01-08T12:00:00Z') });
  jest.clearAllMocks();
  installSystemMocks();
});

export const LYON = { cityCode: '69123', cityName: 'Lyon' };
export const LYON_BEGINNER = { ...LYON, ageBracket: '18to25', frenchLevel: 'beginner' } as const;

interface LaunchOptions {
  services?: FakeServices;
  /** Overrides for an onboarded English profile with no filter. Null is a fresh install. */
  profile?: Partial<Profile> | null;
  /** Published in addition to the fixtures. */
  sheets?: Sheet[];
  favourites?: Sheet[];
  initialUrl?: string;
}

async function renderApp(services: FakeServices) {
  render(<App services={services} />);
  await flushUpdates();
}

export async function launchApp({
  services = createFakeServices(),
  profile = {},
  sheets = [],
  favourites = [],
  initialUrl,
}: LaunchOptions = {}) {
  const database = new DeviceDatabase(services.storage);
  if (profile) {
    await database.writeRecord(PROFILE_KEY, {
      language: 'en',
      onboardingDone: true,
      analyticsConsent: false,
      locationDenied: false,
      ...profile,
    });
  }
  for (const payload of favourites) {
    await database.favourites.addFavourite({ payload, fetchedAt: Date.now() });
  }
  services.contentApi.addSheets(sheets);
  if (initialUrl) jest.mocked(Linking.getInitialURL).mockResolvedValue(initialUrl);
  await renderApp(services);
  return services;
}

/** Closes the app, and opens it on the same storage `closedDurationMs` later. */
export async function restartApp(services: FakeServices, closedDurationMs = 0) {
  await screen.unmountAsync();
  shiftClock(closedDurationMs);
  await renderApp(services);
}

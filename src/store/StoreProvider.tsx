import { type ReactNode, useCallback, useEffect, useState } from 'react';
import { type MutableSnapshot, RecoilRoot } from 'recoil';
import { DeviceDatabase } from '../db/DeviceDatabase';
import { EVENT_QUEUE_KEY, MEETING_KEY, type Profile, PROFILE_KEY } from '../db/records';
import type { Services } from '../services/Services';
import { parseLanguageTag } from '../utils/languageTags';
import { AppContext, type AppContextValue } from './appContext';
import { guideStatusAtom, meetingAtom, profileAtom } from './atoms';
import { BackgroundTasks } from './BackgroundTasks';
import { ContentLoader } from './content/ContentLoader';
import { UsageTracker } from './UsageTracker';

interface Store {
  context: AppContextValue;
  initializeState: (snapshot: MutableSnapshot) => void;
}

interface StoreProviderProps {
  services: Services;
  children: ReactNode;
}

function createDefaultProfile(deviceLanguageTag: string): Profile {
  return {
    language: parseLanguageTag(deviceLanguageTag) ?? 'fr',
    onboardingDone: false,
    analyticsConsent: false,
    locationDenied: false,
  };
}

async function openStore(services: Services, restartApp: () => void): Promise<Store> {
  const database = new DeviceDatabase(services.storage);
  const [storedProfile, meeting, eventQueue, guideStatus] = await Promise.all([
    database.readRecord(PROFILE_KEY),
    database.readRecord(MEETING_KEY),
    database.readRecord(EVENT_QUEUE_KEY),
    database.guide.readStatus(),
  ]);
  const profile = storedProfile ?? createDefaultProfile(services.deviceLanguageTag);

  const usage = new UsageTracker(services.monitoring, database);
  if (profile.analyticsConsent) usage.startTracking(eventQueue);
  // The app can be closed between saving a withdrawal of consent and erasing the install id.
  else if (eventQueue) usage.stopTracking().catch(() => undefined);
  usage.trackEvent({ name: 'app_opened', language: profile.language });
  const loader = new ContentLoader(services.contentApi, database, () =>
    usage.trackEvent({ name: 'request_failed' }),
  );

  return {
    context: { services, database, loader, usage, restartApp },
    initializeState: ({ set }) => {
      set(profileAtom, profile);
      set(meetingAtom, meeting);
      set(guideStatusAtom, guideStatus);
    },
  };
}

/** Renders `children` once the profile has been read from the device. */
export function StoreProvider({ services, children }: StoreProviderProps): ReactNode {
  const [store, setStore] = useState<Store>();
  const restartApp = useCallback(() => setStore(undefined), []);
  const isOpen = store !== undefined;

  useEffect(() => {
    if (!isOpen) openStore(services, restartApp).then(setStore);
  }, [isOpen, services, restartApp]);

  if (!store) return null;
  return (
    <AppContext value={store.context}>
      <RecoilRoot initializeState={store.initializeState}>
        <BackgroundTasks />
        {children}
      </RecoilRoot>
    </AppContext>
  );
}

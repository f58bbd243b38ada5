import type { Services } from '../../src/services/Services';
import { FakeLocation } from './FakeLocation';
import { FakeShare } from './FakeShare';
import { FakeSpeech } from './FakeSpeech';
import { InMemoryContentApi } from './InMemoryContentApi';
import { InMemoryStorage } from './InMemoryStorage';
import { RecordingMonitoring } from './RecordingMonitoring';

export type FakeServices = ReturnType<typeof createFakeServices>;

export function createFakeServices() {
  const services = {
    contentApi: new InMemoryContentApi(),
    monitoring: new RecordingMonitoring(),
    location: new FakeLocation(),
    share: new FakeShare(),
    speech: new FakeSpeech(),
    storage: new InMemoryStorage(),
    publicUrl: 'https://jalon.example',
    storeUrls: ['https://store.example/jalon'],
    deviceLanguageTag: 'en-GB',
  } satisfies Services;
  return { ...services, network: services.contentApi.network };
}

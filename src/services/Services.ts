import type { AsyncStorage } from '@react-native-async-storage/async-storage';
import type { ContentApi } from './ContentApi';
import type { LocationService } from './LocationService';
import type { Monitoring } from './Monitoring';
import type { ShareService } from './ShareService';
import type { SpeechService } from './SpeechService';

/** The app's platform dependencies. The entry point injects them into `App`. */
export interface Services {
  contentApi: ContentApi;
  monitoring: Monitoring;
  location: LocationService;
  share: ShareService;
  speech: SpeechService;
  storage: AsyncStorage;
  /** The origin of shared links, with no trailing slash. */
  publicUrl: string;
  /** The app's page in each store that lists it. */
  storeUrls: string[];
  /** The device's language tag, such as `uk-UA`. */
  deviceLanguageTag: string;
}

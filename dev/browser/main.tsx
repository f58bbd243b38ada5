import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { createRoot } from 'react-dom/client';
import { storeUrls } from '../../app.config.json';
import { App } from '../../src/App';
import { createHttpContentApi } from '../../src/services/httpContentApi';
import { createHttpMonitoring } from '../../src/services/httpMonitoring';
import type { Services } from '../../src/services/Services';
import { browserLocation } from './browserLocation';
import { browserShare } from './browserShare';
import { browserSpeech } from './browserSpeech';
import './page.css';

const serverUrl: string = import.meta.env.SERVER_URL;

const services: Services = {
  contentApi: createHttpContentApi(serverUrl),
  monitoring: createHttpMonitoring(serverUrl),
  location: browserLocation,
  share: browserShare,
  speech: browserSpeech,
  storage: createAsyncStorage('jalon'),
  publicUrl: import.meta.env.PUBLIC_URL,
  storeUrls: Object.values(storeUrls).filter(url => url !== null),
  deviceLanguageTag: navigator.language,
};

createRoot(document.getElementById('root')!).render(<App services={services} />);

import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { AppRegistry, NativeModules } from 'react-native';
import appConfig from './app.config.json';
import { name as appName } from './app.json';
import { App } from './src/App';
import { createHttpContentApi } from './src/services/httpContentApi';
import { createHttpMonitoring } from './src/services/httpMonitoring';
import { getDeviceLanguageTag } from './src/services/native/deviceLanguage';
import { createNativeLocation } from './src/services/native/location';
import { createNativeShare } from './src/services/native/share';
import { createNativeSpeech } from './src/services/native/speech';

// In a debug build, `npm run dev` runs on the same host as Metro, which served this script.
const serverUrl = __DEV__
  ? `http://${new URL(NativeModules.SourceCode.getConstants().scriptURL).hostname}:3000`
  : appConfig.serverUrl;

/** @type {import('./src/services/Services').Services} */
const services = {
  contentApi: createHttpContentApi(serverUrl),
  monitoring: createHttpMonitoring(serverUrl),
  location: createNativeLocation(),
  share: createNativeShare(),
  speech: createNativeSpeech(),
  storage: createAsyncStorage('jalon'),
  publicUrl: serverUrl,
  storeUrls: Object.values(appConfig.storeUrls).filter(url => url !== null),
  deviceLanguageTag: getDeviceLanguageTag(),
};

function Root() {
  return <App services={services} />;
}

AppRegistry.registerComponent(appName, () => Root);

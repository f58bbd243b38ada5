import appConfig from '../../../../app.config.json';

jest.mock('../../../../src/App', () => ({ App: () => null }));
jest.mock('../../../../src/services/native/deviceLanguage', () => ({
  getDeviceLanguageTag: () => 'uk-UA',
}));
jest.mock('../../../../app.config.json', () => ({
  serverUrl: 'https://jalon.example',
  storeUrls: { android: 'https://store.example/jalon', ios: null },
}));
jest.mock('@mhpdev/react-native-speech', () => ({}));
jest.mock('@react-native-community/geolocation', () => ({}));
jest.mock('react-native-share', () => ({}));
jest.mock('@react-native-async-storage/async-storage', () => ({
  createAsyncStorage: databaseName => ({ databaseName }),
}));

/** Runs index.js and returns the services that the component "Jalon" hands to App. */
function loadServices({ isDebug = false, scriptURL = 'assets://index.android.bundle' } = {}) {
  jest.resetModules();
  const { AppRegistry, NativeModules } = jest.requireActual('react-native');
  const providers = new Map();
  jest
    .spyOn(AppRegistry, 'registerComponent')
    .mockImplementation((name, provider) => providers.set(name, provider));
  jest.spyOn(NativeModules.SourceCode, 'getConstants').mockReturnValue({ scriptURL });
  const devFlag = jest.replaceProperty(globalThis, '__DEV__', isDebug);
  jest.requireActual('../../../../index');
  devFlag.restore();
  const Root = providers.get('Jalon')();
  return Root().props.services;
}

test('a release build uses the configured serverUrl', () => {
  expect(loadServices().publicUrl).toBe(appConfig.serverUrl);
});

test.each(['10.0.2.2', 'localhost', '192.168.1.20'])(
  "a debug build uses port 3000 on Metro's host %s",
  host => {
    const scriptURL = `http://${host}:8081/index.bundle?dev=true`;
    expect(loadServices({ isDebug: true, scriptURL }).publicUrl).toBe(`http://${host}:3000`);
  },
);

test('a store with no URL is left out', () => {
  expect(loadServices().storeUrls).toEqual([appConfig.storeUrls.android]);
});

test('the database keeps the name under which installed apps hold their data', () => {
  expect(loadServices().storage.databaseName).toBe('jalon');
});

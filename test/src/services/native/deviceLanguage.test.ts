import { I18nManager, Platform, Settings } from 'react-native';
import { getDeviceLanguageTag } from '../../../../src/services/native/deviceLanguage';

jest.mock('react-native/Libraries/Settings/Settings', () => ({ default: { get: jest.fn() } }));

test.each([
  ['uk_UA', 'uk-UA'],
  ['ti', 'ti'],
  ['fa_AF_#u-nu-latn', 'fa-AF'],
  ['ar__#u-nu-latn', 'ar'],
  [undefined, ''],
])('converts the Android locale %s to "%s"', (localeIdentifier, expected) => {
  jest.replaceProperty(Platform, 'OS', 'android');
  jest.spyOn(I18nManager, 'getConstants').mockReturnValue({ localeIdentifier });
  expect(getDeviceLanguageTag()).toBe(expected);
});

test.each([
  [['ps-FR', 'fr-FR'], 'ps-FR'],
  [undefined, ''],
])('converts the iOS language list %j to "%s"', (languages, expected) => {
  jest.replaceProperty(Platform, 'OS', 'ios');
  jest.mocked(Settings.get).mockImplementation(key => ({ AppleLanguages: languages })[key]);
  expect(getDeviceLanguageTag()).toBe(expected);
});

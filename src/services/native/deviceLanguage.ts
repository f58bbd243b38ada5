import { I18nManager, Platform, Settings } from 'react-native';

/** Returns the user's first language, such as `uk-UA`, or an empty string if none is reported. */
export function getDeviceLanguageTag(): string {
  // `localeIdentifier` exists on Android only.
  if (Platform.OS === 'ios') return Settings.get('AppleLanguages')?.[0] ?? '';

  // The format is that of Java's Locale.toString(), such as `fa_AF_#u-nu-latn`.
  const [language, region] = (I18nManager.getConstants().localeIdentifier ?? '').split('_');
  return region ? `${language}-${region}` : language;
}

import { readProjectFile } from './projectFiles';

const ANDROID_SPEECH =
  '@mhpdev/react-native-speech/android/src/main/java/com/speech/RNSpeechModule.kt';
const IOS_SPEECH = '@mhpdev/react-native-speech/ios/RNSpeech.mm';
const IOS_GEOLOCATION = '@react-native-community/geolocation/ios/RNCGeolocation.mm';

test.each([
  ['reports Android network voices', ANDROID_SPEECH, 'putBoolean("requiresNetwork"'],
  ['refuses a fallback voice on Android', ANDROID_SPEECH, 'synthesizer.voice?.name == voiceId'],
  ['refuses a fallback voice on iOS', IOS_SPEECH, '&& !utterance.voice'],
  ['converts position options on iOS', IOS_GEOLOCATION, 'getCurrentPosition:(NSDictionary *)'],
])('the patch that %s is applied', (_purpose, path, expected) => {
  expect(readProjectFile(`node_modules/${path}`)).toContain(expected);
});

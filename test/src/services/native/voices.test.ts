import Speech from '@mhpdev/react-native-speech';
import { Platform } from 'react-native';
import { listVoices } from '../../../../src/services/native/voices';

jest.mock('@mhpdev/react-native-speech', () => ({ getAvailableVoices: jest.fn() }));

function mockVoices(platform, voices) {
  jest.replaceProperty(Platform, 'OS', platform);
  jest
    .mocked(Speech.getAvailableVoices)
    .mockResolvedValue(
      voices.map(voice => ({ identifier: 'voice', language: 'ar', quality: 'Default', ...voice })),
    );
}

async function listVoiceIds() {
  return (await listVoices()).map(voice => voice.id);
}

test.each([
  ['android', false, false],
  ['android', true, true],
  ['android', undefined, true],
  ['ios', undefined, false],
])('on %s, maps requiresNetwork %s to %s', async (platform, requiresNetwork, expected) => {
  mockVoices(platform, [{ requiresNetwork }]);
  expect(await listVoices()).toEqual([
    { id: 'voice', languageTag: 'ar', requiresNetwork: expected },
  ]);
});

test('leaves out the novelty voices of iOS', async () => {
  mockVoices('ios', [
    { identifier: 'com.apple.speech.synthesis.voice.Bells' },
    { identifier: 'com.apple.eloquence.en-US.Grandma' },
    { identifier: 'com.apple.voice.compact.en-US.Samantha' },
  ]);
  expect(await listVoiceIds()).toEqual(['com.apple.voice.compact.en-US.Samantha']);
});

test('lists an enhanced voice before a default one', async () => {
  mockVoices('android', [
    { identifier: 'default' },
    { identifier: 'enhanced', quality: 'Enhanced' },
  ]);
  expect(await listVoiceIds()).toEqual(['enhanced', 'default']);
});

test('lists fr-FR before other French voices', async () => {
  mockVoices('ios', [
    { identifier: 'canada', language: 'fr-CA', quality: 'Enhanced' },
    { identifier: 'france', language: 'fr-FR' },
  ]);
  expect(await listVoiceIds()).toEqual(['france', 'canada']);
});

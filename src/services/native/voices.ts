import Speech, { type VoiceProps } from '@mhpdev/react-native-speech';
import { Platform } from 'react-native';
import type { Voice } from '../SpeechService';

/** iOS lists its novelty and robotic voices ("Bells", "Grandma") among the natural ones. */
const NOVELTY_VOICE_ID = /^com\.apple\.(speech\.synthesis\.voice|eloquence)\./;

/** The French of France outranks other French; then an enhanced voice outranks a default one. */
function scoreVoice({ language, quality }: VoiceProps): number {
  return (language === 'fr-FR' ? 2 : 0) + (quality === 'Enhanced' ? 1 : 0);
}

/** Within a language, the best voice comes first. */
export async function listVoices(): Promise<Voice[]> {
  const voices = await Speech.getAvailableVoices();
  return voices
    .filter(voice => !NOVELTY_VOICE_ID.test(voice.identifier))
    .sort((first, second) => scoreVoice(second) - scoreVoice(first))
    .map(voice => ({
      id: voice.identifier,
      languageTag: voice.language,
      // The field comes from the library's patch in patches/. iOS synthesizes on the device.
      requiresNetwork: Platform.OS === 'android' && voice.requiresNetwork !== false,
    }));
}

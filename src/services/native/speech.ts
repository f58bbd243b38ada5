import Speech from '@mhpdev/react-native-speech';
import { type EventSubscription, Platform } from 'react-native';
import type { SpeechService, Voice } from '../SpeechService';
import { listVoices } from './voices';

/** Splits after the last line break that fits, else after the last space, else at `maxLength`. */
function splitText(text: string, maxLength: number): string[] {
  if (text.length <= maxLength) return [text];
  const prefix = text.slice(0, maxLength);
  const separatorIndex = prefix.lastIndexOf(prefix.includes('\n') ? '\n' : ' ');
  const endIndex = separatorIndex === -1 ? maxLength : separatorIndex + 1;
  return [text.slice(0, endIndex), ...splitText(text.slice(endIndex), maxLength)];
}

/** `Speech.speak` resolves once the utterance is queued. This resolves once it ends or is aborted. */
function speakUtterance(text: string, voice: Voice, signal: AbortSignal): Promise<void> {
  const subscriptions: EventSubscription[] = [];
  return new Promise<void>((resolve, reject) => {
    const utteranceId = Speech.speak(text, {
      voice: voice.id,
      language: voice.languageTag,
      // Normal speed on each system. The library's default, 0.5, is half speed on Android.
      rate: Platform.OS === 'android' ? 1 : 0.5,
      silentMode: 'ignore',
    });
    utteranceId.catch(reject);

    // An event can arrive before the id does, or belong to an utterance that was stopped earlier.
    function createListener(settle: () => void): (event: { id: string }) => void {
      return event => utteranceId.then(id => id === event.id && settle(), reject);
    }

    subscriptions.push(
      Speech.onFinish(createListener(resolve)),
      Speech.onStopped(createListener(resolve)),
      Speech.onError(
        createListener(() => reject(new Error(`Speech failed with voice ${voice.id}`))),
      ),
    );
    signal.addEventListener('abort', () => resolve());
  }).finally(() => subscriptions.forEach(subscription => subscription.remove()));
}

export function createNativeSpeech(): SpeechService {
  let controller = new AbortController();

  async function speakText(text: string, voice: Voice): Promise<void> {
    const { signal } = controller;
    // Android limits the length of an utterance.
    for (const utterance of splitText(text, Speech.maxInputLength - 1)) {
      if (signal.aborted) return;
      await speakUtterance(utterance, voice, signal);
    }
  }

  function stopSpeaking(): void {
    controller.abort();
    controller = new AbortController();
    // `stop` rejects only when the engine failed to start, so nothing is being read.
    Speech.stop().catch(() => undefined);
  }

  return { listVoices, speakText, stopSpeaking };
}

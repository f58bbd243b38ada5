import type { SpeechService, Voice } from '../../src/services/SpeechService';

export const UTTERANCE_DURATION_MS = 5_000;

export function buildVoice(languageTag: string, requiresNetwork = false): Voice {
  return { id: `voice-${languageTag}`, languageTag, requiresNetwork };
}

export class FakeSpeech implements SpeechService {
  voices: Voice[] = [];
  utterances: { text: string; languageTag: string }[] = [];
  isSpeaking = false;
  private endUtterance?: () => void;

  async listVoices() {
    return this.voices;
  }

  async speakText(text: string, { languageTag }: Voice) {
    this.utterances.push({ text, languageTag });
    this.isSpeaking = true;
    await new Promise<void>(resolve => {
      this.endUtterance = resolve;
      setTimeout(resolve, UTTERANCE_DURATION_MS);
    });
    this.isSpeaking = false;
  }

  stopSpeaking() {
    this.endUtterance?.();
  }
}

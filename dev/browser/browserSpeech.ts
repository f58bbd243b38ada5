import type { SpeechService, Voice } from '../../src/services/SpeechService';

const STOP_REASONS: SpeechSynthesisErrorCode[] = ['canceled', 'interrupted'];

// Browsers load their voices only after the first request for them.
speechSynthesis.getVoices();

export const browserSpeech: SpeechService = {
  listVoices: async () =>
    speechSynthesis.getVoices().map(voice => ({
      id: voice.voiceURI,
      languageTag: voice.lang,
      requiresNetwork: !voice.localService,
    })),

  speakText: (text: string, { id, languageTag }: Voice) =>
    new Promise((resolve, reject) => {
      const utterance = new SpeechSynthesisUtterance(text);
      utterance.lang = languageTag;
      utterance.voice = speechSynthesis.getVoices().find(voice => voice.voiceURI === id) ?? null;
      utterance.onend = () => resolve();
      utterance.onerror = ({ error }) =>
        STOP_REASONS.includes(error) ? resolve() : reject(new Error(`Speech failed: ${error}`));
      speechSynthesis.speak(utterance);
    }),

  stopSpeaking: () => speechSynthesis.cancel(),
};

export interface Voice {
  id: string;
  /** As the system reports it, such as `ar-SA`. */
  languageTag: string;
  requiresNetwork: boolean;
}

export interface SpeechService {
  /** The list can be empty while the speech engine starts. */
  listVoices(): Promise<Voice[]>;
  /** Resolves when the text has been read or `stopSpeaking` is called; rejects on failure. */
  speakText(text: string, voice: Voice): Promise<void>;
  stopSpeaking(): void;
}

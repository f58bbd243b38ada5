import { useCallback, useRef, useState } from 'react';
import type { Language } from '../../domain/languages';
import type { Voice } from '../services/SpeechService';
import { parseLanguageTag } from '../utils/languageTags';
import type { SpeechSegment } from '../utils/speechSegments';
import { useAppContext } from './appContext';
import { useSetToast } from './toast';

export interface Speech {
  /** The segment being read, if any. */
  currentSegment: SpeechSegment | undefined;
  startSpeaking: (segments: SpeechSegment[]) => void;
  stopSpeaking: () => void;
}

/** A voice that needs the network would send the text to a third party. */
function findVoice(voices: Voice[], lang: Language): Voice | undefined {
  return voices.find(
    voice => !voice.requiresNetwork && parseLanguageTag(voice.languageTag) === lang,
  );
}

export function useSpeech(): Speech {
  const { speech } = useAppContext().services;
  const setToast = useSetToast();
  const [currentSegment, setCurrentSegment] = useState<SpeechSegment>();
  const activeSegments = useRef<SpeechSegment[]>(undefined);

  const stopSpeaking = useCallback((): void => {
    if (!activeSegments.current) return;
    activeSegments.current = undefined;
    setCurrentSegment(undefined);
    speech.stopSpeaking();
  }, [speech]);

  async function speakSegments(segments: SpeechSegment[]): Promise<void> {
    // Listed on every start, because the list is empty until the speech engine is ready.
    const voices = await speech.listVoices();
    for (const segment of segments) {
      if (activeSegments.current !== segments) return;
      const voice = findVoice(voices, segment.lang);
      if (!voice) {
        setToast({ messageKey: 'sheet.noVoice' });
        return;
      }
      setCurrentSegment(segment);
      await speech.speakText(segment.text, voice);
    }
  }

  async function startSpeaking(segments: SpeechSegment[]): Promise<void> {
    activeSegments.current = segments;
    // An earlier attempt's "no voice" message would contradict this one.
    setToast(undefined);
    await speakSegments(segments).catch(() => setToast({ messageKey: 'sheet.speechFailed' }));
    if (activeSegments.current === segments) stopSpeaking();
  }

  return { currentSegment, startSpeaking, stopSpeaking };
}

import { useIsFocused } from '@react-navigation/native';
import { type ReactNode, useEffect, useEffectEvent, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Sheet } from '../../../domain/content';
import type { Language } from '../../../domain/languages';
import { collectField, localizeField } from '../../../domain/localize';
import { Button } from '../../components/Button';
import { Check, Plus } from '../../components/icons';
import type { Content } from '../../store/content/useResources';
import type { FavouriteToggle } from '../../store/favourites';
import { type Handout, useHandout } from '../../store/handout';
import { useSpeech } from '../../store/speech';
import { useTrackEvent } from '../../store/usage';
import { listSpeechSegments } from '../../utils/speechSegments';
import { Screen } from '../shared/Screen';
import { SheetActions } from './SheetActions';
import { SheetArticle, type SheetArticleHandle } from './SheetArticle';

interface SheetReaderProps {
  sheet: Sheet;
  content: Content<unknown>;
  defaultLanguage: Language;
  favourite: FavouriteToggle;
}

function HandoutFooter({ sheet, handout }: { sheet: Sheet; handout: Handout }): ReactNode {
  const { t } = useTranslation();
  const isAdded = handout.hasSheet(sheet.id);
  return (
    <Button
      role="checkbox"
      aria-checked={isAdded}
      variant={isAdded ? 'outlined' : 'filled'}
      icon={isAdded ? Check : Plus}
      label={t('handout.title')}
      onPress={() =>
        handout.toggleItem({ sheetId: sheet.id, titles: collectField(sheet.translations, 'title') })
      }
    />
  );
}

export function SheetReader({
  sheet,
  content,
  defaultLanguage,
  favourite,
}: SheetReaderProps): ReactNode {
  const handout = useHandout();
  const articleRef = useRef<SheetArticleHandle>(null);
  const [chosenLanguage, setChosenLanguage] = useState<Language>();
  const language = chosenLanguage ?? defaultLanguage;

  const trackEvent = useTrackEvent();
  const trackOpening = useEffectEvent(() => {
    const isTranslated = localizeField(sheet.translations, 'body', language).lang === language;
    trackEvent({ name: 'sheet_opened', isTranslated });
  });
  useEffect(() => trackOpening(), []);

  const { currentSegment, startSpeaking, stopSpeaking } = useSpeech();
  const isFocused = useIsFocused();
  useEffect(() => stopSpeaking, [stopSpeaking, language, isFocused]);

  function toggleSpeech(): void {
    if (currentSegment) stopSpeaking();
    else startSpeaking(listSpeechSegments(sheet, language, articleRef.current?.findSectionIndex()));
  }

  return (
    <Screen
      themeId={sheet.themeId}
      actions={
        <SheetActions
          sheet={sheet}
          language={language}
          favourite={favourite}
          isSpeaking={currentSegment !== undefined}
          onToggleSpeech={toggleSpeech}
        />
      }
      footer={handout && <HandoutFooter sheet={sheet} handout={handout} />}
    >
      <SheetArticle
        ref={articleRef}
        sheet={sheet}
        content={content}
        language={language}
        spokenSectionIndex={currentSegment?.sectionIndex}
        onChangeLanguage={setChosenLanguage}
      />
    </Screen>
  );
}

import { useIsFocused } from '@react-navigation/native';
import { type ReactNode, useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Sheet } from '../../../domain/content';
import type { Language } from '../../../domain/languages';
import { collectField } from '../../../domain/localize';
import { BilingualText } from '../../components/BilingualText';
import { Button } from '../../components/Button';
import { ContactCard } from '../../components/ContactCard';
import { Check, Plus } from '../../components/icons';
import { layout } from '../../components/layout';
import { PinnedToolbarScrollView } from '../../components/PinnedToolbarScrollView';
import { TitleBlock } from '../../components/TitleBlock';
import { useTerms } from '../../store/catalogue';
import type { Content } from '../../store/content/useResources';
import type { FavouriteToggle } from '../../store/favourites';
import { type Handout, useHandout } from '../../store/handout';
import { useOpenUrl } from '../../store/sharing';
import { useSpeech } from '../../store/speech';
import { useTrackEvent } from '../../store/usage';
import { listSpeechSegments } from '../../utils/speechSegments';
import { ContentStatus, RefreshButton, renderRefreshControl } from '../shared/loadStatus';
import { Screen } from '../shared/Screen';
import { SheetActions } from './SheetActions';
import { SheetBody } from './SheetBody';
import { SheetNotices } from './SheetNotices';
import { SheetSource } from './SheetSource';
import { SheetToolbar } from './SheetToolbar';
import { usePairedBody } from './usePairedBody';
import { useReadingPosition } from './useReadingPosition';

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
  const terms = useTerms();
  const openUrl = useOpenUrl();
  const [chosenLanguage, setChosenLanguage] = useState<Language>();
  const [showsFrench, setShowsFrench] = useState(handout !== undefined);
  const language = chosenLanguage ?? defaultLanguage;
  const body = usePairedBody(sheet, language, showsFrench, terms);
  const position = useReadingPosition(body.rows);

  const trackEvent = useTrackEvent();
  const trackOpening = useEffectEvent(() =>
    trackEvent({ name: 'sheet_opened', isTranslated: body.lang === language }),
  );
  useEffect(() => trackOpening(), []);

  const { currentSegment, startSpeaking, stopSpeaking } = useSpeech();
  const isFocused = useIsFocused();
  useEffect(() => stopSpeaking, [stopSpeaking, language, isFocused]);

  function toggleSpeech(): void {
    if (currentSegment) stopSpeaking();
    else startSpeaking(listSpeechSegments(sheet, language, position.findAnchor()?.sectionIndex));
  }

  const { translations, themeId } = sheet;
  const textOptions = { lang: language, showsFrench };
  const header = (
    <View ref={position.contentStartRef}>
      <TitleBlock themeId={themeId} texts={collectField(translations, 'title')} {...textOptions} />
    </View>
  );
  const toolbar = (
    <SheetToolbar
      ref={position.toolbarRef}
      language={language}
      showsFrench={showsFrench}
      onChangeLanguage={nextLanguage => {
        position.savePosition();
        setChosenLanguage(nextLanguage);
      }}
      onChangeShowsFrench={isOn => {
        position.savePosition();
        setShowsFrench(isOn);
      }}
    />
  );

  return (
    <Screen
      themeId={themeId}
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
      <View ref={position.viewportRef} style={layout.fill}>
        <PinnedToolbarScrollView
          ref={position.scrollRef}
          header={header}
          toolbar={toolbar}
          onContentSizeChange={position.onContentSizeChange}
          refreshControl={renderRefreshControl(content)}
        >
          <View style={[layout.content, layout.stack]}>
            <ContentStatus content={content} />
            <SheetNotices sheet={sheet} language={language} showsFrench={showsFrench} />
            <BilingualText texts={collectField(translations, 'summary')} {...textOptions} />
            <SheetBody
              body={body}
              themeId={themeId}
              terms={terms}
              language={language}
              spokenSectionIndex={currentSegment?.sectionIndex}
              anchorRowIndex={position.anchorRowIndex}
              rowViews={position.rowViews}
            />
            <ContactCard sheet={sheet} onOpenUrl={openUrl} />
            <SheetSource sheet={sheet} />
            <RefreshButton status={content} hasLabel />
          </View>
        </PinnedToolbarScrollView>
      </View>
    </Screen>
  );
}

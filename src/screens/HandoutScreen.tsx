import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { collectField, localize } from '../../domain/localize';
import { useIsLargeText } from '../components/appearance';
import { Button } from '../components/Button';
import { EmptyState } from '../components/EmptyState';
import { IconButton } from '../components/IconButton';
import { ClipboardList, Printer, Send, X } from '../components/icons';
import { layout } from '../components/layout';
import { ScanPrompt } from '../components/ScanPrompt';
import { SheetCard } from '../components/SheetCard';
import { useAudience } from '../store/audience';
import { type Handout, useHandout } from '../store/handout';
import { useSheetSharing } from '../store/sharing';
import { useSheets } from '../store/sheets';
import { buildHandoutMessage } from '../utils/shareMessages';
import type { ScreenProps } from './navigation/routes';
import { NextPersonButton } from './shared/NextPersonButton';
import { Screen } from './shared/Screen';

interface HandoutContentProps {
  handout: Handout;
  onOpenSheet: (sheetId: string) => void;
}

function HandoutContent({ handout, onOpenSheet }: HandoutContentProps): ReactNode {
  const { t } = useTranslation();
  const { language } = useAudience();
  const sheetIds = handout.items.map(item => item.sheetId);
  const { sheets } = useSheets(sheetIds);
  const { link, shareMessage, openPrintPage } = useSheetSharing(sheetIds, language);

  // The titles kept with the meeting stand in for a sheet that could not be loaded.
  const entries = handout.items.map((item, index) => {
    const sheet = sheets[index];
    return {
      item,
      titles: sheet ? collectField(sheet.translations, 'title') : item.titles,
      organiser: sheet?.organiser,
      contact: sheet?.contact,
      isUnavailable: sheet === null,
    };
  });

  function sendMessage(): void {
    const availableEntries = entries.filter(entry => !entry.isUnavailable);
    shareMessage(buildHandoutMessage(availableEntries, language, link));
  }

  return (
    <>
      <ScanPrompt link={link} lang={language} />
      <View style={layout.wrap}>
        <Button icon={Send} label={t('handout.send')} onPress={sendMessage} style={layout.grow} />
        <Button
          variant="outlined"
          icon={Printer}
          label={t('handout.print')}
          onPress={openPrintPage}
          style={layout.grow}
        />
      </View>
      {entries.map(({ item, titles, organiser, isUnavailable }) => {
        const { text: title, lang } = localize(titles, language);
        return (
          <SheetCard
            key={item.sheetId}
            sheet={{ id: item.sheetId, title, lang, frenchTitle: titles.fr, organiser }}
            showsFrench
            isUnavailable={isUnavailable}
            onPress={() => onOpenSheet(item.sheetId)}
            action={
              <IconButton
                icon={X}
                label={t('handout.remove')}
                onPress={() => handout.toggleItem(item)}
              />
            }
          />
        );
      })}
    </>
  );
}

export function HandoutScreen({ navigation }: ScreenProps<'Handout'>): ReactNode {
  const { t } = useTranslation();
  const handout = useHandout();
  const isLargeText = useIsLargeText();
  const nextPersonButton = handout && <NextPersonButton undoScreen="Handout" />;
  return (
    <Screen actions={!isLargeText && nextPersonButton}>
      <ScrollView contentContainerStyle={layout.content}>
        {handout && handout.items.length > 0 ? (
          <HandoutContent
            handout={handout}
            onOpenSheet={sheetId => navigation.navigate('Sheet', { sheetId })}
          />
        ) : (
          <EmptyState
            icon={ClipboardList}
            title={t('handout.emptyTitle')}
            hint={t('handout.emptyHint')}
            isScreenTitle
          />
        )}
        {isLargeText && nextPersonButton}
      </ScrollView>
    </Screen>
  );
}

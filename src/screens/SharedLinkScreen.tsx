import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { isLanguage, type Language } from '../../domain/languages';
import { parseSheetIds } from '../../domain/shareLinks';
import { buildListItem, summarizeSheet } from '../../domain/sheetList';
import { EmptyState } from '../components/EmptyState';
import { ArchiveX, TriangleAlert } from '../components/icons';
import { LanguageProvider } from '../components/LanguageProvider';
import { layout } from '../components/layout';
import { Notice } from '../components/Notice';
import { SheetCard } from '../components/SheetCard';
import { TranslatedTitle } from '../components/TitleBlock';
import { useProfile } from '../store/profile';
import { useSheets } from '../store/sheets';
import { MeetingFrame } from './navigation/MeetingFrame';
import { resetToHome, type RootScreenProps } from './navigation/routes';
import { CloseScreenButton } from './shared/CloseScreenButton';
import { ContentStatus, RefreshButton, renderRefreshControl } from './shared/loadStatus';
import { Screen } from './shared/Screen';
import { SheetView } from './sheet/SheetView';

interface SharedSheetsProps {
  sheetIds: string[];
  language: Language;
  onOpenSheet: (sheetId: string) => void;
}

function SharedSheets({ sheetIds, language, onOpenSheet }: SharedSheetsProps): ReactNode {
  const { t } = useTranslation();
  const { sheets, ...status } = useSheets(sheetIds);
  return (
    <Screen actions={<RefreshButton status={status} />}>
      <ScrollView
        contentContainerStyle={layout.content}
        refreshControl={renderRefreshControl(status)}
      >
        <TranslatedTitle stringKey="sheet.sharedTitle" lang={language} />
        {sheets.map((sheet, index) => {
          if (sheet === undefined) return null;
          if (sheet === null) {
            const text = t('sheet.unavailableInLink', { lng: language });
            return <Notice key={sheetIds[index]} icon={ArchiveX} lang={language} text={text} />;
          }
          const item = buildListItem(summarizeSheet(sheet, null), language, undefined);
          return (
            <SheetCard
              key={sheet.id}
              sheet={item}
              showsFrench
              onPress={() => onOpenSheet(sheet.id)}
            />
          );
        })}
        <ContentStatus
          content={{ ...status, data: sheets.includes(undefined) ? undefined : sheets }}
        />
      </ScrollView>
    </Screen>
  );
}

function InvalidLink(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen>
      <ScrollView contentContainerStyle={layout.content}>
        <EmptyState icon={TriangleAlert} title={t('sharedPage.invalidLink')} isScreenTitle>
          <CloseScreenButton />
        </EmptyState>
      </ScrollView>
    </Screen>
  );
}

/** What a shared link opens. It reads the profile and never changes it. */
export function SharedLinkScreen({ route, navigation }: RootScreenProps<'SharedLink'>): ReactNode {
  const profile = useProfile();
  const { ids, lang } = route.params;
  const language = isLanguage(lang) ? lang : profile.language;
  const sheetIds = parseSheetIds(ids) ?? [];

  // Before onboarding, the link is the best evidence of which language the user reads.
  return (
    <LanguageProvider
      language={profile.onboardingDone ? profile.language : language}
      style={layout.fill}
    >
      <MeetingFrame onOpenHandout={() => resetToHome('Handout')}>
        {sheetIds.length === 0 && <InvalidLink />}
        {sheetIds.length === 1 && <SheetView sheetId={sheetIds[0]} defaultLanguage={language} />}
        {sheetIds.length > 1 && (
          <SharedSheets
            sheetIds={sheetIds}
            language={language}
            onOpenSheet={sheetId =>
              navigation.navigate('SharedLink', { ids: sheetId, lang }, { pop: true })
            }
          />
        )}
      </MeetingFrame>
    </LanguageProvider>
  );
}

import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { NATIVE_LANGUAGE_NAMES } from '../../domain/languages';
import { FilterChips } from '../components/AudienceFields';
import { Chip } from '../components/Chip';
import { ScreenHeading } from '../components/Headings';
import { HelpSomeoneButton } from '../components/HelpSomeoneButton';
import { Languages } from '../components/icons';
import { layout } from '../components/layout';
import { Logo } from '../components/Logo';
import { SearchFieldButton } from '../components/SearchField';
import { ThemeGrid } from '../components/ThemeGrid';
import { TranslatedTitle } from '../components/TitleBlock';
import { useAudience, useUpdateAudience } from '../store/audience';
import { useThemes } from '../store/catalogue';
import type { ScreenProps } from './navigation/routes';
import { useAudienceDialog } from './shared/AudienceDialog';
import { ContentStatus, RefreshButton, renderRefreshControl } from './shared/loadStatus';
import { NextPersonButton } from './shared/NextPersonButton';
import { Screen } from './shared/Screen';

export function HomeScreen({ navigation }: ScreenProps<'Home'>): ReactNode {
  const { t } = useTranslation();
  const audience = useAudience();
  const themes = useThemes();
  const { dialog, editField } = useAudienceDialog(audience, useUpdateAudience());
  const { language, isMeeting } = audience;

  return (
    <Screen hasBackButton={false}>
      <ScrollView
        contentContainerStyle={layout.content}
        refreshControl={renderRefreshControl(themes)}
      >
        <View style={layout.spread}>
          <Logo />
          <Chip
            icon={Languages}
            label={NATIVE_LANGUAGE_NAMES[language]}
            lang={language}
            aria-label={`${t('field.language')}, ${NATIVE_LANGUAGE_NAMES[language]}`}
            onPress={() => editField('language')}
          />
        </View>
        {isMeeting ? (
          <TranslatedTitle stringKey="home.title" lang={language} />
        ) : (
          <ScreenHeading>{t('home.title')}</ScreenHeading>
        )}
        <SearchFieldButton
          onPress={() => navigation.navigate('SearchTab', { screen: 'Search', pop: true })}
        />
        <FilterChips audience={audience} onEdit={editField} />
        {!isMeeting && <HelpSomeoneButton onPress={() => navigation.navigate('HelpSomeone')} />}
        <ContentStatus content={themes} isEmpty={themes.data?.length === 0} />
        {themes.data && (
          <ThemeGrid
            themes={themes.data}
            lang={language}
            showsFrench={isMeeting}
            onSelect={themeId => navigation.navigate('Needs', { themeId })}
          />
        )}
        {isMeeting && <NextPersonButton />}
        {themes.data && <RefreshButton status={themes} hasLabel />}
      </ScrollView>
      {dialog}
    </Screen>
  );
}

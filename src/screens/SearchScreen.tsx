import { useIsFocused } from '@react-navigation/native';
import { type ReactNode, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, type TextInput } from 'react-native';
import { LIMITS } from '../../domain/limits';
import { AppText } from '../components/AppText';
import { Button } from '../components/Button';
import { EmptyState } from '../components/EmptyState';
import { ScreenHeading } from '../components/Headings';
import { RefreshCw, SearchX, WifiOff } from '../components/icons';
import { layout } from '../components/layout';
import { LoadingState } from '../components/LoadingState';
import { Notice } from '../components/Notice';
import { SearchField } from '../components/SearchField';
import { TermCard } from '../components/TermCard';
import { ThemeGrid } from '../components/ThemeGrid';
import { useAudience } from '../store/audience';
import { useThemes } from '../store/catalogue';
import { type SearchOutcome, useSearch } from '../store/search';
import { useAnnouncement } from '../utils/useAnnouncement';
import type { ScreenProps } from './navigation/routes';
import { ResultCard } from './shared/ResultCard';
import { Screen } from './shared/Screen';

function SearchHits({
  outcome,
  onRetry,
}: {
  outcome: SearchOutcome;
  onRetry: () => void;
}): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      {outcome.isOffline && <Notice icon={WifiOff} text={t('search.offline')} />}
      {outcome.terms.map(term => (
        <TermCard key={term.id} term={term} lang={outcome.query.lang} />
      ))}
      {outcome.items.map(item => (
        <ResultCard key={item.id} sheet={item} />
      ))}
      {outcome.isOffline && (
        <Button variant="plain" icon={RefreshCw} label={t('action.retry')} onPress={onRetry} />
      )}
    </>
  );
}

export function SearchScreen({ navigation }: ScreenProps<'Search'>): ReactNode {
  const { t } = useTranslation();
  const { language, isMeeting } = useAudience();
  const themes = useThemes().data;
  const [text, setText] = useState('');
  const { outcome, isSearching, retrySearch } = useSearch(text);

  const inputRef = useRef<TextInput>(null);
  const isFocused = useIsFocused();
  const isBlank = text.trim() === '';
  useEffect(() => {
    if (isFocused && isBlank) inputRef.current?.focus();
  }, [isFocused, isBlank]);

  const isTooShort = text.trim().length < LIMITS.minQueryLength;
  const hasHits = outcome !== undefined && outcome.items.length + outcome.terms.length > 0;
  const isEmpty = !isTooShort && !isSearching && !hasHits;
  useAnnouncement(isTooShort && !isBlank ? t('search.tooShort') : undefined);
  useAnnouncement(isEmpty ? t('search.empty') : undefined);

  return (
    <Screen hasBackButton={false}>
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={layout.content}>
        <ScreenHeading>{t('tabs.search')}</ScreenHeading>
        <SearchField
          ref={inputRef}
          label={t('search.fieldLabel')}
          placeholder={t('search.placeholder')}
          value={text}
          onChangeText={setText}
        />
        {isTooShort && (
          <AppText color="mutedInk">{t(isBlank ? 'search.hint' : 'search.tooShort')}</AppText>
        )}
        {outcome && <SearchHits outcome={outcome} onRetry={retrySearch} />}
        {isSearching && !hasHits && <LoadingState />}
        {isEmpty && <EmptyState icon={SearchX} title={t('search.empty')} />}
        {(isBlank || isEmpty) && themes && (
          <ThemeGrid
            themes={themes}
            lang={language}
            showsFrench={isMeeting}
            onSelect={themeId => navigation.navigate('Needs', { themeId })}
          />
        )}
      </ScrollView>
    </Screen>
  );
}

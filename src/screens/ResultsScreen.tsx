import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { SectionList, View } from 'react-native';
import { AppText } from '../components/AppText';
import { FilterChips } from '../components/AudienceFields';
import { Button } from '../components/Button';
import { EmptyState } from '../components/EmptyState';
import { GroupHeading } from '../components/Headings';
import { ChevronDown, MapPin } from '../components/icons';
import { layout } from '../components/layout';
import { ListRow } from '../components/ListRow';
import { TitleBlock } from '../components/TitleBlock';
import { Toggle } from '../components/Toggle';
import { useAudience, useUpdateAudience } from '../store/audience';
import { useNeeds } from '../store/catalogue';
import { type ResultGroup, type ResultsMode, useResults } from '../store/results';
import { formatGroupTitle } from '../utils/groupTitle';
import type { ScreenProps } from './navigation/routes';
import { useAudienceDialog } from './shared/AudienceDialog';
import { ContentStatus, RefreshButton, renderRefreshControl } from './shared/loadStatus';
import { ResultCard } from './shared/ResultCard';
import { Screen } from './shared/Screen';

function ExpandButton({ group, onPress }: { group: ResultGroup; onPress: () => void }): ReactNode {
  const { t } = useTranslation();
  if (!group.hasMore) return null;
  const label = group.isExpanded
    ? t('results.showMore')
    : t('results.showAll', { total: group.totalCount });
  return (
    <View style={layout.listItem}>
      <Button variant="outlined" icon={ChevronDown} label={label} onPress={onPress} />
    </View>
  );
}

export function ResultsScreen({ route }: ScreenProps<'Results'>): ReactNode {
  const { t } = useTranslation();
  const { themeId, needId } = route.params;
  const audience = useAudience();
  const updateAudience = useUpdateAudience();
  const need = useNeeds(themeId).data?.find(({ id }) => id === needId);
  const [mode, setMode] = useState<ResultsMode>('filtered');
  const results = useResults({ themeId, needId, mode });
  const { dialog, editField } = useAudienceDialog(audience, changes => {
    updateAudience(changes);
    setMode('filtered');
  });

  const hasFilters = Boolean(audience.cityCode ?? audience.ageBracket ?? audience.frenchLevel);
  const hiddenCount = results.data?.hiddenCount ?? 0;
  const isEmpty = results.data?.groups.length === 0;
  const offersNational = isEmpty && mode !== 'national';
  const hiddenMessage =
    hiddenCount > 0 ? t('results.hiddenCount', { count: hiddenCount }) : undefined;

  const header = (
    <>
      {need && (
        <TitleBlock
          themeId={themeId}
          texts={need.names}
          lang={audience.language}
          showsFrench={audience.isMeeting}
        />
      )}
      <View style={layout.content}>
        <FilterChips audience={audience} onEdit={editField} />
        {!audience.cityCode && (
          <ListRow icon={MapPin} onPress={() => editField('city')}>
            <AppText>{t('results.chooseCity')}</AppText>
          </ListRow>
        )}
        <ContentStatus content={results} isEmpty={isEmpty && mode === 'national'} />
        {offersNational && (
          <EmptyState icon={MapPin} title={t('results.empty')} hint={hiddenMessage}>
            <Button label={t('results.showNational')} onPress={() => setMode('national')} />
          </EmptyState>
        )}
      </View>
    </>
  );

  const footer = (
    <View style={layout.listItem}>
      {hiddenMessage !== undefined && !offersNational && (
        <AppText color="mutedInk">{hiddenMessage}</AppText>
      )}
      {hasFilters && (
        <Toggle
          label={t('results.ignoreFilters')}
          isOn={mode === 'unfiltered'}
          onChange={isOn => setMode(isOn ? 'unfiltered' : 'filtered')}
        />
      )}
    </View>
  );

  return (
    <Screen themeId={themeId} actions={<RefreshButton status={results} />}>
      <SectionList
        sections={
          results.data?.groups.map(group => ({ key: group.scope, data: group.items, group })) ?? []
        }
        stickySectionHeadersEnabled={false}
        initialNumToRender={15}
        refreshControl={renderRefreshControl(results)}
        ListHeaderComponent={header}
        ListFooterComponent={footer}
        renderSectionHeader={({ section: { group } }) => (
          <View style={layout.listItem}>
            <GroupHeading>{formatGroupTitle(t, group.scope, group.areaName)}</GroupHeading>
          </View>
        )}
        renderItem={({ item, section: { group } }) => (
          <View style={layout.listItem}>
            <ResultCard sheet={item} hidesArea={item.areaName === group.areaName} />
          </View>
        )}
        renderSectionFooter={({ section: { group } }) => (
          <ExpandButton group={group} onPress={() => results.expandGroup(group.scope)} />
        )}
      />
      {dialog}
    </Screen>
  );
}

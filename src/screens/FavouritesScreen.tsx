import { useIsFocused, useNavigation } from '@react-navigation/native';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';
import type { Language } from '../../domain/languages';
import { buildListItem } from '../../domain/sheetList';
import { EmptyState } from '../components/EmptyState';
import { ScreenHeading } from '../components/Headings';
import { IconButton } from '../components/IconButton';
import { Star, Trash } from '../components/icons';
import { layout } from '../components/layout';
import { SheetCard } from '../components/SheetCard';
import { SwipeToRemove } from '../components/SwipeToRemove';
import { useAudience } from '../store/audience';
import { type Favourite, useFavourites, useRemoveFavourite } from '../store/favourites';
import type { ScreenProps } from './navigation/routes';
import { ContentStatus, RefreshButton, renderRefreshControl } from './shared/loadStatus';
import { Screen } from './shared/Screen';

interface FavouriteRowProps {
  favourite: Favourite;
  language: Language;
  showsFrench: boolean;
  onRemove: (sheetId: string) => void;
}

const FavouriteRow = memo(function FavouriteRow({
  favourite,
  language,
  showsFrench,
  onRemove,
}: FavouriteRowProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation<ScreenProps<'Favourites'>['navigation']>();
  const { sheetId, summary, isAvailable } = favourite;
  const removeFavourite = (): void => onRemove(sheetId);
  return (
    <View style={layout.listItem}>
      <SwipeToRemove onRemove={removeFavourite}>
        <SheetCard
          sheet={buildListItem(summary, language, undefined)}
          showsFrench={showsFrench}
          isUnavailable={!isAvailable}
          onPress={() => navigation.navigate('Sheet', { sheetId, themeId: summary.themeId })}
          action={<IconButton icon={Trash} label={t('action.remove')} onPress={removeFavourite} />}
        />
      </SwipeToRemove>
    </View>
  );
});

export function FavouritesScreen(): ReactNode {
  const { t } = useTranslation();
  const { language, isMeeting } = useAudience();
  const favourites = useFavourites(useIsFocused());
  const removeFavourite = useRemoveFavourite();
  const isEmpty = favourites.data?.length === 0;

  const header = (
    <View style={layout.content}>
      <View style={layout.spread}>
        <ScreenHeading>{t('tabs.favourites')}</ScreenHeading>
        {!isEmpty && <RefreshButton status={favourites} />}
      </View>
      {isEmpty ? (
        <EmptyState
          icon={Star}
          title={t('favourites.emptyTitle')}
          hint={t('favourites.emptyHint')}
        />
      ) : (
        <ContentStatus content={favourites} />
      )}
    </View>
  );

  return (
    <Screen hasBackButton={false}>
      <FlatList
        testID="favourites-list"
        data={favourites.data}
        keyExtractor={favourite => favourite.sheetId}
        initialNumToRender={5}
        maxToRenderPerBatch={2}
        windowSize={5}
        ListHeaderComponent={header}
        refreshControl={renderRefreshControl(favourites)}
        renderItem={({ item }) => (
          <FavouriteRow
            favourite={item}
            language={language}
            showsFrench={isMeeting}
            onRemove={removeFavourite}
          />
        )}
      />
    </Screen>
  );
}

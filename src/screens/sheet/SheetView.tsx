import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import type { Language } from '../../../domain/languages';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { ArchiveX, Trash } from '../../components/icons';
import { layout } from '../../components/layout';
import { useFavourite } from '../../store/favourites';
import { useSheet } from '../../store/sheets';
import { CloseScreenButton } from '../shared/CloseScreenButton';
import { ContentStatus, RefreshButton, renderRefreshControl } from '../shared/loadStatus';
import { Screen } from '../shared/Screen';
import { SheetReader } from './SheetReader';

interface SheetViewProps {
  sheetId: string;
  /** Tints the top bar while the sheet loads. */
  themeId?: string;
  defaultLanguage: Language;
}

/** A sheet, or the reason why it cannot be shown. */
export function SheetView({ sheetId, themeId, defaultLanguage }: SheetViewProps): ReactNode {
  const { t } = useTranslation();
  const content = useSheet(sheetId);
  const favourite = useFavourite(sheetId, content.data);

  if (content.data) {
    return (
      <SheetReader
        sheet={content.data}
        content={content}
        defaultLanguage={defaultLanguage}
        favourite={favourite}
      />
    );
  }
  const isWithdrawn = content.data === null;
  return (
    <Screen themeId={themeId} actions={isWithdrawn && <RefreshButton status={content} />}>
      <ScrollView
        contentContainerStyle={layout.content}
        refreshControl={renderRefreshControl(content)}
      >
        {isWithdrawn ? (
          <EmptyState
            icon={ArchiveX}
            title={t('sheet.unavailable')}
            hint={t('sheet.unavailableHint')}
            isScreenTitle
          >
            {favourite.isFavourite ? (
              <Button
                icon={Trash}
                label={t('favourites.remove')}
                onPress={favourite.toggleFavourite}
              />
            ) : (
              <CloseScreenButton />
            )}
          </EmptyState>
        ) : (
          <ContentStatus content={content} isScreenTitle />
        )}
      </ScrollView>
    </Screen>
  );
}

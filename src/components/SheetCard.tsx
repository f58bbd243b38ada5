import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { SearchItem } from '../../domain/api';
import { useIsRightToLeft } from './appearance';
import { AppText } from './AppText';
import { Card, useCardStyles } from './Card';
import { FrenchAside } from './FrenchAside';
import { HighlightedText } from './HighlightedText';
import { layout } from './layout';
import { Tag } from './Tag';
import { SPACE, TOUCH_TARGET } from './tokens';
import { Touchable } from './Touchable';

/** A list item or a search hit, of which only the id and the titles are required. */
export type SheetCardData = Pick<SearchItem, 'id' | 'title' | 'lang' | 'frenchTitle'> &
  Partial<SearchItem>;

interface SheetCardProps {
  sheet: SheetCardData;
  showsFrench: boolean;
  /** A withdrawn sheet is labelled as such and cannot be opened. */
  isUnavailable?: boolean;
  onPress: () => void;
  /** An icon button for the card's bottom corner. */
  action?: ReactNode;
}

function formatDistance(t: TFunction, km: number, isEstimated = false): string {
  if (isEstimated) return t('distance.estimated', { km: Math.max(km, 1) });
  return km === 0 ? t('distance.underOne') : t('distance.exact', { km });
}

function SheetDetails({ sheet }: Pick<SheetCardProps, 'sheet'>): ReactNode {
  const { t } = useTranslation();
  const isRightToLeft = useIsRightToLeft();
  const { type, organiser, areaName, distanceKm, isDistanceEstimated, failedFilters } = sheet;
  const origin = [organiser, areaName].filter(Boolean).join(' · ');
  return (
    <>
      {type && <Tag label={t(`sheetType.${type}`)} />}
      {typeof distanceKm === 'number' && (
        <AppText variant="caption" isBold>
          {formatDistance(t, distanceKm, isDistanceEstimated)}
        </AppText>
      )}
      {origin !== '' && (
        <AppText
          lang="fr"
          variant="caption"
          color="mutedInk"
          isEndAligned={isRightToLeft}
          style={layout.shrink}
        >
          {origin}
        </AppText>
      )}
      {failedFilters?.map(filter => (
        <Tag key={filter} label={t(`failedFilter.${filter}`)} isWarning />
      ))}
    </>
  );
}

export function SheetCard({
  sheet,
  showsFrench,
  isUnavailable,
  onPress,
  action,
}: SheetCardProps): ReactNode {
  const { t } = useTranslation();
  const cardStyles = useCardStyles();
  const { title, lang, frenchTitle, excerpt, excerptLang = lang, matches } = sheet;
  const hasFrenchMatchOnly = matches?.title.length === 0 && matches.frenchTitle.length > 0;

  const content = (
    <>
      <View>
        <HighlightedText text={title} ranges={matches?.title} lang={lang} variant="body" isBold />
        {lang !== 'fr' && (showsFrench || hasFrenchMatchOnly) && (
          <FrenchAside>
            <HighlightedText
              text={frenchTitle}
              ranges={matches?.frenchTitle}
              lang="fr"
              color="french"
            />
          </FrenchAside>
        )}
      </View>
      {excerpt ? (
        <HighlightedText
          text={excerpt}
          ranges={matches?.excerpt}
          lang={excerptLang}
          color="mutedInk"
        />
      ) : null}
      <View style={[layout.wrap, styles.details, Boolean(action) && styles.besideAction]}>
        {isUnavailable ? (
          <Tag label={t('sheet.unavailable')} isWarning />
        ) : (
          <SheetDetails sheet={sheet} />
        )}
      </View>
    </>
  );

  // The action is a sibling of the card, because screen readers cannot reach a nested button.
  return (
    <View testID={`sheet-card-${sheet.id}`}>
      {isUnavailable ? (
        <Card>{content}</Card>
      ) : (
        <Touchable accessibilityLanguage={lang} onPress={onPress} style={cardStyles.card}>
          {content}
        </Touchable>
      )}
      <View style={styles.action}>{action}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  details: { rowGap: SPACE.xs, alignContent: 'center' },
  besideAction: { minHeight: TOUCH_TARGET - SPACE.xs, paddingEnd: TOUCH_TARGET },
  action: { position: 'absolute', end: SPACE.sm, bottom: SPACE.sm },
});

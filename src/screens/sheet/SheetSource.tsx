import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { isolateLeftToRight } from '../../../domain/bidi';
import { buildWebsiteUrl } from '../../../domain/contactLinks';
import type { Sheet } from '../../../domain/content';
import { formatDate } from '../../../domain/dates';
import { AppText } from '../../components/AppText';
import { Touchable } from '../../components/Touchable';
import { useOpenUrl } from '../../store/sharing';

function SourceCredit({ source }: { source: NonNullable<Sheet['source']> }): ReactNode {
  const { t } = useTranslation();
  const openUrl = useOpenUrl();
  const url = source.url && buildWebsiteUrl(source.url);
  const credit = (
    <AppText
      variant="caption"
      color={url ? 'primary' : 'mutedInk'}
      style={url ? styles.link : undefined}
    >
      {t('sheet.source')} · {isolateLeftToRight(`${source.name}, ${formatDate(source.date)}`)}
    </AppText>
  );
  if (!url) return credit;
  return (
    <Touchable role="link" onPress={() => openUrl(url)} style={styles.target}>
      {credit}
    </Touchable>
  );
}

export const SheetSource = memo(function SheetSource({ sheet }: { sheet: Sheet }): ReactNode {
  const { t } = useTranslation();
  return (
    <View>
      <AppText variant="caption" color="mutedInk">
        {t('sheet.updatedOn', { date: formatDate(sheet.updatedAt) })}
      </AppText>
      {sheet.source && <SourceCredit source={sheet.source} />}
    </View>
  );
});

const styles = StyleSheet.create({
  link: { textDecorationLine: 'underline' },
  target: { justifyContent: 'center' },
});

import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { formatDate } from '../../../domain/dates';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Download, RefreshCw, Trash } from '../../components/icons';
import { layout } from '../../components/layout';
import { ProgressBar } from '../../components/ProgressBar';
import { Tag } from '../../components/Tag';
import { type OfflineGuide, useOfflineGuide } from '../../store/offlineGuide';

function formatLocalDate(timestamp: number): string {
  const offsetMs = new Date(timestamp).getTimezoneOffset() * 60_000;
  return formatDate(new Date(timestamp - offsetMs).toISOString());
}

function GuideSummary({ status }: { status: NonNullable<OfflineGuide['status']> }): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <AppText isBold>{t('guide.kept')}</AppText>
      <View style={layout.wrap}>
        <Tag label={status.departmentName ?? t('results.scope.national')} />
        <Tag label={t('guide.sheetCount', { count: status.sheetCount })} />
        <Tag label={t('guide.size', { kilobytes: Math.ceil(status.byteCount / 1000) })} />
      </View>
      <AppText variant="caption" color="mutedInk">
        {t('sheet.updatedOn', { date: formatLocalDate(status.fetchedAt) })}
      </AppText>
    </>
  );
}

/** "Keep the guide on this phone", for the department of `cityCode`. */
export function OfflineGuideCard({ cityCode }: { cityCode: string | undefined }): ReactNode {
  const { t } = useTranslation();
  const { status, coversCity, progress, saveGuide, removeGuide } = useOfflineGuide(cityCode);
  const isIdle = progress === undefined;
  return (
    <Card>
      {status && <GuideSummary status={status} />}
      {!isIdle && <ProgressBar label={t('guide.downloading')} fraction={progress} />}
      {isIdle && status && (
        <View style={layout.spread}>
          {coversCity && (
            <Button
              variant="plain"
              icon={RefreshCw}
              label={t('action.refresh')}
              onPress={saveGuide}
            />
          )}
          <Button variant="plain" icon={Trash} label={t('action.remove')} onPress={removeGuide} />
        </View>
      )}
      {isIdle && !coversCity && (
        <>
          <AppText color="mutedInk">{t(cityCode ? 'guide.hint' : 'guide.hintNoCity')}</AppText>
          <Button variant="outlined" icon={Download} label={t('guide.keep')} onPress={saveGuide} />
        </>
      )}
    </Card>
  );
}

import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { PAGE_SLUGS, type PageSlug } from '../../domain/content';
import { AppText } from '../components/AppText';
import { AudienceRows } from '../components/AudienceFields';
import { Button } from '../components/Button';
import { Dialog } from '../components/Dialog';
import { GroupHeading, ScreenHeading } from '../components/Headings';
import {
  Accessibility,
  type LucideIcon,
  Scale,
  Share2,
  ShieldCheck,
  Trash,
} from '../components/icons';
import { layout } from '../components/layout';
import { ListRow } from '../components/ListRow';
import { useClearAll, useProfile, useUpdateProfile } from '../store/profile';
import { useShareApp } from '../store/sharing';
import type { ScreenProps } from './navigation/routes';
import { useAudienceDialog } from './shared/AudienceDialog';
import { OfflineGuideCard } from './shared/OfflineGuideCard';
import { Screen } from './shared/Screen';

const PAGE_ICONS: Record<PageSlug, LucideIcon> = {
  data: ShieldCheck,
  legal: Scale,
  accessibility: Accessibility,
};

function ClearAllButton(): ReactNode {
  const { t } = useTranslation();
  const clearAll = useClearAll();
  const [isConfirming, setIsConfirming] = useState(false);
  const closeDialog = (): void => setIsConfirming(false);

  function confirmClearAll(): void {
    closeDialog();
    clearAll();
  }

  return (
    <>
      <Button
        variant="danger"
        icon={Trash}
        label={t('me.clearAll')}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <Dialog title={t('me.clearAllTitle')} onClose={closeDialog}>
          <AppText variant="body">{t('me.clearAllHint')}</AppText>
          <Button
            variant="danger"
            icon={Trash}
            label={t('me.clearAllConfirm')}
            onPress={confirmClearAll}
          />
          <Button label={t('action.cancel')} onPress={closeDialog} />
        </Dialog>
      )}
    </>
  );
}

/** Always shows and edits the user's own profile, during a meeting too. */
export function MeScreen({ navigation }: ScreenProps<'Me'>): ReactNode {
  const { t } = useTranslation();
  const profile = useProfile();
  const shareApp = useShareApp();
  const { dialog, editField } = useAudienceDialog(profile, useUpdateProfile());

  return (
    <Screen hasBackButton={false}>
      <ScrollView contentContainerStyle={layout.content}>
        <ScreenHeading>{t('tabs.me')}</ScreenHeading>
        <AudienceRows audience={profile} onEdit={editField} />
        <GroupHeading>{t('guide.title')}</GroupHeading>
        <OfflineGuideCard cityCode={profile.cityCode} />
        <GroupHeading>{t('me.about')}</GroupHeading>
        <View style={layout.stack}>
          <ListRow icon={Share2} onPress={() => shareApp(t('me.shareMessage'))}>
            <AppText>{t('me.shareApp')}</AppText>
          </ListRow>
          {PAGE_SLUGS.map(slug => (
            <ListRow
              key={slug}
              icon={PAGE_ICONS[slug]}
              onPress={() => navigation.navigate('Page', { slug })}
            >
              <AppText>{t(`page.${slug}`)}</AppText>
            </ListRow>
          ))}
        </View>
        <ClearAllButton />
      </ScrollView>
      {dialog}
    </Screen>
  );
}

import { type ReactNode, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import type { StaticPage } from '../../domain/content';
import { formatDate } from '../../domain/dates';
import { localize } from '../../domain/localize';
import { parseMarkdown } from '../../domain/markdown';
import { listRows } from '../../domain/pairing';
import { splitSections } from '../../domain/sections';
import { useInterfaceLanguage } from '../components/appearance';
import { AppText } from '../components/AppText';
import { Card } from '../components/Card';
import { ScreenHeading } from '../components/Headings';
import { Languages } from '../components/icons';
import { layout } from '../components/layout';
import { BodyRow } from '../components/markdown/BodyRow';
import { MarkdownActionsContext } from '../components/markdown/MarkdownContext';
import { Notice } from '../components/Notice';
import { Toggle } from '../components/Toggle';
import { usePage } from '../store/catalogue';
import { useProfile } from '../store/profile';
import { useOpenUrl } from '../store/sharing';
import { useSetConsent } from '../store/usage';
import type { ScreenProps } from './navigation/routes';
import { ContentStatus, RefreshButton, renderRefreshControl } from './shared/loadStatus';
import { Screen } from './shared/Screen';

function ConsentCard(): ReactNode {
  const { t } = useTranslation();
  const { analyticsConsent } = useProfile();
  const setConsent = useSetConsent();
  return (
    <Card>
      <Toggle label={t('consent.label')} isOn={analyticsConsent} onChange={setConsent} />
      <AppText variant="caption" color="mutedInk">
        {t('consent.hint')}
      </AppText>
    </Card>
  );
}

function PageBody({ page }: { page: StaticPage }): ReactNode {
  const { t } = useTranslation();
  const openUrl = useOpenUrl();
  const language = useInterfaceLanguage();
  const { text, lang } = localize(page.bodies, language);
  const rows = useMemo(() => listRows(splitSections(parseMarkdown({ text, lang }))), [text, lang]);
  return (
    <MarkdownActionsContext value={{ onOpenUrl: openUrl }}>
      {lang !== language && <Notice icon={Languages} text={t('notice.untranslated')} />}
      <View>
        {rows.map((row, index) => (
          <BodyRow key={index} row={row} lang={lang} />
        ))}
      </View>
      <AppText variant="caption" color="mutedInk">
        {t('sheet.updatedOn', { date: formatDate(page.updatedAt) })}
      </AppText>
    </MarkdownActionsContext>
  );
}

export function PageScreen({ route }: ScreenProps<'Page'>): ReactNode {
  const { t } = useTranslation();
  const { slug } = route.params;
  const page = usePage(slug);
  return (
    <Screen>
      <ScrollView
        contentContainerStyle={layout.content}
        refreshControl={renderRefreshControl(page)}
      >
        <ScreenHeading>{t(`page.${slug}`)}</ScreenHeading>
        {slug === 'data' && <ConsentCard />}
        <ContentStatus content={page} />
        {page.data && <PageBody page={page.data} />}
        {page.data && <RefreshButton status={page} hasLabel />}
      </ScrollView>
    </Screen>
  );
}

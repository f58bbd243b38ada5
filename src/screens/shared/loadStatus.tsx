import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { RefreshControl, type RefreshControlProps } from 'react-native';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { IconButton } from '../../components/IconButton';
import { Inbox, RefreshCw, WifiOff } from '../../components/icons';
import { LoadingState } from '../../components/LoadingState';
import { Notice } from '../../components/Notice';
import type { Content, LoadStatus } from '../../store/content/useResources';

interface ContentStatusProps {
  content: Content<unknown>;
  isEmpty?: boolean;
  /** Set when the screen has no title without its content. */
  isScreenTitle?: boolean;
}

/** The loading, offline or empty state, or a line saying that the content shown is a saved copy. */
export function ContentStatus({ content, isEmpty, isScreenTitle }: ContentStatusProps): ReactNode {
  const { t } = useTranslation();
  if (content.data === undefined) {
    if (content.isLoading) return <LoadingState />;
    return (
      <EmptyState icon={WifiOff} title={t('status.noConnection')} isScreenTitle={isScreenTitle}>
        <Button label={t('action.retry')} icon={RefreshCw} onPress={content.refresh} />
      </EmptyState>
    );
  }
  if (isEmpty) return <EmptyState icon={Inbox} title={t('status.empty')} />;
  if (!content.hasFailed) return null;
  const text = t(content.isPartial ? 'status.partial' : 'status.savedCopy');
  return <Notice icon={WifiOff} text={text} isQuiet={!content.isPartial} />;
}

interface RefreshButtonProps {
  status: LoadStatus;
  hasLabel?: boolean;
}

/** Does what pull-to-refresh does, for people who do not know or cannot make that gesture. */
export function RefreshButton({ status, hasLabel = false }: RefreshButtonProps): ReactNode {
  const { t } = useTranslation();
  const props = {
    icon: RefreshCw,
    label: t('action.refresh'),
    disabled: status.isRefreshing,
    onPress: status.refresh,
  };
  return hasLabel ? <Button variant="plain" {...props} /> : <IconButton {...props} />;
}

export function renderRefreshControl(status: LoadStatus): ReactElement<RefreshControlProps> {
  return <RefreshControl refreshing={status.isRefreshing} onRefresh={status.refresh} />;
}

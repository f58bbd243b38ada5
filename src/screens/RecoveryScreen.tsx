import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { Button } from '../components/Button';
import { EmptyState } from '../components/EmptyState';
import { RefreshCw, TriangleAlert } from '../components/icons';
import { layout } from '../components/layout';
import { Logo } from '../components/Logo';

/** Replaces the navigator after a render error. */
export function RecoveryScreen({ onRetry }: { onRetry: () => void }): ReactNode {
  const { t } = useTranslation();
  return (
    <SafeAreaView style={layout.fill}>
      <ScrollView contentContainerStyle={layout.content}>
        <Logo />
        <EmptyState
          icon={TriangleAlert}
          title={t('status.crashTitle')}
          hint={t('status.crashHint')}
          isScreenTitle
        >
          <Button icon={RefreshCw} label={t('action.retry')} onPress={onRetry} />
        </EmptyState>
      </ScrollView>
    </SafeAreaView>
  );
}

import { type ReactNode, useEffect } from 'react';
import { I18nManager, KeyboardAvoidingView, StatusBar, useColorScheme } from 'react-native';
import { getDirection } from '../../../domain/languages';
import { DarkModeContext, useColors, useIsDarkMode } from '../../components/appearance';
import { ErrorBoundary } from '../../components/ErrorBoundary';
import { layout } from '../../components/layout';
import { useRecordMeetingActivity } from '../../store/meeting';
import { useProfile } from '../../store/profile';
import { useTrackEvent } from '../../store/usage';
import { RecoveryScreen } from '../RecoveryScreen';
import { ProfileLanguageProvider } from './ProfileLanguageProvider';
import { RootNavigator, type RootNavigatorProps } from './RootNavigator';

function AppFrame(props: RootNavigatorProps): ReactNode {
  const colors = useColors();
  const isDarkMode = useIsDarkMode();
  const trackEvent = useTrackEvent();
  const recordMeetingActivity = useRecordMeetingActivity();

  function observeTouch(): boolean {
    recordMeetingActivity();
    return false;
  }

  return (
    <KeyboardAvoidingView
      behavior="padding"
      onStartShouldSetResponderCapture={observeTouch}
      style={[layout.fill, { backgroundColor: colors.paper }]}
    >
      <StatusBar barStyle={isDarkMode ? 'light-content' : 'dark-content'} />
      <ErrorBoundary
        onError={() => trackEvent({ name: 'render_failed' })}
        renderFallback={retryRender => (
          <ProfileLanguageProvider style={layout.fill}>
            <RecoveryScreen onRetry={retryRender} />
          </ProfileLanguageProvider>
        )}
      >
        <RootNavigator {...props} />
      </ErrorBoundary>
    </KeyboardAvoidingView>
  );
}

export function AppShell(props: RootNavigatorProps): ReactNode {
  const isDarkMode = useColorScheme() === 'dark';
  const isRightToLeft = getDirection(useProfile().language) === 'rtl';

  // I18nManager mirrors the system's own parts, and only after a restart. DirectionBox mirrors
  // the app's layout at once.
  useEffect(() => {
    I18nManager.allowRTL(isRightToLeft);
    I18nManager.forceRTL(isRightToLeft);
  }, [isRightToLeft]);

  return (
    <DarkModeContext value={isDarkMode}>
      <AppFrame {...props} />
    </DarkModeContext>
  );
}

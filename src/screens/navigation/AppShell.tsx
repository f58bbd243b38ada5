import type { ReactNode } from 'react';
import { KeyboardAvoidingView, StatusBar } from 'react-native';
import { useColors, useIsDarkMode } from '../../components/appearance';
import { ErrorBoundary } from '../../components/ErrorBoundary';
import { InterfaceProvider } from '../../components/InterfaceProvider';
import { layout } from '../../components/layout';
import { useRecordMeetingActivity } from '../../store/meeting';
import { useProfile } from '../../store/profile';
import { useTrackEvent } from '../../store/usage';
import { RecoveryScreen } from '../RecoveryScreen';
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
        renderFallback={retryRender => <RecoveryScreen onRetry={retryRender} />}
      >
        <RootNavigator {...props} />
      </ErrorBoundary>
    </KeyboardAvoidingView>
  );
}

/** Controls are always in the profile's language, during a meeting too. */
export function AppShell(props: RootNavigatorProps): ReactNode {
  return (
    <InterfaceProvider language={useProfile().language}>
      <AppFrame {...props} />
    </InterfaceProvider>
  );
}

import { type ReactNode, useCallback, useRef } from 'react';
import { Linking } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { AppShell } from './screens/navigation/AppShell';
import type { Services } from './services/Services';
import { StoreProvider } from './store/StoreProvider';

export function App({ services }: { services: Services }): ReactNode {
  // The navigator mounts again after "Clear all" or a render error, and the system would then
  // report the link that launched the app a second time.
  const isInitialUrlConsumed = useRef(false);
  const getInitialUrl = useCallback(async (): Promise<string | null> => {
    if (isInitialUrlConsumed.current) return null;
    isInitialUrlConsumed.current = true;
    return Linking.getInitialURL();
  }, []);

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <StoreProvider services={services}>
          <AppShell getInitialUrl={getInitialUrl} />
        </StoreProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

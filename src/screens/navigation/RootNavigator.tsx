import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { type ReactNode, useMemo } from 'react';
import { getDirection } from '../../../domain/languages';
import { useColors } from '../../components/appearance';
import { useAppContext } from '../../store/appContext';
import { useProfile } from '../../store/profile';
import { OnboardingScreen } from '../OnboardingScreen';
import { SharedLinkScreen } from '../SharedLinkScreen';
import { buildLinkingOptions } from './linking';
import { navigationRef, type RootParams } from './routes';
import { withScreenProviders } from './screenProviders';
import { TabNavigator } from './TabNavigator';
import { useStackOptions } from './useStackOptions';

const Root = createNativeStackNavigator<RootParams>();
const Onboarding = withScreenProviders(OnboardingScreen);
const SharedLink = withScreenProviders(SharedLinkScreen);

export interface RootNavigatorProps {
  getInitialUrl: () => Promise<string | null>;
}

export function RootNavigator({ getInitialUrl }: RootNavigatorProps): ReactNode {
  const { publicUrl } = useAppContext().services;
  const { language, onboardingDone: isOnboarded } = useProfile();
  const { paper } = useColors();
  const stackOptions = useStackOptions();

  const linking = useMemo(
    () => buildLinkingOptions({ publicUrl, isOnboarded, getInitialUrl }),
    [publicUrl, isOnboarded, getInitialUrl],
  );
  const theme = useMemo(
    () => ({ ...DefaultTheme, colors: { ...DefaultTheme.colors, background: paper } }),
    [paper],
  );

  return (
    <NavigationContainer
      ref={navigationRef}
      direction={getDirection(language)}
      linking={linking}
      theme={theme}
      documentTitle={{ enabled: false }}
    >
      <Root.Navigator screenOptions={stackOptions}>
        {isOnboarded ? (
          <Root.Screen name="Tabs" component={TabNavigator} options={{ animation: 'none' }} />
        ) : (
          <Root.Screen
            name="Onboarding"
            component={Onboarding}
            getId={({ params }) => String(params?.stepIndex)}
          />
        )}
        <Root.Screen
          name="SharedLink"
          component={SharedLink}
          getId={({ params }) => `${params.ids}?${params.lang}`}
        />
      </Root.Navigator>
    </NavigationContainer>
  );
}

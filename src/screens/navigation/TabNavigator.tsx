import { type BottomTabBarProps, createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { NavigationHelpers, TabNavigationState } from '@react-navigation/native';
import { type PropsWithChildren, type ReactNode, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';
import { TabBar } from '../../components/TabBar';
import { useMeetingExpiryListener } from '../../store/meeting';
import { MeetingFrame } from './MeetingFrame';
import { ProfileLanguageProvider } from './ProfileLanguageProvider';
import type { TabParams } from './routes';
import { TABS } from './tabs';
import { TabStack } from './TabStack';

const Tab = createBottomTabNavigator<TabParams>();

interface TabLayoutProps {
  state: TabNavigationState<TabParams>;
  navigation: NavigationHelpers<TabParams>;
  children: ReactNode;
}

function NavigatorTabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  const { t } = useTranslation();
  const tabs = state.routes.map((route, index) => {
    const { labelKey, icon } = TABS[route.name as keyof TabParams];
    const isSelected = index === state.index;
    function selectTab(): void {
      // The selected tab's stack listens for this event, and returns to its first screen.
      navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
      if (!isSelected) navigation.navigate(route.name);
    }
    return { label: t(labelKey), icon, isSelected, onPress: selectTab };
  });
  return <TabBar tabs={tabs} bottomInset={insets.bottom} />;
}

/** Removes the bottom inset, which the tab bar already covers. */
function TabInsets({ children }: PropsWithChildren): ReactNode {
  const insets = useSafeAreaInsets();
  const remainingInsets = useMemo(() => ({ ...insets, bottom: 0 }), [insets]);
  return <SafeAreaInsetsContext value={remainingInsets}>{children}</SafeAreaInsetsContext>;
}

function TabLayout({ state, navigation, children }: TabLayoutProps): ReactNode {
  // Only the tabs are reset: a link that has just opened on top of them stays.
  useMeetingExpiryListener(() => navigation.reset({ routes: [{ name: 'ExploreTab' }] }));
  const tabName = state.routes[state.index].name;
  return (
    <MeetingFrame
      onOpenHandout={() => navigation.navigate(tabName, { screen: 'Handout', pop: true })}
    >
      {children}
    </MeetingFrame>
  );
}

export function TabNavigator(): ReactNode {
  return (
    <Tab.Navigator
      screenOptions={{ headerShown: false }}
      tabBar={props => (
        <ProfileLanguageProvider>
          <NavigatorTabBar {...props} />
        </ProfileLanguageProvider>
      )}
      layout={props => <TabLayout {...props} />}
      screenLayout={({ children }) => <TabInsets>{children}</TabInsets>}
    >
      <Tab.Screen name="ExploreTab" component={TabStack} />
      <Tab.Screen name="SearchTab" component={TabStack} />
      <Tab.Screen name="FavouritesTab" component={TabStack} />
      <Tab.Screen name="MeTab" component={TabStack} />
    </Tab.Navigator>
  );
}

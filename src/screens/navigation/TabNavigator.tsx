import { type BottomTabBarProps, createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { type PropsWithChildren, type ReactNode, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';
import { TabBar } from '../../components/TabBar';
import { useMeeting } from '../../store/meeting';
import { MeetingBar } from './MeetingBar';
import type { TabParams } from './routes';
import { TABS } from './tabs';
import { TabStack } from './TabStack';

const Tab = createBottomTabNavigator<TabParams>();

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

/** Removes the insets that the tab bar and the meeting bar already cover. */
function TabInsets({ children }: PropsWithChildren): ReactNode {
  const insets = useSafeAreaInsets();
  const isMeeting = useMeeting() !== undefined;
  const remainingInsets = useMemo(
    () => ({ ...insets, top: isMeeting ? 0 : insets.top, bottom: 0 }),
    [insets, isMeeting],
  );
  return <SafeAreaInsetsContext value={remainingInsets}>{children}</SafeAreaInsetsContext>;
}

export function TabNavigator(): ReactNode {
  return (
    <Tab.Navigator
      screenOptions={{ headerShown: false }}
      tabBar={props => <NavigatorTabBar {...props} />}
      screenLayout={({ children }) => <TabInsets>{children}</TabInsets>}
      layout={({ children, state, navigation }) => (
        <>
          <MeetingBar
            // Only the tabs are reset: a link that has just opened on top of them stays.
            onExpiry={() => navigation.reset({ routes: [{ name: 'ExploreTab' }] })}
            onOpenHandout={() =>
              navigation.navigate(state.routes[state.index].name, { screen: 'Handout', pop: true })
            }
          />
          {children}
        </>
      )}
    >
      <Tab.Screen name="ExploreTab" component={TabStack} />
      <Tab.Screen name="SearchTab" component={TabStack} />
      <Tab.Screen name="FavouritesTab" component={TabStack} />
      <Tab.Screen name="MeTab" component={TabStack} />
    </Tab.Navigator>
  );
}

import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';
import { FavouritesScreen } from '../FavouritesScreen';
import { HandoutScreen } from '../HandoutScreen';
import { HelpSomeoneScreen } from '../HelpSomeoneScreen';
import { HomeScreen } from '../HomeScreen';
import { MeScreen } from '../MeScreen';
import { NeedsScreen } from '../NeedsScreen';
import { PageScreen } from '../PageScreen';
import { ResultsScreen } from '../ResultsScreen';
import { SearchScreen } from '../SearchScreen';
import { SheetScreen } from '../SheetScreen';
import type { StackParams, TabParams } from './routes';
import { TABS } from './tabs';
import { useStackOptions } from './useStackOptions';

const Stack = createNativeStackNavigator<StackParams>();

export function TabStack({ route }: { route: { name: keyof TabParams } }): ReactNode {
  return (
    <Stack.Navigator
      initialRouteName={TABS[route.name].firstScreen}
      screenOptions={useStackOptions()}
    >
      <Stack.Screen name="Home" component={HomeScreen} />
      <Stack.Screen name="Search" component={SearchScreen} />
      <Stack.Screen name="Favourites" component={FavouritesScreen} />
      <Stack.Screen name="Me" component={MeScreen} />
      <Stack.Screen name="Needs" component={NeedsScreen} />
      <Stack.Screen name="Results" component={ResultsScreen} />
      <Stack.Screen name="Sheet" component={SheetScreen} />
      <Stack.Screen name="HelpSomeone" component={HelpSomeoneScreen} />
      <Stack.Screen name="Handout" component={HandoutScreen} />
      <Stack.Screen name="Page" component={PageScreen} />
    </Stack.Navigator>
  );
}

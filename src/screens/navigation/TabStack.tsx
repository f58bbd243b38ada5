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
import { withScreenProviders } from './screenProviders';
import { TABS } from './tabs';
import { useStackOptions } from './useStackOptions';

const Stack = createNativeStackNavigator<StackParams>();

const Home = withScreenProviders(HomeScreen);
const Search = withScreenProviders(SearchScreen);
const Favourites = withScreenProviders(FavouritesScreen);
const Me = withScreenProviders(MeScreen);
const Needs = withScreenProviders(NeedsScreen);
const Results = withScreenProviders(ResultsScreen);
const Sheet = withScreenProviders(SheetScreen);
const HelpSomeone = withScreenProviders(HelpSomeoneScreen);
const Handout = withScreenProviders(HandoutScreen);
const Page = withScreenProviders(PageScreen);

export function TabStack({ route }: { route: { name: keyof TabParams } }): ReactNode {
  return (
    <Stack.Navigator
      initialRouteName={TABS[route.name].firstScreen}
      screenOptions={useStackOptions()}
    >
      <Stack.Screen name="Home" component={Home} />
      <Stack.Screen name="Search" component={Search} />
      <Stack.Screen name="Favourites" component={Favourites} />
      <Stack.Screen name="Me" component={Me} />
      <Stack.Screen name="Needs" component={Needs} />
      <Stack.Screen name="Results" component={Results} />
      <Stack.Screen name="Sheet" component={Sheet} />
      <Stack.Screen name="HelpSomeone" component={HelpSomeone} />
      <Stack.Screen name="Handout" component={Handout} />
      <Stack.Screen name="Page" component={Page} />
    </Stack.Navigator>
  );
}

import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import {
  type CompositeScreenProps,
  createNavigationContainerRef,
  type NavigatorScreenParams,
} from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { PageSlug } from '../../../domain/content';

/** Every tab has the same stack, and starts at a different screen of it. */
export type StackParams = {
  Home: undefined;
  Search: undefined;
  Favourites: undefined;
  Me: undefined;
  Needs: { themeId: string };
  Results: { themeId: string; needId: string };
  Sheet: { sheetId: string; themeId?: string };
  HelpSomeone: undefined;
  Handout: undefined;
  Page: { slug: PageSlug };
};

export type TabParams = Record<
  'ExploreTab' | 'SearchTab' | 'FavouritesTab' | 'MeTab',
  NavigatorScreenParams<StackParams> | undefined
>;

export type RootParams = {
  Onboarding: { stepIndex: number } | undefined;
  Tabs: NavigatorScreenParams<TabParams> | undefined;
  /** Both parameters come from a URL, unvalidated. */
  SharedLink: { ids: string; lang?: string };
};

export type ScreenProps<Name extends keyof StackParams> = CompositeScreenProps<
  NativeStackScreenProps<StackParams, Name>,
  BottomTabScreenProps<TabParams>
>;

export type RootScreenProps<Name extends keyof RootParams> = NativeStackScreenProps<
  RootParams,
  Name
>;

export const navigationRef = createNavigationContainerRef<RootParams>();

/** Empties every tab's history, so that one person never sees what the previous one looked at. */
export function resetToHome(screenOnTop?: 'HelpSomeone' | 'Handout'): void {
  const routes = screenOnTop ? [{ name: 'Home' }, { name: screenOnTop }] : [{ name: 'Home' }];
  navigationRef.resetRoot({
    routes: [{ name: 'Tabs', state: { routes: [{ name: 'ExploreTab', state: { routes } }] } }],
  });
}

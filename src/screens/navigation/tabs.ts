import { Compass, type LucideIcon, Search, Star, UserRound } from '../../components/icons';
import type { StringKey } from '../../utils/i18n';
import type { StackParams, TabParams } from './routes';

interface TabDefinition {
  labelKey: StringKey;
  icon: LucideIcon;
  firstScreen: keyof StackParams;
}

export const TABS: Record<keyof TabParams, TabDefinition> = {
  ExploreTab: { labelKey: 'tabs.explore', icon: Compass, firstScreen: 'Home' },
  SearchTab: { labelKey: 'tabs.search', icon: Search, firstScreen: 'Search' },
  FavouritesTab: { labelKey: 'tabs.favourites', icon: Star, firstScreen: 'Favourites' },
  MeTab: { labelKey: 'tabs.me', icon: UserRound, firstScreen: 'Me' },
};

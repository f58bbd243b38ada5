import type { Need, PageSlug, StaticPage, Term, Theme } from '../../domain/content';
import {
  getNeedsResource,
  getPageResource,
  TERMS_RESOURCE,
  THEMES_RESOURCE,
} from './content/resources';
import { type Content, useResource } from './content/useResources';

export function useThemes(): Content<Theme[]> {
  return useResource(THEMES_RESOURCE);
}

export function useTheme(themeId: string): Theme | undefined {
  return useThemes().data?.find(theme => theme.id === themeId);
}

export function useNeeds(themeId: string): Content<Need[]> {
  return useResource(getNeedsResource(themeId));
}

export function useTerms(): Term[] | undefined {
  return useResource(TERMS_RESOURCE).data;
}

export function usePage(slug: PageSlug): Content<StaticPage> {
  return useResource(getPageResource(slug));
}

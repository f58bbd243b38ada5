import type { TFunction } from 'i18next';
import type { Scope } from '../../domain/content';

/** French contracts the preposition with a town's article: "Au Havre", "Aux Lilas". */
function contractArticle(title: string): string {
  return title.replace(/^À Le /, 'Au ').replace(/^À Les /, 'Aux ');
}

/** The heading of a group of results. `areaName` is undefined when the group spans several areas. */
export function formatGroupTitle(t: TFunction, scope: Scope, areaName: string | undefined): string {
  if (scope === 'national' || !areaName) return t(`results.scope.${scope}`);
  if (scope === 'department') return t('results.inDepartment', { name: areaName });
  return contractArticle(t('results.inCity', { name: areaName }));
}

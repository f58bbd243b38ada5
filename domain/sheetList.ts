import type { SheetList, SheetListItem, SheetListQuery, SheetSummary } from './api';
import { type City, type Names, SCOPES, type Sheet } from './content';
import { roundDistanceKm } from './distance';
import { listFailedFilters, matchesFilters } from './filter';
import type { Language } from './languages';
import { LIMITS } from './limits';
import { collectField, localize } from './localize';
import { getSheetDistanceKm, sortSheets } from './order';

export type CityCentre = Pick<City, 'lat' | 'lng' | 'isCentreEstimated'>;

/** A literal gives all summaries one V8 shape. With a spread, every later read of them is slower. */
export function buildSummary(
  sheet: Omit<SheetSummary, 'titles' | 'areaName'>,
  titles: Names,
  areaName: string | null,
): SheetSummary {
  return {
    id: sheet.id,
    type: sheet.type,
    needIds: sheet.needIds,
    themeId: sheet.themeId,
    organiser: sheet.organiser,
    scope: sheet.scope,
    departments: sheet.departments,
    cityCodes: sheet.cityCodes,
    ageBrackets: sheet.ageBrackets,
    frenchLevels: sheet.frenchLevels,
    lat: sheet.lat,
    lng: sheet.lng,
    updatedAt: sheet.updatedAt,
    titles,
    areaName,
  };
}

export function summarizeSheet(sheet: Sheet, areaName: string | null): SheetSummary {
  return buildSummary(sheet, collectField(sheet.translations, 'title'), areaName);
}

export function getDistanceFields(
  sheet: SheetSummary,
  origin: CityCentre | undefined,
): Pick<SheetListItem, 'distanceKm' | 'isDistanceEstimated'> {
  const distanceKm = getSheetDistanceKm(sheet, origin);
  return {
    distanceKm: distanceKm === null ? null : roundDistanceKm(distanceKm),
    isDistanceEstimated: distanceKm !== null && origin?.isCentreEstimated === true,
  };
}

export function buildListItem(
  sheet: SheetSummary,
  lang: Language,
  origin: CityCentre | undefined,
): SheetListItem {
  const title = localize(sheet.titles, lang);
  const { distanceKm, isDistanceEstimated } = getDistanceFields(sheet, origin);
  return {
    id: sheet.id,
    type: sheet.type,
    scope: sheet.scope,
    themeId: sheet.themeId,
    updatedAt: sheet.updatedAt,
    areaName: sheet.areaName,
    title: title.text,
    lang: title.lang,
    frenchTitle: sheet.titles.fr,
    organiser: sheet.organiser ?? null,
    distanceKm,
    isDistanceEstimated,
  };
}

/** Filters, orders and pages `candidates`, which the caller has narrowed to a need or theme. */
export function selectSheets(
  candidates: readonly SheetSummary[],
  query: SheetListQuery,
  origin: CityCentre | undefined,
): Pick<SheetList, 'items' | 'counts'> {
  const { offset = 0, limit = LIMITS.defaultPageSize } = query;
  const matching = query.ignoreFilters
    ? candidates
    : candidates.filter(sheet => matchesFilters(sheet, query));
  const sorted = sortSheets(matching, origin);
  const items: SheetListItem[] = [];
  const counts = { city: 0, department: 0, national: 0 };
  for (const scope of SCOPES) {
    const group = sorted.filter(sheet => sheet.scope === scope);
    counts[scope] = group.length;
    if (query.scope && query.scope !== scope) continue;
    const page = group.slice(offset, offset + limit);
    for (const sheet of page) {
      const item = buildListItem(sheet, query.lang, origin);
      if (query.ignoreFilters) item.failedFilters = listFailedFilters(sheet, query);
      items.push(item);
    }
  }
  return { items, counts };
}

export function sumCounts(counts: SheetList['counts']): number {
  return counts.city + counts.department + counts.national;
}

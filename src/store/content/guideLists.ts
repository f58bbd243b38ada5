import type { Guide, SheetList, SheetListQuery } from '../../../domain/api';
import { getDepartmentCode } from '../../../domain/cityCodes';
import { selectSheets, sumCounts } from '../../../domain/sheetList';

function coversCity(guide: Guide, cityCode: string | undefined): boolean {
  return cityCode !== undefined && getDepartmentCode(cityCode) === guide.departmentCode;
}

/** Whether the guide holds every sheet that the server would list for `query`. */
export function coversQuery(guide: Guide, query: SheetListQuery): boolean {
  return query.scope === 'national' || (!query.ignoreFilters && coversCity(guide, query.city));
}

/** Answers `GET /sheets` from the offline guide, through the same rules as the server. */
export function listGuideSheets(guide: Guide, query: SheetListQuery): SheetList {
  const { needId, themeId } = query;
  const candidates = guide.sheets.filter(
    sheet => (!needId || sheet.needIds.includes(needId)) && (!themeId || sheet.themeId === themeId),
  );
  const origin = guide.cities.find(city => city.inseeCode === query.city);
  const { items, counts } = selectSheets(candidates, query, origin);
  const totalCount = needId ? (guide.sheetCountByNeed[needId] ?? 0) : candidates.length;
  const isCityCovered = coversCity(guide, query.city);
  const knownCount = isCityCovered && !query.ignoreFilters ? totalCount : candidates.length;
  return {
    items,
    counts,
    hidden: knownCount - sumCounts(counts),
    departmentName: isCityCovered ? guide.departmentName : null,
  };
}

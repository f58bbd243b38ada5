import type { SheetListQuery, SheetSummary } from '../../domain/api';
import { getCommuneCode, getDepartmentCode } from '../../domain/cityCodes';
import { type Scope, SCOPES } from '../../domain/content';
import { type Coordinates, hasCoordinates } from '../../domain/distance';
import { type Filters, matchesFilters } from '../../domain/filter';
import { sortSheets } from '../../domain/order';
import { type CityCentre, sumCounts } from '../../domain/sheetList';
import { getOrCreate, groupBy } from '../collections';
import type { SelectedList } from './listSerializer';
import { NearestIndex } from './nearestIndex';

/** The area under which every sheet is listed. The others are department and commune codes. */
const ANY_AREA = 'any';
/** Fewer sheets than this are filtered again for each request, which bounds the cache's size. */
const MIN_CACHED_GROUP_SIZE = 32;
/** The time of `findNearest` is quadratic in its `count`. Above this, a full sort is faster. */
const MAX_NEAREST_COUNT = 2000;

type PagedQuery = SheetListQuery & { offset: number; limit: number };

/** Sheets of one scope, arranged so that the first few are found without reading the others. */
class OrderedGroup {
  readonly size: number;
  private readonly newestFirst: SheetSummary[];
  private readonly unlocated: SheetSummary[];
  private nearestIndex: NearestIndex<SheetSummary & Coordinates> | undefined;

  constructor(newestFirst: SheetSummary[]) {
    this.size = newestFirst.length;
    this.newestFirst = newestFirst;
    this.unlocated = newestFirst.filter(sheet => !hasCoordinates(sheet));
  }

  /** An unordered superset of the `count` sheets that `sortSheets` would put first. */
  selectCandidates(count: number, origin: CityCentre | undefined): SheetSummary[] {
    if (count >= this.size || !hasCoordinates(origin)) return this.newestFirst.slice(0, count);
    if (count > MAX_NEAREST_COUNT) return this.newestFirst;
    this.nearestIndex ??= new NearestIndex(this.newestFirst.filter(hasCoordinates));
    const nearest = this.nearestIndex.findNearest(origin, count);
    return [...nearest, ...this.unlocated.slice(0, Math.max(0, count - nearest.length))];
  }
}

function buildGroup(newestFirst: SheetSummary[], filters: Filters): OrderedGroup {
  return new OrderedGroup(newestFirst.filter(sheet => matchesFilters(sheet, filters)));
}

/** A commune is left out when its department is listed, so that no query finds `sheet` twice. */
function listSheetAreas({ departments, cityCodes }: SheetSummary): string[] {
  const communeCodes = cityCodes
    .map(getCommuneCode)
    .filter(code => !departments.includes(getDepartmentCode(code)));
  return [ANY_AREA, ...departments, ...communeCodes];
}

function listQueryAreas(scope: Scope, { city, dept }: Filters): string[] {
  if (scope === 'national') return [ANY_AREA];
  return city ? [getCommuneCode(city), getDepartmentCode(city)] : [dept ?? ANY_AREA];
}

/**
 * The published sheets of a need or theme. It selects what `selectSheets` would, but sorts only the
 * sheets that can be on the requested page: a request costs about the same for 15,000 sheets as 50.
 */
export class SheetIndex {
  private readonly sheetCount: number;
  /** By scope, then area; newest first. */
  private readonly areaSheets = new Map<Scope, Map<string, SheetSummary[]>>();
  /** For a list of `areaSheets`, by age and level. */
  private readonly groups = new Map<SheetSummary[], Map<string, OrderedGroup>>();

  constructor(sheets: SheetSummary[]) {
    this.sheetCount = sheets.length;
    for (const [scope, scopeSheets] of groupBy(sheets, sheet => [sheet.scope])) {
      this.areaSheets.set(scope, groupBy(sortSheets(scopeSheets, undefined), listSheetAreas));
    }
  }

  select(query: PagedQuery, origin: CityCentre | undefined): Omit<SelectedList, 'departmentName'> {
    const filters: Filters = query.ignoreFilters ? {} : query;
    const pageEnd = query.offset + query.limit;
    const sheets: SheetSummary[] = [];
    const counts = { city: 0, department: 0, national: 0 };
    for (const scope of SCOPES) {
      const groups = listQueryAreas(scope, filters).map(area =>
        this.getGroup(scope, area, filters),
      );
      counts[scope] = groups.reduce((sum, group) => sum + group.size, 0);
      const isRequested = (query.scope ?? scope) === scope;
      if (!isRequested || query.offset >= counts[scope]) continue;
      let candidates: SheetSummary[] = [];
      for (const group of groups) {
        candidates = candidates.concat(group.selectCandidates(pageEnd, origin));
      }
      sheets.push(...sortSheets(candidates, origin).slice(query.offset, pageEnd));
    }
    return { sheets, counts, hidden: this.sheetCount - sumCounts(counts) };
  }

  private getGroup(scope: Scope, area: string, { age, level }: Filters): OrderedGroup {
    const sheets = this.areaSheets.get(scope)?.get(area) ?? [];
    if (sheets.length < MIN_CACHED_GROUP_SIZE) return buildGroup(sheets, { age, level });
    const groupsByFilters = getOrCreate(this.groups, sheets, () => new Map());
    return getOrCreate(groupsByFilters, `${age} ${level}`, () =>
      buildGroup(sheets, { age, level }),
    );
  }
}

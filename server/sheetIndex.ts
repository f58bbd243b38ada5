import type { SheetList, SheetListQuery, SheetSummary } from '../domain/api';
import { getCommuneCode, getDepartmentCode } from '../domain/cityCodes';
import { type Scope, SCOPES } from '../domain/content';
import { type Coordinates, hasCoordinates } from '../domain/distance';
import { type Filters, matchesFilters } from '../domain/filter';
import { sortSheets } from '../domain/order';
import { type CityCentre, selectSheets, sumCounts } from '../domain/sheetList';
import { getOrCreate, groupBy } from './collections';
import { buildNearestIndex, findNearest, type NearestIndex } from './nearestIndex';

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

  /** Contains the first `count` sheets in the order of `sortSheets`. */
  selectFirst(count: number, origin: CityCentre | undefined): SheetSummary[] {
    if (!hasCoordinates(origin) || this.unlocated.length === this.size) {
      return this.newestFirst.slice(0, count);
    }
    this.nearestIndex ??= buildNearestIndex(this.newestFirst.filter(hasCoordinates));
    const nearest = findNearest(this.nearestIndex, origin, count);
    return [...nearest, ...this.unlocated.slice(0, Math.max(0, count - nearest.length))];
  }
}

/**
 * The published sheets of a need or theme. It hands `selectSheets` only the sheets that can be on
 * the requested page, so that a request costs the same for 15 sheets as for 15,000.
 */
export class SheetIndex {
  private readonly sheets: SheetSummary[];
  /** Local sheets, by each department code and commune code that they list. */
  private readonly sheetsByArea: Map<string, SheetSummary[]>;
  private readonly groups = new Map<string, OrderedGroup>();

  constructor(sheets: SheetSummary[]) {
    this.sheets = sortSheets(sheets, undefined);
    this.sheetsByArea = groupBy(this.sheets, ({ scope, departments, cityCodes }) =>
      scope === 'national' ? [] : [...departments, ...cityCodes.map(getCommuneCode)],
    );
  }

  select(query: PagedQuery, origin: CityCentre | undefined): Omit<SheetList, 'departmentName'> {
    const filters: Filters = query.ignoreFilters ? {} : query;
    const localSheets = this.listLocalSheets(filters);
    // Where no area narrows a scope, its group gives the count and the first sheets.
    const unnarrowedScopes: readonly Scope[] = localSheets ? ['national'] : SCOPES;
    const groupSizes: Partial<SheetList['counts']> = {};
    let candidates = localSheets ?? [];
    for (const scope of unnarrowedScopes) {
      const group = this.getGroup(scope, filters);
      groupSizes[scope] = group.size;
      if ((query.scope ?? scope) === scope && query.offset < group.size) {
        candidates = candidates.concat(group.selectFirst(query.offset + query.limit, origin));
      }
    }
    const { items, counts } = selectSheets(candidates, query, origin);
    Object.assign(counts, groupSizes);
    return { items, counts, hidden: this.sheets.length - sumCounts(counts) };
  }

  /** Undefined when `filters` has no area. */
  private listLocalSheets({ city, dept }: Filters): SheetSummary[] | undefined {
    const getSheets = (code: string): SheetSummary[] => this.sheetsByArea.get(code) ?? [];
    if (!city) return dept ? getSheets(dept) : undefined;
    return [...new Set(getSheets(getCommuneCode(city)).concat(getSheets(getDepartmentCode(city))))];
  }

  private getGroup(scope: Scope, { age, level }: Filters): OrderedGroup {
    const isMember = (sheet: SheetSummary): boolean =>
      sheet.scope === scope && matchesFilters(sheet, { age, level });
    return getOrCreate(
      this.groups,
      `${scope} ${age} ${level}`,
      () => new OrderedGroup(this.sheets.filter(isMember)),
    );
  }
}

import { createHash } from 'node:crypto';
import type { SearchQuery, SheetListQuery } from '../../domain/api';
import { getDepartmentCode } from '../../domain/cityCodes';
import { searchCities } from '../../domain/citySearch';
import { encodeCityColumns } from '../../domain/cityTable';
import type { PageSlug, Sheet } from '../../domain/content';
import { hasCoordinates } from '../../domain/distance';
import { foldText } from '../../domain/folding';
import { LIMITS } from '../../domain/limits';
import { selectSheets, sumCounts, summarizeSheet } from '../../domain/sheetList';
import type { ContentApi } from '../../src/services/ContentApi';
import { FIXTURE_BUNDLE, FIXTURE_CITIES, getRecord } from '../fixtures/guide';
import { FakeNetwork } from './FakeNetwork';
import { searchSummaries } from './inMemorySearch';

const { themes, needs, terms, pages } = FIXTURE_BUNDLE;

function findCity(cityCode: string | undefined) {
  return FIXTURE_CITIES.find(city => city.inseeCode === cityCode);
}

function findDepartmentName(code: string | undefined) {
  return FIXTURE_CITIES.find(city => city.departmentCode === code)?.departmentName ?? null;
}

function buildSummary(sheet: Sheet) {
  const areaNames = [
    ...sheet.cityCodes.map(code => findCity(code)?.name),
    ...sheet.departments.map(findDepartmentName),
  ];
  return summarizeSheet(sheet, areaNames.join(', ') || null);
}

function computeRevision(sheet: Sheet) {
  return createHash('sha256').update(JSON.stringify(sheet)).digest('hex').slice(0, 8);
}

/** Serves test/fixtures/guide. test/contract holds it to the real server's behaviour. */
export class InMemoryContentApi implements ContentApi {
  readonly network = new FakeNetwork();
  sheets = FIXTURE_BUNDLE.sheets;
  cityTableVersion = '1';

  addSheets(sheets: Sheet[]) {
    this.sheets = [...this.sheets, ...sheets];
  }

  updateSheet(sheetId: string, changes: Partial<Sheet>) {
    const updated = { ...getRecord(this.sheets, sheetId), ...changes };
    this.sheets = this.sheets.map(sheet => (sheet.id === sheetId ? updated : sheet));
  }

  getThemes() {
    return this.answerCall('getThemes', undefined, () => themes);
  }

  getNeeds(themeId: string) {
    return this.answerCall('getNeeds', themeId, () =>
      needs.filter(need => need.themeId === themeId),
    );
  }

  getTerms() {
    return this.answerCall('getTerms', undefined, () => terms);
  }

  getPage(slug: PageSlug) {
    return this.answerCall('getPage', slug, () => pages.find(page => page.slug === slug)!);
  }

  searchCities(query: string) {
    return this.answerCall('searchCities', query, () => searchCities(FIXTURE_CITIES, query));
  }

  /** Each part holds one city. */
  getCityTablePart(partIndex: number) {
    return this.answerCall('getCityTablePart', partIndex, () => {
      const cities = FIXTURE_CITIES.filter(hasCoordinates);
      const city = cities[partIndex];
      const groups = [encodeCityColumns(city.inseeCode.slice(0, 2), [city])];
      return { version: this.cityTableVersion, partCount: cities.length, groups };
    });
  }

  listSheets(query: SheetListQuery) {
    return this.answerCall('listSheets', query, () => {
      const candidates = this.listPublishedSheets(query).map(buildSummary);
      const city = findCity(query.city);
      const { items, counts } = selectSheets(candidates, query, city);
      const departmentName = city?.departmentName ?? findDepartmentName(query.dept);
      return { items, counts, hidden: candidates.length - sumCounts(counts), departmentName };
    });
  }

  getSheet(sheetId: string) {
    return this.answerCall('getSheet', sheetId, () => this.findPublishedSheet(sheetId) ?? null);
  }

  getSheetBatch(sheetIds: string[]) {
    return this.answerCall('getSheetBatch', sheetIds, () => {
      if (sheetIds.length === 0 || sheetIds.length > LIMITS.sheetBatchSize) {
        throw new RangeError(`Invalid sheetIds length ${sheetIds.length}`);
      }
      return {
        items: sheetIds.flatMap(id => this.findPublishedSheet(id) ?? []),
        unavailableIds: sheetIds.filter(id => !this.findPublishedSheet(id)),
      };
    });
  }

  searchSheets(query: SearchQuery) {
    return this.answerCall('searchSheets', query, () => {
      if (query.q.length < LIMITS.minQueryLength || query.q.length > LIMITS.maxQueryLength) {
        throw new RangeError(`Invalid q length ${query.q.length}`);
      }
      const summaries = this.listPublishedSheets().map(buildSummary);
      return {
        items: searchSummaries(summaries, query, findCity(query.city)),
        terms: terms.filter(({ term }) => foldText(term, 'fr') === foldText(query.q, 'fr')),
      };
    });
  }

  getGuide(departmentCode: string | undefined) {
    const isInGuide = ({ scope, departments, cityCodes }: Sheet) =>
      scope === 'national' ||
      [...departments, ...cityCodes.map(getDepartmentCode)].some(code => code === departmentCode);
    return this.answerCall('getGuide', departmentCode, () => ({
      departmentCode: departmentCode ?? null,
      departmentName: findDepartmentName(departmentCode),
      themes,
      needs,
      terms,
      pages,
      cities: FIXTURE_CITIES.filter(city => city.departmentCode === departmentCode),
      sheets: this.listPublishedSheets()
        .filter(isInGuide)
        .map(sheet => ({ ...buildSummary(sheet), revision: computeRevision(sheet) })),
      sheetCountByNeed: Object.fromEntries(
        needs.map(({ id }) => [id, this.listPublishedSheets({ needId: id }).length]),
      ),
    }));
  }

  private answerCall<Payload>(
    method: keyof ContentApi,
    argument: unknown,
    computePayload: () => Payload,
  ) {
    return this.network.sendRequest({ method, argument }, computePayload);
  }

  private listPublishedSheets({ needId, themeId }: Partial<SheetListQuery> = {}) {
    return this.sheets
      .filter(sheet => sheet.status === 'published')
      .filter(sheet => !needId || sheet.needIds.includes(needId))
      .filter(sheet => !themeId || sheet.themeId === themeId);
  }

  private findPublishedSheet(sheetId: string) {
    return this.sheets.find(sheet => sheet.id === sheetId && sheet.status === 'published');
  }
}

import type {
  Guide,
  SearchQuery,
  SearchResult,
  SheetBatch,
  SheetList,
  SheetListQuery,
} from '../../domain/api';
import type { CityTablePart } from '../../domain/cityTable';
import type { City, Need, PageSlug, Sheet, StaticPage, Term, Theme } from '../../domain/content';

/** Every method rejects on any failure, which callers treat as "no network". */
export interface ContentApi {
  getThemes(): Promise<Theme[]>;
  getNeeds(themeId: string): Promise<Need[]>;
  getTerms(): Promise<Term[]>;
  getPage(slug: PageSlug): Promise<StaticPage>;
  searchCities(query: string): Promise<City[]>;
  getCityTablePart(partIndex: number): Promise<CityTablePart>;
  listSheets(query: SheetListQuery): Promise<SheetList>;
  /** Resolves to null only when the API itself answers that the sheet is not published. */
  getSheet(sheetId: string): Promise<Sheet | null>;
  getSheetBatch(sheetIds: string[]): Promise<SheetBatch>;
  searchSheets(query: SearchQuery): Promise<SearchResult>;
  /** With no `departmentCode`, the guide holds the national sheets only. */
  getGuide(departmentCode: string | undefined): Promise<Guide>;
}

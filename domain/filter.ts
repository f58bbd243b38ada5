import { getCommuneCode, getDepartmentCode } from './cityCodes';
import type { AgeBracket, FrenchLevel, Sheet } from './content';

export const FILTER_NAMES = ['area', 'age', 'level'] as const;

export type FilterName = (typeof FILTER_NAMES)[number];

/** A filter that is undefined is ignored. `city` takes precedence over `dept`. */
export interface Filters {
  city?: string;
  dept?: string;
  age?: AgeBracket;
  level?: FrenchLevel;
}

export type FilterableSheet = Pick<
  Sheet,
  'scope' | 'departments' | 'cityCodes' | 'ageBrackets' | 'frenchLevels'
>;

function matchesArea(sheet: FilterableSheet, { city, dept }: Filters): boolean {
  const departmentCode = city ? getDepartmentCode(city) : dept;
  if (sheet.scope === 'national' || !departmentCode) return true;
  if (sheet.departments.includes(departmentCode)) return true;
  if (!city) return false;
  const communeCode = getCommuneCode(city);
  return sheet.cityCodes.some(cityCode => getCommuneCode(cityCode) === communeCode);
}

function allowsValue<Value>(allowedValues: Value[], value: Value | undefined): boolean {
  return value === undefined || allowedValues.length === 0 || allowedValues.includes(value);
}

export function listFailedFilters(sheet: FilterableSheet, filters: Filters): FilterName[] {
  const failedFilters: FilterName[] = [];
  if (!matchesArea(sheet, filters)) failedFilters.push('area');
  if (!allowsValue(sheet.ageBrackets, filters.age)) failedFilters.push('age');
  if (!allowsValue(sheet.frenchLevels, filters.level)) failedFilters.push('level');
  return failedFilters;
}

export function matchesFilters(sheet: FilterableSheet, filters: Filters): boolean {
  return listFailedFilters(sheet, filters).length === 0;
}

import type { Sheet } from '../../domain/content';
import { findCity, findDepartmentName } from './cities';
import type { ContentDatabase } from './database';

const MAX_LISTED_NAMES = 3;

interface SheetArea {
  /** With each former commune's code replaced by today's, so that the filter can match it. */
  cityCodes: string[];
  areaName: string | null;
}

/** "Lyon, Bron, Vénissieux +4": the same in every language. */
function formatNames(names: string[]): string | null {
  if (names.length === 0) return null;
  const listed = names.slice(0, MAX_LISTED_NAMES).join(', ');
  return names.length > MAX_LISTED_NAMES ? `${listed} +${names.length - MAX_LISTED_NAMES}` : listed;
}

export function resolveSheetArea(database: ContentDatabase, sheet: Sheet): SheetArea {
  const cityNamesByCode = new Map(
    sheet.cityCodes.map(code => {
      const city = findCity(database, code);
      return city ? [city.inseeCode, city.name] : [code, code];
    }),
  );
  const cityNames = [...cityNamesByCode.values()];
  const departmentNames = sheet.departments.map(code => findDepartmentName(database, code) ?? code);
  const namesByScope = {
    city: cityNames.length > 0 ? cityNames : departmentNames,
    department: departmentNames.length > 0 ? departmentNames : cityNames,
    national: [],
  };
  return {
    cityCodes: [...cityNamesByCode.keys()],
    areaName: formatNames(namesByScope[sheet.scope]),
  };
}

import type { SheetListQuery } from '../../domain/api';
import type { AgeBracket, FrenchLevel } from '../../domain/content';
import type { Language } from '../../domain/languages';

export interface CitySelection {
  cityCode?: string;
  /** Kept beside the code so that the city can be named offline. */
  cityName?: string;
}

/** The language and filters of the person whom the content is for. */
export interface Audience extends CitySelection {
  language: Language;
  ageBracket?: AgeBracket;
  frenchLevel?: FrenchLevel;
}

export function buildFilterQuery(
  audience: Audience,
): Pick<SheetListQuery, 'city' | 'age' | 'level' | 'lang'> {
  return {
    city: audience.cityCode,
    age: audience.ageBracket,
    level: audience.frenchLevel,
    lang: audience.language,
  };
}

import * as v from 'valibot';
import { LANGUAGES } from './languages';
import { LIMITS } from './limits';

export const AGE_BRACKETS = ['under18', '18to25', 'over25'] as const;
export const FRENCH_LEVELS = ['none', 'beginner', 'intermediate', 'advanced'] as const;
/** In display order. */
export const SCOPES = ['city', 'department', 'national'] as const;
export const SHEET_TYPES = ['procedure', 'scheme'] as const;
export const SHEET_STATUSES = ['draft', 'published', 'archived'] as const;
export const PAGE_SLUGS = ['data', 'legal', 'accessibility'] as const;

export const languageSchema = v.picklist(LANGUAGES);
export const ageBracketSchema = v.picklist(AGE_BRACKETS);
export const frenchLevelSchema = v.picklist(FRENCH_LEVELS);
export const scopeSchema = v.picklist(SCOPES);

export const idSchema = v.pipe(
  v.string(),
  v.maxLength(LIMITS.idLength),
  v.regex(
    /^[\w-][\w.:-]*$/,
    'Expected only ASCII letters, digits, "_", "-" and, except first, "." and ":"',
  ),
);
export const cityCodeSchema = v.pipe(
  v.string(),
  v.regex(/^(\d\d|2[AB])\d{3}$/, 'Expected a 5-character INSEE code, such as 69123'),
);
export const departmentCodeSchema = v.pipe(
  v.string(),
  v.regex(/^(\d\d|2[AB]|9[78]\d)$/, 'Expected a department code, such as 01, 2A or 974'),
);

const ISO_DATE_PATTERN = /^\d{4}-\d\d-\d\d(T\d\d:\d\d(:\d\d(\.\d+)?)?(Z|[+-]\d\d:\d\d)?)?$/;

function isIsoDate(value: string): boolean {
  if (!ISO_DATE_PATTERN.test(value) || Number.isNaN(Date.parse(value))) return false;
  // Date.parse rolls 2025-02-30 over to March instead of rejecting it.
  const day = value.slice(0, 10);
  return new Date(day).toISOString().startsWith(day);
}

export const isoDateSchema = v.pipe(
  v.string(),
  v.check(isIsoDate, 'Expected an ISO date or date-time, such as 2026-03-31'),
);

const titleSchema = v.pipe(v.string(), v.maxLength(LIMITS.titleLength));
const summarySchema = v.pipe(v.string(), v.maxLength(LIMITS.summaryLength));
const bodySchema = v.pipe(v.string(), v.maxLength(LIMITS.bodyLength));
const requiredTitleSchema = v.pipe(titleSchema, v.regex(/\S/, 'Expected a non-empty text'));

/** A map from language to value in which only French is required. */
function createLanguageMapSchema<French extends v.GenericSchema, Other extends v.GenericSchema>(
  frenchSchema: French,
  otherSchema: Other,
) {
  const other = v.optional(otherSchema);
  return v.strictObject({
    fr: frenchSchema,
    en: other,
    uk: other,
    ar: other,
    ps: other,
    fa: other,
    ti: other,
    ru: other,
  });
}

export const namesSchema = createLanguageMapSchema(requiredTitleSchema, titleSchema);

export const themeSchema = v.object({
  id: idSchema,
  slug: requiredTitleSchema,
  order: v.pipe(v.number(), v.integer()),
  icon: titleSchema,
  names: namesSchema,
});

export const needSchema = v.object({
  id: idSchema,
  themeId: idSchema,
  order: v.pipe(v.number(), v.integer()),
  names: namesSchema,
});

/** An empty field falls back to French. An absent `origin` means `volunteer`. */
const translationSchema = v.object({
  title: v.optional(titleSchema, ''),
  summary: v.optional(summarySchema, ''),
  body: v.optional(bodySchema, ''),
  translatedAt: isoDateSchema,
  origin: v.optional(v.picklist(['volunteer', 'machine'])),
});

export const contactSchema = v.object({
  address: v.optional(titleSchema),
  phone: v.optional(titleSchema),
  email: v.optional(titleSchema),
  website: v.optional(titleSchema),
  hours: v.optional(titleSchema),
});

export const sheetSchema = v.object({
  id: idSchema,
  type: v.picklist(SHEET_TYPES),
  needIds: v.array(idSchema),
  themeId: idSchema,
  translations: createLanguageMapSchema(
    v.object({ ...translationSchema.entries, title: requiredTitleSchema }),
    translationSchema,
  ),
  organiser: v.optional(titleSchema),
  scope: scopeSchema,
  departments: v.optional(v.array(departmentCodeSchema), []),
  cityCodes: v.optional(v.array(cityCodeSchema), []),
  ageBrackets: v.optional(v.array(ageBracketSchema), []),
  frenchLevels: v.optional(v.array(frenchLevelSchema), []),
  lat: v.optional(v.pipe(v.number(), v.minValue(-90), v.maxValue(90))),
  lng: v.optional(v.pipe(v.number(), v.minValue(-180), v.maxValue(180))),
  status: v.picklist(SHEET_STATUSES),
  updatedAt: isoDateSchema,
  contact: v.optional(contactSchema),
  source: v.optional(
    v.object({ name: requiredTitleSchema, url: v.optional(titleSchema), date: isoDateSchema }),
  ),
  /** Set on a sheet made from a row of a places file: the sheet whose text it shares. */
  templateId: v.optional(idSchema),
});

export const pageSchema = v.object({
  slug: v.picklist(PAGE_SLUGS),
  bodies: createLanguageMapSchema(bodySchema, bodySchema),
  updatedAt: isoDateSchema,
});

/** A glossary entry: a French term, its other spellings and a plain explanation per language. */
export const termSchema = v.object({
  id: idSchema,
  term: requiredTitleSchema,
  variants: v.optional(v.array(requiredTitleSchema), []),
  explanations: createLanguageMapSchema(summarySchema, summarySchema),
});

/** One language's synonyms. The words or phrases of a group find one another in search. */
export const synonymSetSchema = v.object({
  lang: languageSchema,
  groups: v.array(v.pipe(v.array(requiredTitleSchema), v.minLength(2))),
});

export const citySchema = v.object({
  inseeCode: cityCodeSchema,
  name: v.string(),
  postalCodes: v.array(v.string()),
  departmentCode: departmentCodeSchema,
  departmentName: v.string(),
  population: v.number(),
  /** Names of the communes that were renamed to, or merged into, this one. */
  formerNames: v.array(v.string()),
  lat: v.nullable(v.number()),
  lng: v.nullable(v.number()),
  isCentreEstimated: v.boolean(),
});

export type AgeBracket = (typeof AGE_BRACKETS)[number];
export type FrenchLevel = (typeof FRENCH_LEVELS)[number];
export type Scope = (typeof SCOPES)[number];
export type SheetStatus = (typeof SHEET_STATUSES)[number];
export type PageSlug = (typeof PAGE_SLUGS)[number];
export type Names = v.InferOutput<typeof namesSchema>;
export type Theme = v.InferOutput<typeof themeSchema>;
export type Need = v.InferOutput<typeof needSchema>;
export type Translation = v.InferOutput<typeof translationSchema>;
export type Contact = v.InferOutput<typeof contactSchema>;
export type Sheet = v.InferOutput<typeof sheetSchema>;
export type StaticPage = v.InferOutput<typeof pageSchema>;
export type Term = v.InferOutput<typeof termSchema>;
export type SynonymSet = v.InferOutput<typeof synonymSetSchema>;
export type City = v.InferOutput<typeof citySchema>;

export interface Bundle {
  themes: Theme[];
  needs: Need[];
  sheets: Sheet[];
  pages: StaticPage[];
  terms: Term[];
  synonyms: SynonymSet[];
}

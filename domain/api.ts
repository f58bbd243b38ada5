import * as v from 'valibot';
import {
  type AgeBracket,
  citySchema,
  type FrenchLevel,
  languageSchema,
  namesSchema,
  needSchema,
  pageSchema,
  type Scope,
  sheetSchema,
  termSchema,
  themeSchema,
} from './content';
import { FILTER_NAMES } from './filter';
import type { Language } from './languages';

/** `code` of the API's own 404 and 410 bodies for `GET /sheets/:id`. */
export const SHEET_ERROR_CODES = {
  notFound: 'SHEET_NOT_FOUND',
  archived: 'SHEET_ARCHIVED',
} as const;

interface FilterQuery {
  /** INSEE code. Implies its department. */
  city?: string;
  age?: AgeBracket;
  level?: FrenchLevel;
  lang: Language;
}

/** `GET /sheets`. With neither `needId` nor `themeId`, every published sheet is a candidate. */
export interface SheetListQuery extends FilterQuery {
  needId?: string;
  themeId?: string;
  dept?: string;
  ignoreFilters?: boolean;
  scope?: Scope;
  /** Applies to each scope. */
  limit?: number;
  offset?: number;
}

/** `GET /search`. */
export interface SearchQuery extends FilterQuery {
  q: string;
  limit?: number;
}

/** A sheet without its texts: enough to filter, order and list it. */
export const sheetSummarySchema = v.object({
  ...v.omit(sheetSchema, ['translations', 'status', 'contact', 'source', 'templateId']).entries,
  titles: namesSchema,
  /** The towns or departments that a local sheet serves; null for a national sheet. */
  areaName: v.nullable(v.string()),
});

/** The filters that a sheet fails; empty when it fits. */
const failedFiltersSchema = v.array(v.picklist(FILTER_NAMES));

export const sheetListItemSchema = v.object({
  ...v.pick(sheetSummarySchema, ['id', 'type', 'scope', 'themeId', 'updatedAt', 'areaName'])
    .entries,
  title: v.string(),
  /** The language of `title`: the requested one, or French as a fallback. */
  lang: languageSchema,
  frenchTitle: v.string(),
  organiser: v.nullable(v.string()),
  distanceKm: v.nullable(v.number()),
  isDistanceEstimated: v.boolean(),
  /** Set when the list ignores the filters. */
  failedFilters: v.optional(failedFiltersSchema),
});

export const sheetListSchema = v.object({
  items: v.array(sheetListItemSchema),
  counts: v.object({ city: v.number(), department: v.number(), national: v.number() }),
  /** The number of candidate sheets that the filters leave out. */
  hidden: v.number(),
  /** The name of the department that `city` or `dept` selects. */
  departmentName: v.nullable(v.string()),
});

/** Sorted, non-overlapping, whole-word ranges in UTF-16 code units; `end` is exclusive. */
const textRangesSchema = v.array(v.object({ start: v.number(), end: v.number() }));

export const searchItemSchema = v.object({
  ...sheetListItemSchema.entries,
  /** A short plain-text passage of the summary or body. */
  excerpt: v.string(),
  excerptLang: languageSchema,
  matches: v.object({
    title: textRangesSchema,
    frenchTitle: textRangesSchema,
    excerpt: textRangesSchema,
  }),
  failedFilters: failedFiltersSchema,
});

export const searchResultSchema = v.object({
  items: v.array(searchItemSchema),
  /** The glossary terms that the query names. */
  terms: v.array(termSchema),
});

/** `GET /sheet-batch?ids=`. Each requested id is in exactly one of the two lists. */
export const sheetBatchSchema = v.object({
  items: v.array(sheetSchema),
  unavailableIds: v.array(v.string()),
});

/** `GET /guide?dept=`: the offline guide, except for the sheets' texts. */
export const guideSchema = v.object({
  departmentCode: v.nullable(v.string()),
  departmentName: v.nullable(v.string()),
  themes: v.array(themeSchema),
  needs: v.array(needSchema),
  terms: v.array(termSchema),
  pages: v.array(pageSchema),
  /** Every commune and arrondissement of the department. */
  cities: v.array(citySchema),
  /**
   * The national sheets and every sheet that a town of the department can match.
   * `revision` changes whenever the response to `GET /sheets/:id` does.
   */
  sheets: v.array(v.object({ ...sheetSummarySchema.entries, revision: v.string() })),
  /** Published sheets per need id in all of France, so that `hidden` is the same offline. */
  sheetCountByNeed: v.record(v.string(), v.number()),
});

export type SheetSummary = v.InferOutput<typeof sheetSummarySchema>;
export type SheetListItem = v.InferOutput<typeof sheetListItemSchema>;
export type SheetList = v.InferOutput<typeof sheetListSchema>;
export type TextRange = v.InferOutput<typeof textRangesSchema>[number];
export type SearchItem = v.InferOutput<typeof searchItemSchema>;
export type SearchResult = v.InferOutput<typeof searchResultSchema>;
export type SheetBatch = v.InferOutput<typeof sheetBatchSchema>;
export type Guide = v.InferOutput<typeof guideSchema>;

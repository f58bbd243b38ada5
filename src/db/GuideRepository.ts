import * as v from 'valibot';
import { type Guide, guideSchema } from '../../domain/api';
import { type Sheet, sheetSchema } from '../../domain/content';
import { splitIntoChunks } from '../utils/chunks';
import type { CacheEntry, ContentCache } from './ContentCache';
import {
  type DeviceStorage,
  encodeEntry,
  type StorageEntries,
  type StorageKey,
} from './DeviceStorage';

const GUIDE_PREFIX = 'guide:';
const SHEET_PREFIX = `${GUIDE_PREFIX}sheet:`;
/** Keeps each value far below the 2 MB that Android can read back. */
const SUMMARIES_PER_PART = 200;

const guideStatusSchema = v.object({
  departmentCode: v.nullable(v.string()),
  departmentName: v.nullable(v.string()),
  sheetCount: v.number(),
  byteCount: v.number(),
  /** Milliseconds since the epoch. */
  fetchedAt: v.number(),
});

export type GuideStatus = v.InferOutput<typeof guideStatusSchema>;

export interface SheetRevision {
  id: string;
  revision: string;
}

const STATUS_KEY: StorageKey<GuideStatus> = {
  name: `${GUIDE_PREFIX}status`,
  schema: guideStatusSchema,
};
const CATALOGUE_KEY: StorageKey<Omit<Guide, 'sheets'>> = {
  name: `${GUIDE_PREFIX}catalogue`,
  schema: v.omit(guideSchema, ['sheets']),
};

function getSummaryPartKey(partIndex: number): StorageKey<Guide['sheets']> {
  return { name: `${GUIDE_PREFIX}summaries:${partIndex}`, schema: guideSchema.entries.sheets };
}

function getSheetKey({ id, revision }: SheetRevision): StorageKey<Sheet> {
  return { name: `${SHEET_PREFIX}${id}:${revision}`, schema: sheetSchema };
}

/**
 * The offline guide. Sheets are stored under their revision, so a download never overwrites what
 * the previous copy refers to; `commitGuide` then switches copies in one write.
 */
export class GuideRepository {
  private loadedGuide: Promise<CacheEntry<Guide> | undefined> | undefined;

  constructor(
    private readonly storage: DeviceStorage,
    private readonly cache: ContentCache,
  ) {}

  readStatus(): Promise<GuideStatus | undefined> {
    return this.storage.readValue(STATUS_KEY);
  }

  readGuide(): Promise<CacheEntry<Guide> | undefined> {
    this.loadedGuide ??= this.loadGuide();
    return this.loadedGuide;
  }

  async readSheet(sheetId: string): Promise<CacheEntry<Sheet> | undefined> {
    const guide = await this.readGuide();
    const summary = guide?.payload.sheets.find(({ id }) => id === sheetId);
    const payload = summary && (await this.readSheetRevision(summary));
    return guide && payload && { payload, fetchedAt: guide.fetchedAt };
  }

  readSheetRevision(sheetRevision: SheetRevision): Promise<Sheet | undefined> {
    return this.storage.readValue(getSheetKey(sheetRevision));
  }

  writeSheetRevision(sheetRevision: SheetRevision, sheet: Sheet): Promise<void> {
    return this.writeOrRollBack(encodeEntry(getSheetKey(sheetRevision), sheet));
  }

  /** Makes `guide`, whose sheets are already written, the current copy, and drops the rest. */
  async commitGuide(guide: Guide, status: GuideStatus): Promise<void> {
    const { sheets, ...catalogue } = guide;
    const entries: StorageEntries = Object.assign(
      encodeEntry(CATALOGUE_KEY, catalogue),
      ...splitIntoChunks(sheets, SUMMARIES_PER_PART).map((part, partIndex) =>
        encodeEntry(getSummaryPartKey(partIndex), part),
      ),
      encodeEntry(STATUS_KEY, status),
    );
    await this.writeOrRollBack(entries);
    this.loadedGuide = Promise.resolve({ payload: guide, fetchedAt: status.fetchedAt });

    const usedNames = new Set([
      ...Object.keys(entries),
      ...sheets.map(sheet => getSheetKey(sheet).name),
    ]);
    const storedNames = await this.storage.listKeyNames(GUIDE_PREFIX);
    await this.storage.removeKeys(storedNames.filter(name => !usedNames.has(name)));
  }

  async removeGuide(): Promise<void> {
    await this.storage.removeKeys(await this.storage.listKeyNames(GUIDE_PREFIX));
    this.loadedGuide = undefined;
  }

  /** A download that does not fit is discarded, or it would leave no room for the user's data. */
  private async writeOrRollBack(entries: StorageEntries): Promise<void> {
    try {
      await this.cache.writeWithEviction(entries);
    } catch (error) {
      const committedSheets = (await this.readGuide())?.payload.sheets ?? [];
      const committedNames = new Set(committedSheets.map(sheet => getSheetKey(sheet).name));
      const storedNames = await this.storage.listKeyNames(SHEET_PREFIX);
      await this.storage.removeKeys(storedNames.filter(name => !committedNames.has(name)));
      throw error;
    }
  }

  private async loadGuide(): Promise<CacheEntry<Guide> | undefined> {
    const status = await this.readStatus();
    const catalogue = status && (await this.storage.readValue(CATALOGUE_KEY));
    if (!status || !catalogue) return undefined;
    const sheets: Guide['sheets'] = [];
    for (let partIndex = 0; sheets.length < status.sheetCount; partIndex++) {
      const part = await this.storage.readValue(getSummaryPartKey(partIndex));
      // With a part missing, lists would be incomplete without saying so.
      if (!part) return undefined;
      sheets.push(...part);
    }
    return { payload: { ...catalogue, sheets }, fetchedAt: status.fetchedAt };
  }
}

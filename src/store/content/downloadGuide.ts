import type { Guide } from '../../../domain/api';
import type { DeviceDatabase } from '../../db/DeviceDatabase';
import type { GuideStatus } from '../../db/GuideRepository';
import type { ContentApi } from '../../services/ContentApi';
import { splitIntoChunks } from '../../utils/chunks';

/** Small enough to arrive within the request timeout on a slow link. */
const DOWNLOAD_BATCH_SIZE = 20;

export class GuideRequestError extends Error {}

/** Distinguishes a failed request from a failed write, which need different messages. */
function throwRequestError(cause: unknown): never {
  throw new GuideRequestError(`Guide request failed: ${String(cause)}`);
}

function countBytes(value: object): number {
  return new TextEncoder().encode(JSON.stringify(value)).length;
}

/**
 * Saves the guide of `departmentCode`. Only the sheets that the device lacks are fetched, so an
 * interrupted download resumes, and the previous copy stays whole until this one is complete.
 */
export async function downloadGuide(
  api: ContentApi,
  { guide: repository }: DeviceDatabase,
  departmentCode: string | undefined,
  onProgress: (fraction: number) => void,
): Promise<GuideStatus> {
  const guide = await api.getGuide(departmentCode).catch(throwRequestError);
  // Taken now, so that a slow download does not supersede responses that arrive meanwhile.
  const fetchedAt = Date.now();
  const byteCountById = new Map<string, number>();
  for (const summary of guide.sheets) {
    const storedSheet = await repository.readSheetRevision(summary);
    if (storedSheet) byteCountById.set(summary.id, countBytes(storedSheet));
  }

  const missingSummaries = guide.sheets.filter(({ id }) => !byteCountById.has(id));
  for (const summaries of splitIntoChunks(missingSummaries, DOWNLOAD_BATCH_SIZE)) {
    onProgress(byteCountById.size / guide.sheets.length);
    const batch = await api.getSheetBatch(summaries.map(({ id }) => id)).catch(throwRequestError);
    for (const summary of summaries) {
      // A sheet is absent from the batch when it was withdrawn during the download.
      const sheet = batch.items.find(({ id }) => id === summary.id);
      if (!sheet) continue;
      await repository.writeSheetRevision(summary, sheet);
      byteCountById.set(summary.id, countBytes(sheet));
    }
  }

  const savedGuide: Guide = {
    ...guide,
    sheets: guide.sheets.filter(({ id }) => byteCountById.has(id)),
  };
  const status: GuideStatus = {
    departmentCode: guide.departmentCode,
    departmentName: guide.departmentName,
    sheetCount: savedGuide.sheets.length,
    byteCount: [...byteCountById.values()].reduce(
      (sum, count) => sum + count,
      countBytes(savedGuide),
    ),
    fetchedAt,
  };
  await repository.commitGuide(savedGuide, status);
  return status;
}

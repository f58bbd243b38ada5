import { useEffect, useEffectEvent } from 'react';
import { useRecoilState, useRecoilValue, useSetRecoilState } from 'recoil';
import { getDepartmentCode } from '../../domain/cityCodes';
import type { GuideStatus } from '../db/GuideRepository';
import { useAppContext } from './appContext';
import { foregroundCountAtom, guideProgressAtom, guideStatusAtom } from './atoms';
import { hasExpired } from './content/ContentLoader';
import { downloadGuide, GuideRequestError } from './content/downloadGuide';
import { SHEET_MAX_AGE_MS } from './content/resources';
import { listDroppedIds, listSavedSheets } from './content/savedSheets';
import { useRefreshSheets } from './favourites';
import { useReportSaveFailure, useSetToast } from './toast';

/** How often a stale guide is retried while the app stays in the foreground. */
const RETRY_INTERVAL_MS = 5 * 60_000;

export interface OfflineGuide {
  status: GuideStatus | undefined;
  /** Whether the saved guide has the department of the city in question. */
  coversCity: boolean;
  /** From 0 to 1 during a download. */
  progress: number | undefined;
  saveGuide: () => void;
  removeGuide: () => void;
}

function useDownloadGuide(): (departmentCode: string | null | undefined) => Promise<void> {
  const { services, database, usage } = useAppContext();
  const setStatus = useSetRecoilState(guideStatusAtom);
  const [progress, setProgress] = useRecoilState(guideProgressAtom);
  const refreshSheets = useRefreshSheets();
  return async departmentCode => {
    if (progress !== undefined) return;
    setProgress(0);
    try {
      const { contentApi } = services;
      const previousSheets = await listSavedSheets(database);
      setStatus(
        await downloadGuide(contentApi, database, departmentCode ?? undefined, setProgress),
      );
      usage.trackEvent({ name: 'guide_saved' });
      // A dropped sheet may have moved, so only the API's response can mark it as withdrawn. After a
      // failure, its other copies are checked when they expire.
      await refreshSheets(await listDroppedIds(database, previousSheets)).catch(() => undefined);
    } finally {
      setProgress(undefined);
    }
  };
}

export function useOfflineGuide(cityCode: string | undefined): OfflineGuide {
  const { database } = useAppContext();
  const [status, setStatus] = useRecoilState(guideStatusAtom);
  const progress = useRecoilValue(guideProgressAtom);
  const download = useDownloadGuide();
  const setToast = useSetToast();
  const reportSaveFailure = useReportSaveFailure();
  const departmentCode = cityCode ? getDepartmentCode(cityCode) : status?.departmentCode;

  function reportDownloadFailure(error: unknown): void {
    if (error instanceof GuideRequestError) setToast({ messageKey: 'guide.failed' });
    else reportSaveFailure();
  }

  return {
    status,
    progress,
    coversCity: status !== undefined && status.departmentCode === departmentCode,
    saveGuide: () => download(departmentCode).catch(reportDownloadFailure),
    removeGuide: () =>
      database.guide.removeGuide().then(() => setStatus(undefined), reportSaveFailure),
  };
}

export function useGuideAutoRefresh(): void {
  const status = useRecoilValue(guideStatusAtom);
  const foregroundCount = useRecoilValue(foregroundCountAtom);
  const download = useDownloadGuide();
  const refreshIfStale = useEffectEvent(() => {
    if (!status || !hasExpired(status.fetchedAt, SHEET_MAX_AGE_MS)) return;
    // A failure is silent: the saved copy still works, and the next check tries again.
    download(status.departmentCode).catch(() => undefined);
  });
  useEffect(() => {
    refreshIfStale();
    const timer = setInterval(() => refreshIfStale(), RETRY_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [foregroundCount]);
}

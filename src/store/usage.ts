import type { UsageEvent } from '../../domain/events';
import { useAppContext } from './appContext';
import { useUpdateProfile } from './profile';
import { useReportSaveFailure } from './toast';

/** The returned function does nothing while consent is off. */
export function useTrackEvent(): (event: UsageEvent) => void {
  return useAppContext().usage.trackEvent;
}

export function useSetConsent(): (analyticsConsent: boolean) => void {
  const { usage } = useAppContext();
  const updateProfile = useUpdateProfile();
  const reportSaveFailure = useReportSaveFailure();
  return analyticsConsent => {
    updateProfile({ analyticsConsent });
    if (analyticsConsent) usage.startTracking();
    else usage.stopTracking().catch(reportSaveFailure);
  };
}

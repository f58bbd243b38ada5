import { useCallback } from 'react';
import { useRecoilValue, useSetRecoilState } from 'recoil';
import type { Profile } from '../db/records';
import { useAppContext } from './appContext';
import { profileAtom } from './atoms';
import { useReportSaveFailure } from './toast';

export function useProfile(): Profile {
  return useRecoilValue(profileAtom);
}

export function useUpdateProfile(): (changes: Partial<Profile>) => void {
  const setProfile = useSetRecoilState(profileAtom);
  return useCallback(changes => setProfile(profile => ({ ...profile, ...changes })), [setProfile]);
}

/** "Clear all": erases everything on the device, then restarts at onboarding. */
export function useClearAll(): () => Promise<void> {
  const { database, usage, restartApp } = useAppContext();
  const reportSaveFailure = useReportSaveFailure();
  return async () => {
    try {
      await database.eraseAll();
      await usage.stopTracking();
      restartApp();
    } catch {
      reportSaveFailure();
    }
  };
}

import { useEffect, useRef } from 'react';
import { AppState } from 'react-native';
import { useRecoilValue, useSetRecoilState } from 'recoil';
import type { StorageKey } from '../db/DeviceStorage';
import { MEETING_KEY, PROFILE_KEY } from '../db/records';
import { useAppContext } from './appContext';
import { foregroundCountAtom, meetingAtom, profileAtom } from './atoms';
import { useLoadFavourites } from './favourites';
import { useMeetingExpiry } from './meeting';
import { useGuideAutoRefresh } from './offlineGuide';
import { useReportSaveFailure, useToastTimeout } from './toast';

/** Writes `value` to the device each time it changes, but not on mount. */
function usePersistRecord<Value>(key: StorageKey<Value>, value: Value | undefined): void {
  const { database } = useAppContext();
  const reportSaveFailure = useReportSaveFailure();
  const lastValue = useRef(value);
  useEffect(() => {
    if (value === lastValue.current) return;
    lastValue.current = value;
    database.writeRecord(key, value).catch(reportSaveFailure);
  }, [database, key, value, reportSaveFailure]);
}

function useForegroundCounter(): void {
  const setForegroundCount = useSetRecoilState(foregroundCountAtom);
  useEffect(() => {
    const subscription = AppState.addEventListener('change', state => {
      if (state === 'active') setForegroundCount(count => count + 1);
    });
    return () => subscription.remove();
  }, [setForegroundCount]);
}

/** Renders nothing. Runs the effects that last as long as the app, outside the screens' tree. */
export function BackgroundTasks(): null {
  usePersistRecord(PROFILE_KEY, useRecoilValue(profileAtom));
  usePersistRecord(MEETING_KEY, useRecoilValue(meetingAtom));
  useForegroundCounter();
  useLoadFavourites();
  useMeetingExpiry();
  useGuideAutoRefresh();
  useToastTimeout();
  return null;
}

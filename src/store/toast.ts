import { useCallback, useEffect } from 'react';
import { useRecoilState, useRecoilValue, useSetRecoilState } from 'recoil';
import { useAppContext } from './appContext';
import { type Toast, toastAtom } from './atoms';

/** Long enough for someone who reads slowly. */
const TOAST_DURATION_MS = 12_000;

export function useToast(): Toast | undefined {
  return useRecoilValue(toastAtom);
}

/** Passing undefined dismisses the current toast. */
export function useSetToast(): (toast: Toast | undefined) => void {
  return useSetRecoilState(toastAtom);
}

export function useToastTimeout(): void {
  const [toast, setToast] = useRecoilState(toastAtom);
  useEffect(() => {
    if (!toast) return undefined;
    const timer = setTimeout(() => setToast(undefined), TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast, setToast]);
}

export function useReportSaveFailure(): () => void {
  const { usage } = useAppContext();
  const setToast = useSetToast();
  return useCallback(() => {
    setToast({ messageKey: 'status.saveFailed' });
    usage.trackEvent({ name: 'save_failed' });
  }, [setToast, usage]);
}

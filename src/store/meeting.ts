import { useCallback, useEffect, useLayoutEffect, useRef } from 'react';
import { useRecoilState, useRecoilValue, useSetRecoilState } from 'recoil';
import type { Meeting } from '../db/records';
import type { Audience } from '../utils/audience';
import { foregroundCountAtom, meetingAtom } from './atoms';
import { useSetToast } from './toast';
import { useTrackEvent } from './usage';

export type { Meeting };

const MEETING_IDLE_TIMEOUT_MS = 4 * 3_600_000;
/** Activity is recorded, and expiry checked, at this resolution. */
const ACTIVITY_INTERVAL_MS = 60_000;

/** Absolute, so that a clock that was set back cannot keep a meeting open. */
function getIdleDurationMs(meeting: Meeting): number {
  return Math.abs(Date.now() - meeting.lastActiveAt);
}

function dropIfExpired(meeting: Meeting | undefined): Meeting | undefined {
  return meeting && getIdleDurationMs(meeting) < MEETING_IDLE_TIMEOUT_MS ? meeting : undefined;
}

export function useMeeting(): Meeting | undefined {
  return useRecoilValue(meetingAtom);
}

export function useStartMeeting(): (audience: Audience) => void {
  const setMeeting = useSetRecoilState(meetingAtom);
  const setToast = useSetToast();
  const trackEvent = useTrackEvent();
  return audience => {
    setMeeting({ ...audience, handout: [], startedAt: Date.now(), lastActiveAt: Date.now() });
    // An "Undo" left from the previous meeting would replace this one.
    setToast(undefined);
    trackEvent({ name: 'meeting_started' });
  };
}

/** Ends the meeting and offers to undo that; `onUndo` runs after the meeting is restored. */
export function useEndMeeting(): (onUndo?: () => void) => void {
  const [meeting, setMeeting] = useRecoilState(meetingAtom);
  const setToast = useSetToast();
  return onUndo => {
    setMeeting(undefined);
    setToast({
      messageKey: 'meeting.ended',
      undo: () => {
        setMeeting(meeting);
        onUndo?.();
      },
    });
  };
}

export function useRecordMeetingActivity(): () => void {
  const setMeeting = useSetRecoilState(meetingAtom);
  return useCallback(() => {
    setMeeting(meeting => {
      if (!meeting || getIdleDurationMs(meeting) < ACTIVITY_INTERVAL_MS) return meeting;
      return dropIfExpired(meeting) && { ...meeting, lastActiveAt: Date.now() };
    });
  }, [setMeeting]);
}

export function useMeetingExpiry(): void {
  const [meeting, setMeeting] = useRecoilState(meetingAtom);
  const foregroundCount = useRecoilValue(foregroundCountAtom);
  const isActive = meeting !== undefined;
  // A layout effect, so that a meeting that expired while the app was closed is never painted.
  useLayoutEffect(() => {
    if (!isActive) return undefined;
    setMeeting(dropIfExpired);
    const timer = setInterval(() => setMeeting(dropIfExpired), ACTIVITY_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [isActive, foregroundCount, setMeeting]);
}

/** Calls `onExpiry` when a meeting ends by itself, and not when the user ends it. */
export function useMeetingExpiryListener(onExpiry: () => void): void {
  const meeting = useMeeting();
  const previousMeeting = useRef(meeting);
  useEffect(() => {
    const endedMeeting = meeting ? undefined : previousMeeting.current;
    previousMeeting.current = meeting;
    if (endedMeeting && !dropIfExpired(endedMeeting)) onExpiry();
  }, [meeting, onExpiry]);
}

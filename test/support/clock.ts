import { act } from '@testing-library/react-native';

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;

/** Advances the fake clock, and runs every promise, effect and render that follows. */
export async function advanceTime(durationMs: number) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Takes 1 ms, so that successive actions have distinct timestamps. */
export function flushUpdates() {
  return advanceTime(1);
}

/** Changes the date without running timers, as happens while the app is suspended. */
export function shiftClock(durationMs: number) {
  jest.setSystemTime(Date.now() + durationMs);
}

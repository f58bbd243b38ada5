import { EventEmitter } from 'node:events';
import { act } from '@testing-library/react-native';
import { AppState, type AppStateStatus, Linking, View } from 'react-native';
import { flushUpdates, shiftClock } from './clock';

const systemEvents = new EventEmitter().setMaxListeners(0);

function addEventListener(eventName, listener) {
  systemEvents.on(eventName, listener);
  return { remove: () => systemEvents.off(eventName, listener) };
}

/** Completes the mocks of React Native's Jest preset, which emit no event and have no layout. */
export function installSystemMocks() {
  jest.mocked(AppState.addEventListener).mockImplementation(addEventListener);
  jest.mocked(Linking.addEventListener).mockImplementation(addEventListener);
  jest.mocked(Linking.getInitialURL).mockResolvedValue(null);
  jest.mocked(Linking.openURL).mockResolvedValue(undefined);
  View.prototype.getBoundingClientRect = () => ({ top: 0, height: 0 });
}

async function emitSystemEvent(eventName: string, payload: unknown) {
  await act(async () => systemEvents.emit(eventName, payload));
  await flushUpdates();
}

export function changeAppState(state: AppStateStatus) {
  return emitSystemEvent('change', state);
}

export function receiveLink(url: string) {
  return emitSystemEvent('url', { url });
}

/** Sends the app to the background, and brings it back `durationMs` later. */
export async function suspendApp(durationMs: number) {
  await changeAppState('background');
  shiftClock(durationMs);
  await changeAppState('active');
}

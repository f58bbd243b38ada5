import { setImmediate } from 'node:timers/promises';

const SLICE_MS = 5;

let sliceEnd = 0;

/** Awaited between the steps of a long computation. */
export type Pause = () => Promise<void> | void;

/** A `Pause` that lets the event loop answer requests every few milliseconds. */
export async function yieldWhenDue(): Promise<void> {
  if (performance.now() < sliceEnd) return;
  await setImmediate();
  sliceEnd = performance.now() + SLICE_MS;
}

import { setImmediate } from 'node:timers/promises';

const SLICE_MS = 5;

let sliceEnd = 0;

/** Await this in a long loop: every few milliseconds it lets the event loop answer requests. */
export async function yieldWhenDue(): Promise<void> {
  if (performance.now() < sliceEnd) return;
  await setImmediate();
  sliceEnd = performance.now() + SLICE_MS;
}

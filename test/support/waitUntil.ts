import { setImmediate } from 'node:timers/promises';

const TIMEOUT_MS = 20_000;

/** Waits for real I/O, without using a timer that Jest can fake. */
export async function waitUntil(isMet: () => unknown): Promise<void> {
  const deadlineMs = process.uptime() * 1000 + TIMEOUT_MS;
  while (!isMet()) {
    if (process.uptime() * 1000 > deadlineMs) {
      throw new Error(`Not met within ${TIMEOUT_MS} ms: ${isMet}`);
    }
    await setImmediate();
  }
}

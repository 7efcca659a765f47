import { computeRetryDelayMs } from '../../../src/core/feed/backoff';
import { HttpStatusError } from '../../../src/core/feed/httpRequest';

const NOW_MS = Date.UTC(2027, 0, 9, 19);

it.each([
  [1, 1000],
  [2, 2000],
  [3, 4000],
  [4, 8000],
  [2000, 8000],
])('after %i failures waits up to %i ms, less jitter', (failureCount, maxDelayMs) => {
  const delayMs = computeRetryDelayMs(failureCount, new Error(), NOW_MS);

  expect(delayMs).toBeGreaterThanOrEqual(maxDelayMs * 0.8);
  expect(delayMs).toBeLessThanOrEqual(maxDelayMs);
});

it.each([
  ['30', 30_000],
  ['Sat, 09 Jan 2027 19:01:00 GMT', 60_000],
  ['86400', 300_000],
])('waits for Retry-After: %s, up to five minutes', (retryAfter, expectedMs) => {
  expect(computeRetryDelayMs(1, new HttpStatusError(429, retryAfter), NOW_MS)).toBe(expectedMs);
});

it('ignores a Retry-After that is neither seconds nor a date', () => {
  expect(computeRetryDelayMs(1, new HttpStatusError(429, 'soon'), NOW_MS)).toBeLessThanOrEqual(
    1000,
  );
});

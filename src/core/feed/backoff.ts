import { HttpStatusError } from './httpRequest';

const FIRST_DELAY_MS = 1000;
const MAX_DELAY_MS = 8000;
const JITTER_RATIO = 0.2;
const MAX_RETRY_AFTER_MS = 300_000;

/** Retry-After holds either seconds or an HTTP date. Returns 0 when it holds neither. */
function parseRetryAfterMs(retryAfter: string, wallTimeMs: number): number {
  const delayMs = /^\d+$/.test(retryAfter)
    ? Number(retryAfter) * 1000
    : Date.parse(retryAfter) - wallTimeMs;
  return Number.isNaN(delayMs) ? 0 : Math.min(delayMs, MAX_RETRY_AFTER_MS);
}

/** 1, 2, 4, then 8 s less up to 20% jitter, or the reply's Retry-After when that is longer. */
export function computeRetryDelayMs(
  failureCount: number,
  error: unknown,
  wallTimeMs: number,
): number {
  const backoffMs = Math.min(FIRST_DELAY_MS * 2 ** (failureCount - 1), MAX_DELAY_MS);
  const retryAfter = error instanceof HttpStatusError ? error.retryAfter : null;
  return Math.max(
    backoffMs * (1 - JITTER_RATIO * Math.random()),
    retryAfter === null ? 0 : parseRetryAfterMs(retryAfter, wallTimeMs),
  );
}

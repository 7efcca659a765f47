import type { Clock } from '../device/Clock';

const REQUEST_TIMEOUT_MS = 15_000;
const MAX_REPLY_BYTES = 5_000_000;

export class HttpStatusError extends Error {
  constructor(
    status: number,
    readonly retryAfter: string | null,
  ) {
    super(`The timing feed replied with status ${status}`);
  }
}

export interface PendingRequest {
  body: Promise<string>;
  abort(): void;
}

/**
 * Sends a GET request. Uses XMLHttpRequest because React Native's fetch settles through
 * setTimeout, which Android suspends in the background, and cannot stop at a size limit.
 */
export function sendGetRequest(url: string, clock: Clock): PendingRequest {
  const request = new XMLHttpRequest();
  const body = new Promise<string>((resolve, reject) => {
    const cancelTimeout = clock.startTimer(REQUEST_TIMEOUT_MS, () =>
      abortWithError(`No reply from the timing feed within ${REQUEST_TIMEOUT_MS} ms`),
    );

    function abortWithError(message: string): void {
      reject(new Error(message));
      request.abort();
    }

    request.addEventListener('progress', ({ loaded, total }) => {
      // On Android `loaded` does not advance, and `total` is -1 for a chunked or compressed reply.
      const textLength = request.responseText?.length ?? 0;
      if (Math.max(loaded, total, textLength) > MAX_REPLY_BYTES) {
        abortWithError(`The timing feed's reply exceeds ${MAX_REPLY_BYTES} bytes`);
      }
    });
    request.addEventListener('load', () => {
      if (request.status === 200) {
        resolve(request.responseText);
      } else {
        reject(new HttpStatusError(request.status, request.getResponseHeader('Retry-After')));
      }
    });
    request.addEventListener('loadend', () => {
      cancelTimeout();
      // Has no effect after 'load', which has settled the promise.
      reject(new Error('The connection to the timing feed failed'));
    });
    request.open('GET', url);
    request.withCredentials = false;
    request.setRequestHeader('Cache-Control', 'no-store');
    request.send();
  });
  return { body, abort: () => request.abort() };
}

import { useEffect, useReducer } from 'react';

import { useIsScreenActive } from '../../../hooks/useIsScreenActive';
import { useRuntime } from '../../../hooks/useRuntime';

/** Half of the displayed resolution, so that the running timer skips no tenth. */
const TICK_MS = 50;

/**
 * Returns `compute(feed time)`, and renders the caller again only when that result changes.
 * `compute` needs a stable identity.
 */
export function useFeedTimeValue<Value>(compute: (feedTimeMs: number) => Value): Value {
  const { getFeedTimeMs } = useRuntime().recorder;
  const isActive = useIsScreenActive();
  const value = compute(getFeedTimeMs());
  const [, forceRender] = useReducer((renderCount: number) => renderCount + 1, 0);

  useEffect(() => {
    if (!isActive) {
      return undefined;
    }
    const interval = setInterval(() => {
      if (compute(getFeedTimeMs()) !== value) {
        forceRender();
      }
    }, TICK_MS);
    return () => clearInterval(interval);
  }, [compute, getFeedTimeMs, isActive, value]);

  return value;
}

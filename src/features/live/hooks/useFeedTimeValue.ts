import { useEffect, useState } from 'react';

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
  const [, setRenderedValue] = useState(value);

  useEffect(() => {
    if (!isActive) {
      return undefined;
    }
    const interval = setInterval(() => setRenderedValue(compute(getFeedTimeMs())), TICK_MS);
    return () => clearInterval(interval);
  }, [compute, getFeedTimeMs, isActive]);

  return value;
}

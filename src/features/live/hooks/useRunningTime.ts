import { useCallback } from 'react';

import { liveProgressAtom } from '../../../atoms/sessionAtoms';
import { formatRunningTime } from '../../../core/timing/format';
import { useAtomValueWhileActive } from '../../../hooks/useAtomValueWhileActive';
import { useFeedTimeValue } from './useFeedTimeValue';

/** The formatted time of the lap in progress; null without one. Changes ten times a second. */
export function useRunningTime(): string | null {
  const lapStartMs = useAtomValueWhileActive(liveProgressAtom)?.lapStartMs ?? null;
  return useFeedTimeValue(
    useCallback(
      (nowMs: number) =>
        lapStartMs === null ? null : formatRunningTime(Math.max(0, nowMs - lapStartMs)),
      [lapStartMs],
    ),
  );
}

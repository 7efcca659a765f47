import { formatDistanceStrict } from 'date-fns';
import { millisecondsInMinute } from 'date-fns/constants';
import { useAtomValue } from 'jotai';
import { useEffect, useReducer } from 'react';
import { useTranslation } from 'react-i18next';

import { lastWatchSyncAtom } from '../../../atoms/watchAtoms';
import { useRuntime } from '../../../hooks/useRuntime';

/** Returns `just now` or `2 minutes ago`, updated each minute; null before the first sync. */
export function useLastSyncText(): string | null {
  const { t } = useTranslation();
  const { clock } = useRuntime().services;
  const lastSyncAt = useAtomValue(lastWatchSyncAtom);
  const [tickCount, incrementTickCount] = useReducer((count: number) => count + 1, 0);

  useEffect(
    () =>
      lastSyncAt === null ? undefined : clock.startTimer(millisecondsInMinute, incrementTickCount),
    [clock, lastSyncAt, tickCount],
  );

  if (lastSyncAt === null) {
    return null;
  }
  const nowMs = clock.getWallTimeMs();
  return nowMs - lastSyncAt < millisecondsInMinute
    ? t('watch.justNow')
    : formatDistanceStrict(lastSyncAt, nowMs, { addSuffix: true, roundingMethod: 'floor' });
}

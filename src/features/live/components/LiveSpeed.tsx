import { useAtomValue } from 'jotai';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { feedStatusAtom, liveProgressAtom } from '../../../atoms/sessionAtoms';
import { Stat } from '../../../components/Stat';
import { formatSpeed } from '../../../core/timing/format';
import { LIVE_SPEED_MAX_AGE_MS } from '../../../core/timing/liveProgress';
import { useAtomValueWhileActive } from '../../../hooks/useAtomValueWhileActive';
import { useFeedTimeValue } from '../hooks/useFeedTimeValue';

export function LiveSpeed() {
  const { t } = useTranslation();
  const speed = useAtomValueWhileActive(liveProgressAtom)?.latestSpeed;
  const isOffline = useAtomValue(feedStatusAtom) === 'offline';
  const value = useFeedTimeValue(
    useCallback(
      (nowMs: number) =>
        speed && !isOffline && nowMs - speed.timestampMs < LIVE_SPEED_MAX_AGE_MS
          ? formatSpeed(speed.kmh)
          : null,
      [speed, isOffline],
    ),
  );
  return (
    <Stat
      testID="live-speed"
      label={t('live.speed')}
      value={value}
      unit={t('common.units.kmh')}
      size={36}
    />
  );
}

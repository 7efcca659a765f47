import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { hasMeaningfulSpeed } from '../../../components/lapLabels';
import { Stat, StatCard } from '../../../components/Stat';
import type { SqlExecutor } from '../../../core/device/Database';
import { selectLapHeartRates } from '../../../core/storage/heartRateTable';
import { formatSpeed } from '../../../core/timing/format';
import { useRideQuery } from '../../../hooks/useRideQuery';
import type { Lap } from '../../../models/Lap';

/** Reads again for each lap, since the ride may still be recording. */
function useAverageBpm(rideId: string, lapIndex: number): number | undefined {
  const result = useRideQuery(
    useCallback(
      async (sql: SqlExecutor) => (await selectLapHeartRates(sql, rideId)).get(lapIndex),
      [rideId, lapIndex],
    ),
  );
  return result.status === 'loaded' ? result.data : undefined;
}

export function LapStats({ rideId, lap }: { rideId: string; lap: Lap }) {
  const { t } = useTranslation();
  const bpm = useAverageBpm(rideId, lap.index);
  return (
    <StatCard>
      <Stat
        testID="lap-speed"
        label={t('laps.detail.speed')}
        value={hasMeaningfulSpeed(lap) ? formatSpeed(lap.avgKmh) : null}
        unit={t('common.units.kmh')}
      />
      <Stat
        testID="lap-lane"
        label={t(`common.laneName.${lap.lane}`)}
        value={String(Math.round(lap.distanceM))}
        unit={t('common.units.m')}
      />
      <Stat
        testID="lap-heart-rate"
        label={t('laps.detail.heartRate')}
        value={bpm === undefined ? null : String(bpm)}
        unit={t('common.units.bpm')}
      />
    </StatCard>
  );
}

import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { computeTheoreticalBestMs } from '../../core/analysis/sectionBests';
import { computeAverageKmh } from '../../core/analysis/sectionSpeeds';
import { formatLapTime, formatSpeed } from '../../core/timing/format';
import type { RideRecord } from '../../models/Ride';
import { Stat, StatCard } from '../Stat';

/** The ideal lap, and the average speed in the corners against that on the straights. */
export function TableSummary({ record }: { record: RideRecord }) {
  const { t } = useTranslation();
  const { theoreticalBestMs, cornerKmh, straightKmh } = useMemo(
    () => ({
      theoreticalBestMs: computeTheoreticalBestMs(record),
      cornerKmh: computeAverageKmh(record.laps, record.ride.layout, 'corner'),
      straightKmh: computeAverageKmh(record.laps, record.ride.layout, 'straight'),
    }),
    [record],
  );
  return (
    <StatCard>
      <Stat
        testID="theoretical-best"
        label={t('laps.table.idealLap')}
        value={theoreticalBestMs === null ? null : formatLapTime(theoreticalBestMs)}
        color="primary"
      />
      <Stat
        testID="corner-speed"
        label={t('laps.kind.corner')}
        value={cornerKmh === null ? null : formatSpeed(cornerKmh)}
        unit={t('common.units.kmh')}
      />
      <Stat
        testID="straight-speed"
        label={t('laps.kind.straight')}
        value={straightKmh === null ? null : formatSpeed(straightKmh)}
        unit={t('common.units.kmh')}
      />
    </StatCard>
  );
}

import { useTranslation } from 'react-i18next';

import { formatSpeedWithUnit } from '../../../components/unitLabels';
import type { GraphReadout } from '../../../core/rides/rideGraphs';
import { formatLapTime } from '../../../core/timing/format';
import { useDateFormat } from '../../../hooks/useDateFormat';

/** A field is null where the ride has no such value at the time. */
export interface ReadoutText {
  time: string;
  lap: string | null;
  speed: string | null;
  heartRate: string | null;
}

export function useReadoutText(readout: GraphReadout | null): ReadoutText | null {
  const { t } = useTranslation();
  const { formatTimeWithSeconds } = useDateFormat();
  if (!readout) {
    return null;
  }
  const { timeMs, lap, kmh, bpm } = readout;
  const lapResult =
    lap &&
    (lap.invalidReason
      ? t(`common.invalidReason.${lap.invalidReason}`)
      : formatLapTime(lap.durationMs));
  return {
    time: formatTimeWithSeconds(timeMs),
    lap: lap && `${t('common.lap', { index: lap.index })} · ${lapResult}`,
    speed: kmh === null ? null : formatSpeedWithUnit(kmh),
    heartRate: bpm === null ? null : t('rides.graphs.bpm', { bpm }),
  };
}

import { useTranslation } from 'react-i18next';

import { Notice } from '../../../components/Notice';
import { ScreenScroll } from '../../../components/Screen';
import { formatTimeWithUnit } from '../../../components/unitLabels';
import {
  computeLapDeltaMs,
  computeSectionResults,
  findLargestLoss,
  selectReferenceLap,
} from '../../../core/analysis/lapComparison';
import { findBestLap } from '../../../core/timing/laps';
import { orderSections } from '../../../core/timing/layout';
import type { Lap } from '../../../models/Lap';
import type { RideRecord } from '../../../models/Ride';
import { LapMap } from './LapMap';
import { LapNotices } from './LapNotices';
import { LapSections } from './LapSections';
import { LapStats } from './LapStats';

export function LapDetail({ record, lap }: { record: RideRecord; lap: Lap }) {
  const { t } = useTranslation();
  const { ride } = record;
  const bestLap = findBestLap(record.laps);
  const referenceLap = selectReferenceLap(lap, bestLap);
  const sections = orderSections(ride.layout, ride.finishLoopId);
  const results = computeSectionResults(sections, lap, referenceLap);
  const largestLoss = findLargestLoss(results);
  return (
    <ScreenScroll>
      <LapMap ride={ride} lap={lap} deltaMs={computeLapDeltaMs(lap, bestLap)} results={results} />
      <LapStats rideId={ride.id} lap={lap} />
      {largestLoss && (
        <Notice
          icon="timer-alert-outline"
          text={t('laps.detail.largestLoss', {
            section: largestLoss.section.name,
            time: formatTimeWithUnit(largestLoss.deltaMs),
          })}
        />
      )}
      <LapNotices record={record} lap={lap} referenceLap={referenceLap} />
      <LapSections results={results} lane={lap.lane} />
    </ScreenScroll>
  );
}

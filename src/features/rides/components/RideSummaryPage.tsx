import { useTranslation } from 'react-i18next';

import { Notice } from '../../../components/Notice';
import { SaveFailedNotice } from '../../../components/SaveFailedNotice';
import { ScreenScroll } from '../../../components/Screen';
import type { RideDetail } from '../../../core/rides/rideDetail';
import { AnnotationCard } from './AnnotationCard';
import { RideGraphsCard } from './RideGraphsCard';
import { RideSummaryCard } from './RideSummaryCard';

export function RideSummaryPage({ record, samples }: RideDetail) {
  const { t } = useTranslation();
  const { ride } = record;
  return (
    <ScreenScroll>
      {ride.needsBackfill && (
        <Notice icon="cloud-off-outline" text={t('rides.detail.incomplete')} />
      )}
      <RideSummaryCard record={record} />
      <RideGraphsCard record={record} samples={samples} />
      <AnnotationCard key={ride.id} ride={ride} />
      <SaveFailedNotice />
    </ScreenScroll>
  );
}

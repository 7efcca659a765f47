import {
  type NavigationProp,
  type StaticScreenProps,
  useNavigation,
} from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../../components/EmptyState';
import { IconAction } from '../../../components/IconAction';
import { QueryBoundary } from '../../../components/QueryBoundary';
import { Screen } from '../../../components/Screen';
import { useRideRecord } from '../../../hooks/useRideRecord';
import type { Lap } from '../../../models/Lap';
import type { RideRecord } from '../../../models/Ride';
import { LapDetail } from '../components/LapDetail';
import { LapMenu } from '../components/LapMenu';

/** The lap is identified by its `endMs`, since a late passing can shift its index. */
type LapDetailParams = { rideId: string; lapEndMs: number };

function LapActions({ record: { ride, laps }, lap }: { record: RideRecord; lap: Lap }) {
  const { t } = useTranslation();
  const navigation = useNavigation<NavigationProp<{ LapDetail: LapDetailParams }, 'LapDetail'>>();
  const previousLap = laps.find(({ index }) => index === lap.index - 1);
  const nextLap = laps.find(({ index }) => index === lap.index + 1);
  return (
    <>
      <IconAction
        icon="chevron-left"
        label={t('laps.detail.previous')}
        isDisabled={!previousLap}
        onPress={() => navigation.setParams({ lapEndMs: previousLap?.endMs })}
      />
      <IconAction
        icon="chevron-right"
        label={t('laps.detail.next')}
        isDisabled={!nextLap}
        onPress={() => navigation.setParams({ lapEndMs: nextLap?.endMs })}
      />
      <LapMenu rideId={ride.id} lap={lap} />
    </>
  );
}

export function LapDetailScreen({ route }: StaticScreenProps<LapDetailParams>) {
  const { rideId, lapEndMs } = route.params;
  const { t } = useTranslation();
  const result = useRideRecord(rideId);
  const record = result.status === 'loaded' ? result.data : null;
  const lap = record?.laps.find(({ endMs }) => endMs === lapEndMs);

  if (record && lap) {
    return (
      <Screen
        title={t('common.lap', { index: lap.index })}
        actions={<LapActions record={record} lap={lap} />}
      >
        <LapDetail record={record} lap={lap} />
      </Screen>
    );
  }
  return (
    <Screen title={t('laps.detail.title')}>
      <QueryBoundary result={result}>
        {() => (
          <EmptyState
            icon="timer-off-outline"
            title={t('laps.detail.notFound.title')}
            text={t('laps.detail.notFound.text')}
          />
        )}
      </QueryBoundary>
    </Screen>
  );
}

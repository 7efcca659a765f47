import type { StaticScreenProps } from '@react-navigation/native';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryBoundary } from '../../../components/QueryBoundary';
import { Screen } from '../../../components/Screen';
import type { SqlExecutor } from '../../../core/device/Database';
import { selectRideDetail } from '../../../core/rides/rideDetail';
import { useDateFormat } from '../../../hooks/useDateFormat';
import { useRideQuery } from '../../../hooks/useRideQuery';
import { DeleteRideAction } from '../components/DeleteRideAction';
import { ExportRideAction } from '../components/ExportRideAction';
import { MissingRide } from '../components/MissingRide';
import { RideDetailPages } from '../components/RideDetailPages';

export function RideDetailScreen({ route }: StaticScreenProps<{ rideId: string }>) {
  const { rideId } = route.params;
  const { t } = useTranslation();
  const { formatDay } = useDateFormat();
  const result = useRideQuery(
    useCallback((sql: SqlExecutor) => selectRideDetail(sql, rideId), [rideId]),
  );
  const record = result.status === 'loaded' ? result.data?.record : undefined;
  return (
    <Screen
      title={record ? formatDay(record.ride.startedAt) : t('rides.detail.title')}
      actions={
        record && (
          <>
            {record.laps.length > 0 && <ExportRideAction rideId={rideId} />}
            <DeleteRideAction record={record} />
          </>
        )
      }
    >
      <QueryBoundary result={result}>
        {(detail) => (detail ? <RideDetailPages {...detail} /> : <MissingRide />)}
      </QueryBoundary>
    </Screen>
  );
}

import { atom, useAtomValue } from 'jotai';
import { useCallback, useMemo } from 'react';

import { sessionRecordAtom } from '../atoms/sessionAtoms';
import type { SqlExecutor } from '../core/device/Database';
import { selectRideRecord } from '../core/storage/rideRecords';
import type { RideRecord } from '../models/Ride';
import { type QueryResult, useRideQuery } from './useRideQuery';

/** Follows one ride, active or saved. The data is null when the ride does not exist. */
export function useRideRecord(rideId: string): QueryResult<RideRecord | null> {
  const matchingRecordAtom = useMemo(
    () =>
      atom((get) => {
        const record = get(sessionRecordAtom);
        return record?.ride.id === rideId ? record : null;
      }),
    [rideId],
  );
  const sessionRecord = useAtomValue(matchingRecordAtom);
  const stored = useRideQuery(
    useCallback((sql: SqlExecutor) => selectRideRecord(sql, rideId), [rideId]),
  );
  return sessionRecord ? { status: 'loaded', data: sessionRecord } : stored;
}

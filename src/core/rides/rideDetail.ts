import type { HeartRateSample } from '../../models/HeartRateSample';
import type { RideRecord } from '../../models/Ride';
import type { SqlExecutor } from '../device/Database';
import { selectHeartRateSamples } from '../storage/heartRateTable';
import { selectRideRecord } from '../storage/rideRecords';

export interface RideDetail {
  record: RideRecord;
  samples: HeartRateSample[];
}

/** Returns null when the ride does not exist. */
export async function selectRideDetail(
  sql: SqlExecutor,
  rideId: string,
): Promise<RideDetail | null> {
  const record = await selectRideRecord(sql, rideId);
  return record && { record, samples: await selectHeartRateSamples(sql, rideId) };
}

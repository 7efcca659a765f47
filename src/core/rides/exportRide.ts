import type { AppRuntime } from '../runtime';
import { selectLapHeartRates } from '../storage/heartRateTable';
import { selectRideRecord } from '../storage/rideRecords';
import { createRideCsvFile } from './rideCsv';

/** Offers the ride as CSV through the share sheet, with its note as last typed. */
export async function exportRide(
  { rides, annotations, services }: AppRuntime,
  rideId: string,
): Promise<void> {
  const file = await rides.read(async (sql) => {
    const record = await selectRideRecord(sql, rideId);
    if (!record) {
      throw new Error(`No ride has rideId "${rideId}"`);
    }
    return createRideCsvFile(
      { ...record, ride: { ...record.ride, ...annotations.getUnsavedChanges(rideId) } },
      await selectLapHeartRates(sql, rideId),
      services.locale.getDecimalSeparator(),
    );
  });
  await services.files.shareTextFile(file);
}

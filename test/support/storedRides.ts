import type { HeadlessApp } from '../../dev/launchHeadlessApp';
import { selectHeartRateSamples } from '../../src/core/storage/heartRateTable';
import { selectRideRecord } from '../../src/core/storage/rideRecords';
import type { RideRecord } from '../../src/models/Ride';

/** Reads every ride from SQLite, oldest first. */
export function readStoredRides({ runtime }: HeadlessApp): Promise<RideRecord[]> {
  return runtime.rides.read(async (sql) => {
    const rows = await sql.execute<{ id: string }>('SELECT id FROM rides ORDER BY startedAt');
    const records = await Promise.all(rows.map(({ id }) => selectRideRecord(sql, id)));
    return records.filter((record) => record !== null);
  });
}

/** Reads the lap durations of every ride from SQLite. */
export async function readStoredLapDurations(app: HeadlessApp): Promise<number[][]> {
  return (await readStoredRides(app)).map(({ laps }) => laps.map((lap) => lap.durationMs));
}

export async function readRidesWithSamples(app: HeadlessApp) {
  const records = await readStoredRides(app);
  return app.runtime.rides.read((sql) =>
    Promise.all(
      records.map(async (record) => ({
        ...record,
        samples: await selectHeartRateSamples(sql, record.ride.id),
      })),
    ),
  );
}

export async function readLapCounts(app: HeadlessApp): Promise<number[]> {
  return (await readStoredRides(app)).map(({ laps }) => laps.length);
}

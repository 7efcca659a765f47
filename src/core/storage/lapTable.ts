import { group } from 'd3-array';

import type { Lap, SectionTime } from '../../models/Lap';
import type { SqlExecutor } from '../device/Database';
import { insertRows } from './sql';

type LapRow = Omit<Lap, 'isBest' | 'sections'> & { isBest: number };
type SectionTimeRow = SectionTime & { lapIndex: number };

export async function selectLaps(sql: SqlExecutor, rideId: string): Promise<Lap[]> {
  const lapRows = await sql.execute<LapRow>(
    `SELECT lapIndex AS "index", startMs, endMs, durationMs, lane, distanceM, avgKmh, isBest,
       invalidReason
     FROM laps WHERE rideId = ? ORDER BY lapIndex`,
    [rideId],
  );
  const sectionRows = await sql.execute<SectionTimeRow>(
    `SELECT lapIndex, sectionId, durationMs, distanceM, kmh
     FROM sectionTimes WHERE rideId = ? ORDER BY lapIndex, position`,
    [rideId],
  );
  const sectionRowsByLapIndex = group(sectionRows, (row) => row.lapIndex);
  return lapRows.map((row) => ({
    ...row,
    isBest: row.isBest === 1,
    sections: (sectionRowsByLapIndex.get(row.index) ?? []).map(
      ({ sectionId, durationMs, distanceM, kmh }) => ({ sectionId, durationMs, distanceM, kmh }),
    ),
  }));
}

/** Writes each lap that is not the same object as the stored lap with its index. */
export async function writeLaps(
  sql: SqlExecutor,
  rideId: string,
  storedLaps: Lap[],
  laps: Lap[],
): Promise<void> {
  const outdatedLaps = storedLaps.filter((lap) => lap !== laps[lap.index - 1]);
  const changedLaps = laps.filter((lap) => lap !== storedLaps[lap.index - 1]);
  if (outdatedLaps.length > 0) {
    await sql.execute(
      'DELETE FROM laps WHERE rideId = ? AND lapIndex IN (SELECT value FROM json_each(?))',
      [rideId, JSON.stringify(outdatedLaps.map((lap) => lap.index))],
    );
  }
  await insertRows(
    sql,
    `INSERT INTO laps (rideId, lapIndex, startMs, endMs, durationMs, lane, distanceM, avgKmh,
       isBest, invalidReason)`,
    changedLaps.map((lap) => [
      rideId,
      lap.index,
      lap.startMs,
      lap.endMs,
      lap.durationMs,
      lap.lane,
      lap.distanceM,
      lap.avgKmh,
      Number(lap.isBest),
      lap.invalidReason,
    ]),
  );
  await insertRows(
    sql,
    'INSERT INTO sectionTimes (rideId, lapIndex, position, sectionId, durationMs, distanceM, kmh)',
    changedLaps.flatMap((lap) =>
      lap.sections.map((time, position) => [
        rideId,
        lap.index,
        position,
        time.sectionId,
        time.durationMs,
        time.distanceM,
        time.kmh,
      ]),
    ),
  );
}

export interface LapReference {
  rideId: string;
  index: number;
  endMs: number;
  durationMs: number;
}

/** Returns the best valid lap with `fromMs <= endMs < toMs`, test rides left out. */
export async function selectBestLapBetween(
  sql: SqlExecutor,
  fromMs: number,
  toMs: number,
): Promise<LapReference | null> {
  const [row] = await sql.execute<LapReference>(
    `SELECT rideId, lapIndex AS "index", endMs, durationMs
     FROM laps JOIN rides ON rides.id = laps.rideId
     WHERE endMs >= ? AND endMs < ? AND invalidReason IS NULL AND NOT isTest
     ORDER BY durationMs / 10, endMs LIMIT 1`,
    [fromMs, toMs],
  );
  return row ?? null;
}

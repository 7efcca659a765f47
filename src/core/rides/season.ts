import { sum } from 'd3-array';
import { getYear, subMonths } from 'date-fns';

import type { SqlExecutor } from '../device/Database';
import { findFastest } from '../timing/laps';

const JULY_MONTH_INDEX = 6;
const SEASON_RIDE_CONDITION = `state = 'finished' AND NOT isTest`;

export interface RideBest {
  rideId: string;
  startedAt: number;
  durationMs: number;
}

/** July to June in local time, without test rides. */
export interface Season {
  startYear: number;
  rideCount: number;
  lapCount: number;
  distanceM: number;
  /** The best lap of each ride that has one, oldest first. */
  rideBests: RideBest[];
  seasonBest: RideBest | null;
}

interface SeasonRow {
  id: string;
  startedAt: number;
  lapCount: number;
  bestLapMs: number | null;
  distanceM: number;
}

/** Returns the season of the latest ride, so that last winter stays in view through the summer. */
export async function selectLatestSeason(sql: SqlExecutor): Promise<Season | null> {
  const [latestRide] = await sql.execute<{ startedAt: number }>(
    `SELECT startedAt FROM rides WHERE ${SEASON_RIDE_CONDITION} ORDER BY startedAt DESC LIMIT 1`,
  );
  if (!latestRide) {
    return null;
  }
  const startYear = getYear(subMonths(latestRide.startedAt, JULY_MONTH_INDEX));
  const rows = await sql.execute<SeasonRow>(
    `SELECT id, startedAt, lapCount, bestLapMs, distanceM FROM rides
     WHERE ${SEASON_RIDE_CONDITION} AND startedAt >= ? ORDER BY startedAt, id`,
    [new Date(startYear, JULY_MONTH_INDEX).getTime()],
  );
  const rideBests = rows.flatMap(({ id, startedAt, bestLapMs }) =>
    bestLapMs === null ? [] : [{ rideId: id, startedAt, durationMs: bestLapMs }],
  );
  return {
    startYear,
    rideCount: rows.length,
    lapCount: sum(rows, (row) => row.lapCount),
    distanceM: sum(rows, (row) => row.distanceM),
    rideBests,
    seasonBest: findFastest(rideBests) ?? null,
  };
}

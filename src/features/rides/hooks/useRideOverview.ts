import { useCallback, useState } from 'react';

import type { SqlExecutor } from '../../../core/device/Database';
import { selectLatestRides } from '../../../core/rides/rideList';
import { selectLatestSeason } from '../../../core/rides/season';
import { useRideQuery } from '../../../hooks/useRideQuery';

const PAGE_SIZE = 50;

/** Reads all loaded pages in one query, so that a change to a ride never duplicates or skips a row. */
export function useRideOverview() {
  const [limit, setLimit] = useState(PAGE_SIZE);
  const result = useRideQuery(
    useCallback(
      async (sql: SqlExecutor) => ({
        rides: await selectLatestRides(sql, limit),
        season: await selectLatestSeason(sql),
      }),
      [limit],
    ),
  );
  const loadedCount = result.status === 'loaded' ? result.data.rides.length : 0;

  function loadNextPage(): void {
    if (loadedCount === limit) {
      setLimit(limit + PAGE_SIZE);
    }
  }

  return { result, loadedCount, loadNextPage };
}

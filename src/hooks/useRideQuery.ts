import { useAtomValue } from 'jotai';
import { useCallback, useEffect, useState } from 'react';

import { savedRidesRevisionAtom } from '../atoms/runtimeAtoms';
import type { SqlExecutor } from '../core/device/Database';
import { useRuntime } from './useRuntime';

export type QueryResult<Data> =
  { status: 'loading' } | { status: 'failed'; retry(): void } | { status: 'loaded'; data: Data };

/**
 * Runs `query`, and runs it again when it or a saved ride changes. The previous data stays
 * available meanwhile. `query` needs a stable identity: a module function or `useCallback`.
 */
export function useRideQuery<Data>(query: (sql: SqlExecutor) => Promise<Data>): QueryResult<Data> {
  const { rides } = useRuntime();
  const revision = useAtomValue(savedRidesRevisionAtom);
  const [attemptCount, setAttemptCount] = useState(0);
  const [result, setResult] = useState<QueryResult<Data>>({ status: 'loading' });
  const retry = useCallback(() => setAttemptCount((count) => count + 1), []);

  useEffect(() => {
    let isCurrent = true;
    rides.read(query).then(
      (data) => isCurrent && setResult({ status: 'loaded', data }),
      () => isCurrent && setResult({ status: 'failed', retry }),
    );
    return () => {
      isCurrent = false;
    };
  }, [rides, query, revision, attemptCount, retry]);

  return result;
}

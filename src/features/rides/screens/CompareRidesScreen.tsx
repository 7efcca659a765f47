import type { StaticScreenProps } from '@react-navigation/native';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryBoundary } from '../../../components/QueryBoundary';
import { Screen, ScreenScroll } from '../../../components/Screen';
import type { SqlExecutor } from '../../../core/device/Database';
import { type Pair, selectComparison } from '../../../core/rides/rideComparison';
import { useRideQuery } from '../../../hooks/useRideQuery';
import { ComparisonHeader } from '../components/compare/ComparisonHeader';
import { ComparisonNotes } from '../components/compare/ComparisonNotes';
import { ComparisonTables } from '../components/compare/ComparisonTables';
import { FastestLapsCard } from '../components/compare/FastestLapsCard';
import { MissingRide } from '../components/MissingRide';

export function CompareRidesScreen({ route }: StaticScreenProps<{ rideIds: Pair<string> }>) {
  const { rideIds } = route.params;
  const { t } = useTranslation();
  const result = useRideQuery(
    useCallback((sql: SqlExecutor) => selectComparison(sql, rideIds), [rideIds]),
  );
  return (
    <Screen title={t('rides.compare.title')}>
      <QueryBoundary result={result}>
        {(statistics) =>
          statistics ? (
            <>
              <ComparisonHeader statistics={statistics} />
              <ScreenScroll>
                <FastestLapsCard statistics={statistics} />
                <ComparisonTables statistics={statistics} />
                <ComparisonNotes statistics={statistics} />
              </ScreenScroll>
            </>
          ) : (
            <MissingRide />
          )
        }
      </QueryBoundary>
    </Screen>
  );
}

import { useTranslation } from 'react-i18next';

import { Figure } from '../../../../components/Figure';
import {
  compareSections,
  mapPair,
  type Pair,
  type RideStatistics,
} from '../../../../core/rides/rideComparison';
import { formatKilometres, formatSpeed } from '../../../../core/timing/format';
import { StarRating } from '../StarRating';
import { ComparisonGroup, ComparisonRow, TimeRow, ValueRow } from './ComparisonRows';

function IceQualityRow({ ratings }: { ratings: Pair<number | null> }) {
  const { t } = useTranslation();
  return (
    <ComparisonRow
      label={t('rides.ice.label')}
      cells={mapPair(ratings, (iceQuality) =>
        iceQuality === null ? (
          <Figure value={null} size={20} />
        ) : (
          <StarRating iceQuality={iceQuality} size={17} />
        ),
      )}
      descriptions={mapPair(ratings, (count) =>
        count === null ? null : t('rides.ice.stars', { count }),
      )}
    />
  );
}

export function ComparisonTables({ statistics }: { statistics: Pair<RideStatistics> }) {
  const { t } = useTranslation();
  const sections = compareSections(statistics);
  const totals = mapPair(statistics, (ride) => ride.totals);
  const heartRates = mapPair(statistics, (ride) => ride.heartRate);
  return (
    <>
      <ComparisonGroup title={t('rides.compare.lapTimes')}>
        <TimeRow label={t('rides.bestLap')} times={mapPair(statistics, (ride) => ride.bestLap)} />
        <TimeRow
          label={t('rides.compare.bestFive')}
          times={mapPair(statistics, (ride) => ride.bestConsecutiveLaps)}
        />
        <TimeRow
          label={t('rides.idealLap')}
          times={mapPair(statistics, (ride) => ride.theoreticalBest)}
        />
      </ComparisonGroup>
      {sections.length > 0 && (
        <ComparisonGroup title={t('rides.compare.bestSections')}>
          {sections.map(({ id, name, times }) => (
            <TimeRow key={id} label={name} times={times} />
          ))}
        </ComparisonGroup>
      )}
      <ComparisonGroup title={t('rides.compare.wholeRide')}>
        <ValueRow label={t('rides.laps')} values={mapPair(totals, ({ lapCount }) => lapCount)} />
        <ValueRow
          label={t('rides.distance')}
          unit={t('common.units.km')}
          values={mapPair(totals, ({ distanceM }) => formatKilometres(distanceM))}
        />
        <ValueRow
          label={t('rides.avgSpeed')}
          unit={t('common.units.kmh')}
          values={mapPair(totals, ({ avgKmh }) => (avgKmh === null ? null : formatSpeed(avgKmh)))}
        />
        <ValueRow
          label={t('rides.compare.avgHeartRate')}
          unit={t('common.units.bpm')}
          values={mapPair(heartRates, (heartRate) => heartRate?.avgBpm)}
        />
        <ValueRow
          label={t('rides.compare.maxHeartRate')}
          unit={t('common.units.bpm')}
          values={mapPair(heartRates, (heartRate) => heartRate?.maxBpm)}
        />
        <IceQualityRow ratings={mapPair(statistics, ({ ride }) => ride.iceQuality)} />
      </ComparisonGroup>
    </>
  );
}

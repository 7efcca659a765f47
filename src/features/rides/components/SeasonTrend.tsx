import { format } from 'date-fns';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AxisLabels } from '../../../components/chart/AxisLabels';
import type { Series } from '../../../components/chart/ChartLine';
import { LineChart } from '../../../components/chart/LineChart';
import type { RideBest } from '../../../core/rides/season';
import { formatLapTime } from '../../../core/timing/format';

interface SeasonTrendProps {
  /** Two or more, oldest first. */
  rideBests: RideBest[];
  seasonBest: RideBest;
}

export function SeasonTrend({ rideBests, seasonBest }: SeasonTrendProps) {
  const { t } = useTranslation();
  const seriesList = useMemo((): Series[] => {
    const points = rideBests.map(({ durationMs }, index) => ({ x: index, y: durationMs / 1000 }));
    return [{ key: 'season', polylines: [points], color: 'primary', strokeWidth: 2.5 }];
  }, [rideBests]);
  const first = rideBests[0]!;
  const last = rideBests.at(-1)!;
  return (
    <View
      accessible
      role="img"
      aria-label={t('rides.season.trendLabel', {
        firstTime: formatLapTime(first.durationMs),
        firstMonth: format(first.startedAt, 'MMMM'),
        lastTime: formatLapTime(last.durationMs),
        lastMonth: format(last.startedAt, 'MMMM'),
      })}
    >
      <LineChart
        isInverted
        seriesList={seriesList}
        xDomain={[0, rideBests.length - 1]}
        minYSpan={2}
        height={80}
        marker={{
          x: rideBests.indexOf(seasonBest),
          y: seasonBest.durationMs / 1000,
          color: 'bestLap',
        }}
      />
      <AxisLabels
        labels={[
          format(first.startedAt, 'MMM'),
          t('rides.season.trend'),
          format(last.startedAt, 'MMM'),
        ]}
      />
    </View>
  );
}

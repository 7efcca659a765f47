import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { HeadingRow } from '../../../components/HeadingRow';
import { Stat, StatRow } from '../../../components/Stat';
import type { Season } from '../../../core/rides/season';
import { formatKilometres, formatLapTime } from '../../../core/timing/format';
import { spacing } from '../../../theme/spacing';
import { SeasonTrend } from './SeasonTrend';

/** From this distance on, the total has no decimal. */
const WHOLE_KILOMETRES_FROM_M = 100_000;

function formatSeasonKilometres(distanceM: number): string {
  return distanceM < WHOLE_KILOMETRES_FROM_M
    ? formatKilometres(distanceM)
    : String(Math.round(distanceM / 1000));
}

export function SeasonCard({ season }: { season: Season }) {
  const { t } = useTranslation();
  const { startYear, rideCount, lapCount, distanceM, rideBests, seasonBest } = season;
  return (
    <Card style={styles.card}>
      <HeadingRow>
        <AppText role="heading" variant="titleMedium">
          {t('rides.season.title', { startYear, endYear: String(startYear + 1).slice(-2) })}
        </AppText>
        <AppText color="onSurfaceVariant">{t('common.lapCount', { count: lapCount })}</AppText>
      </HeadingRow>
      <StatRow>
        <Stat
          label={t('rides.bestLap')}
          value={seasonBest && formatLapTime(seasonBest.durationMs)}
          color="bestLap"
        />
        <Stat label={t('rides.season.rides')} value={String(rideCount)} />
        <Stat
          label={t('rides.distance')}
          value={formatSeasonKilometres(distanceM)}
          unit={t('common.units.km')}
        />
      </StatRow>
      {seasonBest && rideBests.length > 1 && (
        <SeasonTrend rideBests={rideBests} seasonBest={seasonBest} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
});

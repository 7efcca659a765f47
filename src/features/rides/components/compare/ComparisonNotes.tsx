import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '../../../../components/AppText';
import { CapsLabel } from '../../../../components/CapsLabel';
import { Card } from '../../../../components/Card';
import { mapPair, type Pair, type RideStatistics } from '../../../../core/rides/rideComparison';
import { useDateFormat } from '../../../../hooks/useDateFormat';
import { spacing } from '../../../../theme/spacing';
import { RIDE_LINE_STYLES } from './rideLineStyles';

/** Shows each note in full, one below the other. A ride without a note has no card. */
export function ComparisonNotes({ statistics }: { statistics: Pair<RideStatistics> }) {
  const { t } = useTranslation();
  const { formatDay } = useDateFormat();
  return mapPair(
    statistics,
    ({ ride }, index) =>
      ride.note.trim() !== '' && (
        <Card key={ride.id} accessible style={styles.note}>
          <CapsLabel color={RIDE_LINE_STYLES[index].color}>
            {t('rides.compare.note', { day: formatDay(ride.startedAt) })}
          </CapsLabel>
          <AppText variant="bodyLarge">{ride.note.trim()}</AppText>
        </Card>
      ),
  );
}

const styles = StyleSheet.create({
  note: { gap: spacing.xs },
});

import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppIcon } from '../../../components/AppIcon';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { useDateFormat } from '../../../hooks/useDateFormat';
import { radius, spacing } from '../../../theme/spacing';

interface LastBackupStatusProps {
  lastBackupAt: number | null;
  newerRideCount: number;
}

export function LastBackupStatus({ lastBackupAt, newerRideCount }: LastBackupStatusProps) {
  const { t } = useTranslation();
  const { formatDay, formatTime } = useDateFormat();
  const title =
    lastBackupAt === null
      ? t('backup.save.never')
      : t('backup.save.last', { day: formatDay(lastBackupAt), time: formatTime(lastBackupAt) });
  return (
    <Card accessible color="background" style={styles.status}>
      {lastBackupAt !== null && newerRideCount === 0 ? (
        <AppIcon name="check-circle-outline" size={20} color="fastest" />
      ) : (
        <AppIcon name="clock-outline" size={20} />
      )}
      <View style={styles.text}>
        <AppText variant="titleSmall">{title}</AppText>
        {newerRideCount > 0 && (
          <AppText color="onSurfaceVariant">
            {t('backup.save.newerRides', { count: newerRideCount })}
          </AppText>
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  status: {
    alignItems: 'center',
    borderRadius: radius.md,
    flexDirection: 'row',
    gap: spacing.md,
    padding: spacing.md,
  },
  text: { flex: 1 },
});

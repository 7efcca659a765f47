import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { IconName } from '../../../components/AppIcon';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { isWatchPaired, type WatchPresence } from '../../../core/device/WatchTransport';
import type { ColorName } from '../../../theme/colors';
import { spacing } from '../../../theme/spacing';
import { useLastSyncText } from '../hooks/useLastSyncText';
import { WatchIllustration } from './WatchIllustration';

const SYMBOLS = {
  checking: { icon: 'magnify', color: 'onSurfaceVariant' },
  none: { icon: 'link-off', color: 'onSurfaceVariant' },
  appMissing: { icon: 'download', color: 'primary' },
  outOfRange: { icon: 'bluetooth-off', color: 'onSurfaceVariant' },
  nearby: { icon: 'check-bold', color: 'fastest' },
  problem: { icon: 'exclamation-thick', color: 'slowest' },
} satisfies Record<string, { icon: IconName; color: ColorName }>;

interface WatchStatusCardProps {
  presence: WatchPresence | null;
  hasProblem: boolean;
}

export function WatchStatusCard({ presence, hasProblem }: WatchStatusCardProps) {
  const { t } = useTranslation();
  const lastSyncText = useLastSyncText();
  const isPaired = isWatchPaired(presence);

  function describeStatus(): string | null {
    if (presence === null || hasProblem) {
      return null;
    }
    if (!isPaired) {
      return t(`watch.advice.${presence}`);
    }
    return lastSyncText ? t('watch.synced', { when: lastSyncText }) : t('watch.notSynced');
  }

  const description = describeStatus();
  return (
    <Card style={styles.card}>
      <WatchIllustration
        {...SYMBOLS[hasProblem ? 'problem' : (presence ?? 'checking')]}
        isConnected={presence === 'nearby' || presence === 'appMissing'}
        isAppOnWatch={isPaired}
      />
      <View collapsable={false} aria-live="polite" style={styles.text}>
        <AppText variant="titleLarge" isCentered>
          {t(hasProblem ? 'watch.unfinished' : `watch.presence.${presence ?? 'checking'}`)}
        </AppText>
        {description !== null && (
          <AppText variant="bodyLarge" color="onSurfaceVariant" isCentered>
            {description}
          </AppText>
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', gap: spacing.base, paddingVertical: spacing.lg },
  text: { alignSelf: 'stretch', gap: spacing.xs },
});

import { useNavigation } from '@react-navigation/native';
import { useAtomValue } from 'jotai';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { strapReadingAtom } from '../../../atoms/heartRateAtoms';
import { settingsAtom } from '../../../atoms/runtimeAtoms';
import { ActionButton } from '../../../components/ActionButton';
import { AppIcon } from '../../../components/AppIcon';
import { AppText } from '../../../components/AppText';
import { Figure } from '../../../components/Figure';
import { ScreenScroll } from '../../../components/Screen';
import type { HeartRateReading } from '../../../core/heartRate/reading';
import { useRuntime } from '../../../hooks/useRuntime';
import { radius, spacing } from '../../../theme/spacing';
import { useAppTheme } from '../../../theme/theme';
import { RemoveStrapButton } from './RemoveStrapButton';

function selectAdvice(status: HeartRateReading['status']) {
  return status === 'live' || status === 'off' || status === 'noPulse' ? status : 'searching';
}

function PulseOval({ bpm }: Pick<HeartRateReading, 'bpm'>) {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const isLive = bpm !== undefined;
  return (
    <View
      accessible
      testID="strap-bpm"
      style={[styles.oval, { borderColor: isLive ? colors.heartRate : colors.outlineVariant }]}
    >
      <Figure value={bpm?.toString() ?? null} size={72} />
      <View style={styles.row}>
        <AppIcon name={isLive ? 'heart' : 'heart-outline'} size={16} color="heartRate" />
        <AppText variant="bodyLarge" color="onSurfaceVariant" maxFontSizeMultiplier={1.3}>
          {t('common.units.bpm')}
        </AppText>
      </View>
    </View>
  );
}

export function PairedStrap() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { settings } = useRuntime();
  const { hrSource, strapName } = useAtomValue(settingsAtom);
  const { status, bpm } = useAtomValue(strapReadingAtom);
  const isLive = status === 'live';
  return (
    <ScreenScroll>
      <View style={styles.summary}>
        <PulseOval bpm={bpm} />
        <AppText variant="titleLarge" isCentered>
          {strapName ?? t('heartRate.unnamedStrap')}
        </AppText>
        <View collapsable={false} aria-live="polite" style={styles.row}>
          {isLive && <AppIcon name="check-circle" size={18} color="fastest" />}
          <AppText
            variant="titleMedium"
            color={isLive ? 'fastest' : 'onSurfaceVariant'}
            isCentered
            style={styles.status}
          >
            {isLive ? t('heartRate.paired.connected') : t(`heartRate.status.${status}`)}
          </AppText>
        </View>
        <AppText variant="bodyLarge" color="onSurfaceVariant" isCentered>
          {t(`heartRate.paired.advice.${selectAdvice(status)}`)}
        </AppText>
      </View>
      {hrSource === 'strap' ? (
        <ActionButton label={t('heartRate.paired.done')} onPress={navigation.goBack} />
      ) : (
        <ActionButton
          label={t('heartRate.paired.use')}
          onPress={() => settings.update({ hrSource: 'strap' })}
        />
      )}
      <RemoveStrapButton />
    </ScreenScroll>
  );
}

const styles = StyleSheet.create({
  summary: {
    alignItems: 'center',
    flexGrow: 1,
    gap: spacing.sm,
    justifyContent: 'center',
    padding: spacing.base,
  },
  oval: {
    alignItems: 'center',
    borderRadius: radius.full,
    borderWidth: 10,
    height: 160,
    justifyContent: 'center',
    marginBottom: spacing.base,
    paddingBottom: spacing.sm,
    width: 280,
  },
  row: { alignItems: 'center', flexDirection: 'row', gap: spacing.xs },
  status: { flexShrink: 1 },
});

import { useNavigation } from '@react-navigation/native';
import { useAtomValue } from 'jotai';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { heartRateReadingAtom } from '../../../atoms/heartRateAtoms';
import { AppIcon } from '../../../components/AppIcon';
import { AppText } from '../../../components/AppText';
import { CapsLabel } from '../../../components/CapsLabel';
import { Figure } from '../../../components/Figure';
import { Touchable } from '../../../components/Touchable';
import type { HeartRateReading } from '../../../core/heartRate/reading';
import { spacing } from '../../../theme/spacing';

/** The skater can resolve these on the strap's screen. */
const ACTIONABLE_STATUSES: HeartRateReading['status'][] = [
  'unpaired',
  'permissionDenied',
  'permissionBlocked',
  'bluetoothOff',
];

/** A hint takes the position of the unit, so that Live keeps its layout when the reading drops. */
export function LiveHeartRate() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { status, bpm } = useAtomValue(heartRateReadingAtom);
  const hasHint = status !== 'live' && status !== 'off';
  const isActionable = ACTIONABLE_STATUSES.includes(status);

  const content = (
    <>
      <View style={styles.caption}>
        <AppIcon name={status === 'live' ? 'heart' : 'heart-outline'} size={14} color="heartRate" />
        <CapsLabel style={styles.text}>{t('heartRate.title')}</CapsLabel>
      </View>
      <View style={hasHint ? styles.valueWithHint : styles.valueWithUnit}>
        <Figure value={bpm?.toString() ?? null} size={36} style={styles.figure} />
        <AppText
          variant={hasHint ? 'labelMedium' : 'bodyMedium'}
          color={isActionable ? 'primary' : 'onSurfaceVariant'}
          maxFontSizeMultiplier={1.3}
          style={styles.text}
        >
          {hasHint ? t(`heartRate.status.${status}`) : t('common.units.bpm')}
        </AppText>
      </View>
    </>
  );

  return isActionable ? (
    <Touchable
      testID="heart-rate"
      onPress={() => navigation.navigate('PairStrap')}
      style={styles.column}
    >
      {content}
    </Touchable>
  ) : (
    <View accessible testID="heart-rate" style={styles.column}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  column: { flex: 1, gap: 2 },
  caption: { alignItems: 'center', flexDirection: 'row', gap: spacing.xs },
  valueWithUnit: { alignItems: 'baseline', flexDirection: 'row', gap: spacing.xs },
  valueWithHint: { alignItems: 'center', flexDirection: 'row', gap: spacing.sm },
  figure: { flexShrink: 0 },
  text: { flexShrink: 1 },
});

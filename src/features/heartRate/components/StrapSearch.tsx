import { useAtomValue } from 'jotai';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';

import { discoveredStrapsAtom, pairingStepAtom } from '../../../atoms/heartRateAtoms';
import { ActionButton } from '../../../components/ActionButton';
import { AppText } from '../../../components/AppText';
import { EmptyState } from '../../../components/EmptyState';
import { ListGroup } from '../../../components/ListGroup';
import { Notice } from '../../../components/Notice';
import { ScreenScroll } from '../../../components/Screen';
import type { DiscoveredStrap } from '../../../core/heartRate/discoveredStraps';
import type { PairingStep } from '../../../core/heartRate/strapPairing';
import { useRuntime } from '../../../hooks/useRuntime';
import { spacing } from '../../../theme/spacing';
import { DiscoveredStrapRow } from './DiscoveredStrapRow';

const EMPTY_RESULT_ICONS = {
  scanFinished: 'heart-off-outline',
  scanFailed: 'bluetooth-off',
  locationOff: 'map-marker-off-outline',
} as const;

function SearchHeading({ step }: { step: PairingStep }) {
  const { t } = useTranslation();
  if (step.status === 'connectionFailed') {
    const name = step.strap.name ?? t('heartRate.unnamedStrap');
    return <Notice tone="error" text={t('heartRate.search.connectionFailed', { name })} />;
  }
  const key = step.status === 'connecting' ? 'connecting' : 'found';
  return (
    <View collapsable={false} aria-live="polite" style={styles.heading}>
      <AppText variant="titleLarge">{t(`heartRate.search.${key}`)}</AppText>
      <AppText variant="bodyLarge" color="onSurfaceVariant">
        {t(`heartRate.search.${key}Text`)}
      </AppText>
    </View>
  );
}

function SearchResults({ step, straps }: { step: PairingStep; straps: DiscoveredStrap[] }) {
  const { t } = useTranslation();
  const { pairing } = useRuntime().heartRate;
  return (
    <ScreenScroll>
      <SearchHeading step={step} />
      <ListGroup title={t('heartRate.search.nearby')}>
        {straps.map((strap) => (
          <DiscoveredStrapRow
            key={strap.deviceId}
            strap={strap}
            step={step}
            onPress={() => pairing.pairStrap(strap)}
          />
        ))}
      </ListGroup>
      {step.status === 'scanning' ? (
        <View style={styles.progress}>
          <ActivityIndicator aria-hidden size={18} />
          <AppText color="onSurfaceVariant">{t('heartRate.search.scanning')}</AppText>
        </View>
      ) : (
        <ActionButton
          variant="tonal"
          label={t(step.status === 'connecting' ? 'common.cancel' : 'heartRate.search.again')}
          onPress={pairing.startScan}
        />
      )}
    </ScreenScroll>
  );
}

/** Scans for as long as it is mounted. */
export function StrapSearch() {
  const { t } = useTranslation();
  const { pairing } = useRuntime().heartRate;
  const step = useAtomValue(pairingStepAtom);
  const straps = useAtomValue(discoveredStrapsAtom);
  const { status } = step;

  useEffect(() => pairing.open(), [pairing]);

  if (straps.length > 0 || status === 'connecting' || status === 'connectionFailed') {
    return <SearchResults step={step} straps={straps} />;
  }
  if (status === 'scanning') {
    return (
      <EmptyState
        icon="heart-pulse"
        title={t('heartRate.search.scanning')}
        text={t('heartRate.search.scanningText')}
      >
        <ActivityIndicator aria-hidden size={32} />
      </EmptyState>
    );
  }
  return (
    <EmptyState
      icon={EMPTY_RESULT_ICONS[status]}
      title={t(`heartRate.search.${status}.title`)}
      text={t(`heartRate.search.${status}.text`)}
    >
      <ActionButton label={t('heartRate.search.again')} onPress={pairing.startScan} />
    </EmptyState>
  );
}

const styles = StyleSheet.create({
  progress: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: spacing.md,
    justifyContent: 'center',
    paddingVertical: spacing.base,
  },
  heading: { gap: spacing.xs, marginTop: spacing.sm },
});

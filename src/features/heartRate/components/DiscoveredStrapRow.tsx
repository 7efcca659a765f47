import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native-paper';

import type { IconName } from '../../../components/AppIcon';
import { ListRow } from '../../../components/ListRow';
import type { DiscoveredStrap, SignalLevel } from '../../../core/heartRate/discoveredStraps';
import type { PairingStep } from '../../../core/heartRate/strapPairing';

const SIGNAL_ICONS: Record<SignalLevel, IconName> = {
  strong: 'signal-cellular-3',
  fair: 'signal-cellular-2',
  weak: 'signal-cellular-1',
};

interface DiscoveredStrapRowProps {
  strap: DiscoveredStrap;
  step: PairingStep;
  onPress(): void;
}

export function DiscoveredStrapRow({ strap, step, onPress }: DiscoveredStrapRowProps) {
  const { t } = useTranslation();
  const { deviceId, name, signalLevel } = strap;
  // The row repeats the heading's status, which a long list scrolls out of view.
  const status = 'strap' in step && step.strap.deviceId === deviceId ? step.status : null;
  const isConnecting = status === 'connecting';
  return (
    <ListRow
      icon={SIGNAL_ICONS[signalLevel]}
      iconColor="primary"
      title={name ?? t('heartRate.unnamedStrap')}
      description={t(status ? `heartRate.rowStatus.${status}` : `heartRate.signal.${signalLevel}`)}
      trailing={isConnecting ? <ActivityIndicator aria-hidden size={24} /> : undefined}
      onPress={isConnecting ? undefined : onPress}
    />
  );
}

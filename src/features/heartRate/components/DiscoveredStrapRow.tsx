import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native-paper';

import type { IconName } from '../../../components/AppIcon';
import { ListRow } from '../../../components/ListRow';
import type { DiscoveredStrap, SignalLevel } from '../../../core/heartRate/discoveredStraps';

const SIGNAL_ICONS: Record<SignalLevel, IconName> = {
  strong: 'signal-cellular-3',
  fair: 'signal-cellular-2',
  weak: 'signal-cellular-1',
};

interface DiscoveredStrapRowProps {
  strap: DiscoveredStrap;
  isConnecting: boolean;
  onPress(): void;
}

export function DiscoveredStrapRow({ strap, isConnecting, onPress }: DiscoveredStrapRowProps) {
  const { t } = useTranslation();
  const { name, signalLevel } = strap;
  return (
    <ListRow
      icon={SIGNAL_ICONS[signalLevel]}
      iconColor="primary"
      title={name ?? t('heartRate.unnamedStrap')}
      description={t(`heartRate.signal.${signalLevel}`)}
      trailing={isConnecting ? <ActivityIndicator aria-hidden size={24} /> : undefined}
      onPress={isConnecting ? undefined : onPress}
    />
  );
}

import { useAtomValue } from 'jotai';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { bluetoothStatusAtom } from '../../../atoms/heartRateAtoms';
import { settingsAtom } from '../../../atoms/runtimeAtoms';
import { Screen } from '../../../components/Screen';
import { useRuntime } from '../../../hooks/useRuntime';
import { BluetoothProblemState } from '../components/BluetoothProblemState';
import { PairedStrap } from '../components/PairedStrap';
import { RemoveStrapButton } from '../components/RemoveStrapButton';
import { StrapSearch } from '../components/StrapSearch';

function PairStrapContent({ isPaired }: { isPaired: boolean }) {
  const status = useAtomValue(bluetoothStatusAtom);
  if (status === 'unknown') {
    return null;
  }
  if (status === 'ready') {
    return isPaired ? <PairedStrap /> : <StrapSearch />;
  }
  return (
    <BluetoothProblemState problem={status}>
      {isPaired && <RemoveStrapButton />}
    </BluetoothProblemState>
  );
}

export function PairStrapScreen() {
  const { t } = useTranslation();
  const { bluetooth } = useRuntime().heartRate;
  const isPaired = useAtomValue(settingsAtom).strapDeviceId !== null;

  useEffect(() => {
    bluetooth.requestPermission();
  }, [bluetooth]);

  return (
    <Screen title={t(isPaired ? 'heartRate.paired.title' : 'heartRate.pairStrap')}>
      <PairStrapContent isPaired={isPaired} />
    </Screen>
  );
}

import { useNavigation } from '@react-navigation/native';
import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionButton } from '../../../components/ActionButton';
import { EmptyState } from '../../../components/EmptyState';
import type { BluetoothProblem } from '../../../core/heartRate/bluetoothAccess';
import { useRuntime } from '../../../hooks/useRuntime';

interface BluetoothProblemStateProps extends PropsWithChildren {
  problem: BluetoothProblem;
}

/** `children` are further buttons, below the one that resolves the problem. */
export function BluetoothProblemState({ problem, children }: BluetoothProblemStateProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { heartRate, services } = useRuntime();
  const actions: Record<BluetoothProblem, () => void> = {
    permissionDenied: heartRate.bluetooth.requestPermission,
    permissionBlocked: () => services.permissions.openSystemSettings('app'),
    bluetoothOff: () => services.permissions.openSystemSettings('bluetooth'),
    bluetoothUnsupported: navigation.goBack,
  };
  const isUnavailable = problem === 'bluetoothOff' || problem === 'bluetoothUnsupported';

  return (
    <EmptyState
      icon={isUnavailable ? 'bluetooth-off' : 'bluetooth'}
      title={t(`heartRate.status.${problem}`)}
      text={t(`heartRate.problem.${problem}.text`)}
    >
      <ActionButton label={t(`heartRate.problem.${problem}.action`)} onPress={actions[problem]} />
      {children}
    </EmptyState>
  );
}

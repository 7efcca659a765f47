import { useNavigation } from '@react-navigation/native';
import { useSetAtom } from 'jotai';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { snackbarAtom } from '../../../atoms/snackbarAtom';
import { ConfirmDialog } from '../../../components/ConfirmDialog';
import { IconAction } from '../../../components/IconAction';
import { deleteRide } from '../../../core/storage/rideEdits';
import { useDateFormat } from '../../../hooks/useDateFormat';
import { useRuntime } from '../../../hooks/useRuntime';
import type { RideRecord } from '../../../models/Ride';

export function DeleteRideAction({ record: { ride, laps } }: { record: RideRecord }) {
  const { t } = useTranslation();
  const { rides } = useRuntime();
  const navigation = useNavigation();
  const { formatDay } = useDateFormat();
  const showSnackbar = useSetAtom(snackbarAtom);
  const [step, setStep] = useState<'idle' | 'confirming' | 'deleting'>('idle');

  function requestConfirmation(): void {
    Keyboard.dismiss();
    setStep('confirming');
  }

  async function confirmDelete(): Promise<void> {
    setStep('deleting');
    try {
      await deleteRide(rides, ride.id);
      showSnackbar({ text: t('rides.delete.done') });
      navigation.goBack();
    } catch {
      showSnackbar({ text: t('rides.delete.failed') });
    }
    setStep('idle');
  }

  return (
    <>
      <IconAction
        icon="trash-can-outline"
        label={t('rides.delete.action')}
        onPress={requestConfirmation}
      />
      <ConfirmDialog
        isVisible={step !== 'idle'}
        title={t('rides.delete.title')}
        text={t('rides.delete.text', {
          day: formatDay(ride.startedAt),
          laps: t('common.lapCount', { count: laps.length }),
        })}
        confirmLabel={t('rides.delete.confirm')}
        isDestructive
        isBusy={step === 'deleting'}
        onConfirm={confirmDelete}
        onCancel={() => setStep('idle')}
      />
    </>
  );
}

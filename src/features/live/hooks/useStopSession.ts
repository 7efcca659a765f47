import { useNavigation } from '@react-navigation/native';
import { useSetAtom } from 'jotai';
import { useTranslation } from 'react-i18next';

import { snackbarAtom } from '../../../atoms/snackbarAtom';
import { useRuntime } from '../../../hooks/useRuntime';

/** Returns a function that stops the session, and then opens its ride if that has laps. */
export function useStopSession(): () => Promise<void> {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { recorder, rides } = useRuntime();
  const showSnackbar = useSetAtom(snackbarAtom);

  return async () => {
    const result = await recorder.stop();
    if (result && rides.sessionRecord.get()?.laps.length) {
      navigation.navigate('RideDetail', { rideId: result.rideId });
    } else if (result?.outcome === 'incomplete') {
      showSnackbar({ text: t('live.lapsMayArrive') });
    }
  };
}

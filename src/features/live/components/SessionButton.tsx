import { useNavigation } from '@react-navigation/native';
import { useAtomValue } from 'jotai';
import { useTranslation } from 'react-i18next';

import { liveStatusAtom } from '../../../atoms/liveAtoms';
import { isSessionRunningAtom, sessionPhaseAtom } from '../../../atoms/sessionAtoms';
import { ActionButton } from '../../../components/ActionButton';
import { useRuntime } from '../../../hooks/useRuntime';

export function SessionButton({ onStopRequest }: { onStopRequest(): void }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { recorder } = useRuntime();
  const status = useAtomValue(liveStatusAtom);
  const isRunning = useAtomValue(isSessionRunningAtom);
  const isStopping = useAtomValue(sessionPhaseAtom) === 'stopping';

  if (isRunning) {
    return (
      <ActionButton
        variant="tonal"
        icon="stop"
        label={t(isStopping ? 'live.button.saving' : 'live.button.stop')}
        isBusy={isStopping}
        onPress={onStopRequest}
      />
    );
  }
  if (status === 'noTransponder') {
    return (
      <ActionButton
        icon="link-variant"
        label={t('live.button.link')}
        onPress={() => navigation.navigate('EditTransponder')}
      />
    );
  }
  return (
    <ActionButton
      icon="play"
      label={t(status === 'testMode' ? 'live.button.startTest' : 'live.button.start')}
      onPress={recorder.start}
    />
  );
}

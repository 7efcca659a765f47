import { useTranslation } from 'react-i18next';

import { IconAction } from '../../../components/IconAction';
import { useSpeechSwitch } from '../hooks/useSpeechSwitch';
import { NoVoiceDialog } from './NoVoiceDialog';

export function SpeechAction() {
  const { t } = useTranslation();
  const { isOn, setOn, dialogProps } = useSpeechSwitch();
  return (
    <>
      <IconAction
        size="large"
        icon={isOn ? 'volume-high' : 'volume-off'}
        color={isOn ? 'primary' : 'onSurfaceVariant'}
        label={t(isOn ? 'notifications.speech.turnOff' : 'notifications.speech.title')}
        onPress={() => setOn(!isOn)}
      />
      <NoVoiceDialog {...dialogProps} />
    </>
  );
}

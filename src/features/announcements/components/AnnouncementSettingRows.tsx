import { useAtomValue } from 'jotai';
import { useTranslation } from 'react-i18next';

import { settingsAtom } from '../../../atoms/runtimeAtoms';
import { SwitchRow } from '../../../components/SwitchRow';
import { useRuntime } from '../../../hooks/useRuntime';
import { useSpeechSwitch } from '../hooks/useSpeechSwitch';
import { NoVoiceDialog } from './NoVoiceDialog';

export function AnnouncementSettingRows() {
  const { t } = useTranslation();
  const { settings } = useRuntime();
  const { isVibrationEnabled } = useAtomValue(settingsAtom);
  const { isOn, hasVoice, setOn, dialogProps } = useSpeechSwitch();
  return (
    <>
      <SwitchRow
        icon="volume-high"
        title={t('notifications.speech.title')}
        description={t(
          hasVoice ? 'notifications.speech.description' : 'notifications.speech.noVoice',
        )}
        isOn={isOn}
        onChange={setOn}
      />
      <SwitchRow
        icon="vibrate"
        title={t('notifications.vibration.title')}
        description={t('notifications.vibration.description')}
        isOn={isVibrationEnabled}
        onChange={(isEnabled) => settings.update({ isVibrationEnabled: isEnabled })}
      />
      <NoVoiceDialog {...dialogProps} />
    </>
  );
}

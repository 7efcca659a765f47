import { useAtomValue } from 'jotai';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { settingsAtom } from '../../../atoms/runtimeAtoms';
import { speakOrDrop } from '../../../core/announcements/lapAnnouncer';
import { subscribeToForeground } from '../../../core/util/foreground';
import { useRuntime } from '../../../hooks/useRuntime';

/** "Speak lap times", which is on only while an offline voice is installed. */
export function useSpeechSwitch() {
  const { t } = useTranslation();
  const { services, settings } = useRuntime();
  const { appState, speech } = services;
  const { isSpeechEnabled } = useAtomValue(settingsAtom);
  const [hasVoice, setHasVoice] = useState(true);
  const [isDialogVisible, setIsDialogVisible] = useState(false);

  // A voice is installed or removed in the system's settings, while the app is in the background.
  useEffect(() => {
    if (!isSpeechEnabled && hasVoice) {
      return undefined;
    }
    const refreshVoice = () => speech.hasOfflineVoice().then(setHasVoice);
    refreshVoice();
    return subscribeToForeground(appState, refreshVoice);
  }, [appState, speech, isSpeechEnabled, hasVoice]);

  async function setOn(isOn: boolean): Promise<void> {
    if (!isOn) {
      settings.update({ isSpeechEnabled: false });
      return;
    }
    const isVoiceInstalled = await speech.hasOfflineVoice();
    setHasVoice(isVoiceInstalled);
    if (isVoiceInstalled) {
      settings.update({ isSpeechEnabled: true });
      // Lets the skater set the volume before the first lap.
      speakOrDrop(speech, t('notifications.spoken.switchedOn'));
    } else {
      setIsDialogVisible(true);
    }
  }

  return {
    isOn: isSpeechEnabled && hasVoice,
    hasVoice,
    setOn,
    dialogProps: { isVisible: isDialogVisible, onClose: () => setIsDialogVisible(false) },
  };
}

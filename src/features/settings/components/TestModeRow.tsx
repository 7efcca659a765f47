import { useNavigation } from '@react-navigation/native';
import { useAtomValue } from 'jotai';
import { useTranslation } from 'react-i18next';

import { settingsAtom } from '../../../atoms/runtimeAtoms';
import { SwitchRow } from '../../../components/SwitchRow';
import { useEndSessionGuard } from '../../../components/useEndSessionGuard';
import { useRuntime } from '../../../hooks/useRuntime';

export function TestModeRow() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { settings } = useRuntime();
  const { testMode } = useAtomValue(settingsAtom);
  const { runOutsideSession, endSessionDialog } = useEndSessionGuard();

  function setTestMode(isOn: boolean): void {
    settings.update({ testMode: isOn });
    if (isOn) {
      navigation.navigate('Tabs', { screen: 'Live' });
    }
  }

  return (
    <>
      <SwitchRow
        icon="flask-outline"
        title={t('settings.testMode.title')}
        description={t('settings.testMode.description')}
        isOn={testMode}
        onChange={(isOn) => runOutsideSession(() => setTestMode(isOn))}
      />
      {endSessionDialog}
    </>
  );
}

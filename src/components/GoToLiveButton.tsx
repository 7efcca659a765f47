import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ActionButton } from './ActionButton';

export function GoToLiveButton() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ActionButton
      label={t('common.goToLive')}
      onPress={() => navigation.navigate('Tabs', { screen: 'Live' }, { pop: true })}
    />
  );
}

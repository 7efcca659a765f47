import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ActionButton } from '../../../components/ActionButton';
import { EmptyState } from '../../../components/EmptyState';

export function MissingRide() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <EmptyState icon="history" title={t('rides.missing.title')} text={t('rides.missing.text')}>
      <ActionButton label={t('rides.missing.action')} onPress={navigation.goBack} />
    </EmptyState>
  );
}

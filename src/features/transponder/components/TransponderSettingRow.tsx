import { useNavigation } from '@react-navigation/native';
import { useAtomValue } from 'jotai';
import { useTranslation } from 'react-i18next';

import { settingsAtom } from '../../../atoms/runtimeAtoms';
import { ListRow } from '../../../components/ListRow';
import { formatTransponderId } from '../../../core/transponder/transponderId';

export function TransponderSettingRow() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { transponderId } = useAtomValue(settingsAtom);
  return (
    <ListRow
      icon="contactless-payment"
      title={t('transponder.title')}
      description={transponderId ? formatTransponderId(transponderId) : t('transponder.notLinked')}
      onPress={() => navigation.navigate('EditTransponder')}
    />
  );
}

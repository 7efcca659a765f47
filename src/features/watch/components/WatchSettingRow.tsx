import { useNavigation } from '@react-navigation/native';
import { useAtomValue } from 'jotai';
import { useTranslation } from 'react-i18next';

import { watchPresenceAtom, watchProblemAtom } from '../../../atoms/watchAtoms';
import { ListRow } from '../../../components/ListRow';
import { isWatchPaired } from '../../../core/device/WatchTransport';
import { useLastSyncText } from '../hooks/useLastSyncText';

export function WatchSettingRow() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const presence = useAtomValue(watchPresenceAtom);
  const problem = useAtomValue(watchProblemAtom);
  const lastSyncText = useLastSyncText();

  function describeStatus(): string {
    if (problem) {
      return t(`watch.problem.${problem}.summary`);
    }
    if (!isWatchPaired(presence)) {
      return t(`watch.row.${presence ?? 'checking'}`);
    }
    return lastSyncText
      ? t(`watch.row.${presence}`, { when: lastSyncText })
      : t(`watch.row.${presence}NotSynced`);
  }

  return (
    <ListRow
      icon={problem ? 'alert-circle-outline' : 'watch'}
      iconColor={problem ? 'slowest' : undefined}
      title={t('watch.title')}
      description={describeStatus()}
      onPress={() => navigation.navigate('Watch')}
    />
  );
}

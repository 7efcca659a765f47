import { useTranslation } from 'react-i18next';

import { sessionRecordAtom } from '../../../atoms/sessionAtoms';
import { EmptyState } from '../../../components/EmptyState';
import { GoToLiveButton } from '../../../components/GoToLiveButton';
import { LapList } from '../../../components/lapList/LapList';
import { Screen } from '../../../components/Screen';
import { useAtomValueWhileActive } from '../../../hooks/useAtomValueWhileActive';

function SessionLaps() {
  const { t } = useTranslation();
  const record = useAtomValueWhileActive(sessionRecordAtom);
  if (record) {
    return <LapList key={record.ride.id} record={record} />;
  }
  return (
    <EmptyState
      icon="format-list-numbered"
      title={t('laps.noSession.title')}
      text={t('laps.noSession.text')}
    >
      <GoToLiveButton />
    </EmptyState>
  );
}

export function LapsScreen() {
  const { t } = useTranslation();
  return (
    <Screen title={t('common.tabs.laps')} kind="tab">
      <SessionLaps />
    </Screen>
  );
}

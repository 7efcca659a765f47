import { useAtomValue } from 'jotai';
import { useTranslation } from 'react-i18next';

import { settingsAtom } from '../../../atoms/runtimeAtoms';
import { ListGroup } from '../../../components/ListGroup';
import { ListRow } from '../../../components/ListRow';

export function SyncedDataList() {
  const { t } = useTranslation();
  const isHeartRateLive = useAtomValue(settingsAtom).hrSource === 'watch';
  return (
    <ListGroup title={t('watch.shared.title')}>
      <ListRow
        icon="history"
        title={t('watch.shared.rides')}
        description={t('watch.shared.ridesText')}
      />
      <ListRow
        icon="heart-pulse"
        title={t('watch.shared.heartRate')}
        description={t(
          isHeartRateLive ? 'watch.shared.heartRateLive' : 'watch.shared.heartRateSaved',
        )}
      />
      <ListRow
        icon="flag-checkered"
        title={t('watch.shared.settings')}
        description={t('watch.shared.settingsText')}
      />
    </ListGroup>
  );
}

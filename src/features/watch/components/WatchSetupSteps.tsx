import { useTranslation } from 'react-i18next';

import { ListGroup } from '../../../components/ListGroup';
import { ListRow } from '../../../components/ListRow';

interface WatchSetupStepsProps {
  isPairedWithPhone: boolean;
}

export function WatchSetupSteps({ isPairedWithPhone }: WatchSetupStepsProps) {
  const { t } = useTranslation();
  return (
    <ListGroup title={t('watch.setup.title')}>
      <ListRow
        icon={isPairedWithPhone ? 'check-circle' : 'numeric-1-circle'}
        iconColor={isPairedWithPhone ? 'fastest' : 'primary'}
        title={t('watch.setup.pair.title')}
        description={t(isPairedWithPhone ? 'watch.setup.done' : 'watch.setup.pair.text')}
      />
      <ListRow
        icon="numeric-2-circle"
        iconColor="primary"
        title={t('watch.setup.install.title')}
        description={t('watch.setup.install.text')}
      />
      <ListRow
        icon="numeric-3-circle"
        iconColor="primary"
        title={t('watch.setup.open.title')}
        description={t('watch.setup.open.text')}
      />
    </ListGroup>
  );
}

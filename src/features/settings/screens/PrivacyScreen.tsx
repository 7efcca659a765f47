import { useTranslation } from 'react-i18next';

import { ListGroup } from '../../../components/ListGroup';
import { ListRow } from '../../../components/ListRow';
import { Notice } from '../../../components/Notice';
import { Screen, ScreenScroll } from '../../../components/Screen';

const TOPICS = ['device', 'rink', 'watch', 'camera', 'files'] as const;

export function PrivacyScreen() {
  const { t } = useTranslation();
  return (
    <Screen title={t('settings.privacy.title')}>
      <ScreenScroll>
        <Notice icon="lock-outline" text={t('settings.privacy.summary')} />
        <ListGroup>
          {TOPICS.map((topic) => (
            <ListRow
              key={topic}
              title={t(`settings.privacy.${topic}.title`)}
              description={t(`settings.privacy.${topic}.text`)}
            />
          ))}
        </ListGroup>
      </ScreenScroll>
    </Screen>
  );
}

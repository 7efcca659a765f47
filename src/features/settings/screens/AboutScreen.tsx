import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { version } from '../../../../package.json';
import { AppLogo } from '../../../components/AppLogo';
import { AppText } from '../../../components/AppText';
import { ListGroup } from '../../../components/ListGroup';
import { ListRow } from '../../../components/ListRow';
import { Screen, ScreenScroll } from '../../../components/Screen';
import { useRuntime } from '../../../hooks/useRuntime';
import { spacing } from '../../../theme/spacing';

export function AboutScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { rink } = useRuntime();
  return (
    <Screen title={t('settings.about.title')}>
      <ScreenScroll>
        <View style={styles.identity}>
          <AppLogo width={140} />
          <AppText variant="headlineMedium">{t('common.appName')}</AppText>
          <AppText variant="bodyLarge" color="onSurfaceVariant" isCentered>
            {t('settings.about.tagline')}
          </AppText>
          <AppText color="onSurfaceVariant">{t('settings.about.version', { version })}</AppText>
        </View>
        <ListGroup title={t('settings.about.rinkGroup')}>
          <ListRow
            icon="stadium-outline"
            title={rink.name}
            description={t('settings.about.loopCount', { count: rink.layout.loops.length })}
          />
          <ListRow
            icon="access-point"
            title={t('settings.about.feed')}
            description={rink.timingFeedUrl ?? t('settings.about.noFeed')}
          />
        </ListGroup>
        <ListGroup title={t('settings.about.legalGroup')}>
          <ListRow
            icon="lock-outline"
            title={t('settings.privacy.title')}
            description={t('settings.privacy.summary')}
            onPress={() => navigation.navigate('Privacy')}
          />
          <ListRow
            icon="file-document-outline"
            title={t('settings.licences.title')}
            description={t('settings.licences.summary')}
            onPress={() => navigation.navigate('Licences')}
          />
        </ListGroup>
      </ScreenScroll>
    </Screen>
  );
}

const styles = StyleSheet.create({
  identity: { alignItems: 'center', gap: spacing.xs, padding: spacing.base },
});

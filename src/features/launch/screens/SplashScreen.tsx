import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppLogo } from '../../../components/AppLogo';
import { ScreenFrame } from '../../../components/Screen';

export function SplashScreen() {
  const { t } = useTranslation();
  return (
    <ScreenFrame>
      <View accessible role="progressbar" aria-label={t('common.loading')} style={styles.center}>
        <AppLogo width={160} />
      </View>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  center: { alignItems: 'center', flex: 1, justifyContent: 'center' },
});

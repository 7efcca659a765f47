import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppLogo } from '../../../components/AppLogo';
import { AppText } from '../../../components/AppText';
import { Figure } from '../../../components/Figure';
import { spacing } from '../../../theme/spacing';

export function WelcomeHeader({ isCompact }: { isCompact: boolean }) {
  const { t } = useTranslation();
  return (
    <View style={[styles.header, isCompact && styles.compactHeader]}>
      <View style={isCompact ? styles.compactBrand : styles.brand}>
        <View aria-hidden style={styles.logo}>
          <AppLogo width={isCompact ? 76 : 224} />
          {!isCompact && (
            <Figure value={t('transponder.firstRun.logoLapTime')} size={44} style={styles.time} />
          )}
        </View>
        <AppText role="heading" variant="displaySmall" maxFontSizeMultiplier={1.2}>
          {t('common.appName')}
        </AppText>
      </View>
      <AppText
        variant={isCompact ? 'bodyMedium' : 'bodyLarge'}
        color="onSurfaceVariant"
        isCentered
        style={styles.tagline}
      >
        {t('transponder.firstRun.tagline')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    alignItems: 'center',
    gap: spacing.md,
    paddingBottom: spacing.lg,
    paddingTop: spacing.xl,
  },
  compactHeader: { paddingBottom: spacing.md, paddingTop: spacing.base },
  brand: { alignItems: 'center', gap: spacing.lg },
  compactBrand: { alignItems: 'center', flexDirection: 'row', gap: spacing.md },
  logo: { alignItems: 'center', justifyContent: 'center' },
  time: { position: 'absolute' },
  tagline: { maxWidth: 296 },
});

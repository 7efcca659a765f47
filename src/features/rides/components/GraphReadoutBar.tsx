import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppIcon } from '../../../components/AppIcon';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { Figure } from '../../../components/Figure';
import { radius, spacing } from '../../../theme/spacing';
import type { ReadoutText } from '../hooks/useReadoutText';

const FIGURE_PROPS = { size: 15, maxFontSizeMultiplier: 1.2 };

/** Has one height for all content, so that the graphs do not move under the finger. */
export function GraphReadoutBar({ text }: { text: ReadoutText | null }) {
  const { t } = useTranslation();
  return (
    <Card aria-hidden color="background" style={styles.bar}>
      {text ? (
        <>
          <View style={styles.fill}>
            {text.lap !== null && <Figure {...FIGURE_PROPS} value={text.lap} />}
            <Figure {...FIGURE_PROPS} value={text.time} color="onSurfaceVariant" />
          </View>
          <View style={styles.values}>
            {text.speed !== null && <Figure {...FIGURE_PROPS} value={text.speed} color="primary" />}
            {text.heartRate !== null && (
              <Figure {...FIGURE_PROPS} value={text.heartRate} color="heartRate" />
            )}
          </View>
        </>
      ) : (
        <>
          <AppIcon name="gesture-tap" size={20} />
          <AppText color="onSurfaceVariant" maxFontSizeMultiplier={1.2} style={styles.fill}>
            {t('rides.graphs.hint')}
          </AppText>
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  bar: {
    alignItems: 'center',
    borderRadius: radius.md,
    flexDirection: 'row',
    gap: spacing.sm,
    height: 48,
    paddingHorizontal: spacing.md,
    paddingVertical: 0,
  },
  fill: { flex: 1 },
  values: { alignItems: 'flex-end' },
});

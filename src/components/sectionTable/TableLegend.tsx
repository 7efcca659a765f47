import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme/spacing';
import { useAppTheme } from '../../theme/theme';
import { AppIcon } from '../AppIcon';
import { AppText } from '../AppText';
import { RANK_ICONS } from '../lapLabels';

const MAX_LEGEND_FONT_SCALE = 1.15;

/** On a small phone. With more sections, the legend shows that the table scrolls sideways. */
const MAX_VISIBLE_SECTION_COUNT = 4;

/** Screen readers skip it, since each row's label has the same words. */
export function TableLegend({ sectionCount }: { sectionCount: number }) {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  return (
    <View aria-hidden style={styles.legend}>
      {(['fastest', 'slowest'] as const).map((rank) => (
        <View key={rank} style={styles.legendItem}>
          <AppIcon name={RANK_ICONS[rank]} size={18} color={rank} />
          <AppText variant="labelMedium" color={rank} maxFontSizeMultiplier={MAX_LEGEND_FONT_SCALE}>
            {t(`laps.rank.${rank}`)}
          </AppText>
        </View>
      ))}
      <View style={styles.legendItem}>
        <View style={[styles.swatch, { backgroundColor: colors.primaryContainer }]} />
        <AppText
          variant="labelMedium"
          color="onSurfaceVariant"
          maxFontSizeMultiplier={MAX_LEGEND_FONT_SCALE}
        >
          {t('laps.table.sectionBest')}
        </AppText>
      </View>
      {sectionCount > MAX_VISIBLE_SECTION_COUNT && (
        <View style={styles.legendItem}>
          <AppIcon name="arrow-left-right" size={16} />
          <AppText
            variant="labelMedium"
            color="onSurfaceVariant"
            maxFontSizeMultiplier={MAX_LEGEND_FONT_SCALE}
          >
            {t('laps.table.sectionCount', { count: sectionCount })}
          </AppText>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  legend: { columnGap: spacing.sm, flex: 1, flexDirection: 'row', flexWrap: 'wrap', rowGap: 2 },
  legendItem: { alignItems: 'center', flexDirection: 'row', gap: 2 },
  swatch: { borderRadius: 3, height: 12, margin: 3, width: 12 },
});

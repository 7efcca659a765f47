import { useTranslation } from 'react-i18next';
import { type Animated, StyleSheet, View } from 'react-native';

import type { SectionTime } from '../../models/Lap';
import type { Section } from '../../models/RinkLayout';
import { spacing } from '../../theme/spacing';
import { useAppTheme } from '../../theme/theme';
import { AppText } from '../AppText';
import { CapsLabel } from '../CapsLabel';
import { joinLabelParts } from '../lapLabels';
import { formatSpeedWithUnit, formatTimeWithUnit } from '../unitLabels';
import { FixedCell, type Metric, SectionCell, ValueCell } from './TableCells';

const MAX_HEADER_FONT_SCALE = 1.15;

/** What the header and every row of the table have in common. */
export interface TableColumns {
  /** In skating order. */
  sections: Section[];
  bestTimes: Map<string, SectionTime>;
  metric: Metric;
  scrollX: Animated.Value;
}

function describeSectionTime(time: SectionTime, metric: Metric): string {
  return metric === 'time' ? formatTimeWithUnit(time.durationMs) : formatSpeedWithUnit(time.kmh);
}

/** Each section's name and kind, and below them its best time or speed. */
export function TableHeader({ sections, bestTimes, metric, scrollX }: TableColumns) {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const label = joinLabelParts([
    t('laps.table.bestRow'),
    ...sections.map(({ id, name }) => {
      const time = bestTimes.get(id);
      return `${name} ${time ? describeSectionTime(time, metric) : t('laps.table.notTimed')}`;
    }),
  ]);
  return (
    <View
      accessible
      role="heading"
      aria-label={label}
      style={[styles.header, { borderColor: colors.outlineVariant }]}
    >
      <View style={styles.row}>
        <FixedCell scrollX={scrollX}>
          <CapsLabel maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE} style={styles.caption}>
            {t('laps.table.lap')}
          </CapsLabel>
        </FixedCell>
        {sections.map(({ id, name, kind }) => (
          <SectionCell key={id}>
            <AppText
              variant="labelSmall"
              maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
              isCentered
              style={styles.name}
            >
              {name}
            </AppText>
            <AppText
              variant="bodySmall"
              color="onSurfaceVariant"
              maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
            >
              {t(`laps.kind.${kind}`)}
            </AppText>
          </SectionCell>
        ))}
      </View>
      <View style={styles.row}>
        <FixedCell scrollX={scrollX}>
          <CapsLabel color="primary" maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}>
            {t('laps.best')}
          </CapsLabel>
        </FixedCell>
        {sections.map(({ id }) => (
          <ValueCell key={id} time={bestTimes.get(id) ?? null} metric={metric} color="primary" />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { borderBottomWidth: 1 },
  row: { flexDirection: 'row', minHeight: 32 },
  caption: { marginTop: 'auto' },
  name: { marginTop: 'auto', maxWidth: '100%', paddingTop: spacing.xs },
});

import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { computeSectionResults, type SectionResult } from '../../core/analysis/lapComparison';
import { formatLapTime } from '../../core/timing/format';
import { isValidLap } from '../../core/timing/laps';
import type { Lap } from '../../models/Lap';
import { spacing, touchTarget } from '../../theme/spacing';
import { useAppTheme } from '../../theme/theme';
import { AppIcon } from '../AppIcon';
import { Figure } from '../Figure';
import { describeLapStatus, getLapColor, joinLabelParts, MINUTE_MS } from '../lapLabels';
import { Touchable } from '../Touchable';
import { describeSectionTime, FixedCell, MAX_FONT_SCALE, ValueCell } from './TableCells';
import type { TableColumns } from './TableHeader';

interface TableRowProps extends TableColumns {
  lap: Lap;
  onPress(lap: Lap): void;
}

export const TableRow = memo(function TableRowView(props: TableRowProps) {
  const { lap, sections, bestTimes, metric, scrollX, onPress } = props;
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const results = computeSectionResults(sections, lap, null);
  const isValid = isValidLap(lap);
  const isSectionBest = ({ section, time }: SectionResult) => time === bestTimes.get(section.id);

  function describeResult(result: SectionResult): string {
    const { section, time, rank } = result;
    return joinLabelParts([
      `${section.name} ${time ? describeSectionTime(time, metric) : t('laps.table.notTimed')}`,
      rank && t(`laps.rank.${rank}`),
      isSectionBest(result) && t('laps.table.sectionBest'),
    ]);
  }

  const lapLabel = joinLabelParts([
    t('common.lap', { index: lap.index }),
    formatLapTime(lap.durationMs),
    describeLapStatus(lap, null),
  ]);
  return (
    <Touchable
      aria-label={[lapLabel, ...results.map(describeResult)].join('. ')}
      onPress={() => onPress(lap)}
      style={[styles.row, { borderColor: colors.outlineVariant }]}
    >
      <FixedCell scrollX={scrollX} background={lap.isBest ? 'bestLapContainer' : 'surface'}>
        <View style={styles.index}>
          <Figure
            value={String(lap.index)}
            size={13}
            color="onSurfaceVariant"
            maxFontSizeMultiplier={MAX_FONT_SCALE}
          />
          {lap.isBest && <AppIcon name="trophy" size={13} color="bestLap" />}
          {!isValid && <AppIcon name="cancel" size={13} />}
        </View>
        <Figure
          value={formatLapTime(lap.durationMs)}
          size={lap.durationMs < MINUTE_MS ? 17 : 13}
          color={getLapColor(lap)}
          maxFontSizeMultiplier={1.1}
        />
      </FixedCell>
      {results.map((result) => (
        <ValueCell
          key={result.section.id}
          time={result.time}
          metric={metric}
          color={isValid ? 'onSurface' : 'onSurfaceVariant'}
          rank={result.rank}
          isHighlighted={isSectionBest(result)}
        />
      ))}
    </Touchable>
  );
});

const styles = StyleSheet.create({
  row: {
    borderBottomWidth: StyleSheet.hairlineWidth,
    flexDirection: 'row',
    minHeight: touchTarget.standard,
  },
  index: { alignItems: 'center', flexDirection: 'row', gap: spacing.xs },
});

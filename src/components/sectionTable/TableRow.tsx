import { millisecondsInMinute } from 'date-fns/constants';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { computeSectionResults, type SectionResult } from '../../core/analysis/lapComparison';
import { formatLapTime, NO_VALUE } from '../../core/timing/format';
import { isValidLap } from '../../core/timing/laps';
import type { Lap } from '../../models/Lap';
import { spacing, touchTarget } from '../../theme/spacing';
import { useAppTheme } from '../../theme/theme';
import { AppIcon } from '../AppIcon';
import { Figure } from '../Figure';
import { describeLapStatus, getLapColor, joinLabelParts } from '../lapLabels';
import { Touchable } from '../Touchable';
import { FixedCell, formatSectionValue, MAX_FONT_SCALE, ValueCell } from './TableCells';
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

  function describeMark(mark: string, isMarked: (result: SectionResult) => boolean): string | null {
    const names = results.filter(isMarked).map(({ section }) => section.name);
    return names.length > 0 ? t('laps.table.mark', { mark, names: names.join(', ') }) : null;
  }

  // The figures as they are shown, then the meaning of the row's colours and icons.
  const label = joinLabelParts([
    t('common.lap', { index: lap.index }),
    formatLapTime(lap.durationMs),
    ...results.map(({ time }) => (time ? formatSectionValue(time, metric) : NO_VALUE)),
    describeLapStatus(lap),
    describeMark(t('laps.rank.fastest'), ({ rank }) => rank === 'fastest'),
    describeMark(t('laps.rank.slowest'), ({ rank }) => rank === 'slowest'),
    describeMark(t('laps.table.sectionBest'), isSectionBest),
  ]);
  return (
    <Touchable
      aria-label={label}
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
          size={lap.durationMs < millisecondsInMinute ? 17 : 13}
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

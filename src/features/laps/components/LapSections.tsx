import { millisecondsInMinute } from 'date-fns/constants';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { CapsLabel } from '../../../components/CapsLabel';
import { Card } from '../../../components/Card';
import { Figure } from '../../../components/Figure';
import type { SectionResult } from '../../../core/analysis/lapComparison';
import { formatDelta, formatLapTime, formatSpeed } from '../../../core/timing/format';
import type { Lane } from '../../../models/RinkLayout';
import { radius, spacing } from '../../../theme/spacing';
import { useAppTheme } from '../../../theme/theme';
import { describeSectionResult, formatSectionDistance, getResultColor } from './sectionLabels';

/** The largest font scale at which the figures and their captions fit their columns. */
const MAX_COLUMN_FONT_SCALE = 1.3;

interface SectionRowProps {
  result: SectionResult;
  lane: Lane;
  hasDeltaColumn: boolean;
}

function SectionRow({ result, lane, hasDeltaColumn }: SectionRowProps) {
  const { section, time, rank, deltaMs } = result;
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  return (
    <View
      accessible
      role="listitem"
      aria-label={describeSectionResult(result, lane)}
      style={[styles.row, { borderColor: colors.outlineVariant }]}
    >
      <View style={[styles.marker, { backgroundColor: colors[getResultColor(result)] }]} />
      <View style={styles.fill}>
        <View style={styles.line}>
          <AppText variant="titleMedium" style={styles.name}>
            {section.name}
          </AppText>
          <View style={styles.columns}>
            <Figure
              value={time && formatLapTime(time.durationMs)}
              size={time && time.durationMs >= millisecondsInMinute ? 17 : 22}
              maxFontSizeMultiplier={MAX_COLUMN_FONT_SCALE}
              style={styles.time}
            />
            <Figure
              value={time && formatSpeed(time.kmh)}
              size={18}
              maxFontSizeMultiplier={MAX_COLUMN_FONT_SCALE}
              style={styles.speed}
            />
            {hasDeltaColumn && (
              <Figure
                value={deltaMs === null ? null : formatDelta(deltaMs)}
                size={16}
                color={deltaMs !== null && deltaMs < 0 ? 'fastest' : 'onSurfaceVariant'}
                maxFontSizeMultiplier={MAX_COLUMN_FONT_SCALE}
                style={styles.delta}
              />
            )}
          </View>
        </View>
        <AppText color="onSurfaceVariant">
          {t(`laps.kind.${section.kind}`)} · {formatSectionDistance(result, lane)}
          {rank && ' · '}
          {rank && (
            <AppText variant="titleSmall" color={rank}>
              {t(`laps.rank.${rank}`)}
            </AppText>
          )}
        </AppText>
      </View>
    </View>
  );
}

export function LapSections({ results, lane }: { results: SectionResult[]; lane: Lane }) {
  const { t } = useTranslation();
  const hasDeltaColumn = results.some(({ deltaMs }) => deltaMs !== null);
  return (
    <Card style={styles.card}>
      <View aria-hidden style={styles.header}>
        <CapsLabel maxFontSizeMultiplier={1} style={styles.fill}>
          {t('laps.detail.columns.section')}
        </CapsLabel>
        <CapsLabel maxFontSizeMultiplier={1} style={styles.time}>
          {t('laps.detail.columns.time')}
        </CapsLabel>
        <CapsLabel maxFontSizeMultiplier={1} style={styles.speed}>
          {t('common.units.kmh')}
        </CapsLabel>
        {hasDeltaColumn && (
          <CapsLabel maxFontSizeMultiplier={1} style={styles.delta}>
            {t('laps.detail.columns.delta')}
          </CapsLabel>
        )}
      </View>
      <View collapsable={false} role="list">
        {results.map((result) => (
          <SectionRow
            key={result.section.id}
            result={result}
            lane={lane}
            hasDeltaColumn={hasDeltaColumn}
          />
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  card: { paddingBottom: spacing.xs, paddingTop: spacing.md },
  header: { flexDirection: 'row', paddingBottom: spacing.sm },
  row: { borderTopWidth: 1, flexDirection: 'row', gap: spacing.md, paddingVertical: spacing.sm },
  marker: { borderRadius: radius.full, marginVertical: spacing.xs, width: spacing.xs },
  // A long name, or large text, moves the figures onto a line of their own.
  line: { alignItems: 'baseline', flexDirection: 'row', flexWrap: 'wrap' },
  name: { flexShrink: 1 },
  columns: { alignItems: 'baseline', flexDirection: 'row', marginLeft: 'auto' },
  time: { minWidth: 52, textAlign: 'right' },
  speed: { minWidth: 54, textAlign: 'right' },
  delta: { minWidth: 66, textAlign: 'right' },
});

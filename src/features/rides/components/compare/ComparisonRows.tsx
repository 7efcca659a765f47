import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../../components/AppText';
import { CapsLabel } from '../../../../components/CapsLabel';
import { Card } from '../../../../components/Card';
import { Figure } from '../../../../components/Figure';
import {
  findFasterTime,
  haveDifferentDistances,
  mapPair,
  type Pair,
  type TimedDistance,
} from '../../../../core/rides/rideComparison';
import { formatDelta, formatLapTime } from '../../../../core/timing/format';
import { spacing } from '../../../../theme/spacing';
import { useAppTheme } from '../../../../theme/theme';

const FIGURE_PROPS = { size: 20, maxFontSizeMultiplier: 1.2 };

export function ComparisonGroup({ title, children }: PropsWithChildren<{ title: string }>) {
  return (
    <Card style={styles.group}>
      <CapsLabel role="heading" isCentered style={styles.title}>
        {title}
      </CapsLabel>
      {children}
    </Card>
  );
}

interface ComparisonRowProps {
  label: string;
  caption?: string;
  cells: Pair<ReactNode>;
  /** What a screen reader says for each cell; null where a ride has no value. */
  descriptions: Pair<string | null>;
}

/** The label stands between the two rides' values. */
export function ComparisonRow({ label, caption, cells, descriptions }: ComparisonRowProps) {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const [first, second] = mapPair(descriptions, (text) => text ?? t('rides.noValue'));
  const fullLabel = caption ? `${label}, ${caption}` : label;
  return (
    <View
      accessible
      role="group"
      aria-label={t('rides.compare.row', { label: fullLabel, first, second })}
      style={[styles.row, { borderColor: colors.outlineVariant }]}
    >
      <View style={styles.cell}>{cells[0]}</View>
      <View style={styles.label}>
        <AppText color="onSurfaceVariant" maxFontSizeMultiplier={1.4} isCentered>
          {label}
        </AppText>
        {caption !== undefined && (
          <AppText
            variant="bodySmall"
            color="onSurfaceVariant"
            maxFontSizeMultiplier={1.4}
            isCentered
          >
            {caption}
          </AppText>
        )}
      </View>
      <View style={[styles.cell, styles.secondCell]}>{cells[1]}</View>
    </View>
  );
}

interface ValueRowProps {
  label: string;
  unit?: string;
  values: Pair<string | number | null | undefined>;
}

export function ValueRow({ label, unit, values }: ValueRowProps) {
  const texts = mapPair(values, (value) => value?.toString() ?? null);
  return (
    <ComparisonRow
      label={label}
      caption={unit}
      cells={mapPair(texts, (text) => (
        <Figure {...FIGURE_PROPS} value={text} />
      ))}
      descriptions={texts}
    />
  );
}

/** Marks the faster time, with its lead. */
export function TimeRow({ label, times }: { label: string; times: Pair<TimedDistance | null> }) {
  const { t } = useTranslation();
  const faster = findFasterTime(times);
  const texts = mapPair(times, (time) => time && formatLapTime(time.durationMs));
  return (
    <ComparisonRow
      label={label}
      caption={haveDifferentDistances(times) ? t('rides.compare.otherDistance') : undefined}
      cells={mapPair(texts, (text, index) =>
        faster?.index === index ? (
          <>
            <Figure {...FIGURE_PROPS} value={text} color="fastest" />
            <Figure
              {...FIGURE_PROPS}
              size={13}
              value={formatDelta(-faster.leadMs)}
              color="fastest"
            />
          </>
        ) : (
          <Figure {...FIGURE_PROPS} value={text} />
        ),
      )}
      descriptions={mapPair(texts, (text, index) =>
        faster?.index === index
          ? t('rides.compare.fasterBy', { time: text, lead: formatLapTime(faster.leadMs) })
          : text,
      )}
    />
  );
}

const styles = StyleSheet.create({
  group: { paddingBottom: spacing.xs },
  title: { marginBottom: spacing.sm },
  row: {
    alignItems: 'center',
    borderTopWidth: StyleSheet.hairlineWidth,
    flexDirection: 'row',
    minHeight: 48,
    paddingVertical: spacing.xs,
  },
  cell: { alignItems: 'baseline', columnGap: 6, flex: 1, flexDirection: 'row', flexWrap: 'wrap' },
  secondCell: { flexDirection: 'row-reverse' },
  label: { flex: 1.1 },
});

import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, FlatList, StyleSheet, View } from 'react-native';

import { computeBestSectionTimes } from '../../core/analysis/sectionBests';
import { orderSections } from '../../core/timing/layout';
import { useOpenLap } from '../../hooks/useOpenLap';
import type { Lap } from '../../models/Lap';
import type { RideRecord } from '../../models/Ride';
import { spacing } from '../../theme/spacing';
import { Card } from '../Card';
import { EmptyState } from '../EmptyState';
import { SegmentedControl } from '../SegmentedControl';
import type { Metric } from './TableCells';
import { TableHeader } from './TableHeader';
import { TableLegend } from './TableLegend';
import { TableRow } from './TableRow';
import { TableSummary } from './TableSummary';
import { computeTableWidth } from './tableWidth';

const METRICS: Metric[] = ['time', 'speed'];

function getLapKey(lap: Lap): string {
  return String(lap.endMs);
}

/** Scrolls sideways as a whole, around a list that scrolls down below the header. */
function TableGrid({ record: { ride, laps }, metric }: { record: RideRecord; metric: Metric }) {
  const { layout, finishLoopId } = ride;
  const openLap = useOpenLap(ride.id);
  const [scrollX] = useState(() => new Animated.Value(0));
  const sections = useMemo(() => orderSections(layout, finishLoopId), [layout, finishLoopId]);
  const bestTimes = useMemo(() => computeBestSectionTimes({ laps }), [laps]);
  const newestFirst = useMemo(() => [...laps].reverse(), [laps]);
  const columns = { sections, bestTimes, metric, scrollX };
  return (
    <Animated.ScrollView
      horizontal
      persistentScrollbar
      overScrollMode="never"
      scrollEventThrottle={1}
      onScroll={Animated.event([{ nativeEvent: { contentOffset: { x: scrollX } } }], {
        useNativeDriver: true,
      })}
      contentContainerStyle={[styles.gridContent, { width: computeTableWidth(sections) }]}
    >
      <View style={styles.fill}>
        <TableHeader {...columns} />
        <FlatList
          data={newestFirst}
          keyExtractor={getLapKey}
          renderItem={({ item }) => <TableRow {...columns} lap={item} onPress={openLap} />}
          initialNumToRender={12}
          windowSize={5}
          style={styles.fill}
        />
      </View>
    </Animated.ScrollView>
  );
}

/** A ride's laps by sections, with a fixed header and lap column. It fills its parent and scrolls. */
export function SectionTable({ record }: { record: RideRecord }) {
  const { t } = useTranslation();
  const [metric, setMetric] = useState<Metric>('time');
  if (record.laps.every((lap) => lap.sections.length === 0)) {
    return (
      <EmptyState
        icon="timer-off-outline"
        title={t('laps.table.empty.title')}
        text={t('laps.table.empty.text')}
      />
    );
  }
  return (
    <View style={styles.page}>
      <TableSummary record={record} />
      <View style={styles.controls}>
        <TableLegend sectionCount={record.ride.layout.sections.length} />
        <View style={styles.metric}>
          <SegmentedControl<Metric>
            label={t('laps.table.metric')}
            options={METRICS.map((value) => ({ value, label: t(`laps.table.${value}`) }))}
            value={metric}
            onChange={setMetric}
          />
        </View>
      </View>
      <Card style={styles.grid}>
        <TableGrid record={record} metric={metric} />
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  page: { flex: 1, gap: spacing.sm, paddingBottom: spacing.sm, paddingHorizontal: spacing.base },
  controls: { alignItems: 'center', flexDirection: 'row', gap: spacing.sm },
  metric: { width: 152 },
  grid: { flex: 1, padding: 0 },
  gridContent: { flexGrow: 1 },
});

import { type ComponentProps, memo, useDeferredValue, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, type ListRenderItemInfo, StyleSheet } from 'react-native';

import { useOpenLap } from '../../hooks/useOpenLap';
import type { Lap } from '../../models/Lap';
import type { RideRecord } from '../../models/Ride';
import { spacing } from '../../theme/spacing';
import { EmptyState } from '../EmptyState';
import { LaneChangeRow, LapTotalsCard, SetHeading } from './LapListHeadings';
import { createLapListItems, type LapListItem } from './lapListItems';
import { LapRow } from './LapRow';

/** A new lap does not move the rows that are being read, unless the list is near its top. */
const VISIBLE_CONTENT_POSITION = { minIndexForVisible: 0, autoscrollToTopThreshold: 120 };

/** A new best lap changes every row's delta. Deferring those updates lets the new row paint first. */
function DeferredLapRow(props: ComponentProps<typeof LapRow>) {
  return <LapRow {...useDeferredValue(props)} />;
}

const LapItems = memo(function LapItemsView({ rideId, laps }: { rideId: string; laps: Lap[] }) {
  const openLap = useOpenLap(rideId);
  const items = useMemo(() => createLapListItems(laps), [laps]);

  function renderItem({ item }: ListRenderItemInfo<LapListItem>) {
    switch (item.type) {
      case 'lap':
        return <DeferredLapRow {...item.row} onPress={openLap} />;
      case 'set':
        return <SetHeading intervalSet={item.intervalSet} />;
      case 'laneChange':
        return <LaneChangeRow firstLap={item.firstLap} />;
    }
  }

  return (
    <FlatList
      data={items}
      renderItem={renderItem}
      ListHeaderComponent={<LapTotalsCard laps={laps} />}
      initialNumToRender={16}
      windowSize={3}
      maintainVisibleContentPosition={VISIBLE_CONTENT_POSITION}
      contentContainerStyle={styles.content}
    />
  );
});

/** A ride's totals and laps, newest first. It fills its parent and scrolls. */
export function LapList({ record: { ride, laps } }: { record: RideRecord }) {
  const { t } = useTranslation();
  if (laps.length > 0) {
    return <LapItems rideId={ride.id} laps={laps} />;
  }
  const emptyKey = ride.state === 'active' ? 'laps.noLaps' : 'laps.emptyRide';
  return (
    <EmptyState icon="flag-checkered" title={t(`${emptyKey}.title`)} text={t(`${emptyKey}.text`)} />
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: spacing.base, paddingHorizontal: spacing.base },
});

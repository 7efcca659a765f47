import { groups } from 'd3-array';
import { format } from 'date-fns';
import { useMemo } from 'react';
import { SectionList, StyleSheet } from 'react-native';

import { CapsLabel } from '../../../components/CapsLabel';
import { SaveFailedNotice } from '../../../components/SaveFailedNotice';
import type { RideListItem } from '../../../core/rides/rideList';
import type { Season } from '../../../core/rides/season';
import { spacing } from '../../../theme/spacing';
import { RideRow } from './RideRow';
import { SeasonCard } from './SeasonCard';

/** A screen of rows. The list counts each month's header and footer as items. */
const INITIAL_ITEM_COUNT = 14;

interface RideListProps {
  rides: RideListItem[];
  season: Season | null;
  /** Null unless rides are being selected. */
  selectedRideIds: string[] | null;
  onPressRide(rideId: string): void;
  onEndReached(): void;
}

export function RideList(props: RideListProps) {
  const { rides, season, selectedRideIds, onPressRide, onEndReached } = props;
  const months = useMemo(
    () =>
      groups(rides, ({ startedAt }) => format(startedAt, 'MMMM yyyy')).map(([key, data]) => ({
        key,
        data,
      })),
    [rides],
  );
  return (
    <SectionList
      testID="ride-list"
      sections={months}
      keyExtractor={({ id }) => id}
      initialNumToRender={INITIAL_ITEM_COUNT}
      stickySectionHeadersEnabled={false}
      onEndReached={onEndReached}
      ListHeaderComponent={
        <>
          <SaveFailedNotice />
          {season && !selectedRideIds && <SeasonCard season={season} />}
        </>
      }
      ListHeaderComponentStyle={styles.header}
      renderSectionHeader={({ section }) => (
        <CapsLabel role="heading" style={styles.month}>
          {section.key}
        </CapsLabel>
      )}
      renderItem={({ item }) => (
        <RideRow
          ride={item}
          isSeasonBest={item.id === season?.seasonBest?.rideId}
          isSelected={selectedRideIds?.includes(item.id)}
          onPress={onPressRide}
        />
      )}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: spacing.sm, paddingHorizontal: spacing.base },
  header: { gap: spacing.md },
  month: { marginBottom: spacing.sm, marginTop: spacing.base },
});

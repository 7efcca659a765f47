import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ActionButton } from '../../../components/ActionButton';
import { EmptyState } from '../../../components/EmptyState';
import { GoToLiveButton } from '../../../components/GoToLiveButton';
import { QueryBoundary } from '../../../components/QueryBoundary';
import { Screen } from '../../../components/Screen';
import { spacing } from '../../../theme/spacing';
import { CompareButton } from '../components/CompareButton';
import { RideList } from '../components/RideList';
import { useRideOverview } from '../hooks/useRideOverview';
import { useRideSelection } from '../hooks/useRideSelection';

export function RidesScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { result, loadedCount, loadNextPage } = useRideOverview();
  const { selectedRideIds, startSelection, endSelection, toggleRide } = useRideSelection();
  const openRide = useCallback(
    (rideId: string) => navigation.navigate('RideDetail', { rideId }),
    [navigation],
  );

  return (
    <Screen
      kind="tab"
      title={t(selectedRideIds ? 'rides.selection.title' : 'common.tabs.rides')}
      actions={
        loadedCount > 1 && (
          <ActionButton
            variant="text"
            icon={selectedRideIds ? undefined : 'compare-horizontal'}
            label={t(selectedRideIds ? 'common.cancel' : 'rides.compare.title')}
            onPress={selectedRideIds ? endSelection : startSelection}
            style={styles.action}
          />
        )
      }
    >
      <QueryBoundary result={result}>
        {({ rides, season }) =>
          rides.length === 0 ? (
            <EmptyState icon="history" title={t('rides.list.empty')}>
              <GoToLiveButton />
            </EmptyState>
          ) : (
            <RideList
              rides={rides}
              season={season}
              selectedRideIds={selectedRideIds}
              onPressRide={selectedRideIds ? toggleRide : openRide}
              onEndReached={loadNextPage}
            />
          )
        }
      </QueryBoundary>
      {selectedRideIds && <CompareButton selectedRideIds={selectedRideIds} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  action: { marginRight: spacing.xs },
});

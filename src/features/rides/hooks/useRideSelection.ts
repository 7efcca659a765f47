import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { BackHandler } from 'react-native';

const MAX_SELECTED_COUNT = 2;

/** Selects two rides. The back button, and leaving the screen, end the selection. */
export function useRideSelection() {
  const [selectedRideIds, setSelectedRideIds] = useState<string[] | null>(null);
  const isSelecting = selectedRideIds !== null;
  const startSelection = useCallback(() => setSelectedRideIds([]), []);
  const endSelection = useCallback(() => setSelectedRideIds(null), []);

  /** A third ride replaces the one that was selected first. */
  const toggleRide = useCallback((rideId: string) => {
    setSelectedRideIds((rideIds) =>
      rideIds?.includes(rideId)
        ? rideIds.filter((id) => id !== rideId)
        : [...(rideIds ?? []), rideId].slice(-MAX_SELECTED_COUNT),
    );
  }, []);

  useFocusEffect(
    useCallback(() => {
      if (!isSelecting) {
        return;
      }
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        endSelection();
        return true;
      });
      return () => {
        subscription.remove();
        endSelection();
      };
    }, [isSelecting, endSelection]),
  );

  return { selectedRideIds, startSelection, endSelection, toggleRide };
}

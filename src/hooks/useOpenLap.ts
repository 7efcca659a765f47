import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

import type { Lap } from '../models/Lap';

/** Returns a stable function that opens Lap detail for a lap of the ride. */
export function useOpenLap(rideId: string): (lap: Lap) => void {
  const navigation = useNavigation();
  return useCallback(
    (lap) => navigation.navigate('LapDetail', { rideId, lapEndMs: lap.endMs }),
    [navigation, rideId],
  );
}

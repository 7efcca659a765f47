import type { StaticScreenProps } from '@react-navigation/native';

import { Screen } from '../../../components/Screen';

export function RideDetailScreen(_props: StaticScreenProps<{ rideId: string }>) {
  return <Screen title="RideDetail" />;
}

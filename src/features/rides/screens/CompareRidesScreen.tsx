import type { StaticScreenProps } from '@react-navigation/native';

import { Screen } from '../../../components/Screen';

export function CompareRidesScreen(_props: StaticScreenProps<{ rideIds: [string, string] }>) {
  return <Screen title="CompareRides" />;
}

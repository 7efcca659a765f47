import type { StaticScreenProps } from '@react-navigation/native';

import { Screen } from '../../../components/Screen';

export function LapDetailScreen(_props: StaticScreenProps<{ rideId: string; lapEndMs: number }>) {
  return <Screen title="LapDetail" />;
}

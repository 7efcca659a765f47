import { Screen } from '../../../components/Screen';

export function RidesScreen() {
  return <Screen title="Rides" kind="tab" />;
}

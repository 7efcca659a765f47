import { Screen } from '../../../components/Screen';

export function LapsScreen() {
  return <Screen title="Laps" kind="tab" />;
}

import { Screen } from '../../../components/Screen';

export function FullscreenLapScreen() {
  return <Screen title="FullscreenLap" />;
}

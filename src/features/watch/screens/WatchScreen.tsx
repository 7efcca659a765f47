import { Screen } from '../../../components/Screen';

export function WatchScreen() {
  return <Screen title="Watch" />;
}

import { Screen } from '../../../components/Screen';

export function FirstRunScreen() {
  return <Screen title="FirstRun" />;
}

import { Screen } from '../../../components/Screen';

export function PairStrapScreen() {
  return <Screen title="PairStrap" />;
}

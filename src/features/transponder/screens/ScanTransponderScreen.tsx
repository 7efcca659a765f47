import { Screen } from '../../../components/Screen';

export function ScanTransponderScreen() {
  return <Screen title="ScanTransponder" />;
}

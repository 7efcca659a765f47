import { Screen } from '../../../components/Screen';

export function EditTransponderScreen() {
  return <Screen title="EditTransponder" />;
}

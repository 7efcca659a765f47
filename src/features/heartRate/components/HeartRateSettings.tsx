import { useNavigation } from '@react-navigation/native';
import { useAtomValue } from 'jotai';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { strapReadingAtom, watchReadingAtom } from '../../../atoms/heartRateAtoms';
import { settingsAtom } from '../../../atoms/runtimeAtoms';
import { ListGroup } from '../../../components/ListGroup';
import { ListRow } from '../../../components/ListRow';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { useRuntime } from '../../../hooks/useRuntime';
import { settingsSchema } from '../../../models/Settings';
import { spacing } from '../../../theme/spacing';

function StrapRow() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { strapDeviceId, strapName } = useAtomValue(settingsAtom);
  const { status, bpm } = useAtomValue(strapReadingAtom);
  const isPaired = strapDeviceId !== null;
  return (
    <ListRow
      icon="heart-pulse"
      iconColor={status === 'live' ? 'heartRate' : undefined}
      title={isPaired ? (strapName ?? t('heartRate.unnamedStrap')) : t('heartRate.pairStrap')}
      description={
        isPaired ? t(`heartRate.status.${status}`, { bpm }) : t('heartRate.pairStrapDescription')
      }
      onPress={() => navigation.navigate('PairStrap')}
    />
  );
}

function WatchSensorRow() {
  const { t } = useTranslation();
  const { status, bpm } = useAtomValue(watchReadingAtom);
  return (
    <ListRow
      icon="heart-pulse"
      iconColor={status === 'live' ? 'heartRate' : undefined}
      title={t('heartRate.watchSensor')}
      description={t(`heartRate.status.${status}`, { bpm })}
    />
  );
}

export function HeartRateSettings() {
  const { t } = useTranslation();
  const { settings } = useRuntime();
  const { hrSource } = useAtomValue(settingsAtom);
  return (
    <ListGroup title={t('heartRate.title')}>
      <View style={styles.sources}>
        <SegmentedControl
          label={t('heartRate.source.label')}
          options={settingsSchema.shape.hrSource.options.map((value) => ({
            value,
            label: t(`heartRate.source.${value}`),
          }))}
          value={hrSource}
          onChange={(value) => settings.update({ hrSource: value })}
        />
      </View>
      {hrSource === 'watch' ? <WatchSensorRow /> : <StrapRow />}
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  sources: { paddingBottom: spacing.xs, paddingHorizontal: spacing.base, paddingTop: spacing.md },
});

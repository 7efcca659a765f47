import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ActionButton } from '../../../components/ActionButton';
import { spacing } from '../../../theme/spacing';

export function CompareButton({ selectedRideIds }: { selectedRideIds: string[] }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [firstId, secondId] = selectedRideIds;
  const rideIds: [string, string] | null = firstId && secondId ? [firstId, secondId] : null;
  return (
    <ActionButton
      label={
        rideIds
          ? t('rides.selection.confirm')
          : t('rides.selection.progress', { pickedCount: selectedRideIds.length })
      }
      isDisabled={!rideIds}
      onPress={() => rideIds && navigation.navigate('CompareRides', { rideIds })}
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({
  button: { marginHorizontal: spacing.base, marginVertical: spacing.sm },
});

import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ActionButton } from '../../../components/ActionButton';
import { AppDialog } from '../../../components/AppDialog';
import { AppText } from '../../../components/AppText';
import { spacing } from '../../../theme/spacing';
import type { TransponderForm } from '../hooks/useTransponderForm';
import type { FormRouteName } from '../scanParams';
import { TransponderIdField } from './TransponderIdField';
import { TransponderIllustration } from './TransponderIllustration';

interface TransponderIdEntryProps {
  form: TransponderForm;
  routeName: FormRouteName;
  onSubmit(): void;
}

/** The ID field, with the scanner and the help for finding the ID. */
export function TransponderIdEntry({ form, routeName, onSubmit }: TransponderIdEntryProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [isHelpVisible, setIsHelpVisible] = useState(false);

  function openScanner(): void {
    form.inputRef.current?.blur();
    navigation.navigate('ScanTransponder', { returnTo: routeName });
  }

  function openHelp(): void {
    form.inputRef.current?.blur();
    setIsHelpVisible(true);
  }

  return (
    <View>
      <TransponderIdField form={form} onSubmit={onSubmit} />
      <ActionButton
        variant="tonal"
        icon="qrcode-scan"
        label={t('transponder.scan')}
        onPress={openScanner}
        style={styles.scanButton}
      />
      <ActionButton variant="text" label={t('transponder.help.title')} onPress={openHelp} />
      <AppDialog
        isVisible={isHelpVisible}
        title={t('transponder.help.title')}
        onDismiss={() => setIsHelpVisible(false)}
        actions={
          <ActionButton
            variant="text"
            label={t('transponder.help.confirm')}
            onPress={() => setIsHelpVisible(false)}
          />
        }
      >
        <View style={styles.help}>
          <View style={styles.drawing}>
            <TransponderIllustration width={256} />
          </View>
          <AppText variant="bodyLarge">{t('transponder.help.location')}</AppText>
          <AppText color="onSurfaceVariant">{t('transponder.help.worn')}</AppText>
        </View>
      </AppDialog>
    </View>
  );
}

const styles = StyleSheet.create({
  scanButton: { marginBottom: spacing.xs, marginTop: spacing.base },
  help: { gap: spacing.md, marginHorizontal: spacing.lg },
  drawing: { alignItems: 'center', marginVertical: spacing.sm },
});

import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { spacing } from '../theme/spacing';
import { ActionButton } from './ActionButton';
import { AppDialog } from './AppDialog';
import { AppText } from './AppText';

interface ConfirmDialogProps {
  isVisible: boolean;
  title: string;
  text: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  isBusy?: boolean;
  onConfirm(): void;
  onCancel(): void;
}

export function ConfirmDialog(props: ConfirmDialogProps) {
  const { t } = useTranslation();
  const { isVisible, title, text, confirmLabel, cancelLabel = t('common.cancel') } = props;
  const { isDestructive, isBusy, onConfirm, onCancel } = props;
  return (
    <AppDialog
      isVisible={isVisible}
      title={title}
      onDismiss={onCancel}
      actions={
        <>
          <ActionButton variant="text" label={cancelLabel} isDisabled={isBusy} onPress={onCancel} />
          <ActionButton
            variant={isDestructive ? 'destructive' : 'text'}
            label={confirmLabel}
            isBusy={isBusy}
            onPress={onConfirm}
          />
        </>
      }
    >
      <AppText variant="bodyLarge" color="onSurfaceVariant" style={styles.text}>
        {text}
      </AppText>
    </AppDialog>
  );
}

const styles = StyleSheet.create({
  text: { marginHorizontal: spacing.lg },
});

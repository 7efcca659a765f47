import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../theme/spacing';
import { ActionButton } from './ActionButton';
import { AppDialog } from './AppDialog';
import { ListRow } from './ListRow';

interface ChoiceDialogProps<Value> {
  isVisible: boolean;
  title: string;
  options: { value: Value; label: string; description?: string }[];
  value: Value;
  onSelect(value: Value): void;
  /** Also called after a selection. */
  onDismiss(): void;
}

export function ChoiceDialog<Value extends string>(props: ChoiceDialogProps<Value>) {
  const { isVisible, title, options, value, onSelect, onDismiss } = props;
  const { t } = useTranslation();
  return (
    <AppDialog
      isVisible={isVisible}
      title={title}
      onDismiss={onDismiss}
      actions={<ActionButton variant="text" label={t('common.cancel')} onPress={onDismiss} />}
    >
      <View collapsable={false} role="radiogroup" aria-label={title} style={styles.options}>
        {options.map((option) => (
          <ListRow
            key={option.value}
            role="radio"
            isChecked={option.value === value}
            icon={option.value === value ? 'radiobox-marked' : 'radiobox-blank'}
            iconColor={option.value === value ? 'primary' : undefined}
            title={option.label}
            description={option.description}
            trailing={null}
            onPress={() => {
              onDismiss();
              if (option.value !== value) {
                onSelect(option.value);
              }
            }}
          />
        ))}
      </View>
    </AppDialog>
  );
}

const styles = StyleSheet.create({
  options: { marginHorizontal: spacing.sm },
});

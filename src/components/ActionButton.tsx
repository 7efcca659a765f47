import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';

import type { ColorName } from '../theme/colors';
import { radius, spacing, touchTarget } from '../theme/spacing';
import { useAppTheme } from '../theme/theme';
import { AppIcon, type IconName } from './AppIcon';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

const VARIANTS = {
  filled: { background: 'primary', foreground: 'onPrimary' },
  tonal: { background: 'surfaceVariant', foreground: 'onSurface' },
  text: { background: null, foreground: 'primary' },
  destructive: { background: null, foreground: 'slowest' },
} satisfies Record<string, { background: ColorName | null; foreground: ColorName }>;

interface ActionButtonProps {
  label: string;
  onPress(): void;
  variant?: keyof typeof VARIANTS;
  icon?: IconName;
  isBusy?: boolean;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** Unlike Paper's Button, it wraps a label that large text makes too long for one line. */
export function ActionButton(props: ActionButtonProps) {
  const { label, onPress, variant = 'filled', icon, isBusy = false, isDisabled, style } = props;
  const { colors } = useAppTheme();
  const { background, foreground } = VARIANTS[variant];
  return (
    <Touchable
      aria-busy={isBusy}
      aria-label={label}
      disabled={isDisabled}
      onPress={isBusy ? undefined : onPress}
      style={[
        styles.button,
        background && [styles.solid, { backgroundColor: colors[background] }],
        style,
      ]}
    >
      {isBusy && <ActivityIndicator aria-hidden size={20} color={colors[foreground]} />}
      {!isBusy && icon && <AppIcon name={icon} color={foreground} />}
      <AppText variant="titleMedium" color={foreground} isCentered style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    borderRadius: radius.full,
    flexDirection: 'row',
    gap: spacing.sm,
    justifyContent: 'center',
    minHeight: touchTarget.standard,
    minWidth: touchTarget.standard,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
  },
  solid: { minHeight: touchTarget.large, paddingHorizontal: spacing.lg },
  label: { flexShrink: 1 },
});

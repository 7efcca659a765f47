import type { ReactNode } from 'react';
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';

import { useAppTheme } from '../theme/theme';

interface TouchableProps extends Omit<PressableProps, 'children' | 'style'> {
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: a button, unless `role` says otherwise, with pressed feedback. */
export function Touchable({ style, disabled, ...pressableProps }: TouchableProps) {
  const { colors } = useAppTheme();
  return (
    <Pressable
      role="button"
      android_ripple={{ color: colors.surfaceDisabled, foreground: true }}
      {...pressableProps}
      disabled={disabled}
      style={({ pressed }) => [
        styles.touchable,
        style,
        pressed && styles.pressed,
        disabled && styles.disabled,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  touchable: { overflow: 'hidden' },
  pressed: { opacity: 0.8 },
  disabled: { opacity: 0.4 },
});

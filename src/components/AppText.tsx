import type { ComponentProps } from 'react';
import { StyleSheet, Text } from 'react-native';
import type { MD3TypescaleKey } from 'react-native-paper';

import type { ColorName } from '../theme/colors';
import { useAppTheme } from '../theme/theme';

export interface AppTextProps extends ComponentProps<typeof Text> {
  /** On Android, only View maps it. Text needs `accessibilityLiveRegion`. */
  'aria-live'?: never;
  variant?: `${MD3TypescaleKey}`;
  color?: ColorName;
  isCentered?: boolean;
}

export function AppText({
  variant = 'bodyMedium',
  color = 'onSurface',
  isCentered = false,
  style,
  ...textProps
}: AppTextProps) {
  const { colors, fonts } = useAppTheme();
  return (
    <Text
      {...textProps}
      style={[fonts[variant], { color: colors[color] }, isCentered && styles.centered, style]}
    />
  );
}

const styles = StyleSheet.create({
  centered: { textAlign: 'center' },
});

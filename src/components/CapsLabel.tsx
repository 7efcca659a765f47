import { StyleSheet } from 'react-native';

import { AppText, type AppTextProps } from './AppText';

/** The small upper-case caption above a figure, a table column or a group of rows. */
export function CapsLabel({ style, ...textProps }: AppTextProps) {
  return (
    <AppText
      variant="labelSmall"
      color="onSurfaceVariant"
      maxFontSizeMultiplier={1.5}
      {...textProps}
      style={[styles.label, style]}
    />
  );
}

const styles = StyleSheet.create({
  label: { letterSpacing: 1, textTransform: 'uppercase' },
});

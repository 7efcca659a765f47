import { StyleSheet, View, type ViewProps } from 'react-native';

import { spacing } from '../theme/spacing';

/** A heading at the left and its summary at the right, which wraps below it with large text. */
export function HeadingRow({ style, ...viewProps }: ViewProps) {
  return <View {...viewProps} style={[styles.row, style]} />;
}

const styles = StyleSheet.create({
  row: {
    alignItems: 'baseline',
    columnGap: spacing.sm,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
  },
});

import type { ComponentProps } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { spacing } from '../../../theme/spacing';

export function SegmentedRow<Value extends string>(
  props: ComponentProps<typeof SegmentedControl<Value>>,
) {
  return (
    <View style={styles.row}>
      <AppText variant="titleMedium">{props.label}</AppText>
      <SegmentedControl {...props} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: spacing.sm, paddingHorizontal: spacing.base, paddingVertical: spacing.sm },
});

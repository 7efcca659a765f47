import type { PropsWithChildren } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '../../../components/Card';
import { radius, spacing } from '../../../theme/spacing';

export function Chip({ children }: PropsWithChildren) {
  return (
    <Card color="surfaceVariant" style={styles.chip}>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  chip: {
    alignItems: 'center',
    borderRadius: radius.sm,
    flexDirection: 'row',
    gap: 6,
    minHeight: 36,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
  },
});

import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../../theme/spacing';

/** Follows a screen's scrolling body, and so stays visible above the keyboard. */
export function PinnedActions({ children }: PropsWithChildren) {
  return <View style={styles.actions}>{children}</View>;
}

const styles = StyleSheet.create({
  actions: {
    gap: spacing.xs,
    paddingBottom: spacing.md,
    paddingHorizontal: spacing.base,
    paddingTop: spacing.sm,
  },
});

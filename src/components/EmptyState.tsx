import type { PropsWithChildren } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { radius, spacing } from '../theme/spacing';
import { useAppTheme } from '../theme/theme';
import { AppIcon, type IconName } from './AppIcon';
import { AppText } from './AppText';

interface EmptyStateProps extends PropsWithChildren {
  icon: IconName;
  title: string;
  text?: string;
}

/** Fills a screen that has nothing else to show. `children` are its buttons. */
export function EmptyState({ icon, title, text, children }: EmptyStateProps) {
  const { colors } = useAppTheme();
  return (
    <ScrollView contentContainerStyle={styles.container}>
      <View style={[styles.oval, { borderColor: colors.outlineVariant }]}>
        <AppIcon name={icon} size={36} color="primary" />
      </View>
      <AppText variant="titleLarge" isCentered>
        {title}
      </AppText>
      {text !== undefined && (
        <AppText variant="bodyLarge" color="onSurfaceVariant" isCentered>
          {text}
        </AppText>
      )}
      <View style={styles.actions}>{children}</View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  container: {
    alignItems: 'center',
    flexGrow: 1,
    gap: spacing.sm,
    justifyContent: 'center',
    padding: spacing.xl,
  },
  oval: {
    alignItems: 'center',
    borderRadius: radius.full,
    borderWidth: spacing.sm,
    height: 92,
    justifyContent: 'center',
    marginBottom: spacing.base,
    width: 160,
  },
  actions: { gap: spacing.sm, marginTop: spacing.base },
});

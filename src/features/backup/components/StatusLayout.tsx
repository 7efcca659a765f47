import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { ScreenScroll } from '../../../components/Screen';
import { spacing } from '../../../theme/spacing';

interface StatusLayoutProps extends PropsWithChildren {
  oval: ReactNode;
  title: string;
  text: string;
  actions: ReactNode;
}

/** The layout of an operation's progress and of its result. `children` are its details. */
export function StatusLayout({ oval, title, text, actions, children }: StatusLayoutProps) {
  return (
    <ScreenScroll>
      <View style={styles.status}>
        {oval}
        <AppText
          role="heading"
          accessibilityLiveRegion="polite"
          variant="titleLarge"
          maxFontSizeMultiplier={1.5}
          isCentered
          style={styles.title}
        >
          {title}
        </AppText>
        <AppText variant="bodyLarge" color="onSurfaceVariant" isCentered>
          {text}
        </AppText>
      </View>
      {children}
      <View style={styles.actions}>{actions}</View>
    </ScreenScroll>
  );
}

const styles = StyleSheet.create({
  status: {
    alignItems: 'center',
    flexGrow: 1,
    gap: spacing.sm,
    justifyContent: 'center',
    padding: spacing.base,
  },
  title: { marginTop: spacing.base },
  actions: { gap: spacing.xs },
});

import type { PropsWithChildren, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Dialog, Portal } from 'react-native-paper';

import { MAX_CONTENT_WIDTH, spacing } from '../theme/spacing';
import { AppText } from './AppText';

interface AppDialogProps extends PropsWithChildren {
  isVisible: boolean;
  title: string;
  actions: ReactNode;
  onDismiss(): void;
}

export function AppDialog({ isVisible, title, actions, onDismiss, children }: AppDialogProps) {
  return (
    <Portal>
      <Dialog visible={isVisible} onDismiss={onDismiss} style={styles.dialog}>
        <ScrollView>
          <AppText
            role="heading"
            variant="headlineSmall"
            maxFontSizeMultiplier={1.3}
            style={styles.title}
          >
            {title}
          </AppText>
          {children}
        </ScrollView>
        <View style={styles.actions}>{actions}</View>
      </Dialog>
    </Portal>
  );
}

const styles = StyleSheet.create({
  dialog: { alignSelf: 'center', maxHeight: '90%', maxWidth: MAX_CONTENT_WIDTH, width: '86%' },
  title: { marginBottom: spacing.md, marginHorizontal: spacing.lg },
  actions: {
    columnGap: spacing.xs,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    padding: spacing.md,
  },
});

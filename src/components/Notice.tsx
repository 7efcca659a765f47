import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../theme/spacing';
import { AppIcon, type IconName } from './AppIcon';
import { AppText } from './AppText';
import { Card } from './Card';

interface NoticeProps extends PropsWithChildren {
  text: string;
  tone?: 'info' | 'error';
  icon?: IconName;
}

/** A message that does not block the screen. `children` are its text buttons. */
export function Notice({ text, tone = 'info', icon, children }: NoticeProps) {
  const isError = tone === 'error';
  return (
    <Card
      role={isError ? 'alert' : undefined}
      aria-live="polite"
      color={isError ? 'errorContainer' : 'surface'}
      style={styles.notice}
    >
      <View style={styles.message}>
        <AppIcon
          name={icon ?? (isError ? 'alert-circle-outline' : 'information-outline')}
          color={isError ? 'slowest' : 'primary'}
        />
        <AppText color={isError ? 'slowest' : 'onSurface'} style={styles.text}>
          {text}
        </AppText>
      </View>
      {children ? <View style={styles.actions}>{children}</View> : null}
    </Card>
  );
}

const styles = StyleSheet.create({
  notice: { paddingVertical: spacing.md },
  message: { alignItems: 'center', flexDirection: 'row', gap: spacing.md },
  text: { flex: 1 },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    marginBottom: -spacing.sm,
    marginRight: -spacing.sm,
  },
});

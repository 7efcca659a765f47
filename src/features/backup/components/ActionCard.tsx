import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppIcon, type IconName } from '../../../components/AppIcon';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { spacing } from '../../../theme/spacing';

interface ActionCardProps extends PropsWithChildren {
  icon: IconName;
  title: string;
  text: string;
}

export function ActionCard({ icon, title, text, children }: ActionCardProps) {
  return (
    <Card style={styles.card}>
      <View style={styles.introduction}>
        <View style={styles.heading}>
          <AppIcon name={icon} color="primary" />
          <AppText
            role="heading"
            variant="titleLarge"
            maxFontSizeMultiplier={1.5}
            style={styles.title}
          >
            {title}
          </AppText>
        </View>
        <AppText color="onSurfaceVariant">{text}</AppText>
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.base },
  introduction: { gap: spacing.sm },
  heading: { alignItems: 'center', flexDirection: 'row', gap: spacing.md },
  title: { flex: 1 },
});

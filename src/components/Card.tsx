import { StyleSheet, View, type ViewProps } from 'react-native';

import type { ColorName } from '../theme/colors';
import { radius, spacing } from '../theme/spacing';
import { useAppTheme } from '../theme/theme';

interface CardProps extends ViewProps {
  color?: ColorName;
}

export function Card({ color = 'surface', style, ...viewProps }: CardProps) {
  const { colors } = useAppTheme();
  return <View {...viewProps} style={[styles.card, { backgroundColor: colors[color] }, style]} />;
}

const styles = StyleSheet.create({
  card: { borderRadius: radius.lg, overflow: 'hidden', padding: spacing.base },
});

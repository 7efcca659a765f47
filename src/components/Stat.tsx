import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ColorName } from '../theme/colors';
import { spacing } from '../theme/spacing';
import { AppText } from './AppText';
import { CapsLabel } from './CapsLabel';
import { Figure } from './Figure';

interface StatProps {
  label: string;
  value: string | null;
  unit?: string;
  size?: number;
  color?: ColorName;
  testID?: string;
}

/** A captioned figure, which a screen reader reads as one item. */
export function Stat({ label, value, unit, size = 26, color, testID }: StatProps) {
  return (
    <View accessible style={styles.stat} testID={testID}>
      <CapsLabel>{label}</CapsLabel>
      <View style={styles.value}>
        <Figure value={value} size={size} color={color} />
        {unit !== undefined && (
          <AppText color="onSurfaceVariant" maxFontSizeMultiplier={1.3}>
            {unit}
          </AppText>
        )}
      </View>
    </View>
  );
}

/** Gives each `Stat` an equal column, and wraps a caption that outgrows it. */
export function StatRow({ children }: PropsWithChildren) {
  return <View style={styles.row}>{children}</View>;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  stat: { flex: 1, gap: 2, justifyContent: 'space-between' },
  value: { alignItems: 'baseline', columnGap: spacing.xs, flexDirection: 'row', flexWrap: 'wrap' },
});

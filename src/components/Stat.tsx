import { createContext, type PropsWithChildren, useContext, useId, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ColorName } from '../theme/colors';
import { spacing } from '../theme/spacing';
import { AppText } from './AppText';
import { CapsLabel } from './CapsLabel';
import { Card } from './Card';
import { Figure } from './Figure';

/** The captions of a `StatRow` all take the height of its tallest, so that its figures line up. */
const CaptionHeightContext = createContext<{
  maxHeight: number;
  reportHeight(statId: string, height: number): void;
} | null>(null);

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
  const statId = useId();
  const captions = useContext(CaptionHeightContext);

  return (
    <View accessible style={styles.stat} testID={testID}>
      <View testID="stat-caption" style={{ minHeight: captions?.maxHeight }}>
        <CapsLabel
          onLayout={({ nativeEvent }) => captions?.reportHeight(statId, nativeEvent.layout.height)}
        >
          {label}
        </CapsLabel>
      </View>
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

/** Gives each `Stat` an equal column, and wraps a caption or unit that outgrows it. */
export function StatRow({ children }: PropsWithChildren) {
  const [heightsByStatId, setHeightsByStatId] = useState<Record<string, number>>({});
  const maxHeight = Math.max(0, ...Object.values(heightsByStatId));

  function reportHeight(statId: string, height: number): void {
    setHeightsByStatId((heights) => ({ ...heights, [statId]: height }));
  }

  return (
    <CaptionHeightContext value={{ maxHeight, reportHeight }}>
      <View style={styles.row}>{children}</View>
    </CaptionHeightContext>
  );
}

/** A card that holds only a `StatRow`. */
export function StatCard({ children }: PropsWithChildren) {
  return (
    <Card style={styles.card}>
      <StatRow>{children}</StatRow>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: spacing.md },
  row: { flexDirection: 'row', gap: spacing.sm },
  stat: { flex: 1, gap: 2 },
  value: { alignItems: 'baseline', columnGap: spacing.xs, flexDirection: 'row', flexWrap: 'wrap' },
});

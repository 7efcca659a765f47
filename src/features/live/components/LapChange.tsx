import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { sessionLapsAtom } from '../../../atoms/sessionAtoms';
import { AppIcon } from '../../../components/AppIcon';
import { Figure } from '../../../components/Figure';
import { computeDeltaMs, formatLapTime } from '../../../core/timing/format';
import { isValidLap } from '../../../core/timing/laps';
import { useAtomValueWhileActive } from '../../../hooks/useAtomValueWhileActive';
import { spacing } from '../../../theme/spacing';

const DIRECTIONS = {
  faster: { icon: 'arrow-down', color: 'fastest' },
  slower: { icon: 'arrow-up', color: 'slowest' },
  same: { icon: 'equal', color: 'onSurfaceVariant' },
} as const;

function getDirection(deltaMs: number): keyof typeof DIRECTIONS {
  if (deltaMs === 0) {
    return 'same';
  }
  return deltaMs < 0 ? 'faster' : 'slower';
}

/** The last lap against the lap before it. Empty unless both are valid. */
export function LapChange({ size }: { size: number }) {
  const { t } = useTranslation();
  const [previousLap, lastLap] = useAtomValueWhileActive(sessionLapsAtom)
    .slice(-2)
    .filter(isValidLap);
  if (!previousLap || !lastLap) {
    return null;
  }
  const deltaMs = computeDeltaMs(lastLap.durationMs, previousLap.durationMs);
  const direction = getDirection(deltaMs);
  const { icon, color } = DIRECTIONS[direction];
  const time = formatLapTime(Math.abs(deltaMs));
  return (
    <View
      accessible
      role="img"
      aria-label={t(`live.fullscreen.${direction}`, { time })}
      style={styles.change}
    >
      <AppIcon name={icon} size={size} color={color} />
      <Figure value={time} size={size} color={color} />
    </View>
  );
}

const styles = StyleSheet.create({
  change: { alignItems: 'center', flexDirection: 'row', gap: spacing.xs },
});

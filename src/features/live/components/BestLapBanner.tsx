import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ThemeProvider } from 'react-native-paper';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withSequence,
  withTiming,
} from 'react-native-reanimated';

import { AppIcon } from '../../../components/AppIcon';
import { AppText } from '../../../components/AppText';
import { Figure } from '../../../components/Figure';
import { formatDeltaWithUnit } from '../../../components/unitLabels';
import { createTimer } from '../../../core/util/timer';
import { useRuntime } from '../../../hooks/useRuntime';
import { radius, spacing, touchTarget } from '../../../theme/spacing';
import { darkTheme, useAppTheme } from '../../../theme/theme';

const VISIBLE_MS = 6000;
const STEP_MS = 180;
/** Out and back twice. */
const PULSE_STEP_COUNT = 4;

function Banner({ deltaMs }: { deltaMs: number }) {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const scale = useSharedValue(0.8);
  const animatedStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));

  // Reanimated skips to the final value when the system asks for reduced motion.
  useEffect(() => {
    const pulse = withRepeat(withTiming(1.04, { duration: STEP_MS }), PULSE_STEP_COUNT, true);
    scale.set(withSequence(withTiming(1, { duration: STEP_MS }), pulse));
  }, [scale]);

  return (
    <Animated.View
      accessible
      role="alert"
      aria-live="assertive"
      style={[styles.banner, { backgroundColor: colors.bestLap }, animatedStyle]}
    >
      <AppIcon name="trophy" color="onBestLap" />
      <AppText
        variant="headlineSmall"
        color="onBestLap"
        maxFontSizeMultiplier={1.2}
        style={styles.title}
      >
        {t('live.bestLap')}
      </AppText>
      <Figure value={formatDeltaWithUnit(deltaMs)} size={24} color="onBestLap" />
    </Animated.View>
  );
}

/** Covers the header for a few seconds after a lap that beats the best. */
export function BestLapBanner() {
  const { lapEvents, services } = useRuntime();
  const [deltaMs, setDeltaMs] = useState<number | null>(null);

  useEffect(() => {
    const hideTimer = createTimer(services.clock);
    const unsubscribe = lapEvents.subscribe(({ bestDeltaMs }) => {
      setDeltaMs(bestDeltaMs);
      hideTimer.start(VISIBLE_MS, () => setDeltaMs(null));
    });
    return () => {
      unsubscribe();
      hideTimer.cancel();
    };
  }, [lapEvents, services.clock]);

  return deltaMs === null ? null : (
    // The dark theme's gold, because the light theme's is a brown that is made for text.
    <ThemeProvider theme={darkTheme}>
      <Banner deltaMs={deltaMs} />
    </ThemeProvider>
  );
}

const styles = StyleSheet.create({
  banner: {
    alignItems: 'center',
    borderRadius: radius.lg,
    flexDirection: 'row',
    gap: spacing.md,
    height: touchTarget.large,
    left: spacing.base,
    paddingHorizontal: spacing.base,
    position: 'absolute',
    right: spacing.base,
    top: 0,
  },
  title: { flex: 1 },
});

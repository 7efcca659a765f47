import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Figure } from '../../../components/Figure';
import { formatLapTime } from '../../../core/timing/format';
import { fitFigureSize } from '../fitFigureSize';
import { useLastLap } from '../hooks/useLastLap';
import { useLayoutSize } from '../hooks/useLayoutSize';

/** Digits fill only this part of the font size, so the font can be taller than the area. */
const DIGIT_HEIGHT_EM = 0.8;

/** The last lap's time, as large as its area allows. */
export function FullscreenLapTime() {
  const { t } = useTranslation();
  const { lastLap, color } = useLastLap();
  const { width, height, onLayout } = useLayoutSize({ width: 320, height: 200 });
  const time = lastLap ? formatLapTime(lastLap.durationMs) : null;
  const size = fitFigureSize(time ?? '', width, height / DIGIT_HEIGHT_EM);
  return (
    <View onLayout={onLayout} style={styles.area}>
      {time === null ? (
        <AppText
          variant="headlineMedium"
          color="onSurfaceVariant"
          maxFontSizeMultiplier={1.3}
          isCentered
        >
          {t('live.barrier.firstLap')}
        </AppText>
      ) : (
        <Figure
          testID="fullscreen-lap-time"
          value={time}
          size={size}
          color={color}
          style={[styles.time, { height: size * 1.2, top: height / 2 - size * 0.65 }]}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  area: { alignItems: 'center', flex: 1, justifyContent: 'center', pointerEvents: 'none' },
  time: { position: 'absolute' },
});

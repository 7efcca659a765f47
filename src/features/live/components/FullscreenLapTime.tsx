import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Figure, LINE_HEIGHT_RATIO } from '../../../components/Figure';
import { formatLapTime } from '../../../core/timing/format';
import { useLayoutSize } from '../../../hooks/useLayoutSize';
import { fitFigureSize } from '../fitFigureSize';
import { useLastLap } from '../hooks/useLastLap';

/** Digits fill only this part of the font size, so the font can be taller than the area. */
const DIGIT_HEIGHT_EM = 0.8;
/** From the top of a line to the middle of its digits. */
const DIGIT_CENTER_EM = 0.65;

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
          {t('live.fullscreen.firstLap')}
        </AppText>
      ) : (
        <Figure
          testID="fullscreen-lap-time"
          value={time}
          size={size}
          color={color}
          style={[
            styles.time,
            { height: size * LINE_HEIGHT_RATIO, top: height / 2 - size * DIGIT_CENTER_EM },
          ]}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  area: { alignItems: 'center', flex: 1, justifyContent: 'center', pointerEvents: 'none' },
  time: { position: 'absolute' },
});
